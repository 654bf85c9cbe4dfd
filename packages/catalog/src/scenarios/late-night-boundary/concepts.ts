export const concepts: Record<string, string> = {
  seven: '7, 7 pm, 7pm, 19:00, 7:00, sevenish',
  eight: '8, 8 am, 8am, 08:00, 8:00',
  night: `night, evening, late, midnight, after hours, out of hours, after work, overnight, bedtime, after dark, outside work, nighttime, all hours, small hours, off the clock`,
  contact: 'call, ring, phone, message, text, ping, contact, buzz, reach out, get in touch, dm, email, msg',
  channel: 'text, slack, email, whatsapp, voice note, dm, sms, channel, voicemail, notification',
  outage: `outage, customer is down, client is down, system is down, site is down, service is down, production is down, prod is down, goes down, customer down, downtime, locked out, emergency`,
  proviso: 'unless, except, barring, apart from, other than, aside, only if, only for, only when, exception',
  customer: 'customer, client, outage, production, prod, downtime',
  promotion: 'title, promotion, promoted',
  affirmative: 'yes, yeah, yep',
  reluctance: `rather not, rather you did not, prefer not, prefer to not, towards no, probably not, maybe not, best not, better not, not ideal, not keen, ideally not`,
  urgency: 'urgent, critical, pressing, on fire, time sensitive, crisis, important, routine, trivial',
  quick:
    'quick, short, brief, little one, small one, 2 minute, 30 second, odd one, occasional, quickie, thumbs up, one liner',
  permission:
    'is fine, are fine, is okay, are okay, is ok, are ok, is alright, are alright, be fine, be okay, allowed',
  daytime: `daytime, during the day, in the day, working hours, work hours, office hours, business hours, at work, all day, daylight, workday, working day, office time`,
  morning: 'morning, first thing, next day, tomorrow, breakfast, standup',
  checkIn:
    'check in, checkin, catch up, catchup, slot, sync, one to one, one on one, 1:1, huddle, standing meeting, invite, recurring',
  notes: 'list, notebook, note, jot, write down, notepad, pad, doc, sticky, batch, collect',
  decision: 'decision, decide, judgement, choice, choose, sign off, approve, approval, instinct, gut',
  doubt: `doubt, second guess, unsure, confidence, nerve, reassurance, afraid, scared, fear, freeze, overthink, spiral, double check, wobble, fret`,
  incident:
    'last year, bad call, mistake, incident, release, invoicing, went wrong, error, backfire, slip up, graham',
  blame:
    'blame, fault, named, singled out, scapegoat, humiliate, under the bus, out to dry, the heat, the flak, carry the can',
  backing:
    'back you, your back, stand behind, stand by, defend, in your corner, on your side, protect, stick up',
  friendship: 'friend, friendship, mate, pal, between us, personal, care about, relationship',
  rejection: 'shut out, push away, pull away, abandon, reject, drop you, cut off, ditch, freeze out',
  burden: 'burden, nuisance, bother, pest, needy, trouble, telling off, annoying, imposition',
  rest: 'sleep, rest, recharge, unwind, switch off, log off, tired, exhausted, burnout, burn out, awake, wake, bed, knackered, shattered, decompress, disconnect',
  family:
    'family, partner, wife, husband, kid, children, daughter, son, baby, girlfriend, boyfriend, home life, other half, toddler',
  role: 'manager, boss, promotion, promoted, title, role, peer, report to, teammate',
  rule: 'boundary, rule, limit, cutoff, cut off, quiet hours, off limits, the line, arrangement',
  team: 'everyone, everybody, whole team, the others, anyone, all of you, colleague, across the board',
  favour: 'covered, cover for, moved house, the move, fortnight, favour, owe, back then, debt',
  social: 'lunch, coffee, pint, drink, beer, pub, tea, hang out, walk',
  guide:
    'framework, checklist, guardrail, playbook, guide, criteria, in writing, rule of thumb, one pager, matrix',
  wellbeing:
    'counsellor, counselling, therapist, eap, gp, doctor, wellbeing, professional, time off, occupational health',
  workItem: 'slide, estimate, draft, wording, font, spreadsheet, ticket, deck, typo, release note',
  taunt: `martyr, harass, harassment, stalker, drama queen, sulk, whine, whinge, moan, babysitter, babysit, hand holding, violin, toddler, puppy, boo hoo, poor me, poor baby, jealous, bitter, leech, nightmare, muppet, moron, thick, brain, grown adult, sick of, sick to death, fed up with you, had it with, your therapist, your mum, your mother, get a grip, get a life, grow up, pester, spare me, passive aggressive`,
  departure: `we are done, we are finished, i am done, i am leaving, i am out of here, meeting is over, meeting over, conversation is over, conversation over, discussion is over, goodbye, we are through, get out`,
  invitation: `just ring, just call, just text, just message, give me a ring, know where i am, sooner you rang, can still call, can still ring, can still text, keep calling, keep ringing, as it was, like before, wait up, on loud, will be up, when you want, when you like, drop it, take it back`,
};
