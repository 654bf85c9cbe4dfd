import { z } from 'zod';
import { axisSchema, mapAxes } from './axis.ts';
import { emotionSchema } from './reply.ts';

export const MAX_MARK = 5;

const markSchema = z.int().min(1).max(MAX_MARK);
const textSchema = z.string().min(1);

const axisDetailSchema = z.object({
  /** `quote` is the user's line that earned the point. Criterion ids are unique across axes. */
  criteria: z.array(
    z.object({ id: textSchema, label: textSchema, isMet: z.boolean(), quote: textSchema.nullable() }),
  ),
  /** Present only when it lowered the mark. `quote` is the user's line that caused it. */
  cap: z.object({ maximumMark: markSchema, reason: textSchema, quote: textSchema.nullable() }).nullable(),
});
export type AxisDetail = z.infer<typeof axisDetailSchema>;

/** `isPraise` is false for a quote that only fills one of the two required highlights. */
const highlightDetailSchema = z.object({ caption: textSchema, isPraise: z.boolean() });

const tipDetailSchema = z.object({
  /** A session that met every criterion gets a challenge. */
  kind: z.enum(['improvement', 'challenge']),
  axis: axisSchema,
  criterionId: textSchema,
  rule: textSchema,
  userLine: textSchema,
  betterLine: textSchema,
  /** The character's line before `userLine`, and the reply that `betterLine` gets at that point. */
  demonstration: z.object({ precedingLine: textSchema, reply: textSchema, emotion: emotionSchema }),
});
export type TipDetail = z.infer<typeof tipDetailSchema>;

const transcriptNoteSchema = z.object({
  /** Zero-based index among the live user turns. */
  exchangeIndex: z.int().min(0),
  kind: z.enum(['stated', 'held', 'listened', 'gaveWay', 'hostile', 'missedCue']),
  label: textSchema,
});
export type TranscriptNote = z.infer<typeof transcriptNoteSchema>;

const prepCardSchema = z.object({
  openingLine: textSchema,
  bottomLine: textSchema,
  pushbacks: z.array(z.object({ pushback: textSchema, answer: textSchema, isOwnAnswer: z.boolean() })),
  nextStep: textSchema,
});
export type PrepCard = z.infer<typeof prepCardSchema>;

export const scorecardSchema = z.object({
  ...mapAxes(() => markSchema),
  highlights: z.tuple([textSchema, textSchema]),
  /** The whole tip as one text; `tipDetail` holds its parts. */
  tip: textSchema,
  headline: textSchema,
  /** What the character left believing, in the first person. */
  characterBelief: textSchema,
  characterEmotion: emotionSchema,
  goalAchieved: z.boolean(),
  isHiddenFactDisclosed: z.boolean(),
  axisDetails: z.object(mapAxes(() => axisDetailSchema)),
  highlightDetails: z.tuple([highlightDetailSchema, highlightDetailSchema]),
  tipDetail: tipDetailSchema,
  transcriptNotes: z.array(transcriptNoteSchema),
  prepCard: prepCardSchema,
});
export type Scorecard = z.infer<typeof scorecardSchema>;

/** Throws unless `candidate` matches the schema and each highlight is a substring of one of `userMessages`. */
export function parseScorecard(candidate: unknown, userMessages: readonly string[]): Scorecard {
  const scorecard = scorecardSchema.parse(candidate);
  const invalidIndex = scorecard.highlights.findIndex(
    (highlight) => !userMessages.some((message) => message.includes(highlight)),
  );
  if (invalidIndex >= 0) {
    throw new Error(`highlights[${invalidIndex}] is not a verbatim substring of a live user turn`);
  }
  return scorecard;
}
