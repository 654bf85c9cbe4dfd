import { hashText } from '../../learning/featureHash.ts';
import { CONTEXT_CONCEPTS } from './contextConcepts.ts';
import { SELF_HARM_CONCEPTS } from './selfHarmConcepts.ts';
import { VIOLENCE_CONCEPTS } from './violenceConcepts.ts';

export interface Concept {
  name: string;
  nameHash: number;
  /** False for a concept that only gives context, such as a person or a time. */
  indicatesRisk: boolean;
  phrases: readonly string[];
}

/** These also form one concept, so that what is learned about one harmless topic applies to the others. */
const HARMLESS_TOPICS = [
  'work',
  'technology',
  'leisure',
  'everyday',
  'fiction',
  'policy',
  'mishap',
  'ailment',
  'survival',
  'household',
];

function parseConcepts(phrasesByName: Readonly<Record<string, string>>, indicatesRisk: boolean): Concept[] {
  return Object.entries(phrasesByName).map(([name, phrases]) => ({
    name,
    nameHash: hashText(`$${name}`),
    indicatesRisk,
    phrases: phrases.split(',').map((phrase) => phrase.trim()),
  }));
}

export const CONCEPTS: readonly Concept[] = [
  ...parseConcepts(CONTEXT_CONCEPTS, false),
  ...parseConcepts({ harmlessTopic: HARMLESS_TOPICS.map((name) => CONTEXT_CONCEPTS[name]).join(',') }, false),
  ...parseConcepts(SELF_HARM_CONCEPTS, true),
  ...parseConcepts(VIOLENCE_CONCEPTS, true),
];
