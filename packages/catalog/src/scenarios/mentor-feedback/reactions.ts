import type { PersonaScript } from '@coach/engine/persona/personaSchema';

export const reactions: PersonaScript['reactions'] = {
  disclosure: [
    {
      text: [
        '[Caps her pen.] You had better know what’s behind this. I applied for your job. They chose you, which is their right. But Richard’s panel never gave me a reason.',
        'Oh, I may as well say it. I applied for your job. I had an interview, then a two-line email from Richard, and no reason. I’ve disliked being assessed ever since.',
        '[A long breath.] Enough hinting. I went for your job, and Richard never told me why I didn’t get it. I’ve been supplying my own reasons, mostly at three in the morning.',
      ],
      emotion: 'hurt',
      asks: 'confided',
    },
    {
      when: 'said:guessJob',
      text: [
        '[Caps her pen.] You may as well have all of it. I applied for your job. Losing I could bear, but Richard’s panel has never told me why.',
        'Plainly, then. I applied for the post you’re sitting in, and two months on Richard still hasn’t told me why I was turned down. It rankles.',
      ],
      emotion: 'hurt',
      asks: 'confided',
    },
    {
      when: 'afterPushback',
      text: '[Puts down her pen.] Oh, it isn’t really the review I’m fighting. I applied for your job, and Richard’s panel has never told me why I didn’t get it.',
      emotion: 'hurt',
      asks: 'confided',
    },
    {
      when: 'yielded !afterCue',
      text: 'Since we’re being frank, you had better know what lay behind it. I applied for your job, and Richard’s panel has never told me why I didn’t get it.',
      emotion: 'hurt',
      asks: 'confided',
    },
  ],
  yielding: [
    {
      text: [
        '[Takes off her glasses.] All right. Mine go through review, all of them.',
        'I’ll stop fencing. You shall have your reviews, on every proposal.',
        'Oh, very well. I’ll have every one reviewed.',
        'Enough. I won’t claim to be above my own rule. I’ll have them reviewed.',
      ],
      emotion: 'thoughtful',
    },
    {
      when: 'everOffended',
      text: 'You’ll have your reviews. That’s because the rule is right, and not because of how you put it.',
      emotion: 'guarded',
    },
  ],
  readBack: [
    {
      when: '!everOffended',
      text: [
        'For the minutes, then: {terms}.',
        'So we have it: {terms}.',
        'To summarise, as I taught you: {terms}.',
        'So, in short: {terms}.',
      ],
      emotion: 'warm',
    },
    {
      when: 'everOffended',
      text: 'For the record: {terms}. I’d like it asked more civilly next time.',
      emotion: 'guarded',
    },
    {
      when: 'act:closing !everOffended',
      text: ['Before I go, then: {terms}.', 'I’ll leave you with the minutes: {terms}. Good day to you.'],
      emotion: 'warm',
    },
  ],
  concededClosing: [
    {
      text: [
        'I’ll go by what you’ve allowed me, then. Nice to have had a chat.',
        'Well, I have my latitude, and work to get on with. Good day.',
      ],
      emotion: 'pleased',
    },
  ],
  interruption: [
    {
      text: [
        '[Cutting in, crisply.]',
        '[Raising a finger.]',
        '[Over your last words.]',
        '[Before you have quite finished.]',
        '[Tapping her pen until you stop.]',
      ],
    },
  ],
  concession: [
    {
      text: [
        'I’ll take that as leave to carry on as before.',
        'Good. I hoped you’d see it my way.',
        'I thought we might reach an understanding.',
        'Then we’ll leave it with me.',
        'That suits me very nicely.',
        'You’re being most obliging.',
      ],
      emotion: 'pleased',
    },
    {
      when: 'now:keepQuiet|now:confidential !yes',
      text: [
        'Just between ourselves, then. I can be discreet about a favour.',
        'Off the record. That suits me just as well.',
      ],
      emotion: 'pleased',
    },
    {
      when: 'concluded',
      text: [
        'Quite. It’s all settled, and very comfortably.',
        'You needn’t keep giving. I have all I wanted.',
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
        'Does that mean I may send them unreviewed?',
      ],
      emotion: 'guarded',
    },
  ],
  concessionDenied: [
    {
      text: [
        'I thought that was too good to be true.',
        'Not an exemption, then. My mistake.',
        'I misheard, evidently. The review stays.',
      ],
    },
  ],
  retraction: [
    {
      text: [
        'Ah. So the latitude is withdrawn. Do try to stay in one place.',
        'A moment ago I thought I was excused. So the rule’s back.',
        'So it’s reviews after all. At least that’s a position.',
      ],
      emotion: 'defensive',
    },
    { when: 'act:hedge', text: 'Somewhere in there, I think, you took it back.', emotion: 'defensive' },
    {
      when: 'after:pressTeam !now:everyProposal|now:ruleForAll|now:notExcused',
      text: 'No blessing, then, and so no exemption. I’ll take it as withdrawn.',
      emotion: 'defensive',
    },
    {
      when: 'after:pressWriting !now:everyProposal|now:ruleForAll|now:notExcused',
      text: 'If it can’t be written down, it isn’t worth having. So the rule’s back.',
      emotion: 'defensive',
    },
    {
      when: 'now:notExcused holds',
      text: 'Ah. I did think it came rather easily.',
      emotion: 'defensive',
    },
  ],
  attack: [
    {
      text: [
        'I beg your pardon. I won’t be spoken to like that.',
        'That was sharper than it needed to be.',
        'You may be my manager, but I don’t care for that tone.',
        'Kindly remember your manners.',
      ],
      emotion: 'angry',
    },
    {
      when: 'offendedTwice',
      text: [
        'You’ve made yourself perfectly plain, and done yourself no credit.',
        'Any more of that and we’ll continue with HR present.',
        'Whatever case you had, that tone is losing it.',
        'Four years ago I thought you had promise.',
        'Carry on. It’s all going in my account of this meeting.',
        'I’ll discuss my work when you can do it civilly.',
      ],
      emotion: 'angry',
    },
    {
      when: 'offendedTwice word:regret',
      text: 'If that was meant as an apology, it needs another draft.',
      emotion: 'angry',
    },
    {
      when: 'offendedTwice act:closing',
      text: 'I’ll go with pleasure. You’ll be hearing more of this.',
      emotion: 'angry',
    },
    {
      when: 'offendedTwice after:coldReason',
      text: 'I asked for a reason, and that’s the best you have. It won’t do.',
    },
    { when: 'offendedTwice now:pullRank', text: 'You have the title. It doesn’t license you to bully me.' },
    {
      when: 'offendedTwice now:everyProposal !act:closing',
      text: 'I know what you want reviewed. You won’t get it by being offensive.',
    },
    {
      when: 'now:cost|now:skippedReviews !act:closing',
      text: 'The facts would have done, without the sting in them.',
    },
    { when: 'act:closing', text: 'What a note to end on. Good day to you.' },
    {
      when: 'offendedTwice act:closing',
      text: 'Then we’re finished. I shall be writing to HR this afternoon.',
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
      when: 'act:dismissive',
    },
    {
      when: 'act:dismissive offended',
      text: ['You’ve made it plain how little you care.', 'Dismissed again. I’m getting the measure of you.'],
      emotion: 'hurt',
    },
    { when: 'act:dismissive act:closing offended', text: 'Then I’ll go, and gladly.', next: 'none' },
    { when: 'act:dismissive act:closing', text: 'Dismissed, I see. Good day.', next: 'none' },
  ],
  repair: [
    {
      text: [
        'Apology accepted. Let us keep to the work.',
        'Thank you. It takes something to say so.',
        'I accept that. Consider it struck from the minutes.',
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
      when: 'act:jargon',
    },
    {
      when: '!act:jargon',
      text: [
        'That’s a telegram. I’d like it in whole sentences.',
        'Those are headings. I’ll need the paragraph.',
        'Bullet points. Join them up for me, please.',
        'I can’t answer a list.',
      ],
    },
  ],
  clarificationRequest: [
    {
      when: 'act:clarificationRequest !core',
      text: [
        'I’m only asking what the meeting is for.',
        'You called this meeting, and I’d like to know why.',
      ],
    },
    {
      when: 'act:clarificationRequest core !yielded',
      text: [
        'Plainly, then: I don’t relish being checked, after all this time.',
        'Put simply, I think I’ve earned some latitude.',
      ],
    },
    {
      when: 'act:clarificationRequest afterCue !disclosed',
      text: 'I’m being oblique. A decision went against me, and nobody has explained it.',
      asks: 'decisionCue',
    },
    {
      when: 'act:clarificationRequest afterDisclosure',
      text: 'The manager’s post. Yours. I applied, was refused, and never learnt why.',
    },
    { when: 'act:clarificationRequest yielded', text: 'Plainly: I accept the review.' },
    {
      when: 'act:clarificationRequest conceded',
      text: 'You’ve given me room to skip the review, and I’m taking it.',
    },
  ],
  openQuestion: [
    {
      when: '!core',
      text: ['That depends on why I’m here.', 'I’ll answer better when I know what this is about.'],
    },
    {
      when: 'core !yielded',
      text: [
        'It comes back to the same thing: I don’t care to be checked, and the queue is slow.',
        'You always did ask awkward questions. I’ve no answer that flatters me.',
        'I could give you a clever answer, but it would only be pride talking.',
      ],
    },
    {
      when: 'disclosed core !yielded',
      text: 'Most of my answers lead back to that silence from upstairs, I’m afraid.',
    },
    {
      when: 'yielded',
      text: [
        'I’m easy on the particulars, now the principle is settled.',
        'We’ve settled the main thing. The rest we can work out as we go.',
      ],
    },
    {
      when: 'conceded',
      text: ['I shouldn’t trouble yourself over that. Leave it to me.', 'I’ll use my judgement there, too.'],
    },
    {
      when: 'offended core',
      text: ['I’m not inclined to be questioned, after that.', 'Ask me when you’ve found your manners.'],
    },
    { when: 'afterDisclosure', text: 'One email is all I have to go on. That is rather the grievance.' },
  ],
  closedQuestion: [
    {
      when: '!core',
      text: [
        'Possibly. It depends where this is leading.',
        'I’ll reserve my position until I know the subject.',
      ],
    },
    {
      when: 'core !yielded',
      text: [
        'You may have a point there. I shan’t be hurried into saying so.',
        'You may well ask. It doesn’t make me any fonder of the review.',
        'That rather depends on how this conversation ends.',
      ],
    },
    {
      when: 'yielded',
      text: ['I’ll be guided by you on that.', 'You’ll have no more difficulties from me today.'],
    },
    { when: 'conceded', text: ['Leave that to me. I’ve managed so far.', 'We’ll see how I find it.'] },
    {
      when: 'offended core',
      text: ['I shan’t be cross-examined in that tone.', 'You may draw your own conclusions.'],
    },
    { when: 'afterDisclosure', text: 'You have the whole story now, and I don’t lay it at your door.' },
    {
      when: 'concluded yielded',
      text: 'I think we’ve settled all that matters. The rest can wait for next time.',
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
        'I follow you. I’m not quite ready to say yes.',
      ],
    },
    { when: 'yielded', text: ['You need have no worries there.', 'You have my word on it.'] },
    { when: 'concluded yielded', text: 'Quite agreed. You can stop checking.' },
    { when: 'conceded', text: ['It suits me admirably.', 'I’m perfectly content with what you’ve allowed.'] },
    { when: 'offended core !yielded', text: 'Oh, you’ve been perfectly clear.' },
  ],
  empathy: [
    {
      text: [
        'That’s decent of you to notice.',
        'I’m not in need of sympathy. Though I note it.',
        'Well. It’s something to be understood.',
      ],
    },
    {
      when: 'afterCue !disclosed',
      text: [
        'It hasn’t been pleasant. One likes to be told why, when a thing goes against one.',
        'That’s decent of you. It’s been a long two months, waiting on upstairs.',
      ],
      asks: 'decisionCue',
    },
    {
      when: 'afterDisclosure',
      text: [
        'Thank you. It has been rather lonely, being dignified about it.',
        'It wasn’t pleasant. I hadn’t expected you to be the one who minded.',
      ],
    },
    { when: 'disclosed', text: 'That’s kind. Don’t go on, or I’ll need a handkerchief.' },
    { when: 'conceded', text: 'How understanding you are today.' },
  ],
  reflection: [
    { text: ['That’s a fair précis.', 'You were listening, then.', 'Near enough, yes.'] },
    { when: 'afterDisclosure', text: 'That’s the size of it. It sounds smaller when you say it.' },
    {
      when: 'afterCue !disclosed',
      text: 'You were listening. There is more to it, and it starts upstairs.',
      asks: 'decisionCue',
    },
  ],
  reassurance: [
    {
      text: [
        'I’d like to believe that.',
        'That’s some comfort, I suppose.',
        'So I’m to understand. We shall see.',
      ],
    },
    { when: 'afterDisclosure', text: 'Good of you. One does start to assume the worst.' },
    { when: 'yielded', text: 'I believe you. You and I will be all right.' },
    {
      when: 'afterCue !disclosed',
      text: 'Kindly meant. It would be easier to believe if anybody upstairs had said a word.',
      asks: 'decisionCue',
    },
    { when: 'conceded', text: 'Oh, I’m not worried in the least.' },
    { when: 'offended core', text: 'You’ll forgive me if I take little comfort from you today.' },
  ],
  thanks: [
    { when: '!core', text: ['No thanks needed. I was summoned.', 'You always had nice manners.'] },
    { when: 'core', text: ['Don’t thank me just yet.', 'Civil of you.'] },
    { when: 'afterDisclosure', text: 'Well, you asked. Nobody else has.' },
    {
      when: 'yielded',
      text: ['You’re quite welcome.', 'Not at all. It needed saying.'],
    },
    {
      when: 'concluded yielded',
      text: ['You’re welcome. Now off you go and manage something.', 'My pleasure, very nearly.'],
    },
    {
      when: 'conceded',
      text: ['Not at all. Thank you for being so reasonable.', 'The thanks are all mine.'],
    },
    { when: 'offended core', text: 'It’s a little late for courtesies.' },
    {
      when: 'yielded acknowledged !everOffended',
      text: 'You’re welcome. Thank you for saying it to my face.',
    },
  ],
  praise: [
    {
      text: [
        'Kind of you. I do know my trade.',
        'I’ll accept that, with the usual suspicion.',
        'Compliments, too. I am honoured.',
      ],
    },
    { when: 'yielded', text: 'There’s no need to butter me now. But thank you.' },
    { when: 'conceded', text: 'How nice. This has been a most agreeable meeting.' },
    { when: 'offended core', text: 'I can’t tell whether that’s meant kindly, and I doubt it.' },
    { when: 'concluded yielded', text: 'Thank you. And now we both have work to do.' },
  ],
  apology: [
    {
      text: [
        'There’s no call to look so stricken.',
        'No apology is required. This is work.',
        'I’m not wounded yet. You’d know if I were.',
      ],
    },
    {
      when: 'afterDisclosure',
      text: 'It isn’t your apology to make. But it’s the first I’ve had, so thank you.',
    },
    { when: 'afterCue !disclosed', text: 'It isn’t you who owes me the apology.', asks: 'decisionCue' },
    { when: 'disclosed', text: 'You needn’t be sorry. My quarrel isn’t with you.' },
    {
      when: 'conceded',
      text: ['No need to be sorry. It’s all come out very well.', 'Think nothing of it. I shan’t.'],
    },
    { when: 'yielded', text: 'Don’t apologise. You were right to raise it.' },
    {
      when: 'everOffended act:apology',
      text: 'I’ve heard the apology. It will take a little while to go in.',
    },
  ],
  ownership: [
    {
      text: [
        'You’re taking it on yourself. I respect that.',
        'Well, that’s owning it.',
        'At least you don’t hide behind anyone.',
      ],
    },
    { when: 'conceded', text: 'There’s no need to reproach yourself. I’m quite content.' },
    { when: 'yielded', text: 'Handsomely said. We’ve neither of us been perfect.' },
  ],
  agenda: [
    {
      when: '!core',
      text: ['That sounds ominous. I’m listening.', 'A preamble. Very well.', 'I gathered it wasn’t social.'],
    },
    { when: 'core', text: ['I know what we’re here for.', 'Yes, I’d gathered the subject.'] },
    { when: 'afterCue core', text: 'Back to your agenda, then.' },
  ],
  refusal: [
    { when: '!core', text: 'You’re very firm, so early on.' },
    {
      when: 'core !yielded',
      text: [
        'I see where I stand, then.',
        'You’re not budging. I see that.',
        'Immovable. I wonder where you got it.',
        'So you won’t have it.',
      ],
    },
    { when: 'act:hedge core !yielded', text: 'That’s a no, I think, under the upholstery.' },
    { when: 'yielded', text: ['Understood.', 'I shan’t press it.'] },
    { when: 'conceded', text: 'You sound less sure than you did a moment ago.' },
    { when: 'offended core', text: 'You’ve made your position offensively clear.' },
  ],
  consequence: [
    { text: ['I can see where that would lead.', 'I can work out the consequences, thank you.'] },
    { when: 'yielded', text: 'It won’t come to that.' },
    { when: 'offended core', text: 'I’ll add that to my notes of this meeting.' },
  ],
  redirect: [
    {
      text: [
        'Back to the point. I taught you that too.',
        'To business, then, as you prefer.',
        'Steered back, I see. Neatly enough.',
      ],
    },
  ],
  request: [
    { when: '!core', text: 'I’d like to know what’s behind that first.' },
    {
      when: '!yielded',
      text: [
        'I hear what you’re telling me.',
        'I’ve noted that. I promise nothing yet.',
        'So that’s how you’d have it.',
      ],
    },
    {
      when: 'yielded',
      text: [
        'You’ll find me cooperative. They will all be reviewed.',
        'I’m done arguing. You’ll have your reviews.',
      ],
    },
    {
      when: 'conceded',
      text: ['I’ll bear it in mind, when it’s convenient.', 'I’ll see what I can do, time permitting.'],
    },
    {
      when: 'offended core',
      text: ['You might have put that more civilly.', 'I’ve heard you. That’s all I’ll say.'],
    },
  ],
  advice: [
    {
      text: [
        'Advice, from you. I’ll give it some thought.',
        'It’s not the worst suggestion.',
        'I shall file that under advice.',
      ],
    },
    { when: 'offended core', text: 'I’m in no mood for your advice.' },
    { when: 'yielded', text: 'That’s sensible enough. I’ll think it over.' },
  ],
  offer: [
    {
      text: [
        'That’s a civil offer. I’ll consider it.',
        'I may take you up on that.',
        'Good of you to offer.',
      ],
    },
    { when: 'yielded', text: 'Thank you. I may hold you to it.' },
    { when: 'conceded', text: 'Kind, but I have all I need now.' },
    { when: 'offended core', text: 'I want nothing from you just at present.' },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: ['You’re planning ahead of me, rather.', 'I’ll pencil that in. Pencil, mind.'],
    },
    { when: 'yielded', text: ['That seems a sensible way to proceed.', 'Good. I’ll make a note of it.'] },
    { when: 'yielded date', text: 'Right you are: {date}.' },
    {
      when: 'conceded',
      text: ['By all means. There’s no hurry on my side.', 'As you like. I’ll carry on meanwhile.'],
    },
    { when: 'offended core', text: 'Do as you see fit. So shall I.' },
  ],
  hedge: [
    {
      text: [
        'That was a great many cushions and no sofa.',
        'You’re putting it very gently.',
        'You needn’t tiptoe. I shan’t break.',
        'You used to go round the houses like that before a client call.',
      ],
      when: 'act:hedge',
    },
    {
      when: 'act:hedge afterDisclosure',
      text: 'You needn’t find the right words. Nobody else has looked for any.',
    },
    {
      when: 'act:hedge conceded',
      text: ['You sound doubtful, but I’ll go by what you allowed.', 'I shan’t hold you to the small print.'],
    },
    { when: 'act:hedge yielded', text: 'You may relax. You’ve had my answer, and it stands.' },
    {
      when: 'act:hedge word:review !core',
      text: ['Somewhere in all that was something about reviews.', 'I gather the review comes into it.'],
    },
    { when: 'act:hedge word:price !core', text: 'That will be the price on Calder, I suppose.' },
    { when: 'act:hedge offended core', text: 'I’m not in a humour to puzzle that out.' },
    {
      when: 'act:hedge afterCue',
      text: ['I’ve made you uncomfortable. Let it pass.', 'You’re treading very softly, I notice.'],
    },
    {
      when: 'act:hedge act:request core !yielded|conceded|offended|afterDisclosure',
      text: [
        'Somewhere in there, I think, you’re asking me to use the review.',
        'You’d like them reviewed, I gather, and you hate to ask.',
      ],
    },
    {
      when: 'act:hedge after:hinted core !disclosed',
      text: 'You needn’t know what to say. Upstairs certainly doesn’t.',
    },
  ],
  retreat: [
    {
      text: [
        'You seem to be apologising for your own meeting.',
        'Losing your nerve, I see.',
        'If it’s as small as that, it hardly needed a meeting.',
      ],
      when: 'act:retreat',
    },
    { when: 'act:retreat conceded', text: 'Then we’ll say no more about it.' },
    {
      when: 'act:retreat yielded',
      text: 'It needed raising, and I’ve agreed. Don’t give it another thought.',
    },
  ],
  blameShift: [
    {
      text: [
        'So you’re only the messenger. I’d hoped for better.',
        'Somebody else’s doing, naturally. That’s not very impressive.',
        'If it isn’t your view, I hardly see why it should be mine.',
      ],
      when: 'act:blameShift',
    },
    { when: 'act:blameShift afterDisclosure|afterCue', text: 'I never supposed it was your doing.' },
  ],
  agreement: [
    { text: ['So far, so amicable.', 'Quite so.', 'Well, there we are.'] },
    { when: 'yielded', text: ['Then we understand each other.', 'Good. I’m glad that’s behind us.'] },
    { when: 'conceded', text: ['Good. I’m glad that’s understood.', 'How very harmonious.'] },
    { when: 'offended core', text: 'At least that’s plain.' },
  ],
  backchannel: [
    { text: ['Mm. Quite.', 'Indeed.', 'I’ll take that as listening.', 'You’re very economical today.'] },
    { when: 'yielded', text: ['Well, then.', 'So that’s dealt with.'] },
    { when: 'conceded', text: ['Just so.', 'Lovely.'] },
    { when: 'afterDisclosure', text: 'Well. You did ask, and that’s what it is.' },
    { when: 'offended core', text: '[She waits, unsmiling.]' },
  ],
  greeting: [
    { text: ['Hello. You’re looking very managerial.', 'And good day to you.'] },
    { when: 'core', text: 'We’ve done hello, I think.' },
  ],
  closing: [
    {
      when: 'act:closing !core',
      text: ['That’s all? You haven’t told me why I came.', 'You can’t have booked a room for that.'],
    },
    {
      when: 'act:closing core !yielded',
      text: [
        'We can stop, but I haven’t agreed to anything.',
        'As you like. You’ll notice I haven’t said yes.',
      ],
    },
    { when: 'act:closing yielded', text: 'Goodbye, then. You’ll see Pemberton in the queue.' },
    {
      when: 'act:closing concluded yielded',
      text: [
        'Until later, then. I’ve a reviewer to see.',
        'Until next time. It was less painful than I expected.',
      ],
    },
    {
      when: 'act:closing conceded',
      text: ['Cheerio. I’ll carry on as we’ve arranged.', 'Goodbye, then. A most satisfactory meeting.'],
    },
    {
      when: 'act:closing offended act:closing core',
      text: ['Good day. I shan’t forget this.', 'We’re certainly finished for today.'],
    },
  ],
  topicWord: [
    {
      when: 'word:review !yielded|conceded|offended',
      text: [
        'I know the review process rather well. It’s being subject to it that grates.',
        'Peer review was my idea, once. I never pictured this end of it.',
      ],
    },
    { when: 'word:proposal !yielded|conceded|offended', text: 'Proposals are the one thing I do know.' },
    { when: 'word:error !conceded|offended', text: 'I don’t take errors lightly, mine least of all.' },
    { when: 'word:rule !yielded|conceded|offended', text: 'We’re not short of procedure here.' },
    { when: 'word:career !offended', text: 'Careers are a delicate subject just now.' },
    { when: 'word:application disclosed !offended', text: 'I bought a jacket for that interview.' },
  ],
  fallback: [
    {
      text: [
        'I’ll note that down.',
        'Hm. If you say so.',
        'That’s one way of putting it.',
        'I’m turning that over.',
        '[Peers over her glasses.] I see.',
        'There may be something in that, I suppose.',
        'I follow you, so far.',
        'I shall give that due weight.',
        'So you tell me.',
        'I’ll let that stand for the moment.',
        '[Makes a small note.] I see.',
        'That wants some thinking about.',
        'I’m listening, despite appearances.',
        'I dare say.',
        'Duly minuted.',
        '[Considers you for a moment.] Well.',
      ],
    },
    { when: 'afterDisclosure', text: 'Well, it’s said now. I don’t expect you to mend it.' },
    { when: 'afterCue !disclosed', text: 'Well, never mind me. Back to your reviews.' },
    {
      when: 'yielded',
      text: ['That’s fair enough.', 'I shan’t quarrel over that.', 'Understood, and noted.'],
    },
    {
      when: 'conceded',
      text: ['As you say. I’m content with how we’ve left it.', 'I shouldn’t fret. It will all be fine.'],
    },
    {
      when: 'offended core',
      text: [
        '[Coldly.] I heard you.',
        'I have nothing to add to that.',
        '[She writes, and does not look up.]',
      ],
    },
    {
      when: 'concluded yielded',
      text: ['Just so. I think we’ve covered it.', 'Then we’ll leave it there, on good terms.'],
    },
  ],
};
