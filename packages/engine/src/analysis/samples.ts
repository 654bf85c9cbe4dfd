import { DIALOGUE_ACTS } from './dialogueAct.ts';

export interface SampleClause {
  text: string;
  acts: string[];
  /** Indexes of `acts` in `DIALOGUE_ACTS`. */
  actIndexes: number[];
  intentIds: string[];
}

const TAGGED_CLAUSE_PATTERN = /\[([\w+]+)(?::([\w+]+))?\]([^[]+)/g;

/** Parses text in which `[act+act:intent+intent]` labels the clause that follows it. */
export function parseSamples(source: string): SampleClause[] {
  return Array.from(source.matchAll(TAGGED_CLAUSE_PATTERN), ([, acts = '', intentIds, text = '']) => ({
    text: text.trim(),
    acts: acts.split('+'),
    actIndexes: acts.split('+').map((name) => DIALOGUE_ACTS.findIndex((act) => act === name)),
    intentIds: intentIds?.split('+') ?? [],
  }));
}

/** Returns each line of `source` as a message, without its context and labels. */
export function listSampleMessages(source: string): string[] {
  return source
    .replace(/^[^[\n]+|\[.*?\] */gm, '')
    .trim()
    .split('\n');
}

/** Returns the flags before a sample line's first label, which say at what point of a conversation it was sent. */
export function parseSampleContext(line: string): string[] {
  return line.split('[', 1)[0]?.match(/\S+/g) ?? [];
}
