import { createInterface } from 'node:readline';
import { loadTrainedModel } from '@coach/dev-server/trainedModel';
import { describeError } from '../describeError.ts';
import { conversationScriptSchema, simulateConversation } from './simulateConversation.ts';

const model = await loadTrainedModel();
const identifiedLineSchema = conversationScriptSchema.pick({ id: true });

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (line.trim() === '') continue;
  let input: unknown;
  try {
    input = JSON.parse(line.trim());
    console.log(JSON.stringify(await simulateConversation(model, conversationScriptSchema.parse(input))));
  } catch (error) {
    console.log(
      JSON.stringify({
        id: identifiedLineSchema.safeParse(input).data?.id ?? null,
        error: describeError(error),
      }),
    );
    process.exitCode = 1;
  }
}
