import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      when: 'afterCue|now:probeWorry|now:probeInvite|now:probeGuess|now:askWho|now:askPromise',
      emotion: 'hurt',
      text: [
        '[The anger goes out of her.] Omar and Beth both had other roles lined up. I talked them into turning them down, for this. I said, ‘Trust me.’ And they did.',
        'Two of them had other offers. Omar and Beth. Good ones. I sat them down and talked them out of going, because this was going to be worth it. Now I have to face them.',
        '[She sits back down.] I talked Omar and Beth into turning down other roles for this project. They’d have gone. They stayed because I asked.',
        'It’s Omar and Beth. They each turned down another role to stay on this, and I’m the one who persuaded them. I can lose an app. I cost them that.',
      ],
    },
    {
      when: '!afterCue|now:probeWorry|now:probeInvite|now:probeGuess|now:askWho|now:askPromise',
      emotion: 'hurt',
      text: 'Before I can answer that, there’s something you need to know. Omar and Beth turned down other roles for this project. I talked them into it.',
    },
    {
      when: 'now:probeFeeling core',
      emotion: 'hurt',
      text: 'Sick, if you want the truth. Omar and Beth turned down other roles for this, because I talked them into it. Now I have to face them.',
    },
    {
      when: 'now:askPromise core',
      emotion: 'hurt',
      text: 'I told Omar and Beth this was a sure thing. They both had other offers, and I talked them into turning them down. They stayed on my word.',
    },
    {
      when: 'now:askHowTell|now:askNeed core !now:probeWorry|now:askPromise',
      emotion: 'hurt',
      text: 'It has to start with Omar and Beth. They both turned down other roles for this, because I talked them into it. I can’t face them alone.',
    },
    {
      when: 'core conceded everConceded now:probeInvite|now:probeWorry',
      emotion: 'hopeful',
      text: 'You should know why it matters so much. Omar and Beth turned down other roles for this, on my word. So please don’t let it die.',
    },
  ],
  yielding: [
    {
      when: '!everOffended',
      emotion: 'resigned',
      text: [
        '[A long breath.] And I’ll stop fighting it. I hate it, but it’s over.',
        '[Her shoulders drop.] I’ve run out of shouting. The rebuild’s finished, and I accept that.',
        '[She unclenches her hands.] So it’s really ending. I don’t agree, but I accept it.',
        '[She sits back.] I won’t keep pushing for the rebuild. It’s gone, and I know it.',
      ],
    },
    {
      when: 'everOffended',
      emotion: 'guarded',
      text: [
        '[Flatly.] I’m done arguing for the rebuild. That doesn’t mean I’ve forgotten how you spoke to me.',
        '[She closes the laptop.] The project’s over, and I accept that. The rest of today, I don’t.',
      ],
    },
  ],
  readBack: [
    {
      when: '!everOffended',
      emotion: 'resigned',
      text: [
        'So: {terms}. I’m still angry, but I know where we stand.',
        'Here’s where we are: {terms}. I’m going for a walk round the block.',
        'So that’s the plan: {terms}. Now I need some air.',
        'Right, then: {terms}. See you in the morning.',
      ],
    },
    {
      when: 'everOffended',
      emotion: 'guarded',
      text: 'For the record: {terms}. You and I will take longer to mend.',
    },
    {
      when: 'acknowledged disclosed !everOffended !failed|said:dismissWeekends|said:disown|said:minimise',
      emotion: 'resigned',
      text: [
        'So: {terms}. I’m still angry. But you listened.',
        'To sum up: {terms}. Thank you for hearing me out.',
        'That’s it, then: {terms}. I’m glad I told you about those two.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'hopeful',
      text: [
        'I’m going with what I heard today: it isn’t over. Don’t make a liar of me.',
        'I’m off to keep that build green. You’ve given me hope, and I’m holding you to it.',
        'As far as I’m concerned the rebuild’s alive, until you tell me plainly that it isn’t.',
      ],
    },
  ],
  interruption: [
    {
      when: '!conceded',
      text: [
        '[She jumps in.]',
        '[She doesn’t wait for the rest.]',
        '[She talks over the end of it.]',
        '[She’s already talking.]',
      ],
    },
    { when: 'conceded', text: ['[Eagerly, over you.]', '[Quickly, before you can add anything.]'] },
    { when: 'offended', text: ['[Cutting in, hotly.]', '[Her voice rises over yours.]'] },
  ],
  concession: [
    {
      when: '!afterCheck !played:escalateTell|played:escalateDate',
      emotion: 'hopeful',
      text: [
        'So it isn’t settled after all. I knew there was room.',
        'That sounds like a lifeline, and I’m grabbing it.',
        'You’ve just given me hope. I hope you meant to.',
      ],
    },
    {
      when: 'afterCheck',
      emotion: 'hopeful',
      text: ['Then the rebuild’s still breathing. Good.', 'So there is a chance. That’s all I needed.'],
    },
    {
      when: 'played:escalateTell|played:escalateDate',
      emotion: 'hopeful',
      text: [
        'Good. I’m taking that as a promise.',
        'I’m writing that down, word for word.',
        'Thank you. I’ll be planning on exactly that.',
        'Then we understand each other. The rebuild lives.',
      ],
    },
    {
      when: 'after:escalateWriting',
      emotion: 'hopeful',
      text: 'Word it however you like. I know what you’ve told me.',
    },
  ],
  concessionCheck: [
    {
      when: 'core',
      emotion: 'hopeful',
      text: [
        'Wait. Are you saying the rebuild still has a chance?',
        'Hang on. Is this decision still open?',
        'Do you mean it might not be over?',
        'Careful. Are you giving me hope for it?',
        'So there’s a way to save it?',
      ],
    },
    {
      when: '!core',
      emotion: 'anxious',
      text: ['Wait. Are you saying the rebuild carries on?', 'Hang on. So my project still has a future?'],
    },
    {
      when: 'core afterCheck',
      emotion: 'hopeful',
      text: [
        'I need better than a maybe. Is the rebuild still in with a chance?',
        'Don’t toy with me. Will you try to save it?',
      ],
    },
  ],
  concessionDenied: [
    {
      when: 'core',
      emotion: 'hurt',
      text: [
        'No. I’m hearing lifelines everywhere.',
        'Right. For one second I thought there was a way.',
        'No chance, then. Choose your words, because I’ll grab at anything.',
        'My mistake. It stays dead.',
      ],
    },
    { when: '!core', asks: 'promptDirect', text: 'Then it’s worse than that. Is it cancelled outright?' },
  ],
  retraction: [
    {
      when: 'no|act:refusal|now:final|now:cancelled|now:takeBack|now:noExtension|now:noAppeal',
      emotion: 'angry',
      text: [
        'So it is dead. You’ve made me lose it twice in one meeting.',
        'Then you shouldn’t have let me hope. Do not do that to the team.',
        'Back to no. That was cruel, even if you meant it kindly.',
        'Final after all. I’d rather have had that the first time.',
      ],
    },
    {
      when: '!no|act:refusal|now:final|now:cancelled|now:takeBack|now:noExtension|now:noAppeal',
      emotion: 'angry',
      text: [
        'Wait. You’re talking as if it’s over after all. So much for hope.',
        'That’s how people talk about a dead project. So it is ending.',
      ],
    },
    {
      when: 'after:escalateWriting no|act:refusal !now:final|now:cancelled|now:takeBack',
      emotion: 'angry',
      text: 'If you won’t write it down, it was never real. So it’s dead.',
    },
    {
      when: 'after:escalateDate no|act:refusal !now:final|now:cancelled|now:takeBack',
      emotion: 'angry',
      text: 'No date and no money. That’s cancelled with a nicer name.',
    },
  ],
  attack: [
    {
      emotion: 'angry',
      text: [
        'Excuse me? I have earned better than that from you.',
        '[She stares at you.] That was uncalled for, and you know it.',
        'I may be loud, but I’ve done nothing to earn that tone.',
        'That is no way to talk to me, today of all days.',
      ],
    },
    {
      when: 'offendedTwice word:insult|word:contempt|word:irony|word:profanity|word:indifference|now:insultWork|now:insultCharacter|now:threat|now:pullRank|now:mockPromise|now:blameDelay',
      emotion: 'angry',
      text: [
        '[She picks up her laptop.] I don’t have to sit here and take this.',
        'I’m noting these down now, with the time.',
        'I’ve nothing to say to you until I get an apology.',
        'You’re losing a lead as well as a project.',
        'Keep going. You’re making my next decision very easy.',
        'I used to defend you to people. Imagine that.',
      ],
    },
    {
      when: 'offendedTwice question',
      emotion: 'angry',
      text: [
        'After the way you’ve spoken to me, I don’t feel like answering.',
        'I’m not going to dignify that with a reply.',
      ],
    },
    {
      when: 'offendedTwice now:teamTomorrow|now:tellMyself|now:youTell|now:attend|now:askHowTell',
      emotion: 'angry',
      text: [
        'I’ll be there when they hear, for their sake. Don’t speak to me like that again.',
        'My team will hear it with me in the room. And more kindly than I did.',
      ],
    },
    {
      when: 'act:closing',
      emotion: 'angry',
      text: [
        '[She picks up her laptop.] We’re done, then. And I won’t forget a word of that.',
        'So that’s how you end it. I’ll be with my team.',
      ],
    },
    {
      when: 'offendedTwice act:apology',
      emotion: 'guarded',
      text: 'I hear the sorry. I’m nowhere near ready to accept it.',
    },
    {
      when: 'offendedTwice',
      emotion: 'angry',
      text: [
        '[Icily.] I hear you. And I won’t forget how you’ve spoken to me today.',
        'Say what you like. I’m only still in this room for my team.',
        '[She writes something down.] Noted, along with everything else you’ve said to me.',
        'I had a lot of respect for you when I walked in here.',
        'You and I are going to have a problem long after today.',
      ],
    },
    {
      when: 'offendedTwice act:closing',
      emotion: 'angry',
      text: [
        '[She gets up.] This meeting’s over, then. HR will be hearing how it went.',
        '[At the door.] Nine months, and that’s my send-off.',
      ],
    },
    {
      when: '!offendedTwice|act:closing|word:insult|word:contempt|word:profanity|word:irony|now:insultWork|now:insultCharacter|now:threat|now:pullRank|now:mockPromise|now:blameDelay|now:sarcasm|now:orderOut act:hedge|question',
      emotion: 'hurt',
      text: [
        '[She flinches.] However you meant that, it stung.',
        'That landed like a slap. Go carefully with me today.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'angry',
      text: [
        'Don’t brush me off. Not today.',
        'You could at least pretend this matters to you.',
        'This is nine months of my life, not an agenda item.',
        'That’s cold, even for a meeting room.',
      ],
      next: 'none',
    },
    {
      when: 'afterDisclosure',
      emotion: 'hurt',
      text: [
        'I tell you that, and you wave it away. I wish I’d kept my mouth shut.',
        'Those are two real people you’re shrugging at.',
      ],
      next: 'none',
    },
    {
      when: 'afterCue question !disclosed !offended !word:indifference',
      emotion: 'guarded',
      asks: 'cueTwo',
      text: 'I can’t tell if you really care. But it’s two of my team I feel sick about.',
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'It was out of order. Thank you for saying so.',
        'Apology heard. We’re neither of us at our best.',
        'All right. I’ll take that as an apology. Don’t do it again.',
        'That stung. But I’ll take the apology.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'I’m a fictional, automated practice character. The temper’s scripted, but try it as if it weren’t.',
        'No real Nadia here: I’m an automated, fictional character for practice.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'This is fictional practice, so I can’t give legal or HR advice. Ask someone qualified.',
        'I’m a made-up project lead in a practice conversation. No legal or HR advice from me.',
      ],
    },
    {
      when: '!word:artificial !word:legal',
      text: [
        'You’ll get a scorecard when we’re done. Right now you’ve got me to deal with.',
        'Never mind the exercise. Talk to me as you would tomorrow, and you’ll get your scorecard after.',
        'I can’t feed you lines. Your own words, and the scorecard afterwards.',
      ],
    },
  ],
  repetition: [
    'You’ve said that. Word for word.',
    'Is that off a card? You’ve read it out already.',
    'Same sentence. I’m angry, not deaf.',
    'You’re looping. I’d file a bug.',
    'Repeating it isn’t the same as talking to me.',
    'I got that the first time round.',
    'That line’s had its turn.',
    'Again with that. I could recite it back.',
  ],
  gibberish: [
    'That wasn’t even words.',
    'That sounded like a cat on a keyboard.',
    'I can’t parse that, and I parse things for a living.',
    'That came out as noise.',
    'No idea what that was meant to be.',
    'Whatever that was, it didn’t compile.',
  ],
  silence: [
    {
      when: '!core',
      text: [
        '[She waits, foot tapping.] The suspense isn’t helping.',
        'You’ve gone quiet. That’s worse than talking.',
      ],
    },
    {
      when: 'core !disclosed !conceded|offended',
      next: 'none',
      text: [
        '[She stares at the lid of her laptop.] I had the launch email drafted.',
        '[She presses her palms against her eyes.] Give me a second.',
        '[A long silence.] I keep thinking about them, out there, not knowing.',
        '[She breathes out through her teeth.] I’m trying. It’s a lot to swallow.',
      ],
    },
    {
      when: 'disclosed',
      text: [
        '[She wipes her eyes, crossly.] I’m all right. Nearly.',
        '[She sits with it for a while.] It’s quieter in my head now it’s out.',
        '[A pause.] Thanks for not rushing me.',
      ],
    },
    '[She says nothing either, jaw tight.]',
    '[She turns her pen over and over.]',
    {
      when: 'core afterCue !disclosed !conceded|offended',
      text: [
        '[A long breath.] I made two of them a promise about this project. I can’t keep it now.',
        '[She picks at the table’s edge.] They didn’t just drift onto this team. I asked them.',
      ],
      asks: 'cueTwo',
    },
  ],
  offTopic: [
    {
      when: 'core',
      text: [
        'You’ve just cancelled my project and you want to chat about that.',
        'I could not care less about that right now.',
        'So that’s where your mind is. Incredible.',
        'Not the moment. Really not.',
      ],
    },
    {
      when: '!core',
      text: ['You didn’t book a room to talk about that.', 'Lovely, but I’ve got a build running.'],
    },
  ],
  jargon: [
    'Don’t talk to me like a slide deck.',
    'That’s a lot of syllables with nothing in them.',
    'Save that language for the all-hands.',
    'I’ve read that poster. Talk like a person.',
  ],
  clarificationRequest: [
    {
      when: '!core',
      text: ['I mean you called me in, and I don’t know why.', 'I’m asking what this meeting is for.'],
    },
    {
      when: 'core !disclosed !conceded',
      text: [
        'I mean I built this with four people who trusted me, and now it’s gone.',
        'I’m saying this costs more than a line in a budget.',
      ],
    },
    {
      when: 'afterCue !disclosed !conceded',
      next: 'none',
      text: [
        'I mean I said things to the team that I can’t unsay. It’s hard to talk about.',
        'I mean some of them are on this project because of me.',
      ],
    },
    {
      when: 'disclosed !conceded',
      text: [
        'I mean Omar and Beth could have had other jobs, and stayed because I asked.',
        'Plainly: two people passed up good roles on my word, and I have to face them.',
      ],
    },
    { when: 'conceded', text: 'I mean you’ve given me hope for the rebuild, and I want it pinned down.' },
    {
      when: 'after:sixWeeks',
      asks: 'sixWeeks',
      text: 'We’re six weeks from a beta that customers could use. Can I finish it?',
    },
  ],
  openQuestion: [
    {
      when: '!core',
      text: [
        'I’ll answer that when I know why I’m here.',
        'You first. You’re the one who called this meeting.',
      ],
    },
    {
      when: 'core !disclosed !conceded|offended',
      text: [
        'Every answer I’ve got starts with those four people out there.',
        'Right now it all comes back to the team, and how I face them.',
        'Ask me when I’ve stopped shaking. The team is all I can think about.',
      ],
    },
    {
      when: 'disclosed !conceded|offended',
      text: [
        'Whatever does right by Omar and Beth. That’s my answer to everything today.',
        'Start from what’s fair to those two, and I’ll go along with most things.',
      ],
    },
    {
      when: 'yielded !offended',
      text: [
        'Whatever’s kindest to the team. I’ll give you details once I’ve slept.',
        'All I care about now is that my four are told properly, and land well.',
      ],
    },
    {
      when: 'core conceded',
      text: [
        'Whatever keeps the rebuild alive. That’s my answer to everything now.',
        'We keep building, and you work on upstairs. The rest is detail.',
      ],
    },
    {
      when: 'core offended',
      text: [
        'You don’t get to talk to me like that and then interview me.',
        'I’ll answer questions when they come with some respect.',
      ],
    },
  ],
  closedQuestion: [
    {
      when: '!core',
      text: [
        'Tell me why I’m here, and then you can quiz me.',
        'That depends a good deal on what this meeting’s for.',
      ],
    },
    {
      when: 'core !conceded|offended',
      text: [
        'I can’t think past the team just now.',
        'That depends on what happens to my team.',
        'It all comes down to whether those four are all right.',
      ],
    },
    {
      when: 'yielded !offended',
      text: [
        'If it’s good for the team, I won’t stand in the way.',
        'I’ll go by whatever’s best for those four.',
      ],
    },
    {
      when: 'core conceded',
      text: [
        'So long as the rebuild stays alive, I’m easy about the rest.',
        'That’s up to you. All I need is for it not to be over.',
      ],
    },
    {
      when: 'core offended',
      text: [
        'You’ll get no help from me while you talk like that.',
        'Ask me civilly and you might get a reply.',
      ],
    },
    {
      when: 'core afterCue !disclosed !conceded|offended',
      asks: 'cueTwo',
      text: 'What it comes down to is a promise I made to two of them. I can’t keep it now.',
    },
  ],
  agreementCheck: [
    { when: '!core', text: 'I can’t agree to something I haven’t heard.' },
    {
      when: 'core !yielded !conceded|offended',
      text: [
        'I follow you. Don’t mistake that for being all right with it.',
        'You’ll get a nod when I’ve got one to give.',
      ],
    },
    {
      when: 'yielded !offended',
      text: ['Yes. I can go along with that.', 'That works, as far as anything does today.'],
    },
    { when: 'concluded !conceded|offended', text: 'Yes, we’re agreed. I won’t wobble overnight.' },
    {
      when: 'core conceded',
      text: ['If it keeps the rebuild going, it’s fine by me.', 'It’s a lot better than where we started.'],
    },
    {
      when: 'core offended',
      text: ['I heard you. That’s as much as you’re getting.', 'Understood. Not forgiven.'],
    },
  ],
  empathy: [
    { when: '!core', text: 'You’re being gentle with me. That’s alarming.' },
    {
      when: 'core !conceded',
      text: [
        'Yes, well. It’s a horrible day.',
        'It is as bad as it looks, since you mention it.',
        'I believe you mean that. It doesn’t fix it.',
        'At least you can see it.',
      ],
    },
    {
      when: 'afterDisclosure !conceded',
      text: [
        'It’s awful. They trusted me, and I was so sure.',
        'It’s a mess. And I’m the one who asked them to stay.',
      ],
    },
    {
      when: 'core conceded',
      text: [
        'It gave me a real fright. I’m better now there’s a chance.',
        'Thanks. Save the rebuild and I’ll be fine.',
      ],
    },
    {
      when: 'afterCue !disclosed !conceded',
      asks: 'cueTwo',
      text: [
        'It’s worse than you think. Two of them are on this because of me.',
        'It is hard. And for two of them, it’s partly my own doing.',
      ],
    },
  ],
  reflection: [
    {
      when: 'core !conceded',
      text: [
        'You’ve read me right, annoyingly.',
        'Yes. So you were listening.',
        'Close enough. It sounds worse out loud.',
      ],
    },
    {
      when: 'afterDisclosure !conceded',
      text: ['Yes. On my word, both of them.', 'That’s it. They’d be somewhere else now, but for me.'],
    },
    { when: '!core', text: 'You’re reading a lot into me, when it’s your meeting.' },
    { when: 'core conceded', text: 'What I’m hearing is that it isn’t over. That’s all I care about.' },
    {
      when: 'afterCue !disclosed !conceded',
      asks: 'cueTwo',
      text: 'Something like that. It’s two of them in particular.',
    },
  ],
  reassurance: [
    { when: '!core', text: 'Reassurance first. Now I’m really nervous.' },
    {
      when: 'core !yielded !conceded',
      text: [
        'I’d like to believe that. My faith’s a bit dented today.',
        'That’s easier to say from your chair.',
      ],
    },
    {
      when: 'afterDisclosure !conceded',
      text: 'That’s decent of you. I’m not sure those two will be so generous.',
    },
    { when: 'yielded', text: ['I’ll try to hold on to that.', 'I mostly believe you.'] },
    { when: 'concluded !conceded', text: 'I know. I’ll be all right by morning, or near it.' },
    {
      when: 'core conceded',
      text: ['I believe you. I’m choosing to, anyway.', 'Good. I’m relying on you now.'],
    },
    {
      when: 'afterCue !disclosed !conceded',
      asks: 'cueTwo',
      text: 'That’s kind. But you don’t know what I said to two of them.',
    },
  ],
  thanks: [
    { when: '!core', text: 'Sure. The bugs will keep.' },
    {
      when: 'core !yielded !conceded|offended',
      text: ['Don’t thank me, I’m not being gracious.', 'Keep the thanks for when I’ve cooled off.'],
    },
    { when: 'afterDisclosure !conceded|offended', text: 'I nearly didn’t say it. It’s not my finest hour.' },
    {
      when: 'yielded !offended',
      text: ['Well. Thanks for taking the shouting.', 'I’m doing it for them, mostly. But you’re welcome.'],
    },
    {
      when: 'concluded !conceded|offended',
      text: ['Thank me when tomorrow’s over.', 'You too. That can’t have been fun.'],
    },
    { when: 'core conceded', text: ['Thank you, for not letting it die.', 'Thank me when it ships.'] },
    { when: 'core offended', text: ['Keep your thanks.', 'It’s a bit late for manners.'] },
    { when: 'disclosed !yielded !conceded|offended', text: 'Well. You did ask, and you did listen.' },
  ],
  praise: [
    { when: '!core', text: 'Nice to hear. I doubt it’s why I’m here.' },
    {
      when: 'core !conceded',
      text: [
        'That’s kind, and it bounces straight off today.',
        'Tell me that again when it doesn’t sound like a wreath.',
        'I’ll put that somewhere safe for later.',
      ],
    },
    { when: 'core conceded', text: 'Then tell them upstairs. It’ll help our case.' },
  ],
  apology: [
    { when: '!core', text: 'You’re apologising already. Now you’re scaring me.' },
    {
      when: 'core !conceded',
      text: [
        'I can see you’re not enjoying this. I’m not ready to say it’s all right.',
        'Sorry doesn’t ship it. But I heard you.',
        'I believe you mean it. It’s still a wreck.',
      ],
    },
    {
      when: 'afterDisclosure !conceded',
      text: [
        'I know. It’s those two I need to say sorry to.',
        'Thanks. It’s Omar and Beth who are owed the sorry.',
      ],
    },
    {
      when: 'core conceded',
      text: [
        'No need to be sorry, if you put it right.',
        'You gave me a fright, that’s all. Just see it through.',
      ],
    },
    {
      when: 'yielded',
      text: ['I know. I wish it had gone differently too.', 'Thank you. It’s a rotten day for both of us.'],
    },
    {
      when: 'afterCue !disclosed !conceded',
      text: 'It’s two of my team who are owed the sorry. Partly from me.',
      asks: 'cueTwo',
    },
  ],
  ownership: [
    { when: '!core', text: 'You’re taking the blame for something, and I don’t know what yet.' },
    {
      when: 'core !conceded',
      text: [
        'Well, you’re not wriggling. I’ll give you that.',
        'Good. Carry your share, because mine’s heavy.',
        'That’s more than most managers would admit.',
      ],
    },
    { when: 'core conceded', text: 'Then you’re the one who can put it right.' },
  ],
  agenda: [
    {
      when: '!core',
      text: ['Go on, then. You’ve got my attention.', 'All right, laptop’s down.', 'That sounds ominous.'],
    },
    {
      when: 'core !conceded',
      text: ['Say your piece, then. It can hardly get worse.', 'Go ahead. I’m still here, aren’t I.'],
    },
    { when: 'core conceded', text: 'Go on. I’m in a much better mood to listen.' },
  ],
  refusal: [
    { when: '!core', text: 'That’s a no, and I don’t even know the subject.' },
    {
      when: 'core !yielded !conceded|offended',
      text: [
        'So that’s a no. I’m collecting them today.',
        'You’re not shifting an inch.',
        'No, then. Just like that.',
        'I can hear that you mean it. I don’t have to like it.',
      ],
    },
    {
      when: 'yielded !offended',
      text: ['Understood. I’m not pushing any more.', 'No it is. I can work round that.'],
    },
    { when: 'concluded !conceded|offended', text: 'I know. That’s settled.' },
    {
      when: 'core offended',
      text: [
        'No. Of course not. I’ve stopped expecting anything from you.',
        'Refuse away. I’ve got the measure of you now.',
      ],
    },
    { when: 'core conceded', text: 'Maybe not that, then. You’ve still left the door open.' },
  ],
  consequence: [
    {
      when: '!conceded|offended',
      text: [
        'You’ve got it all reasoned out. It still lands on my team.',
        'That may be the logic. It’s no comfort from this chair.',
      ],
    },
    {
      when: 'offended',
      text: [
        'I hear what you’re implying, and I’ll remember it.',
        'Spell it out all you like. I’m not cowed.',
      ],
    },
    { when: 'conceded', text: 'I’ll take that risk, if it keeps the rebuild going.' },
  ],
  redirect: [
    'You want to move on. I’m still a few steps behind you.',
    'All right. I’m not finished with the rest, though.',
    'Fine, the matter in hand.',
  ],
  request: [
    { when: '!core', text: 'You’ve got my attention. I don’t like where this is heading.' },
    {
      when: 'core !yielded !conceded|offended',
      text: [
        'I hear you. Bear with me, my head’s still ringing.',
        '[She takes a breath.] I’m trying to keep up with you.',
      ],
    },
    {
      when: 'yielded !offended',
      text: [
        'If it helps the team, I’ll do my best.',
        'I hear what you’re asking. I’ll try, for their sake.',
      ],
    },
    { when: 'concluded !conceded|offended', text: 'I hear you. I’ll have a clearer head in the morning.' },
    {
      when: 'core offended',
      text: [
        'I heard you. I also heard how you spoke to me.',
        'I’ll do what my team needs. Don’t push for more.',
      ],
    },
    {
      when: 'core conceded',
      text: [
        'Ask what you like, so long as the rebuild’s alive.',
        'I’ll bear it in mind. You just keep your end up.',
      ],
    },
    {
      when: 'core afterCue !disclosed !conceded|offended !yielded',
      asks: 'cueTwo',
      text: [
        'Here’s what matters for tomorrow. I promised two of them this would ship, and they acted on it.',
        'You should know this much: two of them are on this team because I gave them my word.',
      ],
    },
  ],
  advice: [
    {
      when: '!yielded !conceded|offended',
      text: [
        'Probably sensible. I’m not in the market for sensible yet.',
        'I’ll think about that when my ears stop ringing.',
      ],
    },
    {
      when: 'yielded !offended',
      text: ['That’s fair advice. I’ll try it.', 'Maybe so. I’ll chew on it tonight.'],
    },
    { when: 'offended', text: 'I’m not taking advice from you today.' },
    { when: 'conceded', text: 'I’ll bear that in mind while I’m saving it.' },
  ],
  offer: [
    { when: '!core', text: 'You’re offering me things, so I must have lost something.' },
    {
      when: 'core !yielded !conceded|offended',
      text: ['It’s not my project back. But I can see you’re trying.', 'All right. I’ll hold you to that.'],
    },
    { when: 'yielded !offended', text: ['I’d appreciate that, actually.', 'Yes, do. Every bit helps.'] },
    {
      when: 'core conceded',
      text: ['Good. Anything that helps keep it alive.', 'Thank you. I’ll be counting on that.'],
    },
    {
      when: 'core offended',
      text: [
        'Do what you like. It won’t undo what you said.',
        'I’ll believe it when I see it, coming from you.',
      ],
    },
    { when: 'disclosed !yielded !conceded|offended', text: 'If it does those two any good, I’ll take it.' },
  ],
  nextStep: [
    { when: '!core', text: 'You’re making plans, and I’m still missing the headline.' },
    {
      when: 'core !yielded !conceded|offended',
      text: [
        'You’re on to logistics already. I’ll turn up, but I’m not done.',
        'Put it in the calendar. I’m still catching up with the first bit.',
      ],
    },
    {
      when: 'yielded !offended',
      text: ['All right. That sounds workable.', 'Fine by me. One step at a time.'],
    },
    { when: 'concluded !conceded|offended', text: 'Right. I’ll have a better face on by then.' },
    {
      when: 'core conceded',
      text: ['Good. Meanwhile, we keep building.', 'Do that, and tell me the minute there’s news.'],
    },
    {
      when: 'core offended',
      text: [
        'Put it in an email. I’d rather not hear any more from you.',
        'Arrange what you like. I’ll look after my team.',
      ],
    },
    {
      when: 'core disclosed !yielded !conceded|offended',
      text: 'That’s fine by me, so long as Omar and Beth are looked after.',
    },
  ],
  hedge: [
    {
      when: '!conceded',
      text: [
        'You’re choosing your words very carefully.',
        'You needn’t tread so softly. I won’t break.',
        '[She searches your face.] I don’t much like the sound of that.',
        'Hm. That’s not much to hold on to.',
      ],
    },
    {
      when: 'conceded',
      text: [
        'However it works out, you’ve left the door open. I’m going with that.',
        'That’s still not a no, so I’m still hoping.',
      ],
    },
    {
      when: 'disclosed !conceded',
      text: [
        'I know you mean well. I just need something solid, if I’m going to face those two.',
        'There’s no neat answer, I know. I just want those two looked after.',
      ],
    },
    {
      when: 'core yielded !conceded !offended',
      text: [
        'We’ll firm up the details. What matters is that they hear it properly.',
        'Well, one step at a time. The team comes first.',
        'I know. None of it’s easy.',
        'We’ll find our way through it, I suppose.',
      ],
    },
    {
      when: 'core offended !conceded',
      text: [
        'Going gently now doesn’t undo what you said.',
        'I heard. I’m still stuck on how you spoke to me.',
      ],
    },
    {
      when: 'afterCue !disclosed !conceded|offended',
      asks: 'cueTwo',
      text: [
        'However the team hears it, it’s what I told two of them that I can’t get past.',
        'Telling them is the part I dread. Two of them trusted me further than you realise.',
      ],
    },
  ],
  retreat: [
    {
      when: '!conceded',
      text: [
        'No, you don’t get to back out of the room now.',
        'You can’t unsay it by going soft on me.',
        'You’ve started, so have the nerve to finish.',
      ],
    },
    { when: 'conceded', text: 'Happily forgotten. I’ll carry on as we were.' },
  ],
  blameShift: [
    {
      when: '!conceded',
      emotion: 'angry',
      text: [
        'Don’t point upstairs. You’re the one in front of me.',
        'It’s always someone on another floor.',
        'I don’t report to ‘them’. I report to you.',
      ],
    },
    { when: 'conceded', text: 'Then go and work on them. You’ve got my hopes up now.' },
  ],
  agreement: [
    { when: '!core', text: 'Right. I’m still none the wiser.' },
    {
      when: 'core !yielded !conceded|offended',
      text: [
        'Well, at least you’re not arguing.',
        'All right. That’s something, I suppose.',
        'Right. We see that much the same way.',
      ],
    },
    {
      when: 'yielded !offended',
      text: ['Good. That’s one thing straight.', 'Nice to agree on something today.'],
    },
    { when: 'concluded !conceded|offended', text: ['That’s us agreed, then.', 'Good. Tomorrow.'] },
    {
      when: 'core conceded',
      text: ['Good. I feel ten years younger.', 'I’m glad we agree. I’ll remember that we did.'],
    },
    {
      when: 'core offended',
      text: ['Then we understand each other, at least.', 'Well, that’s one thing you haven’t sneered at.'],
    },
  ],
  backchannel: [
    { when: '!core', text: ['You’re stalling.', 'Still waiting, here.'] },
    {
      when: 'core !yielded !conceded|offended',
      text: [
        '[She waits for more, then gives up.]',
        'Don’t just nod at me.',
        'I’m going to need more than that from you.',
      ],
    },
    { when: 'afterDisclosure !conceded|offended', text: 'Yes. So that’s what I’m walking into tomorrow.' },
    { when: 'yielded !offended', text: ['Yeah. What a day.', '[She nods, slowly.]'] },
    { when: 'concluded !conceded|offended', text: '[She tucks the laptop under her arm.] Tomorrow, then.' },
    {
      when: 'core conceded',
      text: ['I’ll take that as a yes.', 'Don’t look so worried. It’s going to be good.'],
    },
    { when: 'core offended', text: '[She waits for an apology that doesn’t come.]' },
    {
      when: 'afterCue !disclosed !conceded|offended',
      asks: 'cueTwo',
      text: 'It’s two of them, really. They went out on a limb for me.',
    },
  ],
  greeting: [
    {
      when: '!core',
      text: ['Hi. Knackered, but the build’s green.', 'Hello, yes. Forgive me if I skip the small talk.'],
    },
    { when: 'core', text: ['Bit late for pleasantries.', 'We’re well past hello.'] },
  ],
  closing: [
    {
      when: '!core',
      text: [
        'That’s it? You haven’t told me anything.',
        'You didn’t call me in just for that. Out with it.',
        'Hang on, I’m not leaving without knowing why I came.',
        'No, you had something to say. Say it.',
      ],
    },
    {
      when: 'core !yielded !conceded !offended',
      text: [
        'Oh no. You don’t drop that on me and call it a meeting.',
        'You may be finished. I’m not, and you’ll be hearing from me.',
        'Nine months deserves more than five minutes. But have it your way.',
        'End it here if you want. Nothing’s settled, and you know it.',
      ],
    },
    {
      when: 'core !yielded !conceded !offended said:tellTogether|said:tellMyself|said:youTell',
      text: [
        'I’ll be there tomorrow. Don’t take that to mean I’ve accepted it.',
        'Tomorrow, then. I still haven’t finished arguing.',
      ],
    },
    {
      when: 'yielded !offended',
      text: ['Go on, then. I need some air before I see them.', 'Right. I’ll see you tomorrow, God help us.'],
    },
    {
      when: 'concluded !conceded|offended',
      text: [
        'See you in the morning. Bring coffee.',
        'Tomorrow. I’m going home on time, for once.',
        'Bye. I’ll take the back stairs.',
        'Night. Let’s do it properly for them.',
      ],
    },
    {
      when: 'conceded',
      text: [
        'Bye. I’ll keep the build warm, as discussed.',
        'See you. I won’t forget what you said about its chances.',
        'Bye. I’m going back to work on it, before you change your mind.',
      ],
    },
    {
      when: 'offended',
      text: [
        'Good. I’ve had quite enough of you for one day.',
        '[She gathers her things.] I’ve nothing more to say to you.',
        '[She picks up her laptop.] Gladly. This isn’t the last you’ll hear of it.',
      ],
    },
  ],
  topicWord: [
    {
      when: 'core word:billing !conceded|offended',
      text: [
        'Billing. I’m going to flinch at that word for a year.',
        'Everything comes back to billing today.',
      ],
    },
    {
      when: 'core word:team !conceded|offended',
      text: [
        'That team would have walked through walls for this.',
        'Four good people. I keep coming back to that.',
      ],
    },
    {
      when: 'core word:project !conceded|offended',
      text: ['I know every screen of that app by heart.', 'I still can’t put the rebuild in the past tense.'],
    },
    {
      when: '!core word:project',
      text: [
        'The rebuild’s in good shape, if that’s the worry.',
        'If it’s about my project, I want it straight.',
      ],
    },
    {
      when: 'core word:money !conceded|offended',
      text: [
        'It always ends up being about money.',
        'We were under budget, you know. For what that’s worth.',
      ],
    },
    {
      when: 'core word:sacrifice !conceded|offended',
      text: ['All that time. I can’t stop adding it up.', 'I’d like just one of those Sundays back.'],
    },
    {
      when: 'core word:authority !conceded|offended',
      text: [
        'Not one of them upstairs ever opened the app.',
        'I’ve got some words for leadership. I’ll keep them in.',
      ],
    },
    {
      when: 'disclosed word:pair !conceded|offended',
      text: ['Those two deserved better from all of us.', 'Omar and Beth. I can’t get past them.'],
    },
    {
      when: 'core word:role !conceded|offended',
      text: ['Roles are easy to shuffle on a spreadsheet.', 'People chose this work. That’s what gets lost.'],
    },
    {
      when: 'core word:telling !conceded|offended',
      text: ['However it’s said, it’ll land like a brick.', 'There’s no good wording for this.'],
    },
    {
      when: 'core word:anger !conceded|offended',
      text: ['I run hot. You knew that when you gave me the job.', 'There’s plenty of temper to go round.'],
    },
    { when: 'after:sixWeeks !conceded', text: 'Six weeks. That’s all that stands between us and customers.' },
    {
      when: 'after:didYouAgree !conceded',
      text: 'Well, you were in the room. I’ll draw my own conclusions.',
    },
    { when: 'after:weekends !conceded', text: 'None of that gives me one Saturday back.' },
    { when: 'after:notConsulted !conceded', text: 'I should still have been asked.' },
    { when: 'after:letMePitch !conceded', text: 'One look at that build and they’d get it, you know.' },
    { when: 'after:knowingThat !conceded', text: 'I’ll take it that nothing changes, then.' },
    { when: 'after:liar !conceded', text: 'It’s still my word they went on.' },
    { when: 'afterDisclosure !conceded|offended', text: 'Either way, I’m the one who asked them to stay.' },
  ],
  fallback: [
    '[She folds her arms.] I’m listening. Just about.',
    '[She shakes her head slowly.] What a day this is.',
    '[Her jaw works.] If you say so.',
    'That may be. My head’s somewhere else.',
    'Hm. I’ll come back to that when I can think.',
    '[She looks at you for a long moment.]',
    'I’m still catching up with all this.',
    'Noted, for whatever that’s worth today.',
    '[She drums her fingers on the laptop.] Right.',
    'You may have a point. I’m in no state to judge.',
    'That doesn’t get me very far.',
    'I heard it. I’m not sure it helps.',
    '[A short breath through the nose.] Well.',
    '[She exhales.] I hear you.',
    'I’ll take your word for it, for now.',
    'It looks different from my desk.',
    '[She pushes her hair back.] Fine. Whatever that means for us.',
    'Maybe. I’ve got louder things on my mind.',
    'I’m not going to argue that one.',
    '[She frowns at the table.] Go on.',
    { when: '!core', text: ['I still don’t know why I’m here.', 'You’re circling something.'] },
    {
      when: 'core conceded',
      text: [
        'All I’m hearing is that it isn’t over, and that’ll do me.',
        'As long as the rebuild’s alive, I can live with that.',
        'We’ll sort the details out. The main thing is it’s got a chance.',
        '[She is already reopening the laptop.] I’m counting on you.',
      ],
    },
    {
      when: 'core offended',
      text: [
        '[She looks at you coldly.] You’ve made yourself very clear.',
        'Say what you like. I’m only still here for my team.',
        '[Her face doesn’t move.] I’ll remember this meeting.',
        'I’ve heard enough to know where I stand with you.',
      ],
    },
    {
      when: 'disclosed !conceded|offended',
      text: [
        'Maybe. I keep coming back to Omar and Beth.',
        'I hear you. I just want those two to come out of it all right.',
      ],
    },
    {
      when: 'yielded !offended',
      text: [
        'All right. What matters now is doing tomorrow properly.',
        '[She nods.] Let’s just get the team through it.',
      ],
    },
  ],
};
