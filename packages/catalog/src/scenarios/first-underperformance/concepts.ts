export const concepts: Record<string, string> = {
  ticket: 'ticket, case, queue, closure, close rate, volume, output, throughput, backlog, casework',
  bar: 'standard, target, expectation, bar, benchmark, quota, minimum, requirement, par, baseline, kpi, norm',
  targetNumber: 'thirtyish, 24, 25, 26, 27, 28, 30, 32, 35',
  currentCount: '20',
  standardCount: '35',
  reviewMeeting: 'review, reassess, reconvene, check in, catch up, follow up, meet again',
  petPhoto: 'cat, photo, picture',
  jobLoss:
    'fire, fired, managed out, pack your bags, sack, sacked, you are out, you are gone, you are done, out the door, another job, let you go, lose your job, replace you, part ways, your position, your employment',
  reopen:
    'reopen, reopened, reopens, reopening, re open, re opened, come back, bounce, bounce back, write back, opened again',
  promotion:
    'promotion, promote, promoted, senior role, senior position, senior job, for senior, move up, next level, advancement, career',
  training:
    'training, trained, the course, a course, that course, next course, product course, onboarding, induction, refresher, module, workshop, class, bootcamp',
  product: 'product, software, platform, feature, technical, billing, integration, admin console',
  buddy:
    'buddy, shadow, shadowing, mentor, pair you, pair up, partner you, senior agent, someone experienced',
  materials:
    'recording, cheat sheet, guide, documentation, docs, slides, template, macro, knowledge base, manual, video, handbook, checklist',
  customer: 'customer, client, user, caller',
  team: 'team, colleague, teammate, coworker, the others, everyone else, everybody else, peer',
  likeability:
    'liked, likeable, popular, popularity, friendly, friendliness, nice, cheerful, attitude, personality, warmth, charm, positivity, energy',
  data: 'data, figure, report, dashboard, stats, statistics, metric',
  formalStep:
    'formal, pip, improvement plan, performance plan, warning, disciplinary, probation, official, at risk, consequence',
  concealment: 'hide, hiding, bluff, guess, pretend, keep quiet, kept quiet, secret, wing it, cover up',
  period:
    'week, month, fortnight, easter, christmas, january, february, march, april, june, july, august, september, october, november, december, jan, feb, aug, sept, oct, nov, dec',
  affirmation: 'yes',
  negation: 'no, not',
  permission: 'why not, stand in your way, be my guest, by all means, go for it, go on then, go ahead',
  bothMeasures: 'both, equally',
  instruction: 'shown, show you, taught, teach, go on it, attend, attended',
  deferral: 'come back to that, come back to it, come back to the, come back to promotion',
  dateOffset: `from today, from tomorrow, week today, week tomorrow, fortnight today, month today,
    week monday, week tuesday, week wednesday, week thursday, week friday`,
  countsInFavour:
    'counts for a lot, definitely counts, most important thing, matters most, what really matters',
  today: 'today, this afternoon',
  recurrence: 'every, each, weekly',
};
