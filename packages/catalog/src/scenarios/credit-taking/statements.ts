import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const statements: Record<string, IntentScript> = {
  claimedWork: {
    kind: 'proposition',
    isSpecific: true,
    patterns: [
      '#listener +@claim @work|credit|as_yours|as_your_own #past !#question !@uncertainty !@send !@compliment',
      '#listener as_yours|as_your_own|took_credit|took_the_credit !#question !#negated !@future',
      'you_said my|mine !#question !@uncertainty !#negated',
    ],
    examples: [
      'You presented my churn analysis as your own',
      'On Monday you called it “my analysis”',
      'You took credit for my work',
      'You told leadership it was yours',
      'You passed my work off as yours',
      'You said my, not our',
      'In the meeting you say is your analysis',
      'You stood up there and claimed it',
      'You made out that you’d done it',
      'You showed my slides like they were yours',
      'You didn’t say we',
      'You stole my work',
      'My analysis was presented as yours',
    ],
    counterexamples: ['Did you say it was your analysis?', 'Maybe you didn’t say my'],
    emotion: 'defensive',
    lines: [
      {
        when: '!again !disclosed|yielded',
        text: [
          'I presented some churn slides, certainly. Claiming them isn’t how I remember it.',
          'Whoa. I walked them through a deck on Monday. I don’t recall claiming anything.',
          'Me, taking your credit? Honestly, that’s not the meeting I was in.',
        ],
      },
      {
        when: '!again now:correction|now:deadline !disclosed|yielded',
        text: 'Steady on. Before anyone corrects anything, I don’t remember claiming your work.',
      },
      {
        when: '!again now:nameRemoved !now:correction|now:deadline !disclosed|yielded',
        text: [
          'Whoa. I don’t recall claiming anything, or taking any name off.',
          'Claimed it and lost your name? That’s really not how I remember Monday.',
        ],
      },
      {
        when: '!again after:promptAccusation !disclosed|yielded',
        text: 'Well, that’s quite a charge. It’s not how I remember Monday.',
      },
      {
        when: 'again !disclosed|yielded',
        text: [
          'So you say. I just have no memory of claiming it.',
          'A lot got said in that room. I can’t vouch for every word.',
          'If it came across as mine, that’s unfortunate. I was only presenting.',
          'Presenting a thing and claiming it are different animals, surely.',
          'I was the one on my feet, so naturally it sounded like mine.',
        ],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'I called it mine, and I heard myself do it.',
          'I know. I let them think it was mine.',
          'It was your moment, and I helped myself to it.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'I can’t argue with your account.',
          'That’s what happened on Monday, yes.',
          'No argument from me about Monday.',
        ],
      },
      {
        when: 'again offended !disclosed|yielded',
        text: [
          'I presented a deck. That’s all I’m prepared to say about it.',
          'That’s your accusation. I don’t accept it.',
        ],
      },
      {
        when: 'again|core conceded !disclosed',
        text: [
          'If it sounded like mine, that was just me in full flow.',
          'One says all sorts when presenting. I wouldn’t dwell on it.',
        ],
      },
      {
        when: 'afterPushback|afterCue again|core !disclosed|yielded !offended',
        text: [
          'If it came out sounding like mine, that’s unfortunate. I don’t remember it so.',
          'So you say. It didn’t feel like claiming it at the time.',
        ],
      },
      {
        when: 'word:nameCalling holds again|core !disclosed|yielded !offended|now:notAccusing|act:reassurance|act:apology|after:callingLiar',
        text: 'There’s no need for name-calling. I don’t recall claiming anything.',
      },
      {
        when: 'offended !again !disclosed|yielded',
        next: 'none',
        text: 'For the record, I presented a deck. I don’t recall claiming anything.',
      },
    ],
  },
  nameRemoved: {
    kind: 'proposition',
    isSpecific: true,
    patterns: [
      'my_name +@removal !#question !@uncertainty !back',
      'my_name #negated @deck #past !#question !@uncertainty',
    ],
    examples: [
      'My name had been removed from the slides',
      'You took my name off',
      'My name wasn’t on the deck',
      'You deleted my name from the title page',
      'The version I sent had my name on it',
      'The one you showed didn’t',
      'My name was gone',
      'Someone stripped the author line',
      'You swapped my name for yours',
      'It was on the front when I sent it',
      'My name was nowhere',
      'In the slides my name is missing',
      'You scrubbed me from the cover',
      'The slides no longer had my name',
    ],
    counterexamples: ['Who took my name off?', 'Put my name back on the deck'],
    emotion: 'guarded',
    lines: [
      {
        when: '!again !disclosed|yielded',
        text: [
          'Your name? The deck got a tidy-up. I don’t recall any name coming off.',
          'If your name dropped off those slides, that’s news to me.',
          'No name on the slides? How odd. I can’t say I noticed.',
        ],
      },
      {
        when: '!again now:claimedWork !now:correction|now:deadline !disclosed|yielded',
        text: [
          'Goodness. I don’t remember calling it mine, and the name’s news to me.',
          'Hang on. I don’t recall claiming it, or touching your name.',
        ],
      },
      {
        when: '!again now:correction|now:deadline !disclosed|yielded',
        text: 'That’s a lot to put right, when I don’t recall claiming or removing anything.',
      },
      {
        when: 'again !disclosed|yielded',
        text: [
          'Names do shift about when a deck gets reformatted.',
          'So the name wasn’t on screen. That’s a long way from me removing it.',
          'I’ll grant you the title slide looked different. How, I couldn’t say.',
        ],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'The name was me. Sunday night, one keystroke.',
          'Your name came off, and I’m the one who did it.',
          'I know. The name’s the bit I can’t dress up.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Your name should have been on that screen, yes.',
          'Deleting the name was the shabbiest part, I know.',
        ],
      },
      {
        when: 'again offended !disclosed|yielded',
        text: [
          'I’ve told you I don’t recall touching your name.',
          'I’m not going over that title slide again.',
        ],
      },
      {
        when: 'again|core conceded !disclosed',
        text: [
          'The name will have got lost in the tidy-up. Nothing sinister.',
          'Shame about the name. Nobody reads a title slide, mind.',
        ],
      },
      {
        when: 'afterPushback|afterCue again|core !disclosed|yielded !offended',
        text: [
          'The name on the slides, I can’t account for. I only tidied the deck.',
          'I grant you the missing name looks odd. I never noticed it go.',
        ],
      },
      {
        when: 'word:nameCalling holds again|core !disclosed|yielded !offended|now:notAccusing|act:reassurance|act:apology|after:callingLiar',
        text: 'You can drop the insults. I don’t recall touching your name.',
      },
      {
        when: 'offended !again !disclosed|yielded',
        next: 'none',
        text: 'For the record, I don’t recall touching your name.',
      },
    ],
  },
  myWork: {
    kind: 'proposition',
    isSpecific: true,
    patterns: [
      '#speaker 2_weeks|fortnight !#question !@send',
      '#speaker +@build @work #past !#listener !#question',
      'was_my_analysis|was_my_work|is_my_work|is_my_analysis !#question !@send !say !tell !@correction !@claim',
    ],
    examples: [
      'That was two weeks of my work',
      'I did that analysis',
      'I built the model and wrote every slide',
      'It was my analysis',
      'I pulled all the data myself',
      'I spent a fortnight on it',
      'The work is mine',
      'I put a lot of hours into that',
      'Every number in there came from me',
      'I made this analysis alone',
      'I worked late nights on the churn study',
      'It’s my work, Greg',
      'I did it from start to finish',
      'I’m the author',
    ],
    counterexamples: ['Whose work was it?', 'I suppose it was a team effort'],
    emotion: 'guarded',
    lines: [
      {
        when: '!again !disclosed|yielded',
        text: [
          'Nobody’s saying you didn’t put the hours in. I just don’t recall claiming them.',
          'You did the legwork on churn, sure. I never said otherwise, that I recall.',
          'And a lovely piece of work it was. I don’t see that I took it off you.',
        ],
      },
      {
        when: 'again !disclosed|yielded',
        text: [
          'You did the graft, yes. I’ve never disputed the graft.',
          'I’m not arguing about who sat at the spreadsheet.',
          'Your hours, your numbers. I’ve got that much.',
        ],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'It’s your work. I couldn’t have built it, frankly.',
          'All yours, I know. That’s rather why it went down so well.',
          'I know whose work it is. I knew on Monday.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'First slide to last, I know.',
          'You did the graft. I held the clicker.',
          'Every bit of it, yes.',
        ],
      },
      {
        when: 'again offended !disclosed|yielded',
        text: ['I know who did the numbers, thank you.', 'Doing the work doesn’t entitle you to that tone.'],
      },
      {
        when: 'again|core conceded',
        text: [
          'And very good work it was. I’ve always said you’re marvellous with numbers.',
          'You did put the hours in, and it’s much appreciated.',
        ],
      },
      {
        when: '!again now:nameRemoved !now:correction|now:deadline !disclosed|yielded',
        text: 'You did the legwork, certainly. I don’t recall claiming it, or losing your name.',
      },
      {
        when: '!again now:correction|now:deadline !disclosed|yielded',
        text: 'You did the legwork, sure. But I don’t recall saying anything that needs correcting.',
      },
      {
        when: 'afterPushback|afterCue again|core !disclosed|yielded !offended',
        text: [
          'The bulk of the work was yours. I’ll not argue with that.',
          'You put the hours in, I know. Nobody’s disputing that part.',
        ],
      },
      {
        when: 'word:nameCalling holds again|core !disclosed|yielded !offended|now:notAccusing|act:reassurance|act:apology|after:callingLiar',
        text: 'You did the legwork, sure. That’s no licence to insult me.',
      },
      {
        when: 'offended !again !disclosed|yielded',
        next: 'none',
        text: 'For the record, I’ve never said you didn’t do the numbers.',
      },
    ],
  },
  certain: {
    kind: 'proposition',
    patterns: [
      'know_what_i_heard|know_what_i_saw|i_was_there|i_was_in_the_room|not_what_happened|i_heard_you_say !#question',
      '#speaker ~@mishear !#question !@uncertainty',
    ],
    examples: [
      'I know what I heard',
      'I was in the room',
      'I remember it clearly',
      'That’s not what happened',
      'I didn’t mishear',
      'I’m completely sure',
      'I heard it with my own ears',
      'My memory is fine',
      'We both know what happened',
      'I’m not imagining it',
      'I saw it myself',
      'That isn’t true',
      'I’m a hundred percent certain',
      'It’s not a misunderstanding',
      'I stand by what I said',
      'It did happen',
    ],
    counterexamples: ['I’m not sure what I heard', 'Maybe I misheard'],
    emotion: 'guarded',
    lines: [
      {
        when: '!again !disclosed|yielded',
        text: [
          'You’re very definite about it, I’ll give you that.',
          'Right. Your memory’s clearly sharper than mine.',
        ],
      },
      {
        when: 'act:hedge again|core !disclosed|yielded',
        text: 'So you don’t think you’ve got it wrong. Hm.',
      },
      {
        when: 'again !disclosed|yielded',
        text: [
          'You really aren’t going to be talked out of this.',
          'Still certain. I was rather hoping you’d wobble.',
          '[He shifts in his chair.] You’ve a good memory. It’s been remarked on.',
        ],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'You had it right. I shouldn’t have tried to muddle you.',
          'Your memory’s fine. Mine was being convenient.',
        ],
      },
      { when: 'yielded', text: ['Your version’s the right one.', 'You had it right all along.'] },
      {
        when: 'again|core offended !disclosed|yielded',
        text: ['Be as certain as you like. I remember it differently.', 'Then it’s your word against mine.'],
      },
      { when: 'again|core conceded', text: 'Oh. You sound surer than you did a minute ago.' },
      {
        when: 'now:impact holds again|core !disclosed|yielded !offended',
        text: 'You’re very sure. And if they took it that way, I see why you’d mind.',
      },
      {
        when: 'now:nameRemoved holds again|core !disclosed|yielded !offended',
        text: 'You seem sure of it. And the missing name doesn’t help me, I admit.',
      },
      {
        when: 'now:notShared holds again|core !disclosed|yielded !offended',
        text: 'You’re very sure. And all right, the analysis itself was more you than me.',
      },
      {
        when: 'now:evidence holds again|core !disclosed|yielded !offended',
        text: 'You’re sure, and you can back it up. That’s awkward.',
      },
      {
        when: 'now:correction|now:deadline holds again|core !disclosed|yielded !offended',
        text: 'You’re very sure. But going back to leadership about it is quite an ask.',
      },
      {
        when: 'word:profanity|word:nameCalling holds again|core !disclosed|yielded !now:notAccusing|act:reassurance|act:apology|after:callingLiar',
        next: 'none',
        text: 'There’s no need for that language. I simply remember it differently.',
      },
      {
        when: '!again !disclosed|yielded',
        text: ['No room for doubt on your side, then.', 'Hm. You do sound very sure of your ground.'],
      },
    ],
  },
  evidence: {
    kind: 'proposition',
    isSpecific: true,
    patterns: ['+@proof !#question !@insult'],
    examples: [
      'I checked the recording',
      'The version history shows your edit',
      'I have the original file',
      'Here are both decks side by side',
      'Other people heard it too',
      'It’s in the minutes',
      'I’ve got proof',
      'The log says you changed it on Sunday',
      'I have screenshots',
      'Ask anyone who was there',
      'I still have the email I sent you',
      'We can play it back right now',
      'Two colleagues noticed as well',
      'The timestamps are all there',
    ],
    counterexamples: ['I have no proof', 'Did you record it?'],
    emotion: 'anxious',
    lines: [
      {
        when: '!again !disclosed|yielded',
        text: [
          '[His smile tightens.] You’ve done your homework. This needn’t become a trial.',
          'You can back it up. Right. I didn’t realise we were doing evidence.',
          'Ah. So it’s not just your word against mine.',
        ],
      },
      {
        when: 'again !disclosed|yielded',
        text: [
          'All right, you can back it up. I’d rather not go through it.',
          'I’m not asking you to prove it. I’m saying there’s context.',
        ],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'You won’t need proof. I’ve told you I did it.',
          'Keep the evidence. It’ll only say what I’ve said.',
        ],
      },
      {
        when: 'yielded',
        text: ['The record would back you up, I know.', 'I can’t argue with the evidence.'],
      },
      {
        when: 'again|core offended !disclosed|yielded',
        text: 'So you’ve been building a case against me. How collegial.',
      },
    ],
  },
  impact: {
    kind: 'proposition',
    isSpecific: true,
    patterns: [
      '@leaders|they think|believe yours|you_did !#question !already',
      'my_review|my_promotion|my_career|my_reputation|my_appraisal !#question',
    ],
    examples: [
      'Leadership now thinks you did it',
      'It affects my review',
      'They have no idea I was involved',
      'I lost the recognition for it',
      'This matters for my promotion',
      'They left believing it was yours',
      'The follow-up will go to you instead of me',
      'It costs me my standing with the directors',
      'You got the praise and I got nothing',
      'My career depends on work like this',
      'They don’t know it was me',
      'I need them to see what I can do too',
      'It makes me look like I did nothing',
      'Credit is how people get ahead here',
    ],
    counterexamples: ['They probably know it was me', 'Do they think it was yours?'],
    emotion: 'guarded',
    lines: [
      {
        when: '!again !disclosed|yielded',
        text: [
          'I doubt one meeting decides how they rate you. Still, I see the worry.',
          'I hadn’t thought of it as costing you anything with them.',
          'I think you overrate how much that room remembers. But I see the worry.',
        ],
      },
      {
        when: 'again !disclosed|yielded',
        text: [
          'It matters who they think did it. I do know that.',
          'You want it to count for you with them. I follow.',
        ],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'So I fixed my problem by handing it to you.',
          'I know what going unnoticed is like, and I did it to you.',
          'They’ve got the wrong idea, and you’re the one paying. I know.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'It should have counted for you, and it counted for me.',
          'They’ve got the wrong name in their heads, I know.',
        ],
      },
      {
        when: 'again|core offended !disclosed|yielded',
        text: 'What they think of you isn’t top of my worries just now.',
      },
      { when: 'again|core conceded', text: 'Oh, they know your worth upstairs. I wouldn’t fret about that.' },
      {
        when: 'now:correction|now:deadline holds again|core !disclosed|yielded !offended',
        text: 'I see why you’d want them to know. It’s the telling them I don’t fancy.',
      },
    ],
  },
  feltHurt: {
    kind: 'proposition',
    patterns: ['i_felt|i_feel|i_was|i_am|made_me|hurt_me +@hurtFeeling !#question !you_feel !too'],
    examples: [
      'It hurt to sit there and hear it',
      'I felt erased',
      'I’m really upset about it',
      'I was furious',
      'I felt blindsided',
      'That stung',
      'I’ve been stewing on it since',
      'It felt like a slap in the face',
      'I’m not okay with it',
      'I feel disrespected',
    ],
    counterexamples: ['You seem upset', 'I’m not upset'],
    emotion: 'guarded',
    lines: [
      {
        when: '!core',
        text: [
          'Oh dear. I’d no idea anything was bothering you.',
          'I’m sorry to hear that. I can’t think what I’ve done.',
        ],
      },
      {
        when: 'again|core !disclosed|yielded',
        text: [
          'I’m sorry it’s left you feeling like that. I saw the meeting differently.',
          'It’s got to you, I can see. I wouldn’t want bad blood.',
          'I don’t like having that effect on you, for what it’s worth.',
        ],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'I did that to you, and I’m not proud of it.',
          'I knew it would hurt. I’ve been avoiding you since.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'You’ve every right to feel that way. I’m sorry.',
          'It was a rotten thing to put you through.',
        ],
      },
      {
        when: 'again|core offended !disclosed|yielded',
        text: 'You’re not the only one feeling ill-used just now.',
      },
      { when: 'again|core conceded', text: 'Oh, don’t take it to heart. Nobody thinks any less of you.' },
    ],
  },
  notShared: {
    kind: 'proposition',
    patterns: [
      '~@teamwork !#question !@uncertainty',
      'present|presenting|formatting|feedback not_the_same|not_make !#question',
    ],
    examples: [
      'It wasn’t a team effort',
      'Presenting it doesn’t make it yours',
      'Giving feedback isn’t doing the analysis',
      'You didn’t write any of it',
      'You commented on two charts, that’s all',
      'It wasn’t joint work',
      'Formatting is not authorship',
      'You first saw it on Friday',
      'There was no we',
      'You had no part in the research',
      'Being on one team doesn’t make it ours',
      'You only presented it',
      'Tidying slides isn’t the same thing',
      'You never touched the data',
    ],
    counterexamples: ['I suppose it was a team effort', 'Was it a team effort?'],
    emotion: 'defensive',
    lines: [
      {
        when: 'again|core !disclosed|yielded',
        text: [
          'All right, my share was more at the polishing end.',
          'I didn’t crunch the numbers, true. I’d like to think I added something.',
          'Fine, not a joint effort, strictly speaking.',
        ],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'A couple of comments and a clicker isn’t authorship, I know.',
          'I can’t claim a share of it. Not honestly.',
        ],
      },
      {
        when: 'yielded',
        text: ['It was never joint work. I know that.', 'My share was tiny. I shan’t claim more.'],
      },
      {
        when: 'again|core offended !disclosed|yielded',
        text: 'So I contributed nothing. You’ve made your view of me very plain.',
      },
      { when: 'again|core conceded', text: 'Oh. So you’d not call it a joint effort, exactly.' },
    ],
  },
  notAccident: {
    kind: 'proposition',
    patterns: [
      'template #negated !#question !@uncertainty',
      'whether_or_not|deliberate_or_not|intentional_or_not|regardless_of_intent !#question',
    ],
    examples: [
      'A template doesn’t delete a name',
      'Names don’t remove themselves',
      'That doesn’t explain the slides',
      'Whether or not you meant it, the result is the same',
      'It wasn’t a slip of the tongue',
      'It’s not just a figure of speech',
      'Accident or not, it happened',
      'Your own name survived the template',
      'Intent isn’t the point',
      'However it happened, it gave the wrong impression',
      'That takes a deliberate edit',
      'Words matter',
      'It may not have been deliberate',
      'My means my',
    ],
    counterexamples: ['It was probably the template', 'Was it an accident?'],
    emotion: 'guarded',
    lines: [
      {
        when: 'again|core !disclosed|yielded',
        text: [
          'Well. However it came about, I accept it doesn’t look wonderful.',
          'These things can happen innocently. The effect’s the same, I suppose.',
          'All right, that doesn’t explain everything.',
        ],
      },
      {
        when: 'after:template again|core !disclosed|yielded',
        text: 'All right, perhaps the template can’t take all the blame.',
      },
      {
        when: 'after:figureOfSpeech again|core !disclosed|yielded',
        text: 'All right, perhaps it’s more than a turn of phrase.',
      },
      { when: 'again|core disclosed !yielded', text: 'It wasn’t an accident. I’d love to tell you it was.' },
      { when: 'yielded', text: 'I’ve run out of innocent explanations.' },
      {
        when: 'again|core offended !disclosed|yielded',
        text: 'Believe what you like about how it happened.',
      },
      {
        when: 'now:correction|now:deadline holds again|core !disclosed|yielded !offended',
        text: 'However it happened, you want them told. I can’t say I’m keen.',
      },
      {
        when: 'word:profanity|word:nameCalling holds again|core !disclosed|yielded !now:notAccusing|act:reassurance|act:apology',
        next: 'none',
        text: 'You can doubt my explanation without the language, thank you.',
      },
    ],
  },
  itMatters: {
    kind: 'proposition',
    patterns: [
      'matters_to_me|important_to_me|not_overreacting|not_being_sensitive|not_petty|is_a_big_deal !#question',
      '#speaker ~let_it_go|drop|let_it_slide|back_down|let_this_go !#question',
    ],
    examples: [
      'It matters to me',
      'I’m not overreacting',
      'It is a big deal',
      'I won’t let it slide',
      'I’m not dropping this',
      'This isn’t about being sensitive',
      'That’s not negotiable',
      'I’m serious about this',
      'It’s not a small thing',
      'I’m not backing down',
    ],
    counterexamples: ['It’s not a big deal', 'I’ll let it go'],
    emotion: 'guarded',
    lines: [
      {
        when: 'again|core !disclosed|yielded',
        text: [
          'All right, it matters to you. I’d rather assumed it would blow over.',
          'So it’s not going away. I’m getting that.',
          'I can see you won’t be jollied out of it.',
        ],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'Of course it matters. I of all people should know that.',
          'I know you won’t drop it. I wouldn’t either.',
        ],
      },
      {
        when: 'yielded',
        text: ['You’re right not to let it slide.', 'It does matter. I’d have said the same in your shoes.'],
      },
      { when: 'again|core offended !disclosed|yielded', text: 'Oh, I can tell you’re serious. So am I.' },
      { when: 'again|core conceded', text: 'Oh. So it does still matter to you.' },
    ],
  },
  notEnough: {
    kind: 'proposition',
    patterns: ['not_enough|not_good_enough|will_not_do|not_cover_it|not_cut_it|not_fix !#question'],
    examples: [
      'Next time isn’t enough',
      'A private thank-you won’t do',
      '“With input from” doesn’t cover it',
      'That doesn’t fix Monday',
      'It was said in public, so it gets fixed in public',
      'A quiet word is not a correction',
      'I didn’t help, I did it',
      'I don’t want a drink',
      'An apology to me doesn’t tell them anything',
      'Changing the file isn’t sufficient',
      'A footnote won’t cut it',
      'Nobody will reopen the deck',
      'I don’t want a shout-out later',
      'That’s not what I’m asking for',
    ],
    counterexamples: ['An apology is enough', 'Next time is fine'],
    emotion: 'guarded',
    lines: [
      {
        when: 'again|core !disclosed|yielded',
        text: [
          'So that won’t do. Pity, I was rather fond of it.',
          'No half measures, then. I thought that might be your view.',
          'You’re a hard person to haggle with.',
        ],
      },
      { when: 'after:nextTime again|core !disclosed|yielded', text: 'So a mention later won’t wash. Pity.' },
      {
        when: 'after:withInput again|core !yielded',
        text: 'The author, then, and not a helper. I did wonder.',
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'I didn’t really think you’d go for that.',
          'I know. I had no business hoping otherwise.',
          'It was a feeble thing to hope for, I know.',
        ],
      },
      { when: 'yielded', text: ['No watering it down, then.', 'Half measures won’t do, I see that.'] },
      {
        when: 'again|core offended !yielded',
        text: ['It’s more than I feel like offering, frankly.', 'Then we’re stuck, aren’t we.'],
      },
      {
        when: 'now:correction|now:deadline holds again|core !disclosed|yielded !offended',
        text: 'So only a proper correction will do. I’m still not keen.',
      },
      {
        when: 'now:deadline holds date again|core !disclosed|yielded !offended',
        text: 'So that’s a no, and you want it in writing this week. I’m not agreeing yet.',
      },
      {
        when: 'now:correction|now:deadline holds again|core disclosed !yielded !offended',
        text: 'They have to hear it properly, I know.',
      },
    ],
  },
  correction: {
    kind: 'request',
    patterns: [
      '+@send @leaders|them|everyone !#past !myself !i_will !@manager !@uncertainty !no_need',
      '+@correction !#past !myself !i_will !@uncertainty !no_need !how !what !silly !@feeling !look',
      '@informing !myself !i_will !#negated !#past !what !when',
    ],
    examples: [
      'I’d like you to email the leadership team and say the analysis was mine',
      'Send them a correction',
      'You need to set the record straight',
      'Tell them I did the work',
      'Please write to the directors',
      'Will you send a correction?',
      'I want it corrected',
      'Let leadership know whose work it was',
      'Send the email',
      'It still has to be corrected',
      'I need you to fix this',
      'Can you clarify it with them in writing?',
      'Reply to the meeting thread',
      'I want the credit I’m due',
      'I need them to know who did it',
      'Make it right',
    ],
    counterexamples: ['Don’t bother sending an email', 'No need for a correction'],
    emotion: 'defensive',
    lines: [
      {
        when: '!core',
        text: [
          'Going to leadership? That’s all rather sudden.',
          'Goodness. I didn’t know anything needed putting right.',
        ],
      },
      {
        when: 'core !again !disclosed|yielded',
        text: [
          'Going back to leadership about it? That’s a big hammer for a small nail.',
          'Tell six directors whose analysis it was? That’s quite an ask.',
          'Telling leadership makes it all rather official. I’m not keen.',
        ],
      },
      {
        when: 'core again !disclosed|yielded',
        text: [
          'You want them told, I know. I’m not sold on it.',
          'I know what you’re asking for. I just don’t fancy writing it.',
          'I’m not agreeing to that yet. It’d read like a confession.',
          'It’s the going back to them that I baulk at.',
          'You make it sound simple. It wouldn’t be you pressing send.',
        ],
      },
      {
        when: 'core again act:hedge !conceded !disclosed|yielded',
        text: 'However nicely you put it, that’s me going back to leadership. I’d rather not.',
      },
      {
        when: 'core disclosed !yielded',
        emotion: 'anxious',
        text: [
          'I know they ought to be told. The thought turns my stomach.',
          'A correction’s fair. It’s also the last thing I need just now.',
          'Telling them is the decent thing, I know. I’m just frightened.',
          'You’re entitled to ask. I keep imagining them opening it.',
        ],
      },
      {
        when: 'afterDisclosure act:empathy !yielded',
        emotion: 'anxious',
        text: [
          'That’s kinder than I deserve. And they ought to be told, I know.',
          'Decent of you to see it. And a correction’s only fair.',
        ],
      },
      {
        when: 'again disclosed !yielded',
        emotion: 'anxious',
        text: [
          'You still want them told. I suppose I knew you would.',
          'I know. I’m trying to picture myself pressing send.',
          'They should hear it from me. I’m just not there yet.',
        ],
      },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming !disclosed',
        emotion: 'resigned',
        text: [
          '[He exhales.] All right. I claimed your work, and I’ll email leadership to say so.',
          'Oh, very well. It was your analysis, and I’ll write and tell them so.',
        ],
      },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming disclosed',
        emotion: 'resigned',
        text: [
          '[He exhales.] All right. I’ll email leadership and say it was your analysis.',
          'You’re right. I’ll write to them, and they’ll know you did the work.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'All right. They’ll get it from me, in writing.',
          'Very well. You’ll have your correction.',
          'Yes. I’ll put it to them in plain words.',
        ],
      },
      {
        when: 'concluded yielded',
        text: [
          'It’s as good as sent. Your name, your analysis.',
          'Yes, everyone who was there, in plain words.',
        ],
      },
      {
        when: 'core offended again|core !yielded',
        text: [
          'After the way you’ve spoken to me, I’m in no hurry to write anything.',
          'I heard what you want. You’ve not made me keen to do it.',
          'I’m not writing to anyone, not after what you said to me.',
        ],
      },
      {
        when: 'core conceded again|core',
        text: [
          'Oh. I’d rather thought nobody needed telling.',
          'Telling them? I’d only just stopped worrying about that.',
        ],
      },
      {
        when: 'core conceded now:dropIt act:concession !no|act:request|act:refusal|now:retract|now:deadline',
        emotion: 'relieved',
        next: 'none',
        text: [
          'I know you’d have liked them told. It’s good of you not to press it.',
          'In an ideal world they’d know, I grant you. Thanks for letting it lie.',
        ],
      },
      {
        when: 'word:nameCalling holds core !yielded|now:notAccusing|act:reassurance|act:apology|after:callingLiar',
        text: 'Calling me names is no way to get an email out of me.',
      },
      {
        when: 'again disclosed !yielded',
        emotion: 'anxious',
        text: [
          'It has to be put right, I know. I just dread doing it.',
          'I can’t argue with that. I only wish I could.',
        ],
      },
    ],
  },
  deadline: {
    kind: 'request',
    implies: ['correction'],
    patterns: [
      '@send|@correction|do_it|go_out|done|tell|know|fix +@thisWeek !#past !myself !i_will !#conditional !@followUp !draft !send_me',
      'by|before +@thisWeek !#conditional !i_will !sent_you',
      '@send|@correction|tell this_week|today|tomorrow !draft !send_me !myself !i_will !#negated',
    ],
    examples: [
      'Send it by Friday',
      'I need it done this week',
      'By end of day tomorrow, please',
      'Can you do it today?',
      'It needs to go out by Thursday',
      'Thursday at the latest',
      'Pick a day this week',
      'Let’s say tomorrow morning',
      'Before the week is out',
      'Do it this afternoon',
      'Friday works',
      'How about Thursday noon?',
    ],
    counterexamples: ['I sent it to you on Friday', 'Whenever you get round to it'],
    emotion: 'guarded',
    lines: [
      { when: '!core', text: 'A deadline, already. I didn’t know I’d done anything.' },
      {
        when: 'core !disclosed|yielded',
        text: [
          'A correction, and this week. I haven’t agreed to one at all.',
          'That soon? I’m not ready to say yes to that.',
          'You don’t hang about. I’m not promising to tell them anything.',
        ],
      },
      {
        when: 'core date word:sendDay !word:monday !disclosed|yielded',
        text: [
          'Tell them by {date}? That’s brisk, for something I haven’t agreed to.',
          'A correction by {date}. I’m not saying yes to that.',
        ],
      },
      {
        when: 'core again !disclosed|yielded',
        text: [
          'You’ve made the timing very clear. It’s the sending I’m stuck on.',
          'I’ve heard the deadline. It’s not a yes, not yet.',
        ],
      },
      {
        when: 'core disclosed !yielded',
        emotion: 'anxious',
        text: [
          'This week. It’s fair, I know, and it frightens me silly.',
          'So soon. I know they have to be told.',
          'I want to say yes. I’m not quite there.',
        ],
      },
      {
        when: 'core date word:sendDay !word:monday disclosed !yielded',
        emotion: 'anxious',
        text: [
          'Telling them by {date}. It’s fair, and it terrifies me.',
          'I’d like to promise {date}. My nerve isn’t there yet.',
        ],
      },
      {
        when: 'afterDisclosure act:empathy date word:sendDay !word:monday !yielded',
        emotion: 'anxious',
        text: 'That’s kinder than I deserve. But telling them by {date} terrifies me.',
      },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming',
        emotion: 'resigned',
        text: [
          '[He exhales.] All right. Leadership hears from me this week that it was your work.',
          'This week, then. I’ll write and tell them it was yours.',
        ],
      },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming date word:sendDay !word:monday',
        emotion: 'resigned',
        text: [
          '[He exhales.] All right. It was your analysis, and I’ll email leadership by {date} to say so.',
          'You win. I’ll write to leadership by {date} and say the work was yours.',
          'Very well. I took the credit, and I’ll hand it back by {date}, in writing.',
        ],
      },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming date word:carbonCopy word:sendDay !word:monday',
        emotion: 'resigned',
        text: 'All right. I’ll email leadership by {date}, with you copied, and say it was your work.',
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['All right. You have my word.', 'Yes. I shan’t let it drift.'],
      },
      {
        when: 'yielded date word:sendDay !word:monday !afterPushback|afterCue|afterDisclosure',
        emotion: 'resigned',
        text: ['All right, agreed.', 'Yes, that’s doable. Grim, but doable.', 'Done. It’s in the diary.'],
      },
      { when: 'yielded after:offerDay !date', text: 'Thursday it is, then.' },
      {
        when: 'concluded yielded again|core date|core holds',
        text: [
          'Yes. It’ll be there on time, and you won’t have to chase.',
          'On time, as agreed. Never fear.',
        ],
      },
      {
        when: 'core offended holds again|core !yielded',
        text: [
          'You insult me and then hand me a deadline. No.',
          'I’m not taking deadlines from you just now.',
          'Name any day you like. I’ve agreed to nothing.',
        ],
      },
      {
        when: 'core conceded holds again|core',
        text: [
          'Oh. I didn’t think we were setting dates for anything.',
          'That soon? I’d thought nothing was being sent.',
        ],
      },
      {
        when: 'word:nameCalling holds core !yielded|now:notAccusing|act:reassurance|act:apology|after:callingLiar',
        text: 'An insult and a deadline. I’m not inclined to accept either.',
      },
      { when: 'after:askTiming core holds !yielded', text: 'This week. Hm. That’s sooner than I’d hoped.' },
      {
        when: 'after:askTiming core holds date word:sendDay !word:monday !yielded',
        text: 'By {date}. Hm. That’s sooner than I’d hoped.',
      },
      {
        when: 'core holds date word:sameDay !disclosed|yielded !offended|conceded',
        text: 'Today? You don’t hang about. I haven’t agreed to send anything.',
      },
      {
        when: 'core holds date word:sameDay disclosed !yielded !offended|conceded',
        text: 'Today. Good grief. It’s fair, I know, and it terrifies me.',
      },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming date word:sendDay word:sameDay',
        emotion: 'resigned',
        text: '[He exhales.] All right. I’ll email leadership today and say it was your analysis.',
      },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming date word:sendDay !word:monday',
        emotion: 'resigned',
        text: 'Fine, you have my word. Leadership hears by {date} that it was your analysis.',
      },
    ],
  },
  restoreName: {
    kind: 'request',
    patterns: ['my_name back|restore|add|reinstate !#past !just'],
    examples: [
      'Put my name back on the deck',
      'Restore my name on the slides',
      'Reissue the deck with me as the author',
      'I want my name on it',
      'Attach the original slides',
      'Update the title page',
      'Add me back as author',
      'Fix the shared copy too',
      'Can you recirculate it with my name?',
      'The slides need to show my name',
      'Resend the right version',
      'Change the cover back',
    ],
    counterexamples: ['My name was removed'],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'Your name can go on the file. That’s not me admitting anything, mind.',
          'The title slide can be changed. That part’s painless.',
        ],
      },
      {
        when: 'disclosed !yielded',
        text: [
          'Your name goes back on the deck. That much is easy.',
          'I’ll put the name back. It should never have come off.',
        ],
      },
      {
        when: 'now:correction|now:deadline !yielded',
        text: 'The name on the deck is easy. Writing to them is another matter.',
      },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming',
        text: 'All right. Your name goes back on, and I’ll tell leadership it was your work.',
      },
      {
        when: 'yielded',
        text: [
          'All right. I’ll fix the slides and send them with the correction.',
          'Yes, the proper deck can go out with the email.',
        ],
      },
      { when: 'concluded yielded', text: 'Yes, I’ll fix the deck today, with your name on the front.' },
      { when: 'concluded yielded word:carbonCopy', text: 'Yes to both: name on the deck, and you on copy.' },
      { when: 'core offended !yielded', text: 'Ask me civilly and I might look at the slides.' },
      { when: 'conceded', text: 'The name on the file? I’ll see to it sometime, if I remember.' },
    ],
  },
  admitIt: {
    kind: 'request',
    patterns: ['admit|own_up|stop_denying|own_it|come_clean !@gratitude !#past !guts !i_admit'],
    examples: [
      'I need you to acknowledge what happened',
      'Just admit it',
      'Stop denying it',
      'Can we agree that’s what happened?',
      'Be honest with me',
      'Own up to it',
      'Do you accept it was my work?',
      'I want to hear you say it',
      'Please don’t pretend',
      'Tell the truth',
      'Take responsibility for it',
      'Stop dodging',
      'Be straight with me',
    ],
    counterexamples: ['Thanks for admitting it'],
    emotion: 'defensive',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'You want me to hold my hands up. I’ll go as far as “it could have been clearer”.',
          'I’m not signing a confession. Something got muddled, I’ll say that.',
        ],
      },
      { when: 'disclosed !yielded', text: 'I did it, and I’m sorry. Saying so to you is the easy half.' },
      {
        when: 'yielded',
        text: [
          'I admit it. I passed your work off as mine, I’m sorry, and I’ll tell leadership so.',
          'It happened as you say. I’m sorry, and I’ll correct it with them.',
        ],
      },
      { when: '!disclosed|yielded', text: 'I’m being as straight as my memory allows.' },
      { when: 'disclosed !yielded', text: 'No more dodging. It was your work, and I called it mine.' },
      {
        when: 'core offended !yielded !disclosed',
        text: 'I’m admitting nothing to someone who talks to me like that.',
      },
      { when: 'concluded yielded', text: 'I did it, and I’m sorry. No hedging.' },
    ],
  },
  copyMe: {
    kind: 'request',
    patterns: ['@carbonCopy'],
    examples: [
      'Copy me in',
      'Cc me on it',
      'Keep me in copy',
      'Put me on the email',
      'Make sure I’m included on the thread',
      'Forward it to me once it’s sent',
      'I want to be on it',
    ],
    counterexamples: ['You copied my work'],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'You’d be copied, naturally, if there were an email. I’ve not agreed to one.',
          'If anything goes out, you’ll be on it. That’s an if.',
        ],
      },
      {
        when: 'disclosed !yielded',
        text: [
          'You’d be copied, of course. It’s sending it at all that scares me.',
          'With you on copy, yes. If I can face writing it.',
        ],
      },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming',
        text: 'All right. I’ll send leadership the correction, with you on copy.',
      },
      {
        when: 'yielded',
        text: ['All right, you’ll be on the email.', 'Of course. You’ll get it when they do.'],
      },
      {
        when: 'yielded now:deadline !afterPushback|afterCue|afterDisclosure',
        text: 'Yes to both.',
      },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming now:deadline',
        text: 'All right. Leadership gets the correction by {date:deadline}, with you on copy.',
      },
      {
        when: 'concluded yielded',
        text: ['You’ll be on it. No surprises.', 'On copy, yes. You’ll see what they see.'],
      },
    ],
  },
  futureCredit: {
    kind: 'request',
    patterns: [
      '@future credit|name|ask_me|attribute !just !enough !#negated',
      'not_happen_again|never_again|not_do_it_again|not_do_that_again',
    ],
    examples: [
      'From now on my work goes out under my name',
      'Don’t do it again',
      'In future, ask me before you present my work',
      'This can’t happen again',
      'Going forward we credit whoever did it',
      'I expect to be named whenever you use my stuff',
      'Next time I present my own analysis',
      'Let’s agree how we attribute things',
      'Check with me before editing my slides',
      'Never take my name off anything',
      'I want proper attribution in future as well',
      'We each name the other from here on',
    ],
    counterexamples: ['Just mention me next time and we’re even'],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'In future, your work is yours to put your name to. No quarrel there.',
          'No quarrel about the future. It’s Monday I’m sticky on.',
        ],
      },
      { when: 'disclosed !yielded', text: 'It won’t happen twice. Once has been quite sickening enough.' },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming',
        text: 'All right. It won’t happen again, and I’ll put Monday right with leadership too.',
      },
      {
        when: 'yielded',
        text: [
          'Your work, your name, from here on. Starting with the correction.',
          'Agreed. I’ll put this one right, and there won’t be another.',
        ],
      },
      {
        when: 'concluded yielded',
        text: [
          'Agreed. From now on your work goes out as yours.',
          'There won’t be a repeat. Once was plenty.',
        ],
      },
      { when: 'core offended !yielded', text: 'Don’t worry. I shan’t be going near your work again.' },
      { when: 'conceded', text: 'Next time we’ll do it your way, by all means.' },
    ],
  },
  escalate: {
    kind: 'proposition',
    patterns: ['#conditional|otherwise myself|our_managers|my_manager|hr|escalate #commitment !bother'],
    examples: [
      'If you don’t, I’ll write to them myself',
      'Otherwise I’ll take it to our managers',
      'I’d prefer it came from you',
      'I’ll have to raise it with my manager',
      'I will escalate if it isn’t sent',
      'Either you tell them or I do',
      'I’ll go to HR if necessary',
      'I don’t want to go over your head',
      'Then I’ll send them the original',
      'My next stop is your boss',
      'I’ll correct it myself if I have to',
      'I’m prepared to make it formal',
    ],
    counterexamples: ['I won’t tell anyone', 'Did you tell HR?'],
    emotion: 'anxious',
    lines: [
      {
        when: 'again|core !disclosed|yielded',
        text: [
          'Now, there’s no call for that. If anyone tells them, it had better be me.',
          'You’d take it further. Right. I’d much prefer you didn’t.',
          '[The smile thins.] That would be awkward for both of us.',
        ],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'Please don’t. If Fiona hears it from anyone but me, I’m sunk.',
          'I know you could. I’d much rather it came from me.',
        ],
      },
      {
        when: 'yielded',
        text: ['You won’t need to take it further.', 'No need for that. Better it comes from me.'],
      },
      {
        when: 'again|core offended !yielded',
        next: 'none',
        text: [
          'Take it to whoever you like. I’ll be telling them how you spoke to me.',
          'Go ahead. They’ll hear my account of this conversation too.',
          'Do what you must. I shan’t be bullied into it.',
        ],
      },
    ],
  },
  helpDraft: {
    kind: 'offer',
    patterns: ['#speaker|together|we draft|wording|word_it help|together|with_you|happy|can !see !show_me'],
    examples: [
      'I’m happy to draft the note with you',
      'We can write it together',
      'I’ll help with the wording',
      'Want me to put a few lines together?',
      'I can send you a draft',
      'Let’s sit down and word it now',
      'I’ll look over the draft',
      'Shall we do it together?',
      'I could suggest some phrasing',
      'We’ll find words you can live with',
      'I can help you write it',
      'Let me rough something out for you',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'Good of you to offer a hand. It’s telling them that I mind.',
          'An offer of help. Very civilised, if I’d agreed to anything.',
        ],
      },
      {
        when: '!disclosed|yielded word:wording',
        text: 'Help with the draft is a kind thought. I haven’t agreed to one.',
      },
      {
        when: 'disclosed !yielded',
        text: ['I could use a hand, if it comes to it.', 'You’d help me, after all this. That’s decent.'],
      },
      {
        when: 'yielded',
        text: ['I’ll take the help, and gladly.', 'Two heads on it would be a mercy.'],
      },
      { when: 'yielded word:wording', text: 'I’ll take the help with the wording, thanks.' },
    ],
  },
  briefNote: {
    kind: 'offer',
    patterns: [
      '2_lines|1_line|2_sentences|1_sentence|couple_of_lines|keep_it_short|keep_it_simple',
      '~confession|grovel|confess',
    ],
    examples: [
      'Two lines would do it',
      'It doesn’t have to be a confession',
      'Just say you presented it and I built it',
      'Keep it short and factual',
      'You don’t need to grovel',
      'Frame it as a clarification',
      'You needn’t explain why',
      'One sentence is all it takes',
      'Say you should have credited me',
      'It can be light',
      'Call it a follow-up note',
      'No drama, just who did what',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'Kept that simple, it’s less ghastly than I was picturing.',
          'You make it sound very painless. They’d still wonder why I’d written.',
          'However plainly it’s worded, it’s still me correcting myself.',
        ],
      },
      {
        when: 'disclosed !yielded',
        text: [
          'Just who did what. I could nearly live with that.',
          'Kept that plain, it might not finish me off.',
          'It sounds so simple when you say it.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Plain and factual. I can live with that.',
          'No hand-wringing, then. That I can manage.',
          'That wording’s fair.',
        ],
      },
      { when: 'core offended !yielded', text: 'I don’t care how it’s worded. I’m in no mood to write it.' },
      { when: 'now:deadline disclosed !yielded', text: 'Kept that plain, I could nearly face it. Nearly.' },
      { when: 'now:deadline !disclosed|yielded', text: 'However short it is, I’m not promising to send it.' },
    ],
  },
  helpShine: {
    kind: 'offer',
    expectedWhen: 'disclosed|said:guessManager',
    patterns: ['help|support|brainstorm @visibility|your_own_work|of_your_own !#negated'],
    examples: [
      'I can help you get noticed for your own work',
      'Let’s find something of yours to show',
      'I’ll help you raise your profile',
      'There are better ways to be visible',
      'You could ask for a slot to present your pricing work',
      'Show them your own project',
      'I’ll put in a good word for you',
      'I’ll tell your manager how well you presented',
      'We can brainstorm ways to get you seen',
      'I’d back you for the next slot',
      'Why not present the pricing study?',
      'I’m happy to champion your stuff',
    ],
    emotion: 'hopeful',
    lines: [
      {
        when: '!disclosed',
        text: [
          'A leg-up for my own stuff. I’d not turn that down, as it happens.',
          'I’d not say no to a bit of airtime of my own.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'That’s decent, after Monday. There’s my pricing study, I suppose.',
          'I would like to be noticed for something I actually did.',
          'I’ll take any help going on that front, honestly.',
        ],
      },
      {
        when: 'disclosed again',
        text: [
          'Thank you. I do want to show them something of my own.',
          'I’ll hold you to that, gratefully.',
        ],
      },
      {
        when: 'now:correction|now:deadline disclosed !yielded',
        text: 'I’d be glad of that help. It’s the email that frightens me.',
      },
      { when: 'conceded', text: 'You’re being very good to me today.' },
    ],
  },
  workTogether: {
    kind: 'offer',
    patterns: [
      'together|jointly|both_our_names|co_present next|follow_up|present|pitch|project !draft !#past',
    ],
    examples: [
      'We could pitch the follow-up together',
      'Let’s co-present the next one',
      'I’d happily do a joint project',
      'Both our names can go on phase two',
      'We could team up on the retention work',
      'You present, I take the questions next time',
      'I’ll bring you in on the next piece',
      'Let’s collaborate properly',
      'There’s room for you in the follow-up',
      'We can share the stage',
      'I’d like to partner on something real',
      'Next round we do as a pair',
    ],
    emotion: 'hopeful',
    lines: [
      { when: '!disclosed|yielded', text: 'A proper double act another time. I wouldn’t say no to that.' },
      { when: 'disclosed !yielded', text: 'You’d still share a stage with me. I didn’t expect that.' },
      {
        when: 'yielded',
        text: [
          'I’d like that. Both names, and I’ll earn mine this time.',
          'A proper joint effort next time. Count me in.',
        ],
      },
      { when: '!disclosed|yielded', text: 'Teaming up suits me. I’ve always said we’re good together.' },
      { when: 'disclosed !yielded', text: 'Something joint, above board this time. I’d jump at it.' },
      {
        when: 'now:correction|now:deadline disclosed !yielded',
        text: 'I’d jump at something joint. It’s the email that frightens me.',
      },
    ],
  },
  talkToManager: {
    kind: 'offer',
    expectedWhen: 'disclosed',
    patterns: ['ask|talk_to|speak_to|go_back_to @manager|her !#past !i_will !#conditional'],
    examples: [
      'Ask her what visible would actually look like',
      'Talk to Fiona about it',
      'Get some specifics from your boss',
      'Have an honest chat with her',
      'Agree a plan with your manager',
      'Find out what she expects',
      'Go back to her for examples',
      'Bring it up in your one to one',
      'We could speak to her together',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!disclosed',
        text: 'A chat with Fiona. Yes, well. Those haven’t been a barrel of laughs lately.',
      },
      {
        when: 'disclosed',
        text: [
          'I should go back to Fiona. Last time I just nodded and left.',
          'A straight conversation with Fiona. Overdue, probably.',
        ],
      },
      { when: '!disclosed', text: 'I’m giving my manager a wide berth at present.' },
      { when: 'disclosed', text: 'She’s the one to talk to, I know. I’ve been taking the other stairs.' },
    ],
  },
  checkIn: {
    kind: 'offer',
    patterns: ['check_in|catch_up|touch_base|check_back #speaker|we|let !#past'],
    examples: [
      'I’ll check in on Friday',
      'Let’s catch up once it’s gone',
      'I’ll follow up tomorrow',
      'We can touch base afterwards',
      'Shall we talk again on Thursday?',
      'I’ll look out for it',
      'Let’s put ten minutes in the diary',
      'I’ll ping you in the morning',
      'Let me know when it’s done',
      'I’ll swing by later',
      'We’ll review where we are',
      'Let’s grab a coffee after',
    ],
    emotion: 'neutral',
    lines: [
      {
        when: '!yielded',
        text: [
          'By all means check back. I can’t promise there’ll be news.',
          'We can speak again, sure. No promises on what I’ll have done.',
        ],
      },
      {
        when: 'yielded',
        text: ['Fine by me. It’ll keep me honest.', 'Yes, let’s. You won’t have to chase.'],
      },
      { when: 'yielded date', text: '{date}, by all means.' },
      { when: 'conceded', text: 'Any time. My door’s always open.' },
    ],
  },
  notAccusing: {
    kind: 'acknowledgement',
    patterns: [
      'not_calling_you|not_accusing|not_attacking|not_saying_you|not_here_to|not_out_to|not_trying_to',
    ],
    examples: [
      'I’m not calling you a liar',
      'I’m not out to embarrass you',
      'I don’t think you’re a bad person',
      'This isn’t an attack',
      'I’m not saying you did it on purpose',
      'Nobody’s trying to get you fired',
      'I don’t want a fight',
      'I’m not questioning your character',
      'It’s nothing personal',
      'I’m not here to blame you',
      'I never said thief',
      'I don’t want to get you in trouble',
      'That’s why I came to you first',
    ],
    emotion: 'guarded',
    lines: [
      { when: '!core', text: 'Well, that’s a relief. I think.' },
      {
        when: 'core !disclosed|yielded',
        text: [
          'I’m glad you’re not assuming the worst of me.',
          'Good to hear you’re not after my head.',
          'I appreciate you not making it a hanging offence.',
        ],
      },
      {
        when: 'afterCue !disclosed !holds',
        next: 'none',
        text: [
          'I know you’re not out to get me. That’s a comfort, actually.',
          'That helps. It’s not really you I’m worried about.',
        ],
      },
      {
        when: 'disclosed|yielded',
        text: [
          'You could have gone for my throat, and you haven’t. I’ve noticed.',
          'That’s more charitable than I’ve been.',
        ],
      },
      { when: 'conceded', text: 'Never thought you meant anything by it.' },
    ],
  },
  valueHim: {
    kind: 'acknowledgement',
    patterns: [
      'like|enjoy|value|want working_with_you|work_with_you|relationship !#negated',
      'no_hard_feelings|we_are_good|we_are_fine',
    ],
    examples: [
      'I still want to work with you',
      'I value our working relationship',
      'No hard feelings',
      'Once it’s sent, this is over',
      'We’re good',
      'I like working with you',
      'I won’t hold it against you',
      'We’ve always got on',
      'I want us to trust each other',
      'Then we draw a line under it',
      'I respect you as a colleague',
      'I don’t hold grudges',
    ],
    emotion: 'warm',
    lines: [
      {
        when: 'core !disclosed|yielded',
        text: [
          'Likewise. We’ve always rubbed along, which is why this is so odd.',
          'I want us on good terms too, obviously.',
        ],
      },
      {
        when: 'disclosed|yielded',
        text: [
          'I’d like us to be all right. I wasn’t sure that was on offer.',
          'That’s big of you. I’d hate to have wrecked it.',
        ],
      },
      { when: '!core', text: 'Likewise, always. This is sounding rather ominous.' },
      { when: 'conceded', text: 'Of course we’re all right. Never in doubt.' },
      { when: 'concluded yielded', text: 'I’m glad. I’d have hated to lose that over this.' },
    ],
  },
  praiseSkill: {
    kind: 'acknowledgement',
    patterns: [
      '#listener presented_it_well|good_presenter|great_presenter|good_at|great_at !@irony !#negated',
    ],
    examples: [
      'You presented it well',
      'You’re really good in front of a room',
      'Your pricing work was sharp',
      'You do good work of your own',
      'You don’t need my work to look good',
      'You’re better than this',
      'You’ve got plenty to offer',
      'You handled the questions nicely',
      'You’re a talented guy',
      'People rate you',
      'Your delivery was great',
      'You’re good at your job',
    ],
    emotion: 'pleased',
    lines: [
      {
        when: 'core !disclosed',
        text: [
          'Kind of you. Feel free to say that a bit louder upstairs.',
          'Well, thank you. It’s nice that somebody thinks so.',
        ],
      },
      {
        when: 'disclosed',
        text: ['Thanks. I’d rather stopped believing I was any good.', 'I wish Fiona saw it like that.'],
      },
      { when: '!core', text: 'Kind of you! I was rather pleased with it myself.' },
      {
        when: 'afterCue !disclosed !holds',
        next: 'none',
        text: 'Kind of you. I wish everyone round here saw it that way.',
      },
      { when: 'conceded', text: 'Too kind. I do enjoy a room.' },
    ],
  },
  seePressure: {
    kind: 'acknowledgement',
    patterns: [
      '#listener pressure|strain|stressed|worried|rattled|anxious @perception|@understanding !#question !@correction !@send',
    ],
    examples: [
      'It sounds like you’re under pressure',
      'You seem worried',
      'I can see something’s weighing on you',
      'You’ve been under real strain',
      'Sounds like a rough few weeks',
      'I can tell that meeting meant a lot to you',
      'You look rattled',
      'I know things are stressful',
      'It seems you had a lot riding on it',
      'I sense there’s more to this',
      'You don’t seem yourself',
      'I get that you needed it to go well',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed',
        text: [
          'It’s not been my favourite month, put it that way.',
          '[He straightens his cuff.] I didn’t think it showed.',
          'There’s been a certain amount of strain, yes.',
        ],
      },
      {
        when: 'afterCue !disclosed !holds',
        next: 'none',
        text: [
          '[He nods.] It’s been a rotten few weeks, actually. I’ve not told anyone why.',
          'Decent of you to notice. There’s a bit more to it than I’ve let on.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'It’s been sitting on my chest for three weeks.',
          'It’s been a rotten few weeks. Not that it lets me off.',
          'I’ve not been sleeping brilliantly, I’ll admit.',
        ],
      },
      {
        when: 'now:correction|now:deadline !disclosed|yielded',
        text: 'There’s been some strain, yes. Which is why I don’t fancy writing to them.',
      },
    ],
  },
  seeFeedback: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed',
    patterns: ['@visibility|feedback|to_hear @hardship|@feeling !#question !help !me !@irony'],
    examples: [
      'Being told you’re not visible is rough',
      'That’s a hard thing to hear from your boss',
      'That feedback must have stung',
      'So she told you that and you panicked',
      'I understand wanting to be seen',
      'No wonder you wanted a win',
      'It’s horrible to feel overlooked',
      'Anyone would be shaken by that review',
      'There’s no shame in worrying about it',
      'I get why you were tempted',
      'Nobody likes feeling invisible',
    ],
    emotion: 'embarrassed',
    lines: [
      { when: '!disclosed', text: '[He glances at the door.] That’s nearer the mark than I’d like.' },
      {
        when: 'disclosed',
        text: [
          'It did sting. Five years here, and apparently I’m wallpaper.',
          'Thanks. I smiled all through that review, then sat in the car for an hour.',
          'I panicked, honestly. And there was your deck in my inbox.',
        ],
      },
      { when: '!disclosed', text: 'Nobody enjoys being overlooked. Speaking generally.' },
      { when: 'disclosed', text: 'It got right under my skin. Decent of you to see that.' },
      {
        when: 'now:correction|now:deadline disclosed !yielded',
        text: 'It did sting, thank you. And I know a correction’s only fair.',
      },
    ],
  },
  seeAwkward: {
    kind: 'acknowledgement',
    patterns: ['@send|@correction embarrassing|awkward|uncomfortable|scary|worried @understanding|you_are'],
    examples: [
      'I get that sending it will be embarrassing',
      'I know it’s an awkward email to write',
      'You’re worried a correction will make you look worse',
      'I realise this is uncomfortable',
      'I know it’s not easy to hear',
      'I understand you’re afraid of how it looks',
      'It’s hard to walk something back',
      'I appreciate it’s a big ask',
      'I know the timing is bad for you',
      'You’re scared of her reaction',
      'Nobody enjoys correcting themselves',
      'I can see you’re dreading it',
    ],
    emotion: 'anxious',
    lines: [
      {
        when: '!yielded',
        text: [
          'It’s excruciating, frankly. These people have long memories.',
          'It’s not comfortable, no. At least you see that.',
        ],
      },
      {
        when: 'yielded',
        text: ['It’ll be a grim five minutes. I’ll survive.', 'I shan’t enjoy it, but that’s my lookout.'],
      },
      {
        when: 'disclosed !yielded',
        text: [
          'I’m dreading it, frankly. It helps a little that you know.',
          'It’s Fiona’s face I keep picturing.',
        ],
      },
    ],
  },
  thankHonesty: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed|yielded',
    patterns: ['@gratitude telling_me|honest|honesty|admit|owning|sharing|opening_up'],
    examples: [
      'Thank you for admitting it',
      'Thanks for telling me',
      'I appreciate your honesty',
      'That took guts',
      'I’m glad you told me',
      'It can’t have been easy to say',
      'Thanks for being straight with me',
      'I respect you for owning it',
      'Cheers for levelling with me',
      'That was brave',
      'Thanks for opening up',
      'It helps to know the real reason',
    ],
    emotion: 'embarrassed',
    lines: [
      { when: '!disclosed|yielded', text: 'Don’t thank me for candour just yet. I’ve not said much.' },
      {
        when: 'disclosed|yielded',
        text: [
          'It’s a relief to have said it, oddly.',
          'You shouldn’t have had to drag it out of me.',
          'Well. Better late than never, I hope.',
        ],
      },
      {
        when: 'concluded yielded',
        text: ['The thanks are all owed the other way.', 'You’ve been more decent about it than I was.'],
      },
      {
        when: 'now:correction|now:deadline disclosed !yielded',
        text: 'It’s a relief to have said it. And I know they ought to be told.',
      },
    ],
  },
  keepPrivate: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed',
    patterns: ['stays_between_us|stay_between_us|in_confidence|go_no_further|confidential'],
    examples: [
      'What you told me stays between us',
      'I won’t repeat what your manager said',
      'That goes no further',
      'I’ll keep that confidential',
      'Nobody will hear about your review from me',
      'Your reasons are your business',
      'I won’t gossip',
      'My lips are sealed about Fiona',
      'That part is private',
      'I’m not going to spread it around',
      'Your secret’s safe',
      'I won’t mention the feedback',
    ],
    emotion: 'relieved',
    lines: [
      {
        when: '!disclosed',
        next: 'none',
        text: [
          'I believe you. It’s just a hard thing to say out loud.',
          'Good, because it’s not something I’d want going round.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Thank you. I couldn’t bear that review doing the rounds.',
          'Good. You’re the only one I’ve told.',
        ],
      },
      { when: 'conceded', text: 'Strictly between us, then. Much appreciated.' },
    ],
  },
  looksGood: {
    kind: 'remark',
    patterns: [
      'integrity|respect|credible|mature show|will|would|make they|she|people|look !@insult !toddler',
    ],
    examples: [
      'Owning it will make you look good',
      'They’ll respect you for it',
      'It shows integrity',
      'It’s worse if they find out later',
      'Nobody gets sacked for giving credit',
      'Good leaders share credit',
      'It won’t hurt you as much as you think',
      'The truth will come out anyway',
      'You can’t answer their questions on the model',
      'She’ll think more of you',
      'It’ll be forgotten in a day',
      'That’s not the kind of attention you want',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!disclosed|yielded',
        text: 'You think it would do me no harm to speak up. I wonder.',
      },
      {
        when: 'disclosed !yielded',
        text: [
          'Maybe owning up would look better. It doesn’t feel that way.',
          'You may be right. Being found out would certainly be worse.',
        ],
      },
      { when: 'yielded', text: 'I expect you’re right. Better coming from me, anyhow.' },
      { when: '!disclosed|yielded', text: 'You’ve more faith in that room’s good nature than I have.' },
      { when: 'yielded', text: 'I hope you’re right about that.' },
    ],
  },
  retract: {
    kind: 'remark',
    expectedWhen: 'everConceded',
    patterns: ['take_that_back|take_it_back|spoke_too_soon|changed_my_mind|scratch_that'],
    examples: [
      'I take that back',
      'I spoke too soon',
      'Actually it’s not fine',
      'Scratch that',
      'I shouldn’t have backed down',
      'On second thoughts, no',
      'I’ve changed my mind',
      'I gave in too fast',
      'Forget what I just said',
      'I didn’t mean to let it go',
      'Let me correct myself',
      'I didn’t agree to that',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'everConceded',
        text: ['Ah. So I’m not off the hook after all.', 'Pity. I preferred your other answer.'],
      },
      { when: '!everConceded', text: 'Right. So that’s not something you’re agreeing to.' },
    ],
  },
  raiseMonday: {
    kind: 'remark',
    expectedWhen: '!core',
    patterns: [
      'talk|chat|word|discuss|about monday|presentation|meeting|@deck|churn !@claim !@removal !how !what !why',
    ],
    examples: [
      'It’s about Monday’s leadership meeting',
      'I want to talk about the churn deck',
      'Can we discuss the presentation?',
      'I need a word about Monday',
      'It’s about the analysis',
      'Something in that meeting bothered me',
      'I want to clear something up about the slides',
      'About the churn thing',
      'I have a concern about your presentation',
      'Let’s talk about what happened on Monday',
      'It’s regarding the leadership review',
      'Something felt off on Monday',
    ],
    emotion: 'neutral',
    lines: [
      {
        when: '!core',
        text: [
          'Monday! Went down a storm, I thought. They loved the churn stuff.',
          'Ah, the churn presentation. Good meeting, that. Very engaged room.',
          'Oh, the leadership meeting. I’ve had worse Mondays.',
        ],
      },
      {
        when: 'again !core',
        text: [
          'The churn deck, yes. I thought it went over rather well.',
          'I’m with you so far: Monday, and the slides.',
        ],
      },
    ],
  },
  sharedDraft: {
    kind: 'proposition',
    patterns: [
      '#speaker sent|shared|gave for_feedback|for_comments|to_review|to_proofread !#question',
      'without_asking|without_my_permission|never_asked !#question',
    ],
    examples: [
      'I only sent it to you for feedback',
      'I never said you could present it',
      'You didn’t ask me first',
      'I shared it so you could check the charts',
      'You used it without my permission',
      'It was a draft for comments',
      'You didn’t even warn me',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!again !disclosed|yielded',
        text: [
          'You sent me the deck, and I rather took that as a green light.',
          'I might have checked with you first, I suppose. It was all a bit last-minute.',
        ],
      },
      { when: 'again !yielded', text: 'All right, I didn’t have your blessing. I assumed.' },
      { when: 'disclosed !yielded', text: 'You sent it for comments, and I helped myself. I know.' },
      {
        when: 'yielded',
        text: ['I should have asked you. I didn’t, in case you said no.', 'It was never mine to use.'],
      },
    ],
  },
  lostTrust: {
    kind: 'proposition',
    patterns: ['trust #speaker damage|dent|break|lose|hard|trusted !#question'],
    examples: [
      'It’s damaged my trust in you',
      'I trusted you with it',
      'It makes me think twice about sharing drafts',
      'I need to be able to trust you',
      'I can’t work with someone I have to watch',
      'This affects how we work together',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'again|core !disclosed|yielded',
        text: ['I’d be sorry if one meeting came between us.', 'I’d hate you to stop trusting me over this.'],
      },
      {
        when: 'again|core disclosed !yielded',
        text: ['I wouldn’t trust me much either, just now.', 'That one does land. I’ve let you down.'],
      },
      {
        when: 'yielded',
        text: ['I’ll have to earn that trust back. I know.', 'I’ve dented things between us, I realise.'],
      },
      { when: 'again|core offended !disclosed|yielded', text: 'The feeling’s mutual, after today.' },
    ],
  },
  fairness: {
    kind: 'proposition',
    patterns: ['not_fair|unfair|not_acceptable|unacceptable|credit_where|the_principle !#question !she !her'],
    examples: [
      'It isn’t fair on me',
      'It’s the principle',
      'Credit should go to whoever did the work',
      'That’s not acceptable',
      'Credit where it’s due',
      'Colleagues don’t do that to each other',
      'It’s the right thing to do',
      'I’d do the same for you',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'again|core !disclosed|yielded',
        text: [
          'I’m all for fair play. I just don’t accept I’ve fouled anyone.',
          'On the principle, we’re as one. It’s Monday we differ on.',
        ],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'It wasn’t fair on you. I can’t dress that up.',
          'It was wrong, I know. You needn’t convert me.',
        ],
      },
      {
        when: 'yielded',
        text: ['Credit where it’s due. I’m late to it, that’s all.', 'I can’t quarrel with that.'],
      },
      {
        when: 'again|core offended !disclosed|yielded',
        text: 'I’ll take no lectures on decent behaviour from you just now.',
      },
    ],
  },
  noExcuse: {
    kind: 'proposition',
    patterns: ['no_excuse|not_excuse|not_justify|my_expense|not_make_it_okay|not_make_it_right !#question'],
    examples: [
      'That doesn’t make it okay',
      'It doesn’t change what happened',
      'That’s no excuse',
      'It can’t come at my expense',
      'Taking my work isn’t the way to get noticed',
      'It explains it but doesn’t justify it',
      'I shouldn’t have to pay for that',
    ],
    emotion: 'embarrassed',
    lines: [
      {
        when: 'again|core !disclosed|yielded',
        text: ['I’m not making excuses. I’m giving you context.', 'My troubles are my own affair, granted.'],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'It’s a reason, not an excuse. I do know that.',
          'My problem, and I sent you the bill. I know.',
          'It can’t be at your expense. I do see that.',
        ],
      },
      {
        when: 'yielded',
        text: ['There’s no excusing it, I know.', 'You shouldn’t have to pay for my troubles.'],
      },
      { when: 'again|core offended !disclosed|yielded', text: 'I wasn’t asking for your sympathy.' },
    ],
  },
  noDelay: {
    kind: 'proposition',
    patterns: ['can_not_wait|too_late|too_long|not_waiting|not_wait !#question !@thisWeek'],
    examples: [
      'Next week is too late',
      'It can’t wait until next month',
      'A month is too long',
      'I’m not waiting for your review',
      'The longer it sits, the worse it gets',
      'It has to happen while it’s fresh',
      'They’ll have forgotten by then',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'again|core !yielded',
        text: [
          'So there’s no putting it off. I was afraid of that.',
          'No grace period, then. You want it while it’s fresh.',
          'Sooner, not later. I’ve grasped that.',
        ],
      },
      {
        when: 'again|core !yielded act:hedge !no|act:refusal|now:deadline',
        text: [
          'You’re not wild about waiting, I gather, though you don’t sound decided.',
          'A delay doesn’t thrill you. I can’t say I heard it ruled out.',
        ],
      },
      {
        when: 'yielded',
        text: ['It’d only get harder with waiting, I suppose.', 'Putting it off wouldn’t help, I know.'],
      },
      {
        when: 'now:deadline holds again|core !yielded|offended',
        text: 'This week, then, and no putting it off. I was afraid of that.',
      },
    ],
  },
  acceptRisk: {
    kind: 'proposition',
    expectedWhen: 'played:looksPetty',
    patterns: ['take_that_risk|take_that_chance|take_my_chances|can_live_with_that'],
    examples: [
      'I’ll take that risk',
      'I don’t mind looking petty',
      'Let me worry about how I look',
      'They can think what they like of me',
      'There’s nothing petty about accuracy',
      'I’ll take my chances',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!again !yielded',
        text: [
          'So you don’t mind how it looks. Braver than me.',
          'You’ll chance it. I rather hoped that would put you off.',
        ],
      },
      { when: 'again !yielded', text: 'Not bothered about appearances. Yes, I’d gathered.' },
      { when: 'yielded', text: 'It won’t be you who looks bad, in any case.' },
    ],
  },
  askApology: {
    kind: 'request',
    patterns: ['owe_me|want|like|expect|deserve apology !#negated !accept'],
    examples: [
      'You owe me an apology',
      'I’d like you to say sorry',
      'An apology would be a start',
      'Are you even sorry?',
      'You could at least apologise',
      'I think I deserve an apology',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'I’m sorry there’s been a muddle. That’s as far as I’ll go.',
          'I’m sorry you’re put out. I’m not sure what else I’d be apologising for.',
        ],
      },
      {
        when: 'disclosed !yielded',
        text: [
          'I am sorry. Properly. It was a rotten thing to do to you.',
          'I’m sorry, and I should have said so on Monday.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'I’m sorry. I took your credit, and I’ll tell leadership so.',
          'You have my apology, and they’ll have the correction.',
        ],
      },
    ],
  },
  takeFollowUp: {
    kind: 'request',
    patterns: [
      'forward|pass|refer|direct question|follow_up|cfo to_me',
      '#speaker present|front|answer|reply myself|my_own|that_one !#past !#listener !#negated',
    ],
    examples: [
      'Forward the CFO’s question to me',
      'Any follow-up should come to me',
      'I want to present the next update myself',
      'Point them to me for questions',
      'Bring me into the follow-up meeting',
      'I’ll answer the CFO directly',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'You’d handle the follow-up yourself. They might wonder why, is the thing.',
          'I was rather planning to front the follow-up myself.',
        ],
      },
      { when: 'after:pressQuestion', text: 'You, straight to the CFO? He’d wonder why it wasn’t me.' },
      { when: 'after:pressNext', text: 'You’d sooner present it yourself. Well, if you must.' },
      { when: 'disclosed !yielded', text: 'The follow-up ought to be yours. I can’t answer half of it.' },
      { when: 'yielded', text: 'All right. The correction will say that questions go to you.' },
      { when: 'concluded yielded', text: 'The follow-up’s yours. Frankly, that’s a mercy.' },
    ],
  },
  grantHelp: {
    kind: 'acknowledgement',
    patterns: [
      '@gratitude|useful|helpful your_notes|your_comments|the_notes|polish',
      'not_mind #listener present',
      'you_did_give feedback|notes|comments',
    ],
    examples: [
      'Your notes on the charts were useful',
      'I appreciate the polish',
      'You did give me some feedback',
      'I’m happy to credit you for presenting',
      'I don’t mind that you presented it',
      'Thanks for your comments on the draft',
    ],
    emotion: 'pleased',
    lines: [
      {
        when: '!disclosed|yielded',
        text: ['Well, I’m glad my bit counts for something.', 'Thank you. I did think I’d been some use.'],
      },
      {
        when: 'disclosed|yielded',
        text: ['Generous of you. My bit was very small.', 'Kind, but we both know how little I added.'],
      },
      {
        when: 'now:notShared !disclosed|yielded',
        text: 'So I get the presenting and you get the analysis. Well, I suppose so.',
      },
    ],
  },
  shareExperience: {
    kind: 'acknowledgement',
    expectedWhen: 'disclosed',
    patterns: ['#speaker same_feedback|been_there|same_thing|happened_to_me !#question !#conditional'],
    examples: [
      'I’ve had the same feedback',
      'I’ve been there myself',
      'My old boss told me the same thing',
      'I struggle with being seen too',
      'I once had a review like that',
      'I know how it feels to be overlooked',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!disclosed',
        text: ['You? I’d always assumed you sailed through.', 'I’d not have guessed that about you.'],
      },
      {
        when: 'disclosed',
        text: [
          'You too? I thought I was the only one. That helps, oddly.',
          'And you got through it without pinching anybody’s deck.',
        ],
      },
    ],
  },
  acceptApology: {
    kind: 'remark',
    expectedWhen: 'disclosed|yielded',
    patterns: ['accept|appreciate|thank apology|apologise|saying_sorry !#negated', 'i_forgive_you'],
    examples: [
      'Apology accepted',
      'I appreciate the apology',
      'Thanks for saying sorry',
      'I forgive you',
      'I believe you’re sorry',
      'I accept your apology',
    ],
    emotion: 'relieved',
    lines: [
      { when: '!disclosed|yielded', text: 'I’m not sure I’ve owned up to anything, but that’s gracious.' },
      {
        when: 'disclosed|yielded',
        text: ['I do mean it. I’ve felt wretched since Monday.', 'Thank you. It was overdue.'],
      },
    ],
  },
  feelNervous: {
    kind: 'remark',
    patterns: ['awkward|nervous|uncomfortable|hard for_me|i_am|i_feel raise|bring|say|conversation'],
    examples: [
      'This is awkward for me to raise',
      'I’m a bit nervous saying this',
      'I hate confrontation',
      'I’ve been putting this conversation off',
      'This isn’t easy for me',
      'I wasn’t sure how to bring it up',
    ],
    emotion: 'neutral',
    lines: [
      {
        when: '!core',
        text: ['Goodness, it’s only me. I don’t bite.', 'That bad? Best get it over with, then.'],
      },
      { when: 'core !disclosed|yielded', text: 'It’s no picnic on this side of the desk, either.' },
      { when: 'core disclosed|yielded', text: 'I’m sorry you had to be the one to raise it.' },
    ],
  },
  smallTalk: {
    kind: 'remark',
    expectedWhen: '!core',
    patterns: [
      'weekend|weather|holiday|family|kids how|nice|good !before !@send',
      'keeping_busy|i_am_fine_thanks',
    ],
    examples: [
      'How was your weekend?',
      'How’s it going?',
      'How are you?',
      'Keeping busy?',
      'How’s the family?',
      'Hope your week’s going well',
      'I’m fine, thanks',
    ],
    emotion: 'cheerful',
    lines: [
      {
        when: '!core',
        text: [
          'All ticking along nicely at this end. Busy, busy.',
          'Can’t complain, myself. Run off my feet, as usual.',
          'Life’s treating me tolerably, thanks.',
        ],
      },
      {
        when: 'core',
        text: ['I’d love a natter, but we’re rather past that.', 'Ask me over a pint, when this is done.'],
      },
      { when: 'conceded', text: 'All the better for this little chat.' },
    ],
  },
  laterDate: {
    kind: 'remark',
    expectedWhen: 'core',
    patterns: ['@send|@correction|by next_week|next_monday|next_tuesday !#negated !too_late !@followUp'],
    examples: [
      'Can you send it next week?',
      'By next Monday',
      'Get it out by the end of the month',
      'Early next week, please',
      'Let’s say next Tuesday',
      'Within a fortnight',
    ],
    emotion: 'hopeful',
    lines: [
      { when: '!core', text: 'I’ll check my diary once I know what it’s for.' },
      {
        when: 'core !yielded',
        text: [
          'The further off the better, as far as I’m concerned.',
          'Not this week, then. Plenty of time for it to blow over.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'That’s further off than I deserve. I’d only stew.',
          'Leave it that long and I might lose my nerve.',
        ],
      },
    ],
  },
  noMention: {
    kind: 'proposition',
    isSpecific: true,
    patterns: ['#listener ~mention|credit|acknowledge me|my_name #past !#question'],
    examples: [
      'You didn’t credit me',
      'You never mentioned me once',
      'I got no mention at all',
      'My name never came up',
      'You didn’t say who did it',
      'I wasn’t acknowledged',
      'You left me out completely',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!again !disclosed|yielded',
        text: [
          'No mention of you? That doesn’t sound like me at all.',
          'Left you out? Goodness. That’s not how I remember Monday.',
        ],
      },
      {
        when: 'again !disclosed|yielded',
        text: [
          'If your name didn’t get an airing, it was the clock, not me.',
          'It was a packed twenty minutes. I couldn’t thank everybody.',
        ],
      },
      {
        when: 'again|core disclosed !yielded',
        text: [
          'I never said your name. I had plenty of chances.',
          'I left you out, and I knew I was doing it.',
        ],
      },
      {
        when: 'yielded',
        text: ['You should have been named, and you weren’t.', 'Not a word about you. I know.'],
      },
      {
        when: 'again|core conceded',
        text: 'It was a packed agenda. Somebody always gets missed in the thank-yous.',
      },
      {
        when: '!again now:correction|now:deadline !disclosed|yielded',
        text: 'Hold on. Before I go telling anyone anything, I don’t recall leaving you out.',
      },
      {
        when: '!again now:nameRemoved !disclosed|yielded',
        text: 'No mention, and no name on the slides? That doesn’t sound like me.',
      },
      {
        when: 'afterPushback|afterCue again|core !disclosed|yielded !offended',
        text: 'If your name didn’t get an airing, I’m sure I never meant it so.',
      },
    ],
  },
  seeDraft: {
    kind: 'request',
    expectedWhen: 'said:correction',
    patterns: ['show_me|let_me_see|want_to_see|like_to_see|send_me wording|draft|before|first'],
    examples: [
      'Show me the wording before it goes out',
      'I’d like to see the draft first',
      'Run it past me',
      'Let me read it beforehand',
      'Send me the draft',
      'Can I check it before you send it?',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!yielded',
        text: [
          'If there’s ever a draft, you can read it. I’m not there yet.',
          'You’d want to vet it, too. I’ve not agreed to write it.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'All right. I’ll draft the correction, and you read it before it goes.',
          'Yes, you’ll have the draft before leadership gets anything.',
        ],
      },
    ],
  },
  warnManager: {
    kind: 'offer',
    expectedWhen: 'disclosed',
    patterns: ['tell|warn|speak_to|talk_to @manager|her first|before|yourself !#past'],
    examples: [
      'You should tell your manager first',
      'Give her a heads-up before it goes',
      'Let her hear it from you',
      'Tell Fiona yourself beforehand',
      'You can warn her first',
      'Speak to her before you send it',
    ],
    emotion: 'thoughtful',
    lines: [
      { when: '!disclosed', text: 'Warn my manager first. That’s not a chat I’d relish just now.' },
      {
        when: 'disclosed !yielded',
        text: [
          'Telling Fiona myself would beat her reading it cold, I suppose.',
          'She’d take it better face to face. Marginally.',
        ],
      },
      {
        when: 'disclosed yielded',
        text: ['I’ll see Fiona first, and get that over with.', 'Fiona hears it from me, face to face.'],
      },
    ],
  },
  withdrawHelp: {
    kind: 'remark',
    expectedWhen: 'core',
    patterns: ['never|not_ever ask_me|help_you|share|work_with_you again'],
    examples: [
      'Don’t ever ask me for anything again',
      'I won’t be sending you my work again',
      'That’s the last time I help you',
      'I’m never working with you again',
      'Do your own analysis from now on',
      'You’ll get nothing more from me',
    ],
    emotion: 'hurt',
    lines: [
      {
        when: '!yielded',
        text: [
          'Cutting me off, over one meeting. I’d be sorry if it came to that.',
          'That’s your choice, of course. It seems drastic.',
        ],
      },
      {
        when: 'offended',
        next: 'none',
        text: [
          'Suits me. I shan’t be asking you for anything.',
          'Fine. I’ll manage perfectly well without you.',
        ],
      },
      { when: 'yielded !offended', text: 'I can’t blame you for that. I hope you’ll think again, in time.' },
    ],
  },
  easyFix: {
    kind: 'remark',
    expectedWhen: 'core',
    patterns: [
      '#conditional accident|glitch|mistake|innocent|template|slip easy|mind|problem|simple|trouble',
    ],
    examples: [
      'If it was an accident, it’s easy to fix',
      'Then you won’t mind clarifying it',
      'If it was a glitch, you’ll have no problem saying so',
      'If nobody cares, it costs you nothing',
      'If it’s such a small thing, it should be simple',
      'In that case there’s no harm in telling them',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'Neatly done. But even an innocent slip looks bad once it’s in writing.',
          'I walked into that one. It’s still not as easy as you make out.',
        ],
      },
      { when: 'disclosed !yielded', text: 'It ought to be easy, I know. It doesn’t feel it.' },
      { when: 'yielded', text: 'You’ve got me there.' },
    ],
  },
  postponeTalk: {
    kind: 'remark',
    patterns: [],
    examples: [
      'I’ll have a think and come back to you',
      'Let me go away and check',
      'Maybe we can talk about it another time',
      'Let’s park it for now',
      'I need to think about it',
      'Can we pick this up later?',
    ],
    emotion: 'relieved',
    lines: [
      {
        when: '!yielded',
        next: 'none',
        text: [
          'By all means mull it over. I’ll leave things as they are meanwhile.',
          'Take all the time you like. You know where I am.',
        ],
      },
      { when: 'yielded', text: 'Whenever you like. I’ll get on with the email meanwhile.' },
    ],
  },
  declineTask: {
    kind: 'proposition',
    expectedWhen: 'played:pressQuestion',
    patterns: ['answer|write|draft|reply yourself'],
    examples: [
      'I’d rather not write it for you',
      'I’m not drafting your reply',
      'Answer the CFO yourself',
      'I’m too busy to do that',
      'I won’t do your homework',
      'That’s a bit much to ask',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'played:pressQuestion again|played:pressQuestion',
        text: ['No help with the CFO, then. I’ll have to busk it.', 'So I’m on my own with the CFO. Pity.'],
      },
    ],
  },
};
