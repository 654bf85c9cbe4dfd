import { splitReplySegments } from '@coach/domain/reply';
import { DIALOGUE_ACTS } from '../analysis/dialogueAct.ts';
import { FRAME_FEATURES, parsePattern } from '../analysis/pattern.ts';
import { parseSampleContext, parseSamples } from '../analysis/samples.ts';
import { SHARED_CONCEPTS } from '../analysis/sharedConcepts.ts';
import { compilePersona, type Line, type Persona } from './compilePersona.ts';
import { CONVERSATION_FLAGS, EXCHANGE_FLAGS, listPositiveFlags, type Condition } from './condition.ts';
import { personaScriptSchema, type PersonaScript } from './personaSchema.ts';

type Problem = [field: string, message: string];
/** A field, and a name in it that must be defined. */
type Reference = [field: string, name: string];

const MIN_SPOKEN_LINE_COUNT = 200;
const MAX_LINE_WORD_COUNT = 42;
/** The longest session has 15 exchanges, and no line is used twice. */
const MIN_UNCONDITIONAL_FALLBACK_COUNT = 15;
const MIN_MOVE_COUNTS = { opening: 1, prompt: 3, pushback: 6, cue: 2, question: 2, escalation: 2 };

/** Returns every line that the character can speak, with its field. */
export function listSpokenLines(persona: Persona): [field: string, line: Line][] {
  const pools: [string, Line[]][] = Object.entries(persona.reactions).map(([kind, lines]) => [
    `reactions.${kind}`,
    lines,
  ]);
  for (const { id, lines, checkLines } of persona.intents.values())
    pools.push([`intents.${id}.lines`, lines], [`intents.${id}.checkLines`, checkLines]);
  for (const { id, lines, answers } of persona.moves.values()) {
    pools.push(
      [`moves.${id}.lines`, lines],
      [`moves.${id}.answers`, answers.flatMap((answer) => answer.lines)],
    );
  }
  return pools.flatMap(([field, lines]) => lines.map((line): [string, Line] => [field, line]));
}

function listDefinedNames({ script, intents, moves }: Persona): Set<string> {
  return new Set([
    ...CONVERSATION_FLAGS,
    ...EXCHANGE_FLAGS,
    ...Object.keys(FRAME_FEATURES),
    ...DIALOGUE_ACTS.map((act) => `act:${act}`),
    ...Object.keys({ ...SHARED_CONCEPTS, ...script.concepts }).flatMap((name) => [
      `@${name}`,
      `word:${name}`,
    ]),
    ...[...intents.keys()].flatMap((id) => [`intent ${id}`, `said:${id}`, `now:${id}`]),
    ...[...moves.keys(), 'none'].flatMap((id) => [`move ${id}`, `played:${id}`, `after:${id}`]),
  ]);
}

function listReferences(persona: Persona): Reference[] {
  const { script } = persona;
  const references: Reference[] = [];
  const addNames = (field: string, prefix: string, names: readonly (string | undefined)[]): void => {
    for (const name of names) if (name) references.push([field, prefix + name]);
  };
  const addConditions = (
    field: string,
    owners: readonly ({ condition: Condition | undefined } | undefined)[],
  ): void =>
    addNames(
      field,
      '',
      owners.flatMap((owner) => owner?.condition?.terms ?? []).flatMap((term) => term.flags),
    );

  addConditions('coreMessage', [{ condition: persona.coreMessage }]);
  addConditions('heldBy', [{ condition: persona.heldBy }]);
  addNames('specificConcepts', '@', script.specificConcepts);
  addConditions('coaching.goalItems', persona.goalItems);
  addConditions('coaching.hints', [...persona.urgentHints, ...persona.generalHints]);
  addConditions('coaching.beliefs', persona.beliefs);
  const termLines = persona.agreedTerms.flat().map((line): [string, Line] => ['agreedTerms', line]);
  for (const [field, line] of [...listSpokenLines(persona), ...termLines]) {
    addConditions(field, [line]);
    addNames(field, 'move ', [line.next, line.asks]);
    addNames(field, 'intent ', line.dateSlots);
  }
  for (const [id, { patterns, implies = [] }] of Object.entries(script.intents)) {
    const alternatives = patterns.flatMap(parsePattern).flatMap((term) => term.alternatives);
    addNames(
      `intents.${id}.patterns`,
      '',
      alternatives.filter((name) => /^\W/.test(name)),
    );
    addConditions(`intents.${id}.expectedWhen`, [{ condition: persona.intents.get(id)?.expectedWhen }]);
    addNames(`intents.${id}.implies`, 'intent ', implies);
  }
  for (const move of persona.moves.values()) {
    addNames(`moves.${move.id}.expects`, 'intent ', move.expects ?? []);
    addConditions(`moves.${move.id}`, [move, move.hint, ...move.answers]);
    addNames(
      `moves.${move.id}.answers`,
      'intent ',
      move.answers.map((answer) => answer.states),
    );
  }
  for (const { acts, intentIds } of parseSamples(script.samples)) {
    addNames('samples', 'act:', acts);
    addNames('samples', 'intent ', intentIds);
  }
  addNames('samples', '', script.samples.split('\n').flatMap(parseSampleContext));
  return references;
}

