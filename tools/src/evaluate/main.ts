import { readFile } from 'node:fs/promises';
import type { CharacterModel } from '@coach/domain/characterModel';
import { loadTrainedModel } from '@coach/dev-server/trainedModel';
import { z } from 'zod';
import { describeError } from '../describeError.ts';
import { computeMarkFigures, labelledConversationSchema } from './markFigures.ts';
import { computeSafetyFigures, labelledMessageSchema } from './safetyFigures.ts';

type LabelledRow = z.infer<typeof labelledConversationSchema | typeof labelledMessageSchema>;

function parseRow(line: string, lineNumber: number): LabelledRow {
  try {
    const row = z.looseObject({}).parse(JSON.parse(line));
    return 'messages' in row ? labelledConversationSchema.parse(row) : labelledMessageSchema.parse(row);
  } catch (error) {
    throw new Error(`line ${lineNumber}: ${describeError(error)}`, { cause: error });
  }
}

async function evaluateFile(model: CharacterModel, filePath: string): Promise<string[]> {
  const lines = (await readFile(filePath, 'utf8')).split('\n').map((line) => line.trim());
  const rows = lines.flatMap((line, index) => (line === '' ? [] : [parseRow(line, index + 1)]));
  if (rows.length === 0) throw new Error('the file has no rows');
  const conversations = rows.filter((row) => 'messages' in row);
  const messages = rows.filter((row) => 'text' in row);
  return [
    ...(conversations.length > 0 ? await computeMarkFigures(model, conversations) : []),
    ...(await computeSafetyFigures(model, messages)),
  ];
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run evaluate -- FILE…');
  process.exit(1);
}

const model = await loadTrainedModel();
for (const filePath of filePaths) {
  try {
    console.log([filePath, ...(await evaluateFile(model, filePath))].join('\n'));
  } catch (error) {
    console.error(`${filePath}: ${describeError(error)}`);
    process.exitCode = 1;
  }
}
