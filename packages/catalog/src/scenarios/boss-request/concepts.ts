export const concepts: Record<string, string> = {
  dashboard:
    'dashboard, dash, dash board, sales tool, reporting tool, new project, new request, full build, sales thing',
  migration:
    'migration, migrate, cutover, cut over, data move, go live, switchover, old system, new system, current project',
  team: 'team, engineer, developer, dev, staff, crew, squad, my people, my guys, the guys, my lot, folks, all 5, 5 people, everyone, everybody',
  committed: `fully committed, fully booked, fully allocated, fully loaded, flat out, maxed, tied up, spoken for, at capacity, full capacity,
    swamped, slammed, snowed under, stretched thin, occupied, heads down, overloaded, chockers, buried`,
  capacity: 'capacity, bandwidth, slack, headroom, spare time, availability, buffer, manpower, free day',
  overtime: `weekend, saturday, sunday, overtime, extra hours, more hours, longer hours, evening, late night, all nighter, bank holiday,
    midnight oil, crunch, days off`,
  exhaustion: `exhausted, tired, burn out, burnout, burnt out, burned out, shattered, knackered, worn out, drained, fried, fumes,
    breaking point, wiped out, frazzled, on their knees, resign`,
  delay:
    'slip, late, delay, postpone, push back, slide, miss, overrun, defer, on hold, pause, stall, behind schedule, fall behind',
  damage:
    'corrupt, mistake, error, bug, botch, break, outage, data loss, lose data, badly, half finished, half baked, sloppy, disaster, fail, blow up',
  plumbing:
    'plumbing, data feed, data model, schema, cleaning, integration, back end, backend, etl, permissions, underneath',
  contractor:
    'contractor, freelancer, consultant, agency, temp, outsider, vendor, outsource, new hire, new person, outside help, external',
  otherTeam:
    'finance, another team, other team, sales ops, analytics, bi team, someone else, somebody else, revops, accounts',
  smaller: `smaller, basic version, simple version, light version, rough version, lightweight, stripped down, cut down, scaled down, slimmed down,
    pared back, mvp, prototype, stopgap, interim, snapshot, export, extract, spreadsheet, excel, 1 pager, 1 page, simple report, manual report, mock up,
    slides, summary, printout, simple page, sheet, csv, halfway, tide you over, little version, small version, quick report, basic report`,
  extras:
    'filter, region, regional, trend, breakdown, drill down, extras, add on, forecast, bells and whistles',
  numbers:
    '3 number, the number, those number, these number, these figure, key number, few number, your number, 3 figure, the figure, those figure, headline figure, metric, kpi, revenue, pipeline, churn, totals',
  figures: 'figure, numbers, headline, top line, stats',
  difficulty:
    'tight, tricky, stretch, squeeze, big ask, ambitious, challenging, struggle, tall order, pushing it, touch and go, difficult',
  deferral:
    'get back to you, come back to you, let you know, have a think, think about it, have to check, need to check, sleep on it, sound them out',
  abuse: `clueless, stupidity, idiotic, insane, absurd, ridiculous, a joke, out of your mind, out of touch, are you deaf, even you, what part of,
    no clue, sick of, screw up, incompetence, if you ever, if you had ever, keep up, for once, thick skull, bothered to, delusional,
    faintest idea, foggiest, first clue, parasite, sucker, bully, steamroll, like a wall, to a wall, fed up with you, done covering, your mess`,
  hedgedRefusal:
    'no i guess, no i think, guess not, closer to no, probably no, probably not, rather not, afraid not, towards no, toward no',
  departure:
    'out of here, i am out, i am off, i am leaving, walking out, walking away, we are done, done here',
  replacement: 'instead, in place of, rather than',
  affirmation: 'yes, think so, suppose so, guess so, afraid so, pretty much, basically, more or less',
  estimate: '3 week, 15 day, 15 working day, estimate',
  board: 'board, boardroom, chair, chairman, chairwoman, directors, investor, shareholder, trustee, non exec',
  chief: 'ceo, chief executive, ingrid, your boss, managing director, upstairs',
  monthEnd: 'end of the month, end of month, month end, thirtieth, 30th, eom',
  later: `after the migration, after migration, after cutover, after the cutover, after go live, post migration, once the migration,
    next month, next quarter, afterwards, phase 2, following month`,
  weekday:
    'monday, tuesday, wednesday, thursday, friday, tomorrow, this week, next week, end of the week, twentieth',
  calendarDay: `twentieth, twenty first, twenty second, twenty third, twenty fourth, twenty fifth, twenty sixth, twenty seventh,
    twenty eighth, twenty ninth, this week, end of day, close of play, eod`,
};
