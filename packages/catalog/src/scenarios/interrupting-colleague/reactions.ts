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
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[Exhales] All right. I do cut people off, and I’ll stop. They finish, then I talk.',
        'I’m out of counter-arguments. I’ll let people get to the end.',
        '[Shuts the laptop] You’ve made your case. I’ll wait until people have finished.',
        'So, yes. I’ll let people finish, and raise my points after.',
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
  ],
  readBack: [
    {
      emotion: 'warm',
      text: [
        'For the minutes: {terms}. Thanks for making me hear it.',
        'So the spec is: {terms}. I can build to that.',
        'Reading it back: {terms}. And look, I let you finish.',
        'Summary, then: {terms}. Hold me to it.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'cheerful',
      text: [
        'Good meeting. I’ll send you the migration notes. I forget what yours was.',
        'That’s time. Glad nothing needs to change. See you in planning.',
      ],
    },
  ],
  interruption: [
    {
      emotion: 'impatient',
      text: [
        '[Cutting in] Yes, yes, I see where this is going.',
        '[Cutting in] Sorry, let me stop you there.',
        '[Talking over you] Right, right, right.',
        '[Before you finish] Hang on, hang on.',
        '[Jumping in] Wait, before you go on.',
        '[Over your last words] Yep, got it, got it.',
        '[Cutting across you] Sorry, just quickly.',
        '[Interrupting] I know how that sentence ends.',
        '[Already talking] Let me jump in there.',
        '[Raising a finger] Hold on, one second.',
        '[Not waiting] I’m ahead of you.',
        '[Breaking in] Sorry, sorry, I have to come in here.',
        '[Over the top of you] Yes, no, hold that thought.',
        '[Cutting in] I’ll save you the rest.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'anxious',
      text: [
        '[Cutting in, then wincing] Sorry, I’m doing it now, I know.',
        '[Too early again] Sorry, it just comes out.',
        '[Jumping in, more quietly] Sorry, one thing before you finish.',
        '[Starting before you stop] Wait, sorry, I can’t hold it.',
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
      when: 'question !disclosed',
      emotion: 'impatient',
      text: [
        '[Before the question is out] I know what you’re asking.',
        '[Cutting in] Yes, yes, I’ve got the question.',
      ],
    },
    {
      when: 'now:justDidIt',
      emotion: 'defensive',
      text: ['[Cutting in] I did not, I only…', '[Over you] When did I… oh.'],
    },
  ],
  concession: [
    {
      emotion: 'pleased',
      text: [
        'Good, so nothing needs to change. That was painless.',
        'I’ll take that as the matter closed.',
        'Great. I knew you’d see it my way once I’d explained.',
        'Then we’re agreed, and I carry on as I am.',
        'Lovely. One item off the agenda.',
      ],
    },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'Wait, are you dropping your point?',
        'So I can carry on as before?',
        'Is that you letting this go?',
        'Does that mean we’re done with your item?',
        'Can I mark that as no change needed?',
      ],
    },
  ],
  concessionDenied: [
    {
      emotion: 'guarded',
      text: [
        'No. I parsed that optimistically.',
        'Not dropped, then. Worth checking.',
        'My mistake. Your item’s still open.',
        'Right, I jumped to the ending I liked.',
      ],
    },
  ],
  retraction: [
    {
      emotion: 'surprised',
      text: [
        'Oh. So that’s reverted, and we’re back on me.',
        'A rollback. At least somebody has one.',
        'I thought we’d closed that. Reopened, then.',
        'So your point stands after all. Fine.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'hurt',
      text: [
        'That was personal, and you know it.',
        '[Stops talking] Well. That’s one way to get silence.',
        'I’ll take criticism. I won’t take that.',
        'If I’d said that in a meeting, you’d be right to pull me in.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'angry',
      text: [
        'That’s another one. I’m keeping a log now.',
        'I’m not discussing my manners with someone who talks like that.',
        'Apologise, or we do this with a third person present.',
        'You wanted me quiet. Congratulations.',
        '[Closes her laptop] I’ve nothing to add while you’re like this.',
        'Whatever point you had, you’ve buried it.',
        'I’ve stopped listening, and this time it’s deliberate.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'defensive',
      text: [
        'Brushed aside. I thought that was supposed to be my fault.',
        'You could at least pretend my side counts.',
        'That’s a quick way to close a ticket.',
        'Noted. My view’s not required.',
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
        'All right. Struck from the log.',
        'Thank you. That one did land.',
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
  ],
  offTopic: [
    {
      emotion: 'puzzled',
      text: [
        'And people say I change the subject.',
        'That’s a tangent even by my standards.',
        'Out of scope, I think.',
        'No idea. Not my system.',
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
  ],
  openQuestion: [
    {
      emotion: 'guarded',
      text: [
        'For once I haven’t got an instant answer.',
        'I’d need to think about that, which is unlike me.',
        'That’s not a question I came prepared for.',
        'I’d only be guessing, and I hate guessing.',
        'Hm. I’ve never looked at it from that end.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'thoughtful',
      text: 'I don’t know yet. Ask me after I’ve survived a meeting.',
    },
  ],
  closedQuestion: [
    {
      emotion: 'guarded',
      text: [
        'I’d have to check before I swore to that.',
        'I couldn’t tell you offhand.',
        'That’s less binary than you make it sound.',
        'I don’t have the data on that one.',
      ],
    },
  ],
  agreementCheck: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: ['I can’t sign off on something I haven’t heard yet.', 'Agree to what, is my difficulty.'],
    },
    {
      when: 'core !yielded',
      emotion: 'guarded',
      text: [
        'I follow it. I haven’t approved it.',
        'Not yet. I’ve got a comment outstanding.',
        'Understood, yes. Agreed, not quite.',
        'Nearly. Don’t merge it yet.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: [
        'Yes. Approved, no further comments.',
        'We’re agreed. I meant it.',
        'Yes, that works for me. Really.',
      ],
    },
    { when: 'concluded', emotion: 'warm', text: 'Signed off. You can stop checking.' },
  ],
  empathy: [
    {
      emotion: 'thoughtful',
      text: [
        'That’s more understanding than I’d budgeted for.',
        'Well. Yes. It’s not nothing.',
        'I wasn’t expecting you to see my end of it.',
        'Thanks. That takes the edge off slightly.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'hurt',
      text: [
        'It was a bad few months. Thanks for not hurrying past it.',
        'Yes. It still gets me, more than I let on.',
      ],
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
  ],
  thanks: [
    'No need. I was coming to find you anyway.',
    'Sure. It’s your slot.',
    'Thanks are premature, but noted.',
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
      when: 'concluded',
      emotion: 'warm',
      text: ['And thank you for sticking with it. I don’t make it easy.', 'Any time. Well, not too often.'],
    },
  ],
  praise: [
    {
      emotion: 'pleased',
      text: [
        'Kind of you. I’m waiting for the second clause.',
        'I’ll accept that without review.',
        'Thanks. I do try to be useful.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['Save that until you’ve seen me do it.', 'That’s generous, considering the last ten minutes.'],
    },
    { when: 'concluded', emotion: 'warm', text: 'Careful, I’ll start talking again.' },
  ],
  apology: [
    'No apology needed. I prefer things said.',
    'It’s fine. I don’t bruise that quickly.',
    'Don’t be sorry, be specific.',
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
  ],
  ownership: [
    'So it’s your call, and you’re standing behind it. Fair.',
    'At least you put your own name on it.',
    'Owner identified. I respect that.',
    'No buck-passing. I do like that.',
  ],
  agenda: [
    {
      when: '!core',
      text: [
        'Ah. So you’ve brought an agenda of your own.',
        'All right, your item. That sounds ominous.',
        'That’s a serious voice. Go ahead.',
      ],
    },
    {
      when: '!core word:meeting|word:incident',
      text: [
        'The meeting side of things. I thought planning went rather well.',
        'Meetings, right. I thought Tuesday’s was efficient.',
      ],
    },
    { when: 'core', text: ['Yes, I’ve gathered what the subject is.', 'I know that’s what we’re here for.'] },
  ],
  refusal: [
    {
      when: '!yielded',
      emotion: 'guarded',
      text: [
        'Request denied, I see.',
        'Rejected without comments. All right.',
        'You’re not moving. I’ve noticed.',
        'So we disagree. I’m used to that.',
        'Hm. People have usually given up by now.',
      ],
    },
    { when: 'yielded', text: ['Fine. I’m not reopening it.', 'No, understood. Your way.'] },
    { when: 'concluded', text: 'Understood. It’s settled as it stands.' },
  ],
  consequence: [
    {
      emotion: 'guarded',
      text: [
        'So there’s an if, and a then. I follow.',
        'That’s a failure mode I’d prefer to avoid.',
        'I see where that branch leads.',
      ],
    },
    { when: 'yielded', text: 'It won’t get that far.' },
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
  ],
  request: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: ['That’s an instruction without a bug report.', 'I might, once I know what it’s for.'],
    },
    {
      when: 'core !yielded',
      emotion: 'guarded',
      text: [
        'I hear the request. It’s in review.',
        'That’s easy to ask for from your chair.',
        'Possibly. I don’t agree to things on the first pass.',
      ],
    },
    { when: 'yielded', text: ['Yes, I can do that as well.', 'Add it to my list. I’ll do it.'] },
    { when: 'concluded', text: 'Consider it included.' },
  ],
  advice: [
    {
      emotion: 'thoughtful',
      text: [
        'That might work. I’d want to test it.',
        'It’s a technique, I suppose.',
        'Not how I’d naturally do it, which may be the idea.',
      ],
    },
    { when: 'yielded', text: ['I’ll give that a run next meeting.', 'Worth trying. I’ll report back.'] },
  ],
  offer: [
    {
      emotion: 'thoughtful',
      text: [
        'That’s a decent offer. I’ll think about how I’d use it.',
        'I didn’t expect help to be part of this.',
        'I’ll keep that option in the backlog.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['I’ll take it. I’ll need the help.', 'Yes please. This won’t come naturally.'],
    },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: [
        'You’re on to planning, and I’m still on requirements.',
        'Pencil it in. Pencil, mind.',
        'That’s a plan. I haven’t said it’s mine.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'That’s a plan I can follow.',
        '{date}, noted. I’ll be ready.',
        'Good. Concrete is how I like it.',
      ],
    },
    { when: 'concluded', text: 'It’s in the calendar already.' },
  ],
  hedge: [
    {
      when: '!yielded',
      emotion: 'impatient',
      text: [
        'That had a lot of maybes in it.',
        'You don’t sound convinced yourself.',
        'I can’t tell if that’s a problem or a mood.',
        'If it’s that vague, it can’t be high priority.',
        'I lost the point somewhere in the padding.',
      ],
    },
    { when: 'yielded', text: 'Don’t go soft on it now. I’ve agreed.' },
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
    'Good, we overlap somewhere.',
    'One thing we agree on, then.',
    'Glad that much is common ground.',
    { when: 'yielded', text: ['Then we’re in sync.', 'Good. Same page, same line.'] },
    { when: 'concluded', emotion: 'warm', text: 'All agreed, then. Nothing further from me, unusually.' },
  ],
  backchannel: [
    'I’ll treat that as a gap and fill it.',
    'That’s an acknowledgement with no payload.',
    'You’ve gone a bit minimal.',
    { when: 'afterDisclosure', text: 'So. Now you know why.' },
    { when: 'yielded', text: ['Yes. So that’s that.', 'Still agreed, in case you’re checking.'] },
    { when: 'concluded', text: ['[Nods, and says nothing, pointedly] Practising.', 'That’s me done too.'] },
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
        'You’re off already, and I never found out what you wanted.',
        'Hang on, you booked this and haven’t raised anything.',
        'That’s it, apparently. I’ll assume all’s well, then.',
        'Short meeting. I still don’t know what it was for.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'guarded',
      text: [
        'We can stop, but for the record I haven’t agreed to anything.',
        'You’re leaving it open, then. I’ll carry on as I am until it’s closed.',
        'Hang on, nothing’s been decided.',
        'Fine, but that’s an unresolved thread.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['See you at standup. I’ll be the quiet one.', 'Right. Thanks for saying it to my face.'],
    },
    {
      when: 'concluded',
      emotion: 'warm',
      text: [
        'Bye. You can have the last word, for once.',
        'See you in planning. Notebook in hand.',
        'Off you go. I’ve got some listening to rehearse.',
        'Cheers. Back to my build.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'cheerful',
      text: ['Bye. I’ll send the migration notes over.', 'Good chat. Same as ever on Tuesday, then.'],
    },
    {
      when: 'offended',
      emotion: 'hurt',
      text: ['Yes, I think we’d better stop.', 'Go, then. I’ll remember how this went.'],
    },
  ],
  topicWord: [
    {
      when: 'word:migration !yielded',
      text: [
        'You said migration, and I’m showing great restraint.',
        'Don’t mention the database unless you want twenty minutes on it.',
      ],
    },
    {
      when: 'word:technical',
      text: ['The technical side is the bit I’m sure about.', 'Systems I can do. It’s the room I find hard.'],
    },
    {
      when: 'word:meeting',
      text: [
        'Those meetings look different from my chair.',
        'I’d always thought meetings were where I was most useful.',
      ],
    },
    {
      when: 'word:junior',
      text: [
        'I’ve nothing against our junior. Bright, actually.',
        'I do want the juniors to do well, you know.',
      ],
    },
    {
      when: 'word:team',
      text: ['I like this team. I may not broadcast it.', 'I’d assumed the team and I were fine.'],
    },
    {
      when: 'word:proposal',
      text: [
        'I’m not against new ideas. I just test them early.',
        'Ideas get me going. That’s half the trouble.',
      ],
    },
    {
      when: 'word:quiet',
      text: ['Quiet has never sat well with me.', 'I never know what to make of silence.'],
    },
    {
      when: 'word:risk',
      text: ['Risks are the thing I can’t leave alone.', 'Once I’ve seen a risk, I can’t unsee it.'],
    },
    {
      when: 'word:interrupt',
      text: [
        'From inside, it never feels like interrupting.',
        'The cutting in isn’t planned, for what it’s worth.',
      ],
    },
    {
      when: 'word:listening',
      text: ['I do listen. I just do it while talking.', 'Listening’s not my strongest subsystem.'],
    },
    { when: 'word:duration', text: 'Time in those meetings always feels short to me.' },
    { when: 'word:seniority', text: 'Senior mostly means I’ve seen more things break.' },
    { when: 'word:finish', text: 'The ends of sentences are my weak spot, apparently.' },
  ],
  fallback: [
    'Right. I’m turning that over.',
    'Hm. Logged, anyway.',
    'I didn’t see that one coming, for once.',
    'That’s one reading of it.',
    'I’m not sure where that fits yet.',
    'I’ll put that on the stack.',
    'Fine, that’s your view of it.',
    'I heard all of that, you’ll notice.',
    'That’s going to need processing.',
    'I had a reply ready, and it was for a different sentence.',
    'Well, it’s a data point.',
    'I’d want to think before I argued with that.',
    'You’ve slowed me down, at least.',
    'I can’t immediately find the hole in that.',
    'Let me file that for a second.',
    'That wasn’t where I thought you were heading.',
    'Received. Not yet sorted.',
    'Mm. I’m keeping up, just about.',
    'That might survive review.',
    'I’ll leave that one unchallenged for now.',
  ],
};
