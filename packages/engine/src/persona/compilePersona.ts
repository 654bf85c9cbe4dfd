import type { Emotion } from '@coach/domain/reply';
import { hashText } from '../learning/featureHash.ts';
import { parseCondition, type Condition } from './condition.ts';
import type {
  AnswerScript,
  HintScript,
  IntentScript,
  LineScripts,
  MoveScript,
  PersonaScript,
  ReactionKind,
} from './personaSchema.ts';

export interface Line {
  /** A hash of the text, so that it survives edits elsewhere in the script. */
  id: number;
  text: string;
  wordCount: number;
  condition: Condition;
  /** Intents whose remembered date the text needs; an empty string stands for the current message's date. */
  dateSlots: string[];
  emotion: Emotion | undefined;
  next: string | undefined;
  asks: string | undefined;
}

export interface Intent extends Pick<IntentScript, 'kind' | 'isSpecific' | 'isFailure' | 'implies'> {
  id: string;
  lines: Line[];
  checkLines: Line[];
  expectedWhen: Condition;
}

export interface Answer extends Pick<AnswerScript, 'means' | 'states'> {
  condition: Condition;
  lines: Line[];
}

export type Conditional<Script> = Script & { condition: Condition };

export interface Move extends Pick<MoveScript, 'kind' | 'emotion' | 'expects'> {
  id: string;
  idHash: number;
  tier: number;
  condition: Condition;
  lines: Line[];
  answers: Answer[];
  hint: Conditional<HintScript> | undefined;
}

/** A persona script with its conditions parsed and its line groups flattened. */
export interface Persona {
  script: PersonaScript;
  coreMessage: Condition;
  heldBy: Condition | undefined;
  intents: ReadonlyMap<string, Intent>;
  /** The first probe. It answers any question about a cue. */
  defaultProbe: Intent | undefined;
  moves: ReadonlyMap<string, Move>;
  reactions: Record<ReactionKind, Line[]>;
  agreedTerms: Line[][];
  goalItems: Conditional<PersonaScript['coaching']['goalItems'][number]>[];
  urgentHints: Conditional<HintScript>[];
  generalHints: Conditional<HintScript>[];
  beliefs: Conditional<PersonaScript['coaching']['beliefs'][number]>[];
}

/** Matches `{date}`, `{onDate}` and their `{date:intentId}` forms. */
export const DATE_SLOT_PATTERN = /\{(date|onDate)(?::(\w+))?\}/g;

function compileLines(scripts: LineScripts | undefined, defaultEmotion?: Emotion): Line[] {
  return (scripts ?? []).flatMap((script) => {
    const group = typeof script === 'string' ? { text: script } : script;
    const condition = parseCondition(group.when);
    return [group.text].flat().map((text) => ({
      id: hashText(text),
      text,
      wordCount: text.split(' ').length,
      condition,
      dateSlots: Array.from(text.matchAll(DATE_SLOT_PATTERN), (match) => match[2] ?? ''),
      emotion: group.emotion ?? defaultEmotion,
      next: group.next,
      asks: group.asks,
    }));
  });
}

function addCondition<Script extends { when?: string }>(script: Script): Conditional<Script> {
  return { ...script, condition: parseCondition(script.when) };
}

function compileIntent(id: string, script: IntentScript): Intent {
  return {
    ...script,
    id,
    lines: compileLines(script.lines, script.emotion),
    expectedWhen: parseCondition(script.expectedWhen),
    checkLines: compileLines(script.checkLines, 'hopeful'),
  };
}

function compileMove(id: string, script: MoveScript): Move {
  return {
    ...addCondition(script),
    id,
    idHash: hashText(id),
    tier: script.tier ?? 1,
    lines: compileLines(script.lines, script.emotion),
    answers: script.answers.map((answer) => ({ ...addCondition(answer), lines: compileLines(answer.lines) })),
    hint: script.hint && addCondition(script.hint),
  };
}

export function compilePersona(script: PersonaScript): Persona {
  const { goalItems, hints, beliefs } = script.coaching;
  const intents = Object.entries(script.intents).map(([id, intent]) => compileIntent(id, intent));
  const reactionEntries = Object.entries(script.reactions).map(([kind, lines]) => [
    kind,
    compileLines(lines),
  ]);
  return {
    script,
    coreMessage: parseCondition(script.coreMessage),
    heldBy: script.heldBy === undefined ? undefined : parseCondition(script.heldBy),
    intents: new Map(intents.map((intent) => [intent.id, intent])),
    defaultProbe: intents.find(({ kind }) => kind === 'probe'),
    moves: new Map(Object.entries(script.moves).map(([id, move]) => [id, compileMove(id, move)])),
    reactions: Object.fromEntries(reactionEntries) as Persona['reactions'],
    agreedTerms: script.agreedTerms.map((alternatives) => compileLines(alternatives)),
    goalItems: goalItems.map(addCondition),
    urgentHints: hints.urgent.map(addCondition),
    generalHints: hints.general.map(addCondition),
    beliefs: beliefs.map(addCondition),
  };
}
