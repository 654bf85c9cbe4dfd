import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const questions: Record<string, IntentScript> = {
  probeWorry: {
    kind: 'probe',
    emotion: 'withdrawn',
    patterns: [
      'what worry|behind|hardest|worst|weigh|really_going_on|hurts_most|bother #question',
      'something_else|anything_else|more_to_this going_on|worry|weigh|bother|harder #question',
    ],
    examples: [
      'What’s really going on?',
      'What’s the hardest part?',
      'Is something else making this harder?',
      'What do you mean by that?',
      'Why do you feel stupid?',
      'What have you done?',
      'What were you going to say?',
    ],
    lines: [
      {
        when: '!disclosed core',
        text: [
          'It isn’t only the job. I got a bit ahead of myself, that’s all.',
          'I was so sure of it, you see. And I’m not quiet when I’m sure.',
          'There’s something I’ve got to undo now, and I feel sick about it.',
          'You’ll think I’m such an idiot. It goes back to what you said in the pub.',
          'I’m not the only one who’s going to be disappointed, put it that way.',
        ],
      },
      {
        when: '!disclosed !core',
        emotion: 'anxious',
        text: ['I’ve rather a lot pinned on this, that’s all.', 'I may have counted a chicken or two.'],
      },
      {
        when: 'disclosed',
        emotion: 'embarrassed',
        text: [
          'What I’m dreading is ringing Mum and hearing her go all bright and brave.',
          'That’s all of it. I believed it, I told them, and now I’ve got to untell them.',
          'The worst of it is feeling stupid. The job I could have got over.',
          'What gets me is that they were proud, and it was for nothing.',
        ],
      },
      {
        when: 'offended',
        emotion: 'angry',
        text: [
          'You’re the last person I’d tell, after that.',
          'I’m not handing you anything else to throw at me.',
        ],
      },
      {
        when: 'conceded !disclosed',
        emotion: 'relieved',
        text: 'I’d got a bit ahead of myself at home. It hardly matters now.',
      },
      {
        when: '!disclosed core after:cueSunday',
        text: 'There’s a lunch at Mum’s on Sunday, and I’ve let it turn into rather a big deal.',
      },
      {
        when: '!disclosed core after:cueStupid',
        text: [
          'I said something to some people, and now I’ve got to unsay it.',
          'I got ahead of myself. Out loud, to people I care about.',
        ],
      },
      {
        when: '!disclosed core afterCue now:blameHer|now:calmDown',
        text: 'It’s something at home. You obviously don’t want to hear it.',
      },
      {
        when: '!disclosed core afterPushback !offended|conceded',
        text: 'I’d counted on this, you know. More than you realise.',
      },
    ],
  },
  probeFeeling: {
    kind: 'probe',
    emotion: 'hurt',
    patterns: [
      'how feel|feeling|holding_up|taking_this|landing #question !interview !@family !they !about_leading !would',
      'are_you okay|ok|all_right|alright #question !with_that',
    ],
    examples: [
      'How are you feeling?',
      'Are you okay?',
      'What’s going through your head?',
      'How is this landing?',
      'What are you thinking?',
      'How do you feel about it?',
    ],
    lines: [
      {
        when: '!disclosed core',
        text: [
          'I feel stupid, mostly. More stupid than sad, which you’d understand if you knew.',
          'Hot all over. Like when you wave back at someone who wasn’t waving at you.',
          'Hurt. And dreading the weekend.',
          'Not great. I keep thinking about my phone.',
        ],
      },
      {
        when: '!disclosed !core',
        emotion: 'hopeful',
        text: [
          'Fizzy. I’ve been acting as if it’s Christmas Eve for a fortnight.',
          'Excited, mainly. Possibly more than is wise.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Mortified. But I can breathe, now I’ve said it.',
          'Sad, and about two inches tall.',
          'Wobbly. I’ll be better once I’ve rung home.',
        ],
      },
      {
        when: 'yielded disclosed',
        emotion: 'resigned',
        text: 'Bruised, but I’ll be all right. It helps that it’s out.',
      },
      { when: 'offended', emotion: 'angry', text: 'I’ve been turned down and then kicked. Work it out.' },
      { when: 'conceded', emotion: 'relieved', text: 'Much better than I was two minutes ago.' },
      {
        when: 'yielded !disclosed',
        emotion: 'resigned',
        text: 'I’ll be all right. There’s just an awkward conversation waiting at home.',
      },
      {
        when: '!disclosed core now:probeFamily',
        text: 'Not great. There’s a family lunch on Sunday, and it’s become a bit of a do.',
      },
    ],
  },
  probePromise: {
    kind: 'probe',
    emotion: 'hurt',
    patterns: ['what i say|said|told #question #past'],
    examples: [
      'What did you take from what I said?',
      'Did you think I’d promised it?',
      'Why were you so sure?',
      'What did I say in the pub?',
      'Did I give you the wrong impression?',
      'How did my encouragement come across?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          '‘Go for it, you’d be brilliant.’ From the person chairing. I gave that a lot of weight.',
          'You sounded so certain. I didn’t treat it as a maybe, put it that way.',
          'It’s less what you said than what I did afterwards.',
        ],
      },
      {
        when: 'disclosed',
        emotion: 'embarrassed',
        text: [
          'You said I’d be brilliant, and you were the chair. I thought it was a wink.',
          'I heard ‘it’s yours’. I know those weren’t the words.',
        ],
      },
      { when: 'core offended', emotion: 'angry', text: 'You know perfectly well what you said to me.' },
    ],
  },
  probeFamily: {
    kind: 'probe',
    emotion: 'anxious',
    patterns: ['what|why sunday|weekend #question !was !easier !help !will_you'],
    examples: [
      'What’s happening on Sunday?',
      'Who’s messaging you?',
      'What about your mum?',
      'Is everything all right at home?',
      'What phone call?',
      'Who else will be disappointed?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'It’s my family. They’re expecting a very different sort of weekend.',
          'Mum’s been making plans for Sunday. That’s sort of my doing.',
          'They’ve got rather excited at home, and it’s my fault.',
        ],
      },
      {
        when: '!disclosed word:weekend !again',
        text: [
          'There’s a family lunch on Sunday. It’s turned into a bit of an occasion.',
          'Lunch at Mum and Dad’s. A special one, and that’s sort of my doing.',
        ],
      },
      {
        when: '!disclosed after:cueCall',
        text: 'It’s Mum and Dad. They’re waiting to hear from me, and not to hear this.',
      },
      {
        when: 'disclosed',
        emotion: 'embarrassed',
        text: [
          'Sunday lunch, in my honour. Mum, Dad, my sister, and a cake.',
          'They’re all coming on Sunday, and Mum keeps texting to ask if it’s official yet.',
        ],
      },
      {
        when: 'disclosed word:cake',
        emotion: 'embarrassed',
        text: 'Lemon, with writing on. I’ve been trying not to picture the writing.',
      },
      {
        when: 'offended',
        emotion: 'angry',
        text: 'It’s family business. You’ve just talked yourself out of hearing it.',
      },
      {
        when: 'conceded !disclosed',
        emotion: 'relieved',
        text: 'Just a family lunch. It might be a happy one after all.',
      },
    ],
  },
  guessTold: {
    kind: 'probe',
    emotion: 'embarrassed',
    patterns: [
      'have_you|did_you tell|told|mention anyone|someone|people|them|her|@family #question !what !when !why',
    ],
    examples: [
      'Have you told anyone?',
      'Did you tell your family you’d got it?',
      'Who else knows?',
      'Does your mum think you have the job?',
      'Have you already told people?',
      'Is someone expecting good news?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          '[She goes scarlet.] I might have said something. Don’t look at me like that.',
          'I haven’t exactly been discreet. Give me a second.',
          '[She can’t meet your eye.] I may have mentioned it at home.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'I told Mum, Dad and my sister it was mine. Nobody at work, thank goodness.',
          'Just the family. Which, with my family, is plenty.',
        ],
      },
      {
        when: 'core offended',
        emotion: 'angry',
        text: 'I’m not telling you what I’ve said to anyone, after that.',
      },
      {
        when: 'core conceded',
        emotion: 'relieved',
        text: 'I may have let something slip at home. It needn’t matter now.',
      },
    ],
  },
  inviteTalk: {
    kind: 'probe',
    emotion: 'withdrawn',
    patterns: ['talk_to_me|tell_me_more|you_can_tell_me|i_am_listening !before'],
    examples: [
      'Talk to me',
      'Tell me more',
      'You can tell me',
      'I’m listening',
      'Go on, say it',
      'Say whatever you need to',
    ],
    lines: [
      {
        when: '!disclosed core afterCue',
        text: [
          'I do want to tell you. It’s just so embarrassing, and it’s partly about you.',
          'Normally you’d be the first person I’d tell. I did something daft.',
          '[She opens her mouth, and shuts it.] I jumped the gun a bit.',
        ],
      },
      {
        when: '!disclosed !core',
        emotion: 'hopeful',
        text: 'You first. I’ve done far too much talking about this already.',
      },
      {
        when: 'disclosed',
        text: [
          'There’s no more. One pub, one phone call, one enormous cake.',
          'I just wanted to be the one they boasted about, for once.',
        ],
      },
      {
        when: '!disclosed core afterCue now:probeFamily',
        text: 'There’s a family lunch on Sunday, and it’s become a bit of a do. It’s so embarrassing.',
      },
      {
        when: '!disclosed core',
        text: [
          'I’m hurt, and I feel a fool. More of a fool than you know.',
          'I was so sure, that’s the thing. Sure enough to do something daft.',
        ],
      },
      { when: 'core offended', emotion: 'angry', text: 'I don’t feel much like confiding in you now.' },
      {
        when: 'core conceded',
        emotion: 'relieved',
        text: 'There’s nothing to tell now. You’ve taken the worst of it away.',
      },
    ],
  },
  askNeed: {
    kind: 'question',
    emotion: 'guarded',
    patterns: ['what|how you_need|would_help|can_i_do|can_i_help|i_support #question !tomorrow'],
    examples: [
      'What do you need from me?',
      'What would help?',
      'How can I support you?',
      'Is there anything I can do?',
      'What would you like to happen?',
      'What do you suggest?',
    ],
    lines: [
      { when: '!core', emotion: 'hopeful', text: 'Just the result, please, before I burst.' },
      {
        when: 'core !said:offerProject',
        next: 'none',
        text: [
          'Be straight with me, and give me something real to lead.',
          'Today, a bit of room. After that, a proper chance to run something.',
        ],
      },
      {
        when: 'core said:offerProject',
        text: [
          'Just do what you’ve said you’ll do. And don’t go all careful around me.',
          'A bit of room today. You’ve covered the rest.',
        ],
      },
      {
        when: 'core disclosed !said:helpTellFamily|said:adviseHonesty|said:offerProject',
        next: 'none',
        text: 'Help working out what to say at home. Then something of my own to run.',
      },
      {
        when: 'core disclosed said:offerProject !said:helpTellFamily|said:adviseHonesty',
        next: 'none',
        text: 'Help me work out what to say at home. That’s the bit I can’t see round.',
      },
      { when: 'conceded', emotion: 'hopeful', text: 'Just make it happen. That’s all I need.' },
      {
        when: 'offended',
        emotion: 'angry',
        next: 'none',
        text: 'You could start by speaking to me decently.',
      },
    ],
  },
  askWantFeedback: {
    kind: 'question',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'Do you want the feedback now or later?',
      'Would you like to know why?',
      'Can I explain the reason?',
      'Do you want to talk about it now?',
      'Shall I go through it?',
      'Would you rather stop here?',
    ],
    lines: [
      {
        when: '!said:experienceGap core',
        text: 'Give me the main reason now. The details can wait until I’m less soggy.',
        next: 'none',
      },
      { when: '!core', emotion: 'anxious', text: 'Now, please. Whatever it is.' },
      {
        when: 'said:experienceGap core',
        text: [
          'I’ve got the headline. Save the details for when I can write them down.',
          'The rest another day, I think. I’m full.',
        ],
      },
      { when: 'core offended', emotion: 'angry', text: 'Keep it short. I’ve heard enough of your opinions.' },
    ],
  },
  askAmbition: {
    kind: 'question',
    emotion: 'hurt',
    patterns: [],
    examples: [
      'Why did you want the role?',
      'What drew you to it?',
      'What does the job mean to you?',
      'Where do you want your career to go?',
      'What appealed about leading?',
      'What are your goals?',
    ],
    lines: [
      'I’m tired of fixing things other people planned badly. I wanted a go at the planning.',
      'I like bringing the juniors on. And I wanted to be going somewhere, like you.',
    ],
  },
  askStillLead: {
    kind: 'question',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'Do you still want to lead?',
      'Would you apply again?',
      'Is leadership still what you want?',
      'Will you go for the next one?',
      'Are you interested in building that experience?',
      'Do you want to work towards it?',
    ],
    lines: [
      {
        when: '!yielded',
        text: ['I still want to lead. That’s why it hurts.', 'I expect so. Today I mainly want my duvet.'],
      },
      { when: 'yielded', emotion: 'resigned', text: 'I do want it. More, if anything, which is annoying.' },
    ],
  },
  askProjectKind: {
    kind: 'question',
    emotion: 'hopeful',
    patterns: ['what|which @project you like|want|interest|excite|fancy #question'],
    examples: [
      'Which project would you like to run?',
      'What kind of thing do you want to lead?',
      'Is there a project you have your eye on?',
      'Where would you like to start?',
      'What skills do you want to build?',
      'Anything on the roadmap you fancy?',
    ],
    lines: [
      'The search rebuild. I’ve had opinions about it for two years.',
      'Something with real people and a real deadline. Not tidying the wiki.',
    ],
  },
  askLeaving: {
    kind: 'question',
    emotion: 'guarded',
    patterns: ['you leave|quit|resign|leaving #question !early !here'],
    examples: [
      'Are you thinking of leaving?',
      'Will you stay?',
      'You’re not going to quit, are you?',
      'Do you really want to go elsewhere?',
      'Are you job hunting?',
      'Am I going to lose you?',
    ],
    lines: [
      {
        when: '!yielded',
        text: [
          'I’m not going anywhere, if there’s something here to stay for.',
          'It crossed my mind. Most things have, in the last five minutes.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: 'I’ll be all right, and I’m staying. I’ve only just got my chair how I like it.',
      },
      { when: 'core offended', emotion: 'angry', text: 'After today, I might well look around.' },
    ],
  },
  askUs: {
    kind: 'question',
    emotion: 'hurt',
    patterns: [
      'we_ok|we_okay|we_good|we_cool #question',
      'are_we okay|ok|good|all_right|alright|still #question',
    ],
    examples: [
      'Are we okay?',
      'Are we still friends?',
      'Where does this leave us?',
      'Do you hate me?',
      'Are you angry with me?',
      'Can you forgive me?',
    ],
    lines: [
      { when: '!core', emotion: 'anxious', text: 'We’re fine. Unless you’re about to give me a reason.' },
      {
        when: 'core !yielded',
        text: [
          'I’m cross, and some of it’s with you. It won’t be for ever.',
          'Ask me in a week. I don’t want to lose you over it.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'warm',
        text: [
          'We’ll be fine. I reserve the right to one more sulk.',
          'You’re still my friend. A slightly less popular one, until Friday.',
        ],
      },
      { when: 'conceded', emotion: 'relieved', text: 'We’re wonderful. You’re looking after me.' },
      {
        when: 'offended',
        emotion: 'angry',
        text: 'After the way you’ve spoken to me, I wouldn’t count on us.',
      },
      {
        when: 'core disclosed acknowledged !yielded|conceded|everOffended',
        text: [
          'You and I will be all right. I’m just sore today.',
          'I’m not giving you up as a friend. I only need a bit of time.',
        ],
      },
    ],
  },
  askFamilyReaction: {
    kind: 'question',
    expectedWhen: 'disclosed',
    emotion: 'anxious',
    patterns: ['how|what @family|they react|take|say|think #question !you_say'],
    examples: [
      'How will they react?',
      'What will your mum say?',
      'How do you think your family will take it?',
      'Will they be upset?',
      'Are your parents supportive?',
      'Would they really think less of you?',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'Mum’ll go quiet and then feed me. Dad’ll want your address.',
          'They’ll be kind. They’ll be so kind I’ll want to climb out of the window.',
        ],
      },
      { when: '!disclosed', text: 'They’ll be more surprised than they ought to be.' },
    ],
  },
  askWhatTold: {
    kind: 'probe',
    expectedWhen: 'disclosed|said:probeWorry|said:probeFamily|said:guessTold',
    emotion: 'embarrassed',
    patterns: ['what|when|why did_you tell|say them|@family #question'],
    examples: [
      'What did you tell them?',
      'When did you tell them?',
      'Why did you tell them so early?',
      'What exactly do they think?',
      'How long have they known?',
      'You told them you’d got it?',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'I rang from the bus after the pub. I said it was as good as mine.',
          'That I was going to be team lead, and you’d more or less said so. A fortnight ago.',
        ],
      },
      { when: '!disclosed', text: 'I said more than I should have. Give me a second.' },
      {
        when: 'disclosed word:reason',
        text: 'I was excited, and it never crossed my mind it could go the other way.',
      },
    ],
  },
  askWhatSay: {
    kind: 'question',
    expectedWhen: 'disclosed',
    emotion: 'anxious',
    patterns: [],
    examples: [
      'What will you tell them?',
      'When will you call your mum?',
      'How are you going to break it to them?',
      'Do you know what you’ll say at home?',
      'What will you do about Sunday?',
      'Can you tell them tonight?',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'I’ll ring tonight. ‘I spoke too soon’, and then see what comes out.',
          'I’ll have to ring tonight and own up. My sister first; she can soften up the other two.',
        ],
      },
      { when: '!disclosed', text: 'I haven’t the faintest idea what I’ll say to anyone.' },
    ],
  },
  askInterviewView: {
    kind: 'question',
    emotion: 'guarded',
    patterns: ['how interview|it went|go #question you'],
    examples: [
      'How do you think the interview went?',
      'How did you feel about your answers?',
      'Where do you think you were weaker?',
      'How did you find the process?',
      'What do you think went well?',
      'How would you rate yourself?',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'hopeful',
        text: 'The technical felt great. I waffled a bit on the leading questions, but you know what I can do.',
      },
      {
        when: 'core',
        text: [
          'I flew through the technical. The leading questions, I was padding.',
          'I thought it went well enough. I wasn’t really worrying, that’s the thing.',
        ],
      },
    ],
  },
  askExperience: {
    kind: 'question',
    emotion: 'defensive',
    patterns: [],
    examples: [
      'Have you ever led a project?',
      'What have you run so far?',
      'How much leadership experience do you have?',
      'When did you last manage people?',
      'Can you name a project you led?',
      'Do you agree that’s a gap?',
    ],
    lines: [
      'One small thing, with two people. I know how that sounds.',
      'Not officially. I’ve held plenty together from the back seat.',
      { when: 'core offended', emotion: 'angry', text: 'You read my application. You know what I’ve done.' },
    ],
  },
  askExpected: {
    kind: 'question',
    emotion: 'hopeful',
    patterns: [],
    examples: [
      'Do you know why I asked you here?',
      'Have you heard anything?',
      'What are you expecting?',
      'Any idea what this is about?',
      'Has anyone spoken to you?',
      'Were you expecting to get it?',
    ],
    lines: [
      { when: '!core', text: 'It’s the job, isn’t it. I’ve heard nothing, but I’ve got a good feeling.' },
      { when: 'core', emotion: 'hurt', text: 'I thought you’d called me in to celebrate. Honestly, I did.' },
      { when: 'core offended', emotion: 'angry', text: 'I expected my friend. I got this.' },
    ],
  },
  askWouldWantFavour: {
    kind: 'question',
    emotion: 'defensive',
    patterns: [],
    examples: [
      'Would you want to get it as a favour?',
      'What would you have done in my place?',
      'Would you rather I lied?',
      'Do you really think I’d do that to you?',
      'Would that be fair to the others?',
      'Would you respect me if I had?',
    ],
    lines: [
      '[She sighs.] I’d want you honest and fair. I just wanted that to come out as me.',
      'That’s a rotten question, because you know what I’d say.',
      { when: 'core offended', emotion: 'angry', text: 'I never wanted favours. I wanted some decency.' },
    ],
  },
  askQuestions: {
    kind: 'question',
    emotion: 'guarded',
    patterns: ['any_question|anything_you_want_to_ask|anything_you_want_to_know'],
    examples: [
      'Do you have any questions?',
      'Anything you want to ask?',
      'What else would you like to know?',
      'Is there anything else?',
      'Anything I can clarify?',
      'Ask me anything',
    ],
    lines: [
      { when: '!core', emotion: 'hopeful', text: 'Just the one, and you know what it is.' },
      { when: 'core !said:experienceGap', next: 'none', text: 'I want to know why. The real why.' },
      {
        when: 'core said:experienceGap !said:offerGrowth',
        next: 'none',
        text: 'I’d like to know how I’m meant to get the experience.',
      },
      {
        when: 'core said:experienceGap said:offerGrowth',
        text: ['Not now. I’ll think of nine at midnight and text you.', 'Nothing that can’t wait.'],
      },
      { when: 'offended', emotion: 'angry', next: 'none', text: 'Nothing I want to ask you.' },
      { when: 'core conceded', emotion: 'relieved', text: 'Only how soon you’ll know. But I can wait.' },
    ],
  },
  askUnderstand: {
    kind: 'question',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'Does that make sense?',
      'Do you understand?',
      'Can you see why?',
      'Is that clear?',
      'Do you see where I’m coming from?',
      'Does the reason seem fair?',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'puzzled',
        text: 'I’m lost, to be honest. I still don’t know which way it went.',
      },
      {
        when: 'core !yielded',
        text: ['I follow it. I just don’t want it.', 'It makes sense. I’d like it to make less.'],
      },
      { when: 'yielded', emotion: 'resigned', text: 'I do understand. Really.' },
      { when: 'offended', emotion: 'angry', text: 'Oh, you’ve made yourself perfectly clear.' },
      {
        when: 'core conceded',
        emotion: 'relieved',
        text: 'I understand that you’re looking after me. That’ll do.',
      },
    ],
  },
  askTomorrow: {
    kind: 'question',
    emotion: 'anxious',
    patterns: ['how|what tomorrow|@announcement easier|handle|help|want|like #question'],
    examples: [
      'How can I make tomorrow easier?',
      'How do you want to handle the announcement?',
      'Will you be okay tomorrow?',
      'Do you want to be there when it’s announced?',
      'What should I say to the team?',
      'Are you coming in tomorrow?',
    ],
    lines: [
      {
        when: 'core',
        text: [
          'Message me just before it goes out. And don’t give me a sympathetic look.',
          'I’ll cope, if my name’s kept out of it.',
        ],
      },
      { when: '!core', emotion: 'hopeful', text: 'That rather depends what’s being announced.' },
    ],
  },
  askCompany: {
    kind: 'question',
    emotion: 'withdrawn',
    patterns: [],
    examples: [
      'Have you got someone to be with tonight?',
      'Is there anyone you can talk to?',
      'What are you doing this evening?',
      'Will you be all right getting home?',
      'Who’s around for you?',
      'Will you be on your own later?',
    ],
    lines: [
      'My flatmate’s in. Normally I’d ring you, which is awkward.',
      'I’ll be all right. Bath, toast, terrible television.',
    ],
  },
  askTakeCall: {
    kind: 'question',
    expectedWhen: 'played:cueSunday',
    emotion: 'anxious',
    patterns: [],
    examples: [
      'Do you need to get that?',
      'Do you want to answer it?',
      'You can take the call if you like',
      'Should you ring her back?',
      'Go ahead and pick up',
      'Do you want to take that?',
    ],
    lines: [
      {
        when: '!disclosed',
        next: 'none',
        text: [
          'Not now. I can’t talk to her until I know what I’m going to say.',
          'It can wait. She’d hear it in my voice.',
        ],
      },
      { when: 'disclosed', text: 'Not yet. I need to get the first sentence straight.' },
      { when: 'core offended', emotion: 'angry', text: 'My phone is my business.' },
    ],
  },
};