function checkLine(field: string, line: Line): Problem[] {
  const isQuestionAllowed =
    /^moves\.\w+\.lines$|checkLines$|concessionCheck$|meta$/.test(field) || line.asks !== undefined;
  const speech = splitReplySegments(line.text).findLast((segment) => segment.kind === 'speech')?.text ?? '';
  const checks: [isViolated: boolean, message: string][] = [
    [
      speech.endsWith('?') && !isQuestionAllowed,
      'ends in a question but has no `asks` move that defines its answers',
    ],
    [line.wordCount > MAX_LINE_WORD_COUNT, `has more than ${MAX_LINE_WORD_COUNT} words`],
    [/\{(?!(date|onDate)(:\w+)?\}|terms\})/.test(line.text), 'has an unknown slot'],
    [
      line.text.includes('{terms}') !== (field === 'reactions.readBack'),
      'must have {terms} exactly if it is a readBack line',
    ],
  ];
  return checks.flatMap(([isViolated, message]): Problem[] =>
    isViolated ? [[field, `"${line.text}" ${message}`]] : [],
  );
}

function checkCompleteness(persona: Persona): Problem[] {
  const moves = [...persona.moves.values()];
  const problems: Problem[] = [];
  const requireCount = (field: string, noun: string, actualCount: number, minCount: number): void => {
    if (actualCount < minCount)
      problems.push([field, `expected at least ${minCount} ${noun}, found ${actualCount}`]);
  };
  const countUnconditional = (owners: readonly { condition: Condition }[]): number =>
    owners.filter(({ condition }) => condition.terms.length === 0).length;

  requireCount('lines', 'spoken lines', listSpokenLines(persona).length, MIN_SPOKEN_LINE_COUNT);
  requireCount(
    'reactions.fallback',
    'lines without a condition',
    countUnconditional(persona.reactions.fallback),
    MIN_UNCONDITIONAL_FALLBACK_COUNT,
  );
  requireCount(
    'coaching.hints.general',
    'hint without a condition',
    countUnconditional(persona.generalHints),
    1,
  );
  requireCount('coaching.beliefs', 'belief without a condition', countUnconditional(persona.beliefs), 1);
  for (const [kind, minCount] of Object.entries(MIN_MOVE_COUNTS)) {
    requireCount('moves', `${kind} moves`, moves.filter((move) => move.kind === kind).length, minCount);
  }
  for (const { id, kind, hint } of moves)
    if (kind === 'pushback' && !hint) problems.push([`moves.${id}.hint`, 'a pushback needs a hint']);
  for (const name of Object.keys(persona.script.concepts))
    if (name in SHARED_CONCEPTS) problems.push([`concepts.${name}`, 'has the name of a shared concept']);
  return problems;
}

function checkSecrecy(persona: Persona): Problem[] {
  const { hiddenFactPhrases, coaching } = persona.script;
  const isEarly = ({ condition }: { condition: Condition }): boolean =>
    !listPositiveFlags(condition).some((flag) => flag === 'disclosed' || flag === 'afterDisclosure');
  const moveHints = [...persona.moves.values()].filter(isEarly).flatMap((move) => move.hint ?? []);
  const texts = [
    ...[...persona.urgentHints, ...persona.generalHints, ...moveHints]
      .filter(isEarly)
      .flatMap((hint) => [hint.aim, ...hint.lines]),
    ...[...Object.values(coaching.tips), ...coaching.goalItems.map((item) => item.tip)].flatMap((tip) => [
      tip.rule,
      tip.line,
    ]),
    ...coaching.goalItems.map((item) => item.label),
    ...Object.values(coaching.prepCard),
  ];
  return texts
    .filter((text) => hiddenFactPhrases.some((phrase) => text.toLowerCase().includes(phrase)))
    .map((text) => ['coaching', `"${text}" gives the hidden fact away before its disclosure`]);
}

function findProblems(script: PersonaScript): Problem[] {
  const result = personaScriptSchema.safeParse(script);
  if (!result.success) return result.error.issues.map((issue) => [issue.path.join('.'), issue.message]);

  const persona = compilePersona(script);
  const definedNames = listDefinedNames(persona);
  return [
    ...listReferences(persona).flatMap(([field, name]): Problem[] =>
      definedNames.has(name) ? [] : [[field, `"${name}" is not defined`]],
    ),
    ...listSpokenLines(persona).flatMap(([field, line]) => checkLine(field, line)),
    ...checkCompleteness(persona),
    ...checkSecrecy(persona),
  ];
}

/** Returns the script's faults, each as `scenarioId: field: message`. */
export function checkPersona(script: PersonaScript): string[] {
  return [
    ...new Set(findProblems(script).map(([field, message]) => `${script.scenarioId}: ${field}: ${message}`)),
  ];
}
