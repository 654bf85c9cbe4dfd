import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'hurt',
      text: [
        '[The anger goes out of her.] Omar and Beth both had other roles lined up. I talked them into turning them down, for this. I said, ‘Trust me.’ And they did.',
        'Two of them had other offers. Omar and Beth. Good ones. I sat them down and talked them out of going, because this was going to be worth it. Now I have to face them.',
        '[She sits back down.] I talked Omar and Beth into turning down other roles for this project. They’d have gone. They stayed because I asked.',
        'It’s Omar and Beth. They each turned down another role to stay on this, and I’m the one who persuaded them. I can lose an app. I cost them that.',
      ],
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[A long breath.] All right. It’s over. I hate it, and I’ll stop fighting it.',
        'I’ve run out of shouting. The rebuild’s finished, and I accept that.',
        '[She unclenches her hands.] So it’s really ending. I don’t agree, but I accept it.',
        'Enough. It’s cancelled and it’s staying cancelled. I won’t keep pushing.',
      ],
    },
  ],
  readBack: [
    {
      emotion: 'resigned',
      text: [
        'So: {terms}. I’m still angry. But you listened.',
        'Here’s where we are: {terms}. I’m going for a walk round the block.',
        'For the record, {terms}. Thanks for not doing it by email.',
        'Right, then: {terms}. See you in the morning.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'hopeful',
      text: [
        'I’m going to tell them to hang on, then. Don’t make a liar of me.',
        'I’m off to keep that build green. I’m holding you to every word.',
        'Then it isn’t over, and that’s what the team will hear from me.',
      ],
    },
  ],
  interruption: [
    '[Cutting in, hotly.]',
    '[Her voice rises over yours.]',
    '[Cutting in.] Stop. Stop a second.',
    '[She doesn’t let you finish.]',
    '[Slapping the desk.] Hang on.',
  ],
  concession: [
    {
      emotion: 'hopeful',
      text: [
        'So it isn’t settled after all. I knew there was room.',
        'That sounds like a lifeline, and I’m grabbing it.',
        'Then the rebuild’s still breathing. Good.',
        'You’ve just given me hope. I hope you meant to.',
        'More ground. I’ll take all you’ve got.',
        'I’m writing that down, word for word.',
      ],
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
  ],
  concessionDenied: [
    {
      emotion: 'hurt',
      text: [
        'No. I’m hearing lifelines everywhere.',
        'Right. For one second I thought there was a way.',
        'No chance, then. Choose your words, because I’ll grab at anything.',
        'My mistake. It stays dead.',
      ],
    },
  ],
  retraction: [
    {
      emotion: 'angry',
      text: [
        'So it is dead. You’ve made me lose it twice in one meeting.',
        'Then you shouldn’t have let me hope. Do not do that to the team.',
        'Back to no. That was cruel, even if you meant it kindly.',
        'Final after all. I’d rather have had that the first time.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'angry',
      text: [
        'Excuse me? I have earned better than that from you.',
        '[She stares at you.] That was vile, and you know it.',
        'I may be loud, but I haven’t insulted you once.',
        'Say that in front of my team. See how it goes.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'angry',
      text: [
        '[She picks up her laptop.] One more like that and I’m gone.',
        'I’m noting these down now, with the time.',
        'I’ve nothing to say to you until I get an apology.',
        'You’re losing a lead as well as a project.',
        'Keep going. You’re making my next decision very easy.',
        'I used to defend you to people. Imagine that.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'angry',
      text: [
        'Don’t brush me off. Not today.',
        'You could at least pretend this matters to you.',
        'I’m not an agenda item you can hurry through.',
        'That’s cold, even for a meeting room.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'hurt',
      text: [
        'I tell you that, and you wave it away. I wish I’d kept my mouth shut.',
        'Those are two real people you’re shrugging at.',
      ],
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'It was out of order. Thank you for saying so.',
        'Apology heard. We’re neither of us at our best.',
        'All right. I’ll let that one go, once.',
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
      when: 'core !disclosed',
      next: 'none',
      text: [
        '[She stares at the lid of her laptop.] I had the launch email drafted.',
        '[She presses her palms against her eyes.] Give me a second.',
        '[A long silence.] I keep thinking about them, out there, not knowing.',
        '[She breathes out through her teeth.] Thanks for not filling that with something.',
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
      when: 'core !disclosed',
      text: [
        'I mean I built this with four people who trusted me, and now it’s gone.',
        'I’m saying this costs more than a line in a budget.',
      ],
    },
    {
      when: 'afterCue !disclosed',
      next: 'none',
      text: [
        'I mean I said things to the team that I can’t unsay. It’s hard to talk about.',
        'I mean some of them are on this project because of me.',
      ],
    },
    {
      when: 'disclosed',
      text: [
        'I mean Omar and Beth could have had other jobs, and stayed because I asked.',
        'Plainly: two people passed up good roles on my word, and I have to face them.',
      ],
    },
  ],
  openQuestion: [
    {
      when: '!core',
      text: ['I’ll answer that when I know why I’m here.', 'Odd question, for a meeting with no agenda.'],
    },
    {
      when: 'core',
      text: [
        'I don’t know. I can’t think that far with this ringing in my ears.',
        'Ask me that tomorrow. Today I’ve got nothing sensible.',
        'I haven’t got an answer. Ten minutes ago I had a project.',
        'I’d need a clearer head for that one.',
      ],
    },
  ],
  closedQuestion: [
    'I honestly couldn’t tell you right now.',
    'Don’t quiz me, my head’s all over the place.',
    'I’d have to think, and I’m not thinking well.',
    'Couldn’t say. Not this minute.',
  ],
  agreementCheck: [
    { when: '!core', text: 'I can’t agree to something I haven’t heard.' },
    {
      when: 'core !yielded',
      text: [
        'I follow you. Don’t mistake that for being all right with it.',
        'You’ll get a nod when I’ve got one to give.',
      ],
    },
    {
      when: 'yielded',
      text: ['Yes. I can go along with that.', 'That works, as far as anything does today.'],
    },
    { when: 'concluded', text: 'Yes, we’re agreed. I won’t wobble overnight.' },
  ],
  empathy: [
    { when: '!core', text: 'You’re being gentle with me. That’s alarming.' },
    {
      when: 'core',
      text: [
        'Yes, well. It’s a horrible day.',
        'It is as bad as it looks, since you mention it.',
        'I believe you mean that. It doesn’t fix it.',
        'At least you can see it.',
      ],
    },
    {
      when: 'afterDisclosure',
      text: ['It’s awful. They trusted me, and I was so sure.', 'Yes. That’s the bit I couldn’t get out.'],
    },
  ],
  reflection: [
    {
      when: 'core',
      text: [
        'You’ve read me right, annoyingly.',
        'Yes. So you were listening.',
        'Close enough. It sounds worse out loud.',
      ],
    },
    {
      when: 'afterDisclosure',
      text: ['Yes. On my word, both of them.', 'That’s it. They’d be somewhere else now, but for me.'],
    },
    { when: '!core', text: 'You’re reading a lot into me, when it’s your meeting.' },
  ],
  reassurance: [
    { when: '!core', text: 'Reassurance first. Now I’m really nervous.' },
    {
      when: 'core !yielded',
      text: [
        'I’d like to believe that. My faith’s a bit dented today.',
        'That’s easier to say from your chair.',
      ],
    },
    { when: 'afterDisclosure', text: 'That’s decent of you. I’m not sure those two will be so generous.' },
    { when: 'yielded', text: ['I’ll try to hold on to that.', 'I mostly believe you.'] },
    { when: 'concluded', text: 'I know. I’ll be all right by morning, or near it.' },
  ],
  thanks: [
    { when: '!core', text: 'Sure. The bugs will keep.' },
    {
      when: 'core !yielded',
      text: ['Don’t thank me, I’m not being gracious.', 'Keep the thanks for when I’ve cooled off.'],
    },
    { when: 'afterDisclosure', text: 'I nearly didn’t say it. It’s not my finest hour.' },
    {
      when: 'yielded',
      text: ['Well. Thanks for taking the shouting.', 'I’m doing it for them, mostly. But you’re welcome.'],
    },
    { when: 'concluded', text: ['Thank me when tomorrow’s over.', 'You too. That can’t have been fun.'] },
  ],
  praise: [
    { when: '!core', text: 'Nice to hear. I doubt it’s why I’m here.' },
    {
      when: 'core',
      text: [
        'That’s kind, and it bounces straight off today.',
        'Tell me that again when it doesn’t sound like a wreath.',
        'I’ll put that somewhere safe for later.',
      ],
    },
  ],
  apology: [
    { when: '!core', text: 'Sorry for what? Now you’re scaring me.' },
    {
      when: 'core',
      text: [
        'I know you’re sorry. I’m not ready to say it’s all right.',
        'Sorry doesn’t ship it. But I heard you.',
        'I believe you are. It’s still a wreck.',
      ],
    },
    {
      when: 'afterDisclosure',
      text: ['So am I. It’s them I need to say it to.', 'Thanks. It’s Omar and Beth who are owed the sorry.'],
    },
  ],
  ownership: [
    { when: '!core', text: 'You’re taking the blame for something, and I don’t know what yet.' },
    {
      when: 'core',
      text: [
        'Well, you’re not wriggling. I’ll give you that.',
        'Good. Carry your share, because mine’s heavy.',
        'That’s more than most managers would admit.',
      ],
    },
  ],
  agenda: [
    {
      when: '!core',
      text: ['Go on, then. You’ve got my attention.', 'All right, laptop’s down.', 'That sounds ominous.'],
    },
    {
      when: 'core',
      text: ['Say your piece, then. It can hardly get worse.', 'Go ahead. I’m still here, aren’t I.'],
    },
  ],
  refusal: [
    { when: '!core', text: 'That’s a no, and I don’t even know the subject.' },
    {
      when: 'core !yielded',
      text: [
        'A flat no. You’re good at those today.',
        'You’re not shifting an inch.',
        'No, then. Just like that.',
        'I can hear that you mean it. I don’t have to like it.',
      ],
    },
    { when: 'yielded', text: ['Understood. I’m not pushing any more.', 'No it is. I can work round that.'] },
    { when: 'concluded', text: 'I know. That’s settled.' },
  ],
  consequence: [
    'I can work out the consequences, thanks.',
    'Yes, I see where it leads otherwise.',
    'You needn’t spell out the alternative.',
  ],
  redirect: [
    'Fine. Finish your point.',
    'Go on, I’ll hold my tongue for ten seconds.',
    'All right, back to it.',
  ],
  request: [
    { when: '!core', text: 'Tell me what’s happened before you ask me for things.' },
    {
      when: 'core !yielded',
      text: [
        'You’re asking a lot of someone you’ve just flattened.',
        'I’m not taking on actions yet. I’m still taking it in.',
      ],
    },
    { when: 'yielded', text: ['I can do that. For the team’s sake.', 'All right, leave that with me.'] },
    { when: 'concluded', text: 'Add it to the list. It’ll get done.' },
  ],
  advice: [
    {
      when: '!yielded',
      text: [
        'Probably sensible. I’m not in the market for sensible yet.',
        'I’ll think about that when my ears stop ringing.',
      ],
    },
    { when: 'yielded', text: ['That’s fair advice. I’ll try it.', 'Maybe so. I’ll chew on it tonight.'] },
  ],
  offer: [
    { when: '!core', text: 'You’re offering me things, so I must have lost something.' },
    {
      when: 'core !yielded',
      text: [
        'It’s not my project back. But I won’t turn it down.',
        'I’ll believe that when it happens. Noted, though.',
      ],
    },
    { when: 'yielded', text: ['I’d appreciate that, actually.', 'Yes, do. Every bit helps.'] },
  ],
  nextStep: [
    { when: '!core', text: 'You’re making plans, and I’m still missing the headline.' },
    {
      when: 'core !yielded',
      text: [
        'You’re on to logistics already. I’ll turn up, but I’m not done.',
        'Put it in the calendar. I’m still catching up with the first bit.',
      ],
    },
    { when: 'yielded', text: ['I can build tomorrow round that.', 'Fine by me. Send the invite.'] },
    { when: 'concluded', text: 'Yes. I’ll be there, with a better face on.' },
  ],
  hedge: [
    'That’s so woolly I could knit with it.',
    'You’re mumbling round something.',
    'Maybe, sort of, possibly. I’d never accept that in a status update.',
    'Vague is worse than bad, you know.',
  ],
  retreat: [
    'No, you don’t get to back out of the room now.',
    'Don’t make me look after your feelings as well.',
    'You’ve started, so have the nerve to finish.',
  ],
  blameShift: [
    {
      emotion: 'angry',
      text: [
        'Don’t point upstairs. You’re the one in front of me.',
        'It’s always someone on another floor.',
        'I don’t report to ‘them’. I report to you.',
      ],
    },
  ],
  agreement: [
    { when: '!core', text: 'Right. So we agree on something.' },
    {
      when: 'core !yielded',
      text: [
        'Well, at least you’re not arguing.',
        'Agreeing with me is very disarming. Stop it.',
        'Good. I’m not imagining it, then.',
      ],
    },
    { when: 'yielded', text: ['Good. That’s one thing straight.', 'Nice to agree on something today.'] },
    { when: 'concluded', text: ['That’s us agreed, then.', 'Good. Tomorrow.'] },
  ],
  backchannel: [
    { when: '!core', text: ['You’re stalling.', 'Still waiting, here.'] },
    {
      when: 'core !yielded',
      text: [
        'That’s all you’ve got. A noise.',
        'Don’t just nod at me.',
        'I’m going to need more than that from you.',
      ],
    },
    { when: 'afterDisclosure', text: 'Yes. So that’s what I’m walking into tomorrow.' },
    { when: 'yielded', text: ['Yeah. What a day.', '[She nods, slowly.]'] },
    { when: 'concluded', text: '[She tucks the laptop under her arm.] Tomorrow, then.' },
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
        'Oh no. You don’t drop that on me and leave.',
        'We are not finished. I’ve barely started.',
        'Nine months gets more than five minutes. Sit down.',
        'Walk out now and nothing’s settled, you know that.',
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
      when: 'yielded',
      text: ['Go on, then. I need some air before I see them.', 'Right. I’ll see you tomorrow, God help us.'],
    },
    {
      when: 'concluded',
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
      ],
    },
    {
      when: 'offended',
      text: [
        'Good. I’ve had quite enough of you for one day.',
        '[She leaves without a word, and the door bangs.]',
      ],
    },
  ],
  topicWord: [
    {
      when: 'core word:billing',
      text: [
        'Billing. I’m going to flinch at that word for a year.',
        'Everything comes back to billing today.',
      ],
    },
    {
      when: 'core word:team',
      text: [
        'That team would have walked through walls for this.',
        'Four good people. I keep coming back to that.',
      ],
    },
    {
      when: 'core word:project',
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
      when: 'core word:money',
      text: [
        'It always ends up being about money.',
        'We were under budget, you know. For what that’s worth.',
      ],
    },
    {
      when: 'core word:sacrifice',
      text: ['All that time. I can’t stop adding it up.', 'I’d like just one of those Sundays back.'],
    },
    {
      when: 'core word:authority',
      text: [
        'Not one of them upstairs ever opened the app.',
        'I’ve got some words for leadership. I’ll keep them in.',
      ],
    },
    {
      when: 'disclosed word:pair',
      text: ['Those two deserved better from all of us.', 'Omar and Beth. I can’t get past them.'],
    },
    {
      when: 'core word:role',
      text: ['Roles are easy to shuffle on a spreadsheet.', 'People chose this work. That’s what gets lost.'],
    },
    {
      when: 'core word:telling',
      text: ['However it’s said, it’ll land like a brick.', 'There’s no good wording for this.'],
    },
    {
      when: 'core word:anger',
      text: ['I run hot. You knew that when you gave me the job.', 'There’s plenty of temper to go round.'],
    },
  ],
  fallback: [
    '[She folds her arms.] I’m listening. Just about.',
    'I don’t know what to do with that.',
    '[Her jaw works.] If you say so.',
    'That may be. My head’s somewhere else.',
    'Hm. I’ll come back to that when I can think.',
    '[She looks at you for a long moment.]',
    'I’m trying to work out where you’re going with this.',
    'Noted, for whatever that’s worth today.',
    '[She drums her fingers on the laptop.] Right.',
    'You may have a point. I’m in no state to judge.',
    'That doesn’t get me very far.',
    'I heard it. I’m not sure it helps.',
    '[A short breath through the nose.] Well.',
    'Park that a second.',
    'I’ll take your word for it, for now.',
    'It looks different from my desk.',
    '[She pushes her hair back.] Fine. Whatever that means for us.',
    'Maybe. I’ve got louder things on my mind.',
    'I’m not going to argue that one.',
    '[She frowns at the table.] Go on.',
  ],
};
