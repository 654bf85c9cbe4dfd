import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const questions: Record<string, IntentScript> = {
  whatsGoingOn: {
    kind: 'probe',
    patterns: ['#question going_on|behind_this|behind_it|something_else|what_is_up|on_your_mind'],
    examples: [
      'What’s really going on?',
      'Is something else going on?',
      'What’s behind this?',
      'What do you mean by that?',
      'Tell me more',
      'What’s worrying you?',
      'Why did you need it so badly?',
      'What’s happened this month?',
      'What was riding on it?',
      'Why is the timing bad?',
      'What kind of pressure?',
      'What are you afraid of?',
      'This isn’t like you',
      'What aren’t you telling me?',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed !afterCue',
        text: [
          'It’s complicated, at my end. I’ve had a lot on my mind lately.',
          '[He hesitates.] Let’s just say I’ve had something to prove lately.',
          'It’s been an odd few weeks for me. I’d rather not go into it.',
        ],
      },
      {
        when: 'afterCue !again !disclosed',
        text: [
          'Oh, only that I’ve had something to prove round here lately.',
          '[He lines up his pen with his notebook.] My stock here isn’t quite where I thought it was.',
          'I had a conversation a few weeks back, about how I’m doing. It’s rather stayed with me.',
        ],
      },
      {
        when: 'afterCue again !disclosed|offended',
        text: [
          'You assume you’re doing fine, and then somebody tells you otherwise.',
          'It’s a bit humiliating, if you must know. It’s to do with how I’m rated here.',
          'Somebody senior had a word about me. That’s as much as I can face saying.',
          'It’s not something I’ve told anyone. I’m not sure how you’d take it.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Fiona says nobody upstairs knows me, and I panicked. That’s the whole of it.',
          'I’m frightened of being the one nobody would miss.',
          'It all goes back to that review. I wanted one good moment in front of them.',
          'There’s no more to it. I wanted to be noticed, and your work was to hand.',
        ],
      },
      {
        when: 'offended !disclosed',
        text: [
          'After what you’ve just said to me? I’m hardly going to confide in you.',
          'Nothing I’d care to share with you now.',
        ],
      },
      {
        when: 'firstExchange core',
        text: 'As far as I know, I just presented it. I had a lot on my mind that day, admittedly.',
      },
      { when: '!core', text: 'With me? Nothing to speak of. Well, nothing you need worry about.' },
      {
        when: 'afterCue question core !disclosed|offended|act:openQuestion|act:empathy|brief',
        text: '[He sighs.] Look, my own standing here is shakier than you’d think.',
      },
      {
        when: 'afterCue word:send question core !disclosed|offended',
        text: 'It’s the thought of them reading it. My standing up there is shaky enough already.',
      },
      {
        when: 'again !afterCue|disclosed|offended',
        text: 'It’s to do with how I’m regarded here. I’ve not found a way to say it yet.',
      },
      {
        when: 'afterCue question word:authorName|word:deck core !disclosed|offended',
        text: 'The deck was in my hands, I admit. I wasn’t myself that weekend, and there’s a reason.',
      },
      {
        when: 'afterCue act:redirect core !disclosed|offended',
        text: 'I’m dodging, I know. There’s a reason I’m finding this so hard.',
      },
      {
        when: 'after:nextTime|after:noRush|after:quietWord|after:withInput|after:looksPetty|after:quietFix !disclosed',
        text: 'I’m only after a quieter way of doing it. I have my reasons, and they’re a bit personal.',
      },
    ],
  },
  whyDidYou: {
    kind: 'probe',
    patterns: ['why #listener #past #question !need'],
    examples: [
      'Why did you do it?',
      'Why did you say it was yours?',
      'What made you take my name off?',
      'Why didn’t you credit me?',
      'What were you thinking?',
      'Help me understand why',
      'How come you left me out?',
      'What led to that?',
      'Why not just ask me?',
      'What was going through your head?',
      'What was the reason?',
      'Why would you do that to me?',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: 'core !disclosed|yielded',
        text: [
          'If I did, and I’m saying if, it wouldn’t have been about you.',
          'People have all sorts on their minds, walking into that room. I certainly did.',
          'There’s no why. Or if there is, it’s not one I fancy discussing.',
        ],
      },
      { when: '!disclosed yielded', text: 'I had my reasons. Not good ones, and a bit mortifying.' },
      {
        when: 'disclosed',
        text: [
          'Because your deck was better than anything of mine, and I wanted to impress them.',
          'Fiona was in the room, watching. I wanted her to see me land something.',
        ],
      },
      { when: 'disclosed', text: 'Cowardice, mainly. Asking you would have meant explaining why.' },
      {
        when: '!core',
        asks: 'promptAccusation',
        text: 'That’s a loaded question. Are you saying I took credit for your work?',
      },
      { when: '!core again', text: 'You keep asking why. I’ve not yet agreed there’s a what.' },
      {
        when: 'offended !disclosed',
        text: 'I’m not explaining myself to someone who talks to me like that.',
      },
      {
        when: 'after:nextTime|after:noRush|after:quietWord|after:withInput !disclosed',
        text: 'I have my reasons for wanting it kept low-key. They’re not about you.',
      },
    ],
  },
  howAreYou: {
    kind: 'probe',
    patterns: ['are_you okay|ok|alright|all_right #question !with', 'how_are_you feeling|holding|coping'],
    examples: [
      'Are you okay?',
      'How are you doing, really?',
      'Is everything all right?',
      'How have things been for you?',
      'How are you feeling about this?',
      'How’s work going?',
      'You all right?',
      'How are you holding up?',
      'Is something wrong?',
      'Are you under pressure?',
      'How did that feel?',
      'Are things okay at home?',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed',
        text: [
          'Me? Never better. Well. I’ve had better months at work, actually.',
          'Oh, ticking along. Bit of a wobble lately, nothing for the newsletter.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Ashamed, mostly. And tired of grinning at everyone.',
          'Rattled, honestly. Slightly better for having said it.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        text: [
          'Not entirely, since you ask. Work’s been a bit bruising lately.',
          'I’ve been better. Something was said to me, and it’s stuck.',
        ],
      },
    ],
  },
  inviteHim: {
    kind: 'probe',
    patterns: ['you_can_tell_me|i_am_listening|talk_to_me'],
    examples: [
      'You can tell me',
      'I want to hear it',
      'I’m listening',
      'Talk to me',
      'Go on, say it',
      'You don’t have to tell me',
      'Try me',
      'I won’t judge',
      'You can be open with me',
      'Finish that thought',
      'Whatever it is, I’d rather know',
      'Get it off your chest',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed !afterCue',
        text: [
          'There’s not much to tell. I had a lot on my mind that day.',
          'Good of you to ask. It’s not been a straightforward month for me.',
        ],
      },
      {
        when: 'afterCue !disclosed',
        text: [
          '[He starts to speak, and stops.] It doesn’t show me in a marvellous light.',
          'You’re the last person I should be moaning to. It’s something I was told at work.',
          'That’s decent of you. I’m working up to it.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'You’ve had the lot. One bad review, one worse decision.',
          'There’s nothing else in the cupboard, I promise.',
        ],
      },
      { when: 'offended !disclosed', text: 'I’ve nothing I care to tell you just now.' },
    ],
  },
  guessManager: {
    kind: 'probe',
    patterns: ['#question @manager pressure|pushing|said_something|on_your_back|hard_time|to_do_with'],
    examples: [
      'Has your manager said something?',
      'Is Fiona putting pressure on you?',
      'Did you get a bad review?',
      'Were you trying to impress them?',
      'Do you feel overlooked?',
      'Is this about being noticed?',
      'Did someone tell you to raise your profile?',
      'How are things with your boss?',
      'What’s Fiona got to do with it?',
      'Have you had some difficult feedback?',
      'Do you feel your work isn’t seen?',
      'Why does it matter that she was there?',
    ],
    emotion: 'anxious',
    lines: [
      {
        when: '!disclosed',
        text: [
          '[A pause.] You’re warmer than I’d like. My manager has had some views lately.',
          'Something may have been said about me. I’m not keen to go into it.',
          'It’s to do with how I’m seen upstairs. It’s not easy to repeat.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'It’s Fiona and that review, start to finish.',
          'That’s the size of it. I wanted her to see them noticing me.',
        ],
      },
    ],
  },
  askVersion: {
    kind: 'question',
    patterns: [
      'how #listener remember|see_it|recall #question',
      'your_side|your_version|your_perspective|your_take|your_recollection',
      'understand how_that_happened|how_it_happened|what_happened',
    ],
    examples: [
      'How do you remember it?',
      'What’s your version?',
      'What do you think you said?',
      'How did Monday go from your side?',
      'Tell me what happened in the meeting',
      'What’s your take?',
      'How did you introduce it?',
      'What exactly did you tell them?',
      'Walk me through the presentation',
      'How do you see it?',
      'What do you mean, a figure of speech?',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'As I recall, I tidied the deck, took them through the numbers, and they liked it.',
          'From my side, I presented some team output and took questions. Nothing sinister.',
          'The way I remember it, I just talked them through the slides. It was all quite quick.',
        ],
      },
      {
        when: 'after:saidOur|after:figureOfSpeech !disclosed|yielded',
        text: 'My memory is I said “the analysis”, or possibly “our”. Nothing was meant by it.',
      },
      {
        when: 'disclosed|yielded',
        text: [
          'The honest version? I said “my analysis”, they nodded, and I let them.',
          'It went just as you remember it. I only pretended otherwise.',
        ],
      },
    ],
  },
  askSaidIt: {
    kind: 'question',
    patterns: ['did_you|do_you_remember say|saying|call|mention|credit #question !why !what !how'],
    examples: [
      'Did you say “my analysis”?',
      'Do you remember saying that?',
      'Did you mention me at all?',
      'Did you credit me?',
      'Are you denying it?',
      'Did you tell them it was yours?',
      'Are you saying it didn’t happen?',
      'Did my name come up?',
      'Did you or didn’t you?',
      'Are you saying I made it up?',
      'When did you mention me?',
      'Do you really not remember?',
    ],
    emotion: 'defensive',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'I couldn’t swear to every word. I don’t recall putting it that way.',
          'I’d have thought I mentioned you. I can’t point to the moment, exactly.',
        ],
      },
      {
        when: 'disclosed|yielded',
        text: 'I said “my analysis”, and I never mentioned you. I remember it perfectly well.',
      },
      {
        when: '!disclosed|yielded',
        text: 'I was on my feet for twenty minutes. I didn’t keep a transcript.',
      },
      { when: 'disclosed|yielded', text: 'I claimed it, out loud, and your name never came up.' },
    ],
  },
  askSlides: {
    kind: 'question',
    patterns: [
      '#question my_name|the_name who|how|where|did_you|what_happened !why !back !itself',
      '#question who edit|change|touch',
    ],
    examples: [
      'Did you take my name off?',
      'Who edited the deck?',
      'What happened to my name?',
      'How did the name come off?',
      'Was my name on the slide or not?',
      'What did you change?',
      'Which template?',
      'Did anyone else touch the file?',
      'When did you edit it?',
      'Where did my name go?',
      'How did yours get on there?',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'I moved the deck into the house template on Sunday night. What fell off, I couldn’t tell you.',
          'Only I had the file, admittedly. There was some tidying. It’s a bit of a blur.',
        ],
      },
      {
        when: 'disclosed|yielded',
        text: 'The title slide was my edit, on Sunday. The template’s entirely innocent.',
      },
      { when: 'disclosed|yielded', text: 'Only I had the file, so the missing name is my handiwork.' },
      {
        when: 'after:template !disclosed|yielded',
        text: 'How it picks what to drop, I couldn’t tell you. I only pasted things in.',
      },
    ],
  },
  askContribution: {
    kind: 'question',
    patterns: [
      '#question what|which #listener contribute|contribution|part',
      '#question whose|who_did|who_built @work',
    ],
    examples: [
      'What did you contribute?',
      'Which part did you do?',
      'Whose work was it?',
      'Who did the analysis?',
      'Did you write any of it?',
      'How was it a team effort?',
      'Who built the model?',
      'Did you run a single query?',
      'What makes it ours?',
      'Do you think it’s yours?',
      'How long did you spend on it?',
      'Which charts?',
    ],
    emotion: 'defensive',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'You did the numbers. I commented on two charts and gave it some shape in the room.',
          'The analysis as such was you. My part was the storytelling.',
        ],
      },
      {
        when: 'disclosed|yielded',
        text: 'You did all of it. I commented on two charts and changed the font.',
      },
      { when: 'disclosed|yielded', text: 'The work’s yours. My contribution was standing up.' },
      {
        when: '!disclosed|yielded',
        text: 'You did the analysis, I’ll give you that. I tidied it and did the talking.',
      },
    ],
  },
  askReverse: {
    kind: 'question',
    patterns: [
      '#question other_way_round|other_way_around|in_my_place|in_my_shoes|in_my_position|if_i_did|if_you_were_me',
    ],
    examples: [
      'How would you feel if it were the other way round?',
      'What would you do in my place?',
      'What if I did that to you?',
      'Can you see why I’m upset?',
      'Do you understand how that looks?',
      'Would you let it go?',
      'Put yourself in my shoes',
      'How do you think I felt?',
      'Does that seem fair to you?',
      'Do you get why it matters?',
      'Imagine it was your work',
      'Can you see it from my side?',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'If I thought someone had pinched my work, I’d be livid. If.',
          'From your chair I can see it might look shabby.',
        ],
      },
      {
        when: 'disclosed|yielded',
        text: [
          'In your place I’d be livid, and I’d want it put right.',
          'I do see it. I’d have been far ruder than you.',
        ],
      },
      { when: 'core offended !yielded', text: 'I’d be cross, I dare say. I’d still keep a civil tongue.' },
    ],
  },
  askRemedy: {
    kind: 'question',
    patterns: [
      'how|what fix|put_it_right|make_it_right|resolve|suggest|propose|put_this_right|make_this_right #question',
    ],
    examples: [
      'How do you suggest we put it right?',
      'What are you going to do about it?',
      'How can we fix this?',
      'What would be fair?',
      'What do you propose?',
      'Where do we go from here?',
      'What’s your plan?',
      'So what happens now?',
      'What are you willing to do?',
    ],
    emotion: 'thoughtful',
    lines: [
      { when: '!core', text: 'I’d need to know what’s broken first.' },
      {
        when: 'core !disclosed|yielded',
        text: [
          'Left to me? A warm mention at some future meeting, and no fuss.',
          'Ideally, something quiet that doesn’t involve six directors.',
        ],
      },
      {
        when: 'disclosed !yielded',
        next: 'confirmRemedy',
        text: 'The right thing is an email saying it was your analysis. I’m just short of nerve.',
      },
      {
        when: 'yielded',
        text: 'I email all six: the churn analysis was your work, and I should have said so.',
      },
      {
        when: 'disclosed !yielded',
        next: 'confirmRemedy',
        text: 'I know what I ought to do: email them and say it was yours.',
      },
      {
        when: 'yielded',
        text: 'A correction from me to the leadership team, with your name in the first line.',
      },
      { when: 'core offended !yielded', text: 'Nothing at all, until you’re civil.' },
      { when: 'conceded', text: 'Nothing much, I’d have thought. We carry on as we were.' },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming',
        text: 'There’s only one thing for it, I suppose.',
      },
    ],
  },
  askWhen: {
    kind: 'question',
    patterns: ['when|which_day|what_day|how_soon #question @send|do_it|go_out|expect !#past'],
    examples: [
      'When will you send it?',
      'Which day can you send it?',
      'By when?',
      'How soon can it go?',
      'What’s a realistic time?',
      'Can you give me a date?',
      'When can I expect it?',
      'What day works?',
      'When exactly?',
      'What time will it go out?',
      'When are you going to tell them?',
      'How long do you need?',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!yielded',
        text: [
          'When? I’ve not got as far as whether.',
          'You’re asking for a date on something I haven’t agreed to.',
        ],
      },
      {
        when: 'yielded !said:deadline',
        asks: 'offerDay',
        text: 'I could have it out on Thursday morning. Would that do?',
      },
      { when: 'yielded said:deadline', text: 'Thursday at the latest. I won’t let it drift.' },
      {
        when: 'yielded said:deadline said:correction',
        text: ['By {date:deadline}, as agreed.', 'No later than {date:deadline}.'],
      },
      {
        when: 'conceded',
        text: [
          'Oh, I’d not put a date on anything. Sometime, if it comes up.',
          'No day as such. I didn’t think we needed one.',
        ],
      },
      { when: 'disclosed !yielded', text: 'I can’t name a day yet. I’m still finding the nerve.' },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming !said:deadline',
        asks: 'offerDay',
        text: 'I could manage Thursday morning, if that suits you.',
      },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming said:deadline said:correction',
        text: 'You want it pinned down. I suppose I would too.',
      },
    ],
  },
  askNeeds: {
    kind: 'question',
    patterns: ['what|how #question easier|you_need|i_help|would_help !#past'],
    examples: [
      'What would make it easier?',
      'What do you need from me?',
      'How can I help?',
      'What’s stopping you?',
      'Is there anything I can do?',
      'What would help?',
      'What support do you want?',
      'What would it take?',
      'What’s the hard part about sending it?',
      'How can we make this work for you?',
      'What would you be comfortable with?',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!disclosed|yielded',
        text: 'Anything that doesn’t end with me looking a fraud in front of that room.',
      },
      {
        when: 'disclosed !yielded',
        text: 'Keep it short, and let me warn Fiona first. It’s her face I’m dreading.',
      },
      { when: 'yielded', text: 'Just read it before it goes, and tell me if I’ve weaselled.' },
      { when: '!disclosed|yielded', text: 'A bit less fuss would help. Beyond that, I couldn’t say.' },
      {
        when: 'disclosed !yielded',
        text: 'Some way of getting noticed for my own stuff. I’ve no idea where to start.',
      },
      { when: 'yielded', text: 'Nothing, really. You’ve done more than your share.' },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming',
        text: 'Nothing will make it easy, so I may as well get on.',
      },
    ],
  },
  askFeedback: {
    kind: 'question',
    expectedWhen: 'disclosed',
    patterns: ['what|when she|fiona say|mean|tell|want|expect #question'],
    examples: [
      'What exactly did she say?',
      'When did she tell you that?',
      'What does she mean by visible?',
      'Did she give examples?',
      'What does Fiona want from you?',
      'When’s your next review?',
      'Do you think she’s right?',
      'What did you say to her?',
      'How long has this been going on?',
      'Have you talked to her since?',
    ],
    emotion: 'embarrassed',
    lines: [
      { when: '!disclosed', text: 'What passes between me and Fiona is a bit of a sore spot.' },
      {
        when: 'disclosed',
        text: [
          'Three weeks ago: “Solid work, Greg, but nobody upstairs knows you.” No threat, no examples. I didn’t ask.',
          'She wants leadership to know my name by next month’s review. My job’s safe, I think. I never asked more.',
        ],
      },
      {
        when: 'disclosed',
        text: 'She said I do decent work where nobody can see it. The annoying part is she’s right.',
      },
    ],
  },
  askOwnWork: {
    kind: 'question',
    patterns: ['#question your_own|pricing|working_on what|how|anything'],
    examples: [
      'What are you working on?',
      'What have you got of your own to show?',
      'What’s the pricing study?',
      'How far along is it?',
      'What would you like to be known for?',
      'How else could you get noticed?',
      'Is there a project you could present?',
      'Why not show your own work?',
      'What are you proud of?',
      'When will pricing be ready?',
      'Has anyone seen it?',
      'What could you take to them?',
    ],
    emotion: 'thoughtful',
    lines: [
      'There’s my pricing study. Two-thirds done, quite useful, and nobody upstairs has seen it.',
      'Pricing, mainly. We discount far too much. Give me a fortnight and it might make a decent talk.',
    ],
  },
  askLeadership: {
    kind: 'question',
    patterns: [
      '#question @leaders|cfo|they|anyone follow_up|ask|react|say|reply #past',
      'who #question in_the_room|was_there',
    ],
    examples: [
      'Has anyone from leadership followed up?',
      'What did they say afterwards?',
      'Who was in the room?',
      'Do they know I did it?',

      'Does your manager know it was mine?',
      'How would they know?',
      'Who do they think did it?',
      'Have you told anyone?',
      'Can you answer their questions?',
      'Did they like it?',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'Six directors and Fiona, my manager, and they loved it. The CFO’s sent a question. To me, admittedly.',
          'Nobody’s asked who did what. The follow-up has come to me, as it happens.',
        ],
      },
      {
        when: 'disclosed|yielded',
        text: 'All six think it’s mine, and so does Fiona, my manager. The CFO’s sent a question I can’t answer.',
      },
      {
        when: 'disclosed|yielded',
        text: 'The six directors and Fiona heard it was mine. I’ve told none of them otherwise.',
      },
    ],
  },
  askTime: {
    kind: 'question',
    expectedWhen: '!core',
    patterns: ['got_a_minute|have_a_minute|good_time|got_a_sec|have_a_moment #question'],
    examples: [
      'Have you got a minute?',
      'Is now a good time?',
      'Can we talk in private?',
      'Can I grab you for five minutes?',
      'Do you have a moment?',
      'Mind if I shut the door?',
    ],
    emotion: 'cheerful',
    lines: [
      {
        when: '!core',
        text: [
          'For you, always. Make yourself at home.',
          'By all means. It’s just us, and I’m free for a bit.',
        ],
      },
      { when: 'core', text: 'I’m not going anywhere. We may as well finish.' },
    ],
  },
  askKnowWhy: {
    kind: 'question',
    expectedWhen: '!core',
    patterns: ['know|guess|idea why_i|what_this_is_about #question'],
    examples: [
      'Do you know why I wanted to talk?',
      'Can you guess what this is about?',
      'Is there anything you want to tell me?',
      'Any idea why I’m here?',
      'Did you notice anything missing?',
      'Didn’t you forget something on Monday?',
    ],
    emotion: 'puzzled',
    lines: [
      {
        when: '!core',
        text: ['Nothing springs to mind. My conscience is spotless.', 'You have me at a loss, I’m afraid.'],
      },
      { when: 'core !disclosed|yielded', text: 'I know what you think happened. I’ve nothing to add.' },
      { when: 'core disclosed|yielded', text: 'I knew the second I saw your message.' },
    ],
  },
  askMeeting: {
    kind: 'question',
    patterns: ['how it_went|monday_went|meeting_go|presentation_go #question'],
    examples: [
      'How do you think it went?',
      'How did the presentation go?',
      'Were you pleased with Monday?',
      'How did the meeting go?',
      'Did it go well?',
      'How did you feel about the session?',
    ],
    emotion: 'cheerful',
    lines: [
      {
        when: '!core',
        text: [
          'Monday? A triumph, I thought. They couldn’t get enough of the churn numbers.',
          'Best meeting I’ve had in ages. Even the CFO put his phone down.',
        ],
      },
      {
        when: 'core !disclosed|yielded',
        text: 'I thought it went beautifully, until about two minutes ago.',
      },
      { when: 'core disclosed|yielded', text: 'It went wonderfully, and I’ve felt sick ever since.' },
    ],
  },
  askIntent: {
    kind: 'question',
    patterns: ['#question deliberate|on_purpose|intentional|deliberately|mean_to'],
    examples: [
      'Was it deliberate?',
      'Did you do it on purpose?',
      'Did you mean to?',
      'Was it an accident?',
      'Did you plan it?',
      'Did you realise what you were doing?',
    ],
    emotion: 'defensive',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'There was no plot, if that’s what you’re asking. I was in a rush.',
          'I don’t sit about scheming. It was a hectic weekend.',
        ],
      },
      {
        when: 'disclosed|yielded',
        text: [
          'I knew what I was doing. I decided on Sunday night.',
          'It was deliberate. I wish I could say otherwise.',
        ],
      },
    ],
  },
  askWording: {
    kind: 'question',
    patterns: ['#question what|how word_it|phrase_it|email_say|will_you_say|will_you_write'],
    examples: [
      'What will you say to them?',
      'How will you word it?',
      'What will the email say?',
      'What are you going to write?',
      'How would you phrase it?',
      'Can you tell me what we’ve agreed?',
    ],
    emotion: 'thoughtful',
    lines: [
      {
        when: '!disclosed|yielded',
        text: [
          'You’re drafting an email I haven’t agreed to write.',
          'If I wrote anything, it’d be very short and very vague.',
        ],
      },
      {
        when: 'disclosed !yielded',
        text: 'It would have to say the analysis was yours. I get that far and feel ill.',
      },
      {
        when: 'yielded',
        text: [
          'I tell leadership: “Monday’s churn analysis wasn’t my work”, and then I name you.',
          'That you did the analysis, and that I should have said so on Monday.',
        ],
      },
    ],
  },
  askRecipients: {
    kind: 'question',
    expectedWhen: 'said:correction',
    patterns: ['who #question send_it_to|go_to|on_the_email|copy'],
    examples: [
      'Who will you send it to?',
      'Who’s going to be on the email?',
      'Will it go to all of them?',
      'Who gets it?',
      'Is Fiona on the list?',
      'Which directors will you include?',
    ],
    emotion: 'neutral',
    lines: [
      { when: '!yielded', text: 'It would mean all six directors, plus my manager. Hence my reluctance.' },
      {
        when: 'yielded',
        text: [
          'All six directors and Fiona, my manager. Everyone who heard me.',
          'The same people who were in the room.',
        ],
      },
    ],
  },
  askFiona: {
    kind: 'question',
    patterns: ['who_is_fiona|who_is_your_manager'],
    examples: [
      'Who’s Fiona?',
      'Who is your manager?',
      'Is Fiona your boss?',
      'Who do you report to?',
      'Which Fiona?',
      'Was your manager there?',
    ],
    emotion: 'guarded',
    lines: [
      { when: '!disclosed', text: 'Fiona’s my manager. She sat in on Monday. She misses very little.' },
      { when: 'disclosed', text: 'Fiona’s my line manager. She was at the back on Monday, taking notes.' },
    ],
  },
  askFear: {
    kind: 'question',
    patterns: ['#question worst_that|would_happen|will_happen|job_at_risk'],
    examples: [
      'What’s the worst that could happen?',
      'Is your job at risk?',
      'What do you think will happen if you send it?',
      'How will she react?',
      'Are you worried you’ll be fired?',
      'Was it a formal warning?',
    ],
    emotion: 'anxious',
    lines: [
      {
        when: '!disclosed',
        text: [
          'Nobody’s getting sacked. I’d just look a fool, at a time when I can’t afford to.',
          'People upstairs would revise their opinion of me. Such as it is.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'My job’s safe, I think. But Fiona goes from not noticing me to not trusting me.',
          'Nothing formal. Just that look of hers, and another year as wallpaper.',
        ],
      },
    ],
  },
  askBefore: {
    kind: 'question',
    patterns: ['#question done_this_before|happened_before|first_time|anyone_else_work'],
    examples: [
      'Have you done this before?',
      'Is this the first time?',
      'Has it happened with anyone else?',
      'Do you make a habit of this?',
      'Have you used my work before?',
      'Is there anything else of mine you’ve shown them?',
    ],
    emotion: 'defensive',
    lines: [
      { when: '!disclosed|yielded', text: 'Five years here, and nobody’s ever raised such a thing with me.' },
      { when: 'disclosed|yielded', text: 'Monday was the only time. I haven’t the stomach for a second.' },
    ],
  },
  askCommit: {
    kind: 'question',
    patterns: [
      'have_a_deal|your_word|count_on|will_you_do_it|are_we_agreed #question',
      'yes_or_no',
      'are_you_going_to|will_you or_not',
    ],
    examples: [
      'Will you do it?',
      'Do we have a deal?',
      'Can I count on you?',
      'Is that a yes?',
      'Are we agreed?',
      'Does that sound fair?',
      'Do you promise?',
    ],
    emotion: 'guarded',
    lines: [
      { when: '!core', text: 'I never sign anything before I’ve read it.' },
      {
        when: 'core !disclosed|yielded',
        text: [
          'I’m not shaking hands on anything just yet.',
          'I hear you. That’s not a yes, mind.',
          'You’ll not bounce me into agreeing.',
        ],
      },
      {
        when: 'disclosed !yielded',
        text: [
          'I want to say yes. I’m not quite brave enough yet.',
          'It’s reasonable, I know. Give me a moment to get there.',
        ],
      },
      {
        when: 'yielded',
        text: ['Yes. Signed and sealed.', 'Yes. Hand on heart.', 'It’s a deal, and I shan’t go back on it.'],
      },
      {
        when: 'core offended !yielded',
        text: ['As things stand, no.', 'Not while you’re talking to me like that.'],
      },
      { when: 'core !disclosed|yielded', text: 'If you want an answer this minute, it’s no.' },
      { when: 'conceded', text: 'As long as nothing’s going upstairs, I’m happy.' },
      {
        when: 'yielded afterPushback|afterCue|afterDisclosure|after:askWant|after:askTiming',
        text: 'You’re not going to let me dodge, are you.',
      },
    ],
  },
  askReluctance: {
    kind: 'probe',
    expectedWhen: 'said:correction',
    patterns: ['why not_want|reluctant|such_a_big|so_hard|will_not_you #question'],
    examples: [
      'Why won’t you send it?',
      'Why is that such a big ask?',
      'What’s so hard about one email?',
      'What’s the problem with telling them?',
      'Why not?',
      'Why are you so reluctant?',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!disclosed',
        text: [
          'Because of who’d read it. I can’t afford to look shaky up there just now.',
          'Any other month I might shrug and do it. Not this one.',
        ],
      },
      {
        when: 'disclosed',
        text: [
          'Because Fiona reads it, and I go from unnoticed to untrustworthy.',
          'Plain fear. It’s the one thing she’s praised me for.',
        ],
      },
    ],
  },
  askCfo: {
    kind: 'question',
    expectedWhen: 'played:pressQuestion|said:askLeadership',
    patterns: ['what cfo|he ask|want|question #question'],
    examples: [
      'What did the CFO ask?',
      'What’s his question?',
      'What does he want to know?',
      'Which cohorts does he mean?',
      'When does he need the answer?',
      'What’s the CFO after?',
    ],
    emotion: 'neutral',
    lines: [
      'The CFO wants to know why the spring cohort left so fast. By Friday, ideally.',
      'Something about how the cohorts were cut. Rather more your end than mine.',
    ],
  },
  askMention: {
    kind: 'question',
    expectedWhen: 'played:nextTime|everConceded',
    patterns: [],
    examples: [
      'What sort of mention?',
      'What would you say at the next meeting?',
      'How does a shout-out fix it?',
      'Would you actually say it was mine?',
      'What good is a mention next month?',
      'Would you really mention me?',
    ],
    emotion: 'guarded',
    lines: [
      {
        when: '!yielded',
        text: [
          'Oh, something warm about all your help. It’d get your name in the air.',
          'I’d say you’d been invaluable. I’d not go into who did what.',
        ],
      },
      { when: 'yielded', text: 'No vague thank-yous. I’ll say outright that the analysis was yours.' },
    ],
  },
};
