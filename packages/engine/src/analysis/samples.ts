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

/** Returns each line of `source` as a message, without its labels. */
export function listSampleMessages(source: string): string[] {
  return source
    .replace(/\[.*?\] */g, '')
    .trim()
    .split('\n');
}
