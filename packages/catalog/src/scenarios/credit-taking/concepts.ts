export const concepts: Record<string, string> = {
  work: 'analysis, churn, my work, the work, model, research, study, findings, numbers, data, query, cohort, report, results, figures, insights',
  deck: 'slide, deck, title page, cover, front page, powerpoint, file, footer, author line, byline, template',
  claim:
    'present, claim, call it, called, pass off, passed it off, make out, introduce, describe, pitch, took credit, took the credit, steal, stole, nick, pinch',
  removal:
    'remove, delete, off, strip, erase, wipe, scrub, gone, missing, vanish, disappear, cut, replace, swap, nowhere, left out, omit, absent',
  build:
    'build, built, wrote, create, produce, prepare, ran, pull, put together, spent, crunch, clean, i did, i made',
  mishear:
    'mishear, misheard, misremember, misunderstood, mistaken, imagining, imagined, misread, be wrong, got it wrong, am wrong, was wrong about, wrong end of the stick, remembering it wrong, muddled, mixed up',
  proof:
    'recording, recorded, version history, edit history, file history, revision history, log, timestamp, screenshot, proof, evidence, transcript, metadata, witness, side by side, original file, audit trail, receipts',
  leaders:
    'leadership, director, exec, executive, leaders, cfo, ceo, senior team, slt, upstairs, board, bosses, senior management, vp, attendees',
  manager: 'fiona, your manager, your boss, your line manager, your supervisor',
  send: 'send, email, mail, write to, message, reply all, drop a note, drop them, inform, notify, circulate',
  correction:
    'correction, correct it, correct this, corrected, correct the record, record straight, clarify, put it right, put this right, make it right, make this right, rectify',
  thisWeek:
    'today, tomorrow, tonight, wednesday, thursday, friday, this week, end of the week, end of week, end of day, end of the day, eod, eow, cob, close of play, this afternoon, noon, lunchtime, straight away, asap, the weekend, 24 hours, 48 hours',
  sendDay:
    'today, tomorrow, tonight, wednesday, thursday, friday, end of the week, end of week, end of day, end of the day, this afternoon',
  timeQuestion: 'when, what day, which day, how soon, what time',
  departure:
    'out of here, i am out, i am off, i am leaving, walking out, walking away, we are done, done here',
  sameDay: 'today, tonight, this afternoon',
  authorName: 'my name, your name, the name',
  informing:
    'tell them, tell leadership, let them know, them to know, they knew, set them straight, let people know, be told, hear from you',
  acceptance:
    'all right then, alright then, okay then, go on then, sounds nice, sounds fine, sounds fair, that works, live with that, would be nice, would be okay, would be fine, would be enough, would be lovely, seems fair, i expect so, makes sense',
  monday: 'monday, next week, next month, a month',
  carbonCopy: 'cc, ccd, copy me, in copy, on copy, me copied, be copied, loop me',
  nameCalling:
    'snake, rat, thief, liar, fraud, weasel, prick, coward, parasite, idiot, bastard, arsehole, asshole, wanker, crook, hypocrite, scumbag, leech, clown, creep, moron, backstabber, jerk',
  postponement:
    'next time, next week, next month, next quarter, next meeting, later, whenever, eventually, sometime, no rush, no hurry, after your review',
  future: 'in future, in the future, from now on, going forward, moving forward, from here on, henceforth',
  teamwork:
    'team effort, joint work, joint effort, teamwork, group effort, shared work, collaboration, group project, team work',
  recognition:
    'credit, recognition, attribution, acknowledgement, authorship, mention, shout out, kudos, praise, glory',
  visibility:
    'visible, visibility, noticed, be seen, get seen, get you seen, profile, exposure, spotlight, stand out, airtime, limelight, showcase, shine',
  career: 'review, promotion, career, reputation, appraisal, bonus, rating, standing, prospects, pay rise',
  hurtFeeling:
    'hurt, upset, angry, furious, gutted, erased, betrayed, blindsided, humiliated, disrespected, annoyed, frustrated, disappointed, undermined, let down, fuming, cheated',
  accident:
    'accident, glitch, slip, oversight, deliberate, on purpose, intentional, intent, intention, figure of speech',
  honesty:
    'honest, honesty, truth, admit, own up, come clean, straight with me, level with me, candid, confess, deny',
  certainty:
    'sure, certain, positive, definitely, clearly, distinctly, no doubt, exact words, word for word, own ears, own eyes',
  wording: 'draft, wording, phrasing, sentence, 2 lines, short note, factual',
};
