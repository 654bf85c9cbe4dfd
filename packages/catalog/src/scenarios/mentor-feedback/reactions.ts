import type { PersonaScript } from '@coach/engine/persona/personaSchema';

export const reactions: PersonaScript['reactions'] = {
  disclosure: [
    {
      text: [
        '[Caps her pen.] I applied for your job. They chose you, which is their right. But the panel never gave a reason. Twenty-two years, and no feedback.',
        'I applied for the job, you know. Yours. I had an interview and a two-line email, and no one has told me why not. I’ve been rather less keen on being assessed since.',
        '[A long breath.] I went for your job. Nobody told me why I didn’t get it. So I’ve been supplying my own reasons, mostly at three in the morning.',
        'Very well. I applied for the post you’re sitting in. Two months on, the panel still hasn’t explained its decision. It rankles.',
      ],
      emotion: 'hurt',
    },
  ],
  yielding: [
    {
      text: [
        '[Takes off her glasses.] All right. The review applies to me as well. I’d have insisted, in your place.',
        'Very well, I’ll stop fencing. I shouldn’t be skipping review, and I know it.',
        'You’ve held your ground, and you’re right. My work needs a reader like anyone’s.',
        'Enough. I wrote the rule, and I can hardly claim to be above it.',
      ],
      emotion: 'thoughtful',
    },
  ],
  readBack: [
    {
      text: [
        'For the minutes, then: {terms}. You did that rather well.',
        'So, {terms}. I believe that’s everything.',
        'To summarise, as I taught you: {terms}.',
        'Then we’re agreed: {terms}. Now, I have a client.',
      ],
      emotion: 'warm',
    },
  ],
  concededClosing: [
    {
      text: [
        'Then I’ll carry on as I was. Nice to have had a chat.',
        'Good. No change, then. Do come to me if you need any more help settling in.',
      ],
      emotion: 'pleased',
    },
  ],
  interruption: [
    {
      text: [
        '[Interrupting] A point of order.',
        '[Raising a finger] One moment.',
        '[Over you] Allow me.',
        '[Briskly] Before you go on.',
        '[Tapping her pen] Let me stop you.',
      ],
    },
  ],
  concession: [
    {
      text: [
        'I’ll take that as leave to carry on as before.',
        'Good. I knew you’d see it my way.',
        'So there’s latitude after all. I thought there might be.',
        'That’s more like it. We’ll leave it with me.',
      ],
      emotion: 'pleased',
    },
  ],
  concessionCheck: [
    {
      text: [
        'Do I take it I’m excused the review?',
        'Are you letting me off, then?',
        'So I may carry on as I have been?',
        'Is that you backing down?',
      ],
      emotion: 'guarded',
    },
  ],
  concessionDenied: [
    {
      text: [
        'No. I thought that was too good to be true.',
        'Not an exemption, then. My mistake.',
        'I misheard, evidently. The review stays.',
      ],
    },
  ],
  retraction: [
    {
      text: [
        'Ah. So the latitude is withdrawn. Do try to stay in one place.',
        'A moment ago I was excused. Very well, the rule’s back.',
        'So it’s reviews after all. At least that’s a position.',
      ],
      emotion: 'defensive',
    },
  ],
  attack: [
    {
      text: [
        'I beg your pardon. I won’t be spoken to like that.',
        'That was beneath you.',
        'You may be my manager. You may not be rude to me.',
        'I’ll wait while you remember your manners.',
      ],
      emotion: 'angry',
    },
    {
      when: 'offendedTwice',
      text: [
        'That’s again. I am now taking notes.',
        'I think we’ll continue this with HR present.',
        'I’ve nothing to say to that tone.',
        'Four years ago I thought you had promise.',
        'Carry on. It’s all going in my account of this meeting.',
        'An apology, or I go back to my desk.',
      ],
      emotion: 'angry',
    },
  ],
  dismissive: [
    {
      text: [
        'How brisk. I’ll not trouble you with my side, then.',
        'I see. That’s me filed.',
        'You might at least pretend to be interested.',
        'Waved away. One gets used to it here.',
      ],
      emotion: 'hurt',
    },
  ],
  repair: [
    {
      text: [
        'Apology accepted. We’ll not refer to it again.',
        'Thank you. It takes something to say so.',
        'Very well. Consider it struck from the minutes.',
      ],
      emotion: 'guarded',
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'I’m a fictional, automated practice character, not a real person. Helen will resume when you do.',
        'No real Helen here: I’m an automated, fictional character for practice.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'This is fictional practice, and I can’t give legal or HR advice.',
        'I’m a fictional practice character, so take legal or HR questions to someone qualified.',
      ],
    },
    {
      text: [
        'Say it to me in your own words. The scorecard comes at the end.',
        'Put it your own way; the scorecard comes afterwards.',
        'Your own words will do. You’ll see the scorecard when we finish.',
      ],
    },
  ],
  repetition: [
    {
      text: [
        'You’ve said that, in those very words.',
        'My hearing is excellent, thank you.',
        'Word for word. Did you write it on your cuff.',
        'That’s the same sentence again.',
        'I took it down the first time.',
        'Repetition isn’t argument. I did teach you that.',
        'We appear to be going round.',
        'Yes, I have that one already.',
      ],
    },
  ],
  gibberish: [
    {
      text: [
        'I didn’t catch a word of that.',
        'That wouldn’t survive a proofread.',
        'I’m afraid that came out as noise.',
        'Something got scrambled there.',
        'I can make nothing of that.',
        'That isn’t any language I invoice in.',
      ],
    },
  ],
  silence: [
    {
      text: [
        '[She straightens her pen on the desk.]',
        '[She waits, eyebrows slightly raised.]',
        'I taught you the pause, you know.',
        '[She studies the window for a moment.]',
        'I can sit quietly too.',
        '[She turns her glasses over in her hands.]',
      ],
    },
    {
      when: 'disclosed',
      text: ['[Exhales.] Thank you for not rushing in.', 'I’m all right. It’s odd having said it aloud.'],
    },
  ],
  offTopic: [
    {
      text: [
        'Fascinating, but hardly why you booked a room.',
        'Another time, perhaps, over a sandwich.',
        'I don’t see what that has to do with me.',
        'We seem to have wandered off the agenda.',
      ],
    },
  ],
  jargon: [
    {
      text: [
        'You’ve been on the course, I see.',
        'I’d have put a red line through that sentence.',
        'That’s a lot of words with nobody in them.',
        'Plain English was good enough when I trained you.',
      ],
    },
  ],
  clarificationRequest: [
    {
      when: '!core',
      text: ['I’m only asking what the meeting is for.', 'I mean that you called this meeting.'],
    },
    {
      when: 'core !yielded',
      text: [
        'I mean that I don’t relish being checked, after all this time.',
        'Put simply, I think I’ve earned some latitude.',
      ],
    },
    {
      when: 'afterDisclosure',
      text: 'The manager’s post. Yours. I applied, was refused, and never learnt why.',
    },
    { when: 'yielded', text: 'I mean that you’ve won. I accept the review.' },
  ],
  openQuestion: [
    {
      text: [
        'I’d want to think before answering that.',
        'That’s a larger question than I came prepared for.',
        'I haven’t a tidy answer to hand.',
        'You always did ask things sideways. I couldn’t tell you offhand.',
      ],
    },
  ],
  closedQuestion: [
    {
      text: [
        'I wouldn’t care to swear either way.',
        'That’s not one I’ll answer off the cuff.',
        'I’ll reserve my position on that one.',
        'You may ask. I shan’t be pinned down on it.',
      ],
    },
  ],
  agreementCheck: [
    { when: '!core', text: 'I can’t agree to what I haven’t been told.' },
    {
      when: 'core !yielded',
      text: [
        'I understand you perfectly. Agreement is another matter.',
        'It’s clear. I haven’t said it’s welcome.',
        'You’ll have my yes when I mean it.',
        'Not quite yet.',
      ],
    },
    { when: 'yielded', text: ['Yes. I don’t say things twice, but yes.', 'You have my word on it.'] },
    { when: 'concluded', text: 'Quite agreed. You can stop checking.' },
  ],
  empathy: [
    {
      text: [
        'That’s decent of you to notice.',
        'I’m not in need of sympathy. Though I note it.',
        'Well. It isn’t nothing, no.',
      ],
    },
    {
      when: 'afterDisclosure',
      text: [
        'Thank you. It has been rather lonely, being dignified about it.',
        'It wasn’t pleasant. I hadn’t expected you to be the one who minded.',
      ],
    },
    { when: 'disclosed', text: 'That’s kind. Don’t go on, or I’ll need a handkerchief.' },
  ],
  reflection: [
    { text: ['That’s a fair précis.', 'You were listening, then.', 'Near enough, yes.'] },
    { when: 'afterDisclosure', text: 'That’s the size of it. It sounds smaller when you say it.' },
  ],
  reassurance: [
    { text: ['I’d like to believe that.', 'That’s some comfort, I suppose.', 'I’ll hold you to that.'] },
    { when: 'afterDisclosure', text: 'Good of you. One does start to assume the worst.' },
    { when: 'yielded', text: 'I know. You and I will be all right.' },
  ],
  thanks: [
    { text: ['No thanks needed. I was summoned.', 'You always had nice manners.'] },
    { when: 'core', text: ['Don’t thank me just yet.', 'Civil of you.'] },
    { when: 'afterDisclosure', text: 'Well, you asked. Nobody else has.' },
    {
      when: 'yielded',
      text: ['You’re welcome. Thank you for saying it to my face.', 'Not at all. It needed saying.'],
    },
    { when: 'concluded', text: ['Off you go and manage something.', 'My pleasure, very nearly.'] },
  ],
  praise: [
    {
      text: [
        'Kind of you. I do know my trade.',
        'I’ll accept that, with the usual suspicion.',
        'Compliments, too. I am honoured.',
      ],
    },
    { when: 'yielded', text: 'You’ve won; there’s no need to butter me. But thank you.' },
  ],
  apology: [
    { text: ['There’s no call to look so stricken.', 'Sorry is noted.', 'I dare say you are.'] },
    {
      when: 'afterDisclosure',
      text: 'It isn’t your apology to make. But it’s the first I’ve had, so thank you.',
    },
    { when: 'disclosed', text: 'You needn’t be sorry. It wasn’t your doing.' },
  ],
  ownership: [
    {
      text: [
        'You’re taking it on yourself. I respect that.',
        'Well, that’s owning it.',
        'At least you don’t hide behind anyone.',
      ],
    },
  ],
  agenda: [
    {
      when: '!core',
      text: ['That sounds ominous. I’m listening.', 'A preamble. Very well.', 'I gathered it wasn’t social.'],
    },
    { when: 'core', text: ['I know what we’re here for.', 'Yes, I’d gathered the subject.'] },
  ],
  refusal: [
    { when: '!core', text: 'That’s a firm line, on I’m not sure what.' },
    {
      when: 'core !yielded',
      text: [
        'That’s a no, then. Crisply done.',
        'You’re not budging. I see that.',
        'Immovable. I wonder where you got it.',
      ],
    },
    { when: 'yielded', text: 'Understood. I’ve stopped asking.' },
  ],
  consequence: [
    { text: ['So there’s an or else. I note it.', 'I can work out the consequences, thank you.'] },
    { when: 'yielded', text: 'It won’t come to that.' },
  ],
  redirect: [
    {
      text: [
        'Back to the point. Yes, I taught you that too.',
        'Very well, you have the floor.',
        'Steered back, I see. Neatly enough.',
      ],
    },
  ],
  request: [
    {
      when: '!yielded',
      text: [
        'I hear what you’re asking.',
        'That’s an instruction, by the sound of it.',
        'You’re asking a fair amount.',
      ],
    },
    { when: 'yielded', text: ['Yes, I can do that.', 'Consider it in hand.'] },
  ],
  advice: [
    {
      text: [
        'Advice, from you. I’ll give it some thought.',
        'It’s not the worst suggestion.',
        'I’ll bear that in mind.',
      ],
    },
  ],
  offer: [
    {
      text: [
        'That’s a civil offer. I’ll consider it.',
        'I may take you up on that.',
        'Good of you to offer.',
      ],
    },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: ['You’re planning ahead of me, rather.', 'I’ll pencil that in. Pencil, mind.'],
    },
    { when: 'yielded', text: ['That seems a sensible way to proceed.', 'Good. I’ll make a note of it.'] },
    { when: 'yielded date', text: 'Right you are: {date}.' },
  ],
  hedge: [
    {
      text: [
        'That was a great many cushions and no sofa.',
        'You don’t sound very sure.',
        'I can’t do much with a perhaps.',
        'You used to mumble like that before a client call.',
      ],
    },
  ],
  retreat: [
    {
      text: [
        'You seem to be apologising for your own meeting.',
        'Losing your nerve, I see.',
        'If it’s as small as that, it hardly needed a meeting.',
      ],
    },
  ],
  blameShift: [
    {
      text: [
        'So you’re only the messenger. I’d hoped for better.',
        'Blaming head office. That’s not very impressive.',
        'If it isn’t your view, I hardly see why it should be mine.',
      ],
    },
  ],
  agreement: [
    { text: ['I’m glad we agree on something.', 'Quite so.', 'Well, there we are.'] },
    { when: 'yielded', text: ['Then we understand each other.', 'Good. That’s that.'] },
  ],
  backchannel: [
    { text: ['Mm. Quite.', 'Indeed.', 'I’ll take that as listening.', 'You’re very economical today.'] },
    { when: 'yielded', text: ['Well, then.', 'So that’s dealt with.'] },
  ],
  greeting: [
    { text: ['Hello. You’re looking very managerial.', 'And good day to you.'] },
    { when: 'core', text: 'We’ve done hello, I think.' },
  ],
  closing: [
    {
      when: '!core',
      text: ['That’s all? You haven’t told me why I came.', 'You can’t have booked a room for that.'],
    },
    {
      when: 'core !yielded',
      text: [
        'We can stop, but I haven’t agreed to anything.',
        'As you like. You’ll notice I haven’t said yes.',
      ],
    },
    { when: 'yielded', text: 'Goodbye, then. That was properly done.' },
    {
      when: 'concluded',
      text: ['Go on. I’ve a reviewer to find.', 'Until next time. Shut the door gently.'],
    },
    { when: 'conceded', text: 'Cheerio. I’ll carry on as usual.' },
    { when: 'offended', text: 'Good day. I shan’t forget this.' },
  ],
  topicWord: [
    {
      when: 'word:review',
      text: [
        'I know the review process rather well.',
        'Peer review was my idea, once.',
        'I’ve done more reviews than anyone here.',
      ],
    },
    {
      when: 'word:proposal',
      text: ['I’ve written some nine hundred proposals.', 'Proposals are the one thing I do know.'],
    },
    {
      when: 'word:client',
      text: ['The clients and I go back a long way.', 'I have never been casual about a client.'],
    },
    {
      when: 'word:price',
      text: ['I’m usually rather good with figures.', 'Money does concentrate the mind.'],
    },
    {
      when: 'word:error',
      text: ['I don’t take errors lightly, mine least of all.', 'Mistakes and I are not well acquainted.'],
    },
    {
      when: 'word:rule',
      text: ['We’re not short of procedure here.', 'I’ve outlasted a good many policies.'],
    },
    {
      when: 'word:junior',
      text: ['I trained most of that team.', 'The young ones are keen, I’ll say that.'],
    },
    {
      when: 'word:delay',
      text: ['Time is always the difficulty.', 'Everything’s wanted yesterday, in this trade.'],
    },
    { when: 'word:career', text: 'Careers are a delicate subject just now.' },
    {
      when: 'word:authority',
      text: ['Upstairs moves in mysterious ways.', 'I have my own opinion of upstairs.'],
    },
    { when: 'word:application disclosed', text: 'I bought a jacket for that interview.' },
    { when: 'word:ability', text: 'I’ve always let the work speak for me.' },
  ],
  fallback: [
    {
      text: [
        'I’ll note that down.',
        'Hm. If you say so.',
        'That’s one way of putting it.',
        'I’m turning that over.',
        '[Peers over her glasses.] I see.',
        'You may have something there, or not.',
        'Well, you’ve said it now.',
        'I shall give that due weight.',
        'So you tell me.',
        'I’ll let that stand for the moment.',
        '[Makes a small note.]',
        'That wants some thinking about.',
        'I’m still listening, despite appearances.',
        'I dare say.',
        'Not what I expected you to say.',
        'We’ll put that to one side.',
        'Duly minuted.',
        'You have your own way of coming at things.',
        'I shan’t quarrel over that.',
        '[Considers you for a moment.] Well.',
      ],
    },
  ],
};
