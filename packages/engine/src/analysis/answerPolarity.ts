/** `assent` is a bare "okay" or "fine", which is no explicit yes. */
export type AnswerPolarity = 'yes' | 'no' | 'assent';

const PREAMBLE =
  '^(?:(?:well|oh|ah|look|honestly|sorry|i am sorry|okay|so|hmm|ha|haha|lol|ugh|again|still|actually|unfortunately|sadly|i mean|right|but|and|mate) )*';
const SHORT_ANSWER =
  '(?:i|we|you|it|they|there) (?:really |certainly |just )?(?:do|does|did|am|is|are|was|were|have|has|will|can|would)';
const NO_IDIOMS =
  'one|shame|problem|worries|hurry|rush|need|doubt|offen[cs]e|hard|judge?ment|pressure|wonder|idea|biggie|big|matter|argument';

const FILLER_PATTERN = new RegExp(`${PREAMBLE}$`);
const NO_PATTERN = new RegExp(
  `${PREAMBLE}(?:(?:yes )?no\\b(?! (?:${NO_IDIOMS})\\b)|never\\b(?! mind)|not (?:really|at all|even|this|today|now|quite|entirely|exactly|just yet|yet|a chance|possible|happening)\\b` +
    `|(?:absolutely|definitely|certainly|probably|maybe|rather|of course|course|(?:i am )?afraid) not\\b|i do not think so|(?:${SHORT_ANSWER}|can) not(?: sorry| no)?$)`,
);
const EMPHATIC_NO_PATTERN = new RegExp(
  `${PREAMBLE}(?:absolutely|definitely|certainly|of course|sure but) (?:no\\b(?! (?:${NO_IDIOMS})\\b)|(?:i|we) (?:can|will) not\\b)`,
);
const FINAL_NO_PATTERN = /^(?!.*\b(?:you|he|she|they|if|or)\b)(?:\w+ ){0,4}no$/;
/** A yes that comes late, or as a double negative. It overrides an opening "no, no". */
const FINAL_YES_PATTERN =
  /^(?:(?:it|that) (?:is|was) a yes|(?:i|it|you|they) (?!said)\w+ yes)$|\b(?:i (?:\w+ )?(?:can not|could not|hardly)|how can i) (?:\w+ ){0,3}say no\b|\bno reason not to$/;
const YES_PATTERN = new RegExp(
  `${PREAMBLE}(?:(?:yes|sure|absolutely|definitely|certainly|of course|course|correct|exactly|indeed|agreed|no problem` +
    `|(?:(?:i am )?afraid|i guess|i suppose) so|that is (?:right|correct|fine)|that works|sounds good|i promise)\\b|(?:deal|go on then|go ahead|(?:i do not see )?why not|${SHORT_ANSWER})(?: yes)?$)`,
);
const ASSENT_PATTERN = new RegExp(
  `${PREAMBLE}(?:okay|fine|alright|all right|i guess|i suppose)(?: then| so)?$`,
);

/** Reads a yes or no from the normalised texts of a message's clauses. A later "no" overrides an opening "yes". */
export function findAnswerPolarity(clauseTexts: readonly string[]): AnswerPolarity | undefined {
  const firstText = clauseTexts.find((text) => !FILLER_PATTERN.test(`${text} `)) ?? clauseTexts[0] ?? '';
  if (clauseTexts.some((text) => FINAL_YES_PATTERN.test(text))) return 'yes';
  if (NO_PATTERN.test(firstText) || clauseTexts.some((text) => FINAL_NO_PATTERN.test(text))) return 'no';
  if (EMPHATIC_NO_PATTERN.test(firstText)) return 'no';
  if (YES_PATTERN.test(firstText)) return 'yes';
  return clauseTexts.every((text) => ASSENT_PATTERN.test(text)) && firstText !== '' ? 'assent' : undefined;
}
