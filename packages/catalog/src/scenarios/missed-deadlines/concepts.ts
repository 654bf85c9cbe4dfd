export const concepts: Record<string, string> = {
  report: 'report, weekly pack, client pack, deliverable, submission, weekly update, weekly numbers',
  late: `late, overdue, delay, delayed, lateness, slip, slipped, miss, missed, behind schedule, past the deadline, after the deadline,
    past noon, after noon, tardy, overran, overshot`,
  tally:
    '3 times, 3 weeks, 3 of, 3 out of, thrice, 3 reports, 3 late, 3 misses, 3 thursdays, 3 occasions, third time, 3 deadlines',
  noon: 'noon, midday, 12, 12pm, 12:00, thursday lunchtime, thursday lunch',
  warning: `warn, heads up, flag, let me know, tell me, told me, telling me, inform, notify, alert, ping me, message me, text me, call me, ring me,
    shout, yell, speak up, keep me posted, in the loop, drop me a line, raise your hand, intimate me`,
  falseAlarm: 'false alarm, cry wolf, cried wolf',
  client: 'client, customer, the account, their director, their team, account manager',
  complaint: `complain, complaint, unhappy, escalated, annoyed, furious, upset, fed up, frustrated, rang me, called me, emailed me, phoned,
    chasing, displeased, dissatisfied, kicked off, raised it`,
  reputation: `reputation, credibility, unreliable, unprofessional, look bad, contract, renewal, renew, lose faith, lose trust, lose confidence,
    relationship, sloppy, reflect badly, goodwill`,
  trend:
    'pattern, trend, habit, recurring, keep happening, same result, same outcome, bigger picture, always a reason, always something, track record',
  dataSource: `feed, data team, finance, laptop, server, outage, export, upstream, database, pipeline, system, helpdesk, vpn, software,
    source data, technical, tech, glitch, crash, reboot`,
  accuracy:
    'accurate, accuracy, correct, quality, error, thorough, precise, perfect, careful, cut corners, rigour',
  sales:
    'sales, salespeople, salesperson, salesman, rep, brett, account executive, commercial team, business development',
  favour:
    'favour, side job, side request, side work, request, extras, extra work, ad hoc, quick one, odd job, errand, pitch',
  overload: `busy, swamped, stretched, overloaded, a lot on, juggling, plate, workload, snowed under, flat out, slammed, buried, spread thin,
    long hours, long days, pressure, overwhelmed, drowning, hectic`,
  focusTime: `block out, block off, block time, blocking, ring fence, buffer, focus time, start earlier, start it earlier, start sooner, do not disturb,
    internal deadline, head start, protect wednesday, automate, reminder`,
  discipline: `formal, written warning, disciplinary, performance plan, improvement plan, pip, on your record, your review, appraisal,
    consequence, take it further, involve hr`,
  policing:
    'micromanage, micromanaging, micromanagement, check up on, checking up, police, surveillance, hover, over your shoulder, spy, babysit',
  home: 'at home, outside work, outside of work, personal life, family, health, sleeping, burnout, burning out',
  accountability:
    'own, ownership, responsibility, responsible, accountable, accountability, your part, your share, fault, blame, admit, on you',
  extension:
    'friday, end of day, close of play, extension, extra day, more time, leeway, slack, wiggle room, flexible, fortnightly, grace period',
  excuse:
    'excuse, explanation, story, justification, circumstances, context, bad luck, unlucky, coincidence, one off',
  declining:
    'say no, saying no, turn down, turn them down, refuse, decline, push back, boundary, not now, tell them no',
  statedComplaint: 'complain, complaint',
  brett: 'brett',
  deadline: 'deadline',
  luck: 'luck, unlucky, coincidence',
  drink: 'coffee, tea, water, drink, biscuit, cuppa',
  weekend: 'weekend, holiday',
  sacking:
    'fired, fire you, sacked, sack you, replace you, another job, new job, out of a job, lose your job, p45',
  humanResources: 'hr, human resources',
  wednesday: 'wednesday',
  friday: 'friday',
  remote:
    'from home, meeting room, quiet room, another room, book a room, headphones, elsewhere, somewhere else, somewhere quiet',
  automation: 'automate, automation, template, macro',
  remedy:
    'will you do, you will do, going to do, do about, intend, you suggest, you propose, your plan, solution',
  identity: 'who, whom, names, which people, which team, which department, which floor',
  frequency: 'how often, how many, how much, happen a lot',
  missedWarning: `not tell me, not warn, not let me know, not flag, not you tell me, not you warn, not you let me know, not you say,
    not you flag, no warning`,
  abuse: `incompetent, incompetence, pathetic, lazy, laziness, stupid, idiot, clueless, disgrace, clown, monkey, sloppiness,
    crap, garbage, waste of space, an embarrassment`,
  promise: 'commit, commitment, promise, guarantee, your word, without fail, count on, rely on',
};
