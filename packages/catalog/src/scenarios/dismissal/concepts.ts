export const concepts: Record<string, string> = {
  dismissal: `let you go, letting you go, being let go, fired, fire you, firing you, sacked, sack you, dismissed, dismiss you, dismissal,
    terminate, terminated, termination, part ways, parting ways, lose your job, losing your job, lost your job, out of a job`,
  plan: 'improvement plan, performance plan, the plan, your plan, pip, 90 day, review period, probation',
  target: `target, goal, objective, number, figure, result, quota, kpi, metric, milestone, benchmark, standard, expectation, performance,
    renewal, new business, retention, sales, requirement, criteria`,
  shortfall: 'miss, missed, short, fail, below, unmet, underperform, shortfall, not there, off track',
  moreTime: `more time, extra time, another month, 1 more month, extra month, 30 day, another week, more week, extension, extend,
    another chance, 1 more chance, second chance, 1 last chance, another shot, another go, another quarter, more runway, delay, postpone`,
  alternative: `another role, other role, different role, another position, other position, another team, another department,
    other department, transfer, redeploy, demote, demotion, pay cut, salary cut, lower salary, less money, commission, part time,
    contractor, work for free, junior role, move you`,
  deal: 'hartwell, the deal, that deal, 1 deal, this deal, big deal, that contract, 1 contract, pipeline, prospect, signature',
  money: `pay, paid, salary, wage, money, severance, payout, package, settlement, compensation, income, mortgage, bills, rent, savings,
    finances, financial, debt, livelihood`,
  twoOClock: 'at 2, 2 pm, 2pm, 2 o’clock, 14:00, 2:00, for 2, before 2',
  today: 'today, immediately, right now, this afternoon, end of the day, straight away, right away',
  family: `family, wife, claire, partner, spouse, missus, other half, kid, child, children, daughter, son, ellie, ben, at home,
    loved ones, husband, dad, father, marriage`,
  secrecy:
    'secret, hide, hiding, kept quiet, keep quiet, bottle up, pretend, conceal, in the dark, brave face, come clean, own up',
  service:
    '6 year, your years, those years, service, loyalty, loyal, contribution, dedication, commitment, tenure, track record',
  client: 'client, customer, account, portfolio, buyer',
  team: 'team, colleague, coworker, the others, the office, everyone else, department',
  equipment:
    'laptop, badge, your pass, key, keycard, lanyard, id card, equipment, company phone, work phone, kit, fob',
  endorsement: 'reference, referee, recommendation, recommend you, vouch, testimonial, good word',
  jobHunt: `cv, resume, recruiter, outplacement, job search, job hunt, my network, my contacts, interview, career coach, headhunter,
    introduction, job application`,
  document:
    'paperwork, letter, in writing, form, document, pension, benefits, insurance, health cover, holiday pay, p45, appeal',
  comfort: 'water, tea, coffee, tissue, fresh air, a break, a minute, a moment, privacy, breather, cuppa',
  transport: 'taxi, cab, uber, lift, ride, car, drive, train, bus',
  review:
    'reconsider, rethink, think about it, think it over, sleep on it, look again, another look, reassess, reopen, reverse, overturn',
};
