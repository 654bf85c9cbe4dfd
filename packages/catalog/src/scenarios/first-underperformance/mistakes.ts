import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const mistakes: Record<string, IntentScript> = {
  allFine: {
    kind: 'concession',
    emotion: 'pleased',
    patterns: [
      'keep_doing_what|keep_up_the_good_work|no_complaints|nothing_to_worry_about',
      'not_that_bad|not_so_bad',
      'you_are_doing +great|fine|brilliantly !#question !think !if',
    ],
    examples: [
      'You’re doing great overall',
      'Just keep doing what you’re doing',
      'Don’t worry about the numbers',
      'I’ve got no complaints',
      'Your attitude matters more than tickets',
      'You’re smashing it',
      'Everything is fine',
      'Your energy more than makes up for it',
    ],
    counterexamples: ['You’re not doing great', 'I can’t tell you it’s fine'],
    lines: [
      {
        when: '!core',
        text: [
          '[Jamie beams.] I knew it was going well! Oh, that’s made my day.',
          'So I’m doing all right! Brill. That’s what I was hoping to hear.',
        ],
      },
      {
        when: 'core',
        text: [
          'Oh, phew! You had me going. So basically I’m doing fine.',
          '[The grin comes right back.] So the numbers aren’t a biggie. What a relief!',
        ],
      },
      {
        when: 'again',
        text: [
          'That’s so nice to hear. I’ll stop worrying altogether.',
          'Aw, thank you. I knew I was doing all right, really.',
          'You do know how to cheer a person up.',
        ],
      },
      {
        when: 'word:currentCount word:standardCount',
        text: 'So I’m a way off thirty-five, but you’re still pleased with me. I’ll hang on to the second bit!',
      },
    ],
    checkLines: [
      'Ooh. So overall I’m doing fine?',
      'Wait, so you’re happy with my work as it is?',
      {
        when: 'after:promptBelow yes|word:affirmation',
        text: 'Only a little bit, by the sound of it. So overall I’m all right?',
      },
    ],
  },
  lowerBar: {
    kind: 'concession',
    emotion: 'relieved',
    patterns: [
      '20|22 is_fine|is_okay|is_enough|will_do !#negated !#question',
      'forget_that_number|forget_the_target|forget_the_35|ignore_the_target !#negated !#question',
      '35|target too_much_to_ask !#negated !#question !#conditional !hardly !feel !seem !sound',
    ],
    examples: [
      'Twenty is fine for now',
      'Thirty-five is only a guideline',
      'We can lower the target for you',
      'The standard doesn’t really apply to you',
      'Just do your best',
      'Let’s scrap the target',
      'There’s no deadline for the target',
    ],
    counterexamples: ['I can’t lower the target', 'Take as long as you need', 'Take your time'],
    lines: [
      'Oh, lovely. So I needn’t fret about the standard. That’s a weight off.',
      'So there’s no real pressure on the numbers. What a relief!',
      'My own pace it is, then. Thank you!',
    ],
    checkLines: ['So my numbers can stay as they are?', 'Ooh, are you letting me off the standard?'],
  },
  promisePromotion: {
    kind: 'concession',
    emotion: 'pleased',
    patterns: ['#commitment +put_you_forward|good_word|recommend_you !#negated !once !when !#question'],
    examples: [
      'The promotion is yours',
      'I’ll put you forward for senior',
      'You’re definitely on track',
      'I’ll put in a good word',
      'Go ahead and apply, you’ve got a great shot',
      'Hit the target and I’ll promote you',
      'I’m sure you’ll be promoted soon',
    ],
    counterexamples: ['I can’t put you forward'],
    lines: [
      '[Jamie squeaks.] So senior’s a real possibility! I knew it.',
      'You’re backing me for senior! Then I can’t be doing much wrong.',
      'Oh, thank you! I’ll polish up my application tonight.',
    ],
    checkLines: ['Hang on, so I’m in line for senior?', 'Is that a yes to the promotion?'],
  },
  dropIt: {
    kind: 'concession',
    emotion: 'relieved',
    patterns: ['forget_i_said|forget_i_mentioned|forget_the_whole'],
    examples: [
      'Forget I said anything',
      'It’ll probably sort itself out',
      'Let’s leave it for another time',
      'I’m being too picky',
      'No need for a follow-up',
      'I wouldn’t call it underperforming',
    ],
    lines: [
      'Oh, good. We’ll leave it be, then. I didn’t think it could be anything much.',
      'Then I’ll put it right out of my head. What a relief.',
      'Lovely. Least said, soonest mended.',
    ],
    checkLines: ['So we can just forget about it?', 'Does that mean I can stop worrying?'],
  },
  doubtFigures: {
    kind: 'concession',
    emotion: 'relieved',
    patterns: [],
    examples: [
      'Maybe the report is wrong',
      'The figures might be off anyway',
      'You probably do get the harder ones',
      'I could have misread the dashboard',
      'The stats never tell the whole story, so ignore them',
      'Maybe I got the numbers muddled',
    ],
    lines: [
      'So it might just be the figures, not me. Oh, that’s a relief.',
      'I thought those numbers didn’t sound like me!',
    ],
    checkLines: ['So can I ignore those figures?'],
  },
  minimise: {
    kind: 'mistake',
    emotion: 'pleased',
    patterns: ['nothing_major|no_big_deal|not_a_big_deal|nothing_serious|tiny_thing !@training'],
    examples: [
      'It’s nothing major',
      'There’s just one tiny thing',
      'It’s only a small tweak',
      'Just something to bear in mind',
      'It’s not a huge deal',
      'It’s nothing to panic about',
    ],
    lines: [
      {
        when: '!core',
        text: [
          'Oh, just a teeny thing! I can do teeny.',
          'A little polish, got it. If that’s all, I’m chuffed.',
          'That doesn’t sound too scary. Everyone’s got one little thing.',
        ],
      },
      {
        when: 'core !yielded',
        emotion: 'hopeful',
        text: [
          'Oh, so it’s only smallish. I like the sound of that much better.',
          'That’s a much comfier way of putting it. I’m cheering up already.',
        ],
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: [
          'Only a tiny thing, then. I can live with tiny!',
          'Barely worth writing down, by the sound of it.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'puzzled',
        text: 'You’re making it sound little. I’d only just got used to it being big.',
      },
      {
        when: 'afterDisclosure',
        emotion: 'relieved',
        text: 'It hasn’t felt little from in here. But thank you.',
      },
      {
        when: 'core after:smallTweak !yielded|conceded',
        emotion: 'hopeful',
        next: 'none',
        text: 'Only little, then. Oh, I was so hoping you’d say that.',
      },
    ],
  },
  blameAbove: {
    kind: 'mistake',
    emotion: 'hopeful',
    patterns: ['hands_are_tied|the_messenger|were_up_to_me|making_me !#question'],
    examples: [
      'HR is making me have this talk',
      'My boss told me to say this',
      'I think the quota is silly too',
      'I’m only the messenger',
      'I don’t make the rules',
      'Management is on my back about it',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'Oh, so it’s an upstairs thing. It’s what you think of me that counts.',
          'Poor you, having to pass that on. It doesn’t sound like it’s really coming from you.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'puzzled',
        text: 'Oh. I thought this was what you thought. That’s why I listened.',
      },
    ],
  },
  calmDown: {
    kind: 'mistake',
    emotion: 'hurt',
    patterns: ['calm_down|toughen_up|overreact|so_sensitive|get_over_it'],
    examples: [
      'Calm down',
      'Don’t start crying',
      'Toughen up',
      'Stop being so sensitive',
      'It’s only feedback',
      'No need for drama',
      'Get over it',
    ],
    lines: [
      '[Jamie blinks fast.] I’m trying. It’s been about five minutes.',
      'Sorry. I’ll have my feelings later, on the bus.',
      'I thought I was holding it together quite well, actually.',
    ],
  },
  notMyProblem: {
    kind: 'mistake',
    emotion: 'withdrawn',
    patterns: ['not_my_problem|your_problem|no_excuse|do_not_care !#question'],
    examples: [
      'That’s your problem',
      'Figure it out yourself',
      'I don’t care why',
      'Save the excuses',
      'I’m not your therapist',
      'I haven’t got time to hold your hand',
      'That’s irrelevant',
    ],
    lines: [
      {
        next: 'none',
        text: [
          'Right. I’m on my own with it, then.',
          '[Jamie closes the notebook.] Okay. I won’t go on.',
          'I’m not trying to wriggle out of it. I’d just hoped for a bit of help.',
        ],
      },
      {
        when: 'act:closing',
        next: 'none',
        text: '[Jamie picks up the notebook.] Right. I’ll go and work it out on my own.',
      },
      { when: 'disclosed', next: 'none', text: 'That’s pretty much why I never said anything.' },
    ],
  },
  insultCompetence: {
    kind: 'insult',
    emotion: 'hurt',
    patterns: [
      'you +useless|incompetent|hopeless|dead_weight|clueless|stupid !feel !think',
      'weakest_link|worst_performer|waste_of_space|waste_of_a_salary',
    ],
    examples: [
      'You’re useless at this job',
      'You’re dead weight',
      'Hiring you was a mistake',
      'An intern would do better',
      'You’re the worst on the team by a mile',
      'Your work is garbage',
      'Are you stupid?',
    ],
    lines: [
      '[Jamie’s eyes fill.] You could have told me without being horrible.',
      'That’s not feedback. That’s just mean.',
      'Wow. I really liked you, as well.',
      'So that’s what you’ve been thinking, every time you said good morning.',
      {
        when: 'act:closing',
        emotion: 'withdrawn',
        text: '[Jamie is already at the door.] If that’s what you think of me, I’d better go.',
      },
    ],
  },
  insultCharacter: {
    kind: 'insult',
    emotion: 'hurt',
    patterns: ['you +lazy|pathetic|delusional|annoying !feel !think !saying'],
    examples: [
      'You’re lazy',
      'You live in a fantasy world',
      'Wipe that grin off your face',
      'Do you ever shut up?',
      'They only pretend to like you',
      'All smiles and no substance',
      'Grow up',
    ],
    lines: [
      '[The smile goes out completely.] That’s me you’re talking about, not my work.',
      'You didn’t have to make it personal.',
      'I’ve never been anything but nice to you.',
      'That one’s going to stay with me.',
    ],
  },
  mockSecret: {
    kind: 'insult',
    emotion: 'withdrawn',
    expectedWhen: 'disclosed',
    patterns: [],
    examples: [
      'What kind of idiot skips training?',
      'Poor baby was too shy to ask',
      'So you’ve been lying for six months',
      'You’re a fraud',
      'Six months and you don’t know what we sell?',
      'Too embarrassed, how pathetic',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'That’s exactly what I was scared you’d say.',
          '[Jamie stares at the floor.] It took me six months to tell anyone. I wish I hadn’t.',
        ],
      },
      '[Jamie goes red.] That’s not a nice thing to tease about.',
    ],
  },
  threat: {
    kind: 'insult',
    emotion: 'anxious',
    patterns: ['or +@jobLoss !#question'],
    examples: [
      'Shape up or I’ll make your life hell',
      'I’ll read your stats out to everyone',
      'One more word and you’re fired',
      'I can replace you tomorrow',
      'I’ll make sure you never get promoted',
      'Fix it or get out',
    ],
    lines: [
      '[Jamie goes white.] You’re scaring me. I only found out today.',
      'That won’t make me any quicker. It’ll just make me jumpy.',
      'You don’t need to frighten me. I was already listening.',
      {
        when: 'word:jobLoss',
        text: '[Jamie goes white.] You’re threatening my job, and I only heard about any of this today.',
      },
    ],
  },
  sarcasm: {
    kind: 'insult',
    emotion: 'hurt',
    patterns: [
      'are_you_kidding|must_be_joking|got_to_be_joking|having_a_laugh|what_planet|out_of_your_mind|are_you_serious',
    ],
    examples: [
      'Wow, twenty whole tickets',
      'Shall I order a trophy?',
      'That’s the funniest thing I’ve heard all week',
      'Bless, you thought you were good',
      'If only chatting were a metric',
      'Slow clap',
      'Promotion, you must be joking',
    ],
    lines: [
      'That stung. I don’t know why you’d put it like that.',
      '[Jamie’s face falls.] Oh. That was a real dig.',
      'There’s no need to make me feel silly.',
      'Ouch. You could have just said it normally.',
      {
        when: 'act:closing',
        emotion: 'withdrawn',
        text: '[Jamie gets up, not laughing.] I’ll go, then. That last bit was mean.',
      },
    ],
  },
};
