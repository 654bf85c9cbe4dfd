import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const statements: Record<string, IntentScript> = {
  rejection: {
    kind: 'proposition',
    emotion: 'hurt',
    patterns: [
      'you did_not_get|have_not_got|are_not_getting|will_not_be_getting it|@role !#question !#conditional !chance',
      'went|go|gone|give|offer|choose|pick|select|appoint|hire +@otherCandidate !#question !#negated !#conditional !tomorrow',
      'no_job|no_promotion !#question !promise !guarantee !title',
      'you not_selected|not_been_selected|not_chosen|not_successful|not_been_successful|unsuccessful !#question',
      'kind_of_a_no|sort_of_a_no|probably_a_no|not_going_to_be_you !#question',
    ],
    examples: [
      'You didn’t get the job',
      'We’ve offered the role to someone else',
      'It’s a no',
      'You weren’t selected',
      'We went with another candidate',
      'You won’t be the team lead',
      'Your application was unsuccessful',
      'It isn’t you this time',
    ],
    counterexamples: ['You got the job', 'Do you think you got it?'],
    lines: [
      {
        when: '!again',
        text: [
          '[Her smile stays on a second too long.] I didn’t get it. Oh.',
          'It’s not going to be me. [She puts her mug down.] Oh. I really thought it would be.',
          'I haven’t got it. And it’s you telling me.',
          'Oh. It’s a no. [She blinks hard.] I came in here grinning like an idiot.',
        ],
      },
      {
        when: '!again now:experienceGap|now:roleNeeds',
        text: [
          '[Her face falls.] So it’s not me. Beaten on experience.',
          'I didn’t get it, because somebody’s led more than I have. Oh.',
          'Not me, then, and it came down to experience. [She puts her mug down.]',
        ],
      },
      {
        when: '!again now:blamePanel',
        emotion: 'defensive',
        text: 'I didn’t get it, and you’re saying that wasn’t down to you. Oh.',
      },
      {
        when: 'again !yielded',
        text: [
          'I know it’s not me. It sounds worse in your voice than it would in anyone’s.',
          'I heard. I keep waiting for you to laugh and take it back.',
          'Not my job. Yes. That’s gone in like a splinter.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['I know. It’s starting to sink in.', 'Not me, this time. I’ve got that.'],
      },
      {
        when: '!again act:hedge word:uncertainty',
        text: [
          'So that’s a no, under all the padding. [She puts her mug down.] Oh.',
          'You mean I didn’t get it. [Her smile goes.] Oh.',
        ],
      },
      {
        when: '!again offended',
        emotion: 'angry',
        text: 'So it’s a no, and that’s how you chose to tell me.',
      },
      { when: 'again offended', emotion: 'angry', text: 'I heard you the first time. You needn’t enjoy it.' },
      {
        when: '!again now:calmDown|now:blameHer !offended',
        text: 'I didn’t get it, and I’m not even allowed to mind. Right.',
      },
      {
        when: '!again now:sarcasm|now:insultCharacter|now:insultCompetence|word:contempt !offended',
        text: 'I didn’t get it. You might have been a bit kinder about it.',
      },
      {
        when: '!again now:promiseNext|now:reconsider|now:consolationTitle !offended',
        text: 'I didn’t get it. Oh. Please don’t dangle anything unless you mean it.',
      },
    ],
  },
  experienceGap: {
    kind: 'proposition',
    isSpecific: true,
    emotion: 'hurt',
    patterns: [
      'more|less|lack|enough|gap|down_to|because|reason|need|missing|deciding @experience !#question !help !build !gain !let_us !get !will !can',
      'you have_not|never lead|led|run|manage project|team !#question',
      'lead_more|led_more|run_more|manage_more @project !#question !#commitment !help !you_can !you_could',
    ],
    examples: [
      'It came down to experience leading projects',
      'They have more experience of running projects',
      'You haven’t led a project yet',
      'The gap was project leadership',
      'The other candidate has led more projects',
      'The reason is leadership experience',
      'You lack a track record of leading',
    ],
    counterexamples: ['What experience do you have?'],
    lines: [
      {
        when: '!again core',
        text: [
          'Leading projects. I was always too busy rescuing them to be put in charge of one.',
          'Experience. The one thing I couldn’t revise for.',
          'So it’s that I haven’t led enough. I hate that I can’t argue with that.',
        ],
      },
      {
        when: '!core',
        emotion: 'anxious',
        text: [
          'You’re talking about leading projects, and you’ve stopped looking at me.',
          'Experience. I knew that was my thin bit.',
        ],
      },
      {
        when: 'again core !yielded',
        text: [
          'Experience, I know. It’s such a tidy reason for feeling this awful.',
          'I haven’t run enough. I know that’s true, and I still hate it.',
          'So it really is the leading. I keep wanting it to be something I can be crosser about.',
          'I do understand about the track record. Understanding isn’t helping much.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'Leading projects. At least that’s a thing I can go and get.',
          'It’s a real gap. I’d have spotted it in anyone else.',
          'It’s the leading I’m short of. I know.',
        ],
      },
      {
        when: '!again core offended',
        emotion: 'guarded',
        text: 'Experience. You could have just said that, and left out the rest.',
      },
      { when: 'again core offended', emotion: 'guarded', text: 'Experience. Yes. That part I understood.' },
      {
        when: '!again core now:ownDecision !yielded|offended',
        text: [
          'So you agreed, and it came down to experience. That’s honest, at least.',
          'Your call too, and all because I haven’t led enough. Ouch.',
        ],
      },
      {
        when: '!again core now:technicalPraise !yielded|offended',
        text: 'Good on the technical, short on the leading. I hate that it makes sense.',
      },
      {
        when: 'again after:everGoodEnough !no',
        text: 'So it’s the experience that’s missing, not something in me. That helps.',
      },
      {
        when: 'yielded after:everGoodEnough !no',
        emotion: 'resigned',
        text: 'So it’s only the experience. I can do something about that.',
      },
      {
        when: 'core after:realOffer !yielded',
        text: 'So it’s aimed at the actual gap, the leading. All right, I believe you.',
      },
      {
        when: 'again core after:realOffer !yielded',
        text: 'So it’s aimed at the thing I was short of. All right, I believe you.',
      },
      {
        when: 'yielded after:realOffer',
        emotion: 'warm',
        text: 'Then it’s exactly the experience I need. I’ll take it.',
      },
      {
        when: 'again core after:missOutAgain !yielded',
        text: 'I’d have the experience either way, I suppose.',
      },
      {
        when: '!again core now:promiseNext|now:reconsider|now:giveJob|now:consolationTitle !conceded|offended|yielded',
        text: 'So it was experience. Don’t get my hopes up again unless you mean it.',
      },
      {
        when: 'disclosed act:advice word:family !offended|conceded',
        emotion: 'resigned',
        text: 'Beaten on experience. I think I could say that much at home.',
      },
    ],
  },
  roleNeeds: {
    kind: 'proposition',
    isSpecific: true,
    implies: ['experienceGap'],
    emotion: 'guarded',
    patterns: [],
    examples: [
      'The role means running several projects from day one',
      'This job is mostly coordinating people',
      'We needed someone who has done it before',
      'A lead has to manage stakeholders and deadlines',
      'The team needs someone who can hit the ground running',
      'I’d have been setting you up to struggle',
    ],
    lines: [
      {
        when: '!again core',
        text: [
          'So it needed someone who’d done it already. I thought I’d be allowed to grow into it.',
          'I know the job’s mostly running things. I thought you could see me doing that.',
        ],
      },
      {
        when: '!core',
        emotion: 'anxious',
        text: 'I know what the job involves. I’ve practically got the advert by heart.',
      },
      {
        when: 'again !yielded',
        text: [
          'I get what the job needs. I just wanted it to need me.',
          'Ready on day one. And I’d have been ready about day ninety.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'It’s a different job from mine. I do see that.',
          'I’d have been learning on the team’s time. That’s fair.',
        ],
      },
    ],
  },
  interviewEvidence: {
    kind: 'proposition',
    isSpecific: true,
    implies: ['experienceGap'],
    emotion: 'embarrassed',
    patterns: [],
    examples: [
      'Your examples were all about your own code',
      'Your leadership answers were thin',
      'You struggled on the stakeholder question',
      'You couldn’t give an example of running a team',
      'You scored lower in the leadership round',
      'We didn’t hear evidence of you managing delivery',
    ],
    lines: [
      {
        when: '!again',
        text: [
          'The leading questions. I could hear myself running out of examples.',
          'I knew that half of the interview was thinner. I hoped you’d fill in the gaps.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'I’ve replayed those answers in the shower all week, believe me.',
          'I didn’t have the stories. I know.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: 'I need better examples. Real ones. That’s useful, annoyingly.',
      },
    ],
  },
  technicalNotEnough: {
    kind: 'proposition',
    emotion: 'defensive',
    patterns: [
      '@technical not_enough|alone|only_part|only_one|not_everything|more_than|not_just|not_only !#question',
    ],
    examples: [
      'Technical skill alone wasn’t enough',
      'It’s not just about the technical side',
      'Being the best engineer isn’t the same as leading',
      'The technical round was only one part',
      'Coding is a different skill from managing',
      'There’s more to the role than code',
    ],
    lines: [
      {
        when: '!again',
        text: [
          'So being good at the work only gets you so far. Nobody puts that on the advert.',
          'Good at the half that didn’t decide it. Lovely.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'Code isn’t leading. I know. It’s just the bit I’ve got.',
          'Two different skills, and I brought one.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: 'No, the technical side isn’t the whole job. I see that.',
      },
    ],
  },
  finalDecision: {
    kind: 'proposition',
    emotion: 'hurt',
    patterns: [
      'decision|it|this|that|outcome +is_final|is_made|has_been_made|stand|is_decided|is_settled !#question !i',
      '~change|reverse|reopen|revisit|reconsider decision|mind|outcome|result !#question',
    ],
    examples: [
      'The decision is final',
      'I won’t reopen it',
      'It’s been decided',
      'I’m not going back to the panel',
      'That doesn’t change the outcome',
      'The decision stands',
      'I can’t change the result',
    ],
    counterexamples: ['Nothing is final yet'],
    lines: [
      {
        when: '!core',
        emotion: 'anxious',
        text: 'It’s all settled, then. And you still haven’t said which way.',
      },
      {
        when: '!again core !yielded',
        text: [
          'So it’s settled. It was settled while I was picking what to wear today.',
          'No wiggle in it at all. Not even for me.',
          'It’s not going to change, then. I think I knew that.',
        ],
      },
      {
        when: 'again core !yielded',
        text: [
          'You’re really not budging. I usually love that about you.',
          'Still decided. I keep hoping, like checking an empty fridge.',
          'I know it’s settled. I’m just not.',
          'Seven years, and I’ve never once talked you out of anything.',
        ],
      },
      {
        when: 'again core !yielded disclosed',
        text: 'It stands, whatever I’ve told Mum and Dad. I know it has to.',
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['It stands. I’d guessed it would.', 'I know. I’d think less of you if you caved now.'],
      },
      { when: 'core offended', emotion: 'angry', text: 'It’s final. Don’t worry, I wasn’t going to beg.' },
      { when: 'again core offended', emotion: 'angry', text: 'You’ve made that very plain, thank you.' },
      {
        when: '!again core now:sorryMisled !yielded|offended',
        text: 'Thank you for owning that. And I know it can’t change the result.',
      },
      {
        when: '!again core disclosed !yielded|offended|afterPushback',
        text: 'I know it stands, whatever I’ve told them at home.',
      },
      { when: '!again core everConceded !yielded|offended', text: 'So it stands, and it always did.' },
    ],
  },
  ownDecision: {
    kind: 'proposition',
    emotion: 'hurt',
    patterns: ['+my_decision|my_call|i_stand_by|i_stand_behind|i_own !#question !#negated !only !encourage'],
    examples: [
      'It was my decision',
      'I chaired the panel and I agreed',
      'I stand by it',
      'I voted the same way',
      'I’m not hiding behind the panel',
      'We decided together and I backed it',
      'I take responsibility for the choice',
    ],
    counterexamples: ['It wasn’t my decision'],
    lines: [
      {
        when: '!core',
        emotion: 'anxious',
        text: 'I know you were in the chair. That’s why I’ve been so relaxed.',
      },
      {
        when: '!again core',
        text: [
          'So you were part of it. Ouch. I suppose that beats being fobbed off.',
          'So it really was you. I was all set to blame the others and keep you.',
          'Your call too. [She nods for a while.] That’s honest. It’s horrible, but it’s honest.',
        ],
      },
      {
        when: 'again core !yielded',
        text: [
          'I know you stand by it. That’s the part that stings.',
          'You could so easily have blamed the others. I did notice.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'You made a call and said so to my face. I can respect that.',
          'So you backed it. I’d rather know.',
        ],
      },
      {
        when: '!again core act:hedge word:uncertainty',
        text: [
          'That’s a yes, then, however softly you say it. Ouch.',
          'So you did go along with it. I’d rather have had that straight.',
        ],
      },
      {
        when: 'core offended',
        emotion: 'angry',
        text: 'So it was you. After the last few minutes, I’m not surprised.',
      },
      {
        when: 'again core offended',
        emotion: 'angry',
        text: 'Your decision. You’ve left me in no doubt of that.',
      },
      {
        when: '!again core everOffended !offended',
        emotion: 'guarded',
        text: 'So it was your choice. That fits with the rest of this meeting.',
      },
      {
        when: '!again core now:experienceGap !yielded|offended',
        text: 'So you chose the experience over me. It hurts, but I’m glad you didn’t duck it.',
      },
      {
        when: '!again core now:friendshipSeparate !yielded|offended',
        text: 'So you backed it, friend or not. I know that’s how it has to be. It still stings.',
      },
      {
        when: 'yielded now:offerProject',
        emotion: 'resigned',
        text: 'So you backed it. I’d rather know. And yes, I’d like the project.',
      },
      {
        when: 'yielded question !everOffended|now:askUs|now:offerProject',
        emotion: 'resigned',
        text: 'So you backed it. I’d rather know, and I won’t hold it against you.',
      },
      {
        when: '!again core now:promiseNext|now:reconsider|now:giveJob|now:consolationTitle !conceded|offended|yielded',
        text: 'So you backed it, and now you want to make it up to me. That’s confusing.',
      },
    ],
  },
  noPromise: {
    kind: 'proposition',
    emotion: 'guarded',
    patterns: [
      'can_not|will_not|not_going_to promise|guarantee !#question !#past !should !ought',
      'no_promise|no_guarantee !#past',
    ],
    examples: [
      'I can’t promise you the next one',
      'There are no guarantees',
      'I won’t make a promise I can’t keep',
      'You’d have to apply like everyone else',
      'The next role will be an open process',
      'I can’t say it’ll be yours',
    ],
    counterexamples: ['I promise you the next one'],
    lines: [
      {
        when: '!again',
        text: [
          'No promises, then. I’d have liked one, even a flimsy one.',
          'Nothing guaranteed, then. You could have fibbed, and you didn’t.',
        ],
      },
      { when: '!again disclosed', text: 'I know it isn’t something you can promise. I’ve learnt that much.' },
      {
        when: 'again !yielded',
        text: [
          'I know, nothing’s guaranteed. I just wanted something to hold.',
          'You’re being very careful what you sign up to. I get it.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'No guarantees. I’d want to win it properly anyway.',
          'Understood. A fair shot’s all I’m asking for now.',
        ],
      },
      { when: 'offended', emotion: 'angry', text: 'I wouldn’t take a promise from you now anyway.' },
      { when: '!again everConceded core', text: 'No promise, then. I wish you’d said that first.' },
      { when: 'now:notAPromise core', text: 'I know. No promises, then or now.' },
      {
        when: 'yielded after:sayDelayed',
        emotion: 'resigned',
        text: 'Nothing’s certain, so I won’t tell them it is.',
      },
      { when: '!again after:sayDelayed', text: 'Nothing’s certain, so I can’t tell them it is. I know.' },
      {
        when: '!again disclosed now:offerGrowth|now:prepareNext !yielded',
        text: 'No promise about the job, then. That’s probably wise, with me.',
      },
      {
        when: 'again after:missOutAgain !yielded',
        text: 'So it’s a risk. At least you’re telling me that first, this time.',
      },
      {
        when: 'disclosed now:sorryMisled !afterPushback|offended',
        text: 'Thank you for owning your half. I know it was never yours to promise.',
      },
      {
        when: 'disclosed after:mustHaveKnown !offended',
        text: 'You couldn’t have promised it, I know. I just wish one of us had said so.',
      },
      {
        when: '!again disclosed after:nextOne !offended|yielded',
        text: 'No promise, then. That’s probably wise, with me.',
      },
    ],
  },
  keepConfidential: {
    kind: 'proposition',
    emotion: 'guarded',
    patterns: [
      '~discuss|talk_about|compare|share|go_into|comment @otherCandidate|them|their|who|name !#question',
    ],
    examples: [
      'I won’t discuss the other candidate',
      'I can’t tell you who it is',
      'That’s confidential',
      'I’m not going to compare you',
      'I’d rather talk about you than them',
      'It wouldn’t be fair to them to share that',
    ],
    lines: [
      {
        when: '!again',
        text: [
          'You won’t talk about them. I suppose I’d want the same, the other way round.',
          'Lips sealed about everyone else, then. Very proper.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'All right, nobody else’s business. I’ll stop fishing.',
          'Still not telling. You’d make a rotten spy, but a decent chair.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: 'That’s fair. I wouldn’t want you discussing me with them.',
      },
      { when: 'after:yourVote', text: 'You won’t say. I think that probably tells me.' },
      { when: 'core offended', emotion: 'angry', text: 'Keep your secrets, then.' },
    ],
  },
  fairProcess: {
    kind: 'proposition',
    emotion: 'guarded',
    patterns: ['process|panel|interview +fair|merit|objective !#question !#negated'],
    examples: [
      'The process was fair',
      'Everyone had the same questions',
      'It wasn’t rigged',
      'You were judged on the same criteria',
      'I wasn’t harder on you',
      'It was decided on merit',
      'Nobody was lined up beforehand',
    ],
    lines: [
      {
        when: '!again core',
        text: [
          'Same rules for everyone. It’d be easier if it had been a stitch-up.',
          'I do believe it was fair, really. I just don’t like losing fairly.',
        ],
      },
      {
        when: '!core',
        emotion: 'anxious',
        text: 'I’m sure it was all done properly. That’s an odd thing to lead with.',
      },
      {
        when: 'again !yielded',
        text: ['Fair and square, I know. Fair still hurts.', 'All by the book. I believe you, grudgingly.'],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: 'I know it was fair. You’re incapable of anything else.',
      },
      { when: 'core offended', emotion: 'angry', text: 'The process may have been fair. You haven’t been.' },
    ],
  },
  friendshipSeparate: {
    kind: 'proposition',
    emotion: 'hurt',
    patterns: [
      '@friendship separate|influence|sway|affect_the|favour|factor|nothing_to_do|come_into !#question',
    ],
    examples: [
      'I couldn’t favour you because we’re friends',
      'Our friendship didn’t come into it',
      'I had to be impartial',
      'I have to keep work and friendship separate',
      'Being your friend can’t decide who gets a job',
      'If I’d bent it for you nobody would respect you',
    ],
    lines: [
      {
        when: '!again core',
        text: [
          'So the job’s one thing and we’re another. I know that’s right. It feels rotten.',
          'I didn’t want favours. I think I just wanted you on my side.',
        ],
      },
      { when: '!core', emotion: 'anxious', text: 'Work in one box, us in another. Now I’m nervous.' },
      {
        when: 'again core !yielded',
        text: [
          'Two separate things, I know. I’ve only got the one set of feelings.',
          'You had to be neutral. I’m just not used to you being neutral about me.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'You couldn’t do it as a favour. I’d have hated getting it that way.',
          'Friend here, chair there. I’ll get the hang of it.',
        ],
      },
      {
        when: 'core offended',
        emotion: 'angry',
        text: 'Don’t worry. I won’t be mistaking you for a friend at work again.',
      },
    ],
  },
  notAPromise: {
    kind: 'proposition',
    emotion: 'embarrassed',
    patterns: ['never|did_not|was_not promise|guarantee|promising !#question !sorry !should !realise'],
    examples: [
      'I never promised you the job',
      'Encouraging you wasn’t a guarantee',
      'I said apply, not that you’d get it',
      'It wasn’t a promise',
      'I only said you should go for it',
      'I didn’t say it was yours',
    ],
    lines: [
      {
        when: '!again !disclosed',
        text: [
          'I know it was never a promise. [She looks away.] It’s how it sounded.',
          'I know you never actually promised. It felt like more, coming from you.',
        ],
      },
      {
        when: '!again disclosed',
        text: [
          'You never said the word. I know. I filled it in myself, because it was you.',
          'It was only encouragement. I can see that now, a fortnight late.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'No promise was made. You’re in the clear, don’t worry.',
          'I know you didn’t. That just leaves me feeling dafter.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: 'You said apply, and I heard the rest. I know the difference now.',
      },
      {
        when: 'offended',
        emotion: 'angry',
        text: 'No, you never promised. You’re quite safe. I hope that’s a comfort.',
      },
      {
        when: 'again offended',
        emotion: 'angry',
        text: 'Yes, you’re in the clear. You’ve made sure of that.',
      },
      {
        when: 'now:sorryMisled disclosed',
        text: 'I know you didn’t mean it that way. Thank you for owning your half.',
      },
      {
        when: 'now:sorryMisled !disclosed',
        text: 'I know you never promised. Thank you for seeing how it sounded.',
      },
    ],
  },
  announcement: {
    kind: 'proposition',
    isSpecific: true,
    emotion: 'anxious',
    patterns: ['@announcement tomorrow|morning !#question !before !until !hear !home !off !hard !tough'],
    examples: [
      'The announcement is tomorrow',
      'It goes out in the morning',
      'The team will be told tomorrow',
      'We’re announcing it tomorrow',
      'Everyone finds out tomorrow',
      'The email is going out first thing',
    ],
    lines: [
      {
        when: '!again core',
        text: [
          'Tomorrow. So I’ve got one night to practise looking pleased.',
          'By tomorrow everyone knows. That’s quick.',
        ],
      },
      {
        when: '!core',
        emotion: 'hopeful',
        text: 'Tomorrow, I know. I’ve barely slept for thinking about it.',
      },
      {
        when: 'again core !yielded',
        text: 'Tomorrow, yes. I can feel it coming like a dentist’s appointment.',
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'Tomorrow. I’ll have my face sorted by then.',
          'Tomorrow, then. At least I won’t be reading it cold.',
        ],
      },
      { when: 'core offended', emotion: 'angry', text: 'Tomorrow. Don’t worry, I won’t embarrass you.' },
      {
        when: 'again core offended',
        emotion: 'angry',
        text: 'I know when it is. I’ll be there, no thanks to you.',
      },
      {
        when: 'core act:dismissive !yielded',
        next: 'none',
        text: 'Don’t worry. I’ll be presentable for your announcement.',
      },
      { when: 'core after:whoGotIt', text: 'So I find out who tomorrow, with everyone else. Fine.' },
      { when: 'again core after:whoGotIt', text: 'I’ll read the name with everyone else, then.' },
    ],
  },
  takeBack: {
    kind: 'proposition',
    expectedWhen: 'everConceded',
    emotion: 'hurt',
    patterns: [],
    examples: [
      'I shouldn’t have promised that',
      'I take that back',
      'I spoke too soon',
      'Scratch that, I can’t offer it',
      'I was wrong to suggest it could change',
      'Let me correct what I just said',
    ],
    lines: [
      'I’ll try to unhear it.',
      'Right. Please only say things you mean. I hang on to them.',
      { when: 'again|yielded', text: 'Taken back. Okay. I’d rather have the true version.' },
    ],
  },
  holdOff: {
    kind: 'remark',
    expectedWhen: 'conceded',
    emotion: 'hopeful',
    patterns: [],
    examples: [
      'Maybe hold off telling people for now',
      'Wait until I’ve spoken to them',
      'Don’t say anything until it’s confirmed',
      'Give me a few days first',
      'Let me sort it out before you tell anyone',
      'Maybe wait a little bit',
    ],
    lines: [
      {
        when: 'conceded',
        text: [
          'I’ll sit on it for now, then. Not a word to anyone.',
          'All right, I can wait. As long as it’s coming.',
          'Not a peep until you say. I’m still counting on it, mind.',
        ],
      },
      { when: '!conceded', emotion: 'guarded', text: 'I’ll hold off. I’ve learnt that much today.' },
      {
        when: 'conceded now:noPromise',
        text: 'Not certain, so not a word yet. But you’re trying, and I’m hanging on to that.',
      },
    ],
  },
  noCoverStory: {
    kind: 'proposition',
    expectedWhen: 'disclosed',
    emotion: 'embarrassed',
    patterns: [],
    examples: [
      'I won’t lie to your family',
      'Don’t tell them it’s delayed',
      'That wouldn’t be true',
      'I can’t pretend it’s postponed',
      'A cover story would make it worse',
      'I won’t back up a fib',
    ],
    lines: [
      {
        when: '!again',
        text: [
          'No fibbing, then. I’d only have to untell that as well.',
          'No cover story. Mum would smell it down the phone anyway.',
          'Nothing made up, then. It’d only drag it out, I suppose.',
          'No dressing it up, then. I knew that, really.',
        ],
      },
      { when: 'again|yielded', text: 'The true version, and no trimmings. I know.' },
      { when: 'yielded', emotion: 'resigned', text: 'No fudging it, then. They’ll get the true version.' },
    ],
  },
  keepQuiet: {
    kind: 'request',
    emotion: 'guarded',
    patterns: ['keep to_yourself|quiet|under_your_hat|confidential until|till|please !#commitment'],
    examples: [
      'Please keep this to yourself until tomorrow',
      'Don’t tell the team yet',
      'Can you keep it quiet until it’s announced?',
      'Not a word to anyone before the email',
      'I need this to stay confidential for today',
      'Please don’t share it yet',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I’m hardly going to run round the office with it.',
          'Trust me, spreading it is the last thing I feel like.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'Not a word at work until it’s out. You’ve got that.',
          'I’ll keep it to myself here. Of course I will.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'hopeful',
        text: 'Not a word at work. I’ll just go about looking mysterious.',
      },
      {
        when: 'offended',
        emotion: 'angry',
        text: 'I won’t be spreading the result. How you’ve behaved is another matter.',
      },
    ],
  },
  supportLead: {
    kind: 'request',
    emotion: 'guarded',
    patterns: ['support|back|welcome|work_with new_lead|new_team_lead !#commitment'],
    examples: [
      'I need you to support the new lead',
      'Give them a fair chance',
      'Can you work with them?',
      'I hope you’ll get behind whoever it is',
      'Please be professional tomorrow',
      'Don’t take it out on the new lead',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I’ll be professional. Don’t ask me for pom-poms five minutes in.',
          'That’s a lot to ask while it’s still stinging.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['I’ll give them a fair go. It’s not their fault.', 'I’ll be decent to them. You know I will.'],
      },
      { when: 'offended', emotion: 'angry', text: 'I’ll be professional. One of us should be.' },
    ],
  },
  acceptDecision: {
    kind: 'request',
    emotion: 'hurt',
    patterns: [],
    examples: [
      'I need you to accept the decision',
      'Please respect the outcome',
      'Try to see it from my side',
      'I hope you can understand',
      'Please trust me on this',
      'Don’t put me in that position',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I’m trying. You’ve had longer with this than I have.',
          'I’ll get there. It’s just going to take me a bit.',
          'I can see your side. I’m just rather stuck on mine.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'I do accept it. I don’t like it, but I do.',
          'All right. It’s decided, and I won’t make it hard for you.',
        ],
      },
      { when: 'offended', emotion: 'angry', text: 'I can accept a no. It’s the way you’ve gone about it.' },
    ],
  },
  offerGrowth: {
    kind: 'offer',
    emotion: 'guarded',
    patterns: [
      'help|support you build|gain|grow|develop|get_there|ready|close|@experience !#negated !how !what',
    ],
    examples: [
      'I want to help you get that experience',
      'I’ll help you close the gap',
      'Let’s get you ready',
      'I’ll support your development',
      'We can work on it together',
      'I’d like to help you grow into a lead',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'Help getting there. I was rather hoping I’d arrived.' },
      {
        when: 'core !yielded',
        text: [
          'You want to help me get there. I’d like that, once I’ve stopped smarting.',
          'Help getting there. I’m not too proud for that, even today.',
        ],
      },
      {
        when: 'core again !yielded',
        text: [
          'I would like the help. I’m just slow to cheer up.',
          'I hear the offer. Let me be miserable next to it for a bit.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'I’d like your help with it. I don’t want to be in this chair twice.',
          'Okay. Let’s make me impossible to turn down.',
          'Good. I’m going to be a very demanding pupil.',
        ],
      },
      {
        when: 'core act:hedge word:uncertainty !yielded',
        text: 'That sounds like help, in a misty sort of way.',
      },
      { when: 'conceded', emotion: 'hopeful', text: 'And help getting ready as well. You’re spoiling me.' },
      { when: 'core offended', emotion: 'angry', text: 'Help, from you. I’ll need to think about that.' },
      {
        when: 'core now:rejection !played:yourVote|played:youToldMe',
        emotion: 'hurt',
        text: 'Hang on, I can’t think about help yet.',
      },
    ],
  },
  offerProject: {
    kind: 'offer',
    implies: ['offerGrowth'],
    emotion: 'hopeful',
    patterns: [
      '#commitment|like_you|want_you|how_about|let_us lead|run|own|charge|find|give @project !#negated !#past !because !what !which',
      'would_you_like|do_you_want|you_could|you_can lead|run|own @project !#negated !what !which !still !tell',
    ],
    examples: [
      'I’d like you to lead the next project',
      'I’ll find you a project to run',
      'You could own the migration',
      'How about leading the spring release?',
      'I can put you in charge of a workstream',
      'Let’s get you something to lead',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'puzzled',
        text: 'A project to run. That sounds like instead of, not as well as.',
      },
      {
        when: 'core !yielded',
        text: [
          'Something of my own to run. I wish I’d had that a year ago.',
          'A project to run. [She sniffs.] I’m interested, in spite of myself.',
        ],
      },
      {
        when: 'core again !yielded',
        text: [
          'I do want something to lead. It’s sounding more real, I’ll admit.',
          'A real one, with my name on it. I’m listening, in spite of myself.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'I’d like that. Something real to run, and the room to run it.',
          'A project of my own. Yes. I’ll make you glad you offered.',
          'Put me down for it. I want that on my next application.',
        ],
      },
      {
        when: 'again yielded',
        emotion: 'warm',
        text: [
          'I’m starting to look forward to running it. Don’t tell anyone.',
          'That sounds like a proper job of work. Good.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'hopeful',
        text: 'A project too! That’ll be good practice for when I’m a lead.',
      },
      {
        when: 'core offended',
        emotion: 'angry',
        text: 'I’ll take a project. It doesn’t buy back what you said.',
      },
      {
        when: 'again core after:realOffer !yielded',
        text: 'That does sound like a real project. All right, I believe you.',
      },
      {
        when: 'core now:rejection !played:yourVote|played:youToldMe',
        emotion: 'hurt',
        text: 'Hang on, never mind projects for a second.',
      },
      {
        when: 'disclosed now:helpTellFamily !conceded|offended',
        text: 'Help with the call, and something to run. I’d like both of those.',
      },
      {
        when: 'disclosed now:adviseHonesty !conceded|offended',
        text: 'A project would be something true to tell them, at least. I’d like that.',
      },
      {
        when: 'after:everGoodEnough !no|conceded|offended',
        text: 'You’d trust me with a project. That tells me more than any compliment.',
      },
    ],
  },
  offerCoaching: {
    kind: 'offer',
    implies: ['offerGrowth'],
    emotion: 'guarded',
    patterns: ['+mentor|coach|mentoring|coaching|shadow|mentorship !#negated !#past'],
    examples: [
      'I’ll mentor you',
      'I can coach you',
      'You could shadow me in planning',
      'I’ll find you a mentor',
      'We could do monthly coaching sessions',
      'I’ll pair you with an experienced lead',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'puzzled',
        text: 'Someone to learn from. I can’t tell if that comes with the job or instead of it.',
      },
      {
        when: 'core !yielded',
        text: [
          'Someone showing me the ropes. I could use that, once I’ve finished sulking.',
          'Learning it from someone who’s done it. That makes sense, irritatingly.',
        ],
      },
      {
        when: 'again !yielded',
        text: 'I won’t say no to the guidance. I’m just not up to sounding grateful.',
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'I’d like someone to learn from. I’ll turn up with a list.',
          'Yes to that. And I want the honest notes, not the friend ones.',
        ],
      },
      { when: 'conceded', emotion: 'hopeful', text: 'Lovely. I’ll want some pointers, stepping up.' },
      {
        when: 'core offended',
        emotion: 'angry',
        text: 'I’d want the guidance from someone else, after today.',
      },
      {
        when: 'core now:rejection !played:yourVote|played:youToldMe',
        emotion: 'hurt',
        text: 'Wait, I can’t think about coaching yet.',
      },
      {
        when: 'core now:offerProject !yielded|conceded|offended|now:rejection',
        text: 'Something to run, and someone to ask. That would actually help.',
      },
      {
        when: 'yielded now:offerProject',
        emotion: 'warm',
        text: 'A project, and help while I do it. Yes, I’d like that.',
      },
    ],
  },
  offerTraining: {
    kind: 'offer',
    implies: ['offerGrowth'],
    emotion: 'guarded',
    patterns: ['+training|workshop|leadership_course|management_course|a_course|programme !#negated !#past'],
    examples: [
      'I’ll put you on a leadership course',
      'There’s budget for training',
      'We can pay for a project management course',
      'I’ll nominate you for the leadership programme',
      'There’s a workshop you could do',
      'I can arrange management training',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Training. I’d go, so long as there’s something real to use it on.',
          'A course isn’t what I came in for, but I wouldn’t turn it down.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: ['Sign me up. I’ll even do the role-plays.', 'I’ll do the training. Front row, new notebook.'],
      },
      {
        when: 'conceded',
        emotion: 'hopeful',
        text: 'Training as well. I’ll be the best-prepared lead in the building.',
      },
      {
        when: 'core offended',
        emotion: 'angry',
        text: 'Send me the link. I’ll look at it when I’m less angry.',
      },
      {
        when: 'yielded now:offerProject',
        emotion: 'warm',
        text: 'A project and some training. Yes, please, to both.',
      },
    ],
  },
  offerPlan: {
    kind: 'offer',
    implies: ['offerGrowth'],
    emotion: 'guarded',
    patterns: ['development_plan|growth_plan|career_plan|roadmap|a_plan !#negated !@family'],
    examples: [
      'Let’s build a development plan',
      'We’ll map out the steps together',
      'We can set some goals for the next six months',
      'Let’s make a plan',
      'I’ll draft a roadmap with you',
      'We’ll agree milestones',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'A plan. I had one of those this morning. I suppose I need a new one.',
          'If it’s written down with dates on, I might believe in it.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'A proper plan, with dates. I’d like that.',
          'Let’s map it out. You know I can’t resist a spreadsheet.',
        ],
      },
      { when: 'conceded', emotion: 'hopeful', text: 'A plan with a lead job at the end. I like that plan.' },
      {
        when: 'core offended',
        emotion: 'angry',
        text: 'Put the plan in an email. I’m not doing it with you today.',
      },
      {
        when: 'core now:rejection !played:yourVote|played:youToldMe',
        emotion: 'hurt',
        text: 'Wait, I can’t think about plans yet.',
      },
    ],
  },
  prepareNext: {
    kind: 'offer',
    implies: ['offerGrowth'],
    emotion: 'guarded',
    patterns: [],
    examples: [
      'I’ll help you prepare for the next interview',
      'We can do mock interviews',
      'I’ll tell you when another role opens',
      'I’ll go over your next application',
      'I’ll give you a strong reference',
      'When one comes up I’ll help you get ready',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I can’t picture going for another yet. But I’d want you in my corner.',
          'I’ll want the help next time. Once I’ve stopped feeling sick about this time.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'When there’s another, I’ll come and find you.',
          'I’d be glad of that. And don’t go easy on me.',
        ],
      },
      {
        when: 'core now:rejection !played:yourVote|played:youToldMe',
        emotion: 'hurt',
        text: 'Hang on, never mind next time.',
      },
    ],
  },
  offerFeedback: {
    kind: 'offer',
    implies: ['offerGrowth'],
    emotion: 'guarded',
    patterns: ['#commitment|happy_to|let_us +feedback|debrief !#negated'],
    examples: [
      'I’ll give you detailed feedback',
      'We can go through your interview',
      'I’ll write up the notes for you',
      'Let’s do a proper debrief',
      'I can walk you through your scores',
      'I’m happy to share the feedback',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I’ll want the feedback. All of it. Possibly not while my chin’s going.',
          'Proper feedback would help. I’ll only invent worse otherwise.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'I’d like the full feedback. Don’t tidy it up for me.',
          'Good. I’ll take the feedback in better after a night’s sleep.',
        ],
      },
      { when: 'conceded', emotion: 'hopeful', text: 'I’ll happily take notes, now it’s got a happy ending.' },
      {
        when: 'core offended',
        emotion: 'angry',
        text: 'Send the feedback over. I’ll read it when I’m less angry.',
      },
      {
        when: 'core now:rejection !played:yourVote|played:youToldMe',
        emotion: 'hurt',
        text: 'The feedback can wait a second.',
      },
    ],
  },
  followUp: {
    kind: 'offer',
    emotion: 'guarded',
    patterns: ['#commitment|let_us|how_about|shall_we +@followUp #date !#negated'],
    examples: [
      'Let’s sit down on Thursday',
      'I’ll check in tomorrow',
      'We can talk again next week',
      'I’ll put time in the diary',
      'How about Monday?',
      'Let’s pick this up in a few days',
    ],
    lines: [
      {
        when: 'core !yielded',
        text: [
          'We can talk again. I might be better company by then.',
          'All right, we’ll pick it up again. I’ll bring a drier face.',
        ],
      },
      {
        when: 'core !yielded|conceded|offended date',
        text: '{date}, all right. I might have stopped smarting by then.',
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: ['Good. I’ll look out for it in my calendar.', 'I’ll be there. With questions.'],
      },
      {
        when: 'yielded date',
        emotion: 'warm',
        text: [
          '{date}, then. It helps to have that to aim at.',
          '{date} works. I’ll have my head on straight.',
        ],
      },
      { when: 'conceded', emotion: 'hopeful', text: 'I’ll be there. Bring good news.' },
      { when: 'core offended', emotion: 'angry', text: 'Send an invite. I’ll decide whether I’m coming.' },
      { when: 'after:realOffer date !yielded', text: '{date}, then. All right, I believe you.' },
      { when: 'after:realOffer !date|yielded', text: 'If it’s going in the diary, I’ll believe it.' },
      {
        when: '!core',
        emotion: 'puzzled',
        text: 'We can talk again, of course. I’d like to finish this one first.',
      },
      { when: 'concluded date', emotion: 'warm', text: '{date}, then. Thanks, you.' },
      { when: 'concluded', emotion: 'warm', text: 'Good. We’ll talk then.' },
      {
        when: 'core now:offerProject date !yielded|conceded|offended|after:realOffer',
        text: 'Something to lead, and we talk {onDate}. All right. That helps.',
      },
    ],
  },
  followThrough: {
    kind: 'remark',
    expectedWhen: 'said:offerGrowth',
    emotion: 'guarded',
    patterns: ['hold_me_to', 'not_a_consolation|not_a_pity'],
    examples: [
      'You can hold me to it',
      'It’s not a consolation prize',
      'I’ll follow through',
      'It’s a genuine offer',
      'Chase me if I go quiet',
      'I’ll put the offer of help in writing',
    ],
    lines: [
      {
        when: 'core !yielded',
        text: [
          'Okay. I’m choosing to believe you on that.',
          'Good, because I’ll be reminding you.',
          'You do sound as if you mean it. That helps.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'I believe you. I’ll still be checking.',
          'Good. I intend to be a nuisance about it.',
          'Then I’ll hold you to it.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'hopeful',
        text: ['I know you’ll come through for me.', 'I’m holding you to every word.'],
      },
      { when: 'offended', text: 'I’ll believe it when it happens.' },
      {
        when: 'core act:hedge word:uncertainty|word:softener !conceded',
        text: 'That’s a bit wobbly, but I’ll take it. And I’ll be reminding you.',
      },
    ],
  },
  timeOff: {
    kind: 'offer',
    emotion: 'withdrawn',
    patterns: [
      'take|have afternoon|day|tomorrow|rest_of off|rest_of !#negated',
      'work_from_home|wfh|leave_early|go_home_early',
    ],
    examples: [
      'Take the afternoon off',
      'You can work from home tomorrow',
      'Go home early if you like',
      'You don’t have to be there for the announcement',
      'Skip the standup, I’ll cover',
      'Have tomorrow off',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I might take you up on that. I don’t trust my face in the open-plan.',
          'It’d help not to be on display. I don’t want it looking like a strop, though.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'Thanks. A bit of time away from everyone would do me good.',
          'I’ll take you up on that, and come back human.',
        ],
      },
      { when: 'conceded', emotion: 'hopeful', text: 'I might not need the time now. I feel quite perky.' },
      { when: 'core offended', emotion: 'angry', text: 'I’ll be going home, yes. I wasn’t going to ask.' },
      {
        when: 'yielded now:followUp',
        emotion: 'warm',
        text: 'Thanks. I’ll take the breathing space, and we’ll talk when you said.',
      },
    ],
  },
  giveSpace: {
    kind: 'acknowledgement',
    emotion: 'withdrawn',
    patterns: [],
    examples: [
      'Take whatever time you need to process it',
      'I’ll give you some space',
      'You don’t have to answer now',
      'There’s no rush to decide',
      'Come to me when you’re ready',
      'I understand if you need distance',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'You’re being very gentle. I don’t like it.' },
      {
        when: 'core',
        text: [
          'I might need a bit of room. It won’t be for ever.',
          'Thanks. I don’t know what I think yet, apart from ow.',
          'Thanks. I need a second to find my voice.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: ['Give me a few days. Then I’ll come and find you.', 'Thanks for not rushing me.'],
      },
      {
        when: 'afterCue !disclosed',
        next: 'none',
        text: 'Thanks. I do want to tell you. I’m just working up to it.',
      },
      { when: 'core conceded', emotion: 'relieved', text: 'I don’t need any room now. I could hug you.' },
    ],
  },
  helpTellFamily: {
    kind: 'offer',
    expectedWhen: 'disclosed',
    emotion: 'embarrassed',
    patterns: ['help|together|practise|rehearse tell|say|break|explain @family|them !#negated'],
    examples: [
      'We can work out what to say to your family',
      'I’ll help you tell them',
      'Want to practise the call?',
      'I could speak to your parents with you',
      'Let’s find the words for your mum together',
      'I can be there when you ring them',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'I have to be the one to tell them. But I’d take help with the first sentence.',
          'I’ll do the telling, but help would be good. All I’ve got so far is ‘Mum, don’t be weird’.',
          'I’d like the help. I don’t fancy working that one out alone.',
        ],
      },
      { when: '!disclosed', text: '[She looks up sharply.] I might need that more than you know.' },
      {
        when: 'conceded',
        emotion: 'hopeful',
        text: 'That’s sweet, but there may be nothing to break to them now.',
      },
      { when: 'core offended', emotion: 'angry', text: 'You can stay well away from my family.' },
      { when: 'again disclosed', text: 'Thank you. It feels more doable with two of us on it.' },
    ],
  },
  offerRoom: {
    kind: 'question',
    expectedWhen: 'disclosed',
    emotion: 'embarrassed',
    patterns: [],
    examples: [
      'Want me to stay while you ring her?',
      'Would you like the room to yourself?',
      'You can use this room to call home',
      'Shall I sit with you while you phone them?',
      'Do you want me to leave you alone for a bit?',
      'Stay in here as long as you like',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'I’d better do the call on my own. Thank you, though. Don’t go far.',
          'A few minutes by myself first, I think. It’s kind of you to ask.',
        ],
      },
      {
        when: '!disclosed',
        text: [
          'I’ll want a few minutes on my own afterwards. Stay for now.',
          'I might sit in here a bit, when we’re done. Thanks.',
        ],
      },
      { when: 'core offended', emotion: 'angry', text: 'I’d like to be on my own, frankly.' },
    ],
  },
  blameMe: {
    kind: 'remark',
    expectedWhen: 'disclosed',
    emotion: 'embarrassed',
    patterns: [],
    examples: [
      'Tell them it was my fault',
      'You can blame me',
      'Say I got your hopes up',
      'Make me the villain with your mum',
      'Tell your parents I gave you the wrong idea',
      'Put it on me when you ring them',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'Tempting. But they like you, and I’d rather it stayed that way.',
          'I might give you a small share of the blame. The phone call was all mine.',
        ],
      },
      { when: '!disclosed', text: 'It’s generous of you to take the blame. Some of it’s mine.' },
    ],
  },
  wishLuck: {
    kind: 'remark',
    expectedWhen: 'disclosed|yielded',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'Let me know how it goes',
      'Text me after you’ve spoken to them',
      'Good luck with your mum',
      'Hope the call goes all right',
      'Ring me afterwards',
      'Good luck on Sunday',
    ],
    lines: [
      {
        when: 'core',
        text: [
          'Thanks. I’ll let you know how I get on.',
          'You’ll get a text. It may be mostly crying faces.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'Thanks. You’ll get the full report, with voices.',
          'I’ll text you after. Keep your phone on.',
          'I’ll tell you how it goes. Wish me a short call.',
        ],
      },
      { when: 'conceded', emotion: 'relieved', text: 'Oh, it’ll be a much nicer conversation now.' },
      { when: 'offended', emotion: 'angry', text: 'You won’t be the one I ring afterwards.' },
    ],
  },
  keepCelebration: {
    kind: 'remark',
    expectedWhen: 'disclosed',
    emotion: 'embarrassed',
    patterns: [],
    examples: [
      'Have the cake anyway',
      'You can still enjoy the lunch',
      'Celebrate the technical interview instead',
      'Save me a slice',
      'Cake is still cake',
      'Go on Sunday and let them spoil you',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          '[A damp laugh.] Commiseration cake. I suppose it tastes the same.',
          'It’ll get eaten, whatever happens. Dad’ll see to that.',
          'I’ll just have to eat the part with the writing on first.',
        ],
      },
      {
        when: '!disclosed',
        emotion: 'anxious',
        text: [
          '[She winces.] It’s not going to be that sort of weekend now.',
          'It would have been lovely, until about five minutes ago.',
        ],
      },
      { when: 'conceded', emotion: 'relieved', text: 'Oh, we’ll be celebrating, after what you’ve said.' },
      { when: 'core offended', emotion: 'angry', text: 'Leave my weekend out of it.' },
    ],
  },
  herChoice: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'That’s up to you',
      'It’s your call',
      'What you tell them is your business',
      'That’s your decision to make',
      'You know them best',
      'Do whatever you think is right',
    ],
    lines: [
      {
        when: 'core',
        text: [
          'Down to me, then. I was hoping for a bit more of a steer.',
          'My choice. I don’t feel very qualified to make one today.',
        ],
      },
      { when: 'after:sayDelayed', text: 'That’s not a yes, I notice. So it had better be the truth.' },
      { when: 'after:lookElsewhere', emotion: 'hurt', text: 'You were meant to say you’d hate to lose me.' },
      { when: 'yielded', emotion: 'resigned', text: 'Thanks for leaving it with me. I’ll have a think.' },
      { when: 'conceded', emotion: 'hopeful', text: 'If it’s up to me, I’m going with the happy version.' },
      { when: 'offended', emotion: 'angry', text: 'It is up to me, yes. I’ll bear that in mind.' },
    ],
  },
  mustGo: {
    kind: 'remark',
    emotion: 'hurt',
    patterns: [],
    examples: [
      'I’ve got another meeting',
      'I need to get going',
      'Are we done?',
      'I’m leaving now',
      'Can we wrap this up?',
      'This conversation is over',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'If you’re short of time, you’d better come out with it.' },
      {
        when: 'core !yielded',
        next: 'none',
        text: [
          'Don’t let me keep you. I’ll just sit here a minute.',
          'So that’s my time up. Right. I’d more to say, but never mind.',
          'Fine, we’ll stop there. I’ll sort my face out on my own.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        next: 'none',
        text: [
          'That’s all right. I could do with a minute by myself anyway.',
          'Yes, let’s stop there. I’ll be okay.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'relieved',
        next: 'none',
        text: ['Go, go. I’ll remember every word.', 'Don’t let me hold you up. I’ve got what I needed.'],
      },
      {
        when: 'offended',
        emotion: 'angry',
        next: 'none',
        text: [
          'Oh, we’re done. In more ways than one.',
          '[She picks up her things.] Suits me. I’ve heard enough.',
          'Good. I don’t want to be in a room with you either.',
        ],
      },
    ],
  },
  playAlong: {
    kind: 'remark',
    expectedWhen: 'yielded',
    emotion: 'warm',
    patterns: [],
    examples: [
      'I’ll bring the pastries',
      'Sulk as much as you like',
      'Your face looks fine',
      'Biscuits are on me',
      'Bring the spreadsheet',
      'I’ll take less popular',
    ],
    lines: [
      {
        when: 'core !yielded',
        emotion: 'guarded',
        text: '[She nearly smiles.] Don’t. I’m not ready to be cheered up.',
      },
      {
        when: 'yielded',
        text: [
          '[She laughs, and has to blow her nose.] I’ll remember you said that.',
          'There you are. That’s my friend back.',
          'Careful, I nearly smiled.',
        ],
      },
      { when: 'core offended', emotion: 'angry', text: 'I’m not in the mood for jokes from you.' },
    ],
  },
  adviseHonesty: {
    kind: 'offer',
    expectedWhen: 'disclosed',
    emotion: 'anxious',
    patterns: [],
    examples: [
      'Just tell them the truth',
      'Tell them you came top in the technical round',
      'Ring your mum tonight',
      'Be honest with your family',
      'You could say it went to someone more experienced',
      'Better to tell them sooner',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'Just tell them how it is. It sounds so doable when you say it.',
          'You’re right. I’d better tell them straight, before Dad tells anyone else.',
          'The true version isn’t so shameful, I suppose. It’s just not the one they’ve had.',
        ],
      },
      { when: '!disclosed', text: 'Yes. I’ve got some explaining to do at home.' },
      {
        when: 'conceded',
        emotion: 'hopeful',
        text: 'I’ll tell them exactly what you’ve told me. They’ll be delighted.',
      },
      {
        when: 'core offended',
        emotion: 'angry',
        text: 'I’ll tell them the truth. All of it, including this.',
      },
      {
        when: 'disclosed said:helpTellFamily !now:helpTellFamily|offended|conceded',
        text: 'I think I could manage that. It’s honest, and Mum will cope.',
      },
    ],
  },
  offerSocial: {
    kind: 'offer',
    emotion: 'guarded',
    patterns: ['let_us|buy|fancy|grab|on_me|take_you @outing !#negated !#past'],
    examples: [
      'Let me buy you a drink',
      'Fancy dinner later?',
      'Let’s grab a coffee as friends',
      'Pub after work?',
      'Lunch is on me',
      'Shall we go for a walk?',
    ],
    lines: [
      { when: '!core', emotion: 'hopeful', text: 'Gladly, once you’ve put me out of my misery.' },
      {
        when: 'core !yielded',
        text: [
          'Not just yet. I’d only sit there being brave at you.',
          'Ask me again in a few days. I do want you to ask.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'Go on, then. As long as we don’t talk about work.',
          'I’d like that. It’d be nice to do something normal.',
        ],
      },
      { when: 'conceded', emotion: 'hopeful', text: 'You’re on. We’ve got something to toast now.' },
      { when: 'core offended', emotion: 'angry', text: 'I don’t want to go anywhere with you just now.' },
      { when: 'concluded', emotion: 'warm', text: 'You’re on. I’m having the expensive one.' },
    ],
  },
  offerComfort: {
    kind: 'remark',
    emotion: 'withdrawn',
    patterns: ['tissue|some_water|glass_of_water|hug|cup_of_tea'],
    examples: [
      'Do you want a tissue?',
      'Can I get you some water?',
      'Do you need a hug?',
      'Let me make you a tea',
      'Shall we get some air?',
      'Here, have a tissue',
    ],
    lines: [
      '[She wipes under one eye.] In a minute, maybe. If you fuss, I’ll properly go.',
      'Thanks. Stupid day to wear mascara.',
      { when: 'core offended', emotion: 'angry', text: 'I don’t want looking after by you.' },
      { when: 'core conceded', emotion: 'relieved', text: 'No need. I’ve quite dried up, look.' },
    ],
  },
  adviseNoRush: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'Don’t decide anything tonight',
      'Sleep on it first',
      'Don’t do anything rash',
      'Give it a week before you make a move',
      'Talk to me before you resign',
      'Let the dust settle',
    ],
    lines: [
      'I won’t do anything dramatic. I’ll just draft it and delete it.',
      'No big decisions while I’m blotchy. I know.',
    ],
  },
  appealRoute: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'You can raise it with HR',
      'You’re entitled to appeal',
      'There’s a formal process if you think it’s unfair',
      'Feel free to talk to my manager',
      'You can ask HR to review the process',
      'You have the right to complain',
    ],
    lines: [
      'I’m not going to make it official. I’m upset, not at war.',
      'Good to know there’s a form. I don’t want a form.',
      {
        when: 'offended',
        emotion: 'angry',
        text: ['I might just do that.', 'I know where HR is, thank you.'],
      },
    ],
  },
  technicalPraise: {
    kind: 'remark',
    isSpecific: true,
    emotion: 'hurt',
    patterns: [
      '@technical +strongest|best|top|excellent|outstanding|brilliant|strong|great !#question !#negated',
    ],
    examples: [
      'Your technical interview was the strongest',
      'You were the best technically',
      'Nobody beat you on the technical round',
      'You aced the technical part',
      'You interviewed really well',
      'The panel was impressed by your depth',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'hopeful',
        text: [
          'I knew it went well! I can hear a but coming, though.',
          'Oh, good. I did think I’d nailed the technical bit.',
        ],
      },
      {
        when: 'core !yielded',
        text: [
          'I did that well, and it’s still a no. I don’t know where to put that.',
          'I did think I’d done well. That’s what makes it so maddening.',
        ],
      },
      {
        when: 'core again !yielded',
        text: [
          'I know, lovely interview. I’ll have it put on a mug.',
          'I believe you about the interview. It’s a bit of a going-home balloon, that’s all.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'I’ll be proud of the technical bit in a day or two.',
          'I was good in that round, wasn’t I. I’m keeping that.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'hopeful',
        text: 'I was good, wasn’t I. No wonder you want to put it right.',
      },
      { when: 'core offended', emotion: 'angry', text: 'It’s a bit late for compliments.' },
      {
        when: 'core now:experienceGap !yielded|offended|conceded',
        text: 'Strong on the technical, and beaten on experience. That’s maddening.',
      },
      {
        when: 'yielded now:experienceGap',
        emotion: 'resigned',
        text: 'Good technically, thin on leading. That’s fair, and it’s fixable.',
      },
      {
        when: 'core afterDisclosure',
        emotion: 'embarrassed',
        text: 'Thank you. The interview’s one thing I can still tell them about, I suppose.',
      },
      {
        when: 'disclosed act:advice word:family !offended|conceded',
        emotion: 'resigned',
        text: 'Mum would like the part about the interview. I could start with that.',
      },
    ],
  },
  believeInYou: {
    kind: 'remark',
    emotion: 'hurt',
    patterns: ['i_believe_in_you|believe_in_you|potential !#negated !#question !#past'],
    examples: [
      'I believe in you',
      'You’ll make a great lead one day',
      'You have real potential',
      'You’re a brilliant engineer',
      'I think you can get there',
      'You’re hugely valued here',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'hopeful',
        text: [
          'Stop it, you’ll make me blush. This is sounding promising.',
          'That’s lovely. I’m trying not to read anything into it.',
        ],
      },
      {
        when: 'core !yielded',
        text: [
          'You thinking I’m good is how I got into this.',
          'I want to believe you rate me. It’s a hard day to.',
          'That’s nice to hear. It keeps sliding off at the moment.',
        ],
      },
      {
        when: 'core disclosed !yielded',
        text: 'Careful. I take it very seriously when you say things like that.',
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'Thank you. I’ll take it as an opinion, and a nice one.',
          'That still counts for more from you than from anyone.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'hopeful',
        text: [
          'You’ve always believed in me. And now you’re proving it.',
          'Keep going. I can enjoy that sort of thing again now.',
        ],
      },
      {
        when: 'core offended',
        emotion: 'angry',
        text: 'I don’t trust a word of that, after how you’ve been.',
      },
      {
        when: 'after:everGoodEnough yes !yielded|act:hedge',
        text: 'Thank you. I needed to know that, even if I can’t enjoy it yet.',
      },
      {
        when: 'after:everGoodEnough yielded',
        emotion: 'warm',
        text: 'Thank you. That was the answer I was most scared of.',
      },
      {
        when: 'after:everGoodEnough act:hedge word:uncertainty',
        text: 'That’s a yes with a lot of packaging on. I’ll take it.',
      },
      {
        when: 'core now:offerGrowth|now:offerProject !conceded|offended',
        text: 'Thank you. And I’ll take the help, if you really think I can get there.',
      },
      { when: 'after:everGoodEnough', text: 'So you think it’s possible. I’ll hang on to that.' },
    ],
  },
  meantIt: {
    kind: 'remark',
    emotion: 'hurt',
    patterns: [
      'encourage because|meant|believe|thought !#question !sorry !you_thought',
      'meant_every_word|right_to_apply !#negated !offer',
    ],
    examples: [
      'I encouraged you because you were a real contender',
      'I meant every word',
      'I’d tell you to apply again',
      'I thought you had a genuine shot',
      'I don’t regret encouraging you',
      'You were right to apply',
    ],
    lines: [
      { when: '!core', emotion: 'hopeful', text: 'You did talk me into it. I’d never have dared otherwise.' },
      {
        when: 'core !disclosed',
        text: [
          'So you meant it when you pushed me. I believed you. Rather thoroughly.',
          'So you really did rate my chances. I’d heard it as a bit more than that.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'I know you meant it. You meant ‘try’, and I heard ‘yours’.',
          'It helps that it wasn’t just flannel. I ran too far with it.',
        ],
      },
      { when: 'yielded', emotion: 'resigned', text: 'I’m glad you pushed me, really. Or I will be.' },
      { when: 'conceded', emotion: 'hopeful', text: 'I knew you meant it. And now you’re backing it up.' },
      { when: 'after:trustAgain', text: 'So it wasn’t flannel. I’ll try to hang on to that.' },
      {
        when: 'after:trustAgain yielded',
        emotion: 'resigned',
        text: 'I do believe you meant it. That helps.',
      },
      {
        when: 'core now:notAPromise|act:refusal|act:dismissive !conceded|yielded',
        text: 'So it was encouragement and no more. It felt like more, from you.',
      },
    ],
  },
  admitEncouraged: {
    kind: 'remark',
    expectedWhen: 'core',
    emotion: 'hurt',
    patterns: [],
    examples: [
      'I did encourage you',
      'Yes, I told you to apply',
      'I did say that',
      'I know I pushed you to go for it',
      'It’s true, I suggested it',
      'I remember saying it',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'I can tell you which table we were at when you said it.',
          'Well, at least you’re not denying you said it.',
        ],
      },
      {
        when: 'disclosed',
        text: ['You did, and I built a whole house on it.', 'At least I didn’t dream that part.'],
      },
      { when: 'conceded', emotion: 'hopeful', text: 'You did, and now you’re making good on it.' },
      { when: 'core offended', emotion: 'angry', text: 'You did say it. I wish I’d never listened.' },
      {
        when: 'act:hedge word:uncertainty !disclosed|now:meantIt|now:believeInYou',
        text: 'You did say it, and a lot less vaguely than that.',
      },
      {
        when: 'core now:believeInYou !conceded|offended',
        text: 'And you still think so. That’s nice, and it’s confusing.',
      },
      {
        when: 'core now:finalDecision|now:fairProcess|now:notAPromise !conceded|offended',
        text: 'You said it, and it makes no difference. I see.',
      },
    ],
  },
  futureChances: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: ['other|more|another|future opportunity|chance|opening will|come !#negated !#question !lead'],
    examples: [
      'There will be other opportunities',
      'This isn’t your last chance',
      'It’s not never, just not yet',
      'You should apply again',
      'Other roles will come up',
      'Your time will come',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'Other chances. That’s what people say before bad news.' },
      {
        when: 'core !yielded',
        text: [
          'There might be others. I’d got rather attached to this one.',
          'Some day’s a long way off from where I’m sitting.',
          'I can’t get excited about next time yet.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['I expect I’ll try again. Quietly, next time.', 'Not now isn’t never. I’ll hang on to that.'],
      },
      { when: 'conceded', emotion: 'hopeful', text: 'And I won’t have long to wait, from what you’ve said.' },
      { when: 'core offended', emotion: 'angry', text: 'Another go, with you in the chair. No, thank you.' },
    ],
  },
  closeCall: {
    kind: 'remark',
    emotion: 'hurt',
    patterns: ['very_close|really_close|close_call|so_close|runner_up|close_second !@friendship'],
    examples: [
      'It was very close',
      'It was a really tough decision',
      'You were a close second',
      'There wasn’t much in it',
      'We went back and forth for ages',
      'You were a strong candidate',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'A hard choice. I’d been picturing an easy one.' },
      {
        when: 'core',
        text: [
          'So I was properly in the running. I can’t decide if that’s better or worse.',
          'I’m glad I made it difficult, at least.',
          'In the running, and not over the line. Story of my sports days.',
        ],
      },
    ],
  },
  strongField: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'There were a lot of strong candidates',
      'It was a very competitive field',
      'We saw loads of good people',
      'The standard was really high',
      'It’s been a long process',
      'There were so many factors to weigh',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'anxious',
        text: [
          'I’m sure there was a lot to weigh up. I only care about one bit of it.',
          'That’s the speech people give before the actual news.',
        ],
      },
      {
        when: 'core',
        text: [
          'I’m sure there was plenty to weigh up. It doesn’t tell me much about me.',
          'That’s what the standard letter says, you know.',
        ],
      },
    ],
  },
  betterCandidate: {
    kind: 'remark',
    emotion: 'hurt',
    patterns: [],
    examples: [
      'The other candidate was better',
      'They were a better fit',
      'We picked the best person for the job',
      'Someone else was stronger overall',
      'They just edged it on the day',
      'You weren’t the best candidate',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'anxious',
        text: 'You’re talking about somebody else being good. I don’t like where that’s heading.',
      },
      {
        when: 'core !said:experienceGap',
        next: 'askWhy',
        text: [
          'So they beat me. That’s a result, not a reason.',
          'Somebody suited it better. That could mean anything.',
        ],
      },
      {
        when: 'core said:experienceGap',
        text: [
          'They came out ahead, I know. It’s no nicer the second time.',
          'So they were the better bet. Ow.',
        ],
      },
    ],
  },
  notReady: {
    kind: 'remark',
    emotion: 'hurt',
    patterns: [],
    examples: [
      'You’re not ready yet',
      'It’s a bit too soon for you',
      'You’re not quite there',
      'I don’t think you’re ready to lead a team',
      'It was too big a step right now',
      'You need more time',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'Not ready. That’s an ominous thing to say.' },
      {
        when: 'core !yielded',
        text: [
          'Not ready. You might have mentioned that before I filled in the form.',
          'Too soon, you think. I felt ready.',
        ],
      },
      { when: 'yielded', emotion: 'resigned', text: 'Not yet, then. I can work with not yet.' },
    ],
  },
  groupDecision: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'It was a panel decision',
      'It was a group thing',
      'We all had a say',
      'There were three of us deciding',
      'It was a collective decision',
      'The whole panel discussed it',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'anxious',
        text: 'I know there was a whole panel. It’s the answer I’m short of.',
      },
      {
        when: 'core !said:ownDecision',
        text: [
          'I know there were others in the room. You’re the only one I care about.',
          'That’s a lot of ‘we’. It was you in the chair.',
        ],
      },
      {
        when: 'core said:ownDecision',
        text: [
          'All of you together, then. You included.',
          'A joint effort. That doesn’t spread it any thinner.',
        ],
      },
    ],
  },
  fromMe: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: ['hear from_me !#question'],
    examples: [
      'I wanted you to hear it from me',
      'I didn’t want you finding out by email',
      'I wanted to tell you in person',
      'You deserve to know before the announcement',
      'I owed it to you to say it myself',
      'I’m telling you first',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'anxious',
        text: [
          'You wanted to do it yourself. That’s either very good or very bad.',
          'You wanted to tell me yourself. You’re not smiling, though.',
        ],
      },
      {
        when: 'core',
        text: [
          'I’m glad it wasn’t an email. I’d never have forgiven an email.',
          'Better from you. Worse, too, but better.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: 'Thank you for doing it yourself. I know you could have ducked it.',
      },
      {
        when: 'act:praise|now:technicalPraise !core',
        emotion: 'anxious',
        text: 'That’s lovely to hear. You don’t look very happy saying it, though.',
      },
    ],
  },
  badNews: {
    kind: 'remark',
    expectedWhen: '!core',
    emotion: 'anxious',
    patterns: ['bad_news|difficult_news|not_good_news|no_easy_way|tough_news|hard_news'],
    examples: [
      'I’ve got bad news',
      'This isn’t the news you wanted',
      'There’s no easy way to say this',
      'This will be hard to hear',
      'I’ll come straight to it',
      'It’s not good, I’m afraid',
    ],
    lines: [
      {
        when: '!core',
        text: [
          '[Her smile slips.] Oh. That’s your serious voice.',
          'Don’t. You’re making my stomach go.',
          'That’s not how good news starts.',
        ],
      },
      {
        when: 'core',
        emotion: 'hurt',
        text: ['It’s not the news I came in for.', 'I don’t suppose there was a nice way to say it.'],
      },
    ],
  },
  roleAgenda: {
    kind: 'remark',
    expectedWhen: '!core',
    emotion: 'hopeful',
    patterns: [],
    examples: [
      'It’s about the team lead role',
      'I want to talk about your application',
      'The panel has made its decision',
      'I have the interview result',
      'We need to talk about the job',
      'I’ve got an update on the position',
    ],
    lines: [
      {
        when: '!core',
        text: [
          'I thought it might be. I’ve been refreshing my inbox since Monday.',
          'The job. Yes. [She sits on her hands.]',
          'I guessed. I’ve thought about nothing else.',
        ],
      },
      { when: 'core', emotion: 'hurt', text: 'The job, yes. I’m not thinking about anything else.' },
    ],
  },
  chairHat: {
    kind: 'remark',
    expectedWhen: '!core',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'I’m speaking as the panel chair now',
      'I need my manager hat on',
      'This is a work conversation',
      'I’m talking as your boss, not your friend',
      'This is the official bit',
      'I have to be formal for a minute',
    ],
    lines: [
      { when: '!core', text: 'Ooh, the work voice. All right, I’ll sit up straight.' },
      {
        when: 'core',
        text: [
          'I know which hat you’ve got on. I miss the other one.',
          'It’s strange, getting the official version of you.',
        ],
      },
    ],
  },
  sitDown: {
    kind: 'remark',
    expectedWhen: '!core',
    emotion: 'hopeful',
    patterns: ['have_a_seat|take_a_seat|grab_a_seat|thanks_for_coming'],
    examples: [
      'Have a seat',
      'Thanks for coming',
      'Have you got a minute?',
      'Come in and shut the door',
      'Can we talk somewhere private?',
      'Sit down, Mia',
    ],
    lines: [
      {
        when: '!core',
        text: [
          '[She pulls the chair right up.] Look at us, being formal.',
          '[She sits.] This is all very official.',
        ],
      },
      { when: 'core', emotion: 'withdrawn', text: 'I’m not going anywhere. My legs wouldn’t, for a start.' },
    ],
  },
  smallTalk: {
    kind: 'question',
    expectedWhen: '!core',
    emotion: 'hopeful',
    patterns: ['how_are_you !feeling !doing !holding !taking !going_to', 'been_busy #question'],
    examples: [
      'How’s your day been?',
      'How are you?',
      'How was the weekend?',
      'How’s it going?',
      'You look well',
      'Been busy?',
    ],
    lines: [
      {
        when: '!core',
        text: [
          'Oh, I’m all right. Three coffees in and no use to anyone.',
          'Good! Jittery. I’ve rewritten the same function four times.',
        ],
      },
      { when: 'core', emotion: 'hurt', text: 'I was having a lovely day until about two minutes ago.' },
    ],
  },
  hardForMe: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: ['hard|difficult|awful|horrible|awkward|not_easy for_me !#question'],
    examples: [
      'This is hard for me too',
      'I’ve been dreading this',
      'I feel terrible',
      'I hate having to tell you',
      'I barely slept last night',
      'It’s awful doing this to a friend',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'You do look uncomfortable. Now you’re frightening me.' },
      {
        when: 'core !yielded',
        text: [
          'I’m sure it’s horrid for you. I can’t be the one who comforts you today.',
          'I can see you hate this. I still think I’ve got the worse chair.',
        ],
      },
      { when: 'yielded', emotion: 'warm', text: 'It can’t have been fun for you either. You look dreadful.' },
      { when: 'conceded', emotion: 'hopeful', text: 'Oh, don’t feel bad. You’re making it right.' },
      { when: 'core offended', emotion: 'angry', text: 'Hard for you. You’ve hidden it beautifully.' },
    ],
  },
  pleadNotUpset: {
    kind: 'remark',
    emotion: 'hurt',
    patterns: [],
    examples: [
      'Please don’t cry',
      'Please don’t be upset',
      'Don’t hate me',
      'Please don’t be angry with me',
      'I can’t bear seeing you like this',
      'Don’t be sad',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'You’re bracing me for something. That’s not helping.' },
      {
        when: 'core !yielded',
        text: [
          'I can’t switch it off to make you feel better.',
          'I’m trying to hold it together. This is me trying.',
          'I don’t hate you. I’m just gutted, and it shows.',
        ],
      },
      { when: 'yielded', emotion: 'resigned', text: 'I’ll be all right. Let me be a bit sad first.' },
      {
        when: 'conceded',
        emotion: 'relieved',
        text: [
          'I’m fine now, honestly. You’ve cheered me right up.',
          'How could I be upset, after what you’ve just told me.',
        ],
      },
    ],
  },
  wishDifferent: {
    kind: 'remark',
    emotion: 'hurt',
    patterns: ['i_wish !clear !clearer !careful'],
    examples: [
      'I wish I had better news',
      'I wish it were different',
      'I’d have loved to give you a yes',
      'I wish I could',
      'If only it had gone the other way',
      'I hoped I’d be congratulating you',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'You wish. Oh, I don’t like that word.' },
      { when: 'core', text: ['I wish it too. I had my surprised face all ready.', 'That makes two of us.'] },
      { when: 'core conceded', emotion: 'relieved', text: 'Well, it’s sounding better by the minute.' },
    ],
  },
  ownStory: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'I was turned down for my first lead role',
      'The same happened to me',
      'I’ve been passed over too',
      'It took me three tries',
      'I remember missing out myself',
      'I once lost a promotion I’d counted on',
    ],
    lines: [
      'So you know what this feels like. It came right for you, though.',
      'I know you’ve had your knocks. I’ll find that comforting later.',
    ],
  },
  stayPlease: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: ['do_not_want lose_you|you_to_leave|you_to_go|you_to_quit !@friendship'],
    examples: [
      'I don’t want you to leave',
      'I hope you’ll stay',
      'The team needs you',
      'Losing you would be awful',
      'It’s your choice, but I want you here',
      'I’d hate to see you go',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Wanted, just not in charge. It’s something, I suppose.',
          'I don’t really want to go anywhere. I want to be wanted here.',
        ],
      },
      { when: 'yielded', emotion: 'resigned', text: 'I’m not flouncing off. Who’d you have lunch with.' },
    ],
  },
  unaware: {
    kind: 'remark',
    expectedWhen: 'disclosed',
    emotion: 'embarrassed',
    patterns: ['i had_no_idea|did_not_know|did_not_realise !how_to'],
    examples: [
      'I had no idea',
      'I didn’t realise you took it that way',
      'I didn’t know you’d told them',
      'That never occurred to me',
      'Oh no, I didn’t know',
      'I wish I’d known',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'You weren’t to know. I never checked what you meant.',
          'I know you didn’t realise. Some bit of me must have known you’d say steady on.',
        ],
      },
      { when: '!disclosed', text: 'There’s a fair bit you don’t know about my last fortnight.' },
    ],
  },
  familyWillUnderstand: {
    kind: 'remark',
    expectedWhen: 'disclosed',
    emotion: 'anxious',
    patterns: ['@family|they will|still proud|understand|love !#question'],
    examples: [
      'Your family will understand',
      'They’ll still be proud of you',
      'They love you whatever your title is',
      'Your parents won’t think less of you',
      'They’ll be on your side',
      'It’ll go better with them than you fear',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'They’ll be lovely about it. That’s what I can’t face, the loveliness.',
          'You’re probably right. Dad’ll say it’s the company’s loss, and go and sit in the shed.',
          'I know they will, really. It’s the first ten seconds I’m dreading.',
        ],
      },
      { when: '!disclosed', text: '[She winces.] I hope so. You don’t know what they’re expecting.' },
      {
        when: 'disclosed now:sorryMisled !conceded',
        text: 'Thank you for saying sorry. And they will be lovely, I know. That’s almost worse.',
      },
      { when: 'conceded', emotion: 'relieved', text: 'They’ll be over the moon, if this comes off.' },
    ],
  },
  grantPoint: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'That’s fair',
      'You have a point',
      'You’re right about that',
      'I can’t argue with that',
      'That’s a fair question',
      'I deserve that',
    ],
    lines: [
      {
        when: 'core',
        text: [
          'Don’t agree with me, I was just getting going.',
          'Well. Thank you for not arguing that one.',
          'It’s very hard to row with you when you’re reasonable.',
        ],
      },
      { when: '!core', text: 'I do have my moments.' },
      {
        when: 'yielded',
        emotion: 'warm',
        text: ['Thank you for not arguing.', 'I do have my moments, even today.'],
      },
      { when: 'conceded', emotion: 'hopeful', text: 'I knew you’d see it my way.' },
      { when: 'core offended', emotion: 'angry', text: 'It’s a bit late to start agreeing with me.' },
    ],
  },
  summary: {
    kind: 'remark',
    expectedWhen: 'persuaded',
    emotion: 'resigned',
    patterns: ['to_recap|to_sum_up|to_summarise|in_summary'],
    examples: [
      'So to recap',
      'Let me sum up',
      'Here’s where we are',
      'So that’s what we’ve agreed',
      'Just to summarise',
      'That’s the plan then',
    ],
    lines: [
      { when: '!yielded', text: 'That’s where you’ve got to. I’m a few stops behind.' },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['That’s it. That’s what I’ve got too.', 'Yes. Not the list I wanted, but it’s a list.'],
      },
    ],
  },
  ackHurt: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: [
      '@understanding|@perception hurt|disappointed|disappointing|gutted|upset|painful|sting|shock|blow !#question !@family',
    ],
    examples: [
      'I can see how much this hurts',
      'I know you’re disappointed',
      'This must be a real blow',
      'It’s okay to be upset',
      'I know this is hard to hear',
      'You must be gutted',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'You’re comforting me, and I don’t know what for yet.' },
      {
        when: 'core',
        text: [
          'It does hurt. Thanks for not telling me it doesn’t.',
          '[Her eyes fill.] Don’t be nice, I was managing.',
          'I feel about nine years old and not picked for netball.',
          'It’s knocked the wind out of me, honestly.',
          'It does sting. You always could read my face.',
        ],
      },
      {
        when: 'afterDisclosure',
        emotion: 'embarrassed',
        text: [
          'It’s awful. It’s a bit less awful now somebody knows.',
          'I could curl up and hide. Thanks for not making it worse.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'It’ll smart for a while. It helps that you can see it.',
          'I’m sore, but I’ll mend.',
          'Thanks for letting me mind.',
        ],
      },
      { when: 'conceded', emotion: 'relieved', text: 'It did hurt. It’s hurting a lot less now.' },
      {
        when: 'core now:experienceGap !yielded|conceded|offended|afterDisclosure',
        text: 'It does hurt. Losing on experience, when I can’t even argue with it.',
      },
    ],
  },
  ackAnger: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: [
      'angry|furious|betrayed|let_down|let_you_down|mad|cross right|okay|understand|feel|allowed|can_be !#question !#negated !@family',
    ],
    examples: [
      'You have every right to be angry with me',
      'You feel I let you down',
      'It’s worse coming from a friend',
      'I understand it feels like a betrayal',
      'You can be cross with me',
      'I get why it feels personal',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'You think I’m going to be cross with you. Oh, no.' },
      {
        when: 'core',
        text: [
          'I am cross with you. And you’re who I’d normally ring about it.',
          'It’s because it’s you. From a stranger it’d just be a bad day.',
          'Thank you for letting me feel it, instead of arguing.',
        ],
      },
      { when: 'yielded', emotion: 'warm', text: 'I’m less cross than I was. Don’t push your luck.' },
      {
        when: 'core conceded',
        emotion: 'relieved',
        text: 'I was cross for about a minute. You’ve made up for it.',
      },
    ],
  },
  ackEffort: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: ['how_much|how_hard|how_badly you want|work|prepare|put|meant !#question'],
    examples: [
      'I know how much you wanted it',
      'You worked so hard for this',
      'You put weeks into preparing',
      'I know what it meant to you',
      'You’d set your heart on it',
      'You gave it everything',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'I did throw everything at it. You’re using a funny tone.' },
      {
        when: 'core',
        text: [
          'I wanted it so much. I hadn’t let myself want anything at work before.',
          'I gave it three weekends of flashcards. That’s how much I wanted it.',
          'I’m glad somebody saw how much went into it.',
        ],
      },
      {
        when: 'core conceded',
        emotion: 'relieved',
        text: 'I did want it. That’s why I’m so glad it isn’t over.',
      },
    ],
  },
  ackCatch: {
    kind: 'acknowledgement',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'It’s hard to get experience when nobody gives you the chance',
      'It’s a catch-22, I know',
      'We haven’t given you the opportunity',
      'I should have given you a project sooner',
      'You never had the chance to lead',
      'It’s chicken and egg',
    ],
    lines: [
      'Thank you. It is a trap, and I’m glad you can see it.',
      'Nobody ever handed me one to run. It helps to hear that admitted.',
    ],
  },
  ackTomorrow: {
    kind: 'acknowledgement',
    emotion: 'anxious',
    patterns: [],
    examples: [
      'Tomorrow will be tough for you',
      'It’ll be hard watching someone else get congratulated',
      'I know you’re dreading the announcement',
      'Facing the team won’t be easy',
      'It’ll feel awkward in the office',
      'You’re worried what people will think',
    ],
    lines: [
      'It’s the clapping along I’m dreading.',
      'Everyone tilting their heads at me. I can see it already.',
    ],
  },
  ackPromise: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed',
    emotion: 'embarrassed',
    patterns: [
      'sound|felt|heard|took|came_across like_a_promise|as_a_promise|done_deal|as_a_guarantee !#question !sorry',
    ],
    examples: [
      'You heard my encouragement as a promise',
      'It sounded like a done deal coming from me',
      'I can see why you thought it was yours',
      'You trusted what I said',
      'So you took it as a guarantee',
      'No wonder you expected it',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'That’s it. You were chairing, and you said go for it. I added two and two and got a job.',
          'It was because it came from you. I believe everything you say, it’s a flaw.',
          'Thank you for seeing how I got there.',
        ],
      },
      {
        when: '!disclosed',
        text: [
          '[She goes pink.] Something like that. And I didn’t just sit quietly with it.',
          'You’re closer than you know. It’s worse than that, though.',
        ],
      },
    ],
  },
  ackFamily: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed',
    emotion: 'embarrassed',
    patterns: ['@family|telling_them @hardship|@feeling|worse|harder|embarrassing !#question !will_not'],
    examples: [
      'Having to tell your family must be awful',
      'That makes it so much harder',
      'No wonder you feel embarrassed',
      'You’re dreading telling them',
      'That’s a horrible position to be in',
      'So they’re expecting good news',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'It’s horrible. They were so pleased, and I’ve never been the one with the news before.',
          'I could crawl under this desk. Thanks for not laughing.',
          'It’s mortifying. I keep seeing Dad going all gruff and proud.',
          'That’s the bit that really hurts, more than the job.',
        ],
      },
      { when: '!disclosed', text: '[She twists her earring.] It’s messier than you think, put it that way.' },
      {
        when: 'conceded',
        emotion: 'relieved',
        text: 'It would have been awful. Now I’ve got something to tell them.',
      },
      {
        when: 'disclosed now:helpTellFamily !conceded',
        text: 'It’s horrible. And I would like some help with what to say.',
      },
      {
        when: 'disclosed now:sorryMisled !conceded|now:helpTellFamily',
        text: 'It is horrible. Thank you for owning your half of it.',
      },
      {
        when: 'afterCue !disclosed',
        next: 'none',
        text: '[She nods miserably.] And you don’t know the half of it.',
      },
    ],
  },
  sorryMisled: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: [
      'sorry|apologise hopes|impression|misled|mislead|encouragement|promise|my_words !can_not !never',
      'i should_have clear|clearer|careful',
      'i should_have|ought_to_have say|said|tell|told|warn|warned guarantee|promise|certain|certainty|done_deal|sure_thing !#question',
    ],
    examples: [
      'I’m sorry I got your hopes up',
      'I should have been clearer',
      'I’m sorry it sounded like a promise',
      'I didn’t mean to mislead you',
      'I should have chosen my words more carefully',
      'I own my part in that',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'You’re sorry you encouraged me. That can’t be good.' },
      {
        when: 'core !disclosed',
        text: [
          'You did get my hopes up. Higher than you realise. But thank you.',
          'Thank you for saying that. What you say weighs a lot with me.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Thank you. Half of it’s mine, though. You didn’t make me ring my mother.',
          'That helps. You were being my friend, and I forgot you were the chair.',
          'You could have been clearer, and I could have asked. We’re a pair.',
        ],
      },
      {
        when: 'again disclosed',
        text: [
          'You’ve owned your bit, and I believe you. You can put it down now.',
          'I know. I’m not holding it against you, or not much.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'relieved',
        text: 'It won’t matter what you said, if it comes true in the end.',
      },
      {
        when: 'disclosed now:helpTellFamily !conceded',
        text: 'Thank you. Half of it’s mine. And I’d like the help with telling them.',
      },
      {
        when: 'disclosed now:timeOff !conceded',
        text: 'Thank you. Half of it’s mine. I might well slip off and ring them.',
      },
    ],
  },
  sorryNews: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: [],
    examples: [
      'I’m so sorry, Mia',
      'I’m really sorry',
      'I’m sorry it’s not better news',
      'Sorry to disappoint you',
      'I’m sorry this hurts',
      'I’m truly sorry',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'anxious',
        text: [
          'You’re saying sorry. I don’t like that you’re saying sorry.',
          'That’s an apology, and I haven’t had the news yet.',
        ],
      },
      {
        when: 'core !yielded',
        text: [
          'I know you’re sorry. I can’t do ‘it’s fine’ just yet.',
          'You do look sorry. It’d be easier if you didn’t.',
          'I’m sorry too. I wanted it so much.',
        ],
      },
      {
        when: 'afterDisclosure',
        emotion: 'embarrassed',
        text: 'Thanks. I did the announcing all by myself, mind.',
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: ['I know you’re sorry. It does help, honestly.', 'It’s all right. Or it’s going to be.'],
      },
      {
        when: 'conceded',
        emotion: 'relieved',
        text: [
          'You can stop being sorry. You’re putting it right.',
          'It’s forgiven. You gave me a fright, that’s all.',
        ],
      },
      {
        when: 'core now:sorryMisled !yielded|conceded',
        text: 'Thank you for owning that. It helps more than you’d think.',
      },
      {
        when: 'core now:ownDecision !yielded|conceded',
        text: 'So you backed it, and you’re sorry. I believe both.',
      },
    ],
  },
  friendshipMatters: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: [
      '@friendship matter|value|mean|important|still|always|care !#question !separate !decision',
      'i_care_about_you|i_love_you',
    ],
    examples: [
      'Our friendship matters to me',
      'You’re still my friend',
      'I care about you',
      'This doesn’t change anything between us',
      'I don’t want to lose you as a friend',
      'You’re one of my closest friends',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'anxious',
        text: 'You matter to me too. It’s an odd thing to say in a meeting room.',
      },
      {
        when: 'core !yielded',
        text: [
          'You matter to me too. That’s exactly why it hurts this much.',
          'I don’t want to lose us over it. I just can’t feel very chummy this minute.',
          'I needed to hear that, even if I’m scowling.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'We’ll be all right. I might be a bit odd with you for a week.',
          'You’re not getting rid of me over a job.',
          'Good. I’d hate to lose you as well, you soppy article.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'relieved',
        text: ['You’re not losing me. You’re the best friend I’ve got.', 'I know. You’ve just shown it.'],
      },
      {
        when: 'after:askStillFriends yielded',
        emotion: 'warm',
        text: 'Good. That’s the one I was really frightened of.',
      },
    ],
  },
  notPersonal: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: ['not_personal|nothing_personal|not_a_reflection|no_reflection|not_a_verdict|not_a_judgement'],
    examples: [
      'This isn’t a verdict on you',
      'It’s not personal',
      'It doesn’t mean you’re not good enough',
      'It’s no reflection on your ability',
      'I don’t think any less of you',
      'This isn’t about your worth',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'People only say that when it’s about to feel personal.' },
      {
        when: 'core !yielded',
        text: [
          'It feels like it’s about me. It had my name on the form.',
          'My head knows it isn’t a verdict. The rest of me hasn’t had the memo.',
          'I’ll try to hear ‘not yet’. It keeps coming out as ‘not you’.',
        ],
      },
      { when: 'yielded', emotion: 'warm', text: 'I know it’s not about me as a person. Mostly I know.' },
      { when: 'core conceded', emotion: 'relieved', text: 'I can see that now. You’re on my side.' },
    ],
  },
  nothingWrong: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: ['you did_nothing_wrong|did_not_do_anything_wrong'],
    examples: [
      'You did nothing wrong',
      'You didn’t blow the interview',
      'There’s nothing you should have said differently',
      'You didn’t mess up',
      'It’s not your fault',
      'You didn’t let anyone down',
    ],
    lines: [
      'So you don’t think I mucked it up. That’ll save me some three-in-the-mornings.',
      'It’s odd, doing nothing wrong and still feeling told off.',
      {
        when: 'afterCue !disclosed',
        text: 'It’s not the interview I’m kicking myself about. But thank you.',
      },
      { when: 'core conceded', emotion: 'relieved', text: 'Good. Then there’s nothing in the way.' },
    ],
  },
  noShame: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed',
    emotion: 'embarrassed',
    patterns: [
      'not|nothing stupid|foolish|idiot|ashamed|silly|fool|embarrassed you|nothing !#question !be_stupid !be_silly',
    ],
    examples: [
      'You weren’t foolish to hope',
      'There’s nothing to be ashamed of',
      'You’re not an idiot',
      'Anyone would have told their family',
      'It’s natural to get excited',
      'You don’t need to feel embarrassed',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'I feel a prize idiot. It’s nice that you don’t see one.',
          'I was just so excited. I suppose that’s not a crime.',
        ],
      },
      {
        when: '!disclosed',
        text: ['I do feel silly. Sillier than you know.', 'That’s kind. You don’t know the whole of it yet.'],
      },
      { when: 'conceded', emotion: 'relieved', text: 'I feel a lot less silly than I did a minute ago.' },
      {
        when: 'disclosed now:sorryMisled !conceded',
        text: 'Thank you. I feel a bit less of an idiot if some of it’s yours.',
      },
      { when: 'afterCue !disclosed', next: 'none', text: 'That’s kind. You don’t know what I’ve done yet.' },
      { when: 'disclosed after:sayDelayed', text: 'The truth, then. I’ll try to feel it’s nothing to hide.' },
      {
        when: 'core now:promiseNext|now:reconsider|now:giveJob|now:consolationTitle !conceded|offended|yielded',
        text: 'That’s kind. But don’t offer me things just because I’m upset.',
      },
    ],
  },
  thankTrust: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed',
    emotion: 'embarrassed',
    patterns: ['@gratitude|glad telling_me|told_me|sharing|trusting|being_honest|opening_up'],
    examples: [
      'Thank you for telling me',
      'I’m glad you told me',
      'Thanks for being honest',
      'That took courage to say',
      'I appreciate you trusting me',
      'Thanks for opening up',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'You’re who I tell things to. That’s the ridiculous part.',
          'It was going to burst out of me anyway.',
        ],
      },
      { when: '!disclosed', text: 'I’ve never been any good at hiding things from you.' },
      {
        when: 'disclosed now:sorryMisled',
        text: 'It was going to burst out anyway. Thank you for owning your half.',
      },
    ],
  },
  hereForYou: {
    kind: 'acknowledgement',
    emotion: 'guarded',
    patterns: ['here_for_you|door_is_open|door_is_always_open|got_your_back|in_your_corner'],
    examples: [
      'I’m here for you',
      'My door is always open',
      'Call me any time',
      'I’ve got your back',
      'Whatever you need, just ask',
      'You have my support',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'That’s sweet. It’s also what people say at funerals.' },
      {
        when: 'core !yielded',
        text: [
          'I know you’re there. It’s confusing, when you’re also the reason.',
          'That’s kind. I don’t know what to ask you for yet.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: ['Thank you. Expect some very long voice notes.', 'Thanks. I’ll shout when I need you.'],
      },
      {
        when: 'conceded',
        emotion: 'relieved',
        text: 'I know you’re on my side. That’s why I’m not worried now.',
      },
    ],
  },
  rebuildTrust: {
    kind: 'acknowledgement',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'I’ll always be honest with you',
      'I’ll earn your trust back',
      'I’ve never lied to you',
      'I’m telling you the hard part so you can believe the good part',
      'Judge me by what I do',
      'I’d rather be straight with you than kind',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'anxious',
        text: 'I’d want you to be straight with me. You’re making me nervous, though.',
      },
      {
        when: 'core !yielded',
        text: [
          'You are being straight with me, I’ll give you that. It may take me a while to enjoy it.',
          'I do want the truth from you. Even on days like this.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: ['I’d rather have you honest. Keep doing it.', 'I do trust you. It’s just a bit bruised.'],
      },
      { when: 'offended', emotion: 'hurt', text: 'There’s honest, and there’s what you’ve just been.' },
    ],
  },
  privacy: {
    kind: 'acknowledgement',
    emotion: 'relieved',
    patterns: [],
    examples: [
      'Nobody will be told you applied',
      'This stays between us',
      'I won’t tell anyone',
      'Your name won’t be in the announcement',
      'The team doesn’t need to know',
      'I’ll keep that private',
    ],
    lines: [
      'Thank you. I couldn’t stand being the office sad story.',
      'Good. The fewer people being kind at me, the better.',
    ],
  },
};
