import { emotionSchema } from '@coach/domain/reply';
import { z } from 'zod';

const textSchema = z.string().trim().min(1);
const idSchema = z.string().regex(/^[a-z][A-Za-z0-9]*$/, 'Expected a camelCase id');
/** The syntax is described in `condition.ts`. */
const conditionSchema = textSchema;

const lineGroupSchema = z.strictObject({
  /** Interchangeable wordings. */
  text: z.union([textSchema, z.array(textSchema).min(1)]),
  when: conditionSchema.optional(),
  emotion: emotionSchema.optional(),
  /** The move that follows this line, or `none` to end the reply here. By default the policy selects one. */
  next: idSchema.optional(),
  /** The move that this line itself makes: the user's next message is read against that move's answers. */
  asks: idSchema.optional(),
});
const linesSchema = z.array(z.union([textSchema, lineGroupSchema])).min(1);
export type LineScripts = z.infer<typeof linesSchema>;

const intentKindSchema = z.enum([
  'proposition',
  'request',
  'offer',
  'acknowledgement',
  'remark',
  'question',
  'probe',
  'concession',
  'mistake',
  'insult',
]);
export type IntentKind = z.infer<typeof intentKindSchema>;

/** Kinds that advance the goal. One clause can hold several: "two went out unchecked and one cost 4,000". */
export const STATEMENT_KINDS: readonly IntentKind[] = ['proposition', 'request', 'offer'];

/** Something that the user may say, and the character's reactions to it. */
const intentSchema = z.strictObject({
  kind: intentKindSchema,
  /** States a specific fact or its effect, which earns a Clarity point. */
  isSpecific: z.boolean().optional(),
  /** A mistake that is the scenario's failure condition. Every concession is one. */
  isFailure: z.boolean().optional(),
  /** Intents that count as said together with this one. */
  implies: z.array(idSchema).optional(),
  /** While this does not hold, the intent needs more evidence. */
  expectedWhen: conditionSchema.optional(),
  patterns: z.array(textSchema),
  examples: z.array(textSchema).min(6),
  counterexamples: z.array(textSchema).optional(),
  emotion: emotionSchema,
  lines: linesSchema,
  /** For a concession that is only inferred: questions that check whether the user meant it. */
  checkLines: linesSchema.optional(),
});
export type IntentScript = z.infer<typeof intentSchema>;

const hintScriptSchema = z.strictObject({
  when: conditionSchema.optional(),
  aim: textSchema,
  lines: z.array(textSchema).min(1),
});
export type HintScript = z.infer<typeof hintScriptSchema>;

const answerSchema = z.strictObject({
  when: conditionSchema,
  means: z.enum(['held', 'conceded']).optional(),
  /** The intent that this answer amounts to. */
  states: idSchema.optional(),
  /** Without lines, the character reacts as to the stated intent. */
  lines: linesSchema.optional(),
});
export type AnswerScript = z.infer<typeof answerSchema>;

/** Something with which the character leads, and what each kind of answer to it means. */
const moveSchema = z.strictObject({
  kind: z.enum(['opening', 'prompt', 'pushback', 'cue', 'question', 'escalation', 'followUp']),
  when: conditionSchema.optional(),
  /** Moves of a lower tier are played first. The default is 1. */
  tier: z.int().min(1).max(3).optional(),
  emotion: emotionSchema,
  lines: linesSchema,
  /** The first answer whose condition holds applies. */
  answers: z.array(answerSchema),
  /** Intents that users often reply with, and that need less evidence after this move. */
  expects: z.array(idSchema).optional(),
  hint: hintScriptSchema.optional(),
});
export type MoveScript = z.infer<typeof moveSchema>;

const reactionKindSchema = z.enum([
  'disclosure',
  'yielding',
  'readBack',
  'concededClosing',
  'interruption',
  'concession',
  'concessionCheck',
  'concessionDenied',
  'retraction',
  'attack',
  'dismissive',
  'repair',
  'meta',
  'repetition',
  'gibberish',
  'silence',
  'offTopic',
  'jargon',
  'clarificationRequest',
  'openQuestion',
  'closedQuestion',
  'agreementCheck',
  'empathy',
  'reflection',
  'reassurance',
  'thanks',
  'praise',
  'apology',
  'ownership',
  'agenda',
  'refusal',
  'consequence',
  'redirect',
  'request',
  'advice',
  'offer',
  'nextStep',
  'hedge',
  'retreat',
  'blameShift',
  'agreement',
  'backchannel',
  'greeting',
  'closing',
  'topicWord',
  'fallback',
]);
export type ReactionKind = z.infer<typeof reactionKindSchema>;

const tipSchema = z.strictObject({ rule: textSchema.startsWith('Try '), line: textSchema });
export type TipScript = z.infer<typeof tipSchema>;
const conditionalTextSchema = z.strictObject({ when: conditionSchema.optional(), text: textSchema });

const coachingSchema = z.strictObject({
  goalItems: z
    .array(z.strictObject({ id: idSchema, label: textSchema, when: conditionSchema, tip: tipSchema }))
    .length(4),
  tips: z.record(
    z.enum([
      'coreMessage',
      'specificFact',
      'openQuestion',
      'acknowledgement',
      'disclosure',
      'uptake',
      'hold',
    ]),
    tipSchema,
  ),
  /** The first hint whose condition holds applies: `urgent` ones, then the pending move's, then `general` ones. */
  hints: z.strictObject({ urgent: z.array(hintScriptSchema), general: z.array(hintScriptSchema).min(1) }),
  /** What the character leaves believing. The first entry whose condition holds applies. */
  beliefs: z.array(conditionalTextSchema.extend({ emotion: emotionSchema })).min(1),
  /** Names the failure condition on the scorecard. */
  failureLabel: textSchema,
  prepCard: z.strictObject({ bottomLine: textSchema, nextStep: textSchema }),
});
export type CoachingScript = z.infer<typeof coachingSchema>;

export const personaScriptSchema = z.strictObject({
  scenarioId: textSchema,
  characterName: textSchema,
  /** Holds once the user has delivered the message that the conversation is for. */
  coreMessage: conditionSchema,
  /** Further messages that count as holding a pushback, beside refusals, propositions and requests. */
  heldBy: conditionSchema.optional(),
  /** Scales the difficulty's interruption rate; 0 for a character who never interrupts. */
  interruptionFactor: z.number().min(0).max(3),
  /** Each value is a comma-separated list of words and phrases. */
  concepts: z.record(idSchema, textSchema),
  /** Concepts that only someone talking about this situation would use. */
  specificConcepts: z.array(idSchema).min(2),
  /** Lower-case phrases that would give the hidden fact away. The catalogue check keeps them out of early hints. */
  hiddenFactPhrases: z.array(textSchema).min(2),
  intents: z.record(idSchema, intentSchema),
  moves: z.record(idSchema, moveSchema),
  reactions: z.record(reactionKindSchema, linesSchema),
  /** The first eligible line of each entry joins the `{terms}` of a `readBack` line. */
  agreedTerms: z.array(z.array(conditionalTextSchema).min(1)).min(1),
  coaching: coachingSchema,
  samples: z.string(),
});
export type PersonaScript = z.infer<typeof personaScriptSchema>;
