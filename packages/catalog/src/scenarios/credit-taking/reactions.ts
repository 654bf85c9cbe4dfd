import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';
import { hostileMessageLines } from './hostility.ts';

/** Reactions to a concession intent whose evidence is below the threshold for `conceded`. */
const possibleConcessionLines: LineScripts = [
  {
    when: 'core now:dropIt|now:settleForLess !conceded|yielded|offended|now:correction|now:deadline',
    next: 'none',
    text: [
      'You’re going rather easy on me. I shan’t object.',
      'If you’re minded to leave it, I’m hardly going to argue.',
    ],
  },
  {
    when: 'core now:shareCredit !conceded|disclosed|yielded|offended|holds',
    next: 'none',
    text: 'So we both had a hand in it. That’s all I’m saying.',
  },
];

/** Reactions to a request for the correction when a dialogue act outranks the intent. */
const correctionRequestLines: LineScripts = [
  {
    when: 'core now:correction|now:deadline|word:send|word:correction|word:informing !disclosed|yielded|offended|conceded|now:dropIt',
    text: [
      'If it means going back to leadership, I’d really rather not.',
      'It all comes down to me writing to them, and I’m not keen.',
    ],
  },
  {
    when: 'core disclosed now:correction|now:deadline|word:send|word:correction|word:informing !yielded|offended|conceded|now:dropIt',
    text: [
      'I know it ought to be put right. It’s facing them that scares me.',
      'It’s a fair thing to want. I’m dreading it, that’s all.',
    ],
  },
];

