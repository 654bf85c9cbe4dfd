export const concepts: Record<string, string> = {
  project: 'rebuild, mobile, project, the app, your app, initiative, rewrite, programme, workstream',
  cancellation: `cancel, cancelled, canceled, cancellation, axe, scrap, kill, canned, binned, discontinue, terminate, shut down,
    pull the plug, sunset, stopping, stopped, halt, is over, is dead, called off, abandon, ditch, chopped, defund, closed by, close down, is ending`,
  billing: 'billing, invoice, invoicing, payment, payments system, charging, overcharge',
  money:
    'money, budget, fund, funding, resource, cash, afford, invest, investment, revenue, spend, pay for, financial',
  team: 'team, the 4, all 4, your people, the others, the group, engineers, developers, devs, crew, squad, the guys, folks, staff',
  pair: 'omar, beth, those 2, the 2, these 2, 2 of them, both of them, them both, 2 people, the pair',
  role: 'role, position, opening, vacancy, opportunity, offer, post, placement, career, transfer',
  sacrifice: `weekend, saturday, sunday, 9 months, late nights, evenings, overtime, long hours, effort, sacrifice, heart, soul, graft,
    dedication, hard work, blood, sweat, energy`,
  anger:
    'angry, anger, furious, fury, livid, mad, fuming, raging, rage, pissed, cross, frustrated, frustration, upset, seething, annoyed',
  revival: `come back, coming back, bring it back, revive, revival, restart, resume, resurrect, pick it up, pick it back up, revisit it,
    reinstate, relaunch, dust it off, comeback, phase 2`,
  pause:
    'pause, paused, on hold, on ice, shelved, parked, postponed, back burner, temporary, suspended, deferred, frozen, time being',
  appeal: `reconsider, appeal, overturn, reverse, reopen it, reopen the decision, go back to leadership, go back to them, escalate,
    fight for it, relitigate, lobby, change their minds, take it upstairs`,
  extension: `6 weeks, 6 more weeks, more weeks, extra weeks, more time, extra time, extension, another month, another sprint,
    side project, smaller version, skeleton crew, off the books, cut down version`,
  redundancy:
    'redundancy, redundant, layoff, laid off, lay off, let go, fired, sacked, job loss, job cuts, out of work, unemployed',
  telling:
    'tell, announce, announcement, break it, break the news, inform, deliver, brief, communicate, explain, share the news, face them',
  jointly: 'together, both of us, jointly, side by side, you and me, you and i, we both, the 2 of us',
  privately:
    'privately, in private, separately, individually, 1 to 1, 1 on 1, aside, before the others, before the rest, personally',
  affirmation:
    'yes, yeah, yep, afraid so, suppose so, guess so, pretty much, more or less, manner of speaking, size of it',
  beforehand: 'first, before, beforehand, ahead of, earlier, in advance',
  afterwards: 'after, afterwards, afterward, later',
  wording:
    'wording, draft, talking points, script, prep, prepare, rehearse, messaging, outline, key points, run through',
  leave:
    'time off, days off, day off, in lieu, comp days, comp time, rest of the day, long weekend, week off, afternoon off, take leave',
  credit:
    'credit, recognition, recognised, celebrate, showcase, appraisal, your review, shout out, all hands, publicly',
  salvage: 'reuse, reusable, salvage, repurpose, recycle, harvest the code, port over',
  guilt:
    'guilt, guilty, responsible, burden, weight, your word, vouch, let them down, owe, conscience, credibility, neck out',
  trust: 'trust, forgive, respect, loyalty, faith, honest, honesty, truth, believe in you, come round',
  consultation:
    'consult, involve, warn, warning, heads up, blindside, left out, loop you in, bring you in, invited, excluded, sooner',
  quality:
    'quality, performance, reflection, verdict, judgement, failure, too slow, execution, delivery, competence',
  endorsement:
    'agreed, backed, voted, signed off, approved, supported, endorsed, my call, my decision, accountable, own it',
  ownVote:
    'i agreed, i also agreed, i backed, i supported, i signed off, i approved, i said yes, my agreement, me included, including me, myself included',
  composure:
    'calm, relax, chill, settle down, cool down, cool off, breathe, emotional, worked up, your voice, your tone, rational, simmer',
  commonplace:
    'all the time, every day, things happen, part of the job, that is life, that is business, normal, routine',
};
