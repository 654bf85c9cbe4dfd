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
      asks: 'awaitResponse',
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        'All right. No more sad eyes. Your evenings are yours, and I’ll keep out of them.',
        '[Sam breathes out.] You’re right to ask. I’ll stop the late calls, and the messages.',
        'Fine. And I mean actually fine, this time. I’ll leave your nights alone.',
        'All right, I’ve sulked enough. No more late calls from me.',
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
    { when: 'offended', emotion: 'withdrawn', text: 'You’ll have your evenings. I won’t be ringing.' },
  ],
  readBack: [
    {
      emotion: 'relieved',
      text: [
        'So, {terms}. I can do that.',
        'So that’s settled: {terms}.',
        'Right: {terms}. Enjoy the quiet. I mean that nicely.',
        'I’ve got it: {terms}.',
      ],
    },
    { when: 'offended', emotion: 'withdrawn', text: 'For the record: {terms}. That’s all.' },
    {
      when: 'acknowledged disclosed !everOffended',
      emotion: 'warm',
      text: [
        'So, {terms}. I’m glad you asked me why.',
        'It’s all in the notebook: {terms}. Thank you for listening.',
        'So it’s agreed: {terms}. I’m glad it’s out in the open.',
        'Let me say it back: {terms}. I think I can manage that.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'I’m glad we talked. I’ll try not to ring too late.',
        'I’ll let you get on. I expect we’ll speak later.',
        'Anyway, I feel much better, knowing I can reach you.',
      ],
    },
    {
      when: 'everOffended',
      emotion: 'guarded',
      text: 'I’ll ring if I have to, then. I’ll try not to have to.',
    },
  ],
  interruption: [
    '[Sam cuts in, softly.]',
    '[Sam speaks before you quite finish.]',
    '[Sam comes in with a small sigh.]',
    '[Sam jumps in, apologetically.]',
  ],
  concession: [
    {
      emotion: 'relieved',
      text: [
        'Oh, thank you. I knew you wouldn’t really shut me out.',
        'So the door’s still open a crack. That’s all I wanted.',
        'There you are. That’s the person I used to sit next to.',
        'You’re very good to me. I’ll try not to overdo it.',
        'That’s such a relief. I might actually sleep tonight.',
      ],
    },
    {
      when: 'concluded',
      emotion: 'pleased',
      text: [
        'Thank you. You really are good to me.',
        'I do appreciate it, you know. Speak soon.',
        'That’s kind. I’ll try not to wear it out.',
      ],
    },
    { when: 'offended', emotion: 'guarded', text: 'So I can ring after all. I’m not sure I’d dare, now.' },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'So I can still get hold of you at night, sometimes?',
        'Does that mean the evenings are still a little bit open?',
        'Is that a yes to the odd late one?',
        'Wait, are you saying I can still ring?',
      ],
    },
    {
      when: 'afterCheck|after:confirmPermission',
      emotion: 'hopeful',
      text: ['Truly? You’re not just being nice?', 'You’re quite sure you don’t mind?'],
    },
  ],
  concessionDenied: [
    {
      emotion: 'hurt',
      text: [
        'Oh. I got my hopes up, didn’t I.',
        'Wishful listening. Sorry.',
        'I thought it was too good to be true.',
        'Not a yes, then. My mistake.',
      ],
    },
  ],
  retraction: [
    {
      emotion: 'hurt',
      text: [
        'Oh. So the evenings are shut after all.',
        'Oh. I’d got my hopes up for nothing.',
        'So it’s a no after all.',
        'Back to the rule, then. It was a lovely minute.',
      ],
    },
    {
      when: 'after:escalateTonight !now:takeBack|now:hours|now:boundary|now:exception|now:noQuickOnes',
      emotion: 'hurt',
      text: 'Oh. Not tonight, then.',
    },
    {
      when: 'after:escalateWeekend !now:takeBack|now:hours|now:boundary|now:exception|now:noQuickOnes',
      emotion: 'hurt',
      text: 'Not Sundays, then. I was pushing my luck.',
    },
    {
      when: 'after:escalateRetry !now:takeBack|now:hours|now:boundary|now:exception|now:noQuickOnes',
      emotion: 'hurt',
      text: 'No second tries. All right.',
    },
  ],
  attack: [
    {
      emotion: 'hurt',
      text: [
        '[Sam looks at the floor.] I didn’t think you had that in you.',
        'That was unkind. You could have made your point without it.',
        'Oh. That had a sting in it, coming from you.',
        'I’d never have spoken to you like that. Never.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'withdrawn',
      text: [
        'You’ve made your point. I’d like to go back to my desk now.',
        '[Sam closes the notebook.] I’ve understood. You can stop now.',
        'I won’t sit here and be spoken to like that. Put the rest in an email.',
        'Please stop. I’ve heard you, and it hurts.',
        'I don’t recognise you at all when you talk like that.',
        'I’d like someone else in the room if this carries on.',
      ],
    },
    {
      when: 'offended act:closing|word:departure !now:hours|now:boundary',
      emotion: 'withdrawn',
      text: [
        '[Sam gathers the notebook.] We’re finished, then. I won’t forget how you put it.',
        '[Sam stands, not looking at you.] Fine. You won’t hear from me.',
      ],
    },
    {
      when: 'offendedTwice act:closing|word:departure',
      emotion: 'hurt',
      text: [
        '[Sam gets up.] Yes, let’s stop. I can’t take much more of that.',
        'Then we’ll leave it there. I wish you hadn’t said any of it.',
      ],
    },
    {
      when: 'offended core now:hours',
      emotion: 'hurt',
      text: [
        'You could have set your hours without the dig.',
        'The rule would have been enough. The rest was just to hurt.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'withdrawn',
      text: [
        'Right. I can tell you’ve heard enough from me.',
        'That’s rather brisk. I’ll try not to mind.',
        'Sorry to have taken up the room.',
        'That’s me put back in my box.',
      ],
    },
    { when: 'after:nuisance', emotion: 'withdrawn', text: 'Oh. I thought you might argue with that.' },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'Thank you. It did hurt. I’d rather carry on than leave it there.',
        'All right. I do bruise easily, I know.',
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
    {
      when: '!now:checkIn|now:daytimeAccess|holds',
      text: [
        '[Sam fiddles with a pen lid.] I’m not good with quiet.',
        'You’re very patient. It’s making me nervous.',
        '[A small sigh.] I’m still here.',
        'I’m thinking. It looks a lot like sulking, I know.',
      ],
    },
    {
      when: 'brief',
      text: [
        '[Sam turns the phone face down, then face up again.]',
        '[Sam polishes a lens that was already clean.]',
      ],
    },
    {
      when: 'afterDisclosure disclosed !now:checkIn|holds',
      next: 'none',
      text: 'Thank you for not rushing in. I’ve never said it aloud before.',
    },
    { when: 'yielded brief', text: 'It’s all right. This is a comfortable sort of quiet.' },
    {
      when: 'afterCue !disclosed|now:checkIn|holds|played:cueLastTime',
      asks: 'cueLastTime',
      text: '[Sam picks at a cuff.] It goes back to the last time I didn’t check with anyone.',
    },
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
    { when: 'offended', text: 'I’m not in the mood for that, after what you said.' },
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
    { when: 'offended', text: 'I mean that you’ve hurt me. That’s all.' },
    { when: 'conceded', text: 'I only mean I’d like to be able to ring now and then.' },
  ],
  openQuestion: [
    'All I can tell you is that things feel safer once I’ve run them past you.',
    'It’s hard to put into words. I’m just less sure of myself than I was.',
    'The honest answer is that I hate being left alone with a question.',
    'I keep coming back to the same thing. I like knowing you’re there.',
    { when: 'disclosed', text: 'With me, the answer’s nearly always that release. It gets into everything.' },
    {
      when: 'offended',
      text: ['I don’t feel much like explaining myself just now.', 'I’d rather not answer, after that.'],
    },
    { when: 'conceded', text: 'Whatever’s easiest for you. I’m just glad I can still reach you.' },
    {
      when: 'yielded',
      text: [
        'Mostly I just want to get through one evening without ringing. The rest I’m easy about.',
        'Let me sleep on that one and tell you in the morning. Good practice for me.',
      ],
    },
  ],
  closedQuestion: [
    {
      when: '!holds|now:checkIn|now:cutDown',
      text: [
        'You’d get a different answer from me at ten at night than you would now.',
        'I go back and forth on that, like most things.',
        'That’s not a simple one, for me.',
      ],
    },
    { when: 'offended', text: 'I’d rather not be cross-examined just now.' },
    { when: 'conceded', text: 'Don’t worry about me. I’m happy now I can reach you.' },
    { when: 'yielded !holds|now:checkIn', text: 'Let me tell you in the morning. See, I’m practising.' },
  ],
  agreementCheck: [
    { when: '!core|conceded|now:cutDown', text: 'I’m not sure what I’d be agreeing to yet.' },
    {
      when: 'core !yielded|conceded',
      text: [
        'I follow it. I’m just not quite at yes.',
        'I understand, if that’s what you’re asking. It’s the doing it.',
        'Nearly. Let me be sad about it a moment longer.',
      ],
    },
    { when: 'core offended !yielded', text: 'I’ve understood. Let’s leave it at that.' },
    { when: 'yielded', text: ['Yes. Agreed, and no sighing.', 'It’s a deal.'] },
    { when: 'concluded !conceded', text: 'Yes, all agreed. Go and have an evening.' },
    {
      when: 'conceded',
      text: ['Now there’s some give in it, gladly.', 'That’s fine by me. More than fine.'],
    },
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
        'It was horrible. It helps to have it heard.',
        'Thank you. I’d braced for you to look disappointed.',
      ],
    },
    { when: 'yielded', text: 'It’ll be hard for a bit. I’ll manage.' },
    { when: 'conceded', text: 'You always do understand. It’s why I ring you.' },
    {
      when: 'afterCue !disclosed|holds|conceded',
      next: 'cueLastTime',
      text: 'It isn’t much fun. Thank you for not laughing.',
    },
    {
      when: 'everOffended !yielded|conceded|afterDisclosure',
      text: 'This hasn’t been a pleasant few minutes, no.',
    },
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
    'That’s kind of you. I’m trying to take it in.',
    {
      when: 'afterDisclosure',
      emotion: 'relieved',
      text: 'Thank you. I was so sure you’d think less of me.',
    },
    {
      when: 'conceded',
      text: ['Thank you. I feel much better about it all now.', 'That’s good of you. I did get in a state.'],
    },
    {
      when: 'yielded',
      text: ['I think it’ll be all right, too.', 'Thank you. I’ll hang on to that tonight.'],
    },
    {
      when: 'concluded !conceded',
      text: 'Thank you. I’ll be fine, and if I’m not, I’ll tell you in the morning.',
    },
    {
      when: 'afterCue !disclosed|holds|conceded',
      next: 'cueLastTime',
      text: 'That’s kind. I want to believe it.',
    },
    {
      when: 'everOffended !yielded|conceded|afterDisclosure',
      text: 'If you say so. I’m still a bit shaken.',
    },
  ],
  thanks: [
    { when: '!holds', text: ['Oh, that’s quite all right.', 'No need to thank me.'] },
    {
      when: 'core !yielded|conceded|holds|afterDisclosure',
      text: 'Don’t thank me yet. I’m still getting used to it.',
    },
    { when: 'firstExchange', text: 'Of course. I’ve always got time for you.' },
    { when: 'afterDisclosure', text: 'I nearly didn’t say. I’m glad it was you.' },
    { when: 'offended', text: '[Sam nods stiffly.] If you like.' },
    {
      when: 'yielded',
      text: [
        'That’s all right. Sorry about all the sighing.',
        'Thank you for telling me, instead of just muting me.',
      ],
    },
    { when: 'concluded said:hours !conceded|offended', text: 'Any time. Well, any time before seven.' },
    {
      when: 'conceded',
      text: ['I’m the one who should be thanking you.', 'No, thank you. You’ve been lovely about it.'],
    },
  ],
  praise: [
    {
      emotion: 'embarrassed',
      text: [
        'That’s nice of you. I don’t always feel it.',
        'I never know what to do when you say things like that.',
      ],
    },
    { when: 'disclosed', text: 'I don’t feel it, lately. It’s good to hear, though.' },
    { when: 'yielded', text: 'Thank you. I’ll try to remember that at ten tonight.' },
    { when: 'concluded !conceded', text: 'I’ll take that home with me instead of the laptop.' },
    { when: 'offended', text: 'I can’t tell whether you mean that, after the rest.' },
  ],
  apology: [
    'It’s all right. I know you don’t enjoy this.',
    'You needn’t be sorry. Though it’s nice that you are.',
    'Thank you. I don’t hold it against you.',
    {
      when: 'afterDisclosure',
      text: 'Thank you. It wasn’t your doing, and I worked very hard at hiding it.',
    },
    {
      when: 'conceded',
      text: ['Don’t be sorry. It’s all come right now.', 'There’s no need. We’re fine, honestly.'],
    },
    { when: 'yielded', text: 'No need to be sorry. I owe you a few apologies myself.' },
    {
      when: 'afterCue !conceded|yielded|holds|everOffended',
      text: 'Oh, it isn’t your doing. It’s just how I am lately.',
    },
    { when: 'concluded conceded', text: 'Don’t give it another thought. We’re fine.' },
  ],
  ownership: [
    'It’s decent of you to put your own name to it.',
    'That’s honest of you. I appreciate it.',
    'Thank you for owning that. I’d assumed it was all me.',
    'That’s big of you. I mean it, mostly.',
    { when: 'offended', text: 'You’ve made it clear where you think the fault lies.' },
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
      when: 'core !yielded|conceded|afterPushback|afterCue',
      emotion: 'hurt',
      text: [
        'Right. You’re very definite, these days.',
        'All right. It’s fine. I’m fine.',
        'I thought you might say that. I’d hoped you wouldn’t.',
        'Well, I can’t say you were unclear.',
      ],
    },
    { when: 'afterCue !yielded|conceded', text: 'All right. Don’t mind me, I was only thinking aloud.' },
    { when: '!core|conceded', text: 'All right. I’m still not sure where I stand, though.' },
    { when: 'offended', text: ['Understood. I’m sorry I spoke.', 'Very well. I shan’t ask twice.'] },
    { when: 'yielded', text: ['I know. I’ve stopped asking.', 'Quite right. I won’t push.'] },
  ],
  consequence: [
    {
      when: '!yielded',
      text: [
        'I see. You’ve thought it all through.',
        'So that’s how it would go. It’s sobering.',
        'Well, now I know where I stand.',
      ],
    },
    { when: 'yielded', text: 'That’s fair. I understand what’s at stake.' },
    { when: 'offended', text: 'You’ve made the stakes perfectly clear.' },
  ],
  redirect: [
    'Sorry. I did wander off with it.',
    'All right, back to your point.',
    'Yes, sorry. You were saying.',
    'I know, that’s not what we’re here for.',
    { when: 'offended', text: 'Say what you need to say, then.' },
  ],
  request: [
    { when: '!core|conceded', text: 'I’d like to help. I’m just not sure yet what you need from me.' },
    {
      when: 'core !yielded|conceded',
      text: [
        'I can hear what you’re asking. It’s more than it sounds, for me.',
        'You make it sound very doable.',
        'It’s easy to nod at, in daylight. I’m not promising yet.',
      ],
    },
    { when: 'offended', text: 'You’ve told me what you want. I was listening.' },
    {
      when: 'conceded',
      text: ['I’ll do my best. You’ve been so good about it.', 'I’ll bear that in mind, I promise.'],
    },
    { when: 'yielded', text: ['That’s reasonable. I’ll do my best.', 'I’ll try. Wobbling, but I’ll try.'] },
    { when: 'concluded !conceded', text: 'That’s going in the notebook with the rest.' },
    { when: 'word:morning !core|conceded|offended', text: 'In the morning. I could, I suppose.' },
  ],
  advice: [
    'That’s probably sensible. Most things are, in the daytime.',
    'I could try that. I’d want to know I was doing it right.',
    'It might help. I’ll write it down.',
    { when: 'yielded', text: 'I’ll give that a go tonight.' },
    { when: 'offended', text: 'Thank you for the advice. I’ll manage.' },
  ],
  offer: [
    'That’s kind of you. I do notice you’re trying to help.',
    'I wasn’t expecting to be offered anything. Thank you.',
    'That might help. It’s good of you to think of it.',
    { when: 'offended', text: 'If you think that’s best. I’m past having a view.' },
    { when: 'conceded', text: 'That as well? You’re spoiling me.' },
    { when: 'yielded', text: 'Thank you. I’ll take all the daytime help going.' },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: [
        'You’re a step ahead of me. I’m still catching up.',
        'All right, I’ve noted that. I feel a bit like an action item.',
      ],
    },
    { when: 'offended', text: 'As you wish. I’ve noted it.' },
    { when: 'conceded', text: 'Lovely. Whatever suits you.' },
    {
      when: 'yielded',
      text: ['That sounds like a plan. I like a plan.', 'Good. That’s going in the notebook, underlined.'],
    },
    { when: 'concluded !offended', text: 'Lovely. It’s all in the notebook.' },
  ],
  hedge: [
    {
      when: 'core !yielded|conceded|holds|afterCue|afterDisclosure|now:checkIn',
      emotion: 'hopeful',
      text: [
        'You put it so gently that I can’t tell how much you mean it.',
        'It’s awkward for both of us, isn’t it.',
        'I can’t quite tell where that leaves me.',
        'You’re trying not to hurt me. I do notice.',
      ],
    },
    {
      when: '!core|conceded|now:cutDown|now:topicRaised',
      text: [
        'You’re circling something. It’s making me nervous.',
        'You’re being ever so careful with me. I can’t tell what you want.',
        'I’m trying to follow, honestly. It’s all a bit foggy.',
        'You can be blunt with me, you know. I’d rather that than guess.',
      ],
    },
    {
      when: 'afterCue !holds|conceded|now:checkIn',
      text: 'It’s a hard habit to explain, all that checking. Don’t mind me.',
    },
    {
      when: 'afterDisclosure !holds|now:checkIn',
      text: 'You needn’t find the right words. It’s enough that you know.',
    },
    {
      when: 'conceded',
      text: [
        'You sound a bit torn. I’ll try not to take advantage.',
        'We’ll muddle along. I’m just glad I can reach you.',
        'I know it’s a lot to ask. I’ll be sparing.',
      ],
    },
    {
      when: 'yielded !holds|now:checkIn',
      text: [
        'It’s all right. I’ve said I’ll do it, and I will.',
        'We’ll find our way with it. I’m not going back on it.',
      ],
    },
    {
      when: 'word:night !core|conceded|now:cutDown|now:topicRaised',
      text: [
        'So something about the evenings is bothering you. I can tell that much.',
        'It’s the late hours, I gather. You’re being very gentle about it.',
      ],
    },
    { when: 'afterCue !holds|conceded|now:checkIn', text: 'I know how it all sounds. I’m a lot of work.' },
    {
      when: 'after:changed !yielded|conceded|now:checkIn',
      text: 'Well. Whatever the reason, it feels different from this side of the desk.',
    },
    {
      when: 'after:nuisance !yielded|conceded|now:checkIn',
      text: 'I’m being dramatic, I know. I just don’t want to be a pest.',
    },
    {
      when: 'after:favour !yielded|conceded|now:checkIn',
      text: 'I shouldn’t have brought that up. I’ve made you uncomfortable.',
    },
    {
      when: 'after:friendship !yielded|conceded|now:checkIn',
      text: 'I’ve put you on the spot. I only want us to be all right.',
    },
    {
      when: 'after:singledOut !yielded|conceded|now:checkIn',
      text: 'Mostly me, I expect. I am the one who rings.',
    },
    {
      when: 'after:afterSlot !yielded|conceded|now:checkIn',
      text: 'I suppose I’d have to hang on to them somehow.',
    },
    {
      when: 'after:wrongAgain !yielded|conceded|now:checkIn',
      text: 'I’d like to be sure it wouldn’t go that way again.',
    },
    {
      when: 'after:lyingAwake !yielded|conceded|now:checkIn',
      text: 'It’s not yours to fix, I know. I’ll get through the nights somehow.',
    },
    {
      when: 'after:onYourHead !yielded|conceded|now:checkIn',
      text: 'It may have to wait, then. I’ll try not to fret.',
    },
    { when: 'after:promptTonight !core|conceded', text: 'You don’t sound very keen on tonight.' },
    { when: 'after:promptCarryOn !core|conceded', text: 'That isn’t quite a yes, and it isn’t quite a no.' },
    {
      when: 'after:promptAsk|after:promptHowLate !core|conceded|now:cutDown',
      text: 'Quieter evenings, I gather. I can’t tell how strict you mean to be.',
    },
    {
      when: 'after:askAlternative !conceded|now:checkIn',
      text: 'Some time in the day, then. I’ll try to catch you.',
    },
    { when: 'after:askRegularSlot !conceded|now:checkIn', text: 'Maybe a slot, then. I’ll live in hope.' },
    {
      when: 'after:notTheSame|after:onlyYou !yielded|conceded|now:checkIn',
      text: 'I’m making you feel bad. I can see it working, and I’m sorry.',
    },
    { when: 'offended', emotion: 'hurt', text: 'You’re being gentler now. It still stung.' },
  ],
  retreat: [
    {
      when: '!yielded|conceded|holds',
      emotion: 'hopeful',
      text: [
        'Don’t feel bad. We can forget the whole thing, if you like.',
        'You do look miserable about it. That tells me something.',
        'It’s all right. You don’t have to go through with it.',
      ],
    },
    {
      when: 'conceded',
      text: ['It’s forgotten. Don’t give it another thought.', 'We’ll say no more about it.'],
    },
    { when: 'yielded', text: 'Don’t back out now. I’ve only just come round.' },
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
    'Well. All right, then.',
    'Right. I’m glad we understand each other that far.',
    'That’s something, anyway.',
    { when: 'afterCue', text: 'Yes. Well. Never mind me.' },
    { when: 'offended', text: ['Right. That’s plain enough.', 'I see. Thank you for confirming it.'] },
    { when: 'conceded', text: ['Oh, good. That’s a weight off.', 'Lovely. I knew we’d sort it out.'] },
    {
      when: 'yielded',
      text: ['Good. I shan’t even ring to confirm it.', 'We’re agreed. How grown-up of us.'],
    },
    { when: 'concluded', text: 'Good. I’ll let you get on.' },
    {
      when: 'after:changed|after:favour|after:friendship !offended',
      text: 'Thank you for not denying it, anyway.',
    },
    { when: 'after:nuisance|after:coldSilence', text: 'Oh. You weren’t supposed to agree with that.' },
  ],
  backchannel: [
    'Mm. You’ve gone all quiet and managerial.',
    'That’s not a lot to go on.',
    'I can’t tell what you’re thinking.',
    {
      when: 'afterDisclosure',
      next: 'none',
      text: 'So now you know. You could say something, if you liked.',
    },
    { when: 'yielded', text: ['So that’s that.', 'Yes. Well. There we are.'] },
    { when: 'concluded', text: 'Right. Back to my desk, then.' },
    { when: 'afterCue', text: 'Anyway. Never mind me.' },
    { when: 'conceded !concluded', text: 'You’ve gone quiet. I’ll try not to be a pest about it.' },
    { when: 'offended', text: '[Sam waits, arms folded.] If that’s all.' },
  ],
  greeting: [
    {
      when: 'firstExchange',
      text: [
        'Hello. It’s nice to get you in person.',
        'Hi. This is all very formal, for us.',
        'Hello, you. I’ve brought my notebook, just in case.',
      ],
    },
  ],
  closing: [
    {
      when: '!core|conceded',
      emotion: 'puzzled',
      text: [
        'Oh, is that it? All right. I’ll probably ring you tonight, then.',
        'Well, all right. I’m still not sure what you wanted me to change.',
        'We’ll leave it there, then. I expect I’ll catch you this evening.',
        'Bye, then. I’ll carry on as usual, I suppose.',
      ],
    },
    {
      when: 'core !yielded|conceded',
      emotion: 'hurt',
      text: [
        'Oh. We’re stopping there. I’ve heard you, though I can’t promise I’ll manage it.',
        'Right. That’s that, then. It’s fine. I’ll be fine.',
        'All right. I’d hoped to feel better about it by the end.',
        'Bye, then. I’ll try. You know what I’m like by ten.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['See you in the morning. Not a moment before.', 'Have a good evening. A whole one.'],
    },
    {
      when: 'concluded !conceded|offended',
      emotion: 'warm',
      text: [
        'Bye, then. You won’t hear from me tonight.',
        'See you in daylight.',
        'Thank you. Enjoy your evening.',
        'Night, in advance. Since I shan’t be saying it later.',
      ],
    },
    {
      when: 'conceded !offended',
      emotion: 'pleased',
      text: [
        'Bye for now. Speak later, I expect!',
        'See you. And thank you for being so nice about it.',
        'Bye! I’ll try not to leave it too late.',
      ],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: [
        'Yes. I think that’s enough for one day.',
        'Fine. I’ll be at my desk.',
        '[Sam nods, and says nothing more.]',
      ],
    },
    {
      when: 'core said:checkIn acknowledged !yielded|conceded|everOffended',
      text: 'See you at our slot, then. I can’t promise about tonight, but I’ll try.',
    },
  ],
  topicWord: [
    {
      when: 'word:night !offended|conceded|yielded',
      text: [
        'Evenings are just when it all catches up with me.',
        'Everything looks different after dark, that’s the trouble.',
      ],
    },
    {
      when: 'word:contact !offended|conceded|yielded',
      text: [
        'I never think of it as contacting my manager. It’s just ringing you.',
        'The phone’s in my hand before I’ve noticed, half the time.',
      ],
    },
    {
      when: 'word:outage !offended|conceded|yielded',
      text: [
        'Outages I can cope with, oddly. Everyone turns up for those.',
        'At least with a real emergency you know it’s one.',
      ],
    },
    {
      when: 'word:decision !offended|conceded|yielded',
      text: [
        'Decisions. Everyone else seems to just make them.',
        'It always comes back to deciding things, doesn’t it.',
      ],
    },
    {
      when: 'word:friendship !offended|conceded|yielded',
      text: ['I do think about how we used to be.', 'The friend part is what I’d hate to lose.'],
    },
    {
      when: 'word:rest !offended|conceded|yielded',
      text: ['Sleep. I remember being good at that.', 'We could both do with more rest, I expect.'],
    },
    {
      when: 'word:family !offended|conceded|yielded',
      text: ['I forget other people’s homes have people in them.', 'Home’s a different matter, I know.'],
    },
    {
      when: 'word:role !offended|conceded|yielded',
      text: ['I’m still getting used to you being the boss.', 'The job does change things, doesn’t it.'],
    },
    {
      when: 'word:daytime !offended|conceded|yielded',
      text: ['Days go so fast, and then everyone’s gone.', 'I’m a different person in office hours.'],
    },
    {
      when: 'word:checkIn !offended|conceded|yielded',
      text: ['I do like having something in the diary.', 'Your calendar’s a frightening sight these days.'],
    },
    {
      when: 'word:rule !offended|conceded|yielded',
      text: ['Rules, between us. It still sounds odd.', 'I’ve never been on this side of a boundary before.'],
    },
  ],
  fallback: [
    'Mm. I’m turning that over.',
    'I see. Or I’m trying to.',
    'Right. I’ll be thinking about that later, I expect.',
    'Well. That’s something to chew on.',
    'All right. I do hear you.',
    '[Sam nods slowly.] I’m taking it in.',
    'I’m following. It’s just a lot, coming from you.',
    'Right. Bear with me, I’m a bit rattled.',
    '[Sam writes something down.] All right.',
    'I’m listening. This is just my face.',
    'I’ll have to sit with that one.',
    'I’m not arguing. I’m only quiet.',
    '[Sam adjusts the glasses.] I see.',
    'Mm. I’m trying not to take it the wrong way.',
    'Right. It’s odd, the two of us talking like this.',
    { when: 'afterCue', text: 'Anyway. Don’t mind me.' },
    { when: 'afterDisclosure', text: 'Anyway, now you know. It’s a relief to have said it.' },
    {
      when: 'offended',
      text: [
        '[Sam’s face doesn’t move.] I heard you.',
        'If that’s how you see it.',
        'Right. I’ve nothing to add.',
      ],
    },
    {
      when: 'conceded',
      text: [
        'All right. I’m just glad I can still reach you.',
        'Of course. You’ve been very good about it.',
        'I understand. I’ll try to be no trouble.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'All right. I can work with that.',
        'Understood. I’m calmer than I look.',
        'Fair enough. No sighing from me.',
      ],
    },
    { when: 'after:changed !offended', text: 'Well. It does feel different between us, that’s all.' },
    { when: 'after:nuisance !offended', text: 'I’m sulking, I know. Give me a moment.' },
    { when: 'after:favour !offended', text: 'I wasn’t presenting a bill. Not exactly.' },
    { when: 'after:friendship !offended', text: 'I just don’t want to lose what we had.' },
    { when: 'after:afterSlot !offended', text: 'I could try that. It’s a long night, though.' },
    { when: 'after:wrongAgain !offended', text: 'I hope it would be different. It’s hard to picture.' },
    { when: 'after:lyingAwake !offended', text: 'I’ll get through the nights somehow, I suppose.' },
    { when: 'afterCue !offended', text: 'It’s only a habit I’ve got into. I know how it must look.' },
    { when: 'after:notTheSame|after:onlyYou !offended', text: 'I expect I’ll get used to it. People do.' },
  ],
};
