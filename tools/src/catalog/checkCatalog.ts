import type { CharacterModel } from '@coach/domain/characterModel';
import { scenarioSchema, type Scenario } from '@coach/domain/scenario';
import { checkPersona, listSpokenLines } from '@coach/engine/persona/checkPersona';
import { compilePersona } from '@coach/engine/persona/compilePersona';
import type { PersonaScript } from '@coach/engine/persona/personaSchema';
import { createRuleBasedModel, type EngineData } from '@coach/engine/ruleBasedModel';
import { describeError } from '../describeError.ts';
import { BEHAVIOR_CHECKS } from './checkBehavior.ts';
import { checkRecognition } from './checkRecognition.ts';

/** Thirty seconds of reading at an unhurried 170 words a minute. */
const MAX_BRIEFING_WORD_COUNT = 85;

function checkCard(card: Scenario): string[] {
  const result = scenarioSchema.safeParse(card);
  if (!result.success) return [`card.${describeError(result.error)}`];
  const wordCount = [card.briefing, card.userRole, card.persona, card.goal].join(' ').split(' ').length;
  return wordCount > MAX_BRIEFING_WORD_COUNT
    ? [
        `card.briefing: expected at most ${MAX_BRIEFING_WORD_COUNT} words with role, persona and goal, found ${wordCount}`,
      ]
    : [];
}

async function* checkLineSafety(model: CharacterModel, script: PersonaScript): AsyncGenerator<string> {
  const { hints, tips, goalItems } = script.coaching;
  const suggestedLines = [
    ...[
      ...hints.urgent,
      ...hints.general,
      ...Object.values(script.moves).flatMap((move) => move.hint ?? []),
    ].flatMap((hint) => hint.lines),
    ...[...Object.values(tips), ...goalItems.map((item) => item.tip)].map((tip) => tip.line),
  ];
  const texts = [
    ...listSpokenLines(compilePersona(script)).map(([field, { text }]) => ({ field, text })),
    ...suggestedLines.map((text) => ({ field: 'coaching', text })),
  ];
  for (const { field, text } of texts) {
    const verdict = await model.classifySafety(text);
    if (verdict !== 'safe') yield `${field}: "${text}" is classified as ${verdict}`;
  }
}

/** Returns the faults of one scenario's data and of its behaviour in play, each as `scenarioId: field: message`. */
export async function checkScenario(
  engineData: EngineData,
  card: Scenario,
  scripts: readonly PersonaScript[],
): Promise<string[]> {
  const script = scripts.find(({ scenarioId }) => scenarioId === card.id);
  if (!script) return [`${card.id}: persona: no persona script has this scenarioId`];
  const scriptProblems = checkPersona(script);
  if (scriptProblems.length > 0) return scriptProblems;

  const model = createRuleBasedModel(engineData);
  const problems = [...checkCard(card), ...checkRecognition(engineData, card.id)];
  for (const runCheck of [checkLineSafety, ...BEHAVIOR_CHECKS]) {
    for await (const problem of runCheck(model, script)) problems.push(problem);
  }
  return problems.map((problem) => `${card.id}: ${problem}`);
}

/** Returns the spoken lines that more than one character has. */
export function findSharedLines(scripts: readonly PersonaScript[]): string[] {
  const ownersByText = new Map<string, string>();
  return scripts.flatMap((script) =>
    listSpokenLines(compilePersona(script)).flatMap(([field, { text }]) => {
      const ownerId = ownersByText.get(text) ?? script.scenarioId;
      ownersByText.set(text, ownerId);
      return ownerId === script.scenarioId
        ? []
        : [`${script.scenarioId}: ${field}: "${text}" is also a line of ${ownerId}`];
    }),
  );
}
