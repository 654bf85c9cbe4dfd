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
    counterexamples: [
      'You’re not underperforming',
      'Do you think you’re meeting the standard?',
      'Your work is good',
      'No, not at all',
    ],
    lines: [
      {
        when: '!again',
        text: [
          '[The smile stays a second too long.] So my work’s not where it should be. I honestly thought I was flying.',
          'Oh. I’m under the bar. That’s the opposite of what I came in expecting.',
          '[Jamie’s pen stops.] So I’m falling short. I really thought it was going well.',
        ],
      },
      {
        when: '!again act:hedge|word:uncertainty !offended|conceded|yielded',
        text: 'Oh. You’re putting it gently, but that means I’m behind. I thought I was doing really well.',
      },
      {
        when: '!again played:everyoneLikesMe|played:nobodySaid|played:smallTweak',
        emotion: 'hurt',
        text: [
          'So I’m not up to standard. It’s horrible hearing it said out loud.',
          '[Jamie swallows.] So that’s where my work stands. Under the line.',
        ],
      },
      {
        when: '!again disclosed played:letMeOff|played:calledFine|played:everyoneLikesMe|played:nobodySaid|played:smallTweak',
        emotion: 'embarrassed',
        text: 'So I’m below standard, reason or no reason. I suppose I knew that.',
      },
      {
        when: '!again offended',
        emotion: 'withdrawn',
        text: 'So my work isn’t good enough. It’s the first I’ve heard of it.',
        next: 'none',
      },
      {
        when: '!again conceded',
        emotion: 'puzzled',
        text: 'Hang on. That sounds like my work isn’t all right after all.',
      },
      {
        when: 'again !yielded',
        emotion: 'hurt',
        text: [
          'I really am falling short, then. I keep waiting for you to say ‘only kidding’.',
          'I do hear it. It just won’t fit with the six months I thought I’d had.',
          'Not where I should be. Oof. That doesn’t sting any less.',
          'So the work’s not there yet, whichever way I hold it.',
        ],
      },
      {
        when: 'again !yielded disclosed',
        emotion: 'embarrassed',
        text: [
          'I suppose I would be falling short, with all that guessing.',
          'I know. Owning up doesn’t magically make the work good.',
        ],
      },
      {
        when: 'again offended',
        emotion: 'withdrawn',
        text: ['I heard. My work’s not good enough.', 'You’ve made it very clear that I’m behind.'],
      },
      { when: 'again conceded', emotion: 'puzzled', text: 'Oh. Now it sounds like I’m behind again.' },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'Okay. That’s where I stand, then.',
          'I know. It’s not there yet.',
          'I’m not going to argue with that.',
        ],
      },
      {
        when: '!again word:currentCount word:standardCount !word:reopen !offended|conceded|yielded',
        text: '[Jamie’s pen stops.] Fifteen a week under the standard. Oh. I honestly thought I was flying.',
      },
      {
        when: '!again word:currentCount word:standardCount word:reopen !word:deferral !offended|conceded|yielded',
        text: '[The smile goes.] Fifteen a week under the standard, and reopens too. I honestly thought I was flying.',
      },
      {
        when: '!again now:blameAbove !offended|conceded|yielded',
        text: 'So on paper I’m below standard. Oh. It doesn’t sound like that’s coming from you, though.',
      },
      {
        when: '!again now:setTarget !offended|conceded|yielded',
        text: 'Oh. Below standard, and a target to hit. That’s the opposite of what I came in expecting.',
      },
      {
        when: '!again word:reopen !word:deferral !word:standardCount !offended|conceded|yielded',
        text: '[Jamie’s pen stops.] So I’m falling short, and my tickets come back. I really thought it was going well.',
      },
      {
        when: 'again after:everyoneLikesMe !offended|conceded|yielded',
        text: 'So I can be liked and still be under the standard. Oof.',
      },
      {
        when: '!again core after:everyoneLikesMe !offended|conceded|yielded',
        text: 'Liked, and still not up to standard. I didn’t know you could be both.',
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
        when: '!again !core !now:standard|now:ticketGap',
        asks: 'promptBelow',
        text: [
          'About twenty a week, that’s me. I was quite proud of that. Is it too low?',
          'Twenty-ish, sounds right. I do a little star for each one. Hang on, is that a problem?',
        ],
      },
      {
        when: '!again core !now:standard|now:ticketGap',
        text: [
          'About twenty. I really thought that was a decent week.',
          'Twenty-ish, I know. I’d been giving myself gold stars for that.',
        ],
      },
      {
        when: 'again !yielded !now:standard|now:ticketGap',
        text: [
          'Twenty. It sounded like such a nice big number this morning.',
          'I know what I’m on. I just never saw it as a bad thing.',
        ],
      },
      {
        when: 'yielded !now:standard|now:ticketGap',
        emotion: 'resigned',
        text: [
          'Twenty’s where I’m starting from, then.',
          'About twenty, I know. Not for much longer, I hope.',
        ],
      },
      {
        when: '!again offended !now:standard|now:ticketGap',
        emotion: 'withdrawn',
        text: 'I do about twenty, yes. Nobody ever told me that was bad.',
      },
      {
        when: 'again offended !now:standard|now:ticketGap',
        emotion: 'withdrawn',
        text: 'I know what my number is.',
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
      'You do 20 and it should be 35',
      'Twenty is well short of thirty-five',
      'The job needs 35 and you’re closing 20',
    ],
    lines: [
      {
        when: '!again',
        text: 'I’m that far behind on tickets. Crumbs. I honestly thought my number was a good one.',
      },
      {
        when: '!again word:currentCount word:standardCount !word:reopen !offended|conceded|yielded',
        text: [
          'Twenty, against thirty-five. Oh. That gap’s most of another me.',
          '[Jamie does the sum.] That puts me fifteen short, every week. I thought I was keeping up.',
        ],
      },
      {
        when: '!again word:currentCount word:standardCount word:reopen !word:deferral !offended|conceded|yielded',
        text: [
          'Twenty against thirty-five, and they’re bouncing back too. Oh. I thought I was doing well.',
          '[Jamie does the sum.] Fifteen short every week, and reopens on top. I thought I was keeping up.',
        ],
      },
      {
        when: '!again word:reopen !word:deferral !offended|conceded|yielded',
        text: 'That far short, and they’re coming back as well. Crumbs. I thought my numbers were good.',
      },
      {
        when: '!again word:currentCount word:standardCount now:noPromotion word:reopen !word:deferral !offended|conceded|yielded',
        text: '[The smile slides off.] No promotion, fifteen short a week, and reopens on top. I thought I was flying.',
      },
      {
        when: '!again offended',
        emotion: 'withdrawn',
        text: 'I didn’t know I was that far behind.',
        next: 'none',
      },
      {
        when: '!again conceded',
        emotion: 'puzzled',
        text: 'Hang on. Those two numbers are a long way apart.',
      },
      {
        when: 'again !yielded',
        emotion: 'anxious',
        text: [
          'I keep redoing that sum, hoping the gap will shrink.',
          'It’s a big gap. I can’t make it look any prettier.',
          'Not enough tickets, I know. I felt so busy, that’s the daft part.',
        ],
      },
      {
        when: 'again !yielded disclosed',
        emotion: 'embarrassed',
        text: 'That gap is all the hours I spend looking things up.',
      },
      {
        when: 'again offended',
        emotion: 'withdrawn',
        text: ['I’ve got the numbers. I’m not likely to forget them now.', 'I can see how big the gap is.'],
      },
      {
        when: 'again conceded',
        emotion: 'puzzled',
        text: 'Oh. Those numbers again. I thought we’d finished with them.',
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['That’s a lot of tickets to find. I’ve got that.', 'It’s a proper gap, I know.'],
      },
      {
        when: '!again word:currentCount word:standardCount now:allFine|now:minimise|now:lowerBar|now:doubtFigures|now:dropIt !offended|conceded|yielded',
        text: 'Oh, fifteen short. That sounds like a lot, but you don’t seem too bothered.',
      },
    ],
  },
  lowVolume: {
    kind: 'proposition',
    emotion: 'surprised',
    patterns: [
      '@ticket|number|productivity +low|below|under|short|terrible|poor|few|behind !@uncertainty !touch !#number !#question !@reopen !@obligation',
      '~close|do|get enough @ticket !#question',
      'too_slow !#question',
    ],
    examples: [
      'You’re not closing enough tickets',
      'Your ticket numbers are too low',
      'Your volume is far below target',
      'You’re too slow',
      'Your numbers aren’t where they need to be',
      'You get through too few cases',
    ],
    lines: [
      {
        when: '!again',
        text: [
          'Oh. I’m not getting through enough. I honestly thought my number was a good one.',
          '[The grin fades.] So I’m behind on tickets. I felt so busy, I assumed I was keeping up.',
        ],
        next: 'askFigures',
      },
      {
        when: '!again word:reopen !word:deferral !offended|conceded|yielded',
        text: 'Too few, and they’re coming back as well. Oh. I thought I was keeping up.',
        next: 'askFigures',
      },
      {
        when: '!again said:ticketGap !now:ticketGap',
        emotion: 'anxious',
        text: 'So it’s the amount I get through. I’d never thought of myself as slow.',
      },
      {
        when: '!again offended',
        emotion: 'withdrawn',
        text: 'So I’m too slow. That’s news to me.',
        next: 'none',
      },
      {
        when: '!again conceded',
        emotion: 'puzzled',
        text: 'Hang on. That sounds like my tickets are too low after all.',
      },
      {
        when: 'again !yielded',
        emotion: 'anxious',
        text: [
          'I’m not closing enough. I do hear it, I just feel so busy all day.',
          'It keeps coming back to how many I close.',
        ],
      },
      { when: 'again offended', emotion: 'withdrawn', text: 'I’m too slow. You’ve said.' },
      { when: 'again conceded', emotion: 'puzzled', text: 'Oh. So the ticket thing’s still a thing.' },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['I need to get through more, I know.', 'More tickets. I’m not disputing it.'],
      },
      {
        when: '!again word:standardCount word:currentCount !offended|conceded|yielded',
        text: 'Twenty, and it should be thirty-five. Oh. I honestly thought my number was a good one.',
      },
    ],
  },
  slightlyLow: {
    kind: 'proposition',
    emotion: 'puzzled',
    patterns: [
      '@ticket|number|@data|speed low|light|modest|slow|not_quite|higher @uncertainty|bit|touch|smidge !#number !#question',
    ],
    examples: [
      'The tickets are maybe slightly on the low side',
      'Your numbers are a tiny bit low',
      'The numbers could be a smidge higher',
      'The tickets are perhaps not quite where we’d ideally want them',
      'You’re only slightly behind',
      'There’s a bit of a thing with the ticket numbers',
    ],
    lines: [
      {
        when: '!again !core',
        asks: 'promptBelow',
        text: [
          'Oh, my tickets are on the low side. I’d no idea. Is that an actual problem?',
          'My numbers could be higher, okay. You’re being ever so gentle. Am I below where I should be?',
        ],
      },
      {
        when: '!again core',
        text: 'So my numbers are lower than they should be. You’re being very gentle about it.',
      },
      { when: '!again conceded', text: 'Oh. So there’s still something about my numbers.' },
      {
        when: 'again',
        text: [
          'On the low side, yes. It sounds quite mild, the way you say it.',
          'So the numbers do need a nudge upwards.',
        ],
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
          'Thirty-five a week. And I’m on about twenty. Oh, that’s miles under.',
          '[Jamie blinks.] Thirty-five. I’ve been skipping home pleased with twenty.',
        ],
      },
      {
        when: '!again word:reopen !word:deferral !offended|conceded|yielded',
        text: 'Thirty-five, when I’m on twenty, and mine are bouncing back too. Oh. I thought I was doing well.',
      },
      {
        when: '!again offended',
        emotion: 'withdrawn',
        text: 'I didn’t know thirty-five was expected of me.',
        next: 'none',
      },
      { when: '!again conceded', emotion: 'puzzled', text: 'Hang on. Thirty-five’s a lot more than I do.' },
      {
        when: 'again !yielded',
        emotion: 'anxious',
        text: [
          'Thirty-five. It gets bigger every time I hear it.',
          'So thirty-five’s just normal. Not amazing, normal.',
          'I’ve written thirty-five down. I’m just staring at it a bit.',
        ],
      },
      { when: 'again offended', emotion: 'withdrawn', text: 'Thirty-five. I heard you.' },
      { when: 'again conceded', emotion: 'puzzled', text: 'Oh. So the thirty-five’s still there.' },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['Thirty-five. That’s the job, I know.', 'Thirty-five a week. It’s going on a sticky note.'],
      },
      {
        when: '!again now:ticketCount !word:reopen !offended|conceded|yielded',
        text: [
          'Twenty, when it should be thirty-five. Oh. That’s miles off, and I’d been so pleased with myself.',
          '[Jamie counts it out.] So I’m fifteen short a week. I honestly thought I was doing well.',
        ],
      },
      {
        when: '!again now:ticketCount word:reopen !word:deferral !offended|conceded|yielded',
        text: [
          'Fifteen short a week, and they’re bouncing back too. Oh. I honestly thought I was doing well.',
          '[The grin fades.] Twenty against thirty-five, and all those reopens. I’d never added it up.',
        ],
      },
      {
        when: '!again said:ticketCount|said:askOwnNumbers|said:lowVolume !now:ticketCount !offended|conceded|yielded',
        text: 'Thirty-five. Oh. So I’m barely past halfway.',
      },
      {
        when: '!again now:ticketCount word:standardCount now:allFine|now:minimise|now:lowerBar|now:doubtFigures|now:dropIt !offended|conceded|yielded',
        text: 'Twenty, and it’s meant to be thirty-five. Oh. Still, you don’t sound too worried.',
      },
    ],
  },
  reopens: {
    kind: 'proposition',
    emotion: 'embarrassed',
    isSpecific: true,
    patterns: [
      '+@reopen quarter|25|1_in_4|too_many|a_lot|high !#question !@obligation !down !under',
      'back_in_touch|write_in_again|contact_us_again !#question',
    ],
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
          'They’re coming back. Oh no. I thought people just liked writing to me.',
          '[Jamie goes pink.] I knew the odd one bounced. I never added them up.',
          'So I wave them off all cheery, and they’re not even fixed.',
        ],
      },
      {
        when: '!again !core !disclosed now:reopens',
        emotion: 'surprised',
        asks: 'promptBelow',
        text: [
          'They’re coming back. Oh. I’d never added them up. Are you saying my work’s below standard?',
          'Oh no, I thought it was just the odd one bouncing. So is there a real problem with my work?',
        ],
      },
      {
        when: '!again disclosed',
        text: 'The ones that come back will be the ones I guessed. Oh, that’s grim.',
      },
      {
        when: '!again offended',
        emotion: 'withdrawn',
        text: 'I didn’t know they were coming back like that.',
      },
      { when: '!again conceded', emotion: 'puzzled', text: 'Oh. Tickets coming back doesn’t sound so good.' },
      {
        when: 'again !yielded',
        text: [
          'The reopened ones bother me more than the speed, actually.',
          'I can’t really call it helping if they have to come back.',
          'I hate that they come back. I wouldn’t go back to a café like that.',
        ],
      },
      {
        when: 'again after:thorough !offended|conceded|yielded',
        text: 'Oh. If they’re coming back, I can’t really call it thorough.',
      },
      { when: 'again offended', emotion: 'withdrawn', text: 'They come back. I’ve understood that.' },
      { when: 'again conceded', emotion: 'puzzled', text: 'Oh. So the reopened ones do still matter.' },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'Too many come back, I know. I want them staying shut.',
          'The reopens too. I’m not forgetting those.',
        ],
      },
      {
        when: '!again core now:ticketGap|now:standard !offended|conceded|yielded',
        text: 'That far short, and they’re bouncing back too. Oh no. I thought people just liked writing to me.',
      },
      {
        when: '!again core after:smallTweak no !offended|conceded|yielded',
        text: 'Not small, then, and they’re coming back as well. Oh no.',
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
      { when: '!again offended', emotion: 'withdrawn', text: 'I never meant to let any customer down.' },
      {
        when: '!again core after:everyoneLikesMe !offended|conceded|yielded',
        text: 'So they can be sweet to me and still be let down. I hate that.',
      },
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
      {
        when: '!again offended',
        emotion: 'withdrawn',
        text: 'I didn’t know it was landing on the others. None of them said.',
      },
    ],
  },
  serious: {
    kind: 'proposition',
    emotion: 'anxious',
    patterns: [
      'this|it|that +serious|real_problem|significant|real_concern !#question !conversation !chat !talk',
      '~small|minor|tweak|little it|this|that !#question',
      '#speaker +concerned|worried|concern !#question !you_are',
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
    counterexamples: ['It’s nothing serious', 'It’s not that bad', 'It’s not a big deal'],
    lines: [
      {
        when: '!again',
        text: [
          'So it’s a proper problem. Right. My tummy’s just dropped.',
          '[Jamie swallows.] So there really is a problem with my work.',
        ],
      },
      {
        when: '!again after:smallTweak !offended|conceded|yielded',
        text: [
          'Oh. Bigger than I’d hoped, then. My tummy’s just dropped.',
          '[Jamie sits back.] Not a little thing, then. I did not see that coming.',
        ],
      },
      {
        when: '!again offended',
        emotion: 'withdrawn',
        text: 'It’s serious. I’d gathered that much.',
        next: 'none',
      },
      {
        when: '!again conceded',
        emotion: 'puzzled',
        text: 'Oh. That sounds more worried than you did just now.',
      },
      {
        when: 'again !yielded',
        text: [
          'It really does matter, then. I was hoping I’d misheard.',
          'I keep wanting it to be smaller than it is.',
          'A real problem. Okay. I’m getting there.',
        ],
      },
      { when: 'again offended', emotion: 'withdrawn', text: 'I know it’s serious. I’m not laughing.' },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['I’m taking it seriously, I promise.', 'I know it matters. I won’t laugh it off.'],
      },
      {
        when: '!again core after:smallTweak now:noPromotion !offended|conceded|yielded',
        text: 'So it’s a big thing, and there’s no promotion. My tummy’s just dropped.',
      },
      {
        when: '!again core after:smallTweak now:formalConsequence !offended|conceded|yielded',
        text: '[Jamie goes very quiet.] Big enough to get official. I’ve never even had a detention.',
      },
      {
        when: '!again core after:smallTweak now:ticketGap|now:standard !offended|conceded|yielded',
        text: 'Oh. No, a gap that size isn’t a little thing. My tummy’s just dropped.',
      },
      {
        when: '!again core after:smallTweak now:reopens !now:ticketGap|now:standard !offended|conceded|yielded',
        text: 'Not a little thing, then. Not with them coming back like that.',
      },
      {
        when: '!again core after:nobodySaid !offended|conceded|yielded',
        text: 'So all that quiet didn’t mean it was fine. I do wish I’d known.',
      },
      {
        when: '!again core after:nobodySaid now:ownSilence !offended|conceded|yielded',
        text: 'Thank you for owning that. So it’s a real problem, even though nobody said.',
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
        text: [
          'Oh. So this isn’t the promotion chat. I’d sort of assumed that’s what it was.',
          '[Jamie lowers the notebook.] Oh. We’re not here about the promotion, then.',
        ],
      },
      {
        when: '!again core',
        text: [
          'No senior role for now, then. I’d already picked where to go for dinner.',
          '[Jamie turns a page face down.] That was my promotion speech. Not this time, then.',
        ],
      },
      { when: '!again offended', emotion: 'withdrawn', text: 'No promotion. I wish I’d never mentioned it.' },
      {
        when: 'again !yielded',
        text: [
          'No promotion, I know. I’m just letting go of it a finger at a time.',
          'Senior’s off for now. I feel silly for even bringing it up.',
        ],
      },
      { when: 'again offended', emotion: 'withdrawn', text: 'I won’t bring up senior again.' },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: ['Senior can wait. I’ve got this job to learn first.', 'No promotion for now. That’s fair.'],
      },
      {
        when: '!again !core now:mustImprove|now:slightlyLow|now:mixedReview|now:performanceAgenda !offended',
        text: 'Oh. So it’s about my work, not a promotion. I had this chat all wrong.',
      },
      {
        when: '!again core now:ticketGap !offended|conceded|yielded',
        text: 'That’s a big gap. Oh. Senior suddenly feels a long way off.',
      },
    ],
  },
  noPromise: {
    kind: 'proposition',
    emotion: 'guarded',
    patterns: ['~promise|guarantee #speaker !#question !need !ask'],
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
      { when: '!again now:promotionLater', text: 'No promises, then.' },
      {
        when: '!again now:setTarget|now:stagedTarget !now:promotionLater',
        text: 'No promises, just a target to hit first. That’s fair.',
      },
    ],
    counterexamples: [
      'I promise I won’t make a face',
      'I promise I won’t judge you',
      'I don’t need a promise',
      'No faces, I promise',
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
          'I sort of thought being lovely to people was the job. It’s not enough by itself, then.',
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
      {
        when: '!again word:petPhoto !offended|conceded|yielded',
        text: 'So the cat doesn’t go on the scoreboard. I’d had being liked and doing well in the same pile.',
      },
      {
        when: '!again offended',
        emotion: 'withdrawn',
        text: 'So being nice counts for nothing. Understood.',
      },
      { when: 'again offended', emotion: 'withdrawn', text: 'I won’t mention people liking me again.' },
      {
        when: '!again core now:ticketGap|now:standard word:standardCount !offended|conceded|yielded',
        text: 'So being liked doesn’t close a gap that size. Thirty-five. Crumbs.',
      },
      {
        when: '!again core now:reopens !now:ticketGap|now:standard !offended|conceded|yielded',
        text: 'So they can like me and still have to come back. Oh. That’s not the same as helping.',
      },
      {
        when: '!again core now:teamImpact !now:reopens|now:ticketGap|now:standard !offended|conceded|yielded',
        text: 'So they like me, and they’re doing my share. Oh, that’s horrible.',
      },
    ],
    expectedWhen: 'core',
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
        text: ['So the standard’s not budging. Okay.', 'No special rate for me. I heard.'],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'Same as everyone. I wouldn’t want it any other way, really.',
          'The standard stays. That’s fair.',
        ],
      },
      { when: '!again offended', emotion: 'withdrawn', text: 'The standard stays. I understand.' },
      {
        when: '!again after:letMeOff !offended|conceded|yielded',
        text: [
          'So the numbers still count, reason or no reason. It was a cheeky hope, really.',
          'No free pass, then. It explains the gap, but I’ve still got to close it.',
        ],
      },
      { when: 'again offended', emotion: 'withdrawn', text: 'No exceptions. I’d got that.' },
      {
        when: '!again after:nobodySaid !offended|conceded|yielded',
        text: 'So it’s late news, but it’s still true. Okay.',
      },
      {
        when: '!again core now:setTarget|now:stagedTarget after:letMeOff !offended|conceded|yielded',
        text: 'So the standard stays, and I get a run at it. That’s fair, even if it makes me gulp.',
      },
      {
        when: '!again now:stagedTarget !offended|conceded|yielded',
        text: 'The same standard, but built up in steps. That’s a bit less terrifying.',
      },
      {
        when: '!again !core word:standardCount',
        asks: 'promptBelow',
        text: 'Thirty-five. Oh. That’s a lot more than I do. Am I behind, then?',
      },
    ],
  },
  honestRecord: {
    kind: 'proposition',
    emotion: 'resigned',
    expectedWhen: 'played:calledFine',
    patterns: ['~true|honest|accurate would|write|put', '#commitment record|put_you_down|put_down'],
    examples: [
      'I can’t write that, because it wouldn’t be true',
      'I’ll record that you’re below standard with a plan',
      'I won’t put down something that isn’t true',
      'The record has to be accurate',
      'I’ll put you down as improving',
      'That would be lying to you',
    ],
    lines: [
      {
        when: '!again',
        text: 'It has to say what’s true, then. Anything else would only be more pretending.',
      },
      { when: 'again', text: 'The honest version goes on paper. I can’t really object to that.' },
      { when: 'yielded', text: 'That’s fair. I’d rather it said what’s true.' },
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
    patterns: [
      '@team|other_people|most_people close|manage|average|hit|get_through @ticket|35|more !#question !#commitment',
      'slowest|lowest !#question',
    ],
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
      {
        when: '!again offended',
        emotion: 'withdrawn',
        text: 'I didn’t know I was behind the others.',
        next: 'none',
      },
      {
        when: 'again offended',
        emotion: 'withdrawn',
        text: 'Everyone’s better than me. I’ve got the message.',
      },
      {
        when: '!again said:ticketGap|said:standard !now:ticketGap !offended|conceded|yielded',
        text: 'So the others really do manage it. I thought we were all pootling along together.',
      },
      {
        when: '!again word:standardCount word:currentCount !offended|conceded|yielded',
        text: 'They do thirty-five and I do twenty. Oh. I thought we were all pootling along together.',
      },
    ],
  },
  notNew: {
    kind: 'proposition',
    emotion: 'embarrassed',
    patterns: [
      '6_month past|enough|should|by_now|no_longer !#question !told !tell !said',
      'grace_period|not_new|no_longer_new',
    ],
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
          'I can’t play the newbie card, then. Those months went so fast.',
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
      { when: '!again', text: 'So it has to be quick and right, both at once. Okay. That’s daunting.' },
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
          'So that’s where it leads if nothing changes. I’d rather know, but it’s frightening.',
        ],
      },
      {
        when: '!again offended',
        emotion: 'withdrawn',
        text: 'So my job’s on the line, on the same day I first hear about it.',
        next: 'none',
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
    patterns: ['need concrete|measurable|proper_plan|real_plan|proper_target|real_target|proper_number'],
    examples: [
      'Trying harder isn’t a plan',
      'We need something concrete',
      'Good intentions won’t be enough',
      'I need more than a promise',
      'Effort alone won’t fix it',
      'We need a measurable goal',
    ],
    lines: [
      {
        when: '!again',
        text: 'So it needs a real plan, not just me being keen. Keen’s usually my whole strategy.',
      },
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
    patterns: ['#negated lunch|overtime|evening|weekend|stay_late|longer_hours !#question'],
    examples: [
      'Staying late isn’t the answer',
      'I don’t want you working through lunch',
      'This isn’t about longer hours',
      'Please don’t do overtime',
      'I don’t want you burning out',
      'It should fit in your normal day',
    ],
    lines: [
      { when: '!again', text: 'No extra hours, then. That’s a relief, honestly.' },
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
      { when: '!again', text: 'So it’s the less comfy version I should write down.' },
      { when: 'again', text: 'It’s changed again. I don’t know which bit to write down.' },
    ],
  },
  setTarget: {
    kind: 'request',
    emotion: 'anxious',
    patterns: [
      'i_need_you|i_want_you|would_like_you|aim|let_us|commit 35|30|28|25 !#past !percent !@reopen !minute !day !20 !@followUp !review',
      '@targetNumber within|by|in|from_now|until|before @period !#past !percent !@reopen !20 !@followUp !review !minute !@team',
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
        text: 'Oh, that’s a fair bit more than I do now. Am I behind, then?',
      },
      {
        when: 'core !yielded !disclosed',
        text: [
          'That target’s a lot more than I’m doing. I want to say yes, I just can’t see how yet.',
          '[Jamie writes the target very small.] I’m already going flat out, is the thing.',
          'I could nod at that target, but I’d be nodding with my fingers crossed.',
        ],
      },
      {
        when: 'core !yielded disclosed',
        text: [
          'Once I actually know the product, maybe. That target still makes me gulp.',
          'I’d love to hit that target. I’m just scared of promising and flopping.',
          'It’s not impossible, that target. I’m just not brave enough to say yes yet.',
        ],
      },
      {
        when: 'core now:offerTraining|now:offerBuddy|now:offerCoaching !offended|conceded|yielded',
        text: 'That target makes me gulp, though less with some help behind me.',
      },
      {
        when: 'core offended !yielded',
        emotion: 'withdrawn',
        text: [
          'I’ve written the number down. I don’t know how I’m meant to get there.',
          'That’s the target, then. It’s a long way from where I am.',
          'I heard the number. I can’t promise it.',
        ],
      },
      { when: 'core conceded', emotion: 'puzzled', text: 'Oh. So there is a number you want from me.' },
      {
        when: 'yielded',
        emotion: 'hopeful',
        text: [
          'Okay. I’ve got catching up to do, and that’s my target. I’m saying yes properly.',
          'Deal. [Jamie boxes the number in.] I’m behind, so that’s what I’m aiming for.',
          'All right, yes. I’ll go for that target, and I mean it.',
        ],
      },
      { when: 'yielded offended', emotion: 'withdrawn', text: 'All right. I’ll work to that number.' },
      {
        when: 'concluded',
        emotion: 'hopeful',
        text: ['That’s the target. It’s on page one.', 'I’ve got the number, and I’m going for it.'],
      },
      {
        when: 'core after:proposeTarget|after:checkTarget !yielded !offended',
        text: 'Then that’s my number. Eek.',
      },
      {
        when: 'core after:askTarget !yielded !offended',
        text: 'Right, that’s written down. It’s a big jump, but at least I can see it.',
      },
      {
        when: 'core disclosed after:letMeOff !offended|conceded|yielded',
        text: 'No let-off, then, and a target as well. It’s fair, but it makes me gulp.',
      },
      {
        when: 'core after:everyoneLikesMe !offended|conceded|yielded',
        text: 'So being liked won’t do it. That target’s a lot more than I’m managing, though.',
      },
      {
        when: 'core after:nobodySaid now:ownSilence !offended|conceded|yielded',
        text: 'Thanks for saying that. The target’s a big jump, though, and I can’t see how yet.',
      },
      {
        when: 'core now:offerMaterials|now:offerTime !offended|conceded|yielded',
        text: 'That target’s a big jump, even with the help.',
      },
      {
        when: 'core after:doubtAbility|after:feelFoolish !offended|conceded|yielded',
        text: 'Thanks. A number to aim at might stop me spiralling, even if it scares me.',
      },
    ],
  },
  stagedTarget: {
    kind: 'request',
    emotion: 'hopeful',
    implies: ['setTarget'],
    patterns: [
      'gradually|step_by_step|in_steps|in_stages|build_up|work_up|ramp|run_up !#past',
      '25|27|28|30 35 !20 !percent !#past',
    ],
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
          'Building up in steps sounds less terrifying. It’s the top step I can’t picture yet.',
          'A run-up is kinder than all at once. I’m still a bit wobbly about getting there.',
          'A bit at a time might be doable. I’m nearly believing it.',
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
      {
        when: 'core after:letMeOff !offended|conceded|yielded',
        text: 'So the standard stays, but I can build up to it. That’s less terrifying.',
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
      {
        when: 'core now:setTarget|now:stagedTarget !yielded',
        text: 'More closed and fewer coming back. That’s two numbers to be nervous about.',
      },
      {
        when: 'yielded now:setTarget|now:stagedTarget',
        emotion: 'hopeful',
        text: 'Tickets up and reopens down. Yes, I’ll sign up to both.',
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
          'It has to get better, I know. It’s the how that’s making me feel sick.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'It’s got to improve, and I’m going to see that it does.',
          'It’ll get better. I don’t want another chat like this one.',
        ],
      },
      {
        when: 'offended !yielded',
        emotion: 'withdrawn',
        text: [
          'I know it has to get better. Being told off doesn’t tell me how.',
          'I’ll try. I was already trying.',
        ],
      },
      {
        when: 'core disclosed !yielded',
        text: 'It has to come up, I know. I don’t think it will while I’m still guessing.',
      },
      { when: 'conceded', emotion: 'puzzled', text: 'Oh. So you do want something to change.' },
      {
        when: 'core after:smallTweak no !offended|conceded|yielded',
        text: 'So it’s a big thing, and it has to get better. I thought I was already doing my best.',
      },
    ],
  },
  softRequest: {
    kind: 'remark',
    emotion: 'hopeful',
    patterns: [
      'few_more|couple_more|bit_quicker|little_quicker|bit_faster|pick_up_the_pace|nudge|creep !@team !people',
    ],
    examples: [
      'A few more would be nice, if possible',
      'Maybe try and do a few more if you can',
      'It’d be nice to see it creep up a bit',
      'You could perhaps be a touch quicker',
      'Maybe nudge it up at some point',
      'Ideally a bit closer to thirty, no rush',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'A few more tickets, when I can. That doesn’t sound too frightening.',
          'Nudge it upwards, okay. It sounds more like a wish than a must.',
          'So a bit more from me, roughly. I can lean in that direction.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: [
          'A few extra when I get the chance. I can do that, no bother.',
          'I’ll squeeze the odd extra one in, if it’s going.',
        ],
      },
      {
        when: 'yielded',
        text: ['I’ll push it up, I promise.', 'More from me, yes. I’m treating it as a must.'],
      },
      {
        when: '!yielded|conceded now:allFine|now:minimise|now:lowerBar|now:doubtFigures|now:dropIt',
        text: 'A few more tickets, and no need to panic. That’s a very nice kind of feedback.',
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
          'I know I should ask. It’s just that some questions have a sell-by date.',
          'I always mean to ask. Then everybody looks so busy and clever.',
        ],
      },
      {
        when: '!yielded disclosed',
        text: [
          'Asking’s the bit I’m worst at. Though I’ve just told you the big one.',
          'Speaking up would be quicker than guessing. I’ll go scarlet, mind.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'hopeful',
        text: ['I’ll speak up. Even when it makes me go red.', 'Stuck means speak up. I can do that.'],
      },
    ],
  },
  learnProduct: {
    kind: 'request',
    emotion: 'embarrassed',
    expectedWhen: 'disclosed|afterCue',
    patterns: [],
    examples: [
      'Then learn it',
      'You need to learn the product',
      'Read the manual',
      'It’s your job to know the product',
      'Get yourself up to speed',
      'Go and study the documentation',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I do need to know it better. I’ve been trying by myself, and it’s slow going.',
          'I want to learn it. On my own it just hasn’t been sticking.',
        ],
      },
      {
        when: 'offended !yielded',
        emotion: 'withdrawn',
        text: 'I’ve been trying to learn it. I’ll keep trying.',
      },
      { when: 'yielded', text: 'I’ll get it learned. Properly, this time.' },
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
        text: 'I can put that together. It might come out longer than you’re expecting.',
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
          'I’ll have that ready for you.',
        ],
      },
    ],
  },
  lessSocial: {
    kind: 'request',
    emotion: 'hurt',
    patterns: ['less|cut|stop chat|chatting|social|socialising'],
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
      '@training next|could|might|should|will|can|let_us !#negated !#past !#question !once !after !should_have',
      'get_you|put_you|book_you|send_you|sign_you @training|session !#negated !#past',
      'you_on_the_next|you_onto_the_next|rebook_you|you_rebooked !#past !should_have',
      'propose|offer|suggest @training !#negated',
      'perhaps|maybe course|refresher|@training !of_course !#past !#question',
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
          '[Jamie looks up very fast.] Training. Yes, please. From the very beginning, ideally.',
          'I’d really like the training. More than you’d think, actually.',
        ],
      },
      {
        when: '!disclosed again',
        emotion: 'embarrassed',
        text: 'I’ll be at that training, don’t worry. I need it.',
      },
      {
        when: 'disclosed',
        text: [
          'The actual training. Oh, yes please. I’ll sit at the front.',
          'I’d love to do the training. I’ve wanted that for six months and couldn’t say.',
          'Yes to the training. A thousand times yes.',
        ],
      },
      {
        when: 'core now:offerBuddy !again !offended',
        text: 'Training, and someone to learn from. Oh, yes please, to both.',
      },
      {
        when: 'core now:offerCoaching !again !offended',
        text: 'Training, and help with the real tickets too. Yes, please. That’s such a relief.',
      },
      {
        when: 'disclosed again',
        text: [
          'The training, yes. I’ll be there if I have to crawl.',
          'I can’t wait to do that course and finally know what the buttons do.',
          'Training’s top of my list. Underlined twice.',
        ],
      },
      {
        when: 'core offended',
        emotion: 'withdrawn',
        text: ['I’ll do the training. I do want to.', 'I’ll be on the course.'],
      },
      {
        when: 'again now:setTarget|now:stagedTarget|now:reviewDate !offended',
        text: ['I’m so glad the training’s part of it.', 'And the training’s what’ll make it possible.'],
      },
    ],
  },
  offerBuddy: {
    kind: 'offer',
    emotion: 'hopeful',
    patterns: [
      '+@buddy !#past !why',
      'lend_a_hand|show_you_the_ropes|sit_next_to|sit_you_next_to|sit_beside !#past',
    ],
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
          'Someone to learn from would be lovely. A bit scary, them seeing how I work, but yes.',
          'I’d like someone alongside me. I could watch what they click.',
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
        when: 'core now:offerTraining !again !offended',
        text: 'The training and a person to ask. I’d love both of those, thank you.',
      },
      {
        when: 'again',
        text: [
          'Buddying up, yes. I’ll pay them in biscuits.',
          'That’ll be good. I’ll stick to them like a sticker.',
        ],
      },
      { when: 'core offended', emotion: 'withdrawn', text: 'I’ll sit with whoever you say.' },
      { when: 'conceded', emotion: 'pleased', text: 'Ooh, a bit of company. Lovely, whenever it suits.' },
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
          'Going through them together would help. You might see some odd methods, mind.',
          'I’d like a second pair of eyes on my tickets. Thank you.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Going through real ones together, and no bluffing. I’d love that.',
          'Yes, please. I could be stopped right where I start guessing.',
        ],
      },
      {
        when: 'core now:offerTraining !again !offended',
        text: 'The training, plus time on real tickets together. That’s more than I’d dared hope for.',
      },
      { when: 'again', text: 'Time on them together, yes. I’ll save up my nastiest tickets.' },
      { when: 'core offended', emotion: 'withdrawn', text: 'All right. We can go through them.' },
      { when: 'conceded', emotion: 'pleased', text: 'That’s sweet of you. Any time you fancy, no rush.' },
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
        text: 'Something I can go through on my own. Ooh, yes. The basic bits too, please.',
      },
      { when: 'disclosed', text: 'Proper material, instead of my scribbles. I’ll go through every bit.' },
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
      { when: 'conceded', emotion: 'pleased', text: 'Aw, you’re making life ever so easy for me.' },
    ],
  },
  offerSupport: {
    kind: 'offer',
    emotion: 'hopeful',
    patterns: ['here_to_help|want_to_help|will_help|will_support|not_alone'],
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
        when: 'core !now:ticketGap|now:standard|now:belowStandard|now:lowVolume|firstExchange',
        text: [
          'Thank you. It’s less horrible if I’m not on my own with it.',
          'That’s kind. I think I’m going to need the help.',
          'I’m glad you’re on my side.',
        ],
      },
      { when: 'disclosed', text: 'Thanks. I’ve been doing it by myself so long, help sounds heavenly.' },
      {
        when: 'offended',
        emotion: 'withdrawn',
        text: 'I’d like some help. It hasn’t felt like help so far.',
      },
      { when: 'conceded', emotion: 'pleased', text: 'Aw, that’s sweet. I’ll shout if I ever need anything.' },
      {
        when: 'yielded',
        text: [
          'Thank you. Knowing you’re behind me makes it feel doable.',
          'I’ll take you up on that, this time.',
        ],
      },
      { when: 'core afterCue question !disclosed', text: 'That’s kind of you.' },
      {
        when: 'core after:smallTweak no !offended|conceded|yielded',
        text: 'Not a little thing, then. I’m glad you want to help, because I’ll need it.',
      },
      { when: 'core after:whatIfMiss', text: 'Okay. That’s less frightening, if I’m not on my own with it.' },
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
        when: 'core !yielded !now:ticketGap|now:standard|now:belowStandard|now:lowVolume|firstExchange',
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
    patterns: [
      'review|@followUp|reassess|reconvene #date !#past !every !each !weekly !@training !6_month !@promotion',
      'review|reassess @period #number|next !#past !every !each !weekly !@ticket',
    ],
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
          'So we’ll be looking at it again. Okay. That makes it feel very real.',
          'I’ll put the review in. I’m nervous about it already.',
        ],
      },
      {
        when: 'core !yielded date !word:today|word:recurrence !now:weeklyCheckIn|now:setTarget|now:stagedTarget|now:offerTraining',
        text: '{date}, okay. I’ve got butterflies about that review already.',
      },
      {
        when: 'core !yielded now:weeklyCheckIn',
        text: 'Check-ins along the way, then a proper review. Okay. At least nothing can sneak up on me.',
      },
      {
        when: 'core offended',
        emotion: 'withdrawn',
        text: ['I’ll put the date in my diary.', 'I’ll be there.'],
      },
      { when: 'core conceded', emotion: 'pleased', text: 'Another catch-up, lovely. It’s in the diary.' },
      {
        when: 'yielded',
        emotion: 'hopeful',
        text: [
          'That date’s going in, in pen.',
          'That date works. I want to have something good to show you.',
          'I’ll be there, and I’ll know my own numbers this time.',
        ],
      },
      {
        when: 'yielded date !word:today|word:recurrence !offended !again !now:weeklyCheckIn|now:setTarget|now:stagedTarget|now:offerTraining',
        emotion: 'hopeful',
        text: ['{date}, yes. I’ll be ready.', '{date}. I’m drawing a star next to that.'],
      },
      { when: 'concluded again', emotion: 'hopeful', text: 'See you then. I’ll have my numbers with me.' },
      {
        when: 'core after:whatIfMiss !offended|conceded|yielded',
        text: 'So we see where I am at the review, and go from there. Okay.',
      },
      {
        when: 'core now:offerTraining !now:setTarget|now:stagedTarget !offended|conceded|yielded',
        text: 'Training first, then a date to see how I’m doing. Okay. I’d like that, nerves aside.',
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
      { when: 'offended', emotion: 'withdrawn', text: 'Regular meetings. All right.' },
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
        when: 'core !said:reviewDate !conceded',
        next: 'askReviewDay',
        text: ['So we’ll be coming back to it. Okay.', 'Looking at it again makes sense.'],
      },
      { when: 'said:reviewDate', text: 'Good. I’d rather you kept an eye on it than left me to wonder.' },
      { when: '!core', emotion: 'pleased', text: 'Any time! I do like our chats.' },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: ['Some time or other, lovely. No rush at my end.', 'We’ll play it by ear, then. Suits me.'],
      },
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
      {
        when: 'word:promotion|after:stillSenior|after:courseThenSenior|after:promptSenior|after:escalateApply|firstExchange',
        text: 'So senior’s a ‘not yet’ rather than a ‘not ever’. I can live on that.',
      },
      {
        when: 'word:promotion|after:stillSenior|after:courseThenSenior|after:promptSenior|after:escalateApply|firstExchange',
        text: 'Senior can wait till I’ve got this job right. Okay.',
      },
      {
        when: '!core word:promotion|after:stillSenior|after:courseThenSenior|after:promptSenior|after:escalateApply|firstExchange',
        text: 'Senior later on, then. I’d rather hoped it was today.',
      },
      {
        when: 'yielded word:promotion|after:stillSenior|after:courseThenSenior|after:promptSenior|after:escalateApply|firstExchange',
        text: [
          'I’ll keep the promotion speech in a drawer till I’ve earned it.',
          'Standard first, senior chat after. That’s the right way round.',
        ],
      },
      {
        when: 'conceded word:promotion|after:stillSenior|after:courseThenSenior|after:promptSenior|after:escalateApply|firstExchange',
        emotion: 'pleased',
        text: 'Senior a bit later on, then. I can be patient!',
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
      { when: 'yielded', text: 'Yes, please send it. Then I can’t remember only the nice bits.' },
      {
        when: 'core now:reviewDate !yielded',
        text: 'The review’s in my diary, and I’ll look out for your note.',
      },
    ],
  },
  recapPlan: {
    kind: 'remark',
    emotion: 'hopeful',
    expectedWhen: 'said:setTarget',
    patterns: ['that_is_the_plan|to_recap|to_sum_up'],
    examples: [
      'So that’s the plan',
      'Let me recap',
      'So to sum up',
      'That’s what we’ve agreed',
      'That’s exactly the plan',
      'You’ve got it all',
    ],
    lines: [
      { when: '!yielded', emotion: 'guarded', text: 'I’ve got it all written down. It’s still sinking in.' },
      { when: 'yielded', text: 'That’s the plan, and I’m in.' },
      {
        when: 'concluded',
        text: [
          'Good. It’s all in the notebook, so there’s no escaping it.',
          'Then we’ve got a plan. I feel better than I expected to.',
        ],
      },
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
          'It’s a lot to take in at once. Thanks for being nice about it.',
          'It hurts, but part of me was always waiting for it.',
        ],
      },
      { when: 'yielded', text: 'It stung. I’m glad I know, though.' },
      { when: 'core everOffended', text: 'It is a lot. That’s the first kind thing I’ve heard in a while.' },
      { when: 'conceded', emotion: 'pleased', text: 'I did wobble for a second! I’m all right now.' },
      {
        when: 'core now:offerBreak',
        text: '[Jamie takes a slow breath.] It is a shock. I’m okay to keep going, thanks.',
      },
    ],
  },
  ackNerves: {
    kind: 'acknowledgement',
    emotion: 'hopeful',
    expectedWhen: 'said:setTarget|disclosed',
    patterns: [],
    examples: [
      'It’s natural to be nervous',
      'Being scared is understandable',
      'I know it feels like a big jump',
      'I don’t need a promise, just a real try',
      'It’s okay to be scared',
      'You don’t have to be perfect',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'That takes some of the fright out of it. I just don’t want to let you down.',
          'It does feel big from here. It helps that you know that.',
        ],
      },
      {
        when: 'yielded',
        text: [
          'Thanks. I’m still nervous, but it’s the useful kind now.',
          'That makes it much less scary to have a go.',
        ],
      },
    ],
  },
  ifTargetMissed: {
    kind: 'acknowledgement',
    emotion: 'guarded',
    expectedWhen: 'said:setTarget',
    patterns: ['cross_that_bridge|if_it_happens|if_that_happens|look_at_why|work_out_why|find_out_why'],
    examples: [
      'Then we’ll look at why and adjust the plan',
      'We’ll cross that bridge if we come to it',
      'If you fall short we’ll talk about what’s next',
      'We’d see it early and change the support',
      'Then we have another conversation',
      'We’ll work out what else you need',
    ],
    lines: [
      {
        when: '!word:jobLoss',
        text: [
          'So if I fall short, we talk about it properly. I can cope with that.',
          'Okay. So we’d look at it again. I’d rather it didn’t come to that.',
        ],
      },
      { when: 'yielded !word:jobLoss', text: 'That’s fair. I’d want to know early if I was slipping.' },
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
      { when: 'conceded', emotion: 'pleased', text: 'I do try! I’m so glad that’s what counts.' },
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
      {
        when: 'disclosed act:offer|now:offerTraining word:training|now:offerTraining',
        text: 'It’s been horrible, yes. Doing the training would be such a relief.',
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
      {
        when: 'core after:feelFoolish',
        text: 'Thank you. I suppose I couldn’t know what nobody had told me.',
      },
      {
        when: 'disclosed act:offer|now:offerTraining word:training|now:offerTraining',
        text: 'Thank you. I’d built it into such a crime. The training would be wonderful.',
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
      {
        when: 'disclosed act:offer|now:offerTraining word:training|now:offerTraining',
        text: 'I nearly didn’t say. If it gets me the training, I’m so glad I did.',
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
      {
        when: 'disclosed act:offer|now:offerTraining word:training|now:offerTraining',
        text: 'It does explain most of it. And yes please to the training, I’d love that.',
      },
    ],
  },
  creditCoping: {
    kind: 'acknowledgement',
    emotion: 'relieved',
    expectedWhen: 'disclosed',
    patterns: [],
    examples: [
      'Twenty a week with no training is actually impressive',
      'You’ve done well to get this far without it',
      'I’m amazed you’ve managed at all',
      'You taught yourself a lot',
      'That took some resourcefulness',
      'Imagine what you’ll do once you’re trained',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'I’d never looked at it that way round. I only ever saw what I didn’t know.',
          'That’s a kind way to see six months of muddling through.',
        ],
      },
      { when: '!disclosed', text: 'I’ve muddled through, I suppose. It’s taken some doing.' },
    ],
  },
  ownSilence: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: [
      '#speaker|we|someone should_have told|said|raised|flagged|tell|raise !#question !you_should',
      'my_fault|my_bad|on_me|my_mistake !@training !#question',
    ],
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
      {
        when: 'core after:nobodySaid act:agreement !act:ownership|act:apology',
        text: 'So the quiet wasn’t a thumbs-up. I do wish I’d known.',
      },
      { when: 'core question !yielded', text: 'Thank you for saying so.' },
      {
        when: 'core after:nobodySaid now:serious !offended|conceded|yielded',
        text: 'Thank you for owning that. So it’s a real problem, and I took the quiet as a thumbs-up.',
      },
      { when: 'conceded', emotion: 'pleased', text: 'Oh, don’t blame yourself. It’s all come out fine!' },
    ],
  },
  sorryToRaise: {
    kind: 'acknowledgement',
    emotion: 'hurt',
    patterns: ['spring|sprung|feel_awful|feel_terrible|feel_bad|hate_to|did_not_mean_to #speaker'],
    examples: [
      'Sorry to spring this on you',
      'I feel awful bringing it up',
      'I hate having to say this',
      'I didn’t mean to upset you',
      'Sorry, I don’t want to ruin your day',
      'I’m so sorry, please don’t be sad',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'puzzled',
        text: 'Aw, don’t feel bad! I’m not even sure what you’re sorry for.',
      },
      {
        when: 'core',
        text: [
          'It’s all right. It was a jolt, but I can tell you’re not enjoying it either.',
          'You don’t have to feel bad. I just wasn’t expecting it.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: ['Aw, don’t feel bad! No harm done.', 'Honestly, it’s forgotten already.'],
      },
      { when: 'yielded', text: 'Don’t be sorry. I needed telling.' },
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
      {
        when: 'disclosed act:offer|now:offerTraining word:training|now:offerTraining',
        text: 'That’s kind, though I did hide it rather well. I’d love to do the training.',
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
          'Okay. So it’s not as dire as I feared. I can breathe a bit.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: [
          'Aw, thank you. It’s lovely knowing you’re on my side.',
          'That’s so good to hear. I’ve stopped worrying altogether.',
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
          'I hope so. I was sure of myself ten minutes ago.',
          'It helps that you haven’t written me off.',
        ],
      },
      { when: 'core disclosed', text: 'I hope so. It’s felt so permanent, in my head.' },
      {
        when: 'yielded',
        text: ['Thank you. I’m starting to think I can, too.', 'I’m going to try and prove you right.'],
      },
      { when: 'conceded', emotion: 'pleased', text: 'Aw, thanks. I think I’ll be just fine too!' },
      { when: 'core disclosed !yielded', text: 'It means a lot that you still think that, now you know.' },
      { when: 'core after:whatIfMiss', text: 'So we’re planning on me making it. I hope you’re right.' },
      {
        when: 'core after:doubtAbility|after:confirmTarget !yielded',
        text: 'Thank you. If you think I can, that’s a start.',
      },
      {
        when: 'core after:whatIfMiss now:formalConsequence|word:formalStep',
        emotion: 'anxious',
        text: 'So it could get official, but you think I’ll make it. I hope you’re right.',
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
      'Thanks. It’s hard not to take it to heart, so that helps.',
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
  teamWontMind: {
    kind: 'acknowledgement',
    emotion: 'relieved',
    expectedWhen: 'disclosed',
    patterns: [],
    examples: [
      'Nobody will think less of you',
      'The team likes you and they’ll want to help',
      'People go on courses all the time',
      'They won’t judge you',
      'They’ll respect you for sorting it out',
      'I doubt anyone will even notice',
    ],
    lines: [
      'I hope you’re right. They are a kind lot, really.',
      'I suppose I wouldn’t think twice if it was one of them.',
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
      'How was your holiday?',
    ],
    lines: [
      {
        when: '!core !now:noPromotion|now:badNews|now:slightlyLow|now:mixedReview|now:reopens|now:ticketCount|now:minimise|now:performanceAgenda|now:parkPromotion',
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
        when: '!core !now:noPromotion|now:badNews|now:slightlyLow|now:mixedReview|now:reopens|now:ticketCount|now:minimise|now:performanceAgenda|now:parkPromotion',
        text: [
          'Thanks for having me! Ooh, it’s cosy in this room.',
          'Of course! [Jamie settles in, notebook open.]',
        ],
      },
      { when: 'core', emotion: 'guarded', text: 'I’m not going anywhere. My legs have gone funny.' },
    ],
  },
  gladHappy: {
    kind: 'remark',
    emotion: 'pleased',
    expectedWhen: '!core',
    patterns: ['glad|pleased love|enjoy|happy|settle'],
    examples: [
      'I’m glad you’re enjoying it',
      'Great that you’re loving it',
      'It’s lovely that you’re so keen',
      'Good to hear you’ve settled in',
      'Six months has flown by',
      'I love the enthusiasm',
    ],
    lines: [
      {
        when: '!core !now:noPromotion|now:badNews|now:slightlyLow|now:mixedReview|now:reopens|now:ticketCount|now:minimise|now:performanceAgenda|now:parkPromotion',
        text: ['I really am happy here! It’s flown by.', 'I can’t help it, I just like coming in.'],
      },
      { when: 'core', emotion: 'hurt', text: 'I do love it here. That’s why this matters so much.' },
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
          'Ooh, my work, yes. Nobody’s really told me how I’m getting on.',
          'Lovely, I’ve been dying for some feedback. [Jamie uncaps a glittery pen.]',
        ],
      },
      {
        when: 'core',
        emotion: 'guarded',
        text: ['My work. Yes. I’m listening properly now.', 'Okay. Back to how I’m actually doing.'],
      },
      { when: '!core word:ticket', text: 'My tickets, okay! I’ve always thought those were going nicely.' },
      { when: 'offended', emotion: 'withdrawn', text: 'My work. Go ahead.' },
      { when: '!core now:smallTalk', text: 'All good with me, thanks! And my work, yes, go ahead.' },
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
      { when: '!core firstExchange', text: 'Oh. So not the chat I was picturing. [Jamie sits up.]' },
    ],
  },
  mixedReview: {
    kind: 'remark',
    emotion: 'hopeful',
    expectedWhen: '!core',
    patterns: ['mixed|yes_and_no|room_for_improvement'],
    examples: [
      'It’s a mixed bag',
      'Some things are good and some less so',
      'There are a few areas to work on',
      'There’s room for improvement',
      'In some ways yes and in some ways no',
      'There are one or two bits to look at',
    ],
    lines: [
      {
        when: '!core',
        text: [
          'Some good bits and some to work on. I’m mostly hearing the good bits.',
          'Room to grow, okay! Everybody’s got some of that.',
        ],
      },
      { when: 'core', text: 'So it’s not all bad, but it’s not all right either.' },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: 'The odd thing to polish, like anyone. That’s fine by me.',
      },
      {
        when: '!core now:slightlyLow|word:ticket',
        text: 'So mostly good, with a question mark over my tickets.',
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
        when: '!core !now:noPromotion|now:badNews|now:slightlyLow|now:mixedReview|now:reopens|now:ticketCount|now:minimise|now:performanceAgenda|now:parkPromotion|act:hedge|word:ticket',
        text: [
          'Aw, stop it! I do love it here. I knew this was going to be a nice one.',
          '[Jamie beams.] That’s going straight in my promotion speech.',
          'Oh, you’ve made my week! This is going even better than I’d hoped.',
        ],
      },
      {
        when: 'core !yielded !now:likedNotEnough|now:belowStandard|now:ticketGap|now:lowVolume|word:targetNumber|word:reopen',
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
      {
        when: '!core said:noPromotion|said:badNews|said:parkPromotion|act:hedge|now:performanceAgenda !now:slightlyLow|now:mixedReview|now:reopens|now:ticketCount|now:minimise|word:ticket',
        text: 'That’s lovely to hear. I can feel a ‘but’ coming, though.',
      },
      {
        when: 'core everOffended !conceded',
        emotion: 'guarded',
        text: 'That’s nice to hear. It’s hard to enjoy it just now.',
      },
      {
        when: '!core after:promptHappy|after:promptBelow !conceded',
        text: 'That’s lovely, though it’s about me rather than the work.',
      },
      {
        when: '!core word:ticket !now:slightlyLow|now:reopens|now:ticketCount|now:minimise|now:mustImprove|now:setTarget',
        text: 'Aw, thank you! I did catch something about tickets in there too.',
      },
      {
        when: 'core now:likedNotEnough !offended|conceded|yielded',
        text: 'So I’m getting the people bit right, and it still isn’t enough by itself.',
      },
      { when: 'conceded concluded', text: 'Aw, thank you! What a lovely note to finish on.' },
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
  promotionMaybe: {
    kind: 'remark',
    emotion: 'hopeful',
    patterns: ['never_say_never'],
    examples: [
      'Never say never',
      'We’ll see about the promotion',
      'Maybe, it depends on a few things',
      'I’d have to think about the senior role',
      'It’s not really up to me who gets promoted',
      'Possibly, who knows',
    ],
    lines: [
      'That’s not a no to senior, so I’m keeping my speech handy.',
      'I’ll file senior under ‘maybe’, then. I’m good at hoping.',
      { when: 'yielded', text: 'I won’t pin anything on a maybe. This job first.' },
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
          'So I’m hearing it now. I expect I’ll be grateful, once it stops stinging.',
        ],
      },
      {
        when: 'offended',
        emotion: 'withdrawn',
        text: 'You’re telling me now, yes. I wish it had been sooner.',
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
        text: 'Maybe I should have spoken up. It never felt like the right moment.',
      },
      {
        when: 'disclosed',
        text: [
          'I know. I should have said on day one. I’m sorry.',
          'You’re right. I kept thinking I’d catch up before it mattered.',
        ],
      },
      {
        when: 'disclosed act:offer|now:offerTraining word:training|now:offerTraining',
        text: 'I know, I should have said. Thank you for still letting me do the training.',
      },
    ],
  },
  shouldHaveKnown: {
    kind: 'remark',
    emotion: 'defensive',
    patterns: ['on_the_dashboard|on_the_whiteboard|on_the_wall !#question !#speaker'],
    examples: [
      'The numbers are on the dashboard',
      'You should have known',
      'You shouldn’t need telling',
      'The target is on the whiteboard',
      'You could have checked your own stats',
      'It was in your job description',
    ],
    lines: [
      'I suppose I could have looked. With nobody saying anything, I assumed I was fine.',
      'I never checked, that’s true. I went by how friendly everyone was.',
      {
        when: 'offended',
        emotion: 'withdrawn',
        text: 'Maybe I should have looked. I thought a manager would tell me.',
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: 'I should have been watching my own numbers. I will be now.',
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
      { when: 'concluded', text: 'That’s kind. You made it easier than it might have been.' },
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
