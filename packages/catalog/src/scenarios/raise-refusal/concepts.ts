export const concepts: Record<string, string> = {
  raise: `a raise, the raise, your raise, any raise, pay raise, rise, increase, increment, hike, uplift, 15, salary, more money, the money,
    your pay, more pay, the pay, pay you more, compensation, comp, wage, cash, remuneration`,
  grant:
    'give, approve, grant, authorise, sign off, offer, get you, can do, can not do, award, fund, afford, agree to, say yes, change, move, adjust',
  budget: 'budget, pot, funds, funding, purse, coffers, allocation, pay pool, salaries, kitty',
  closed:
    'closed, shut, lock, frozen, freeze, spent, allocated, sealed, exhausted, empty, used up, tapped out',
  april: 'april, spring, the review, next review, pay review, next cycle, review cycle, pay round, appraisal',
  partial: `bonus, one off, 10 percent, 5 percent, 7 percent, 8 percent, 3 percent, do 10, do 5, small bump, smaller number, smaller figure,
    smaller amount, retention payment, lump sum, top up, stipend, allowance, partial, halfway`,
  exception:
    'exception, special case, off cycle, out of cycle, back door, workaround, loophole, wiggle room, leeway, pull strings, escalate',
  platform:
    'platform, lead role, the lead, tech lead, project lead, technical lead, leadership role, new project',
  training:
    'training, course, conference, certification, learning, workshop, development budget, upskill, qualification, study',
  promotion: `promotion, promo, promote, written case, a case, the case, your case, business case, next level, next grade, higher band,
    nominate, nomination, recommendation, principal, staff engineer`,
  panel: 'panel, committee, calibration, reviewer, criteria, submission, sign off',
  certainty:
    'promise, guarantee, certain, definitely, sure thing, assure, my word, formality, in the bag, done deal, nailed on, confirmed',
  result: 'result, outcome, go through, turn out, verdict, approved, succeed',
  ultimatum:
    'ultimatum, threat, threaten, deadline, bidding war, ransom, leverage, under pressure, brinkmanship, standoff, arm twisting',
  leave:
    'leave, quit, resign, resignation, walk, your notice, move on, go elsewhere, jump ship, other job, look elsewhere',
  door: 'the door, be my guest, i dare you, off you go, good riddance, pack your',
  otherOffer:
    'another offer, other offer, job offer, recruiter, headhunter, interview, competitor, another company, counter offer, counteroffer, options',
  bluff: 'bluff, pretend, lie, fib, fake, imaginary, came clean, come clean, admit, own up',
  newHire:
    'new hire, new starter, new joiner, new guy, new person, newcomer, new colleague, recent hire, ollie, someone new',
  gap: 'gap, disparity, discrepancy, inequity, equity, imbalance, the difference, that difference, compression, parity, mismatch, anomaly, underpaid',
  benchmark:
    'benchmark, audit, investigate, look into, dig into, compare, market rate, market data, pay band, salary band',
  achievement:
    'achievement, accomplishment, wins, highlights, track record, your impact, payments, rewrite, contribution, shipped, delivered',
  writing: 'in writing, on paper, email, write down, write up, summary, document, draft, black and white',
  backing:
    'fight, advocate, champion, argue, in your corner, go to bat, vouch, sponsor, on your side, backing',
  workload: 'workload, plate, rota, on call, tickets, onboarding, hand over, reassign, backfill, duties',
  perk: 'days off, time off, extra holiday, annual leave, flexible, flexibility, remote, from home, 4 day week, in lieu, sabbatical, laptop',
  weekday:
    'monday, tuesday, wednesday, thursday, friday, tomorrow, next week, in 2 weeks, end of the week, end of the month, january, february',
  indirectRefusal: `be no, a no, i doubt, unlikely, be surprised, not really, not think, not yet, not now, not look, not see, probably not,
    perhaps not, not at the moment, not right now, not right away, not immediately, not as such, not just`,
  friday: 'friday',
  onboarding: 'onboard, onboarding, teach him, train him, mentor him, mentoring, buddy',
  invitation: 'invite, invitation, calendar, diary',
  fairness: 'fair, unfair, fairness, fairly, equal, unjust, short changed',
  trust: 'trust, believe, sceptical, cynical, wary, doubt, credible, faith',
  team: 'team, teammate, colleague, squad, peers',
};
