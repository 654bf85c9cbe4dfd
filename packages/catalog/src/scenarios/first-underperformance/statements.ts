import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const statements: Record<string, IntentScript> = {
  belowStandard: {
    kind: 'proposition',
    emotion: 'surprised',
    patterns: [
      '+below|under|beneath|short_of @bar !#question !#conditional !@reopen !#number',
      '~meet|reach|up_to @bar !#question !#conditional',
      '+underperform|underperforming|underperformance !#question !#conditional',
      'not_good_enough|not_where_it_needs|not_where_you_need !#question !#conditional',
    ],
    examples: [
      'Your work is below the standard',
      'You’re not meeting expectations',
      'You are underperforming',
      'Your performance isn’t where it needs to be',
      'It’s not good enough',
      'You’re falling short of what the role requires',
      'Your results are not acceptable',
      'It isn’t going well',
    ],
    counterexamples: ['You’re not underperforming', 'Do you think you’re meeting the standard?'],
    lines: [
      {
        when: '!again',
        text: [
          '[The smile stays a second too long.] Not good enough. Me. I honestly thought I was flying.',
          'Oh. I’m under the bar. Wow. That’s the opposite of what I came in for.',
          'Below standard. [Jamie checks your face for a joke.] Oh. You mean it.',
          '[Jamie’s pen stops.] So I’m falling short. I had no idea. None.',
        ],
      },
      {
        when: '!again played:everyoneLikesMe|played:nobodySaid|played:smallTweak',
        emotion: 'hurt',
        text: [
          'Not up to standard. It sounds so much worse in words than in numbers.',
          '[Jamie swallows.] So that’s the verdict on my work. Not good enough.',
        ],
      },
      {
        when: 'again !yielded',
        emotion: 'hurt',
        text: [
          'Under the bar. I keep waiting for the bit where you say ‘only kidding’.',
          'I did hear. It just won’t fit with the six months I thought I’d had.',
          'Not good enough. Oof. It stings just as much this time.',
          'You’re really not going to put sprinkles on it.',
        ],
      },
      {
        when: 'again !yielded disclosed',
        emotion: 'embarrassed',
        text: [
          'Falling short. I suppose I would be, with all that guessing.',
          'I know. Owning up doesn’t magically make the work good.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'It’s below standard. I can say it now.',
          'I know. Not good enough yet.',
          'I’ve stopped pretending otherwise, promise.',
        ],
      },
    ],
  },
  ticketCount: {
    kind: 'proposition',
    emotion: 'puzzled',
    isSpecific: true,
    patterns: ['you|your 20 @ticket|week|close|average !35 !#question !@obligation !fine'],
    examples: [
      'You close about twenty tickets a week',
      'You’re averaging 20',
      'Your weekly count is around twenty',
      'Last week you closed nineteen',
      'You’re at 20 a week',
      'You get through roughly twenty cases',
      'Right now you resolve about 20',
    ],
    lines: [
      {
        when: '!again !core',
        asks: 'promptBelow',
        text: [
          'About twenty a week, that’s me! I was quite proud of that. Is it too low?',
          'Twenty-ish, sounds right. I do a little star for each one. Hang on, is that a problem?',
        ],
      },
      {
        when: '!again core',
        text: [
          'About twenty. I really thought that was a decent week.',
          'Twenty-ish, I know. I’d been giving myself gold stars for that.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'Twenty. It sounded like such a nice big number this morning.',
          'I know what I’m on. I just never saw it as a bad thing.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'Twenty’s where I’m starting from, then.',
          'About twenty, I know. Not for much longer, I hope.',
        ],
      },
    ],
  },
  ticketGap: {
    kind: 'proposition',
    emotion: 'surprised',
    isSpecific: true,
    implies: ['ticketCount', 'standard'],
    patterns: ['20 35 !#question !from !by', '15 short|under|below|behind|gap|fewer !#question !percent'],
    examples: [
      'You close twenty a week against a standard of thirty-five',
      'You’re at 20 and the standard is 35',
      'You’re fifteen short every week',
      'You’re not closing enough tickets',
      'Your ticket numbers are too low',
      'That’s barely over half the target',
      'Twenty is well short of thirty-five',
      'Your volume is far below target',
    ],
    lines: [
      {
        when: '!again',
        text: [
          'Twenty, against thirty-five. Oh. That’s not a little gap, that’s most of another me.',
          '[Jamie counts on a few fingers.] That puts me fifteen short. Every week. I thought I was keeping up.',
          'I’m that far behind on tickets. Crumbs. I honestly thought my number was a good one.',
        ],
      },
      {
        when: 'again !yielded',
        emotion: 'anxious',
        text: [
          'Fifteen a week. I keep redoing the sum, hoping it’ll shrink.',
          'It’s a big gap. I can’t make it look any prettier.',
          'Not enough tickets. I know. I felt so busy, that’s the daft part.',
        ],
      },
      {
        when: 'again !yielded disclosed',
        emotion: 'embarrassed',
        text: 'That gap is all the hours I spend looking things up.',
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['Fifteen a week to find. I’ve got that.', 'It’s a proper gap, I know.'],
      },
    ],
  },
  standard: {
    kind: 'proposition',
    emotion: 'surprised',
    isSpecific: true,
    patterns: ['@bar is 35 !20 !#question !by !your_target !within'],
    examples: [
      'The standard is thirty-five',
      'We expect 35 a week',
      'The team target is 35 tickets',
      'Thirty-five is the minimum',
      'Everyone is expected to close thirty-five',
      'It should be 35',
      'The benchmark for the role is 35',
    ],
    lines: [
      {
        when: '!again',
        text: [
          'Thirty-five. A week. And I’m on about twenty. Oh, that’s miles under.',
          '[Jamie blinks.] Thirty-five. I’ve been skipping home pleased with twenty.',
          'I thought thirty-five was what the superstars did. So my twenty’s properly short.',
        ],
      },
      {
        when: 'again !yielded',
        emotion: 'anxious',
        text: [
          'Thirty-five. It gets bigger every time I hear it.',
          'So thirty-five’s just normal. Not amazing, normal.',
          'I’ve written thirty-five down. I’m just staring at it a bit.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['Thirty-five. That’s the job, I know.', 'Thirty-five a week. It’s going on a sticky note.'],
      },
    ],
  },
  reopens: {
    kind: 'proposition',
    emotion: 'embarrassed',
    isSpecific: true,
    patterns: ['+@reopen quarter|25|1_in_4|too_many|a_lot|high !#question !@obligation !down !under'],
    examples: [
      'A quarter of your tickets get reopened',
      'One in four comes back',
      'Your reopen rate is 25%',
      'Too many of your cases bounce back',
      'Customers write back because it wasn’t fixed',
      'A lot of your fixes don’t hold',
      'You’re closing tickets that aren’t solved',
    ],
    counterexamples: ['Why do they get reopened?'],
    lines: [
      {
        when: '!again !disclosed',
        text: [
          'That many come back. Oh no. I thought people just liked writing to me.',
          '[Jamie goes pink.] I knew the odd one bounced. I never added them up.',
          'So I wave them off all cheery, and they’re not even fixed.',
        ],
      },
      {
        when: '!again !core !disclosed now:reopens',
        emotion: 'surprised',
        asks: 'promptBelow',
        text: [
          'That many come back. Oh. I’d never added them up. Are you saying my work’s below standard?',
          'Oh no, I thought it was just the odd one bouncing. So is there a real problem with my work?',
        ],
      },
      {
        when: '!again disclosed',
        text: 'The ones that come back will be the ones I guessed. Oh, that’s grim.',
      },
      {
        when: 'again !yielded',
        text: [
          'The reopened ones. That bothers me more than the speed, actually.',
          'I can’t really call it helping if they have to come back.',
          'One in four. I wouldn’t go back to a café that got one in four wrong.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'Too many come back, I know. I want them staying shut.',
          'The reopens too. I’m not forgetting those.',
        ],
      },
    ],
  },
  ticketExample: {
    kind: 'proposition',
    emotion: 'embarrassed',
    isSpecific: true,
    patterns: [],
    examples: [
      'On Tuesday you gave a customer the wrong fix',
      'You sent the wrong steps on that billing case',
      'One customer had to write in three times',
      'Last week you told someone to reinstall for no reason',
      'That export ticket sat with you for four days',
      'I read one where you linked the wrong article',
    ],
    lines: [
      {
        when: '!again !disclosed',
        text: '[Jamie winces.] I think I know the one. It looked like the right answer at the time.',
      },
      { when: '!again disclosed', text: 'That’ll be one I copied off an old ticket and hoped.' },
      {
        when: 'again',
        text: ['Another one. Oh, I want to hide under the desk.', 'I can’t defend that one either.'],
      },
    ],
  },
  customerImpact: {
    kind: 'proposition',
    emotion: 'hurt',
    isSpecific: true,
    patterns: ['@customer wait|frustrated|annoyed|trust|chase|twice|suffer !#question'],
    examples: [
      'Customers are waiting longer',
      'They have to explain their problem twice',
      'It damages customer trust',
      'People are left without a fix',
      'Customers get frustrated',
      'It hurts our satisfaction scores',
      'Clients end up chasing us',
    ],
    lines: [
      {
        when: '!again',
        text: [
          'Oh, don’t. The customers are the bit I thought I was good at.',
          'I hate that. I pictured them all going off happy.',
        ],
      },
      {
        when: '!again !core now:customerImpact',
        emotion: 'surprised',
        asks: 'promptBelow',
        text: 'But the customers always sound so happy. Are you saying my work’s not good enough?',
      },
      {
        when: 'again !yielded',
        text: [
          'Those poor people. And I signed off with a smiley.',
          'It’s the customers paying for it. That’s what gets me.',
        ],
      },
      { when: 'yielded', emotion: 'resigned', text: 'I want the customers getting proper answers from me.' },
    ],
  },
  teamImpact: {
    kind: 'proposition',
    emotion: 'hurt',
    isSpecific: true,
    patterns: ['@team pick_up|cover|carry|absorb|slack|redo !#question !sick !#commitment'],
    examples: [
      'The rest of the team picks up the difference',
      'Your colleagues are covering for you',
      'The backlog is growing',
      'Others have to redo your cases',
      'It puts pressure on the team',
      'Someone else has to take those tickets',
      'It creates double work',
    ],
    lines: [
      {
        when: '!again',
        text: [
          'It lands on the others. Oh no. And they’ve all been so nice to me.',
          'I never thought about where the rest went. I’ve been making everyone’s week harder.',
        ],
      },
      {
        when: '!again !core now:teamImpact',
        emotion: 'surprised',
        asks: 'promptBelow',
        text: 'It’s landing on the others. Oh. Am I behind, then?',
      },
      {
        when: 'again !yielded',
        text: [
          'I feel awful about the team. Flapjacks don’t really cover it.',
          'Extra work for everyone else. I hate being that person.',
        ],
      },
      { when: 'yielded', emotion: 'resigned', text: 'I don’t want anybody carrying my share any more.' },
    ],
  },
  serious: {
    kind: 'proposition',
    emotion: 'anxious',
    patterns: [
      'this|it|that +serious|real_problem|significant|real_concern !#question !conversation !chat !talk',
      '~small|minor|tweak|little it|this|that !#question',
    ],
    examples: [
      'This is serious',
      'It’s not a small tweak',
      'This is a real problem',
      'I’m concerned about it',
      'It’s a significant gap',
      'I don’t want you leaving thinking all is well',
      'It is a big deal',
      'I won’t tell you it’s fine',
    ],
    counterexamples: ['It’s nothing serious'],
    lines: [
      {
        when: '!again',
        text: [
          'So it’s a proper problem, my work. Right. My tummy’s just dropped.',
          '[The smile goes.] You’re actually worried about my work. Oh.',
          'Oh. So my work’s a big thing, not a little thing.',
          '[Jamie sits back.] A real problem with my work. I did not see that coming.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'It’s serious. I can tell, you haven’t smiled back once.',
          'I keep trying to make it smaller, and you keep not letting me.',
          'A real problem. Okay. I’m getting there.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'I’m taking it seriously. This is my serious face.',
          'I know it matters. I won’t laugh it off.',
        ],
      },
    ],
  },
  noPromotion: {
    kind: 'proposition',
    emotion: 'hurt',
    patterns: [
      '@promotion #negated table|ready|happen|possible|option|cards|recommend|realistic|get !#question !promise !guarantee',
      '@promotion off_the_table|out_of_the_question|premature !#question',
    ],
    examples: [
      'Promotion isn’t on the table right now',
      'You’re not ready for the senior role',
      'I can’t put you forward',
      'There won’t be a promotion this round',
      'I can’t recommend you on these results',
      'This isn’t about a promotion',
      'You’re not on track for senior',
      'No promotion for now',
    ],
    counterexamples: ['You’re on track for promotion'],
    lines: [
      {
        when: '!again !core',
        emotion: 'surprised',
        text: 'Oh. No promotion. [Jamie closes the notebook.] I’d sort of assumed that’s what this was.',
      },
      {
        when: '!again core',
        text: [
          'No senior role, then. I’d already picked where to go for dinner.',
          '[Jamie turns a page face down.] That was my promotion speech. Never mind.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'No promotion. I know. I’m just letting go of it a finger at a time.',
          'Senior’s off. I feel silly for even bringing it up.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['Senior can wait. I’ve got this job to learn first.', 'No promotion for now. That’s fair.'],
      },
    ],
  },
  noPromise: {
    kind: 'proposition',
    emotion: 'guarded',
    patterns: ['~promise|guarantee !#question'],
    examples: [
      'I can’t promise a promotion',
      'No guarantees',
      'Hitting the target doesn’t automatically make you senior',
      'I won’t make that deal',
      'I’m not going to promise anything',
      'It wouldn’t be honest to guarantee that',
    ],
    lines: [
      { when: '!again', text: 'No promises. Okay. I suppose that beats one you couldn’t keep.' },
      { when: 'again', text: 'Nothing guaranteed, I know. I’ll stop fishing.' },
    ],
  },
  likedNotEnough: {
    kind: 'proposition',
    emotion: 'hurt',
    patterns: ['@likeability #negated enough|make_up|replace|same|change|substitute|close !#question'],
    examples: [
      'Being liked doesn’t make up for the numbers',
      'Friendliness isn’t enough',
      'That’s separate from your results',
      'One compliment doesn’t close the gap',
      'Customers need their problem solved as well',
      'A good attitude can’t replace output',
      'Being popular isn’t the same as performing',
    ],
    lines: [
      {
        when: '!again',
        text: [
          'So being nice is one thing and the tickets are another. I’d had them in the same pile.',
          'I sort of thought being lovely to people was the job. It’s only half, then.',
        ],
      },
      {
        when: 'again !yielded',
        text: [
          'Nice doesn’t fix the ticket. I know. It’s just the bit I’m good at.',
          'I can’t charm my way round this one, apparently.',
        ],
      },
      { when: 'yielded', emotion: 'resigned', text: 'Friendly and fixed. It has to be both, I know.' },
    ],
  },
  sameBar: {
    kind: 'proposition',
    emotion: 'anxious',
    patterns: [
      '~lower|change|move|drop|bend|reduce @bar !#question',
      'same_for_everyone|same_for_everybody|applies_to_everyone|no_exception',
    ],
    examples: [
      'I can’t lower the target',
      'The standard is the same for everyone',
      'The bar doesn’t move',
      'I won’t make an exception',
      'That doesn’t change the standard',
      'Twenty-five isn’t enough',
      'The target still applies',
      'It’s not negotiable',
    ],
    lines: [
      {
        when: '!again !disclosed',
        text: [
          'Same bar as everybody, then. No Jamie discount.',
          'So the number’s the number. It looks ever so high from down here.',
        ],
      },
      {
        when: '!again disclosed',
        text: [
          'So the bar stays put, training or no training. I did wonder.',
          'So it explains the gap, but I’ve still got to close it.',
          'Same standard for me too. It was a cheeky hope, really.',
        ],
      },
      {
        when: 'again !yielded',
        text: ['It’s not budging. I’ve given it a good wiggle.', 'No special rate for me. I heard.'],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'Same as everyone. I wouldn’t want it any other way, really.',
          'The standard stays. That’s fair.',
        ],
      },
    ],
  },
  dataChecked: {
    kind: 'proposition',
    emotion: 'embarrassed',
    isSpecific: true,
    patterns: ['@data right|correct|accurate|checked|clear !#question !wrong'],
    examples: [
      'The data is right',
      'I checked it twice',
      'It’s been the same for months',
      'It’s not a blip',
      'I pulled twelve weeks of reports',
      'This is a consistent pattern',
      'The figures come straight from the system',
    ],
    lines: [
      {
        when: '!again !core',
        emotion: 'puzzled',
        text: 'Ooh, you’ve been through my figures. I’ve never really looked at them myself.',
      },
      {
        when: '!again core',
        text: [
          'You’ve properly looked, then. So it’s not one wonky week.',
          'So the figures are real. I was rather hoping for a glitch.',
        ],
      },
      { when: 'again', text: ['I believe the figures. I just don’t like them.', 'No glitch. Okay.'] },
    ],
  },
  peerComparison: {
    kind: 'proposition',
    emotion: 'embarrassed',
    isSpecific: true,
    patterns: [],
    examples: [
      'Everyone else is hitting the target',
      'The others close thirty-five or more',
      'You have the lowest close rate on the team',
      'People who joined with you are above thirty',
      'Your peers manage it',
      'Newer starters are ahead of you',
    ],
    lines: [
      {
        when: '!again',
        text: [
          'So the others really are that far ahead. I thought we were all pootling along together.',
          '[Jamie glances at the door.] So I’m the one trailing. I had myself down as somewhere near the front.',
        ],
      },
      { when: 'again', text: 'Everyone else manages. That’s the bit that makes my ears burn.' },
      { when: 'yielded', emotion: 'resigned', text: 'If the others can, it’s doable. I’ll hang on to that.' },
    ],
  },
  notNew: {
    kind: 'proposition',
    emotion: 'embarrassed',
    patterns: ['6_month past|enough|should|by_now|no_longer !#question !told !tell !said'],
    examples: [
      'Six months is past the settling-in stage',
      'You’re not new any more',
      'By now you should be up to speed',
      'The ramp-up period is over',
      'Most people get there in three months',
      'Half a year is long enough',
    ],
    lines: [
      {
        when: '!again',
        text: [
          'So I should be up to speed by now. I’d been wearing ‘new’ like a comfy jumper.',
          'I can’t play the newbie card, then. It went so fast.',
        ],
      },
      {
        when: '!again !core now:notNew',
        emotion: 'puzzled',
        asks: 'promptBelow',
        text: 'I thought I was up to speed already. Am I behind where I should be?',
      },
      { when: 'again', text: 'Six months is long enough. I know it is, really.' },
    ],
  },
  sameMix: {
    kind: 'proposition',
    emotion: 'embarrassed',
    patterns: [],
    examples: [
      'Your tickets are the same mix as everyone else’s',
      'The queue is assigned at random',
      'You don’t get harder cases',
      'Everyone draws from the same queue',
      'Your tickets are no more complex',
      'The others get difficult ones too',
    ],
    lines: [
      {
        when: '!again !disclosed',
        text: 'Same tickets as everyone. Funny, they feel so much harder from my chair.',
      },
      {
        when: '!again disclosed',
        text: 'Same tickets as everyone. They’re only hard because I never learned them.',
      },
      { when: 'again', text: 'It’s not the queue, then. Okay.' },
    ],
  },
  qualityAndSpeed: {
    kind: 'proposition',
    emotion: 'anxious',
    patterns: [],
    examples: [
      'We need both speed and quality',
      'Being thorough doesn’t explain the gap',
      'I’m not asking you to rush',
      'It’s not one or the other',
      'Closing them faster is no good if they’re wrong',
      'They have to be fixed properly as well',
    ],
    lines: [
      { when: '!again', text: 'Quick and right, both at once. I’ve not really been managing either, then.' },
      { when: 'again !yielded', text: 'Both. I know. It’s like patting my head and rubbing my tummy.' },
      { when: 'yielded', emotion: 'resigned', text: 'Properly fixed, and more of them. No cutting corners.' },
    ],
  },
  formalConsequence: {
    kind: 'proposition',
    emotion: 'anxious',
    patterns: ['if|otherwise|without +@formalStep !#question'],
    examples: [
      'If it doesn’t improve we’d move to a formal plan',
      'The next step would be a written warning',
      'Your job could be at risk if nothing changes',
      'Otherwise I’ll have to involve HR',
      'It becomes formal if the numbers stay here',
      'We would have to look at a PIP',
      'If there’s no progress there will be consequences',
    ],
    lines: [
      {
        when: '!again',
        text: [
          '[Jamie goes very quiet.] So it could get official. I’ve never even had a detention.',
          'That’s frightening. I’d rather know where it leads, but it’s frightening.',
        ],
      },
      { when: 'again !yielded', text: 'I heard what happens if it doesn’t change. My hands have gone cold.' },
      {
        when: 'yielded',
        text: [
          'I understand what’s at stake. I don’t mean to let it get that far.',
          'That’s scary, but it’s clear.',
        ],
      },
    ],
  },
  needPlan: {
    kind: 'proposition',
    emotion: 'puzzled',
    patterns: [],
    examples: [
      'Trying harder isn’t a plan',
      'We need something concrete',
      'Good intentions won’t be enough',
      'I need more than a promise',
      'Effort alone won’t fix it',
      'We need a measurable goal',
    ],
    lines: [
      { when: '!again', text: 'So ‘I’ll try really hard’ won’t do. That’s usually my whole strategy.' },
      { when: 'again !yielded', text: 'Something solid, not just enthusiasm. I know.' },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: 'A real plan, with numbers on. I think I need that too.',
      },
    ],
  },
  noOvertime: {
    kind: 'proposition',
    emotion: 'puzzled',
    patterns: [],
    examples: [
      'Staying late isn’t the answer',
      'I don’t want you working through lunch',
      'This isn’t about longer hours',
      'Please don’t do overtime',
      'I don’t want you burning out',
      'It should fit in your normal day',
    ],
    lines: [
      { when: '!again', text: 'No extra hours, then. That’s a relief, though it was my only idea.' },
      { when: 'again', text: 'Normal hours. Okay. I’ll keep my lunch.' },
    ],
  },
  takeBack: {
    kind: 'proposition',
    emotion: 'hurt',
    expectedWhen: 'everConceded',
    patterns: ['spoke_too_soon|take_that_back|wrong_impression|misled_you'],
    examples: [
      'I spoke too soon',
      'I gave you the wrong impression',
      'I shouldn’t have said it was fine',
      'Let me correct that',
      'I was sugar-coating it',
      'I softened that too much',
      'I shouldn’t have promised that',
    ],
    lines: [
      { when: '!again', text: 'Oh. So the nice version wasn’t the real one.' },
      { when: 'again', text: 'It’s changed again. I don’t know which bit to write down.' },
    ],
  },
  setTarget: {
    kind: 'request',
    emotion: 'anxious',
    patterns: [
      'i_need_you|i_want_you|would_like_you|aim|let_us|commit 35|30|28|25 !#past !percent !@reopen !minute !day !20 !@followUp !review',
    ],
    examples: [
      'I need you at thirty-five a week by the end of next month',
      'Let’s aim for thirty a week',
      'Your target is 28 tickets in four weeks',
      'Can you commit to thirty-five?',
      'Get to 30 by March',
      'I want you closing 35 within two months',
      'Let’s set a goal of twenty-five to start',
      'Could you reach thirty in a month?',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'surprised',
        asks: 'promptBelow',
        text: 'Ooh, that’s a fair bit more than I do now. Am I behind, then?',
      },
      {
        when: 'core !yielded !disclosed',
        text: [
          'That’s a lot more than I’m doing. I want to say yes, I just can’t see how.',
          '[Jamie writes the number very small.] I’m already going flat out, is the thing.',
          'I could nod at that target, but I’d be nodding with my fingers crossed.',
        ],
      },
      {
        when: 'core !yielded disclosed',
        text: [
          'If I actually knew the product, maybe. That number still makes me gulp.',
          'I’d love to hit that. I’m scared of promising and flopping.',
          'It’s not impossible, that target. I’m just not brave enough to say yes yet.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'hopeful',
        text: [
          'Okay. I’ve got catching up to do, and that’s my target. I’m saying yes properly.',
          'Deal. [Jamie boxes the number in.] I’m below standard, so that’s what I’m aiming for.',
          'I’m behind, and I know it now. I’ll go for that number, no fingers crossed.',
        ],
      },
      { when: 'concluded', emotion: 'hopeful', text: 'That’s the target. It’s on page one.' },
    ],
  },
  stagedTarget: {
    kind: 'request',
    emotion: 'hopeful',
    implies: ['setTarget'],
    patterns: [],
    examples: [
      'Twenty-five this month and thirty-five the next',
      'We’ll build up in steps',
      'Add five a week until you reach the standard',
      'Then thirty-five by week eight',
      'Let’s ramp up gradually',
      'First 25, then 30, then 35',
      'I don’t expect thirty-five overnight',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'In steps sounds less terrifying. It’s the top step I can’t picture.',
          'Building up is kinder than all at once. I’m still a bit wobbly about getting there.',
          'A bit at a time. Maybe. I’m nearly believing it.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Step by step up to the standard. Yes, I’ll sign up to that.',
          'I can do it in stages. I’m going to draw a little ladder.',
          'Building up like that works for me. Agreed.',
        ],
      },
    ],
  },
  reopenTarget: {
    kind: 'request',
    emotion: 'anxious',
    patterns: ['@reopen under|below|down|halve|reduce|cut|less_than|fewer !#past !why'],
    examples: [
      'I want reopens under ten percent',
      'Bring the reopen rate down',
      'Let’s halve the reopens',
      'No more than one in ten coming back',
      'Aim for fewer reopened tickets',
      'Cut your reopens to 10%',
    ],
    lines: [
      {
        when: '!yielded !disclosed',
        text: [
          'I’d love fewer coming back. I just can’t always tell which ones will.',
          'Fewer reopens. The trouble is, they all look right when I send them.',
        ],
      },
      {
        when: '!core now:reopenTarget',
        emotion: 'puzzled',
        asks: 'promptBelow',
        text: 'Fewer coming back, okay. That sounds like more than a tip. Is my work below standard?',
      },
      {
        when: '!yielded disclosed',
        text: 'Fewer would come back if I wasn’t guessing. I daren’t promise just yet.',
      },
      {
        when: 'yielded',
        emotion: 'hopeful',
        text: [
          'Reopens down. Yes. That’s the one I want most.',
          'Agreed. When I close them, they stay closed.',
        ],
      },
    ],
  },
  mustImprove: {
    kind: 'request',
    emotion: 'anxious',
    patterns: [],
    examples: [
      'This has to change',
      'I need to see a big improvement',
      'You need to get your numbers up',
      'You have to close more tickets',
      'Just fix it',
      'I need you to speed up',
      'You must reach the standard',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'puzzled',
        asks: 'promptBelow',
        text: [
          'Always up for improving! Wait, though. Do you mean I’m behind?',
          'Ooh, okay, more oomph. Is my work actually a problem, then?',
        ],
      },
      {
        when: 'core !yielded',
        text: [
          'I want it to get better. I just thought I was already doing my best.',
          'It has to improve, I hear that. I haven’t got another gear that I know of.',
          'Better, yes. It’s the how that’s making me feel sick.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'It’s got to improve, and I’m going to see that it does.',
          'I will. I don’t want another chat like this one.',
        ],
      },
    ],
  },
  askWhenStuck: {
    kind: 'request',
    emotion: 'embarrassed',
    patterns: ['stuck|unsure|not_sure ask|come_to_me|tell_me|flag|escalate !#question !#past !what'],
    examples: [
      'When you’re stuck, ask someone',
      'Come to me if you don’t know',
      'Don’t guess, ask',
      'Flag it early next time',
      'Escalate after fifteen minutes',
      'Promise you’ll tell me when you’re struggling',
      'I need you to ask for help',
    ],
    lines: [
      {
        when: '!yielded !disclosed',
        text: [
          'Asking. Yes. It’s just some questions have a sell-by date.',
          'I always mean to ask. Then everybody looks so busy and clever.',
        ],
      },
      {
        when: '!yielded disclosed',
        text: [
          'Asking’s the bit I’m worst at. Though I’ve just told you the big one.',
          'It’d be quicker than guessing. I’ll go scarlet, mind.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'hopeful',
        text: ['I’ll ask. Even the ones that make me go red.', 'Stuck means speak up. I can do that.'],
      },
    ],
  },
  checkBeforeClosing: {
    kind: 'request',
    emotion: 'embarrassed',
    patterns: [],
    examples: [
      'Confirm the fix before you close',
      'Don’t close a ticket unless you’re sure',
      'Check with the customer first',
      'Test your answer before sending it',
      'Double-check that it’s solved',
      'Make sure it’s fixed the first time',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Checking before I close. I do tend to hit the button and hope.',
          'It’d catch a few. I worry it’d make me even slower.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'hopeful',
        text: ['Check it’s really fixed, then close. Will do.', 'Nothing gets closed on a hope any more.'],
      },
    ],
  },
  bringList: {
    kind: 'request',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'Bring me three tickets you struggled with',
      'Make a list of what you don’t know',
      'Keep a note of where you get stuck',
      'Write down the features that trip you up',
      'Track your numbers each day',
      'Send me your own plan',
    ],
    lines: [
      {
        when: '!yielded !disclosed',
        text: 'Writing it all down. It might come out longer than you’re expecting.',
      },
      {
        when: '!yielded disclosed',
        text: 'I’ve half got that already, in the back of this notebook. It’s mortifying.',
      },
      {
        when: 'yielded',
        emotion: 'hopeful',
        text: [
          'I’ll get it all written down for you. Colour-coded, probably.',
          'Homework. Good. I’m excellent at lists.',
        ],
      },
    ],
  },
  lessSocial: {
    kind: 'request',
    emotion: 'hurt',
    patterns: [],
    examples: [
      'Spend less time chatting',
      'Cut back on the social stuff',
      'Put the tickets before the quiz',
      'Leave the party planning for now',
      'Focus on the queue',
      'Keep the small talk short',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Less nattering, more queue. I don’t think that’s where most of the time goes, though.',
          'I do chat, I know. I thought that was me being good for morale.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: 'Queue first, fun after. Somebody else can do the birthday cards.',
      },
    ],
  },
  offerTraining: {
    kind: 'offer',
    emotion: 'relieved',
    patterns: [
      '#commitment|let_us book|enrol|arrange|get|put|sign|schedule|organise|set @training !#negated !#past',
    ],
    examples: [
      'I’ll book you on the next product course',
      'Let’s get you trained',
      'We can arrange a refresher',
      'You’ll do the training next week',
      'I’ll sign you up for the session',
      'Would some product training help?',
      'I can get you a place on the course',
      'You need to take the training',
    ],
    counterexamples: ['Did you attend the product training?'],
    lines: [
      {
        when: '!disclosed',
        emotion: 'embarrassed',
        text: [
          '[Jamie looks up very fast.] Training. Yes, please. As a refresher, obviously. From the very beginning, ideally.',
          'I’d really like a course. More than you’d think, actually.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'The actual training. Oh, yes please. I’ll sit at the front.',
          'I’d love to do the course. I’ve wanted that for six months and couldn’t say.',
          'A real go at the training. I could hug you. I won’t, but I could.',
          'Yes to the training. A thousand times yes.',
        ],
      },
      {
        when: 'disclosed again',
        text: [
          'The training, yes. I’ll be there if I have to crawl.',
          'I can’t wait to do that course and finally know what the buttons do.',
          'Training’s top of my list. Underlined twice.',
        ],
      },
    ],
  },
  offerBuddy: {
    kind: 'offer',
    emotion: 'hopeful',
    patterns: ['+@buddy !#past !why'],
    examples: [
      'You can shadow Rosa',
      'I’ll pair you with a senior agent',
      'Would you like a buddy?',
      'I’ll find you a mentor',
      'Someone experienced can check your replies',
      'You could sit with one of the seniors',
      'I’ll ask a colleague to work with you',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'Someone to sit with would be lovely. A bit scary, them seeing how I work, but yes.',
          'I’d like a buddy. I could watch what they click.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'A person I’m allowed to ask daft things. Yes, please.',
          'Learning off someone who really knows it would help so much.',
        ],
      },
      {
        when: 'again',
        text: ['Buddying up, yes. I’ll pay them in biscuits.', 'I’ll stick to them like a sticker.'],
      },
    ],
  },
  offerCoaching: {
    kind: 'offer',
    emotion: 'hopeful',
    patterns: [
      '#speaker|we|let_us go_through|sit_with_you|work_through|walk_through @ticket|together|@reopen !#past !number',
    ],
    examples: [
      'I’ll sit with you for an hour each week',
      'We can go through your reopened tickets together',
      'I’ll coach you myself',
      'I can walk you through the product',
      'Let’s work a few cases side by side',
      'I’ll review your replies before they go out',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'You’d go through it with me. Okay, yes. You might see some odd methods.',
          'That’s your own time you’re giving up. Thank you. I’d like that.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Going through real ones with you, and no bluffing. I’d love that.',
          'Yes, please. You can stop me right where I start guessing.',
        ],
      },
      { when: 'again', text: 'Time with you, yes. I’ll save up my nastiest tickets.' },
    ],
  },
  offerMaterials: {
    kind: 'offer',
    emotion: 'hopeful',
    patterns: ['send|share|give|get @materials !#past !#question'],
    examples: [
      'I’ll send you the recordings',
      'I have a cheat sheet you can use',
      'I’ll share the product guides',
      'There are templates that will help',
      'I’ll get you the slides',
      'Use the knowledge base',
    ],
    lines: [
      {
        when: '!disclosed',
        text: 'Something I can read on my own, quietly. Ooh, yes. The basic ones too, please.',
      },
      { when: 'disclosed', text: 'Proper notes, instead of my scribbles. I’ll go through every bit.' },
      'I’ll take anything written down. I’ve got highlighters.',
    ],
  },
  offerTime: {
    kind: 'offer',
    emotion: 'relieved',
    patterns: ['off_the_queue|protected_time|block_out|lighter_queue'],
    examples: [
      'We’ll take you off the queue for two days',
      'I’ll block out learning time',
      'You can have an hour a day to study',
      'I’ll lighten your load while you learn',
      'Start on the simpler tickets for now',
      'You can do it in work hours',
    ],
    lines: [
      'A bit of breathing room to get on top of it. That would really help.',
      'Oh, that’d be good. It’s hard to learn with the queue blinking at me.',
      'I’ll use that room properly, I promise.',
    ],
  },
  offerSupport: {
    kind: 'offer',
    emotion: 'hopeful',
    patterns: [],
    examples: [
      'I’m here to help',
      'I’ll support you',
      'You won’t be doing this alone',
      'I want to help you get there',
      'We’ll get you whatever you need',
      'I’m in your corner',
      'I’ve got your back',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'puzzled',
        text: 'Aw, thanks! I didn’t know I needed backing up, but I’ll have it.',
      },
      {
        when: 'core',
        text: [
          'Thank you. It’s less horrible if I’m not on my own with it.',
          'That’s kind. I think I’m going to need the help.',
          'I’m glad you’re on my side. I wasn’t sure, for a minute.',
        ],
      },
      { when: 'disclosed', text: 'Thanks. I’ve been doing it by myself so long, help sounds heavenly.' },
    ],
  },
  planTogether: {
    kind: 'offer',
    emotion: 'hopeful',
    patterns: ['let_us|we plan make|build|put|work|agree|create !@formalStep !if'],
    examples: [
      'Let’s make a plan together',
      'We’ll work out how to close the gap',
      'Let’s figure this out',
      'Let’s agree some next steps',
      'We can fix this together',
      'Let’s set a target',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'puzzled',
        text: 'Ooh, I love a plan. I’m not sure what this one’s for yet.',
      },
      {
        when: 'core !yielded',
        text: [
          'A plan. Okay. I’m still a bit winded, but I’ve got a pen.',
          'Working it out together sounds better than me panicking alone.',
        ],
      },
      {
        when: 'yielded',
        text: ['Yes, let’s. [Jamie turns to a clean page.]', 'A plan would make me feel loads better.'],
      },
    ],
  },
  reviewDate: {
    kind: 'offer',
    emotion: 'guarded',
    patterns: ['review|@followUp|reassess|reconvene #date !#past !every !each !weekly !@training'],
    examples: [
      'We’ll review it in four weeks',
      'Let’s meet again on the fifteenth',
      'We’ll check progress in a month',
      'I’ll book a review for next Friday',
      'Let’s look at the numbers again in two weeks',
      'Our follow-up is on 3 March',
      'Can we sit down again at the end of the month?',
      'Review in six weeks',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'puzzled',
        text: 'Another chat, lovely, it’s going in the diary. I’m not sure what we’re checking, mind.',
      },
      {
        when: 'core !yielded',
        text: [
          'A date to look at it again. Okay. That makes it feel very real.',
          'I’ll put the review in. I’m nervous about it already.',
        ],
      },
      {
        when: 'core !yielded date !word:today',
        text: [
          'We look again {onDate}. Okay. Gulp.',
          'So we check my numbers {onDate}. I’ve got butterflies already.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'hopeful',
        text: [
          'That’s the review in my diary. In pen.',
          'That date works. I want to have something good to show you.',
          'I’ll be there, and I’ll know my own numbers this time.',
        ],
      },
      {
        when: 'yielded date !word:today',
        emotion: 'hopeful',
        text: [
          'We review it {onDate}. That’s going in, in pen.',
          'We’ll see where I’ve got to {onDate}. I’ll be ready.',
          'A review {onDate}. [Jamie draws a star next to it.]',
        ],
      },
    ],
  },
  weeklyCheckIn: {
    kind: 'offer',
    emotion: 'hopeful',
    patterns: ['@followUp|review weekly|every|each|fortnightly|regular !#past !@ticket'],
    examples: [
      'We’ll check in every Friday',
      'Let’s have a weekly one-to-one',
      'I’ll meet you each week to track progress',
      'We’ll look at the numbers every Monday',
      'Let’s do regular catch-ups',
      'Fifteen minutes together every week',
    ],
    lines: [
      'Regular check-ins would be good. Then it can’t sneak up on me again.',
      'I’d like that. Little and often, and no more surprises.',
      {
        when: 'yielded',
        text: [
          'Check-ins, yes. I’ll bring my figures, pretty or not.',
          'I’ll set it to repeat in my calendar.',
        ],
      },
    ],
  },
  vagueReview: {
    kind: 'remark',
    emotion: 'puzzled',
    patterns: [],
    examples: [
      'We’ll review it at some point',
      'Let’s catch up again soon',
      'I’ll keep an eye on it',
      'We’ll see how it goes',
      'Let’s set a review date',
      'I’ll follow up with you',
    ],
    lines: [
      {
        when: '!said:reviewDate',
        next: 'askReview',
        text: ['So we’ll be coming back to it. Okay.', 'Looking at it again makes sense.'],
      },
      { when: 'said:reviewDate', text: 'Good. I’d rather you kept an eye on it than left me to wonder.' },
    ],
  },
  promotionLater: {
    kind: 'offer',
    emotion: 'hopeful',
    patterns: ['@promotion once|when|after|later|future|revisit !#negated !#question !first !minute'],
    examples: [
      'We can talk about promotion once you’re meeting the standard',
      'Promotion is a not yet',
      'Senior is possible further down the line',
      'Hold the target for a quarter and we’ll revisit it',
      'Senior stays open for the future',
      'Get the basics right first and then we’ll discuss your career',
    ],
    lines: [
      'So it’s ‘not yet’ rather than ‘not ever’. I can live on that.',
      'This job first, and then we can talk about the next. Okay.',
      {
        when: 'yielded',
        text: [
          'I’ll keep the promotion speech in a drawer till I’ve earned it.',
          'Standard first, senior chat after. That’s the right way round.',
        ],
      },
    ],
  },
  writeUp: {
    kind: 'offer',
    emotion: 'guarded',
    patterns: ['#commitment in_writing|write_this_up|summary|recap !#negated'],
    examples: [
      'I’ll write this up',
      'I’ll email you a summary',
      'You’ll get the plan in writing',
      'I’ll send over what we agreed',
      'I’ll put it in a note',
      'I’ll send a calendar invite',
    ],
    lines: [
      'Having it written down would help. Half of this is just ringing in my ears.',
      'Thanks. I’ll read it when my face has cooled down.',
    ],
  },
  workTip: {
    kind: 'offer',
    emotion: 'hopeful',
    patterns: [],
    examples: [
      'Start the day with the quick ones',
      'Try batching similar tickets',
      'Set a timer for each case',
      'Keep your replies shorter',
      'Triage the queue first',
      'Turn off notifications while you work',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'I can try working that way. It might not be the whole problem, but I’ll try.',
          'That’s a good tip. It’d help on the ones I understand, anyway.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Good tip. It’ll work even better once I know the product.',
          'I’ll give that a go. It’s in the notebook.',
        ],
      },
    ],
  },
  ackShock: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: [
      '@understanding|@perception shock|surprise|hard_to_hear|lot_to_take|upset|blindsided !#question',
    ],
    examples: [
      'I can see this is a shock',
      'I know this is hard to hear',
      'It’s a lot to take in',
      'This isn’t what you expected',
      'You look upset',
      'No wonder you feel blindsided',
      'You thought it was going well',
      'I know this stings',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'You’ve gone all gentle. Now I’m worried.' },
      {
        when: 'core',
        text: [
          'It is a bit of a wallop. I came in here practically skipping.',
          'Thanks. I’m smiling, but that’s just what my face does.',
          '[Jamie nods hard.] I really did think I was doing well.',
          'It’s a lot. It helps that you’ve noticed.',
        ],
      },
      {
        when: 'core disclosed',
        text: [
          'It’s been quite a morning. Thanks for being nice about it.',
          'It hurts, but part of me was always waiting for it.',
        ],
      },
      { when: 'yielded', text: 'It stung. I’m glad I know, though.' },
    ],
  },
  ackPromotion: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: ['@understanding @promotion hope|want|heart|excited|disappointed !#question'],
    examples: [
      'I know you were hoping for a promotion',
      'You had your heart set on moving up',
      'I get that you wanted the senior role',
      'That must be disappointing',
      'I love your ambition',
      'I know how much the promotion means',
    ],
    lines: [
      { when: '!core', emotion: 'hopeful', text: 'I have been hoping! I’ve not exactly been subtle.' },
      {
        when: 'core',
        text: [
          'I did want it. I’d told my nan and everything.',
          'I’d got my hopes right up. Thanks for not laughing.',
        ],
      },
    ],
  },
  ackEffort: {
    kind: 'acknowledgement',
    emotion: 'warm',
    patterns: [],
    examples: [
      'I know you work hard',
      'I can see how much you care',
      'You want customers to feel looked after',
      'I don’t doubt your effort',
      'You’ve been trying your best',
      'I appreciate that you’re thorough',
    ],
    lines: [
      { when: '!core', emotion: 'pleased', text: 'I do try! It’s nice that it shows.' },
      {
        when: 'core',
        text: [
          'I really do try. That’s what makes it so confusing.',
          'Thank you. I’d hate you to think I didn’t care.',
        ],
      },
      {
        when: 'core disclosed',
        text: [
          'I’ve worked ever so hard. Just mostly at covering up.',
          'Thanks. All that effort might go somewhere useful now.',
        ],
      },
    ],
  },
  ackEmbarrassment: {
    kind: 'acknowledgement',
    emotion: 'embarrassed',
    expectedWhen: 'disclosed|afterCue',
    patterns: [],
    examples: [
      'That must have been exhausting to hide',
      'I understand why you felt embarrassed',
      'That’s a lonely thing to carry',
      'It sounds stressful',
      'The longer you left it, the harder it got',
      'It’s hard to ask for help when you’re new',
      'You must have been so worried',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          '[Jamie fiddles with the ponytail.] It’s not always as jolly in my head as it looks.',
          'It does get a bit much, some days. I don’t usually let on.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'It’s been horrible. Every day I left it, it got more embarrassing.',
          'I’ve had a knot in my stomach since about week three.',
          'It’s tiring, being that cheerful and that lost at the same time.',
        ],
      },
    ],
  },
  noShame: {
    kind: 'acknowledgement',
    emotion: 'relieved',
    expectedWhen: 'disclosed',
    patterns: ['no_shame|nothing_to_be_embarrassed|nothing_to_be_ashamed|no_need_to_be_embarrassed'],
    examples: [
      'There’s no shame in missing a course',
      'It’s nothing to be embarrassed about',
      'That’s not your fault',
      'I don’t think any less of you',
      'It could happen to anyone',
      'You can’t know what you were never taught',
      'You’re not stupid',
    ],
    lines: [
      {
        when: '!disclosed',
        emotion: 'embarrassed',
        text: [
          'That’s nice of you. I’m quite good at feeling silly anyway.',
          '[Jamie looks at the notebook.] I hope you’d still say that if you watched me work.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          '[Jamie breathes out.] I’d built it up into this enormous crime.',
          'Thank you. I was so sure you’d think I was a fraud.',
          'I wish I’d known you’d take it like this. I’d have said months ago.',
        ],
      },
    ],
  },
  thankHonesty: {
    kind: 'acknowledgement',
    emotion: 'relieved',
    expectedWhen: 'disclosed',
    patterns: ['@gratitude|glad telling_me|told_me|honest|honesty|sharing|opening_up'],
    examples: [
      'Thank you for telling me',
      'I’m glad you told me',
      'I appreciate your honesty',
      'That took courage',
      'Thanks for being open',
      'It took guts to admit that',
    ],
    lines: [
      {
        when: '!disclosed',
        emotion: 'embarrassed',
        text: 'That’s all right. I’m trying to be honest. I’m working up to it.',
      },
      {
        when: 'disclosed',
        text: [
          'I nearly didn’t say. I feel about a stone lighter.',
          'It’s the first time I’ve said it out loud. The ceiling stayed up.',
          'Thanks for not making a face.',
        ],
      },
    ],
  },
  reflectSecret: {
    kind: 'acknowledgement',
    emotion: 'embarrassed',
    expectedWhen: 'disclosed',
    patterns: [],
    examples: [
      'So you never had the training',
      'You’ve been guessing ever since',
      'You’ve been teaching yourself from old tickets',
      'So you look up every answer from scratch',
      'You’ve been working without the basics',
      'You missed it and felt you couldn’t say',
    ],
    lines: [
      { when: '!disclosed', text: '[Jamie goes red to the ears.] That’s a bit close to home.' },
      {
        when: 'disclosed',
        text: [
          'That’s it. Six months of old tickets and crossed fingers.',
          'Pretty much. It sounds bonkers when somebody else says it.',
        ],
      },
    ],
  },
  explainsIt: {
    kind: 'acknowledgement',
    emotion: 'relieved',
    expectedWhen: 'disclosed',
    patterns: ['that|it|this +explain a_lot|gap|number|why|much|@reopen !#question'],
    examples: [
      'That explains a lot',
      'Now the numbers make sense',
      'No wonder it takes you longer',
      'That accounts for the reopens',
      'So it’s a knowledge gap',
      'Now we know the cause',
    ],
    lines: [
      {
        when: '!disclosed',
        emotion: 'guarded',
        text: 'It’s part of it, anyway. Maybe not the biggest part.',
      },
      {
        when: 'disclosed',
        text: [
          'It does sort of explain it. I’d been scared I was just slow.',
          'I think it’s most of the problem. I’m quick on the bits I know.',
        ],
      },
    ],
  },
  ownSilence: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: ['#speaker|we|someone should_have told|said|raised|flagged|tell|raise !#question !you_should'],
    examples: [
      'I should have told you sooner',
      'It’s my fault nobody said anything',
      'I’m sorry you’re only hearing this now',
      'You’re right, nobody told you',
      'You deserved this feedback months ago',
      'I let it go on too long',
      'That’s on me',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'anxious',
        text: 'There’s something you’ve been meaning to tell me, then. Uh-oh.',
      },
      {
        when: 'core',
        text: [
          'Thank you for saying that. I took all the quiet as a thumbs-up.',
          'I do wish I’d known. But it helps, you owning that.',
          'That’s decent of you. I’d have hated finding out even later.',
        ],
      },
      {
        when: 'core disclosed',
        emotion: 'warm',
        text: [
          'Well, we both sat on something, then.',
          'Thanks. I can hardly tell anyone off for keeping quiet.',
        ],
      },
    ],
  },
  ownOnboarding: {
    kind: 'acknowledgement',
    emotion: 'relieved',
    expectedWhen: 'disclosed',
    patterns: [],
    examples: [
      'I should have checked you’d had the training',
      'We dropped the ball on your onboarding',
      'It was my job to rebook it',
      'That’s a gap in our process',
      'I should have noticed you were struggling',
      'We failed to set you up properly',
    ],
    lines: [
      {
        when: '!disclosed',
        emotion: 'embarrassed',
        text: 'My start was a bit patchier than anyone realised. That’s not all down to you.',
      },
      {
        when: 'disclosed',
        text: [
          'That’s kind. I did work quite hard at not being noticed, though.',
          'I never thought of it as anyone’s slip but mine. Halves, then.',
        ],
      },
    ],
  },
  notFired: {
    kind: 'acknowledgement',
    emotion: 'relieved',
    patterns: ['~fire|fired|sack|sacked|warning|disciplinary|in_trouble|losing_your_job !#question !if'],
    examples: [
      'You’re not being fired',
      'Your job isn’t at risk today',
      'This isn’t a formal warning',
      'You’re not in trouble',
      'Nobody is getting sacked',
      'This is not disciplinary',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'surprised',
        text: 'I didn’t think I was in trouble! Not until just now, anyway.',
      },
      {
        when: 'core',
        text: [
          'Oh, thank goodness. My brain had already packed my desk.',
          'Okay. Still got a job. I can breathe a bit.',
        ],
      },
    ],
  },
  believe: {
    kind: 'acknowledgement',
    emotion: 'hopeful',
    patterns: ['fixable|believe_in_you|turn_this_around|turn_it_around !#negated !#question !@obligation'],
    examples: [
      'I believe you can do it',
      'This is fixable',
      'You’ll get there',
      'I know you’re capable',
      'I want you to succeed',
      'I’m confident you can turn it around',
      'We can sort that out',
    ],
    lines: [
      { when: '!core', emotion: 'pleased', text: 'Aw. It’s lovely to be believed in, whatever it’s for.' },
      {
        when: 'core !yielded',
        text: [
          'I hope you’re right. I was sure of myself ten minutes ago.',
          'It helps that you haven’t written me off.',
        ],
      },
      { when: 'core disclosed', text: 'So it can be mended. It’s felt so permanent, in my head.' },
      {
        when: 'yielded',
        text: ['Thank you. I’m starting to think I can, too.', 'I’m going to try and prove you right.'],
      },
    ],
  },
  notPersonal: {
    kind: 'acknowledgement',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'This isn’t about you as a person',
      'I’m not saying you’re lazy',
      'It’s about the work, not your character',
      'Your attitude isn’t the problem',
      'No one’s calling you a failure',
      'I’m not attacking you',
    ],
    lines: [
      'The work, not me. I’ll try and keep those apart. They’re a bit tangled.',
      'Thanks. I do tend to hear ‘we don’t like you’ when nobody’s said it.',
    ],
  },
  confidential: {
    kind: 'acknowledgement',
    emotion: 'relieved',
    expectedWhen: 'disclosed',
    patterns: ['between_us|confidential|stays_in_this_room|between_you_and_me'],
    examples: [
      'This stays between us',
      'Nobody else needs to know',
      'I won’t tell the team',
      'It’s confidential',
      'I’ll be discreet',
      'We can just call it a refresher',
    ],
    lines: [
      { when: '!disclosed', text: 'Thanks. I’d hate this going round the kitchen.' },
      {
        when: 'disclosed',
        text: [
          'Thank you. I might tell the others myself, once it’s a funny story.',
          'Oh, good. That was the bit keeping me awake.',
        ],
      },
    ],
  },
  safeToAsk: {
    kind: 'acknowledgement',
    emotion: 'relieved',
    patterns: ['no_stupid_question|no_silly_question|door_is_always_open|okay_to_ask'],
    examples: [
      'Asking questions will never count against you',
      'There are no stupid questions',
      'My door is always open',
      'It’s okay not to know things',
      'Everyone needs help sometimes',
      'Nobody will judge you for asking',
    ],
    lines: [
      {
        when: '!disclosed',
        emotion: 'embarrassed',
        text: [
          'That’s good to know. Some of my questions are very, very basic.',
          'I tell customers that all day. I never think it applies to me.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'You may regret that. I’ve got six months of questions saved up.',
          'I’ll try and believe that. It’d be lovely to just ask.',
        ],
      },
    ],
  },
  smallTalk: {
    kind: 'remark',
    emotion: 'pleased',
    expectedWhen: '!core',
    patterns: [],
    examples: [
      'How was your weekend?',
      'How are you today?',
      'How’s it going?',
      'Did you have a good lunch?',
      'How’s your morning been?',
      'Thanks for the flapjacks',
    ],
    lines: [
      {
        when: '!core',
        text: [
          'All good with me, thanks! I’ve been baking, and the team quiz is nearly written.',
          'Oh, I’m grand! I got a seat on the bus and somebody’s dog said hello.',
        ],
      },
      {
        when: 'core',
        emotion: 'hurt',
        text: [
          'I was having a lovely day until about five minutes ago.',
          'Bit wobbly, to be honest. I’ll perk up.',
        ],
      },
    ],
  },
  sitDown: {
    kind: 'remark',
    emotion: 'pleased',
    expectedWhen: '!core',
    patterns: [],
    examples: [
      'Come on in',
      'Have a seat',
      'Thanks for coming',
      'Thanks for making time',
      'Grab a chair',
      'Close the door, would you',
    ],
    lines: [
      {
        when: '!core',
        text: [
          'Thanks for having me! Ooh, it’s cosy in this room.',
          'Of course! [Jamie settles in, notebook open.]',
        ],
      },
      { when: 'core', emotion: 'guarded', text: 'I’m not going anywhere. My legs have gone funny.' },
    ],
  },
  performanceAgenda: {
    kind: 'remark',
    emotion: 'hopeful',
    expectedWhen: '!core',
    patterns: [
      'talk|discuss|go_through|chat|look_at performance|number|@ticket|6_month want|need|like !#question !#date',
    ],
    examples: [
      'I want to talk about your performance',
      'Let’s go through your ticket numbers',
      'This is about your first six months',
      'I’d like to discuss how the work is going',
      'I have some feedback for you',
      'We’re here to look at your results',
    ],
    lines: [
      {
        when: '!core',
        text: [
          'Ooh, how I’m getting on. Brill. Nobody’s really told me yet.',
          'Lovely, I’ve been dying for some feedback. [Jamie uncaps a glittery pen.]',
        ],
      },
      {
        when: 'core',
        emotion: 'guarded',
        text: ['My work. Yes. I’m listening properly now.', 'Okay. Back to how I’m actually doing.'],
      },
    ],
  },
  badNews: {
    kind: 'remark',
    emotion: 'anxious',
    expectedWhen: '!core',
    patterns: [],
    examples: [
      'This will be a difficult conversation',
      'I have a concern to raise',
      'This may come as a surprise',
      'I’m going to be direct',
      'It’s not good news',
      'I need to be honest with you',
    ],
    lines: [
      {
        when: '!core',
        text: [
          'Oh. That’s not your good-news voice.',
          '[The grin slips a little.] Right. That sounds a bit ominous.',
          'Ooh, okay. Serious chat. I’ll sit up.',
        ],
      },
      {
        when: 'core',
        text: ['Okay. I’d rather have it straight, I think.', 'Right. I’m holding on to the chair.'],
      },
    ],
  },
  praiseWarmth: {
    kind: 'remark',
    emotion: 'pleased',
    patterns: ['@team|@customer|everyone|people +love|like|adore you !#question !but'],
    examples: [
      'Everyone likes you',
      'You’re great with customers',
      'You bring real energy to the team',
      'Your attitude is a real asset',
      'You’re a joy to have around',
      'People do like you',
      'I value your warmth',
    ],
    lines: [
      {
        when: '!core',
        text: [
          'Aw, stop it! I do love it here. I knew this was going to be a nice one.',
          '[Jamie beams.] That’s going straight in my promotion speech.',
          'Oh, you’ve made my week! This is going even better than I’d hoped.',
        ],
      },
      {
        when: 'core !yielded',
        emotion: 'hopeful',
        text: [
          'Thank you. So I’m getting the people bit right, at least.',
          'That’s lovely to hear. I’m very tempted to only remember that part.',
          'Aw. I’m clinging to that one.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'Thanks. I’ll keep that bit, and fix the rest.',
          'That’s kind. I know it doesn’t cancel the numbers.',
        ],
      },
      {
        when: 'conceded',
        text: ['[Jamie glows.] Honestly, best meeting ever.', 'Stop, my head won’t fit through the door!'],
      },
    ],
  },
  parkPromotion: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'We’ll come to the promotion later',
      'Let’s park the senior role for now',
      'Before we talk about promotion',
      'Put promotion aside for a moment',
      'Today is about your current role',
      'First I want to stay with the numbers',
    ],
    lines: [
      'Okay, senior stuff on the shelf. The job I’ve actually got first.',
      'Parking it. [Jamie folds down the corner of a page.]',
    ],
  },
  whyTelling: {
    kind: 'remark',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'I’m telling you so you have a chance to fix it',
      'You deserve to know where you stand',
      'It wouldn’t be fair to keep quiet',
      'I’m raising it because I care',
      'That’s why I’m telling you now',
      'I’d rather you heard it now',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'anxious',
        text: 'That’s the sort of thing people say just before the ouch.',
      },
      {
        when: 'core',
        text: [
          'I suppose knowing now beats bouncing along for another six months.',
          'I get why you’re saying it. I’ll be grateful by about Thursday.',
        ],
      },
    ],
  },
  selfDisclosure: {
    kind: 'remark',
    emotion: 'warm',
    patterns: [],
    examples: [
      'I struggled in my first year too',
      'I once got the same feedback',
      'I was scared to ask questions when I started',
      'I’m new to managing',
      'I find these conversations hard',
      'It happened to me as well',
    ],
    lines: [
      'I’d never have guessed that about you. You always look so sorted.',
      'That makes me feel a bit less like the only one who wobbles.',
    ],
  },
  shouldHaveSaid: {
    kind: 'remark',
    emotion: 'embarrassed',
    expectedWhen: 'disclosed',
    patterns: ['you_should_have told|said|asked|come|tell|ask'],
    examples: [
      'You should have told me',
      'I wish you’d said something sooner',
      'You could have asked',
      'Hiding it made things worse',
      'It was your responsibility to speak up',
      'Keeping quiet wasn’t okay',
    ],
    lines: [
      {
        when: '!disclosed',
        emotion: 'defensive',
        text: 'Maybe I should have checked. I didn’t know there was anything to check.',
      },
      {
        when: 'disclosed',
        text: [
          'I know. I should have said on day one. I’m sorry.',
          'You’re right. I kept thinking I’d catch up before it mattered.',
        ],
      },
    ],
  },
  praiseResponse: {
    kind: 'remark',
    emotion: 'warm',
    expectedWhen: 'yielded',
    patterns: [],
    examples: [
      'You’ve taken this really well',
      'Thanks for taking it seriously',
      'That’s the right attitude',
      'You’ve handled this maturely',
      'I’m proud of how you responded',
      'Thanks for hearing me out',
    ],
    lines: [
      {
        when: '!yielded',
        emotion: 'guarded',
        text: 'I’m not sure I’m taking it well. I’m just taking it quietly-ish.',
      },
      {
        when: 'yielded',
        text: [
          'Thanks. I may have a tiny cry in the stationery cupboard, but I’m all right.',
          'Thank you for telling me properly. It can’t have been fun.',
        ],
      },
    ],
  },
  offerBreak: {
    kind: 'remark',
    emotion: 'hurt',
    patterns: [],
    examples: [
      'Do you need a minute?',
      'Would you like some water?',
      'We can take a break',
      'Here’s a tissue',
      'Go and get some air',
      'Can I get you a tea?',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'pleased',
        text: 'I’m all set, thanks! I’ve had two hot chocolates already.',
      },
      {
        when: 'core',
        text: [
          '[Jamie takes a long breath.] Thanks. I’m okay to keep going.',
          'That’s kind. Give me two ticks and I’ll be fine.',
        ],
      },
      { when: 'concluded', text: 'Thanks. A lap of the car park should do it.' },
    ],
  },
};
