export const concepts: Record<string, string> = {
  withdrawn: `quiet, quieter, withdrawn, distant, distance, disengaged, detached, checked out, pull back, pull away, step back, subdued, reserved,
    switched off, less engaged, less involved, less present, less active, disconnected, in your shell, tuned out`,
  change:
    'change, different, shift, lately, recently, these days, past month, last month, few weeks, any more, no longer, used to',
  engagement:
    'engaged, energy, spark, enthusiasm, enthusiastic, keen, lively, vocal, passionate, motivated, full of ideas, buzz',
  camera: 'camera, video, webcam, cam, black screen, black square',
  review: 'review, design review, crit, critique',
  meeting: 'meeting, standup, stand up, zoom, retro, workshop, session, sync',
  terse:
    '1 word, single word, short answer, short reply, monosyllabic, monosyllable, barely speak, hardly speak, barely say, hardly say',
  output:
    'your work, the work, output, deliverable, deadline, performance, ticket, delivery, quality, productivity',
  team: 'team, colleague, teammate, the others, junior, everyone, everybody, coworker, squad',
  checkout: 'checkout, redesign, payment flow',
  email: 'email, mail, e mail, announcement, bullet, cc, inbox, group message, thread, memo',
  assignment:
    'assign, reassign, assignment, allocate, allocation, staffing, resourcing, hand over, passed over, someone else',
  research: 'research, groundwork, findings, sketch, prototype, 6 months, legwork',
  beforehand:
    'first, beforehand, in advance, in person, face to face, directly, personally, heads up, in the loop, privately, from me',
  upcoming:
    'roadmap, upcoming, next project, lead next, next quarter, pipeline, new project, another project, next opportunity, future project',
  recurring:
    'weekly, regular, regularly, every week, fortnightly, each week, every other week, recurring, once a week',
  home: 'at home, home life, family, something personal, personal life, outside work, outside of work, partner, private life, kids',
  overload:
    'workload, burnout, burnt out, burned out, overloaded, overworked, too much on, too much work, health, unwell',
  leave:
    'time off, day off, days off, week off, take a break, long weekend, off your plate, lighten, annual leave, flexible hours',
  counselling:
    'employee assistance, eap, counsellor, counselling, occupational health, someone neutral, wellbeing service, gp',
  quitting:
    'quit, resign, another job, other jobs, job hunting, of leaving, about leaving, looking elsewhere, want to leave, recruiter',
  trust: 'trust, faith, confidence, rebuild, earn, repair, prove',
  concern: 'care, worry, concern, concerned, wellbeing, welfare, check on',
  secrecy: 'confidential, between us, this room, off the record, safe, repercussion, comeback, against you',
  discipline:
    'trouble, telling off, warning, disciplinary, formal, reprimand, your file, bollocking, criticise, scold',
  apology: 'sorry, apologise, apologize, apology, forgive',
  trivial: 'petty, silly, trivial, daft, small thing, minor',
  error:
    'mistake, fault, mess up, screw up, cock up, botch, blunder, drop the ball, badly, poorly, careless, thoughtless, mishandle',
  recognition: 'credit, recognition, shout out, publicly, contribution',
};
