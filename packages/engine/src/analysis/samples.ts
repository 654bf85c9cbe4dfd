export interface SampleClause {
  text: string;
  acts: string[];
  intentIds: string[];
}

const TAGGED_CLAUSE_PATTERN = /\[([\w+]+)(?::([\w+]+))?\]([^[]+)/g;

/** Parses text in which `[act+act:intent+intent]` labels the clause that follows it. */
export function parseSamples(source: string): SampleClause[] {
  return Array.from(source.matchAll(TAGGED_CLAUSE_PATTERN), ([, acts = '', intentIds, text = '']) => ({
    text: text.trim(),
    acts: acts.split('+'),
    intentIds: intentIds?.split('+') ?? [],
  }));
}
