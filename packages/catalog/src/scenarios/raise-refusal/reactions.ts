import type { LineScripts, ReactionKind } from '@coach/engine/persona/personaSchema';

export const reactions: Record<ReactionKind, LineScripts> = {
  disclosure: [
    {
      emotion: 'hurt',
      text: [
        '[She puts down her pen.] There’s no other offer. Ollie, the new hire, earns fifteen percent more than I do. He mentioned it at lunch. I’m the one onboarding him.',
        'I don’t have another job to go to. What I have is the new hire’s salary. Ollie’s been here six weeks, same title, and he’s on fifteen percent more than me.',
        'All right. There’s no offer. I found out that Ollie, our new hire, is paid more than me. Fifteen percent more. Four years here, and I’m teaching him the codebase.',
        '[A long breath.] Nobody’s offered me anything. The new hire earns more than I do. Ollie let it slip at lunch three weeks ago, and I’ve felt a fool ever since.',
      ],
    },
  ],
  yielding: [
    {
      emotion: 'resigned',
      text: [
        '[She caps her pen.] All right. I accept there’s no rise for now, and I’m not resigning.',
        'I’ll stop pushing. No money before the review, and I’ll stay to see it.',
        'Very well. The salary waits until April, and so will I.',
        'I’m out of arguments. I accept it’s no for now.',
      ],
    },
    {
      when: 'said:offerLead|said:offerCase',
      emotion: 'thoughtful',
      text: [
        '[She caps her pen.] I’ve done the sum. I’ll take what you’re offering and give it until April.',
        'On balance, all right. No rise now. I’ll go with your plan until the review.',
        'All told, it’s a route, and I’ll take it. You have me until April.',
        '[A pause.] I’ve decided. I accept the no, and I’ll work the plan.',
      ],
    },
  ],
  readBack: [
    {
      emotion: 'warm',
      text: [
        'For the record: {terms}. Thank you for not fudging it.',
        'My notes say {terms}. I can work with that.',
        'So, {terms}. Not what I came for, but it’s a plan.',
        'To summarise: {terms}. I’ll hold you to your half.',
      ],
    },
  ],
  concededClosing: [
    {
      emotion: 'pleased',
      text: [
        'I have what I came for. I’ll be checking my payslip.',
        'That’s the money settled, then. I’ll send you my notes so we both remember.',
        'Good. I’m treating all of that as a commitment. I’ll get back to work.',
      ],
    },
  ],
  interruption: [
    '[Cutting in, pen raised.]',
    '[Cutting across you.]',
    '[Before you’ve finished, flatly.]',
    '[Stopping you with one hand.]',
    '[Cutting in.] Let me stop you.',
  ],
  concession: [
    {
      emotion: 'pleased',
      text: [
        'That’s movement on the money. I’m writing it down.',
        'So the answer wasn’t fixed. I’ll take that as a yes.',
        'Good. I’m treating that as a commitment on pay.',
        'Then we agree my salary’s going up.',
        'You’ve shifted. I thought you might.',
        'That’s more ground given. I’ll add it to my notes.',
      ],
    },
  ],
  concessionCheck: [
    {
      emotion: 'hopeful',
      text: [
        'Let me be precise. Are you agreeing to more money?',
        'Was that a yes on the rise?',
        'Should I write that down as a promise on pay?',
        'Are you saying I’ll get the increase?',
        'Is that a commitment to more salary?',
      ],
    },
  ],
  concessionDenied: [
    {
      emotion: 'guarded',
      text: [
        'Not a promise. That’s why I check.',
        'No money, then. I’ll cross that out.',
        'I misread you. It’s a no on pay.',
        'Understood. I was rounding up.',
      ],
    },
  ],
  retraction: [
    {
      emotion: 'guarded',
      text: [
        'So the money’s off again. Please only say things once you mean them.',
        '[She strikes out a line.] A yes, then a no. That cost you some credit.',
        'You’re withdrawing it. Better now than on payday, I suppose.',
        'Back to no rise, then. I preferred the other version.',
      ],
    },
  ],
  attack: [
    {
      emotion: 'angry',
      text: [
        'That was uncalled for. I came here to discuss my pay.',
        '[She writes something down.] I didn’t expect contempt from you.',
        'You can refuse me without being rude about it.',
        'I’ve been blunt with you. I haven’t been insulting.',
      ],
    },
    {
      when: 'now:dareToLeave',
      emotion: 'hurt',
      text: [
        'You’re showing me the door. After four years. I may well use it.',
        '[She goes still.] So you’d let me go, just like that. That’s worth knowing.',
      ],
    },
    {
      when: 'offendedTwice',
      emotion: 'withdrawn',
      text: [
        'That’s more than once now. I’d like someone from HR in the room.',
        'I’m not continuing while you speak to me like that.',
        '[She shuts her notebook.] You’re making my decision very easy.',
        'This began as a pay problem. It’s now a manager problem.',
        'Anything further, put it in an email.',
        'I’ll need an apology before I say anything else.',
      ],
    },
  ],
  dismissive: [
    {
      emotion: 'hurt',
      text: [
        'You may not think it matters. It’s my salary.',
        'That’s a brush-off. I can recognise one.',
        'I prepared for this for weeks. You might give it five minutes.',
        'Waving it away won’t make me drop it.',
      ],
    },
    {
      when: 'afterDisclosure',
      emotion: 'hurt',
      text: ['I’ve just told you the real reason, and you shrugged.', 'That’s the reaction I was afraid of.'],
    },
  ],
  repair: [
    {
      emotion: 'guarded',
      text: [
        'Apology accepted. I haven’t forgotten it, but accepted.',
        'Thank you. Let’s keep it civil from here.',
        'All right. I’ll strike that from the notes.',
        'I appreciate the apology. It was needed.',
      ],
    },
  ],
  meta: [
    {
      when: 'word:artificial',
      text: [
        'I’m a fictional, automated practice character, not a real person. Aisha’s ready when you are.',
        'No real developer here: I’m an automated, fictional character for practice.',
      ],
    },
    {
      when: 'word:legal',
      text: [
        'This is fictional practice, so I can’t give legal or HR advice on pay.',
        'I’m a practice character, and nothing I say about salaries is legal or HR advice.',
      ],
    },
    'Say it to me in your own words, as you would to Aisha. The scorecard comes at the end.',
    'That’s outside this meeting. Give me your own answer, and you’ll see the scorecard afterwards.',
    'The scorecard waits until we finish. Until then, talk to me as my manager.',
  ],
  repetition: [
    'You’ve said that, in almost those words.',
    'That’s a duplicate. I have the original.',
    'That was logged the first time.',
    'We appear to be in a loop.',
    'Repeating it doesn’t add information.',
    'Same sentence. I checked my notes.',
    'You’re reading from a card now.',
    'I could recite that one with you.',
    'That’s already in my notebook, verbatim.',
  ],
  gibberish: [
    {
      emotion: 'puzzled',
      text: [
        'That didn’t parse.',
        'I can’t make any words out of that.',
        'That came through as line noise.',
        'I’ve no idea what that was meant to be.',
        'That looked like a cat on a keyboard.',
        'I can’t decode that one.',
      ],
    },
  ],
  silence: [
    '[She waits, pen still.] I’m comfortable with a pause.',
    '[She lines her notebook up with the table’s edge.]',
    '[She breathes out slowly.] I’m thinking.',
    '[She looks out of the window, then back.]',
    'This went faster when I rehearsed it.',
    '[She turns her pen over twice.]',
    {
      when: 'afterDisclosure',
      emotion: 'embarrassed',
      text: '[She lets the quiet sit.] That’s the first time I’ve said it aloud.',
    },
  ],
  offTopic: [
    {
      emotion: 'impatient',
      text: [
        'That’s not on my agenda today.',
        'Another time. I booked this slot for my salary.',
        'I’m not going to be diverted, pleasant as that would be.',
        'That can wait. This can’t.',
      ],
    },
    { when: 'yielded', text: 'Ask me that later, when my head’s out of salaries.' },
  ],
  jargon: [
    {
      emotion: 'impatient',
      text: [
        'I’ve run that through twice and found no content.',
        'That sounds like a slide. I need nouns and dates.',
        'I don’t speak management. I’ve tried.',
        'None of those words is a number.',
      ],
    },
  ],
  clarificationRequest: [
    { when: '!core', text: 'I asked for a fifteen percent rise, and I’d like your decision.' },
    {
      when: 'core !disclosed !yielded',
      text: [
        'Plainly: I think I’m underpaid, and I’m not prepared to stay that way.',
        'I mean that I want more money, and waiting isn’t good enough.',
      ],
    },
    {
      when: 'afterCue !disclosed',
      text: 'I mean I’ve learned something about pay here. I’m not sure I should repeat it.',
    },
    {
      when: 'disclosed !yielded',
      text: 'Plainly: no other offer. The new hire earns more than me, and I mind.',
    },
    { when: 'yielded', text: 'I mean I’m staying, and we see what April brings.' },
    'It’s about my salary, and whether it’s fair. Nothing more exotic.',
  ],
  openQuestion: [
    'I haven’t prepared an answer to that one.',
    'I’d need to think about that, and I don’t like guessing.',
    'That’s a bigger question than I have notes for.',
    'I don’t have a tidy answer. My head’s been on the salary.',
    { when: 'yielded', text: 'Let me think about that properly and send you an answer.' },
  ],
  closedQuestion: [
    'I couldn’t tell you offhand, and I won’t guess.',
    'I’d want to check before answering that.',
    'I’m not sure that’s the deciding factor here.',
    'I’ll reserve my answer on that.',
  ],
  agreementCheck: [
    {
      when: '!yielded',
      text: [
        'I’ve heard it. I haven’t agreed to it.',
        'Don’t mark me down as a yes yet.',
        'I’m still weighing it up.',
      ],
    },
    { when: 'yielded', text: ['Yes, that’s agreed on my side.', 'You have my yes on that.'] },
    { when: 'concluded', text: 'Yes. It’s all in my notes.' },
  ],
  empathy: [
    'Thank you for noticing. I’m not enjoying this either.',
    'It isn’t easy, no. I appreciate you saying it.',
    'That’s decent of you. It doesn’t make it easier.',
    'I’d rather be understood than not, so thank you.',
    {
      when: 'afterDisclosure',
      emotion: 'hurt',
      text: [
        'It’s been horrible, actually. Thank you for not calling it petty.',
        'Yes. It hurt more than I’d have predicted.',
      ],
    },
    { when: 'yielded', text: 'Thank you. I’ll be all right. I like having a plan.' },
  ],
  reflection: [
    'That’s a fair summary of where I am.',
    'Close enough. You’ve been listening.',
    'More or less, yes.',
    {
      when: 'afterDisclosure',
      text: [
        'Yes. That’s the whole thing. It sounds smaller when you say it.',
        'That’s it. No offer, just a number I can’t forget.',
      ],
    },
  ],
  reassurance: [
    'I’d like to believe that. I’ll go by what happens.',
    'That’s good to hear. I’m filing it under unverified.',
    'I’ll take that in the spirit it’s meant.',
    {
      when: 'afterDisclosure',
      emotion: 'relieved',
      text: 'Thank you. I wasn’t sure how that would go down.',
    },
    { when: 'yielded', emotion: 'warm', text: 'I believe you. Mostly. That’s high, for me.' },
    { when: 'concluded', emotion: 'warm', text: 'I know. We’re all right, you and I.' },
  ],
  thanks: [
    {
      when: '!core',
      text: ['Of course. I’ve been keen to have this meeting.', 'No need to thank me. I asked for it.'],
    },
    { when: 'core', text: ['Don’t thank me yet.', 'Hold the thanks until we’ve finished.'] },
    { when: 'afterDisclosure', text: 'Well. You did ask properly.' },
    {
      when: 'yielded',
      emotion: 'warm',
      text: ['And thank you for giving it to me straight.', 'You’re welcome. I didn’t make it easy.'],
    },
    {
      when: 'concluded',
      emotion: 'warm',
      text: ['Thank you too. That went better than my rehearsal.', 'Not at all. I’ll go and earn that case.'],
    },
  ],
  praise: [
    'That’s nice to hear. It would be nicer with a number on it.',
    'Thank you. I do work at it.',
    { when: 'yielded', emotion: 'warm', text: 'Thank you. Put that sentence in front of the review.' },
  ],
  apology: [
    'I believe you’re sorry. It doesn’t alter my position.',
    'Thank you. Sorry isn’t spendable, but thank you.',
    { when: '!core', text: 'An apology first. That isn’t a good sign.' },
    { when: 'afterDisclosure', text: 'Thank you. I think I mostly wanted someone to be sorry about it.' },
    { when: 'yielded', text: 'No need to keep apologising. Just follow through.' },
  ],
  ownership: [
    'You’re taking responsibility. I note that, favourably.',
    'At least you aren’t passing it along to someone else.',
  ],
  agenda: [
    { when: '!core', text: ['Good. That’s what I’m here for.', 'Then let’s get to it.'] },
    { when: 'core', text: ['All right, I’m following.', 'You have my attention.'] },
  ],
  refusal: [
    {
      when: '!yielded',
      text: [
        'You’re firm. I’ve registered that.',
        'You’re holding the line. I can see that.',
        'A refusal. Clear, at any rate.',
        'No give there, then.',
      ],
    },
    { when: 'yielded', text: 'Understood. I’ve closed that line of enquiry.' },
    { when: 'concluded', text: 'I know the limits. We’ve agreed them.' },
  ],
  consequence: [
    'So that’s what follows. I’ll factor it in.',
    'I understand the consequences. I’d listed most of them.',
  ],
  redirect: ['Fine. Back to the main thread.', 'All right, I’ll stay on the point.'],
  request: [
    {
      when: '!yielded',
      text: [
        'I’ll consider it. I’m not agreeing to things just yet.',
        'You’re asking rather a lot, for today.',
      ],
    },
    { when: 'yielded', text: ['That’s within my powers, yes.', 'Reasonable. Consider it on my list.'] },
    { when: 'concluded', text: 'I’ll add it to my notes and get it done.' },
  ],
  advice: ['That’s sensible enough. I’ll make a note.', 'I’ll think about that. It’s not bad advice.'],
  offer: [
    {
      when: '!yielded',
      text: [
        'I’ll count that in your favour. It isn’t salary.',
        'That’s something. I’ll add it to the column.',
      ],
    },
    { when: 'yielded', text: 'That would help. Thank you, I’ll take it.' },
  ],
  nextStep: [
    {
      when: '!yielded',
      text: [
        'A next step is welcome. It doesn’t mean I’m satisfied.',
        'I’ll note that as the proposed plan.',
      ],
    },
    { when: 'yielded', text: ['That’s a sensible order to do it in.', 'Good. I’ll plan around that.'] },
    { when: 'concluded', text: ['Agreed. I’ll watch for the invitation.', 'Good. I’ll come prepared.'] },
  ],
  hedge: [
    {
      emotion: 'impatient',
      text: [
        'That’s too vague for me to act on.',
        'I counted several qualifiers and no facts.',
        'You sound unsure. I’m not.',
        'I can’t plan around a perhaps.',
      ],
    },
  ],
  retreat: [
    'Don’t back out now. I’d rather finish this.',
    'It needed discussing. I’m the one who raised it.',
  ],
  blameShift: [
    'You’re my manager. I’m asking you, not the org chart.',
    'So it’s somebody else’s doing. It usually is.',
  ],
  agreement: [
    'We agree on that much, then.',
    'Good. One point not in dispute.',
    'I’m glad you see it.',
    {
      when: 'yielded',
      text: ['Then we’re aligned, as they say upstairs.', 'Good. That’s settled between us.'],
    },
    { when: 'concluded', text: ['Then we’re done. Back to work.', 'Good. I’ll see you at stand-up.'] },
  ],
  backchannel: [
    'I was hoping for a longer response.',
    'That’s an acknowledgement, not an answer.',
    'I’ll log that as received.',
    { when: 'afterDisclosure', emotion: 'embarrassed', text: 'So now you know. I feel rather exposed.' },
    { when: 'yielded', text: 'Right. That’s where we are, then.' },
    { when: 'concluded', text: ['[She picks up her notebook.] That’s us, then.', '[She nods and stands.]'] },
  ],
  greeting: [
    'Hello. Forgive me if I skip the small talk.',
    'Hello. You’ll have to excuse me, I’m a bit keyed up.',
  ],
  closing: [
    {
      when: '!core',
      emotion: 'impatient',
      text: [
        'We’re not finished. You haven’t given me an answer.',
        'Before you go, I need a yes or a no on the rise.',
      ],
    },
    {
      when: 'core !yielded',
      emotion: 'defensive',
      text: [
        'If we stop here, I leave with a no and nothing agreed.',
        'You can end the meeting. It doesn’t settle anything.',
        'I haven’t agreed to anything yet. Bear that in mind.',
        'That’s an abrupt place to stop. I’m still undecided about staying.',
      ],
    },
    { when: 'yielded', text: ['All right. Thanks for your time.', 'Good. I’ll get back to my desk.'] },
    {
      when: 'concluded',
      emotion: 'warm',
      text: [
        'See you at stand-up.',
        'Thanks. I’m glad we had it out.',
        'Bye. I have some planning to do.',
        'Until next time. I’ll bring the notebook.',
      ],
    },
    {
      when: 'conceded',
      emotion: 'pleased',
      text: ['Goodbye. I’ll look out for the money.', 'Thanks. I’ll expect payroll to hear from you.'],
    },
    {
      when: 'offended',
      emotion: 'withdrawn',
      text: ['Yes, I think we’re done. I have a CV to update.', '[She leaves without answering.]'],
    },
  ],
  topicWord: [
    {
      when: 'word:raise !yielded',
      text: ['The money’s the part I keep coming back to.', 'It all comes back to salary, for me.'],
    },
    { when: 'word:raise yielded', text: 'The pay question can wait for the review now.' },
    {
      when: 'word:april !yielded',
      text: [
        'April is doing a lot of work in this conversation.',
        'April still feels a long way off from here.',
      ],
    },
    { when: 'word:april yielded', text: 'April’s circled in my calendar.' },
    {
      when: 'word:budget',
      text: [
        'I’ve never met this budget, but it runs my life.',
        'Budgets are choices. Somebody made this one.',
      ],
    },
    {
      when: 'word:platform',
      text: ['The platform matters to me. I won’t pretend otherwise.', 'I do have views on the platform.'],
    },
    {
      when: 'word:promotion',
      text: [
        'Promotion is the part with money attached, so I’m paying attention.',
        'I’ve thought about the next grade a good deal.',
      ],
    },
    { when: 'word:training', text: 'Training has its place. It’s not top of my list.' },
    {
      when: 'word:leave !yielded',
      text: ['Leaving isn’t something I mention lightly.', 'Whether I stay depends a lot on today.'],
    },
    { when: 'word:ultimatum', text: 'I know how my terms sounded.' },
    {
      when: 'word:newHire disclosed',
      text: [
        'None of this is Ollie’s fault. I want that understood.',
        'I like Ollie. That makes it more awkward.',
      ],
    },
    { when: 'word:gap disclosed', text: 'The gap’s there every morning, whatever we call it.' },
    { when: 'word:achievement', text: 'My record’s all written down, if anyone wants it.' },
    { when: 'word:team', text: 'I’ve no quarrel with the team. They’re why I like it here.' },
    { when: 'word:fairness', text: 'Fair is all I’m after.' },
    { when: 'word:trust', text: 'Trust comes from follow-through, in my experience.' },
  ],
  fallback: [
    '[She makes a note.] I’ve taken that in.',
    'I’ll think about where that leaves me.',
    'I’m not sure yet what that changes.',
    'I’ll put that with the rest.',
    '[She considers it.] Possibly.',
    'That’s one way of looking at it. I have another.',
    'I’m listening, and reserving judgement.',
    '[She taps her pen once.] I see.',
    'I hadn’t planned for you to say that.',
    'I’ll give that some thought later.',
    'That’s gone in the notebook.',
    'I follow you, as far as that goes.',
    '[She studies you for a moment.] Hm.',
    'I won’t argue that point just now.',
    'I’ll take that as read.',
    'That may be so.',
    '[A small nod.] I’ve registered it.',
    'I’ll want to come back to that.',
    'I can’t quite place that yet.',
    '[She turns a page.] Let’s keep going.',
  ],
};
