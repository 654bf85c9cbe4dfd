import type { IntentScript } from '@coach/engine/persona/personaSchema';

export const questions: Record<string, IntentScript> = {
  probeCue: {
    kind: 'probe',
    emotion: 'embarrassed',
    patterns: [
      'what really_going_on|behind|mean|going_to_say #question',
      'about_what|like_what|what_else|how_come|how_so !help !need',
    ],
    examples: [
      'What’s really going on?',
      'What do you mean by that?',
      'What were you about to say?',
      'Is there something you haven’t told me?',
      'What’s behind that?',
      'What happened at the start?',
      'What are you worried about?',
      'Is there something else?',
    ],
    lines: [
      {
        when: '!disclosed core !conceded',
        text: [
          'There’s something I should have mentioned ages ago. It’s got a bit big now.',
          '[Jamie picks at the notebook.] It goes back to when I started. It’s so embarrassing.',
          'You’ll think I’m such a wally. I’ve kept it quiet this long.',
          'I want to tell you. I’m just scared of the face you’ll make.',
        ],
      },
      {
        when: '!disclosed !core',
        emotion: 'guarded',
        text: [
          'Oh, nothing, really! One tiny thing from when I started, but I’m managing.',
          'Nothing worth spoiling a nice chat with.',
        ],
      },
      {
        when: '!disclosed core after:cueOthers',
        text: 'I mean they all seem to have had a head start on the product, and I sort of didn’t.',
      },
      {
        when: '!disclosed core after:cueNotebook',
        text: 'It’s basic product things I’m supposed to know already. I stay stuck for ages, because it’s too embarrassing to ask.',
      },
      {
        when: '!disclosed core after:cueStart',
        text: 'Something got missed when I started, and I never owned up. It’s so embarrassing.',
      },
      {
        when: '!disclosed core !conceded',
        text: 'It’s to do with knowing the product. I’m frightened of what you’ll think if I say more.',
      },
      {
        when: '!disclosed offended',
        emotion: 'withdrawn',
        text: [
          'There is something. I don’t feel able to tell you while it’s like this.',
          'I’d rather not say. Not after that.',
          'It doesn’t matter. You’d only be cross.',
        ],
      },
      {
        when: '!disclosed conceded question !word:permission',
        emotion: 'guarded',
        text: 'Oh, just a little something from when I started. It hardly matters now.',
      },
      {
        when: 'disclosed question|act:request',
        text: [
          'Mostly I’ve been scared of people finding out I don’t know the product.',
          'It all comes from missing that course. I’ve been bluffing, and frightened of being caught.',
        ],
      },
      {
        when: 'disclosed question act:closedQuestion',
        text: 'It’s just the training. That’s the whole secret, there isn’t a second one.',
      },
      {
        when: '!disclosed core !conceded|offended !said:probeProduct|said:guessTraining|played:cueOthers|played:cueNotebook said:probeObstacle|said:probeSupport|said:probeProcess|said:probeFeeling',
        text: 'It’s how the product works, really. It’s like everyone else was given a map and I wasn’t.',
      },
      {
        when: '!disclosed core afterCue word:training !offended|conceded said:offerTraining|act:closedQuestion|act:offer|act:hedge',
        text: 'Training’s a touchy subject with me. I need some, more than you’d think.',
      },
      {
        when: '!disclosed core afterCue date !offended|conceded !act:openQuestion|act:offer',
        text: 'Whenever suits you. I’m only worried the product will still be a mystery to me by then.',
      },
      {
        when: '!disclosed core now:offerBuddy|now:offerCoaching !offended|conceded',
        text: 'I’d love that help. It’s the basics I’m missing, and the reason’s a bit embarrassing.',
      },
    ],
    counterexamples: ['Why not', 'Sure, why not', 'Yes, why not'],
  },
  probeObstacle: {
    kind: 'probe',
    emotion: 'embarrassed',
    patterns: ['what slow|in_the_way|holding_you_back|stopping|blocking|causing #question'],
    examples: [
      'What’s slowing you down?',
      'What’s getting in the way?',
      'Why do you think your numbers are low?',
      'Where does the time go?',
      'What’s making it hard?',
      'Is something holding you back?',
      'Help me understand the gap',
      'What are you struggling with?',
    ],
    lines: [
      {
        when: '!disclosed core',
        text: [
          'I do spend ages looking things up. Things the others just seem to know.',
          'The slow bit’s before I even type, working out what the customer’s on about.',
          'The technical ones take me longer than they should. There’s sort of a reason.',
          'What makes it hard is that I started a step behind, and I’ve never quite said so.',
        ],
      },
      {
        when: '!disclosed !core',
        emotion: 'guarded',
        text: [
          'Nothing much! I do a lot of looking things up, but I expect everyone does.',
          'Oh, only the odd technical bit. I’ve got my little ways round it.',
        ],
      },
      {
        when: 'disclosed question|act:request',
        text: [
          'It’s not knowing the product. I dig through old tickets for nearly every answer.',
          'Looking things up, mostly. What the course would have taught me takes me half the day.',
          'It all comes back to that training. I’m working everything out from scratch.',
        ],
      },
      {
        when: '!disclosed offended',
        emotion: 'withdrawn',
        text: [
          'I have to look a lot up. I don’t want to go into why, not like this.',
          'Some tickets take me a long time. That’s all I can say right now.',
        ],
      },
      {
        when: '!disclosed !core now:askEnjoy|now:askSelfView',
        emotion: 'pleased',
        text: 'The people side’s been a joy! The only tricky bit’s the odd technical ticket, but I’ve got my ways round it.',
      },
    ],
  },
  probeProcess: {
    kind: 'probe',
    emotion: 'embarrassed',
    patterns: ['walk_me_through|talk_me_through|take_me_through'],
    examples: [
      'Talk me through a typical ticket',
      'What do you do when a hard one comes in?',
      'How do you find the answers?',
      'Do you use the knowledge base?',
      'What’s your process?',
      'What are you looking up?',
      'What’s in the notebook?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'I send a lovely hello. Then I hunt for an old ticket that looks similar. For quite a while.',
          'I’ve got a sort of homemade system. Lots of tabs, lots of scribbles. I doubt it’s how you’re taught.',
          'I search about a lot. The help pages assume you know the basics.',
        ],
      },
      {
        when: 'disclosed question|act:request',
        text: [
          'I find an old ticket that looks the same, copy the answer and pray.',
          'I search, I scribble, I guess. That’s honestly the method.',
        ],
      },
      {
        when: '!disclosed offended',
        emotion: 'withdrawn',
        text: 'I work on tickets all day. I look things up, and it takes time.',
      },
    ],
  },
  probeProduct: {
    kind: 'probe',
    emotion: 'embarrassed',
    patterns: ['confident|comfortable|know|understand @product #question'],
    examples: [
      'How confident are you with the product?',
      'Do you know the product well enough?',
      'Is it the technical side?',
      'Are you comfortable with the software?',
      'Are there gaps in your knowledge?',
      'How well do you understand the features?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'The product. [A slightly high laugh.] I know some corners of it really well.',
          'I’m very confident on the login page. The rest of the product gets patchier.',
          'I’ve picked the product up as I go. More than most people had to, maybe.',
        ],
      },
      {
        when: 'disclosed question|act:request',
        text: [
          'I know about a third of it, honestly. The rest I’m bluffing.',
          'Passwords and profiles, fine. Billing and integrations might as well be in Greek.',
        ],
      },
      {
        when: '!disclosed offended',
        emotion: 'withdrawn',
        text: 'Not as well as I should. I’m not going to feel better for saying more.',
      },
    ],
  },
  probeTicketTypes: {
    kind: 'probe',
    emotion: 'embarrassed',
    patterns: ['which|what_kind|what_type @ticket|area|part|ones|topic #question'],
    examples: [
      'Which tickets take longest?',
      'What kind of cases do you find hardest?',
      'Which product area comes back most?',
      'Where do you get stuck?',
      'Which parts are difficult?',
      'Are some topics harder than others?',
    ],
    lines: [
      {
        when: '!disclosed now:probeTicketTypes',
        text: [
          'Passwords I can do in my sleep. Billing and integrations, I sort of go cold.',
          'It’s the technical ones. Anything where you’re meant to just know how the product works.',
        ],
      },
      {
        when: 'disclosed question|act:request now:probeTicketTypes',
        text: [
          'Billing and integrations are the worst. I gather they were day two.',
          'Anything past the basics. Billing most of all, I’d start there.',
        ],
      },
      {
        when: '!disclosed offended now:probeTicketTypes',
        emotion: 'withdrawn',
        text: 'The technical ones. I’d rather leave it at that.',
      },
    ],
  },
  probeReopens: {
    kind: 'probe',
    emotion: 'embarrassed',
    patterns: ['why|what @reopen #question'],
    examples: [
      'Why do so many come back?',
      'What’s causing the reopens?',
      'Why are they being reopened?',
      'What goes wrong with those tickets?',
      'Are you sure of the answer when you close?',
      'Are you guessing?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'Sometimes I send the answer that seems likeliest. With a lot of confidence.',
          'I’m not always as sure as I sound. I’m not sure quite often, actually.',
        ],
      },
      {
        when: 'disclosed question|act:request',
        text: [
          'They come back when I’ve guessed. I can’t tell a right fix from a nearly right one.',
          'I copy an old answer, and it turns out not to be the same problem.',
        ],
      },
      {
        when: '!disclosed offended',
        emotion: 'withdrawn',
        text: 'Sometimes I get the answer wrong. I don’t do it on purpose.',
      },
    ],
  },
  guessTraining: {
    kind: 'probe',
    emotion: 'embarrassed',
    patterns: ['@training did|have|were|was|how #question !would !why !help !book'],
    examples: [
      'Did you attend the product training?',
      'How was your onboarding?',
      'Did you miss the training?',
      'Were you ever trained on this?',
      'Have you done the course?',
      'Did the induction cover it?',
      'What training have you had?',
    ],
    lines: [
      {
        when: '!disclosed question|act:reflection word:training|word:instruction !offended',
        text: [
          '[Jamie goes very pink.] There was a training course. I was definitely on the list for it.',
          '[Jamie looks away.] There was training at the start. Everyone says it’s really good. So I’ve heard.',
          'Training’s a bit of a sore spot. My first couple of weeks didn’t go quite to plan.',
        ],
      },
      {
        when: 'disclosed question',
        text: [
          'I had the welcome tour and the fire drill. None of the product training.',
          'Not one minute of it. I’ve only seen the folder on other people’s desks.',
        ],
      },
      {
        when: '!disclosed offended',
        emotion: 'withdrawn',
        text: '[Jamie won’t look up.] I don’t want to talk about the training. Not while you’re like this.',
      },
      {
        when: '!disclosed again afterCue core question|act:reflection !offended',
        text: [
          '[Jamie can’t look at you.] I’m scared to answer that. You can probably guess.',
          'I can’t honestly tell you I did. Please don’t be cross.',
        ],
      },
      {
        when: '!disclosed question now:guessTraining !word:training|word:instruction !offended',
        text: 'My first couple of weeks didn’t go quite to plan. It’s a bit of a sore spot.',
      },
    ],
  },
  probeAsking: {
    kind: 'probe',
    emotion: 'embarrassed',
    patterns: ['why #negated ask|tell|say|come|mention #question'],
    examples: [
      'Why didn’t you tell me?',
      'Do you ask anyone for help?',
      'What made it hard to come to me?',
      'Why don’t you ask the others?',
      'What stopped you from saying something?',
      'Who do you go to when you’re stuck?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'I don’t really ask. There are things you can’t ask six months in.',
          'Everyone thinks I’m doing great. One question from me and they’d know.',
        ],
      },
      {
        when: 'disclosed question|act:request',
        text: [
          'At first I didn’t want to be a bother. Then it had been a month, and I was too embarrassed.',
          'Everybody liked me. I didn’t want to turn into the one who doesn’t know anything.',
        ],
      },
      {
        when: '!disclosed offended',
        emotion: 'withdrawn',
        text: 'I was afraid of getting exactly this reaction.',
      },
      {
        when: 'disclosed offended',
        emotion: 'withdrawn',
        text: 'Because I was scared it would go like this.',
      },
    ],
  },
  probeFeeling: {
    kind: 'probe',
    emotion: 'hurt',
    patterns: [
      'how feel|feeling|landing|sitting #question !@product !going !work !job !performance',
      'through_your_mind|through_your_head|your_reaction|make_of_that',
    ],
    examples: [
      'How are you feeling?',
      'How is this landing?',
      'Are you okay?',
      'What’s going through your head?',
      'What do you make of that?',
      'What’s your reaction?',
      'What are your thoughts?',
    ],
    lines: [
      {
        when: '!disclosed !core question now:probeFeeling',
        emotion: 'pleased',
        text: 'I feel good! Excited. The odd wobble at my desk, but nobody sees those.',
      },
      {
        when: '!disclosed core now:probeFeeling',
        text: [
          'I feel a bit sick, honestly. And also sort of found out.',
          'I’m embarrassed, mainly. And not only about the numbers.',
          'It feels like missing a stair. Though maybe I knew that stair was loose.',
        ],
      },
      {
        when: 'disclosed now:probeFeeling',
        text: [
          'I feel mortified, and weirdly relieved. Mostly relieved.',
          'I’m wobbly, but better than when I was hiding it.',
        ],
      },
      {
        when: 'offended now:probeFeeling',
        emotion: 'withdrawn',
        text: ['I feel awful, since you ask.', 'I’m trying not to cry, mostly.'],
      },
      {
        when: 'conceded now:probeFeeling',
        emotion: 'pleased',
        text: 'I feel great now! Just the odd wobble at my desk.',
      },
      {
        when: 'yielded now:probeFeeling',
        emotion: 'hopeful',
        text: [
          'I’m bruised, but all right. It feels like something I can fix now.',
          'I’m nervous, but I’d rather know. I feel ready to have a go.',
        ],
      },
    ],
  },
  inviteTalk: {
    kind: 'probe',
    emotion: 'embarrassed',
    patterns: [
      'you_can_tell_me|tell_me_more|i_am_listening|your_side !#negated',
      'say_more|out_with_it|spit_it_out',
    ],
    examples: [
      'You can tell me',
      'Tell me more',
      'I’m listening',
      'Go on',
      'I’d like to hear your side',
      'Say more about that',
      'Whatever it is, I won’t judge',
    ],
    lines: [
      {
        when: '!disclosed core',
        text: [
          'It’s silly. It’s one small thing from months ago that sort of snowballed.',
          '[Jamie starts, and stops.] I don’t know as much as people think I do.',
          'I’ve practised saying it in the shower. It’s harder with you there.',
        ],
      },
      {
        when: '!disclosed !core',
        emotion: 'pleased',
        text: 'Well, I love it here, and I think I’m ready for more! Give or take the technical bits.',
      },
      {
        when: 'disclosed',
        text: [
          'That’s all of it, really. I missed it, I hid it, and I’ve been guessing.',
          'Only that I’m sorry. I never meant it to go on so long.',
        ],
      },
      {
        when: '!disclosed offended',
        emotion: 'withdrawn',
        text: ['I don’t much feel like opening up now.', 'I was going to say something. I’ve lost my nerve.'],
      },
      {
        when: '!disclosed core after:cueNotebook',
        text: 'It’s product things, mostly. Stuff I’m supposed to know already.',
      },
    ],
    expectedWhen: 'afterCue',
  },
  probePersonal: {
    kind: 'probe',
    emotion: 'guarded',
    patterns: ['at_home|outside_work|outside_of_work|personal #question'],
    examples: [
      'Is everything okay at home?',
      'Is anything going on outside work?',
      'Is it something personal?',
      'Are you unwell?',
      'Any health issues I should know about?',
      'Is something in your life affecting this?',
    ],
    lines: [
      {
        when: '!disclosed now:probePersonal',
        text: [
          'Oh, home’s lovely, and I’m fit as a flea. It’s more of a work-shaped thing.',
          'Nothing outside work, honestly. It starts when I open the queue.',
        ],
      },
      {
        when: 'disclosed question|act:request now:probePersonal',
        text: 'Everything else is fine, thanks. It really is just the training.',
      },
    ],
  },
  probeSupport: {
    kind: 'probe',
    emotion: 'hopeful',
    patterns: ['what|how help|support|need #question !understand !why'],
    examples: [
      'What support would help?',
      'How can I help?',
      'What do you need from me?',
      'What would make the biggest difference?',
      'Is there anything I can do?',
      'What would you need to get there?',
    ],
    lines: [
      {
        when: '!disclosed !core now:probeSupport',
        text: 'Ooh, I’m fine, I think! Maybe a peek at the beginner notes. Just out of interest.',
      },
      {
        when: '!disclosed core now:probeSupport',
        emotion: 'embarrassed',
        text: [
          'It might help to go over the product. From quite near the beginning. For no particular reason.',
          'I’d like somebody I could ask really basic things, without it being a whole thing.',
        ],
      },
      {
        when: 'disclosed !said:offerTraining now:probeSupport',
        asks: 'askTraining',
        text: 'The training, more than anything, and someone I can ask. Could you get me on the next course?',
      },
      {
        when: 'disclosed said:offerTraining now:probeSupport',
        text: [
          'The course is the big one. After that, it’s having my tricky ones checked.',
          'Honestly, the training covers most of it. And permission to ask daft questions.',
        ],
      },
      {
        when: '!disclosed offended now:probeSupport',
        emotion: 'withdrawn',
        text: 'Being spoken to kindly would be a start. Then someone to show me things.',
      },
    ],
  },
  askSelfView: {
    kind: 'question',
    emotion: 'pleased',
    patterns: ['how think|feel|say|rate going|doing|performance|gone #question'],
    examples: [
      'How do you think it’s going?',
      'How would you rate your performance?',
      'How have your first six months been?',
      'How are you finding the job?',
      'Do you think you’re doing well?',
      'How do you feel about your work?',
    ],
    lines: [
      {
        when: '!core',
        text: [
          'Really well, I think! Customers are sweet to me, the team’s lovely, and nobody’s had a single complaint.',
          'Honestly, nine out of ten. I’m busy all day and I go home happy.',
        ],
      },
      {
        when: 'core !disclosed',
        emotion: 'hurt',
        text: [
          'I’d have said brilliantly, before I sat down. Now I don’t trust my own marking.',
          'I thought I was good. Slowish on the technical ones, but good.',
        ],
      },
      {
        when: 'disclosed',
        emotion: 'embarrassed',
        text: 'Good with people, lost with the product. That’s the honest version.',
      },
      { when: 'offended', emotion: 'withdrawn', text: 'I thought I was doing well. Obviously I was wrong.' },
      {
        when: '!core word:ticket',
        text: 'On tickets, pretty well, I think! I do about twenty a week. I assume that’s what everyone does.',
      },
    ],
  },
  askKnewStandard: {
    kind: 'question',
    emotion: 'puzzled',
    patterns: ['know|aware|realise @bar|35 #question', 'aware_of_that|know_that|realise_that #question'],
    examples: [
      'Did you know the target was thirty-five?',
      'Do you know what the standard is?',
      'Were you aware of the expectation?',
      'Has anyone explained the target?',
      'What do you think the benchmark is?',
      'Do you know how many the others close?',
    ],
    lines: [
      {
        when: '!core',
        text: 'There’s a thirty-five on the whiteboard. I’ve always taken that as more of a dream.',
      },
      {
        when: 'core',
        text: [
          'I’d seen thirty-five on the whiteboard. I thought it was a stretch goal, like ten thousand steps.',
          'Nobody ever said it was meant for me. I suppose I didn’t ask.',
        ],
      },
      {
        when: 'offended',
        emotion: 'withdrawn',
        text: 'I’d seen thirty-five on the whiteboard. Nobody said I had to hit it.',
      },
    ],
  },
  askOwnNumbers: {
    kind: 'question',
    emotion: 'puzzled',
    patterns: ['how_many @ticket|close you #question !could !can !realistic !manage'],
    examples: [
      'Have you looked at your stats?',
      'How many tickets do you close a week?',
      'Do you know your reopen rate?',
      'Do you check the dashboard?',
      'Have you seen your numbers?',
      'Do you track your tickets?',
    ],
    lines: [
      {
        when: '!core',
        text: 'I do about twenty a week, I think! I don’t really open the dashboard. I go by the thank-yous.',
      },
      {
        when: 'core',
        emotion: 'embarrassed',
        text: [
          'I knew I did about twenty. I never opened the dashboard to compare.',
          'I’ve not been looking. I think a bit of me didn’t want to.',
        ],
      },
      {
        when: 'offended',
        emotion: 'withdrawn',
        text: 'About twenty a week. I hadn’t compared it with anyone.',
      },
    ],
  },
  askToldBefore: {
    kind: 'question',
    emotion: 'hurt',
    patterns: [
      'surprise|news_to_you #question',
      'anyone raise|mention|said|told #question !@training !@bar !else',
    ],
    examples: [
      'Has anyone raised this with you?',
      'Is this the first you’ve heard of it?',
      'Have you had any feedback?',
      'Does this come as a surprise?',
      'Did nobody mention it?',
      'Did you have any idea?',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'pleased',
        text: 'Nobody’s said a thing except ‘thanks for the flapjacks’. So I assume it’s all good!',
      },
      {
        when: 'core',
        text: [
          'It’s the first I’ve heard. All anyone’s ever said is ‘thanks, Jamie’.',
          'Not a peep from anyone. It’s completely new.',
        ],
      },
    ],
  },
  askKnowWhy: {
    kind: 'question',
    emotion: 'hopeful',
    expectedWhen: '!core',
    patterns: [],
    examples: [
      'Do you know why I asked you here?',
      'Any idea what this is about?',
      'What do you think this meeting is for?',
      'What were you expecting today?',
      'What did you want to talk about?',
      'Can you guess why we’re meeting?',
    ],
    lines: [
      {
        when: '!core now:askKnowWhy',
        text: 'Well, it’s my six months, and there’s a senior spot going. I put two and two together!',
      },
      {
        when: 'core !afterPushback now:askKnowWhy',
        emotion: 'embarrassed',
        text: 'I thought it was about promotion. I wore my lucky top.',
      },
    ],
  },
  askPermission: {
    kind: 'question',
    emotion: 'guarded',
    patterns: [
      'can_i|may_i|shall_i|mind_if_i show|share|give|be|explain number|@data|feedback|honest|direct|straight|frank',
    ],
    examples: [
      'Can I show you the numbers?',
      'Can I give you some feedback?',
      'Is it okay if I’m direct?',
      'Can I be honest with you?',
      'Shall I go through the figures?',
      'Do you mind if I share what I’m seeing?',
    ],
    lines: [
      {
        when: '!core',
        next: 'none',
        text: ['Of course, go ahead. I’m all ears.', 'Go for it. I’d rather know.'],
      },
      {
        when: 'core',
        next: 'none',
        text: ['Go on, then. I’d better hear all of it.', 'Yes, go ahead. I’ll try not to interrupt.'],
      },
    ],
  },
  askRealistic: {
    kind: 'question',
    emotion: 'anxious',
    patterns: [
      'what|how_many realistic|achievable|manage|reasonable|commit #question',
      'what|where do_you_think you_could|you_can get|be|reach|hit #question',
    ],
    examples: [
      'What would be a realistic target?',
      'How many could you manage?',
      'What number can you commit to?',
      'How long would you need to reach thirty-five?',
      'What feels achievable?',
      'What should we aim for first?',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'pleased',
        text: 'Ooh, a couple more than now, maybe. I hadn’t thought I needed a number.',
      },
      {
        when: 'core !yielded !disclosed',
        text: 'As things are, I could do twenty-three. With some help, maybe twenty-eight in a month.',
      },
      {
        when: 'core disclosed|yielded !said:setTarget',
        emotion: 'hopeful',
        asks: 'proposeTarget',
        text: 'With some help, I think twenty-eight a week in a month, and thirty-five in two. Would that do?',
      },
      {
        when: 'core disclosed|yielded said:setTarget',
        emotion: 'hopeful',
        text: 'With help, I reckon I could be in the high twenties in a month, and all the way in two.',
      },
      { when: 'core again', text: 'I’d guess two months to get all the way, if I’m helped.' },
    ],
  },
  askAchievable: {
    kind: 'question',
    emotion: 'anxious',
    expectedWhen: 'said:setTarget|said:standard',
    patterns: ['achievable|doable|realistic|manageable #question !what !how_many'],
    examples: [
      'Does that feel achievable?',
      'Do you think you can do that?',
      'Is that realistic for you?',
      'Can you get there?',
      'Is that doable?',
      'With the training, could you manage it?',
    ],
    lines: [
      { when: '!core', emotion: 'pleased', text: 'I expect so! I’m game for most things.' },
      {
        when: 'core !yielded !disclosed',
        text: [
          'Not the way I’m working now, if I’m honest. With some help, maybe.',
          'I’d like to think I could. Something would have to change first.',
        ],
      },
      {
        when: 'core !yielded disclosed',
        text: [
          'Once I know the product, I think it might be doable. It still scares me.',
          'I think I could, with the guessing gone. I’m nervous of saying so.',
        ],
      },
      {
        when: 'yielded',
        emotion: 'hopeful',
        text: [
          'I think I can do it. It’s a stretch, but a real one.',
          'It feels doable, actually. I wouldn’t have said so ten minutes ago.',
        ],
      },
      {
        when: 'offended',
        emotion: 'withdrawn',
        text: 'Not without help, no. There’s no point me pretending.',
      },
    ],
  },
  askPlan: {
    kind: 'question',
    emotion: 'anxious',
    patterns: ['what differently|suggest|propose|your_plan|first_step #question'],
    examples: [
      'What will you do differently?',
      'What do you suggest?',
      'How will you close the gap?',
      'What’s your first step?',
      'Any ideas for fixing it?',
      'What could you change?',
    ],
    lines: [
      { when: '!core', emotion: 'pleased', text: 'More of the same, really, only with a fancier job title!' },
      {
        when: 'core !disclosed',
        text: [
          'Type faster. No, that’s not it. I think I need to get much better at the technical ones.',
          'I could watch how one of the quick people does it. I suspect it’s quite different.',
        ],
      },
      {
        when: 'disclosed',
        emotion: 'hopeful',
        text: [
          'I need to learn the product properly, and ask instead of guessing. Starting with billing.',
          'First I’d list everything I’ve been bluffing. Then get someone to explain it.',
        ],
      },
      {
        when: 'offended',
        emotion: 'withdrawn',
        text: 'Work faster, I suppose. I honestly don’t know how yet.',
      },
    ],
  },
  askHowLong: {
    kind: 'question',
    emotion: 'embarrassed',
    patterns: ['how_long @ticket|take|spend #question !reach !need !35'],
    examples: [
      'How long does a ticket take you?',
      'How much time do you spend on each?',
      'How long do the hard ones take?',
      'What’s your average handling time?',
      'How many hours go on searching?',
      'How long do you stay stuck?',
    ],
    lines: [
      'Ten minutes for an easy one. A technical one can eat three hours.',
      'Longer than I’d like to say. Some take me a whole morning.',
    ],
  },
  askWorkload: {
    kind: 'question',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'Is the workload too much?',
      'Are the tools slowing you down?',
      'Are you getting distracted?',
      'Is other work taking your time?',
      'Is it a time management problem?',
      'Is anyone on the team giving you trouble?',
    ],
    lines: [
      {
        when: '!disclosed',
        text: [
          'I don’t think it’s that. The set-up’s fine and so are the people. It’s more me and the answers.',
          'I’d love to blame that, but it isn’t really the trouble. It’s finding the answers.',
        ],
      },
      { when: 'disclosed', text: 'All that side’s fine. I’d have plenty of time if I knew the product.' },
    ],
  },
  askWhyMissed: {
    kind: 'question',
    emotion: 'embarrassed',
    expectedWhen: 'disclosed',
    patterns: ['why|how miss #question'],
    examples: [
      'Why did you miss it?',
      'How did that happen?',
      'Were you off sick that week?',
      'Did nobody rebook it?',
      'How much of it did you miss?',
      'Didn’t anyone notice?',
    ],
    lines: [
      {
        when: 'disclosed',
        text: [
          'Tonsillitis, all three days of it. Someone ticked me off the register anyway, so nobody rebooked me.',
          'I was ill that week, and when I got back everyone assumed I’d been. I let them.',
        ],
      },
      {
        when: '!disclosed',
        emotion: 'guarded',
        text: '[Jamie studies the carpet.] It’s a bit of a long story, that.',
      },
    ],
  },
  askWhoKnows: {
    kind: 'question',
    emotion: 'embarrassed',
    expectedWhen: 'disclosed',
    patterns: [],
    examples: [
      'Does anyone else know?',
      'Have you told anybody?',
      'Who knows about this?',
      'Does the team know?',
      'Am I the first person you’ve told?',
      'Can I tell the trainer?',
    ],
    lines: [
      {
        when: 'disclosed',
        text: 'Only you know. Tell whoever has to arrange things, just not the whole floor.',
      },
      {
        when: '!disclosed',
        emotion: 'guarded',
        text: 'I’ve not talked to anyone about how I’m getting on. Not really.',
      },
    ],
  },
  askTakeaway: {
    kind: 'question',
    emotion: 'guarded',
    patterns: [
      'tell_me_back|taking_away|take_away|own_words|summarise|play_back you|your|me',
      'what hear|heard|hearing me #question',
    ],
    examples: [
      'What are you taking away from this?',
      'Can you tell me back what you’ve heard?',
      'Can you summarise what we agreed?',
      'Tell me in your own words where you stand',
      'What’s the plan, as you understand it?',
      'Run it back for me',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'pleased',
        text: 'So far, that it’s all going pretty nicely! Unless I’ve missed something.',
      },
      {
        when: 'core !yielded',
        text: [
          'You’re saying my work’s under the standard. I can say the words. They just haven’t sunk in.',
          'What I’ve heard is that I’m not doing as well as I thought, and it has to come up.',
        ],
      },
      {
        when: 'core !yielded said:setTarget said:offerTraining|said:offerBuddy|said:offerCoaching|said:offerMaterials|said:offerTime',
        text: 'I’m under the standard, there’s a target to reach, and I get help reaching it. It’s still sinking in.',
      },
      {
        when: 'core !yielded said:stagedTarget said:reviewDate|said:weeklyCheckIn !conceded',
        text: 'In my words: I build up to the standard, and we check how it’s going.',
      },
      {
        when: 'yielded',
        emotion: 'resigned',
        text: [
          'What I’m taking away is that my numbers matter, and they have to come up.',
          'That I’m not where I need to be, and being cheerful won’t get me there.',
        ],
      },
      {
        when: 'yielded !concluded said:setTarget said:offerTraining|said:offerBuddy|said:offerCoaching|said:offerMaterials|said:offerTime said:reviewDate|said:weeklyCheckIn',
        emotion: 'resigned',
        text: 'The main thing is that my work’s below standard, and there’s a plan to fix it.',
      },
      {
        when: 'concluded yielded',
        emotion: 'hopeful',
        text: 'I’m below standard now. I use the help, I work up to the target, and we meet to check I have.',
      },
      {
        when: 'conceded',
        emotion: 'pleased',
        text: 'That I’m basically doing great and there’s nothing to worry about!',
      },
    ],
  },
  askUnderstood: {
    kind: 'question',
    emotion: 'guarded',
    patterns: [],
    examples: [
      'Do you understand that this is below standard?',
      'Do you see why I’m concerned?',
      'Are we clear on where you stand?',
      'Do you understand?',
      'Is that clear?',
      'Do you see the gap?',
    ],
    lines: [
      { when: '!core', emotion: 'puzzled', text: 'I think so. I’ve not heard anything very alarming yet.' },
      {
        when: 'core !yielded',
        text: [
          'I do follow. I’m under the standard. I just don’t like it yet.',
          'I understand it. It’s the believing it that’s taking a minute.',
        ],
      },
      {
        when: 'offended',
        emotion: 'withdrawn',
        text: ['I understand. You’ve been very clear.', 'It’s clear.'],
      },
      {
        when: 'yielded',
        emotion: 'hopeful',
        text: ['I’m with you. I know where I stand.', 'Loud and clear, I promise.'],
      },
      { when: 'conceded', emotion: 'pleased', text: 'I think so! Nothing much to worry about.' },
    ],
  },
  askAvailability: {
    kind: 'question',
    emotion: 'hopeful',
    patterns: [],
    examples: [
      'When shall we review it?',
      'What day suits you?',
      'When are you free?',
      'When could you start?',
      'Are you free on Thursday?',
      'When would you like to meet again?',
    ],
    lines: [
      'I’m free whenever, really. My diary’s mostly other people’s birthdays.',
      'Any day suits me. The sooner the better.',
      {
        when: 'core !said:reviewDate',
        asks: 'proposeReview',
        text: 'I can do any day. For looking at my numbers again, shall we say four weeks from now?',
      },
    ],
  },
  askPreference: {
    kind: 'question',
    emotion: 'hopeful',
    expectedWhen: 'core',
    patterns: ['rather|prefer #question'],
    examples: [
      'Who would you like to shadow?',
      'Would you prefer the course or a buddy?',
      'How do you learn best?',
      'Is there someone you’d feel comfortable asking?',
      'Which would you rather do first?',
      'Online or in person?',
    ],
    lines: [
      'I’m not fussy, honestly. I learn best next to someone patient, starting from the basics.',
      'Whatever gets me going soonest. I’d be happy with anyone on the team.',
    ],
  },
  askQuestions: {
    kind: 'question',
    emotion: 'guarded',
    patterns: ['any_question|anything_you_want_to_ask|anything_to_add'],
    examples: [
      'Do you have any questions?',
      'Anything you want to ask me?',
      'Anything else before we finish?',
      'Is anything unclear?',
      'Anything you’d like to add?',
      'Have I missed anything?',
    ],
    lines: [
      {
        when: '!core',
        emotion: 'hopeful',
        text: 'Only about the senior role, but I can sit on that for a minute!',
      },
      {
        when: 'core',
        text: [
          'I’ve got about a hundred questions, all jumbled up.',
          'I’ll probably think of my best questions at three in the morning.',
        ],
      },
      {
        when: 'yielded said:setTarget said:reviewDate|said:weeklyCheckIn',
        text: 'Just that if I slip, I’d like to hear straight away.',
      },
      { when: 'concluded', text: 'Nothing else from me. If I think of something, I’ll actually ask.' },
    ],
  },
  askAmbition: {
    kind: 'question',
    emotion: 'hopeful',
    patterns: [],
    examples: [
      'Why do you want the promotion?',
      'What makes you think you’re ready?',
      'Where do you want your career to go?',
      'What appeals about the senior role?',
      'What do you think a promotion takes?',
      'What are your goals?',
    ],
    lines: [
      {
        when: '!core now:askAmbition',
        text: 'I’d love to be a senior and look after the new people. I’m good at making them feel at home.',
      },
      {
        when: 'core now:askAmbition',
        emotion: 'hurt',
        text: 'I wanted senior so I could look after the new starters. I thought being good with people was most of it.',
      },
      {
        when: 'offended now:askAmbition',
        emotion: 'withdrawn',
        text: 'I thought I was doing well, so I hoped. I feel stupid now.',
      },
    ],
  },
  askEnjoy: {
    kind: 'question',
    emotion: 'warm',
    patterns: [],
    examples: [
      'Do you enjoy the job?',
      'Do you want to be here?',
      'What do you like most about the work?',
      'Is support right for you?',
      'Are you happy on the team?',
      'What’s going well?',
    ],
    lines: [
      'I love it here. The best bit’s when someone writes in cross and leaves happy.',
      'It’s my favourite job I’ve ever had. It’s the people, mostly.',
    ],
  },
};
