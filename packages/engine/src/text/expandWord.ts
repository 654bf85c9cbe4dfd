/** Parses `variant variant = expansion` entries that are separated by commas. */
function parseExpansions(table: string): ReadonlyMap<string, readonly string[]> {
  return new Map(
    table.split(',').flatMap((entry) => {
      const [variants = [], expansion = []] = entry.split('=').map((side) => side.match(/\S+/g) ?? []);
      return variants.map((variant) => [variant, expansion] as const);
    }),
  );
}

/** Keys have no apostrophes, so both spellings of a contraction expand alike. */
const EXPANSIONS = parseExpansions(`
  cant cannot = can not, wont shant = will not, dont = do not, doesnt = does not, didnt = did not,
  isnt aint = is not, arent = are not, wasnt = was not, werent = were not, havent = have not, hasnt = has not,
  hadnt = had not, couldnt = could not, wouldnt = would not, shouldnt = should not, mustnt = must not,
  neednt = need not, im = i am, ive = i have, id = i would, youre = you are, youve = you have,
  youll = you will, youd = you would, weve = we have, theyre = they are, theyve = they have,
  theyll = they will, theyd = they would, hes = he is, shes = she is, hed = he would, its = it is,
  itll = it will, itd = it would, thats = that is, thatll = that will, thatd = that would, theres = there is,
  therell = there will, thered = there would, heres = here is, whats = what is, whatd = what did,
  whatll = what will, whatre = what are, whos = who is, wholl = who will, whod = who would, hows = how is,
  howd = how did, wheres = where is, whens = when is, whys = why is, whyd = why did, lets = let us,
  somethings = something is, nothings = nothing is, everythings = everything is, nobodys = nobody is,
  wed = we would, couldve coulda = could have, shouldve shoulda = should have, wouldve woulda = would have,
  mustve = must have, mightve = might have, gonna = going to, wanna = want to, gotta = got to,
  kinda = kind of, sorta = sort of, lemme = let me, gimme = give me, outta = out of, imma = i will,
  dunno = do not know, idk = i do not know, idc = i do not care, np = no problem, ofc = of course, tbh = to be honest, tbf = to be fair,
  btw = by the way, nvm nevermind = never mind, rn = right now, atm = at the moment, noone = no one,
  alot = a lot, aswell = as well, u ya = you, ur = your, r = are, pls plz = please, thx ty = thanks,
  cos coz cuz bc = because, abt = about, ppl = people, rly = really, sry soz = sorry, tho = though,
  wk = week, mins = minutes, hrs = hours, til till = until, tmrw tmr = tomorrow, eod = end of day,
  eow = end of week, mon = monday, tue tues = tuesday, weds = wednesday, thu thur thurs = thursday,
  fri = friday, midday = noon, ok k kk okey = okay, yeah yep yup yea yeh aye = yes, nope nah = no,
  everybody = everyone, somebody = someone, anybody = anyone, % = percent, & = and, um umm uh uhh uhm er erm =,
  two = 2, three = 3, four = 4, five = 5, six = 6, seven = 7, eight = 8, nine = 9, ten = 10, eleven = 11,
  twelve = 12, fifteen = 15, twenty = 20, thirty = 30, forty = 40, fifty = 50, sixty = 60, ninety = 90,
  fourth = 4 th, fifth = 5 th, sixth = 6 th, seventh = 7 th, eighth = 8 th, ninth = 9 th, tenth = 10 th,
  eleventh = 11 th, twelfth = 12 th, thirteenth = 13 th, fourteenth = 14 th, fifteenth = 15 th, sixteenth = 16 th,
  seventeenth = 17 th, eighteenth = 18 th, nineteenth = 19 th, twentieth = 20 th, thirtieth = 30 th`);

interface AmbiguousContraction {
  expansion: readonly string[];
  /** Matches `previousWord nextWord` where the form without an apostrophe is the contraction. */
  context: RegExp;
}

const BARE_VERBS =
  'be|do|go|get|see|have|make|take|talk|need|find|sort|work|tell|keep|give|put|set|sit|meet|check|catch|try|start|look|figure|leave|review|pay|just|never|kill|hurt|hit|come';
const BEFORE_BARE_VERB = new RegExp(`^(?!as |very |the |oh )\\S* (${BARE_VERBS})$`);

const AMBIGUOUS_CONTRACTIONS: ReadonlyMap<string, AmbiguousContraction> = new Map([
  [
    'ill',
    {
      expansion: ['i', 'will'],
      context:
        /^(?!(im|am|is|are|was|were|be|been|being|feel|feeling|felt|fell|get|got|off|me|you|mentally|terminally|seriously|very|really) )\S* \S/,
    },
  ],
  ['well', { expansion: ['we', 'will'], context: BEFORE_BARE_VERB }],
  ['hell', { expansion: ['he', 'will'], context: BEFORE_BARE_VERB }],
  ['shell', { expansion: ['she', 'will'], context: BEFORE_BARE_VERB }],
  ['shed', { expansion: ['she', 'would'], context: BEFORE_BARE_VERB }],
  [
    'were',
    {
      expansion: ['we', 'are'],
      context:
        /^(|so|but|because|if|think|hope|glad|okay|ok|no|yes|sorry|now|why|afraid) (?!(you|they|there|any|we)$)|^(?!(you|they|we) )\S* (ending|letting|terminating|gonna)$/,
    },
  ],
]);

/**
 * Expands a lower-case `word` (contraction, abbreviation, number word or filler) into standard words.
 * `previousWord` and `nextWord` are empty at the ends of the text.
 */
export function expandWord(word: string, previousWord: string, nextWord: string): readonly string[] {
  if (word === 'k' && /^\d/.test(previousWord)) return ['thousand'];
  const hasApostrophe = word.includes("'");
  const bareWord = hasApostrophe ? word.replaceAll("'", '') : word;
  const contraction = AMBIGUOUS_CONTRACTIONS.get(bareWord);
  if (
    contraction &&
    (hasApostrophe || contraction.context.test(`${previousWord.replaceAll("'", '')} ${nextWord}`))
  ) {
    return contraction.expansion;
  }
  return EXPANSIONS.get(bareWord) ?? [word.endsWith("'s") ? word.slice(0, -2) : bareWord];
}
