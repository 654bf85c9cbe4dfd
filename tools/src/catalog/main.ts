import { personas } from '@coach/catalog/personas';
import { findScenario, scenarios } from '@coach/catalog/public';
import { loadEngineData } from '@coach/dev-server/trainedModel';
import { checkScenario, findSharedLines } from './checkCatalog.ts';

const requestedIds = process.argv.slice(2);
const scenarioIds = requestedIds.length > 0 ? requestedIds : scenarios.map((scenario) => scenario.id);
const engineData = await loadEngineData();
const problems = findSharedLines(personas);
for (const scenarioId of scenarioIds) {
  const card = findScenario(scenarioId);
  problems.push(
    ...(card
      ? await checkScenario(engineData, card, personas)
      : [`${scenarioId}: id: the catalogue has no such scenario`]),
  );
}

for (const problem of problems) console.error(problem);
console.log(`${scenarioIds.length} scenarios checked, ${problems.length} problems`);
process.exitCode = problems.length > 0 ? 1 : 0;
