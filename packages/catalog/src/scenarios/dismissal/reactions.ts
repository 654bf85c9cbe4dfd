import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'embarrassed',
      text: [
        '[He puts the pad down.] I never told my family I was on a plan. Not Claire, not the kids. Three months I’ve gone home and said work’s fine. They’ve no idea.',
        'My wife doesn’t know. About the plan, any of it. I thought I’d hit the numbers and never have to say. Now I’ve got to tell Claire and the kids the lot in one night.',
        '[The patter stops.] They don’t know at home. I never told them about the plan. Claire, my wife, thinks I’m having a good year, because that’s what I sold her.',
        'Cards on the table. I haven’t told my family there was a plan. Ninety days, and not a word to my wife. Now Claire gets the last page without ever hearing the first.',
      ],
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[He closes his pad.] All right. I’ve nothing left to offer. I’m leaving, and that’s that.',
        '[A long breath.] I’ll stop selling. The job’s gone, and I accept it.',
        'Well. No deal, then. I’m going, and I won’t ask again.',
        '[He caps his pen.] That’s me out of pitches. I accept I’ve lost the job.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'resigned',
      text: [
        '[He closes his pad.] No more haggling. I’ve lost the job, and Claire has to hear it tonight.',
        '[A long breath.] I’ll stop. The job’s gone, and stalling won’t make home any easier.',
      ],
    },
  ],
  readBack: [
    {
      emotion: 'resigned',
      text: [
        'So, to confirm the order: {terms}. I’d better go and wash my face.',
        'Let me read it back: {terms}. Well. That’s six years.',
        'So {terms}. [He stands, and offers his hand.]',
        'I’ve got it, then: {terms}. At least you told me yourself.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'relieved',
      text: [
        'I’ll get back on the phones before you change your mind. See you tomorrow.',
        'I’m going back to my desk, then. My desk. You won’t regret this.',
        'Never talk past the sale. I’ll see you in the morning.',
      ],
    },
  ],
  interruption: [
    '[Cutting in.]',
    '[Leaning forward, over you.]',
    '[Before you can finish.]',
    '[Jumping in.] Sorry.',
    '[Holding up a hand.]',
  ],
  concession: [
    {
      emotion: 'hopeful',
      text: [
        'So there’s a chance. That’s all I need, a chance.',
        'That’s movement. I’ll take it, and thank you.',
        'Then it’s not over. I knew we could do business.',
        'I’m calling that a reprieve.',
        'Better and better. You won’t be sorry.',
        'Good. I’ll hold you to that.',
      ],
    },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'Hang on. Are you saying I might keep my job?',
        'Wait. Is there some room here?',
        'Does that mean you’ll reconsider?',
        'Is that a chance you’re offering me?',
        'So I could still stay? Is that it?',
      ],
    },
  ],
  concessionDenied: [
    {
      emotion: 'hurt',
      text: [
        'No. I hear buying signals everywhere. Habit.',
        'Right. I heard what I wanted to hear.',
        'No. Silly of me to ask.',
        'My mistake. I’m clutching at things.',
      ],
    },
  ],
  retraction: [
    {
      emotion: 'hurt',
      text: [
        'So it’s off again. I wish you’d never let me hope.',
        'You gave me a chance and now you’ve had it back. That’s worse than a straight no.',
        '[He sags.] Back where we started, then. I’m out.',
        'Right. So that wasn’t a real offer.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'hurt',
      text: [
        'There was no need for that. This is bad enough as it is.',
        '[He stiffens.] I’d expected better of you than that.',
        'That’s a rotten thing to say to a man in this chair.',
        'Six years, and that’s how you speak to me.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'angry',
      text: [
        'That’s another one. I want someone from HR in here.',
        'I’m writing these down, you know.',
        '[He folds his arms.] I’ve nothing to say while you talk like that.',
        'Keep going. It’ll all be in my complaint.',
        'You’re enjoying this. I never had you down as that sort.',
        'Either be civil or put it in a letter.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'hurt',
      text: [
        'You might at least pretend it matters.',
        'That’s brisk. It’s my living we’re discussing.',
        'I’m an item on your list today, I can see that.',
        'Well, that’s me told.',
      ],
    },
    { when: 'afterDisclosure', emotion: 'withdrawn', text: 'I wish I hadn’t told you now.' },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'All right. It’s a rotten meeting for both of us.',
        'Apology taken. It stung, mind.',
        'Thank you. Let’s both keep it civil.',
        'Fine. I’ve said things I regretted in meetings too.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'I’m a fictional, automated practice character, not a real person. Martin’s here when you want to carry on.',
        'No real Martin here: I’m an automated, fictional character for practice.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'This is fictional practice, so I can’t give legal or HR advice. For a real dismissal, ask someone qualified.',
        'I’m a made-up account manager, and none of this is legal or HR advice.',
      ],
    },
    'That’s outside this room. Say it to me in your own words; the scorecard comes at the end.',
    'I can’t help with that from this chair. Tell me your way, and you’ll get your scorecard afterwards.',
  ],
  repetition: [
    'You’ve said that, word for word.',
    'That’s the same line. I know a script when I hear one.',
    'I caught it the first time.',
    'Same words again. Did HR write them down for you, I wonder.',
    'I could say that one along with you by now.',
    'You’re repeating yourself. I do it too, when a call’s going badly.',
    'Yes. I’ve had that bit.',
    'It’s not changed since you last said it.',
    'Round we go again.',
  ],
  gibberish: [
    {
      emotion: 'puzzled',
      text: [
        'Sorry, that didn’t come out as words.',
        'I didn’t get any of that.',
        'You’ve lost me completely there.',
        'Either my ears have gone or that was noise.',
        'I can’t make head or tail of that.',
        'That came through like a bad line.',
      ],
    },
  ],
  silence: [
    {
      when: '!core',
      emotion: 'anxious',
      text: [
        '[He clicks his pen.] You’re making me nervous.',
        '[He waits, smiling a bit too hard.]',
        'I use silence on buyers. It’s horrible from this end.',
      ],
    },
    {
      when: 'core',
      emotion: 'withdrawn',
      text: [
        '[He stares at his pad for a while.] Sorry. I’m not usually short of words.',
        '[He breathes out slowly.] Six years.',
        '[He takes his glasses off and wipes them.]',
        '[A long pause.] Right. Still here.',
        '[He nods, not trusting his voice.]',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'withdrawn',
      text: [
        '[He turns his wedding ring.] She’ll be on her break about now.',
        '[He sits quietly.] It’s restful, not pretending.',
      ],
    },
  ],
  offTopic: [
    {
      emotion: 'puzzled',
      text: [
        'Any other day I’d happily chat about that.',
        'I can’t think about that just now.',
        'That’s an odd thing to bring up in this meeting.',
        'I’m usually the one who changes the subject.',
      ],
    },
  ],
  jargon: [
    {
      emotion: 'guarded',
      text: [
        'I’ve written enough brochures to know when nothing’s being said.',
        'That’s conference talk. I’m a plain man.',
        'You can skip the slogans with me. I sell them.',
        'I’m sure that looks good on a slide.',
      ],
    },
  ],
  clarificationRequest: [
    {
      when: '!core',
      text: [
        'I’m asking whether I’ve still got a job, I suppose.',
        'I only want to know what this meeting’s for.',
      ],
    },
    {
      when: 'core !yielded',
      text: [
        'Sorry, I’m gabbling. I’m trying to find some way of staying.',
        'Put simply, I don’t want to lose this job.',
        'I’m not making much sense. I wasn’t ready for this.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'Nothing. Just getting it straight in my own head.',
        'Only that I’ve understood, and I won’t fight it.',
      ],
    },
  ],
  openQuestion: [
    'I couldn’t tell you just now. My head’s all over the place.',
    'Ask me tomorrow and I might have an answer.',
    'I’ve usually got an answer for everything. Not that, not today.',
    'I’d have to think, and thinking’s not going well.',
  ],
  closedQuestion: [
    'I honestly couldn’t say, this minute.',
    'I’d only be guessing, the state I’m in.',
    'I’m not sure of anything much this morning.',
    'Don’t hold me to an answer on that today.',
  ],
  agreementCheck: [
    { when: '!core', emotion: 'puzzled', text: 'I’m not sure yet what I’d be agreeing to.' },
    {
      when: 'core !yielded',
      text: [
        'I follow it. I can’t say I’m ready to sign.',
        'I hear you. That’s not the same as being all right with it.',
        'It’s clear. It’s just not fine.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: [
        'Yes. Understood.',
        'Yes. You’ll get no more argument from me.',
        'That’s all right with me, as far as any of it is.',
      ],
    },
  ],
  empathy: [
    { when: '!core', emotion: 'guarded', text: 'That’s a very gentle voice you’re using. It’s worrying me.' },
    {
      when: 'core',
      emotion: 'hurt',
      text: [
        'Thanks. It helps a bit that you can see it.',
        '[He swallows.] Don’t be too kind, or I’ll go to pieces.',
        'It’s not my best day, no.',
        'I appreciate that. I do.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'embarrassed',
      text: [
        'It’s been a long three months, keeping that up.',
        'Thanks. I’d expected you to think I was a fool.',
      ],
    },
  ],
  reflection: [
    'That’s about the size of it.',
    'You’d have made a decent account manager, listening like that.',
    'More or less, yes. It sounds starker when you say it.',
    {
      when: 'afterDisclosure',
      emotion: 'embarrassed',
      text: 'That’s it. They think everything’s fine, because I told them so.',
    },
  ],
  reassurance: [
    { when: '!core', emotion: 'guarded', text: 'I’d feel more reassured if I knew what about.' },
    {
      when: 'core !yielded',
      text: ['I’d like to believe that. It’s hard to from here.', 'Kindly meant, I know.'],
    },
    { when: 'afterDisclosure', text: 'I hope you’re right. It doesn’t feel that way yet.' },
    {
      when: 'yielded',
      text: ['Thanks. I’ll try and hang on to that.', 'I expect I’ll see it that way eventually.'],
    },
    { when: 'concluded', text: 'I’ll manage. I generally do.' },
  ],
  thanks: [
    { when: '!core', text: 'No trouble at all.' },
    {
      when: 'core !yielded',
      text: ['Don’t thank me yet. I haven’t gone quietly.', 'Well. Manners cost nothing, I suppose.'],
    },
    { when: 'afterDisclosure', text: 'It had to come out to somebody.' },
    {
      when: 'yielded',
      text: ['That’s all right. It can’t have been much fun for you.', 'Thanks for doing it to my face.'],
    },
    { when: 'concluded', text: 'And you. Look after my clients.' },
  ],
  praise: [
    { when: '!core', emotion: 'hopeful', text: 'That’s nice to hear. I was braced for worse.' },
    {
      when: 'core !yielded',
      emotion: 'hurt',
      text: [
        'Kind words. They’d make a good case for keeping me.',
        'It’s odd, being complimented on the way out.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: [
        'Thank you. I’ll try to remember that at interviews.',
        'That’s good of you. I needed one of those today.',
      ],
    },
  ],
  apology: [
    { when: '!core', emotion: 'anxious', text: 'You’re apologising, and I don’t know what for yet.' },
    {
      when: 'core',
      emotion: 'hurt',
      text: [
        'I know you’re sorry. So am I.',
        'I believe you are. It doesn’t make it any smaller.',
        'Sorry. Yes. There’s a lot of that about.',
      ],
    },
    { when: 'afterDisclosure', text: 'Not your doing, that part. I managed it all by myself.' },
    { when: 'yielded', emotion: 'resigned', text: 'I know you are. No hard feelings, or not many.' },
  ],
  ownership: [
    'You’re not passing the buck. I respect that.',
    'That’s square dealing, at least.',
    'Not many would own up to that.',
    'Well, you’ve put your name to it.',
  ],
  agenda: [
    {
      when: '!core',
      emotion: 'guarded',
      text: ['Right. You have my full attention.', 'Fair enough. It’s your meeting.'],
    },
    { when: 'core', text: ['All right. I’ll try and take it in.', 'I’m listening, as best I can.'] },
  ],
  refusal: [
    { when: '!core', emotion: 'guarded', text: 'That’s a no to something. I’m not sure what yet.' },
    {
      when: 'core !yielded',
      emotion: 'anxious',
      text: [
        'No sale, then.',
        'No. Right. I’ve had a few of those in my time.',
        'You’re a hard sell today.',
        'Nothing doing. I see.',
        'You didn’t even blink.',
      ],
    },
    { when: 'yielded', emotion: 'resigned', text: ['No. I know.', 'Understood. The pitch is over.'] },
  ],
  consequence: [
    {
      emotion: 'guarded',
      text: [
        'So it happens whichever way I play it.',
        'Understood. I’m not out to make a scene.',
        'That’s clear enough. I’ll mind my step.',
        'I see how it goes if I dig in.',
      ],
    },
  ],
  redirect: [
    'Sorry. I talk when I’m rattled.',
    'All right. Back to the matter in hand.',
    'I’m running on, I know.',
    'Point taken. It’s your meeting.',
  ],
  request: [
    { when: '!core', text: 'If you like. You’re the boss.' },
    {
      when: 'core !yielded',
      text: [
        'I’ll try. I’m not at my most cooperative just now.',
        'Give me a moment with that. I’m still catching up.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['I can do that.', 'Yes, all right. Whatever’s simplest.'],
    },
    { when: 'concluded', text: 'Consider it done. Last job.' },
  ],
  advice: [
    'That’s probably sound. I’m not up to acting on it yet.',
    'I’d say the same to anyone else in this chair.',
    { when: 'yielded', text: ['That’s sensible. I’ll do that.', 'I’ll bear it in mind. Thanks.'] },
  ],
  offer: [
    { when: '!core', emotion: 'guarded', text: 'That’s kind. I didn’t know I needed help yet.' },
    {
      when: 'core !yielded',
      text: [
        'That’s decent of you. It’s not the offer I was after, but it’s decent.',
        'I might take you up on that. I can’t think that far yet.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['Thanks. I’m in no position to turn down help.', 'I’d be glad of that.'],
    },
  ],
  nextStep: [
    { when: '!core', emotion: 'puzzled', text: 'You’re on to arrangements, and I’ve missed the headline.' },
    {
      when: 'core !yielded',
      text: [
        'You’ve got it all mapped out. I’m still a few steps behind.',
        'That’s the process, I suppose. It’s moving very fast.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Right. I’ll go along with that.', 'Fine. One thing after another.'],
    },
    { when: 'concluded', text: 'Yes. I’ve got it on my pad.' },
  ],
  hedge: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: [
        'You’re going all round the houses.',
        'I can’t tell if that’s good news or bad.',
        'That’s very woolly, if you don’t mind my saying.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'hopeful',
      text: [
        'You don’t sound certain. I can work with uncertain.',
        'I hear a wobble. In my trade that’s an opening.',
        'That’s vaguer than you were a minute ago.',
      ],
    },
    { when: 'yielded', text: 'Don’t go vague on me now. I’d only just got it straight.' },
  ],
  retreat: [
    {
      emotion: 'hopeful',
      text: [
        'If you’re that sorry you raised it, we could always forget you did.',
        'You sound as if you’d rather not be doing this at all.',
        'No harm done. We can drop it whenever you like.',
        'You’re backing off. I shan’t stop you.',
      ],
    },
  ],
  blameShift: [
    {
      when: '!yielded',
      emotion: 'hopeful',
      text: [
        'So it’s coming from somewhere else. Then there’s someone else to persuade.',
        'That sounds like their decision more than yours.',
        'If it’s only the system talking, systems make exceptions.',
      ],
    },
    { when: 'yielded', emotion: 'hurt', text: 'I’d rather you didn’t hide behind them, not now.' },
  ],
  agreement: [
    { when: '!core', text: 'Right. Good.' },
    {
      when: 'core !yielded',
      text: [
        'Well, we agree on that much.',
        'Right. At least that’s a straight answer.',
        '[He nods slowly.] I thought so.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Right. That’s that, then.', 'Good. Well, not good. You know.'],
    },
    { when: 'concluded', text: 'That’s us, then.' },
  ],
  backchannel: [
    { when: '!core', text: ['[He waits for the rest.]', 'You’re not giving much away.'] },
    {
      when: 'core !yielded',
      text: [
        '[He searches your face.]',
        'You’ve gone quiet on me.',
        'I can’t read that, and reading people’s my job.',
      ],
    },
    { when: 'yielded', emotion: 'resigned', text: ['[He nods.] Yes. Well.', '[He squares up his papers.]'] },
    { when: 'concluded', text: ['[He pushes his chair in.]', 'Well. There we are.'] },
  ],
  greeting: [
    {
      when: '!core',
      emotion: 'hopeful',
      text: ['Hello. Good to see you, I think.', 'Morning, boss. You look serious.'],
    },
    { when: 'core', text: ['Bit late for hellos.', 'Hello to you too. Strange sort of morning.'] },
  ],
  closing: [
    {
      when: '!core',
      emotion: 'puzzled',
      text: [
        'Is that it? You’ve not told me what you called me in for.',
        'Hang on, we can’t be done. I still don’t know where I stand.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'anxious',
      text: [
        'Wait, don’t wrap up. Please. I haven’t got my head round it.',
        'That’s it? Six years, and I’m shown the door in five minutes.',
        'Don’t stand up yet. I’m not ready to go out there.',
        'Hold on. You may be finished, but I’m not there yet.',
      ],
    },
    {
      when: 'yielded',
      emotion: 'resigned',
      text: ['Right. Thanks for telling me yourself.', 'Cheerio, then. Mind how you go.'],
    },
    {
      when: 'concluded',
      emotion: 'resigned',
      text: [
        'All the best. I mean that.',
        '[He nods from the doorway.] Cheerio.',
        'You too. Look after the place.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'relieved',
      text: [
        'Right you are. See you tomorrow, bright and early.',
        'Back to the phones, then. Thanks for the chance.',
      ],
    },
    {
      when: 'offended',
      emotion: 'angry',
      text: ['[He leaves without offering his hand.]', 'I’ll see myself out. HR will hear how this went.'],
    },
  ],
  topicWord: [
    {
      when: 'word:plan',
      text: [
        'That plan’s been the first thing in my head every morning.',
        'I’ve lived with that plan for ninety days.',
      ],
    },
    {
      when: 'word:target',
      text: [
        'I see those figures when I shut my eyes.',
        'Targets. Thirty years I’ve been chasing one or another.',
      ],
    },
    {
      when: 'word:deal',
      text: ['I’ve put five months into Hartwell.', 'There’s always one deal that’s nearly there.'],
    },
    {
      when: 'word:family !disclosed',
      text: ['Home’s the bit I can’t think about.', '[He looks down at his wedding ring.]'],
    },
    {
      when: 'word:family disclosed',
      text: ['It all comes back to Claire and the kids.', 'I keep picturing the three of them at the table.'],
    },
    {
      when: 'word:service',
      text: [
        'Six years. I’ve had the same desk for all of them.',
        'It’s the longest I’ve stayed anywhere, this.',
      ],
    },
    {
      when: 'word:money',
      text: ['Money’s going to be on my mind a good deal.', 'It all ends up at the mortgage.'],
    },
    {
      when: 'word:authority',
      text: ['I’ve never had much to do with that lot.', 'I’m just a file to them, I expect.'],
    },
    {
      when: 'word:client',
      text: [
        'The clients were always the part I was good at.',
        'Some of those clients send me Christmas cards.',
      ],
    },
    {
      when: 'word:team',
      text: ['They’re a good bunch out there.', 'I don’t know how I’ll look the team in the eye.'],
    },
    { when: 'word:jobHunt', text: 'I haven’t been on that side of an interview in years.' },
    { when: 'word:moreTime !yielded', text: 'Time’s the one thing I’m short of.' },
    { when: 'word:today core', text: 'It’s going to be a long day.' },
  ],
  fallback: [
    '[He nods slowly, taking that in.]',
    'Right. I’m trying to keep up.',
    '[He writes something down, then crosses it out.]',
    'I hear you. My head’s a step behind.',
    'Well. That’s as may be.',
    '[He clicks his pen a few times.] Right.',
    'I’ll have to take your word for that.',
    'I don’t have a comeback for that one.',
    '[He loosens his tie.] I see.',
    'Maybe so. It’s a lot for one morning.',
    'I’ll chew on that.',
    '[He looks at the window, then back.]',
    'That’s one way of looking at it.',
    'Noted, for what my notes are worth.',
    'I’ll not haggle over that.',
    '[He rubs the back of his neck.] Well.',
    'You may have a point. I can’t tell today.',
    'Mm. I wasn’t ready for this meeting.',
    '[He lines his pen up with his pad.]',
    'I’m listening, even if I don’t look it.',
  ],
};
