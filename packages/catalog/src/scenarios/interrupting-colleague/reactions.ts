import type { PersonaScript } from '@coach/engine/persona/personaSchema';

export const reactions: PersonaScript['reactions'] = {
  disclosure: [
    {
      emotion: 'hurt',
      text: [
        '[A long pause] On my last project I saw a risk and kept quiet. I was waiting for my turn. It shipped, it broke, and I got the blame. So now I don’t wait.',
        'My last project. I spotted a risk in a review and kept quiet, because someone was talking. When it blew up, they blamed me. I swore I’d never be late with a warning again.',
        '[Slowly] I kept quiet once. Last project, a risk I’d seen and didn’t raise. It went wrong, and the post-mortem blamed me. Now every pause feels like that one.',
        'All right. On my last project I noticed a risk and politely said nothing. It failed, and I was blamed for knowing. Since then it comes out the second I see it.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'hurt',
      text: 'There’s one thing you should know. On my last project I saw a risk and kept quiet. It shipped, it broke, and I was blamed. That’s why waiting is hard.',
    },
    {
      when: '!yielded act:agreementCheck|act:offer !now:tellMe|now:pastGuess|act:openQuestion',
      emotion: 'hurt',
      text: 'Before I answer, you should know why it’s hard. On my last project I saw a risk and kept quiet. It shipped, it broke, and I got the blame.',
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[Exhales] So, all right. I’ll stop cutting people off.',
        'I’m out of counter-arguments, so yes. I’ll let people get to the end.',
        '[Shuts the laptop] You’ve made your case. I’ll wait until people have finished.',
        'So, yes. I’ll let people finish.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'thoughtful',
      text: [
        'All right. I’ll let people finish. I don’t want anyone else leaving a room with something unsaid.',
        'I’ll do it. They finish, then I speak. What happened to me isn’t their debt.',
      ],
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: 'I’ll let people finish. That’s for their sake, not because of how you asked.',
    },
  ],
  readBack: [
    {
      emotion: 'warm',
      text: [
        'For the minutes: {terms}.',
        'So the spec is: {terms}. I can build to that.',
        'Reading it back: {terms}. I’ll stick to that.',
        'Summary, then: {terms}. Hold me to it.',
      ],
    },
    { when: 'everOffended', emotion: 'guarded', text: 'For the record, then: {terms}. I’ll keep to it.' },
    {
      when: 'now:migrationNow|now:migrationPlan',
      emotion: 'warm',
      text: 'And on the meetings, it stands: {terms}.',
    },
    {
      when: 'now:takeTopic',
      emotion: 'warm',
      text: 'Before I get the migration diagram out, for the minutes: {terms}.',
    },
    { when: 'now:confirmInWriting', emotion: 'neutral', text: 'You can put it down as: {terms}.' },
    { when: 'now:makeAmends', emotion: 'warm', text: 'So, including that: {terms}.' },
    {
      when: 'acknowledged disclosed !everOffended',
      emotion: 'warm',
      text: [
        'So, as agreed: {terms}. Thanks for hearing my side of it.',
        'To recap: {terms}. And thank you for asking why.',
        'So we’ve landed on this: {terms}. I’m glad I told you.',
        'Minuting it, then: {terms}. That went better than I’d braced for.',
      ],
    },
  ],
  concededClosing: [
    {
      when: 'core',
      emotion: 'cheerful',
      text: [
        'Anyway, that’s our time. I’ll carry on much as I am, and send you the migration notes.',
        'I have to run. I’ve not heard a firm change, so I’ll see you in planning as usual.',
      ],
    },
    {
      when: '!core',
      emotion: 'cheerful',
      text: 'Anyway, that’s our time. I’ll send you the migration notes, and yours will have to keep.',
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: 'I’m going back to my desk. As far as I can tell, nothing changes.',
    },
  ],
  interruption: [
    {
      emotion: 'impatient',
      text: [
        '[Cutting in] Yes, yes.',
        '[Talking over you] Right, right, right.',
        '[Before you finish] Hang on, hang on.',
        '[Jumping in] Wait, wait.',
        '[Over your last words] Yep, got it, got it.',
        '[Cutting across you] Sorry, just quickly.',
        '[Already talking] Let me jump in there.',
        '[Raising a finger] Hold on, one second.',
        '[Breaking in] Sorry, sorry.',
        '[Not waiting] Yes, yes, I follow.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'anxious',
      text: [
        '[Cutting in, then wincing] Sorry, too early again.',
        '[On top of your last word] Sorry, it just comes out.',
        '[Jumping in, more quietly] Sorry, I know.',
        '[Starting before you stop] Sorry. Habit.',
      ],
    },
    {
      when: 'now:letMeFinish',
      emotion: 'impatient',
      text: [
        '[Starting up again] But the…',
        '[Half a word in] I only…',
        '[Cutting in anyway] Yes, but… no. Sorry.',
      ],
    },
    {
      when: 'now:justDidIt',
      emotion: 'defensive',
      text: ['[Cutting in] I did not, I only…', '[Over you] When did I… oh.'],
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: ['[Cutting in, coldly] I heard.', '[Flatly, over you] Yes, all right.', '[Sharply] Stop there.'],
    },
    {
      when: 'afterCue !offended',
      emotion: 'guarded',
      text: [
        '[Too quickly] Yes, well.',
        '[Before you’ve quite finished] Look.',
        '[Cutting in, then slowing] Right.',
      ],
    },
  ],
  concession: [
    {
      when: 'core',
      emotion: 'pleased',
      text: [
        'Good. I’ll take that as no change needed.',
        'I’ll take that as the matter closed.',
        'That sounds like room to carry on as I am. Thanks.',
        'Then I won’t lose sleep over it.',
        'Lovely. That was painless.',
      ],
    },
    {
      when: '!core',
      emotion: 'pleased',
      text: [
        'Good. The time goes to the migration, then.',
        'Thanks. I’ll press on with the migration, then.',
        'Then the migration has the floor.',
      ],
    },
    {
      when: 'concluded',
      emotion: 'cheerful',
      text: [
        'No harm done. See you in planning.',
        'Good. We’ll leave it there, then.',
        'Thanks. That all suits me.',
      ],
    },
    { when: 'offended', emotion: 'hurt', text: 'So after all that, nothing changes. Fine.' },
    {
      when: 'after:escalateScreen',
      emotion: 'pleased',
      text: 'Thanks. I’ll put the migration on that agenda.',
    },
    { when: 'afterCheck !offended', emotion: 'pleased', text: 'Good. That’s what I hoped you meant.' },
  ],
  concessionCheck: [
    {
      when: 'core',
      emotion: 'hopeful',
      text: [
        'I can’t tell how firm that is. Are you dropping your point?',
        'That could go either way. Can I carry on as before?',
        'Just so I’m clear, are you letting this go?',
        'I’m not sure where that leaves us. Can I mark it as no change needed?',
      ],
    },
    {
      when: '!core',
      emotion: 'hopeful',
      text: [
        'I can’t tell whose turn that makes it. Does the migration go first?',
        'Just so I’m clear, are we starting with mine?',
      ],
    },
    {
      when: 'after:rollback|after:diagram|after:priorities',
      emotion: 'hopeful',
      text: 'That’s close to a yes. Are we doing the migration now?',
    },
    {
      when: 'after:exception|after:leeway',
      emotion: 'hopeful',
      text: 'That sounds like a yes. So I can cut in on the big ones?',
    },
    {
      when: 'after:speakUp',
      emotion: 'hopeful',
      text: 'So you’ll take it up with them, and I stay as I am?',
    },
  ],
  concessionDenied: [
    {
      emotion: 'guarded',
      text: [
        'Ah. I parsed that optimistically.',
        'So it does still matter to you.',
        'I misread you, then.',
        'Right, I jumped to the ending I liked.',
      ],
    },
  ],
  retraction: [
    {
      emotion: 'surprised',
      text: [
        'Oh. I thought I’d got my way there.',
        'Ah. I got ahead of myself, then.',
        'Oh. So your item’s still live.',
        'Hm. Not as settled as I’d thought.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'hurt',
      text: [
        'That had an edge to it, and I didn’t care for it.',
        '[Stops dead] There was no need to put it like that.',
        'I’ll take criticism. I won’t take that.',
        'If I’d said that in a meeting, you’d be right to pull me in.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'angry',
      text: [
        'That’s another one. I’m keeping a log of this.',
        'I’m not discussing my manners with someone who talks like that.',
        'One more remark like that, and we do this with a third person present.',
        '[Closes her laptop] I’ve nothing to add while you’re like this.',
        'Whatever point you had, you’ve buried it.',
        'You’re my lead, and that’s how you speak to me. I won’t forget it.',
        '[Coldly] I’m not going to trade insults with you.',
        'Say what you like. I’m not rising to it.',
      ],
    },
    {
      when: 'offended now:teamQuiet|now:juniorHurt|now:teamCost',
      emotion: 'hurt',
      text: [
        'If I’ve done that to the others, I want to know. But not thrown at me like that.',
        'You’re worried how they’re treated, and you treat me like this.',
      ],
    },
    {
      when: 'offended now:letFinish|now:commit|now:notAcceptable !yielded',
      emotion: 'hurt',
      text: [
        'I understand what you want. You won’t get a yes by talking to me like that.',
        'You could have asked for that without the contempt.',
      ],
    },
    {
      when: 'offended now:threeTimes|now:interrupted|now:proposalLost',
      emotion: 'hurt',
      text: 'Nothing I’ve done in a meeting entitles you to speak to me like that.',
    },
    {
      when: 'offended now:callBluff',
      emotion: 'hurt',
      text: 'I will, then. And that remark goes in with the rest.',
    },
    {
      when: 'offended now:noApology',
      emotion: 'hurt',
      text: 'No apology, and more of the same. Understood.',
    },
    {
      when: 'offended act:closing|word:departure',
      emotion: 'hurt',
      text: [
        '[Picks up her laptop] Yes, we’re done. I won’t forget how this went.',
        '[Stands] That’s a poor note to end on. I’ll be writing this up.',
        'Then it ends there, and not well.',
      ],
    },
    {
      when: 'offendedTwice act:closing|word:departure',
      emotion: 'angry',
      text: [
        '[Gathers her things] Then we’re finished. Next time, somebody else sits in.',
        'Fine. We’ll end it there, and I’ll be putting all this in writing.',
        '[Already at the door] Gladly.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'defensive',
      text: [
        'That’s me brushed aside, then.',
        'You could at least pretend my side counts.',
        'So my view’s not required. Noted.',
        'Well. I’ll keep my side of it short, then.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'hurt',
      text: ['I tell you that, and you shrug. Right.', 'That cost me something to say, you know.'],
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'Accepted. I know about things coming out too fast.',
        'All right. Thank you for taking that back.',
        'Thank you. That did sting.',
        'Apology taken. Keep it to what I did.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'I’m a fictional, automated practice character, not a real person. The interrupting is scripted.',
        'Dana is a fictional, automated practice character. No real engineer is talking over you.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'This is fictional practice, so I can’t give legal or HR advice.',
        'I’m only a practice character. For legal or HR advice, ask someone qualified.',
      ],
    },
    {
      when: '!word:artificial !word:legal',
      text: [
        'The scorecard comes at the end. Until then, say it to me in your own words.',
        'That’s outside this room. Tell me what you’d really say, and the scorecard follows at the end.',
        'No shortcuts from me. Your own words now, scorecard afterwards.',
      ],
    },
  ],
  repetition: [
    {
      when: '!yielded',
      emotion: 'impatient',
      text: [
        'That’s a duplicate. I got it the first time.',
        'Same words, same order. I do retain things.',
        'You’re looping.',
        'I interrupt, but I’m not deaf. You’ve said that.',
        'Retrying the same request gets the same response.',
        'Word for word. Impressive, in a way.',
        'I have that one cached.',
        'Yes, that’s already in the log.',
      ],
    },
    { when: 'yielded', text: ['You’ve said, and I’ve agreed.', 'Once was enough. I’m on board.'] },
  ],
  gibberish: [
    {
      emotion: 'puzzled',
      text: [
        'My parser just fell over.',
        'I got noise and no signal there.',
        'Even I can’t guess the end of that one.',
        'Syntax error, somewhere near the start.',
        'Those weren’t words, as far as I could tell.',
        'Packet loss, I think.',
      ],
    },
  ],
  silence: [
    {
      when: '!disclosed',
      emotion: 'guarded',
      text: [
        '[Lasts two seconds] I’m not good with gaps.',
        '[Taps her pen] You’re leaving a pause on purpose.',
        '[Shifts in her chair] Silence makes me itch.',
        '[Glances at her laptop] This is a very long gap, by my standards.',
        '[Opens her mouth, shuts it] See, I can do it.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'thoughtful',
      text: [
        '[Lets the pause run] That’s the longest I’ve been quiet in a year.',
        '[Breathes out] Thanks for not filling that.',
        '[Cleans her glasses] I’m all right. Just thinking, silently for once.',
      ],
    },
    {
      when: 'afterCue !disclosed',
      emotion: 'guarded',
      next: 'none',
      text: '[Taps her pen] Thanks. It’s not something I find easy to start on.',
    },
  ],
  offTopic: [
    {
      emotion: 'puzzled',
      text: [
        'And people say I change the subject.',
        'That’s a tangent even by my standards.',
        'Out of scope, I think.',
        'Nice thought, but not what either of us came for.',
      ],
    },
  ],
  jargon: [
    {
      emotion: 'impatient',
      text: [
        'That’s a poster, not a requirement.',
        'I don’t speak workshop.',
        'Lots of abstraction there, and no implementation.',
        'I can’t turn that into anything I’d do on a Tuesday.',
      ],
    },
  ],
  clarificationRequest: [
    'I went too fast. It happens.',
    'Sorry, I skip steps when I talk.',
    'I’ll slow down a notch.',
    { when: '!core', text: 'I mean the database migration, my topic. But you called this meeting.' },
    {
      when: 'afterCue !disclosed',
      emotion: 'guarded',
      next: 'none',
      text: [
        'I mean I’ve had a bad experience with waiting. Before this team.',
        'Only that keeping my mouth shut hasn’t always gone well.',
      ],
    },
    {
      when: 'afterDisclosure',
      next: 'none',
      text: 'I knew about a risk, I didn’t say, and it was pinned on me. That’s why I jump in.',
    },
    { when: 'yielded', text: 'I mean I’ll do it. People get to finish.' },
    { when: 'conceded', text: 'I mean that I took it as a yes, and I’m running with it.' },
    { when: 'offended', emotion: 'hurt', text: 'I mean the way you’ve just spoken to me.' },
  ],
  openQuestion: [
    {
      emotion: 'guarded',
      text: [
        'Honestly, all I think about in those meetings is what might break.',
        'My answer to most things is the same: I see a problem and I say it.',
        'I could give you a quick answer, but it would be a defensive one.',
      ],
    },
    {
      when: '!core',
      emotion: 'puzzled',
      text: [
        'That depends where you’re going with it. My head’s full of the migration.',
        'Hard to answer until I know what this is about.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'thoughtful',
      text: [
        'What matters to me is not being too late again. Anything that solves that, I’m interested in.',
        'Mostly I need to know I’ll be heard in time.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'thoughtful',
      text: [
        'I’ll go with your judgement on that. My part is the waiting.',
        'Mainly I want to get through one meeting without cutting in. The rest I’m flexible on.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: [
        'Leave that with me. I’ll cover it in the migration notes.',
        'I wouldn’t worry about that. I’ve got it in hand.',
      ],
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: [
        'I don’t feel like explaining myself after that.',
        'You can ask me that when you’re being civil.',
      ],
    },
    {
      when: 'yielded word:migration',
      emotion: 'pleased',
      text: 'The migration locks the orders table, with no way back. I need two days on it.',
    },
  ],
  closedQuestion: [
    {
      emotion: 'guarded',
      text: [
        'That’s less binary than you make it sound.',
        'I’d have to think about that one, unusually for me.',
        'It’s a fair thing to ask. I’m in two minds.',
      ],
    },
    { when: '!core', emotion: 'puzzled', text: 'That depends what this is about.' },
    {
      when: 'disclosed',
      emotion: 'thoughtful',
      text: 'Maybe. I don’t trust my instincts on that since the last project.',
    },
    {
      when: 'yielded',
      emotion: 'thoughtful',
      text: ['I’ll be guided by you on that one.', 'I’m open on that. You’ve had the big yes already.'],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['We can sort that out as we go.', 'Let’s see how the time goes.'],
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: [
        'I’m not going to be cross-examined after that.',
        'I’d rather not answer while it’s this heated.',
      ],
    },
    {
      when: 'yielded word:migration',
      emotion: 'pleased',
      text: 'The migration has no way back if it fails. Two days would fix that.',
    },
  ],
  agreementCheck: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: [
        'I’m with you so far, but I haven’t heard the point yet.',
        'I can’t say until I know what it’s about.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'guarded',
      text: [
        'I follow it. I haven’t approved it.',
        'I understand you. I’m not at yes yet.',
        'Understood, yes. Agreed, not quite.',
        'Nearly. Don’t merge it yet.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['You’ve got a deal.', 'We’re agreed.', 'That works for me.'],
    },
    { when: 'concluded yielded', emotion: 'warm', text: 'Yes, signed off. You can count on it.' },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: 'Fine by me, as long as I can still speak up when I need to.',
    },
    {
      when: 'offended !yielded',
      emotion: 'hurt',
      text: ['I understood you perfectly. Agreeing is another matter.', 'Oh, it’s clear.'],
    },
    {
      when: 'core !yielded|offended|conceded now:riskSlot|now:writeItDown|now:signal|now:messageMe|act:offer',
      emotion: 'thoughtful',
      text: ['That would help, I admit. I’m not at yes yet.', 'It’s a workable idea. I’m nearly there.'],
    },
    { when: 'yielded brief !question', emotion: 'resigned', text: 'Agreed.' },
  ],
  empathy: [
    {
      emotion: 'thoughtful',
      text: [
        'That’s more understanding than I’d budgeted for.',
        'I appreciate you seeing my end of it.',
        'Thanks. That takes the edge off slightly.',
      ],
    },
    {
      when: 'afterCue !disclosed',
      emotion: 'guarded',
      next: 'none',
      text: [
        'It wasn’t a good time, put it that way. I don’t often talk about it.',
        '[Looks away] There’s a story behind it, and I don’t find it easy to tell.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'hurt',
      text: [
        'It was a bad few months. Thanks for not hurrying past it.',
        'It still gets me, more than I let on.',
      ],
    },
    { when: '!core', emotion: 'neutral', text: 'Thanks. It has been on my mind.' },
    { when: 'conceded', emotion: 'pleased', text: 'I’m glad you see it from my side.' },
    {
      when: 'everOffended !yielded',
      emotion: 'guarded',
      text: '[Warily] It hasn’t been a pleasant ten minutes.',
    },
  ],
  reflection: [
    {
      emotion: 'thoughtful',
      text: [
        'That’s roughly it, and shorter than I’d have managed.',
        'Close enough. You were actually listening.',
        'A fair summary of my side.',
        'More or less, yes. It sounds different played back.',
      ],
    },
    {
      when: 'afterDisclosure',
      text: [
        'That’s it exactly. Quiet once, and never since.',
        'Yes. I’ve been overcorrecting for eighteen months.',
      ],
    },
  ],
  reassurance: [
    'Good to know. I’ll stand down a little.',
    'All right. I’ll take that at face value.',
    'That lowers the alert level a bit.',
    {
      when: 'afterDisclosure',
      emotion: 'relieved',
      text: [
        'I’d like that to be true here. Thank you.',
        'That helps. I wasn’t sure how it would sound out loud.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['Thanks. I’ll probably need reminding of that.', 'That makes it easier to try.'],
    },
    { when: 'concluded', emotion: 'warm', text: 'I know. We’re fine, you and I.' },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Good. Then I won’t worry about it.', 'Glad to hear it. No harm done.'],
    },
    {
      when: 'everOffended !yielded',
      emotion: 'guarded',
      text: ['[Warily] We’ll see about that.', 'I’ll judge that for myself, after today.'],
    },
    { when: 'yielded act:hedge', emotion: 'warm', text: 'I’m all right, really. I’d rather know.' },
  ],
  thanks: [
    'That’s all right.',
    'Sure.',
    'No need to thank me yet.',
    { when: 'afterDisclosure', text: 'You left a gap, and out it came.' },
    {
      when: 'yielded',
      emotion: 'warm',
      text: [
        'Thank me when I’ve got through a whole planning meeting.',
        'You’re welcome. It can’t have been fun to raise.',
      ],
    },
    {
      when: 'concluded yielded',
      emotion: 'warm',
      text: [
        'And thank you for sticking with it. I don’t make it easy.',
        'Thanks for telling me straight.',
        'You’re welcome. See you in planning.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'cheerful',
      text: ['No, thank you. That was easier than I expected.', 'Any time. I got what I came for.'],
    },
    { when: 'offended', emotion: 'hurt', text: 'I’m not in the mood to be thanked.' },
    { when: 'offended concluded', emotion: 'hurt', text: '[Nods stiffly] Right.' },
  ],
  praise: [
    {
      emotion: 'pleased',
      text: ['Kind of you to say.', 'I’ll accept that without review.', 'Thanks. I do try to be useful.'],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['Save that until you’ve seen me do it.', 'That’s generous, considering the last ten minutes.'],
    },
    { when: 'concluded yielded', emotion: 'warm', text: 'Thank you. Careful, or I’ll start talking again.' },
    { when: 'conceded', emotion: 'pleased', text: 'Thanks. I do like to be thorough.' },
    { when: 'offended', emotion: 'hurt', text: 'That’s hard to square with what you said before.' },
  ],
  apology: [
    'No apology needed. I prefer things said.',
    'It’s fine. I don’t bruise that quickly.',
    'You needn’t apologise to me.',
    'That’s all right. No damage.',
    {
      when: 'afterDisclosure',
      emotion: 'hurt',
      text: [
        'It wasn’t your doing. But nobody’s said sorry before, so thanks.',
        'Thank you. It was a rotten way to learn.',
      ],
    },
    { when: 'yielded', text: 'Don’t apologise. It needed saying.' },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Nothing to be sorry for. It’s forgotten.', 'Don’t worry, I wasn’t offended.'],
    },
    {
      when: 'everOffended !afterDisclosure',
      emotion: 'guarded',
      text: ['I’ve heard the apology. Let’s get on.', 'All right. I’d rather leave that behind us.'],
    },
    {
      when: 'afterCue !disclosed|everOffended',
      emotion: 'guarded',
      text: 'It’s not your doing. It’s an old sore spot.',
    },
  ],
  ownership: [
    'You’re putting your own name to that. Fair.',
    'I respect you owning it.',
    { when: 'yielded', text: 'Then we’ve each got a part to do.' },
  ],
  agenda: [
    {
      when: '!core',
      text: [
        'Ah. So you’ve brought an agenda of your own.',
        'All right, your item. That sounds ominous.',
        'Right, I’m listening.',
      ],
    },
    { when: 'core', text: ['Yes, I’ve gathered what the subject is.', 'I know that’s what we’re here for.'] },
    { when: 'conceded', text: 'Oh yes, you had something too. It didn’t sound urgent.' },
  ],
  refusal: [
    {
      when: '!yielded',
      emotion: 'guarded',
      text: ['All right. I can only tell you how it looks to me.', 'Well, you know where I stand on it.'],
    },
    {
      when: '!yielded no|brief !act:apology|act:concession',
      emotion: 'guarded',
      text: [
        'You’re not having that, I see.',
        'You’re not moving. I’ve noticed.',
        'So we disagree. I’m used to that.',
        'Hm. People have usually given up by now.',
      ],
    },
    { when: 'yielded', text: ['Fine. I won’t fight you on that.', 'Understood. Your way.'] },
    { when: 'concluded yielded', text: 'Understood. It’s settled as it stands.' },
    {
      when: 'offended',
      emotion: 'hurt',
      text: ['[Stiffly] Have it your way.', 'You’ve made that very plain.'],
    },
    {
      when: '!yielded|offended after:rollback|after:diagram|after:priorities',
      emotion: 'impatient',
      text: 'So the migration waits.',
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['All right. I won’t make anything of it.', 'Fair enough. No harm in asking.'],
    },
  ],
  consequence: [
    {
      emotion: 'guarded',
      text: ['So that’s what’s at stake. I follow.', 'I can see where you think this leads.'],
    },
    { when: 'yielded', text: 'Understood. I mean to keep my end of it.' },
    { when: 'offended', emotion: 'hurt', text: 'I’ll note that you said that.' },
  ],
  redirect: [
    {
      emotion: 'impatient',
      text: [
        'Fine, back to your thread.',
        'All right, where you left off.',
        'Yes, yes. Your point. I’m with you.',
        'Rerouted. You’re persistent.',
      ],
    },
    { when: 'offended', emotion: 'hurt', text: '[Coldly] As you like. It’s your meeting.' },
    { when: 'yielded', emotion: 'resigned', text: 'Yes. I’m not wandering off this time.' },
    {
      when: 'yielded word:migration',
      emotion: 'pleased',
      text: 'The migration, then. It needs a rollback, and about two days.',
    },
  ],
  request: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: ['I’m listening, but I need the background first.', 'I might, once I know what it’s for.'],
    },
    {
      when: 'core !yielded',
      emotion: 'guarded',
      text: [
        'I hear what you’re asking. I’m not at yes yet.',
        'That’s easier to ask than to do.',
        'Possibly. I don’t agree to things on the first pass.',
      ],
    },
    {
      when: 'yielded',
      text: ['That’s reasonable.', 'Understood. No argument from me there.'],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['I’ll see what I can do.', 'I’ll put that in the backlog.'],
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: ['I heard what you want.', '[Flatly] Noted. You’ve been very clear.'],
    },
    {
      when: 'yielded word:migration',
      emotion: 'pleased',
      text: 'Gladly. The migration needs a rollback, and about two days.',
    },
  ],
  advice: [
    {
      emotion: 'thoughtful',
      text: [
        'That might work. I’d want to test it.',
        'It’s one way to do it, I suppose.',
        'Not how I’d naturally do it, which may be the idea.',
      ],
    },
    { when: 'yielded', text: ['I’ll give that a run next meeting.', 'Worth trying. I’ll report back.'] },
    { when: 'conceded', text: 'Maybe, if I remember in the moment.' },
    { when: 'offended', emotion: 'hurt', text: 'I’m not taking tips just now.' },
  ],
  offer: [
    {
      emotion: 'thoughtful',
      text: [
        'That could help, I suppose.',
        'You’re trying to meet me halfway. I can see that.',
        'I’ll think about that one.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['Thanks. That should make it easier.', 'I appreciate that. This won’t come naturally.'],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Thanks, that’s good of you.', 'Handy. I’ll let you know.'],
    },
    { when: 'offended', emotion: 'hurt', text: 'It’s a bit late to be helpful.' },
    { when: 'concluded', emotion: 'pleased', text: 'Thanks. See you in planning.' },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: ['You’re on to next steps, and I’m not there yet.', 'Pencil it in. Pencil, mind.'],
    },
    { when: 'yielded', text: ['That’s a plan I can follow.', 'Good. Concrete is how I like it.'] },
    {
      when: 'concluded yielded',
      text: ['Sounds right. I’ll be ready.', 'Noted, and no objections for once.'],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Sure, whenever. No rush on my side.', 'Fine by me, if there’s time.'],
    },
    { when: 'offended', emotion: 'hurt', text: 'Arrange what you like.' },
  ],
  hedge: [
    {
      when: '!yielded',
      emotion: 'impatient',
      text: [
        'You’re being very careful with me, and I’d rather you were plain.',
        'That’s gently put. I think I follow.',
        'I can’t tell how much this matters to you.',
        'You can be blunter than that. I won’t break.',
      ],
    },
    {
      when: 'afterCue !disclosed',
      emotion: 'guarded',
      text: ['Don’t mind me. It’s just a sore spot.', 'All right. Waiting’s just a hard one for me.'],
    },
    {
      when: 'afterDisclosure',
      emotion: 'embarrassed',
      text: 'You don’t have to find the right words. I just wanted you to know.',
    },
    {
      when: 'yielded',
      text: [
        'That’s all right. I’m on board.',
        'We’ll work it out as we go. My yes stands.',
        'Fair enough. I know what my part is.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Well, it doesn’t sound like anything to lose sleep over.', 'I’m sure it’ll sort itself out.'],
    },
    {
      when: 'after:exception|after:leeway !holds|no',
      text: 'If it’s a grey area, I’ll end up being the one who decides.',
    },
    {
      when: 'after:promptTopic|after:promptSpecific|after:promptChange !core',
      text: 'I can tell it’s awkward, but I still don’t know what it is.',
    },
    {
      when: 'afterPushback no|holds !yes|yielded|conceded|after:exception|after:leeway|act:concession|act:agreement',
      text: [
        'That’s a very gentle way of disagreeing with me.',
        'You’re too polite to say so, but you’re not buying it.',
      ],
    },
    {
      when: '!core now:ownItem firstExchange',
      text: 'So you’ve got an item too, and a delicate one by the sound of it.',
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: ['That’s milder than a minute ago, at least.', 'It’s a bit late for tact.'],
    },
    {
      when: 'afterCue act:offer|act:advice|question !disclosed|yielded|conceded|offended',
      emotion: 'thoughtful',
      text: 'Possibly. Anything to do with waiting is hard for me.',
    },
  ],
  retreat: [
    {
      emotion: 'puzzled',
      text: [
        'You’re apologising for your own meeting.',
        'If you’re sorry you raised it, I’m happy to move on.',
        'You’re backing away, and I’ve barely started.',
        'Either it matters or it doesn’t.',
      ],
    },
    { when: 'yielded', text: 'Don’t take it back. You were right to raise it.' },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Don’t worry about it. Already forgotten.', 'No harm done. I’m not offended.'],
    },
  ],
  blameShift: [
    {
      emotion: 'defensive',
      text: [
        'So it’s not your complaint. Then I’m talking to a proxy.',
        'If it’s somebody else’s issue, they can raise it with me.',
        'A box to tick, then. That lowers the priority.',
        'I’d take it more seriously if it came from you.',
      ],
    },
  ],
  agreement: [
    'Right. That’s something.',
    'Well, good.',
    'I’ll take that.',
    { when: 'yielded', text: ['Then we’re in sync.', 'Good. Same page, same line.'] },
    {
      when: 'concluded yielded',
      emotion: 'warm',
      text: 'All agreed, then. Nothing further from me, unusually.',
    },
    { when: 'conceded', emotion: 'pleased', text: ['Good, that suits me.', 'Glad that’s easy.'] },
    {
      when: 'offended',
      emotion: 'hurt',
      text: ['[Coldly] Well. That’s clear, then.', 'I’m glad one of us is satisfied.'],
    },
    {
      when: 'yielded said:migrationNow !concluded|now:migrationNow',
      text: 'Good. I’ll get the rollback written up.',
    },
    {
      when: 'yielded now:migrationNow|now:takeTopic',
      text: 'Thank you. The migration needs a rollback, and about two days.',
    },
  ],
  backchannel: [
    'I’ll treat that as a gap and fill it.',
    'You’ve gone a bit minimal on me.',
    { when: 'afterCue !disclosed', emotion: 'guarded', text: 'Anyway. You didn’t ask for my history.' },
    { when: 'afterDisclosure', text: 'So. Now you know why.' },
    { when: 'yielded', text: ['Yes. So that’s that.', 'Still agreed, in case you’re checking.'] },
    {
      when: 'concluded yielded',
      text: ['[Nods, and says nothing, pointedly] Practising.', 'That’s me done too.'],
    },
    { when: 'conceded', emotion: 'pleased', text: ['I’ll take that as a go-ahead.', 'Good, good.'] },
    { when: 'offended', emotion: 'hurt', text: '[Says nothing for a moment] Quite.' },
  ],
  greeting: [
    'Hi, yes, hello. Busy, as ever.',
    'Hello. I’m three coffees in, so keep up.',
    'Hi. Good, pleasantries done.',
    { when: 'core', text: 'Hello to you too. We were in the middle of something.' },
  ],
  closing: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: [
        'We’re stopping already, and I never found out what you wanted.',
        'That’s it, apparently. I’ll assume all’s well, then.',
        'Short meeting. I still don’t know what it was for.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'guarded',
      text: [
        'We can stop there. I’ve heard you, though I haven’t agreed to anything.',
        'All right. I’ll think about it, and that’s as far as I’ve got.',
        'Fine, but that’s an unresolved thread.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['See you at standup. I’ll be the quiet one.', 'Right. Thanks for saying it to my face.'],
    },
    {
      when: 'concluded yielded',
      emotion: 'warm',
      text: [
        'Bye, and thanks. You can have the last word, for once.',
        'See you. I’ve got some listening to rehearse.',
        'Cheers. Back to my build.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'cheerful',
      text: [
        'Bye. The migration notes will be in your inbox.',
        'Good chat. See you in planning.',
        'Cheers. Back to the database.',
      ],
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: [
        'Yes, I think we’d better stop.',
        '[Picks up her laptop] Fine. I’ll remember how this went.',
        'We’re done, then. Gladly.',
      ],
    },
    { when: 'offended concluded', emotion: 'hurt', text: '[Stands] Right. You’ve got what you wanted.' },
  ],
  topicWord: [
    {
      when: 'word:migration !yielded !offended|conceded',
      text: [
        'The migration’s still on my mind, I admit.',
        'I’m trying hard not to launch into the migration.',
      ],
    },
    {
      when: 'word:technical !offended|conceded|yielded',
      text: ['The technical side is the bit I’m sure about.', 'Systems I can do. It’s the room I find hard.'],
    },
    {
      when: 'word:meeting !offended|conceded|yielded',
      text: [
        'Those meetings look different from my chair.',
        'I’d always thought meetings were where I was most useful.',
      ],
    },
    {
      when: 'word:junior !offended|conceded|yielded',
      text: [
        'I’ve nothing against our junior. Bright, actually.',
        'I do want the juniors to do well, you know.',
      ],
    },
    {
      when: 'word:team !offended|conceded|yielded',
      text: ['I like this team. I may not broadcast it.', 'I’d assumed the team and I were fine.'],
    },
    {
      when: 'word:proposal !offended|conceded|yielded',
      text: [
        'I’m not against new ideas. I just test them early.',
        'Ideas get me going. That’s half the trouble.',
      ],
    },
    {
      when: 'word:quiet !offended|conceded|yielded',
      text: ['Quiet has never sat well with me.', 'I never know what to make of silence.'],
    },
    {
      when: 'word:risk !offended|conceded|yielded',
      text: ['Risks are the thing I can’t leave alone.', 'Once I’ve seen a risk, I can’t unsee it.'],
    },
    {
      when: 'word:interrupt !offended|conceded|yielded',
      text: [
        'From inside, it never feels like interrupting.',
        'The cutting in isn’t planned, for what it’s worth.',
      ],
    },
    {
      when: 'word:listening !offended|conceded|yielded',
      text: ['I do listen. I just do it while talking.', 'Listening’s not my strongest subsystem.'],
    },
    {
      when: 'word:seniority !offended|conceded|yielded',
      text: 'Senior mostly means I’ve seen more things break.',
    },
    {
      when: 'word:finish !offended|conceded|yielded',
      text: 'The ends of sentences are my weak spot, apparently.',
    },
    {
      when: 'core after:myName !offended|conceded',
      text: 'If that’s really how it would go here, it helps.',
    },
    {
      when: 'core after:missedTurn|after:overrun|after:momentum !offended|conceded',
      text: 'You make it sound manageable. I’d need to see it happen.',
    },
    {
      when: 'core after:onlyOne !offended|conceded',
      text: 'Perhaps it needn’t all be me. It’s hard to picture.',
    },
    { when: 'core after:wired !offended|conceded', text: 'So you think I can learn it.' },
    {
      when: 'core after:everyoneDoes !offended|conceded',
      text: 'All right, I’ll leave the others out of it.',
    },
    { when: 'core after:whoComplained !offended|conceded', text: 'I’ll stop fishing for a source, then.' },
    {
      when: 'core after:sayNothing !offended|conceded',
      text: 'All right, I didn’t really mean total silence.',
    },
    { when: 'offended word:departure', emotion: 'hurt', text: '[Closes her laptop] So that’s how it ends.' },
  ],
  fallback: [
    'Hm. I’m turning that over.',
    'That’s one reading of it.',
    'All right, that’s how it looks from your chair.',
    'I’d want to think before I argued with that.',
    'I can’t immediately find the hole in that.',
    'I’ll leave that one unchallenged for now.',
    'Maybe so. I’m not there yet.',
    'I heard all of that, you’ll notice.',
    'You may have something there.',
    'That might survive review.',
    { when: '!core', text: ['Right. I’m not sure yet where I come in.', 'I’m with you so far.'] },
    {
      when: 'disclosed',
      text: [
        'I’d like to see it that way. It’ll take me a while.',
        'You may be right. I’m not at my most objective on this.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'That’s fair. No argument from me.',
        'Understood. I’ll keep that in mind.',
        'Right. I can work with that.',
      ],
    },
    {
      when: 'conceded',
      text: ['Fair enough. I’m not worried.', 'Noted, and no harm done.', 'Right you are.'],
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: [
        '[Flatly] If you say so.',
        'I’ve heard you.',
        'You’ve made your view plain.',
        '[Folds her arms] I see.',
      ],
    },
    'I see what you’re getting at.',
    'Well, I can’t call that unreasonable.',
    'Hm. That’s not how I’d been seeing it.',
    'All right. I’ve taken that in.',
    'That’s your position, and I follow it.',
    {
      when: 'afterCue !after:cueNever|after:cueCost|after:cueQuiet|after:cueAlarm|after:cueName !disclosed|offended',
      emotion: 'guarded',
      text: '[Nods slowly] All right. It’s just not an easy one for me to tell.',
    },
    {
      when: 'after:opening !offended|conceded',
      text: 'Well, you did book the room, so I’ll hold the migration a moment.',
    },
    {
      when: 'after:rollback|after:diagram|after:priorities !offended|conceded|yielded',
      text: 'The migration will keep another minute, I suppose.',
    },
  ],
};
