export const concepts: Record<string, string> = {
  interrupt: `interrupt, interruption, cut off, cut in, cut across, cut him off, cut her off, cut them off, cut people off, cut others off,
    cut someone off, cut anyone off, cut everyone off, cut me off, cut the junior off, talk over, speak over, talk across, come in over, jump in, butt in, barge in,
    break in, chime in, dive in, interject, steamroll, bulldoze, shut down, drown out, shout down, hijack, dominate`,
  finish: `finish, complete, get to the end, reach the end, wrap up, hear them out, hear people out, hear him out, hear her out, hear me out,
    have their say, get a word in, your turn, take turns, one at a time, uninterrupted`,
  meeting: 'meeting, planning, standup, stand up, retro, design review, session, discussion, the room',
  incident: 'on tuesday, last tuesday, the other day, this week, planning meeting',
  count: '3 times, thrice, 3 separate, 3 interruption, 3 occasion, 3 different',
  junior:
    'junior, grad, graduate, new starter, new hire, newcomer, intern, new guy, new girl, newest, youngster, presenter, the kid',
  team: 'team, people, colleague, teammate, others, everyone, everybody, folks, engineers, group, coworker',
  proposal: 'proposal, idea, pitch, suggestion, presentation, slide',
  quiet: `quiet, silent, silence, mute, clam up, stop speaking, stop talking, stop contributing, stop sharing, stop participating, withdraw,
    hold back, no longer speak, given up, check out`,
  confidence:
    'confidence, morale, deflated, discouraged, demoralised, intimidated, belittled, mortified, small, tears, flattened',
  migration: 'migration, rollback, roll back, database, schema, cutover, table lock, backup, postgres, index',
  technical: `technical, tech, architecture, deploy, deployment, pipeline, cache, caching, api, latency, load test, scaling, server,
    dashboard, diagram, whiteboard, code, bug, release, staging, graph`,
  risk: 'risk, concern, objection, flaw, danger, red flag, hole, doubt, warning, reservation',
  correctness: 'right, correct, wrong, valid, accurate, merit',
  debate: 'debate, robust, argument, sparring, banter, back and forth, monologue, challenge',
  seniority: 'senior, seniority, experienced, role model, example, set the tone, weight, influence, clout',
  assertive:
    'assertive, louder, shout, toughen, thicker skin, fight, shy, timid, sensitive, introvert, compete',
  duration:
    'minute, second, overrun, run over, run long, save time, efficient, efficiency, faster, slower, quicker',
  exception:
    'exception, exemption, exempt, special case, loophole, carve out, free pass, even if, even when, even then',
  note: 'write down, write it down, write them down, jot, note, notebook, notepad, scribble, sticky, pen, paper',
  signal: 'signal, cue, gesture, nod, code word, nudge, tap, wave, raise a hand, raise your hand, hand up',
  message: 'message me, ping me, dm me, slack me, text me, email me, come to me, tell me privately, the chat',
  slot: 'slot, agenda item, risk round, risk review, risk log, risk register, dedicated time, the floor, parking lot, reserve, set aside',
  postpone:
    'later, afterwards, after this, can wait, park, another time, separately, separate, offline, this afternoon, not now',
  blame:
    'blame, scapegoat, pin on, pin it on, under the bus, carry the can, take the fall, hung out to dry, burn, post mortem',
  history:
    'last project, previous project, old project, last team, old team, previous team, last job, previous job, in the past, last time, history, back then',
  villain:
    'bully, rude, bad person, villain, monster, malicious, nasty, mean person, on purpose, deliberate, unkind',
  discipline:
    'in trouble, disciplinary, formal, on record, your record, your file, written up, your review, performance review, appraisal, escalate',
  chair: 'chair, facilitate, moderate, round robin, go round, ground rule, timebox, timer, step in',
  start: 'start, starting, begin, beginning, kick off, as of, effective',
  hand: 'hand, finger',
  chat: 'chat, channel, thread',
  pause: 'count to, breath, breathe, pause, beat, bite your tongue',
  expense: 'expensive, cost',
  dateOffset: `from today, from tomorrow, week today, week tomorrow, fortnight today, month today,
    week monday, week tuesday, week wednesday, week thursday, week friday`,
  discretion: 'your judgement, your judgment, your discretion, depends, up to you',
  sufficient: 'would be great, would do, will do, probably fine, fine for now, good enough, all i ask',
  guarantee:
    'guarantee, never drop, never get drop, never be drop, never skip, short of time, running late, no matter what, run over, overrun, always, every time, every meeting',
  privacy: 'between us, this room, confidential, private, no further, tell anyone, confidence',
  departure: `we are done, we are finished, i am done, i am leaving, i am off, i am out of here, meeting is over, meeting over, conversation is over, conversation over, get out, goodbye, walking out, discussion is over, we are through`,
  accountability:
    'on me, answer for, my rule, my call, my name, my responsibility, back you, your back, the heat',
  record: 'log, register, on record, minutes show',
  listening: 'listen, hear, pay attention, airtime, voice',
};
