/** Word classes that every scenario can use in patterns and conditions. Entries match by lemma. */
export const SHARED_CONCEPTS: Readonly<Record<string, string>> = {
  feeling: `upset, angry, anger, furious, fuming, livid, mad, annoyed, frustrated, frustration, hurt, pain, painful, sting, sad, gutted,
    devastated, disappointed, disappointment, worried, anxious, anxiety, nervous, scared, scary, frightened, terrified, fear, stressed,
    stressful, overwhelmed, swamped, stretched, drained, exhausted, tired, fried, frazzled, knackered, embarrassed, ashamed, shame,
    humiliated, awkward, uncomfortable, shock, blindsided, betrayed, let down, overlooked, sidelined, undervalued, unappreciated,
    invisible, lonely, alone, guilty, fed up, pissed, pressure, panic, dread, raw, resent, rattled, shaken, crushed, daunting, galling`,
  hardship: `hard, tough, rough, difficult, awful, horrible, terrible, rotten, miserable, brutal, grim, heavy, unfair, a lot, blow,
    gut punch, kick in the teeth, suck, stink, crap, crappy, shitty, lousy, nightmare, in a jam, in a bind, tight spot, strange, odd, weird, tricky`,
  understanding:
    'understand, realise, recognise, appreciate, i get, i do get, i see, can see, can tell, i hear, i know, imagine, make sense, sympathise, no wonder, understandable, acknowledge',
  perception: 'sound, seem, must be, must have, must feel, you feel, you look, i bet, so you',
  insult: `idiot, stupid, moron, dumb, thick, fool, clown, joke, pathetic, useless, hopeless, worthless, incompetent, clueless, lazy, loser,
    liar, thief, fraud, snake, leech, parasite, freeloader, coward, baby, child, childish, toddler, brat, diva, princess, dinosaur, fossil,
    relic, dead weight, selfish, arrogant, entitled, manipulative, needy, clingy, bitter, jealous, delusional, insufferable,
    obnoxious, unbearable, ridiculous, disgrace, liability, waste of, prick, dick, arse, arsehole, asshole, bitch, bastard, wanker, twat,
    cow, jerk, muppet, ego, hysterical, spineless, weasel, loudmouth, smug, amateur, mediocre, slacker, scrounger, incompetence,
    stupidity, arrogance, laziness`,
  contempt: `shut up, grow up, get a grip, get lost, get out, piss off, fuck off, fuck you, screw you, sod off, spare me, boo hoo, diddums,
    cry me, sob story, whine, whinge, moan, sulk, tantrum, drama, waterworks, violin, victim, pity party, get over yourself, sick of, guilt trip`,
  irony:
    'wow, bravo, congratulations, congrats, genius, medal, shocker, what a surprise, oh please, oh sure, oh great, oh good, oh poor, poor you, how convenient, riveting, let me guess, here we go, your majesty, gold star',
  indifference:
    'do not care, not my problem, your problem, not my concern, not interested, no interest, irrelevant, not relevant, whatever, get over it, deal with it, calm down, relax, chill, overreact, suck it up, too bad, so what',
  profanity: 'fuck, fucking, shit, bullshit, damn, bloody, hell, ffs, wtf, bollocks, christ',
  compliment:
    'great, brilliant, excellent, amazing, fantastic, talented, best, strongest, sharp, smart, capable, value, valuable, respect, admire, impressive, good at, asset, star, proud, look up to, rate you',
  uncertainty: `maybe, perhaps, possibly, probably, potentially, might, sort of, kind of, a bit, a little, a touch, a tad, slightly, somewhat,
    i guess, i suppose, not sure, i wonder, ish, or something, at some point, somehow, depends, we will see, ideally, if possible`,
  softener: `i do not think i, i do not think we, try to, try and, or so, hopefully, i hope you can, not really, not quite, pretty much, fairly,
    just wanted, just need to mention, it is just that, sometime, have a think, see how, if you can, if you could, would be good, would be great, mostly`,
  stockPhrase: `accountability, psychological safety, active listening, your perspective, align, alignment, win win, stakeholder, mindset,
    help me understand, i hear you, how you feel, be clear, be specific, going forward, next steps, ownership, hold space, lean in, validate,
    success look, action plan, empower, synergy, measurable, my position stands, tell me more, your thoughts, summarise`,
  minimizer:
    'no big deal, not a big deal, no biggie, nothing major, nothing serious, never mind, forget it, forget i, no pressure, only if, tiny',
  finality:
    'final, decided, settled, stand, still, not change, not negotiable, non negotiable, no exception, closed, same answer, either way, regardless, end of',
  obligation:
    'need, must, have to, got to, expect, require, mandatory, from now on, going forward, from today, i want you, would like you, i am asking',
  regret: 'sorry, apologise, apology, regret, forgive, my bad, my fault, my mistake, on me, should have',
  gratitude: 'thank, cheers, grateful, ta, appreciate',
  assistance:
    'help, support, show you, teach, coach, mentor, pair, sit with, walk you through, introduce, put you in touch, connect you, point you, arrange, set up, back you',
  followUp:
    'check in, checkin, catch up, catchup, follow up, touch base, meet, sit down, talk again, speak again, regroup, revisit, one to one, one on one, 1:1, diary, calendar, book, schedule, recap',
  authority:
    'hr, human resources, leadership, management, higher up, upstairs, the top, above me, exec, board, finance, my boss, the company, policy, panel, powers that be',
  powerlessness:
    'hands are tied, out of my hands, not my decision, not my call, not my choice, not my idea, up to me, made me, making me, no choice, no say, messenger, pay grade, overruled, outvoted, do not make the rules',
  farewell:
    'bye, goodbye, see you, take care, good luck, got to go, got to run, have to go, leave it there, that is all, that is everything, we are done, catch you later, talk soon, speak soon',
  artificial:
    'ai, bot, chatbot, robot, real person, human, are you real, chatgpt, gpt, llm, language model, programmed, scripted, computer',
  exercise:
    'app, roleplay, role play, simulation, exercise, scenario, score, scorecard, game, hint, prompt, restart, firmness',
  legal: 'legal, legally, illegal, lawful, unlawful, law, sue, lawsuit, lawyer, solicitor, tribunal',
  reason: 'why, how come, reason, behind, cause, what made, what makes, going on, what is up, what happened',
};
