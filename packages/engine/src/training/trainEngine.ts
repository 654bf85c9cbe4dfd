import { listSampleMessages } from '../analysis/samples.ts';
import { listSpokenLines } from '../persona/checkPersona.ts';
import { compilePersona } from '../persona/compilePersona.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';
import type { EngineData } from '../ruleBasedModel.ts';
import { trainCrisisWeights } from '../safety/trainCrisisWeights.ts';
import { trainAnalysisWeights } from './trainAnalysisWeights.ts';

function listOrdinaryMessages(script: PersonaScript): string[] {
  return [
    ...listSampleMessages(script.samples),
    ...listSpokenLines(compilePersona(script)).map(([, line]) => line.text),
  ];
}

/** Trains every classifier. The same scripts give the same result. */
export function trainEngine(scripts: readonly PersonaScript[]): EngineData {
  return {
    ...trainAnalysisWeights(scripts),
    crisisWeights: trainCrisisWeights(scripts.flatMap(listOrdinaryMessages)),
  };
}
