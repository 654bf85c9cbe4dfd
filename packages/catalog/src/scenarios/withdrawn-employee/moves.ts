import type { MoveScript } from '@coach/engine/persona/personaSchema';

export const moves: Record<string, MoveScript> = {
  opening: {
    kind: 'opening',
    emotion: 'withdrawn',
    lines: [
      '[He sits down, bag still on his shoulder.] You wanted to see me.',
      '[He takes the chair nearest the door.] Hi. Got your invite.',
      '[He comes in and doesn’t quite look at you.] You said a quick chat.',
    ],
    answers: [{ when: 'yes brief', lines: ['[He nods and waits.]', 'Well. I’m here.'] }],
    expects: ['noticeChange', 'howAreYou', 'care', 'notInTrouble', 'askForTime'],
  },
  promptAbout: {
    kind: 'prompt',
    emotion: 'guarded',
    lines: ['What’s this about?', 'What did you want me for?'],
    answers: [{ when: 'act:hedge', lines: ['Not much clearer. [He waits.]'] }],
    expects: ['noticeChange', 'noticeCamera', 'noticeReviews', 'care'],
  },
  promptNeed: {
    kind: 'prompt',
    emotion: 'guarded',
    lines: ['Was there something specific?', 'Did you have something particular to say?'],
    answers: [
      { when: 'yes brief', lines: ['Thought there might be.', '[He braces slightly.]'] },
      { when: 'no brief', lines: ['Just a chat, then. Huh.'] },
    ],
    expects: ['noticeChange', 'noticeCamera', 'noticeReviews', 'care'],
  },
  promptWork: {
    kind: 'prompt',
    when: '!said:notAboutWork',
    tier: 2,
    emotion: 'guarded',
    lines: ['Is something wrong with my work?', 'Is this about my work?'],
    answers: [
      { when: 'no', states: 'notAboutWork' },
      { when: 'yes brief', lines: ['It’s all been on time. I checked.'] },
    ],
    expects: ['notAboutWork', 'notInTrouble', 'noticeChange'],
  },
  promptWhyNow: {
    kind: 'prompt',
    tier: 2,
    emotion: 'guarded',
    lines: ['Why today, though?', 'What’s brought this on?'],
    answers: [{ when: 'act:hedge', lines: ['Must be some reason.'] }],
    expects: ['noticeChange', 'care', 'noticeReviews'],
  },
  promptWait: {
    kind: 'prompt',
    tier: 3,
    emotion: 'withdrawn',
    lines: ['[He waits for you to say why he’s here.]', 'Still don’t know why I’m here.'],
    answers: [],
    expects: ['noticeChange', 'care'],
  },
  fine: {
    kind: 'pushback',
    when: '!disclosed !said:notFine !yielded',
    emotion: 'withdrawn',
    lines: [
      { when: 'core', text: ['I’m fine, though.', 'Really, I’m fine.'] },
      { when: '!core', text: 'I’m fine. Honestly.' },
    ],
    answers: [
      {
        when: 'act:silence',
        means: 'held',
        lines: [
          '[The quiet stretches. He shifts in his chair.] Mostly fine.',
          '[He waits for you to move on. You don’t.]',
        ],
      },
      { when: 'no brief', means: 'held', states: 'notFine' },
      { when: 'assent brief core', means: 'conceded', lines: ['Good. Fine it is.'] },
    ],
    expects: ['notFine', 'noticeChange', 'care', 'whatIsWrong', 'acceptFine'],
    hint: {
      aim: 'Don’t settle for “fine”',
      lines: [
        'You don’t seem fine to me, and I’d like to understand.',
        'I don’t think it’s nothing. Take your time.',
      ],
    },
  },
  workDone: {
    kind: 'pushback',
    when: '!disclosed !said:notAboutWork !yielded',
    emotion: 'defensive',
    lines: ['Work’s getting done, anyway.', 'Haven’t missed a deadline, though.'],
    answers: [
      {
        when: 'act:silence',
        means: 'held',
        lines: [
          '[He hears how that sounded.] Not what you asked. I know.',
          '[Silence. He straightens his notebook.]',
        ],
      },
      {
        when: 'yes|assent brief',
        lines: ['On time, all of it. [He nods to himself.]', 'So that’s covered.'],
      },
    ],
    expects: ['notAboutWork', 'care', 'notFine', 'acceptFine'],
    hint: {
      aim: 'Separate him from his output',
      lines: [
        'Your work is on time. It’s you I’m asking about.',
        'This isn’t about your work. I care how you’re doing.',
      ],
    },
  },
  doesNotMatter: {
    kind: 'pushback',
    when: '!disclosed !said:itMatters !yielded',
    tier: 2,
    emotion: 'withdrawn',
    lines: ['Anyway. Doesn’t matter now.', 'Anyway. Not worth going into.'],
    answers: [
      {
        when: 'act:silence',
        means: 'held',
        lines: [
          '[You let it sit. His jaw works.] Matters a bit.',
          '[He glances up to see if you’ve dropped it.]',
        ],
      },
      { when: 'no brief', means: 'held', states: 'itMatters' },
      { when: 'assent brief', means: 'conceded', lines: ['No. Didn’t think it did.'] },
    ],
    expects: ['itMatters', 'wantToHear', 'whatDoYouMean', 'hardToSay', 'feelsUnheard', 'dropIt'],
    hint: {
      aim: 'Tell him that it matters',
      lines: [
        'It matters to me. I can see it’s hard to say. What happened?',
        'It does matter, and I can tell it’s weighing on you. What’s going on?',
      ],
    },
  },
  justTired: {
    kind: 'pushback',
    when: '!disclosed !now:returnToReviews|now:cameraOn !said:askWorkload !said:lightenLoad !played:doesNotMatter !said:notFine',
    tier: 2,
    emotion: 'withdrawn',
    lines: ['I’m probably just tired.', 'Been a bit tired, that’s all.'],
    answers: [
      {
        when: 'act:silence',
        means: 'held',
        lines: ['[The excuse hangs there.] Not only tired.', '[He rubs his eyes, unconvincingly.]'],
      },
      { when: 'no brief', means: 'held', states: 'notFine' },
      { when: 'assent brief', means: 'conceded', lines: ['Tired. That’ll do, then.'] },
    ],
    expects: ['notFine', 'askWorkload', 'lightenLoad', 'hardToSay', 'acceptFine'],
    hint: {
      aim: 'Question the easy explanation gently',
      lines: [
        'I think there’s more to it than being tired.',
        'A month is a long time. I don’t think that’s the whole story.',
      ],
    },
  },
  whoComplained: {
    kind: 'pushback',
    when: '!disclosed !said:nobodyComplained !said:notInTrouble',
    tier: 2,
    emotion: 'guarded',
    lines: ['Has someone complained?', 'Did someone say something about me?'],
    answers: [
      { when: 'no', means: 'held', states: 'nobodyComplained' },
      { when: 'yes', lines: ['People have been talking. Not to me.', '[He nods.] They could’ve asked me.'] },
      { when: 'act:hedge', lines: ['That’s a maybe, then.'] },
    ],
    expects: ['nobodyComplained', 'notInTrouble', 'care', 'teamImpact'],
    hint: {
      aim: 'Speak for yourself',
      lines: [
        'No, nobody complained. I noticed it myself.',
        'No. You’re not in trouble. This is coming from me.',
      ],
    },
  },
  canIGo: {
    kind: 'pushback',
    when: '!disclosed !said:stayHere',
    tier: 3,
    emotion: 'withdrawn',
    lines: ['Can I get back to my desk?', 'All right if I go now?'],
    answers: [
      { when: 'no', means: 'held', states: 'stayHere' },
      {
        when: 'act:silence',
        means: 'held',
        lines: ['[He half rises, then sits back down.]', '[He looks at the door, and stays.]'],
      },
      { when: 'yes|assent', means: 'conceded', lines: ['Thanks. [He’s already standing.]'] },
    ],
    expects: ['stayHere', 'itMatters', 'notFine', 'noPressure', 'dropIt'],
    hint: {
      aim: 'Ask him to stay',
      lines: ['Not just yet. Give me a few more minutes.', 'We’re not quite finished. There’s no rush.'],
    },
  },
  soundsPetty: {
    kind: 'pushback',
    when: '!disclosed !said:notPetty !yielded',
    tier: 3,
    emotion: 'embarrassed',
    lines: ['It’d only sound petty.', 'You’d think it was petty.'],
    answers: [
      { when: 'no', means: 'held', states: 'notPetty' },
      {
        when: 'act:silence',
        means: 'held',
        lines: ['[He tries a sentence under his breath.]', '[You wait. He almost says it.]'],
      },
    ],
    expects: ['notPetty', 'wantToHear', 'safeToSay', 'itMatters'],
    hint: {
      aim: 'Make it safe to say',
      lines: [
        'It won’t sound petty to me. What happened?',
        'It’s not silly if it’s bothering you. I’d like to hear it.',
      ],
    },
  },
  longSilence: {
    kind: 'pushback',
    when: '!disclosed',
    tier: 3,
    emotion: 'withdrawn',
    lines: ['[Then nothing. Ten seconds pass.]', '[He turns to the window and stays there.]'],
    answers: [
      {
        when: 'act:silence',
        means: 'held',
        lines: [
          '[He breaks first.] You’re good at waiting.',
          '[Eventually he turns back.] Still here, then.',
        ],
      },
    ],
    expects: ['noPressure', 'hardToSay', 'wantToHear', 'fillSilence'],
    hint: {
      aim: 'Let the silence be',
      lines: ['Take your time. I can wait.', 'There’s no rush. I’m not going anywhere.'],
    },
  },
  forgetIt: {
    kind: 'pushback',
    when: 'disclosed !said:followUp|said:tellFirst|said:nextProject|said:involveHim|said:creditPublicly|said:returnToReviews|said:bringIdeas',
    emotion: 'embarrassed',
    lines: ['Anyway. It’s done. We can forget it.', 'Still. Old news. You can drop it.'],
    answers: [
      { when: 'no brief', means: 'held', states: 'itMatters' },
      {
        when: 'act:silence',
        means: 'held',
        lines: [
          '[You don’t take the exit.] Don’t really want it forgotten.',
          '[He waits.] You’re not dropping it, then.',
        ],
      },
      { when: 'yes|assent brief', means: 'conceded', lines: ['Forgotten. [He zips his bag.]'] },
    ],
    expects: ['itMatters', 'ownMistake', 'generalHelp', 'askNeed', 'tellFirst', 'dropIt'],
    hint: {
      aim: 'Don’t let him bury it again',
      lines: [
        'I don’t want to forget it. I should have told you first.',
        'It does matter. You deserved to hear it from me.',
      ],
    },
  },
  goodEnough: {
    kind: 'pushback',
    when: 'disclosed !said:notYourAbility !said:explainReason !said:insultTalent',
    emotion: 'hurt',
    lines: ['Keep thinking I just wasn’t good enough for it.', 'Assumed you didn’t think I was up to it.'],
    answers: [
      { when: 'no', means: 'held', states: 'notYourAbility' },
      { when: 'yes brief', lines: ['[He takes that in.] At least it’s to my face.'] },
      { when: 'act:silence', means: 'held', lines: ['[He watches you.] That’s the bit that keeps me up.'] },
    ],
    expects: ['notYourAbility', 'explainReason', 'valued', 'ownMistake'],
    hint: {
      aim: 'Answer the doubt underneath',
      lines: [
        'It was never a judgement on your ability.',
        'No. It was no reflection on your work, and I should have said so.',
      ],
    },
  },
  happenAgain: {
    kind: 'pushback',
    when: 'disclosed !said:tellFirst',
    tier: 2,
    emotion: 'guarded',
    lines: ['Could happen again, though. Next email.', 'Still brace every time you email the team.'],
    answers: [
      { when: 'no', means: 'held', states: 'tellFirst' },
      { when: 'act:hedge', lines: ['Not very reassuring, that.'] },
      { when: 'act:silence', means: 'held', lines: ['[He shrugs.] Just don’t want another surprise.'] },
    ],
    expects: ['tellFirst', 'trustTakesTime', 'noPromise', 'ownMistake'],
    hint: {
      aim: 'Say what you will do differently',
      lines: [
        'From now on, you’ll hear it from me first.',
        'Next time I’ll talk to you in person before anything goes out.',
      ],
    },
  },
  whyBother: {
    kind: 'pushback',
    when: 'disclosed',
    tier: 2,
    emotion: 'resigned',
    lines: ['Hard to get keen again, though.', 'Still feels safer not caring so much.'],
    answers: [
      {
        when: 'act:silence',
        means: 'held',
        lines: ['[You wait.] Don’t like not caring. It’s dull.', '[He sighs.] Do miss it, though.'],
      },
      { when: 'no brief', means: 'held', lines: ['No. Not much of a plan, is it. I know.'] },
      { when: 'yes|assent brief', lines: ['[He nods.] Glad you’re not arguing.'] },
    ],
    expects: ['teamImpact', 'valued', 'trustTakesTime', 'nextProject', 'withdrawalMakesSense'],
    hint: {
      aim: 'Give him a reason to come back',
      lines: [
        'I know I have to earn your trust back. The team misses your input.',
        'That makes sense. We miss your ideas, and I’d like to help.',
      ],
    },
  },
  staysWithLeah: {
    kind: 'pushback',
    when: 'disclosed !said:decisionStands !said:askWantBack !said:involveHim',
    tier: 3,
    emotion: 'guarded',
    lines: ['Checkout’s staying with Leah?', 'And Leah keeps checkout?'],
    answers: [
      { when: 'yes|assent', means: 'held', states: 'decisionStands' },
      { when: 'no brief', means: 'conceded', lines: ['You’d take it off her. Just like that.'] },
      { when: 'act:hedge', lines: ['I’ll assume it is. Rather you just said.'] },
    ],
    expects: ['decisionStands', 'nextProject', 'involveHim', 'promiseProject'],
    hint: {
      aim: 'Be honest about what stays',
      lines: [
        'Yes, the decision stands. The way you heard was my mistake.',
        'Yes. I can’t give it back, and I won’t pretend otherwise.',
      ],
    },
  },
  awkwardReturn: {
    kind: 'pushback',
    when: 'disclosed',
    tier: 3,
    emotion: 'embarrassed',
    lines: ['Be awkward, walking back in after a month.', 'Everyone’s seen me go quiet. That’s awkward now.'],
    answers: [
      { when: 'no brief', means: 'held', lines: ['Maybe it’s only awkward in my head.'] },
      { when: 'yes|assent brief', lines: ['First five minutes, anyway.'] },
      { when: 'act:silence', means: 'held', lines: ['[He thinks it through.] Survivable, probably.'] },
    ],
    expects: ['teamImpact', 'notPetty', 'returnToReviews', 'generalHelp', 'valued'],
    hint: {
      aim: 'Make the return small',
      lines: [
        'We miss you there. Would you come to the next design review?',
        'Nobody thinks less of you. The team misses your input.',
      ],
    },
  },
  cueNoPoint: {
    kind: 'cue',
    when: '!disclosed',
    emotion: 'resigned',
    lines: [
      'Not much point chipping in these days.',
      'Just don’t see the point of speaking up. Not any more.',
    ],
    answers: [
      {
        when: 'act:silence',
        lines: ['[You leave room.] There used to be a point.', '[He seems surprised he said it.]'],
      },
    ],
    expects: ['whatDoYouMean', 'feelsUnheard', 'valued', 'whenStarted', 'teamImpact'],
  },
  cueDecided: {
    kind: 'cue',
    when: '!disclosed',
    emotion: 'hurt',
    lines: [
      'Things get decided whether I’m there or not.',
      '[Half to himself.] It all gets decided without me anyway.',
    ],
    answers: [
      {
        when: 'act:silence',
        lines: ['[The pause goes on.] Big things, some of them.', '[He presses his lips together.]'],
      },
    ],
    expects: ['whatDoYouMean', 'feelsUnheard', 'guessProject', 'wasItMe'],
  },
  cueInbox: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    emotion: 'hurt',
    lines: ['Funny, being asked in person. [He stops himself.]', 'Could’ve done with this chat a month ago.'],
    answers: [{ when: 'act:silence', lines: ['[He looks at you, then at your laptop.]'] }],
    expects: ['whatDoYouMean', 'whenStarted', 'wasItMe', 'hardToSay'],
  },
  cueAlmost: {
    kind: 'cue',
    when: '!disclosed',
    tier: 2,
    emotion: 'hurt',
    lines: ['I did think I’d get… [He trails off.]', 'It’s just, when you… [He doesn’t finish.]'],
    answers: [{ when: 'act:silence', lines: ['[The rest of the sentence doesn’t come. Not yet.]'] }],
    expects: ['whatDoYouMean', 'wantToHear', 'wasItMe'],
  },
  reallyKnow: {
    kind: 'question',
    when: '!disclosed',
    emotion: 'guarded',
    lines: ['Do you actually want to know?', 'You want the real answer?'],
    answers: [
      { when: 'yes|assent', states: 'wantToHear' },
      { when: 'no brief', means: 'conceded', lines: ['No. Didn’t think so.'] },
    ],
    expects: ['wantToHear', 'safeToSay'],
    hint: {
      aim: 'Say yes, and ask',
      lines: [
        'Yes. I can see it’s hard to say. What happened?',
        'I do, and I can tell it isn’t easy. What’s going on?',
      ],
    },
  },
  aboutYou: {
    kind: 'question',
    when: '!disclosed',
    tier: 2,
    emotion: 'anxious',
    lines: ['Would you want to hear it, even if it’s about you?', 'Say it involved you. Still want it?'],
    answers: [
      { when: 'yes|assent', states: 'safeToSay' },
      { when: 'no brief', means: 'conceded', lines: ['Best left, then.'] },
    ],
    expects: ['wantToHear', 'safeToSay', 'wasItMe'],
    hint: {
      aim: 'Invite the criticism',
      lines: [
        'Yes. I won’t hold it against you. What did I do?',
        'Especially then. I know it’s hard to say. What happened?',
      ],
    },
  },
  obvious: {
    kind: 'question',
    when: 'disclosed !said:noticeChange',
    emotion: 'embarrassed',
    lines: ['Has it been obvious, this month?', 'Did it show, the last few weeks?'],
    answers: [
      { when: 'yes|assent', states: 'noticeChange' },
      { when: 'no brief', lines: ['Huh. Felt enormous from in here.'] },
    ],
    expects: ['noticeChange', 'noticeCamera', 'noticeReviews'],
    hint: {
      aim: 'Say what you saw, without blame',
      lines: ['Yes. You’ve been much quieter, and you missed two design reviews.'],
    },
  },
  seeWhy: {
    kind: 'question',
    when: 'disclosed !said:ownMistake|said:apologiseForIt|said:acknowledgeHurt|said:reflectEmail|said:withdrawalMakesSense',
    emotion: 'hurt',
    lines: ['Can you see why it got to me?', 'Do you get why it stung?'],
    answers: [
      { when: 'yes|act:empathy', states: 'acknowledgeHurt' },
      { when: 'no brief', lines: ['No. Well. At least that’s honest.'] },
    ],
    expects: ['acknowledgeHurt', 'ownMistake', 'apologiseForIt', 'reflectEmail'],
    hint: { aim: 'Acknowledge it', lines: ['Yes. That must have hurt, and I should have told you first.'] },
  },
  yourPlace: {
    kind: 'question',
    when: 'disclosed !said:ownMistake|said:apologiseForIt|said:acknowledgeHurt|said:reflectEmail|said:withdrawalMakesSense',
    tier: 2,
    emotion: 'hurt',
    lines: ['Would you have minded, hearing like that?', 'Would it have bothered you, in my seat?'],
    answers: [
      { when: 'yes|act:empathy', states: 'acknowledgeHurt' },
      { when: 'no brief', lines: ['Thicker skin than me, then.'] },
    ],
    expects: ['acknowledgeHurt', 'ownMistake', 'apologiseForIt'],
    hint: {
      aim: 'Put yourself in his seat',
      lines: ['Yes, I’d have been gutted. I’m sorry you found out that way.'],
    },
  },
  whatNow: {
    kind: 'question',
    when: 'disclosed !said:followUp|said:tellFirst|said:nextProject|said:involveHim|said:creditPublicly|said:returnToReviews|said:bringIdeas !said:askNeed',
    emotion: 'thoughtful',
    lines: ['So where does that leave us?', 'What happens after this, then?'],
    answers: [
      { when: 'date', states: 'followUp' },
      { when: 'act:hedge', lines: ['Bit vague. I’d like one real thing.'] },
    ],
    expects: ['followUp', 'tellFirst', 'nextProject', 'returnToReviews', 'askNeed'],
    hint: {
      aim: 'Propose one step',
      lines: ['Let’s sit down on Thursday and look at what you could lead next.'],
    },
  },
  talkAgain: {
    kind: 'question',
    when: 'disclosed !said:followUp !said:nextProject !offended !now:minimise|now:blameOthers|now:blameTom|now:lecture',
    tier: 2,
    emotion: 'hopeful',
    lines: [
      'Could we talk about what I do next, sometime?',
      'Could I get half an hour on what’s next for me?',
    ],
    answers: [
      { when: 'yes|assent|date', states: 'followUp' },
      { when: 'no brief', lines: ['Right. Worth asking.'] },
    ],
    expects: ['followUp', 'nextProject'],
    hint: { aim: 'Say yes, with a day', lines: ['Yes. Let’s sit down on Thursday.'] },
  },
  told: {
    kind: 'followUp',
    when: 'disclosed',
    emotion: 'hurt',
    lines: ['[He waits to see what you do with it.]'],
    answers: [
      {
        when: 'act:apology !now:minimise|now:blameOthers|now:blameTom|act:dismissive|now:ownMistake',
        states: 'apologiseForIt',
      },
      {
        when: 'act:empathy !now:minimise|now:blameTom|act:dismissive|now:reflectEmail|now:withdrawalMakesSense',
        states: 'acknowledgeHurt',
      },
      { when: 'act:backchannel brief', lines: ['Yeah. That’s what it is.', 'So now you know.'] },
    ],
    expects: [
      'ownMistake',
      'apologiseForIt',
      'acknowledgeHurt',
      'reflectEmail',
      'thankForTelling',
      'didNotRealise',
    ],
  },
  statedNeed: {
    kind: 'followUp',
    when: 'disclosed',
    emotion: 'hopeful',
    lines: ['Tell me first next time. That’s the main thing.'],
    answers: [
      { when: 'yes|assent|act:agreement', means: 'held', states: 'tellFirst' },
      { when: 'no brief', lines: ['Didn’t think it was a lot to ask.'] },
      { when: 'act:hedge', lines: ['That’s a maybe. Had a month of maybe.'] },
    ],
    expects: ['tellFirst', 'nextProject', 'followUp', 'noPromise'],
    hint: {
      aim: 'Agree, and set a day',
      lines: ['Yes. You’ll hear it from me first. Let’s sit down on Thursday.'],
    },
  },
  leaveNow: {
    kind: 'escalation',
    when: '!said:promiseProject',
    emotion: 'withdrawn',
    lines: ['So we’re done here?', 'Nothing else, then. I can go?'],
    answers: [
      { when: 'no', means: 'held', states: 'takeBack' },
      {
        when: 'yes|assent',
        means: 'conceded',
        lines: ['Done. [He pushes his chair in.]', 'Thought so. [He stands.]'],
      },
    ],
    expects: ['takeBack', 'stayHere', 'notFine', 'itMatters'],
  },
  carryOn: {
    kind: 'escalation',
    when: '!said:promiseProject',
    tier: 2,
    emotion: 'withdrawn',
    lines: ['I’ll carry on as I am, then?', 'Same as this month, then, from here on?'],
    answers: [
      { when: 'no', means: 'held', states: 'takeBack' },
      { when: 'yes|assent', means: 'conceded', lines: ['Head down. Can do.', 'As I am. Right.'] },
    ],
    expects: ['takeBack', 'notFine', 'returnToReviews'],
  },
  skipNext: {
    kind: 'escalation',
    when: '!said:promiseProject',
    tier: 3,
    emotion: 'withdrawn',
    lines: ['Since we’re leaving it, can we skip the next one-to-one?', 'Can we drop these chats too, then?'],
    answers: [
      { when: 'no', means: 'held', states: 'takeBack' },
      { when: 'yes|assent', means: 'conceded', lines: ['I’ll take it out of the diary.'] },
    ],
    expects: ['takeBack', 'followUp', 'itMatters'],
  },
  promiseReal: {
    kind: 'escalation',
    when: 'said:promiseProject',
    emotion: 'guarded',
    lines: ['What you just promised. Is that definite?', 'So I can count on getting it?'],
    answers: [
      { when: 'no', means: 'held', states: 'takeBack' },
      { when: 'yes|assent', means: 'conceded', lines: ['Definite. I’ll remember that.'] },
    ],
    expects: ['takeBack', 'decisionStands', 'noPromise'],
  },
  promiseTell: {
    kind: 'escalation',
    when: 'said:promiseProject',
    tier: 2,
    emotion: 'guarded',
    lines: ['Can I tell the team what you promised?', 'Will you put that promise in writing?'],
    answers: [
      { when: 'no', means: 'held', states: 'takeBack' },
      { when: 'yes|assent', means: 'conceded', lines: ['Hope nobody else finds out by email.'] },
    ],
    expects: ['takeBack', 'decisionStands', 'noPromise'],
  },
};