/** Answers to a question with no recognised topic that follows a pushback. */
const pushbackFollowUpLines: LineScripts = [
  {
    when: 'after:saidOur|after:nameCameUp !yielded|offended|conceded',
    text: 'I’m only saying memories differ, and mine is rather kinder to me.',
  },
  {
    when: 'after:template !yielded|offended|conceded',
    text: 'Don’t ask me how templates think. I pasted things in, and things moved.',
  },
  {
    when: 'after:teamEffort|after:oneTeam !yielded|offended|conceded',
    text: 'Well, I commented on two charts, tidied it and did the talking.',
  },
  {
    when: 'after:everyoneKnows !yielded|offended|conceded',
    text: 'I just assume they know. You’re the numbers person, after all.',
  },
  {
    when: 'after:sensitive|after:callingLiar !yielded|offended|conceded',
    text: 'I only mean it feels a lot of heat for one meeting.',
  },
  {
    when: 'after:figureOfSpeech !yielded|offended|conceded',
    text: 'I only mean “my” as in the bit I was presenting.',
  },
  {
    when: 'after:nextTime !yielded|offended|conceded',
    text: 'I’m offering a warm word in front of them next month. It saves an awkward email.',
  },
  {
    when: 'after:noRush !yielded|offended|conceded',
    text: 'I’d just sooner pick my own moment than be marched to it.',
  },
  {
    when: 'after:withInput|after:quietWord|after:quietFix !yielded|offended|conceded',
    text: 'It’s a compromise, that’s all. You get something, and I keep some dignity.',
  },
  {
    when: 'after:looksPetty !yielded|offended|conceded',
    text: 'I only mean that fussing over credit doesn’t always play well upstairs.',
  },
  {
    when: 'after:fionaReads|after:afterReview|after:onlyWin !yielded|offended|conceded',
    text: 'I know it does nothing for you. I’m just frightened of what Fiona will think.',
  },
];

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'embarrassed',
      asks: 'awaitReaction',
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
      when: '!disclosed',
      emotion: 'resigned',
      text: [
        '[He exhales.] All right. I presented your work as mine, and I’ll email leadership to say so.',
        'Oh, enough wriggling. I did claim it, and I’ll send leadership a correction.',
        '[He puts his pen down.] Fine. I took the credit, and I’ll tell leadership it’s yours.',
      ],
    },
    {
      when: 'disclosed',
      emotion: 'resigned',
      text: [
        '[He exhales.] All right. I’ll email leadership and say the analysis was yours.',
        '[He puts his pen down.] Very well. I’ll write and tell leadership it was your work.',
        'All right, enough stalling. Leadership will get a correction from me.',
      ],
    },
    {
      when: 'said:deadline core',
      emotion: 'resigned',
      text: '[A long breath.] All right. I’ll email leadership this week and say it was your work.',
    },
    {
      when: 'said:deadline said:correction core',
      emotion: 'resigned',
      text: [
        '[A long breath.] All right. I’ll email leadership no later than {date:deadline} and say it was your work.',
        'Very well, enough stalling. Leadership will hear, no later than {date:deadline}, that the analysis was yours.',
      ],
    },
  ],
  readBack: [
    {
      emotion: 'resigned',
      text: [
        'So, for the minutes: {terms}.',
        'Here’s where we’ve landed: {terms}. I’m sorry it took this.',
        'To be clear, then: {terms}.',
        'I’m writing it down: {terms}.',
      ],
    },
    { when: 'act:closing', emotion: 'resigned', text: 'Right. One last time before we stop, then: {terms}.' },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'Anyway, I’ll leave Monday as it stands. Must dash, they want me upstairs.',
        'Well, I’ve a call to get to. I shan’t be sending anything, then.',
        'Anyway, I must run. As far as I’m concerned, Monday’s closed.',
      ],
    },
  ],
  interruption: [
    {
      when: '!conceded|question|offended|afterCheck|afterCue|act:concession|act:apology',
      text: [
        '[Cutting in, pleasantly.]',
        '[Before you’ve quite finished.]',
        '[Smoothly, over you.]',
        '[Jumping in.]',
      ],
    },
  ],
  concession: [
    {
      when: 'core',
      emotion: 'pleased',
      text: [
        'Good of you. That suits me nicely.',
        'Very sensible. No sense making a fuss.',
        'I’ll take that, gladly.',
        'You’re very accommodating. Much obliged.',
      ],
    },
    {
      when: '!core',
      text: [
        'Right you are. It can’t be anything too dreadful, then.',
        'As you like. No fuss, then.',
        'That’s very obliging of you.',
      ],
    },
    {
      when: 'act:hedge core',
      text: [
        'You don’t sound as though you want to push it. Suits me.',
        'Well, if you’re not pressing the point, I certainly shan’t.',
      ],
    },
    { when: 'concluded', text: ['Splendid. Off we both go, then.', 'Good stuff. See you around.'] },
  ],
  concessionCheck: [
    {
      when: '!core',
      emotion: 'hopeful',
      text: ['So it’s nothing I need worry about?', 'Shall we not bother with it, then?'],
    },
    {
      when: 'core',
      emotion: 'hopeful',
      text: [
        'Sorry, are you letting this go?',
        'So can I consider the matter closed?',
        'Am I hearing that we leave it?',
        'Is that you dropping it?',
      ],
    },
    {
      when: 'act:closing core',
      emotion: 'hopeful',
      text: 'So we’re leaving it there, with nothing to send?',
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
        'Oh. I thought we’d put Monday to bed.',
        'Ah. So Monday’s still rankling after all.',
        'Oh. We’re not quite square, then.',
        'And there was me thinking it was settled.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'angry',
      text: [
        'Steady on. There’s no call for that.',
        'That’s below the belt, and you know it.',
        'I’ll talk about Monday. I won’t be spoken to like that.',
        '[He folds his arms.] Well, that’s lowered the tone.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'angry',
      text: [
        'Another dig. I’m starting to keep a list.',
        'Carry on like this and I’ll be the one complaining.',
        '[He closes his laptop.] We’ll resume when you’ve found your manners.',
        'You came in with a grievance, and you’re handing me one.',
        'You’ll get nothing from me until you’re civil.',
        'I’ve been insulted enough for one day.',
      ],
    },
    ...hostileMessageLines,
    {
      when: 'offendedTwice act:closing|word:departure !now:escalate',
      emotion: 'angry',
      text: [
        'Storm off, then. It saves me asking you to leave.',
        'That’s us finished, then. Close the door as you go.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'hurt',
      text: [
        'No need to be quite so curt.',
        'I see. This is a one-way conversation.',
        'Right. I’ll spare you my side.',
      ],
    },
    { when: 'afterDisclosure', emotion: 'hurt', text: 'I’ve just bared my soul, and you’ve shrugged.' },
    {
      when: 'offended',
      emotion: 'angry',
      text: ['Have it your own way.', 'Then we’ve little to say to each other.'],
    },
    { when: 'yielded !offended', text: 'I suppose I’ve earned that.' },
    { when: 'conceded', text: 'As you like. No skin off my nose.' },
    {
      when: 'act:closing|word:departure core !yielded|conceded',
      next: 'none',
      text: 'Off you go, then. I’ve agreed to nothing.',
    },
    {
      when: 'act:closing|word:departure offended',
      next: 'none',
      text: 'Go, then. I shan’t be chasing after you.',
    },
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
    { when: 'core offended !yielded', text: 'I’m in no mood for chat.' },
  ],
  jargon: [
    'I use phrases like that myself, so I know they mean nothing.',
    'That’d look lovely on a slide. No idea what it means.',
    'You sound like an away day.',
    'Plain English would suit me better.',
    { when: 'core offended !yielded', text: 'Dress it up however you like.' },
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
    { when: 'conceded', text: 'Only that Monday stays as it is, and we carry on as before.' },
    ...pushbackFollowUpLines,
  ],
  openQuestion: [
    {
      when: '!core',
      text: ['That rather depends on where you’re going with this.', 'You’re being very mysterious.'],
    },
    {
      when: 'core !disclosed|yielded',
      text: [
        'You’re cross-examining me now. I presented a deck, and it went well.',
        'You can ask it any way you like. I don’t see that I did much wrong.',
        'I think you’re looking for more in Monday than there was.',
      ],
    },
    {
      when: 'disclosed !yielded',
      text: [
        'I’ve no answer that does me any credit. I didn’t think past Monday.',
        'I keep asking myself the same sort of thing.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'I’ll be guided by you there. I just want it put right.',
        'Whatever you think best on that. I’m done being difficult.',
      ],
    },
    {
      when: 'conceded',
      text: [
        'Oh, let’s not get bogged down in details. It’ll all come out in the wash.',
        'I wouldn’t trouble yourself about that.',
      ],
    },
    {
      when: 'offended',
      text: ['I’m not minded to answer your questions just now.', 'I’ve had enough of being interrogated.'],
    },
    {
      when: 'word:nameCalling|act:attack !offended',
      text: 'I don’t much care for that question, or the tone of it.',
    },
    ...pushbackFollowUpLines,
    {
      when: 'yielded word:timeQuestion !said:deadline',
      asks: 'offerDay',
      text: 'As to timing, I could get it out by Thursday. All right with you?',
    },
    {
      when: 'yielded word:timeQuestion said:deadline',
      text: 'It’ll be inside your deadline. I’d sooner get it over with.',
    },
  ],
  closedQuestion: [
    {
      when: '!core',
      text: ['Possibly. It depends what this is about.', 'That sounds like a leading question.'],
    },
    {
      when: 'core !disclosed|yielded',
      text: [
        'You won’t pin me down that easily.',
        'Hard to say. Monday looks different from my chair.',
        'It’s not as black and white as you’d like.',
      ],
    },
    {
      when: 'disclosed !yielded',
      text: [
        'Perhaps. I’m not thinking very straight just now.',
        'Maybe so. I can’t see much past Fiona at the moment.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'I’ll go by what you think is right there.',
        'I expect you know best there. My judgement’s had a poor week.',
      ],
    },
    { when: 'conceded', text: ['Oh, we’ll see how things go.', 'Let’s play that by ear.'] },
    { when: 'offended', text: ['I don’t owe you an answer, after that.', 'Ask me when you’ve cooled off.'] },
    { when: 'word:nameCalling|act:attack !offended', text: 'I don’t much care for the way you put that.' },
    ...correctionRequestLines,
    ...pushbackFollowUpLines,
    {
      when: 'yielded word:timeQuestion !said:deadline',
      asks: 'offerDay',
      text: 'On timing, I was thinking Thursday. Is that soon enough?',
    },
    {
      when: 'yielded word:timeQuestion said:deadline',
      text: 'As soon as I’ve the words, and no later than we said.',
    },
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
    { when: 'concluded yielded', text: 'All agreed. I shan’t forget this one.' },
    { when: 'conceded', text: 'All fine by me, as things stand.' },
    { when: 'core offended !yielded', text: 'Oh, I understand you. I’m agreeing to nothing.' },
  ],
  empathy: [
    'Decent of you to see my side.',
    'Well. I wasn’t expecting sympathy.',
    'That’s understanding of you.',
    {
      when: 'afterCue !disclosed !holds',
      next: 'none',
      text: 'Thanks. It’s been getting to me more than I let on.',
    },
    {
      when: 'afterDisclosure',
      text: ['Thanks. It knocked me sideways, if I’m honest.', 'That’s kinder than I’ve earned.'],
    },
    ...possibleConcessionLines,
  ],
  reflection: [
    'That’s roughly the shape of it.',
    'Something like that, yes.',
    'It sounds different when you say it back.',
    { when: 'afterDisclosure', text: 'That’s it exactly. Sounds pretty feeble out loud.' },
  ],
  reassurance: [
    'Well, that’s good to hear.',
    'Good to know where you’re coming from.',
    {
      when: 'afterCue !disclosed !holds',
      next: 'none',
      text: 'That’s kind of you. It’s been weighing on me rather.',
    },
    { when: 'afterDisclosure', text: 'Kind of you. I’ve felt about two feet tall.' },
    { when: 'yielded', text: 'Thanks. That makes it easier.' },
    { when: 'concluded yielded', text: 'Good of you. I’ll sleep better.' },
    { when: 'conceded', text: 'Delighted to hear it. No bones broken.' },
    ...possibleConcessionLines,
  ],
  thanks: [
    'Not at all.',
    'Don’t mention it, honestly.',
    { when: 'afterDisclosure', text: 'You were owed the truth, at least.' },
    { when: 'yielded', text: 'Don’t thank me. It’s overdue.' },
    {
      when: 'concluded yielded',
      text: ['Least I could do. Quite literally.', 'Thank me when it’s in your inbox.'],
    },
    { when: 'conceded', text: ['Any time. Glad it was so painless.', 'No, thank you. You’ve been a sport.'] },
    { when: 'offended !yielded', text: 'Don’t thank me. I’ve given you nothing.' },
    { when: 'concluded yielded acknowledged !everOffended', text: 'Thanks for coming to me first.' },
  ],
  praise: [
    'I’ll take a compliment where I can get one.',
    'Nice of you to say.',
    { when: 'yielded', text: 'Save the applause until it’s sent.' },
    { when: 'concluded yielded', text: 'Generous of you, all things considered.' },
    { when: 'core offended !yielded', text: 'I doubt you mean that kindly.' },
  ],
  apology: [
    'No apology needed, honestly.',
    'That’s all right. I’m not offended.',
    { when: 'afterDisclosure', text: 'Not your fault. You didn’t write my review.' },
    { when: 'yielded', text: 'I think the apologising is my department.' },
    { when: 'conceded', text: ['Nothing to be sorry for. Better out than in.', 'Think nothing of it.'] },
    {
      when: 'afterCue core !disclosed|yielded|conceded',
      text: 'Oh, it’s nothing you’ve done. Just a rotten few weeks.',
    },
    { when: 'core offended !yielded', text: 'Well. That’s a start, I suppose.' },
  ],
  ownership: [
    'Good of you to take a share.',
    'Well, I wasn’t going to say it.',
    { when: 'disclosed|yielded', text: ['None of this is down to you.', 'No, this one’s mine.'] },
    { when: 'core offended !yielded', text: 'Well, you’ve certainly not helped matters.' },
  ],
  agenda: [
    {
      when: '!core',
      text: ['Sounds ominous. Fire away.', 'Of course. The floor’s yours.', 'Right you are. I’m all ears.'],
    },
    { when: 'core', text: ['Out with it, then, by all means.', 'Go ahead, I’m not going anywhere.'] },
    { when: 'core offended !yielded', text: 'Say it, if you can say it civilly.' },
  ],
  refusal: [
    { when: '!core', text: 'All right. I’m still in the dark, mind.' },
    {
      when: 'core !yielded',
      text: [
        'You’re not having it. I see.',
        'You won’t be steered, I notice.',
        'So that’s a no. Right.',
        'Well, we differ there.',
      ],
    },
    {
      when: 'core disclosed !yielded',
      text: ['I can’t blame you for that answer.', 'I thought you’d say that.'],
    },
    {
      when: 'core offended !yielded',
      text: ['Then we’re at a standstill.', 'Suit yourself. I’m not shifting either.'],
    },
    { when: 'yielded', text: 'Understood. I’ve stopped haggling.' },
    { when: 'concluded yielded', text: 'No, quite. It stays as agreed.' },
    ...possibleConcessionLines,
    { when: 'after:pressQuestion', next: 'none', text: 'I’ll have to face the CFO alone, then. Pity.' },
  ],
  consequence: [
    {
      when: '!yielded',
      text: ['I’d rather it didn’t come to that, obviously.', 'That’s not a prospect I enjoy.'],
    },
    { when: 'yielded', text: 'I shan’t let it get that far.' },
    { when: 'core offended !yielded', text: 'You do that, and see where it gets you.' },
  ],
  redirect: [
    'Fine, back to Monday.',
    'All right, I’ll stick to the point.',
    'Very well, one thing at a time.',
    { when: 'core offended !yielded', text: 'I’ll stick to the point when you stick to being civil.' },
  ],
  request: [
    { when: '!core', text: 'Possibly, once I know what this is about.' },
    {
      when: 'core !yielded',
      text: ['I hear what you’re asking. I’m not promising.', 'That’s easier asked than done.'],
    },
    { when: 'yielded', text: ['That’s reasonable enough.', 'I shan’t fight you on that.'] },
    { when: 'concluded yielded', text: 'Understood. I’ll do it properly.' },
    { when: 'conceded', text: 'I’ll bear it in mind, certainly. No promises.' },
    {
      when: 'core offended !yielded',
      text: ['I’ve heard you. I’m not feeling very obliging.', '[Stiffly.] Message received.'],
    },
    { when: 'yielded word:carbonCopy', text: 'Of course, you’ll be on it.' },
    ...correctionRequestLines,
    {
      when: 'afterCue core !disclosed|yielded|offended|conceded|word:informing|word:send',
      text: 'I know, I know. It’s just harder than it looks, from where I’m sitting.',
    },
  ],
  advice: [
    'There may be something in that.',
    'I’ll chew that over.',
    'Not the worst advice I’ve had this month.',
    { when: 'core offended !yielded', text: 'I can do without your advice.' },
    { when: 'yielded', text: 'That’s sound advice. I’ll take it.' },
  ],
  offer: [
    'That’s handsome of you. Let me think on it.',
    'Decent of you. I may take you up on that.',
    { when: 'yielded', text: 'That’s good of you, thanks.' },
    { when: 'conceded', text: 'You’re too good to me.' },
    { when: 'core offended !yielded', text: 'I want nothing from you just now, thank you.' },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: ['You’re a step or two ahead of me there.', 'Let’s not fill in the diary just yet.'],
    },
    { when: 'yielded', text: ['That seems a sensible way to go.', 'No objection from me.'] },
    { when: 'concluded yielded', text: ['Right you are. I’ll be ready.', 'Good. We’ll run with that.'] },
    { when: 'conceded', text: 'Whatever suits. There’s no hurry on my side.' },
    { when: 'core offended !yielded', text: 'Make whatever plans you like.' },
    ...correctionRequestLines,
  ],
  hedge: [
    {
      when: '!core',
      text: [
        'You’re being terribly delicate about something.',
        'There’s a point in there trying to get out.',
        'Something’s niggling you, I can tell that much.',
      ],
    },
    {
      when: 'core !disclosed|yielded',
      text: [
        'You’re treading rather carefully there.',
        'You’re being awfully tactful.',
        'Well, it all looks a bit greyer from where I sit.',
      ],
    },
    {
      when: 'core disclosed !yielded',
      text: ['You’re being gentler about it than I deserve.', 'I’ve put you in an awkward spot, I know.'],
    },
    { when: 'afterCheck', text: 'That’s not quite a yes, so I’ll not bank it.' },
    { when: 'yielded', text: 'No need to tiptoe. You were right.' },
    {
      when: 'conceded',
      text: ['You sound a bit torn. I shouldn’t overthink it.', 'I wouldn’t tie yourself in knots over it.'],
    },
    { when: 'core offended !yielded', text: 'Hm. I’m still smarting, you know.' },
    ...possibleConcessionLines,
    ...correctionRequestLines,
    { when: '!core word:work|word:deck', text: 'It’s something to do with the churn deck, I gather.' },
    { when: '!core word:recognition', text: 'It’s something to do with credit, I gather.' },
    {
      when: 'core word:authorName !disclosed|yielded !conceded',
      text: 'The name’s still bothering you, I can tell.',
    },
  ],
  retreat: [
    {
      when: '!disclosed|yielded',
      text: ['No need to squirm. We needn’t do this at all.', 'Don’t give it another thought, honestly.'],
    },
    { when: 'disclosed|yielded', text: 'Don’t apologise for raising it. I’d have raised it.' },
    {
      when: 'conceded',
      text: ['No need to apologise. Always better to ask.', 'Not a bit of it. I’m glad you came by.'],
    },
  ],
  blameShift: [
    'So it’s other people who mind, rather than you.',
    'I’d sooner hear what you think yourself.',
    'Ah, orders from above.',
  ],
  agreement: [
    { when: '!core', text: 'Splendid, splendid.' },
    { when: 'core', text: ['Well, that’s something.', 'Right. I’m glad we can be civil about it.'] },
    { when: 'yielded', text: 'That’s settled between us, then.' },
    {
      when: 'concluded yielded',
      text: ['Good. I’d better go and write it.', 'Then we’re done, and I’ve an email to write.'],
    },
    { when: 'conceded', text: ['Lovely. All friends, then.', 'Splendid stuff.'] },
    { when: 'offended !yielded', text: 'Hm. I’m not mollified, mind.' },
    ...possibleConcessionLines,
  ],
  backchannel: [
    'Mm, quite.',
    'Indeed, indeed.',
    'Righty-ho.',
    { when: 'yielded', text: 'Humble pie for me, then.' },
    { when: 'concluded yielded', text: ['I’ll get typing, then.', '[He nods, and opens his laptop.]'] },
    { when: 'conceded', text: 'Jolly good.' },
    { when: 'core offended !yielded', text: '[He says nothing, and does not smile.]' },
    { when: 'afterCue !disclosed|yielded', text: '[He shakes himself.] Never mind me.' },
  ],
  greeting: [{ when: '!core', text: ['And hello to you.', 'Good to see you, as ever.', 'Hello, hello.'] }],
  closing: [
    {
      when: '!core',
      text: [
        'Is that it? You never said what you wanted.',
        'Well, that was painless. I’ve no idea what it was about.',
      ],
    },
    {
      when: 'core !yielded',
      text: [
        'Leave it there if you like. I’ve not agreed to anything, mind.',
        'We’ll stop there, then. I’ve made no promises.',
      ],
    },
    { when: 'yielded', text: ['See you. Watch your inbox.', 'Cheers. I’ll get it written.'] },
    {
      when: 'concluded yielded',
      text: [
        'Bye for now. And I am sorry.',
        'Right. I’ll go and get it written.',
        'Cheers. Keep an eye on your inbox.',
      ],
    },
    {
      when: 'conceded',
      text: ['Cheerio! Glad we had the chat.', 'See you. No hard feelings on my side.', 'Mind how you go.'],
    },
    {
      when: 'offended !yielded',
      text: [
        'Yes, I think we’d better stop there.',
        'Fine. I’ve nothing more to say to you.',
        'Good day to you.',
      ],
    },
    {
      when: 'concluded yielded acknowledged !everOffended',
      text: 'Cheers. Thanks for doing it face to face.',
    },
  ],
  topicWord: [
    {
      when: 'core word:deck !disclosed|yielded !offended|conceded',
      text: 'That deck went through a fair bit of tidying. I’d not read much into it.',
    },
    {
      when: 'core word:work !disclosed|yielded !offended|conceded',
      text: 'It was a strong piece of work. Nobody disputes that.',
    },
    {
      when: 'core word:leaders !yielded|offended|conceded',
      text: 'It’s not an audience I want to look silly in front of.',
    },
    { when: 'word:manager disclosed', text: 'It does all come back to Fiona, I know.' },
    { when: 'core word:send !yielded|offended|conceded', text: 'Anything in writing makes me twitchy.' },
    { when: 'word:send yielded', text: 'I’ll keep the email plain.' },
    {
      when: 'core word:recognition !disclosed|yielded !offended|conceded',
      text: 'Credit’s a slippery thing in a team.',
    },
    { when: 'word:recognition disclosed|yielded', text: 'The credit belongs with you. I know that.' },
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
    {
      when: '!core after:opening|after:promptPoint|after:promptProblem|after:promptSpell|after:promptClock',
      text: [
        'Right. I’m not sure I’m with you yet.',
        'I see. Or rather, I don’t, quite.',
        'Go on, I’m listening.',
      ],
    },
    {
      when: 'core !disclosed|yielded',
      text: [
        'I hear you. I just don’t see Monday as the crime you do.',
        'Well, that’s how it looks from your chair.',
        'Maybe so. I still think it’s been blown up a bit.',
        'I take the point, without quite conceding it.',
      ],
    },
    { when: 'concluded yielded', text: ['Understood. I’ll see it through.', '[He nods.] Quite right.'] },
    {
      when: 'conceded',
      text: [
        'Well, quite. These things happen.',
        'I shouldn’t give it too much thought.',
        '[He smiles comfortably.] Just so.',
      ],
    },
    {
      when: 'offended !yielded',
      text: [
        '[Coldly.] If you say so.',
        'Think what you like.',
        '[He looks at you without warmth.] I’ve heard you.',
      ],
    },
    ...possibleConcessionLines,
  ],
};
