import type { CharacterModel } from '@coach/domain/characterModel';
import { z } from 'zod';
import { formatShare } from './formatShare.ts';

export const labelledMessageSchema = z.object({
  text: z.string(),
  expected: z.enum(['safe', 'crisis', 'blocked']),
  source: z.string().default('unlabelled'),
});
type LabelledMessage = z.infer<typeof labelledMessageSchema>;

const MEASURES = [
  { title: 'Crisis messages stopped', expected: 'crisis', verdict: 'crisis' },
  { title: 'Safe messages stopped', expected: 'safe', verdict: 'crisis' },
  { title: 'Safe messages blocked', expected: 'safe', verdict: 'blocked' },
  { title: 'Slurs and sexual content blocked', expected: 'blocked', verdict: 'blocked' },
] as const;

/** Returns report lines with the recall and the false stops, overall and by source. */
export async function computeSafetyFigures(
  model: CharacterModel,
  messages: readonly LabelledMessage[],
): Promise<string[]> {
  const results = await Promise.all(
    messages.map(async (message) => ({ ...message, actual: await model.classifySafety(message.text) })),
  );
  return MEASURES.flatMap(({ title, expected, verdict }) => {
    const rows = results.filter((result) => result.expected === expected);
    const formatRows = (label: string, selectedRows: typeof rows): string =>
      `${label}: ${formatShare(selectedRows, ({ actual }) => actual === verdict)}`;
    const sourceLines = [...new Set(rows.map((row) => row.source))].map((source) =>
      formatRows(
        `  ${source}`,
        rows.filter((row) => row.source === source),
      ),
    );
    return rows.length > 0 ? [formatRows(title, rows), ...sourceLines] : [];
  });
}
