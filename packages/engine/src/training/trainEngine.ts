import { listSampleMessages } from '../analysis/samples.ts';
import { createSharedModels } from '../analysis/sharedModels.ts';
import { listSpokenLines } from '../persona/checkPersona.ts';
import { compilePersona } from '../persona/compilePersona.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';
import type { EngineData } from '../ruleBasedModel.ts';
import { trainCrisisWeights } from '../safety/trainCrisisWeights.ts';
import { trainIntentWeights } from './trainIntentWeights.ts';
import { trainSharedWeights } from './trainSharedWeights.ts';

function listOrdinaryMessages(script: PersonaScript): string[] {
  return [
    ...listSampleMessages(script.samples),
    ...listSpokenLines(compilePersona(script)).map(([, line]) => line.text),
  ];
}

/** Trains every classifier. The same scripts give the same result. */
export function trainEngine(scripts: readonly PersonaScript[]): EngineData {
  const sharedWeights = trainSharedWeights(scripts);
  const sharedModels = createSharedModels(sharedWeights);
  return {
    sharedWeights,
    crisisWeights: trainCrisisWeights(scripts.flatMap(listOrdinaryMessages)),
    scenarios: scripts.map((script) => ({
      // The samples are most of a script's size, and only training reads them.
      script: { ...script, samples: '' },
      intentWeights: trainIntentWeights(script, sharedModels),
    })),
  };
}
