import { personas } from '@coach/catalog/personas';
import { scenarios } from '@coach/catalog/public';
import { loadEngineData } from '@coach/dev-server/trainedModel';
import { AXES } from '@coach/domain/axis';
import { checkPersona } from '@coach/engine/persona/checkPersona';
import { describe, expect, it } from 'vitest';
import { checkScenario, findSharedLines } from '../src/catalog/checkCatalog.ts';

const engineData = await loadEngineData();

it('has eight original and five new-manager scenarios, which teach every axis', () => {
  expect(scenarios.map(({ group }) => group)).toEqual([
    ...Array(8).fill('original'),
    ...Array(5).fill('newManager'),
  ]);
  expect(new Set(scenarios.map(({ taughtAxis }) => taughtAxis))).toEqual(new Set(AXES));
});

it.each(scenarios)(
  '$id: lines are safe, hints reach the goal, tips earn their criteria, and replies vary',
  async (card) => {
    expect(await checkScenario(engineData, card, personas)).toEqual([]);
  },
);

it('shares no spoken line between characters', () => {
  expect(findSharedLines(personas)).toEqual([]);
  expect(findSharedLines([personas[0], { ...personas[0], scenarioId: 'copy' }])[0]).toMatch(
    /^copy: reactions\.\w+: .* is also a line of dismissal$/,
  );
});

describe('an error names the scenario and the field', () => {
  it.each([
    ['moves.opening.emotion', (script) => (script.moves.opening.emotion = 'giddy')],
    [
      'moves.opening: "said:unknown" is not defined',
      (script) => (script.moves.opening.when = 'said:unknown'),
    ],
    [
      'intents.dismiss.patterns: "@unknown" is not defined',
      (script) => script.intents.dismiss.patterns.push('@unknown'),
    ],
    [
      'reactions.thanks: "Thanks, {name}." has an unknown slot',
      (script) => script.reactions.thanks.push('Thanks, {name}.'),
    ],
    [
      'samples: "after:unknown" is not defined',
      (script) => (script.samples = 'after:unknown [thanks] Cheers.'),
    ],
    [
      'coaching: "Does your family know?" gives the hidden fact away',
      (script) => (script.coaching.tips.disclosure.line = 'Does your family know?'),
    ],
  ])('%s', (expectedProblem, introduceFault) => {
    const script = structuredClone(personas[0]);
    introduceFault(script);
    expect(checkPersona(script)).toEqual([expect.stringContaining(`dismissal: ${expectedProblem}`)]);
  });
});
