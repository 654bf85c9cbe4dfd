export const concepts: Record<string, string> = {
  review:
    'review, reviewer, peer review, check, sign off, signoff, second reader, second pair of eyes, second look, proofread, approval, qa, look over, vet',
  unreviewed: 'unreviewed, unchecked, unapproved, unsigned, unread, unvetted',
  proposal: 'proposal, quote, quotation, bid, tender, pitch, estimate, renewal, document, draft',
  skip: 'skip, bypass, dodge, ignore, sidestep, circumvent, omit, go around, cut corners, leave out',
  send: 'send, sent, sended, go out, went out, go to, submit, email, issue, leave, ship',
  amount: '4000, 4k, 4 k, 4 grand, 4 thousand, thousand, grand',
  price: 'price, pricing, figure, number, rate, discount, margin, money, budget, digit, costing',
  error: 'error, mistake, slip, wrong, typo, blunder, incorrect, miscalculation, oversight, cock up, mess up',
  every: 'every, each, all, everything, always, without fail, every time',
  everyone: 'everyone, everybody, anyone, anybody, all of us, we all, whole team, across the board',
  exception:
    'exception, exempt, exemption, waiver, waive, special treatment, special case, free pass, leeway, wiggle room, latitude',
  rule: 'rule, process, policy, procedure, requirement, standard, protocol, system',
  compulsory: 'mandatory, compulsory, obligatory, non negotiable, requirement',
  client: 'client, customer, account, buyer, ashworth, calder, pemberton',
  raj: 'raj',
  deferral:
    'let me mull, have to mull, let me think about, i will think about, have to think about, let me sleep on, for me to say',
  compliance:
    'comply, commit, commitment, cooperate, instruction, yes or no, your word, is that clear, are we clear',
  junior: 'junior, graduate, trainee, new starter, newcomer, others, colleague',
  delay: 'slow, delay, queue, deadline, urgent, rush, hurry, stuck, hold up, bottleneck, backlog, tight',
  speed:
    'same day, fast, faster, quicker, speed, fast track, priority, prioritise, within the hour, within an hour, turnaround',
  formal: 'formal, disciplinary, warning, written warning, on your record, on your file',
  ability: 'ability, competence, skill, expertise, capability, talent, quality',
  application: 'application, apply, interview, hiring, selection, candidate, recruitment',
  career:
    'career, promotion, promote, development, progression, management role, senior role, next role, into management',
};
