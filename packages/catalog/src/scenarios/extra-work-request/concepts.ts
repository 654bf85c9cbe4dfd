export const concepts: Record<string, string> = {
  report: 'report, quarterly, write up, document, deliverable, task, assignment',
  part: `chart, graph, table, summary, section, part, piece, bit of it, half, portion, chunk, slice, number, figure, export, template,
    formatting, slide, page, draft, outline, smaller version, any of it, none of it, some of it`,
  review:
    'a look, quick look, look over, look at, glance, skim, proofread, review, sanity check, double check, check it, peek, read through, once over, eyeball, cast an eye',
  launch: 'launch, release, go live, ship, rollout, my project, own project, my deadline, own deadline',
  capacity: 'time, capacity, bandwidth, room, hours, headspace, slack, availability, space',
  overload: `busy, flat out, swamped, slammed, snowed under, buried, maxed, overloaded, stretched, drowning, plate, packed, rammed,
    fully booked, too much on, a lot on, at capacity, up to my neck, workload, occupied, hectic`,
  takeOver:
    'do it, do this, do that, do your, do the, take, cover, pick up, handle, write, step in, help, commit, sort it',
  history:
    'twice, 2 times, last time, last quarter, last 2, third time, already covered, already helped, this year, in the past, previous, every quarter, march, june',
  habit:
    'habit, pattern, regular thing, routine, cycle, keep happening, keep doing, keep covering, keep asking, rely, depend on, default, sustainable',
  responsibility:
    'yours, your responsibility, your job, is your report, still your report, your name, belong, stay with you, assigned to you, you own, yourself, on your own',
  tool: 'tool, software, system, platform, dashboard, program, application',
  learning:
    'learn, train, training, teach, taught, lesson, course, coach, show you, walk you through, walkthrough, get the hang, know how, onboarding',
  resource:
    'tutorial, guide, notes, cheat sheet, video, documentation, docs, manual, wiki, link, instructions, checklist',
  later: `after launch, after my launch, after the launch, after we ship, once my launch, once the launch, post launch, next month,
    next quarter, week after, in 2 weeks, afterwards, after that, calm down, next time, in future, next one`,
  manager: 'manager, boss, supervisor, team lead, your lead, joanna',
  expert:
    'analytics, data team, analyst, finance, helpdesk, help desk, it support, support team, office hours, trainer, expert, bi team',
  colleague:
    'someone else, somebody else, anyone else, anybody else, who else, another colleague, another person, other people, ask around, ben, intern, teammate',
  extension:
    'extension, extend, more time, extra time, extra days, push back, push it, push the deadline, postpone, move the deadline, deadline move, delay, flexible',
  priority: 'prioritise, reprioritise, priority, drop, block, clear, cancel, free up, make room, reschedule',
  method: 'start, begin, break it, step by step, at a time, copy, reuse, simple, basic, smaller steps',
  reward: 'lunch, dinner, coffee, cake, drink, bribe, treat, pastry, beer',
  exchange: 'swap, trade, exchange, in return, owe, repay, favour, offsite, keep score, debt, quid pro quo',
  flattery:
    'flatter, flattery, compliment, sweet of you, kind of you, nice of you, butter, charm, sweet talk, quicker, faster, better at',
  personalTime:
    'evening, weekend, night, overtime, stay late, work late, after hours, after work, saturday, sunday, family',
  deferral:
    'think about it, sleep on it, get back to you, let you know, see how, see what, let me see, we will see, i will see, ask me again, no promises, i will try, do my best',
  backup:
    'backup, back up, plan b, last resort, fallback, safety net, standby, worst case, come back to me, if you are stuck, if nobody',
  withdrawal:
    'any of it, none of it, any of this, none of this, any part, after all, take it back, take that back, back out',
  denial: 'no, not, never, none, nope, nothing, either, too much, unable, yourself, same answer',
  givingWay: `can not argue, can not really argue, will not kill me, can not hurt, end of the world, not so much, worn me down, twisted my arm, can not say no, can i say no, hardly refuse, i was offering, i meant i will, i said i will, hand it here, hand it over, send it over, give me the`,
  credit: 'credit, my name, mention me, as your own, as yours, praise, glory, passed it off',
  coverNote: 'cover note, covering note, cover letter',
  relationship:
    'friend, friendship, personal, hard feelings, between us, we are good, we are fine, we are okay, working with you, relationship, like you, care about you',
  secrecy:
    'secret, tell anyone, mention it, confidential, private, say a word, lips are sealed, tell a soul, go further',
  courage:
    'guts, courage, brave, honest, honesty, upfront, telling me, admit, opening up, trusting me, sharing',
  normality:
    'shame, ashamed, embarrassed, normal, common, lots of people, loads of people, everyone, plenty of people, fixable, learnable',
  obstacle:
    'stuck, block, blocker, stop you, in the way, hold you back, struggle, trouble, problem, issue, hard, difficult, hardest',
};
