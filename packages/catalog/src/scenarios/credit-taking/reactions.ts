import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'embarrassed',
      text: [
        '[He shuts the door.] Fiona, my manager, told me I’m not visible enough. Nobody upstairs knows what I do. Then your deck arrived, and I took your name off and called it mine.',
        'All right. Three weeks ago my manager, Fiona, said I’m not visible enough. I panicked. So yes, I said “my analysis”, and the name didn’t fall off by itself.',
        '[The smile goes.] “Not visible enough.” That’s my manager’s verdict, after five years. Fiona was in that room, your work was good, and I passed it off as mine.',
        'My manager says I’m not visible enough. Fiona’s exact words. I had nothing ready to show them, so I used yours and took your name off. There it is.',
      ],
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[He exhales.] All right. I presented your work as mine, and I’ll email leadership to say so.',
        'Enough wriggling. It was your analysis, I claimed it, and I’ll send leadership a correction.',
        'Hands up. It happened the way you say. I’ll write and tell the leadership team.',
        '[He puts his pen down.] Fine. I took the credit, and I’ll tell leadership it’s yours.',
      ],
    },
  ],
  readBack: [
    {
      emotion: 'resigned',
      text: [
        'So, for the minutes: {terms}.',
        'Here’s where we’ve landed: {terms}. I’m sorry it took this.',
        'To be clear, then: {terms}. You have my word.',
        'Right, I’m writing it down: {terms}.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'Glad we cleared the air. Must dash, they want me upstairs.',
        'Good chat. Keep those decks coming.',
        'No harm done, then. First round’s on me.',
        'Lovely. We’ll say no more about it.',
      ],
    },
  ],
  interruption: [
    '[Cutting in.] Hang on, hang on.',
    '[Raising a palm.] Let me stop you there.',
    '[Over you.] If I may.',
    '[Jumping in.] Look.',
  ],
  concession: [
    {
      emotion: 'pleased',
      text: [
        'Good. We’ll leave Monday where it is, then.',
        'Very sensible. Nothing to correct, in that case.',
        'I’ll take that, gladly. Matter closed.',
        'That’s me off the hook, then. Much obliged.',
      ],
    },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'Sorry, are you letting this go?',
        'So can I consider the matter closed?',
        'Am I hearing that we leave it?',
        'Is that you dropping it?',
      ],
    },
  ],
  concessionDenied: [
    'No. Wishful thinking on my part.',
    'Ah. I heard what I wanted to hear.',
    'Worth a try. It’s still live, then.',
    'Right, you’re not letting it go.',
  ],
  retraction: [
    {
      emotion: 'guarded',
      text: [
        'Oh. I thought we’d put that to bed.',
        'So it’s back on. That was a short reprieve.',
        'Ah. You’ve found your second wind.',
        'And there was me thinking I was in the clear.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'angry',
      text: [
        'Steady on. There’s no call to get personal.',
        'That’s below the belt, and I’m not answering it.',
        'I’ll talk about Monday. I won’t be spoken to like that.',
        '[He folds his arms.] Well, that’s lowered the tone.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'angry',
      text: [
        'That’s another one. I’m starting to keep a list.',
        'Carry on like this and I’ll be the one complaining.',
        '[He closes his laptop.] We’ll resume when you’ve found your manners.',
        'You came in with a grievance, and you’re handing me one.',
        'An apology first. Then we’ll see.',
        'I’ve been insulted enough for one morning.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'hurt',
      text: [
        'Consider my wrist slapped.',
        'No need to be quite so curt.',
        'I see. This is a one-way conversation.',
        'Right. I’ll spare you my side.',
      ],
    },
    { when: 'afterDisclosure', emotion: 'hurt', text: 'I’ve just bared my soul, and you’ve shrugged.' },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'All right. Heat of the moment.',
        'Apology accepted. Let’s keep it civil.',
        'Thank you. We’ll strike that from the minutes.',
        'Fair enough. Tempers fray.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'I’m a fictional, automated practice character. There’s no real Greg, but do carry on.',
        'Greg is fictional, and these replies are automated, for practice.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'This is fictional practice, so no legal or HR advice from me. Ask someone qualified.',
        'I’m a fictional practice colleague, and can’t advise on law or HR.',
      ],
    },
    {
      when: '!word:artificial|word:legal',
      text: [
        'The scorecard comes at the end. Meanwhile, say it to me in your own words.',
        'You’ll get your scorecard afterwards. For now I’m Greg, so tell me straight.',
      ],
    },
  ],
  repetition: [
    'You’ve said that, nearly word for word.',
    'Yes, I caught it the first time round.',
    'Same line again. I haven’t gone deaf.',
    'We’re on a bit of a loop here.',
    'I could recite that back to you by now.',
    'Repeating it doesn’t add much, honestly.',
    'That one’s already in the minutes.',
    'I do remember that much.',
    { when: 'yielded', text: ['I’ve agreed. You can stop selling.', 'You’ve won that one already.'] },
  ],
  gibberish: [
    'Didn’t catch a word of that.',
    'I’d need subtitles for that one.',
    'I could nod along, but I’d be bluffing.',
    'I think you sat on your keyboard.',
    'Not a language I speak, I’m afraid.',
    'That went clean past me.',
  ],
  silence: [
    {
      when: '!disclosed|yielded',
      text: [
        '[He clicks his pen.] I’m not good with pauses.',
        '[He smiles, then stops.] You’re just going to sit there, I see.',
        '[He glances at the clock, then back at you.]',
        'It’s gone awfully quiet in here.',
      ],
    },
    {
      when: 'disclosed|yielded',
      text: [
        '[He stares at the table.] Thanks. Just need a second.',
        '[A long breath.] Not my proudest week.',
        '[He nods slowly.] I’m all right.',
      ],
    },
  ],
  offTopic: [
    'Happy to natter about that another time.',
    'Bit of a swerve, that.',
    'I’d love to change the subject, but I doubt you mean it.',
    'That’s one for the pub.',
  ],
  jargon: [
    'I use phrases like that myself, so I know they mean nothing.',
    'That’d look lovely on a slide. No idea what it means.',
    'You sound like an away day.',
    'Plain English would suit me better.',
  ],
  clarificationRequest: [
    { when: '!core', text: 'I only mean I don’t know why we’re here.' },
    {
      when: 'core !disclosed|yielded',
      text: [
        'I mean I don’t remember Monday the way you do.',
        'I’m saying it’s been blown up a bit, that’s all.',
      ],
    },
    { when: 'disclosed !yielded', text: 'I mean I did it, and I’m scared of them knowing.' },
    { when: 'yielded', text: 'I mean you were right, and I’ll tell them so.' },
  ],
  openQuestion: [
    'Couldn’t tell you, off the top of my head.',
    'I’ve no slick answer to that one.',
    'Good question. I’d only be busking if I answered.',
    'I’d have to go away and think about that.',
  ],
  closedQuestion: [
    'I wouldn’t like to swear either way.',
    'Hard to say, hand on heart.',
    'I couldn’t give you a straight answer on that.',
    'You’ve stumped me with that one.',
  ],
  agreementCheck: [
    { when: '!core', text: 'I’d need to know what I’m agreeing to.' },
    {
      when: 'core !yielded',
      text: [
        'I follow you. Following isn’t quite agreeing.',
        'I understand it. I’m not ready to shake on it.',
      ],
    },
    { when: 'yielded', text: ['Yes. We’ve a deal.', 'Agreed, and no wriggling.'] },
    { when: 'concluded', text: 'All agreed. I shan’t forget this one.' },
  ],
  empathy: [
    'Decent of you to see my side.',
    'Well. I wasn’t expecting sympathy.',
    'It’s not the easiest chat I’ve had.',
    {
      when: 'afterDisclosure',
      text: ['Thanks. It knocked me sideways, if I’m honest.', 'That’s kinder than I’ve earned.'],
    },
  ],
  reflection: [
    'That’s roughly the shape of it.',
    'Something like that, yes.',
    'It sounds different when you say it back.',
    { when: 'afterDisclosure', text: 'That’s it exactly. Sounds pretty feeble out loud.' },
  ],
  reassurance: [
    'Well, that’s something to hang on to.',
    'Good to know where you’re coming from.',
    { when: 'afterDisclosure', text: 'I hope so. I’ve felt about two feet tall.' },
    { when: 'yielded', text: 'Thanks. That makes it easier to write.' },
    { when: 'concluded', text: 'Good of you. I’ll sleep better.' },
  ],
  thanks: [
    'Not at all.',
    'Don’t mention it, honestly.',
    { when: 'afterDisclosure', text: 'You were owed the truth, at least.' },
    { when: 'yielded', text: 'Don’t thank me. It’s your credit.' },
    { when: 'concluded', text: ['Least I could do. Quite literally.', 'Thanks for coming to me first.'] },
  ],
  praise: [
    'I’ll take a compliment where I can get one.',
    'Nice of you to say, in the circumstances.',
    { when: 'yielded', text: 'Save the applause until it’s sent.' },
    { when: 'concluded', text: 'Generous of you, all things considered.' },
  ],
  apology: [
    'No apology needed, honestly.',
    'That’s all right. No bones broken.',
    { when: 'afterDisclosure', text: 'Not your fault. You didn’t write my review.' },
    { when: 'yielded', text: 'I think the apologising is my department.' },
  ],
  ownership: [
    'Good of you to take a share.',
    'Well, I wasn’t going to say it.',
    { when: 'disclosed|yielded', text: ['None of this is down to you.', 'No, this one’s mine.'] },
  ],
  agenda: [
    {
      when: '!core',
      text: ['Sounds ominous. Fire away.', 'Of course. The floor’s yours.', 'Right you are. I’m all ears.'],
    },
    { when: 'core', text: ['Say your piece, then.', 'Go ahead, I’m not going anywhere.'] },
  ],
  refusal: [
    { when: '!core', text: 'That’s a firm no, though I’m not sure to what.' },
    {
      when: 'core !yielded',
      text: [
        'You’re not having it. I see.',
        'You won’t be steered, I notice.',
        'No give at all. Right.',
        'Well, we differ there.',
      ],
    },
    { when: 'yielded', text: 'Understood. I’ve stopped haggling.' },
    { when: 'concluded', text: 'No, quite. It stays as agreed.' },
  ],
  consequence: [
    {
      when: '!yielded',
      text: ['I’d rather it didn’t come to that, obviously.', 'That’s raising the stakes a bit.'],
    },
    { when: 'yielded', text: 'There’ll be no need for any of that.' },
  ],
  redirect: [
    'Fine, back to Monday.',
    'All right, I’ll stick to the point.',
    'Sorry. Your meeting.',
    'Go on, then. I’ll pipe down.',
  ],
  request: [
    { when: '!core', text: 'Possibly, once I know what this is about.' },
    {
      when: 'core !yielded',
      text: ['I hear what you’re asking. I’m not promising.', 'That’s easier asked than done.'],
    },
    { when: 'yielded', text: ['I can do that, yes.', 'Consider it part of the deal.'] },
    { when: 'concluded', text: 'I’ll add it to the list.' },
  ],
  advice: [
    'There may be something in that.',
    'I’ll chew that over.',
    'Not the worst advice I’ve had this month.',
  ],
  offer: [
    'That’s a handsome offer. Let me think on it.',
    'Decent of you. I may take you up on that.',
    { when: 'yielded', text: 'I’d be glad of that, thanks.' },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: ['You’re a step or two ahead of me there.', 'Let’s not fill in the diary just yet.'],
    },
    { when: 'yielded', text: ['That plan suits me.', 'Right, we’ll do it that way.'] },
    { when: 'concluded', text: ['It’s in the diary.', 'Yes, just as we said.'] },
  ],
  hedge: [
    {
      when: '!core',
      text: ['That’s all a bit foggy, if I’m honest.', 'You’re circling something, I can tell.'],
    },
    { when: 'core !yielded', text: ['You don’t sound altogether sure yourself.', 'That’s a lot of maybes.'] },
    { when: 'yielded', text: 'No need to soften it now. You were right.' },
  ],
  retreat: [
    {
      when: '!disclosed|yielded',
      text: ['No need to squirm. We needn’t do this at all.', 'Don’t give it another thought, honestly.'],
    },
    { when: 'disclosed|yielded', text: 'Don’t apologise for raising it. I’d have raised it.' },
  ],
  blameShift: [
    'So it’s other people who mind, rather than you.',
    'I’d sooner hear what you think yourself.',
    'Ah, orders from above.',
  ],
  agreement: [
    'Good, we agree on something.',
    'Glad we’re together on that much.',
    { when: 'yielded', text: 'That’s settled between us, then.' },
    {
      when: 'concluded',
      text: ['Good. I’d better go and write it.', 'Then we’re done, and I’ve an email to write.'],
    },
  ],
  backchannel: [
    'Mm, quite.',
    'Indeed, indeed.',
    'Right you are.',
    { when: 'yielded', text: 'So, humble pie for me.' },
    { when: 'concluded', text: ['I’ll get typing, then.', '[He nods, and opens his laptop.]'] },
  ],
  greeting: [
    {
      when: '!core',
      text: ['Hello yourself. Pull up a pew.', 'Good to see you, as ever.', 'Hello, hello.'],
    },
    { when: 'core', text: 'Hello again. Bit late for pleasantries.' },
  ],
  closing: [
    {
      when: '!core',
      text: [
        'Off already? You never said what you wanted.',
        'Well, that was painless. I’ve no idea what it was about.',
      ],
    },
    {
      when: 'core !yielded',
      text: [
        'Leave it there if you like. I’ve not agreed to anything, mind.',
        'Cheerio, then. As far as I’m concerned, nothing’s going upstairs.',
      ],
    },
    { when: 'yielded', text: ['See you. Watch your inbox.', 'Cheers. I’ll get it written.'] },
    {
      when: 'concluded',
      text: [
        'Bye for now. And sorry, again.',
        'See you later. It’ll be in your inbox.',
        'Mind how you go.',
        'Cheers. Thanks for doing it face to face.',
      ],
    },
    { when: 'conceded', text: ['Cheerio! Glad it was nothing.', 'See you. No hard feelings on my side.'] },
    { when: 'offended', text: ['Probably best you run along.', 'Shut the door behind you.'] },
  ],
  topicWord: [
    {
      when: 'word:deck !disclosed|yielded',
      text: ['That deck went through a fair bit of tidying.', 'Slides get passed around here all the time.'],
    },
    {
      when: 'word:deck disclosed|yielded',
      text: ['I wish I’d left that deck alone.', 'I can hardly look at those slides now.'],
    },
    {
      when: 'word:work',
      text: [
        'It was a strong piece of work. Nobody disputes that.',
        'The churn numbers certainly got their attention.',
      ],
    },
    {
      when: 'word:leaders',
      text: [
        'That lot upstairs make everyone jumpy.',
        'It’s not an audience you want to look silly in front of.',
      ],
    },
    {
      when: 'word:manager !disclosed',
      text: ['Let’s leave managers out of it, if we can.', 'Managers are a bit of a sore subject.'],
    },
    {
      when: 'word:manager disclosed',
      text: ['Fiona’s voice has been in my head for three weeks.', 'It does all come back to Fiona.'],
    },
    {
      when: 'word:send !yielded',
      text: ['Emails have a way of hanging around for ever.', 'Anything in writing makes me twitchy.'],
    },
    { when: 'word:send yielded', text: ['The email’s as good as written.', 'I’ll keep the email plain.'] },
    {
      when: 'word:visibility',
      text: ['Getting noticed round here is a job in itself.', 'Who gets seen is a funny business.'],
    },
    {
      when: 'word:recognition !disclosed|yielded',
      text: ['Credit’s a slippery thing in a team.', 'I’ve never been one for keeping score.'],
    },
    { when: 'word:recognition disclosed|yielded', text: 'The credit belongs with you. I know that.' },
    { when: 'word:teamwork', text: 'I’ve always thought we made a decent team.' },
  ],
  fallback: [
    'Hm. Let me turn that over.',
    'Well, that’s one way of putting it.',
    'I’m taking that in.',
    '[He taps his pen on the desk.] Right.',
    'I hadn’t looked at it from that end.',
    'You may have a point somewhere in there.',
    'I shan’t quibble with that just now.',
    '[He leans back.] Well, well.',
    'Duly noted, as they say.',
    'I’m listening, believe it or not.',
    'That’s given me pause.',
    'I’ve no comeback ready for that.',
    '[He smooths his hair.] I see.',
    'All right, that’s on the table.',
    'I can tell you’ve thought about this.',
    'You’ve said your bit, and I’ve heard it.',
    '[He studies you for a moment.] Hm.',
    'You do keep a chap on his toes.',
    'I’ll bear that in mind, certainly.',
    'Well, you’re being frank, at any rate.',
    {
      when: 'disclosed !yielded',
      text: [
        '[He rubs his eyes.] I’ve made a proper mess of this.',
        'I’m in no position to argue, am I.',
        '[He nods, without the smile.] I hear you.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'That’s fair. I’m done arguing.',
        '[He makes a note.] Understood.',
        'You’ll get no quarrel from me now.',
      ],
    },
  ],
};
