import { z } from 'zod';
import { difficultySchema } from './difficulty.ts';
import { tierSchema } from './entitlement.ts';
import { idSchema, scenarioIdSchema, timestampSchema } from './primitives.ts';
import { emotionSchema, hintSchema } from './reply.ts';
import { messageTextSchema } from './text.ts';

const modeSchema = z.enum(['text', 'voice']);
export type Mode = z.infer<typeof modeSchema>;

const sessionStatusSchema = z.enum(['briefing', 'active', 'scoring', 'scored', 'stoppedCrisis', 'abandoned']);
export type SessionStatus = z.infer<typeof sessionStatusSchema>;

const endReasonSchema = z.enum(['limit', 'wrapUp', 'crisis', 'abandoned']);
export type EndReason = z.infer<typeof endReasonSchema>;

export const sessionSetupSchema = z.object({
  scenarioId: scenarioIdSchema,
  difficulty: difficultySchema,
  mode: modeSchema,
});
export type SessionSetup = z.infer<typeof sessionSetupSchema>;

export const sessionVersionSchema = z.int32().min(0);

export const sessionSchema = sessionSetupSchema.extend({
  id: idSchema,
  userId: idSchema,
  status: sessionStatusSchema,
  /** The user's tier at activation, which fixes the session's permissions, extension and ads. */
  tier: tierSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  endReason: endReasonSchema.nullable(),
  exchangeLimit: z.int(),
  exchangesUsed: z.int(),
  rewindUsed: z.boolean(),
  /** True once the scored session is in the user's history. */
  isSaved: z.boolean(),
  /** Increases with every change. Send and rewind pass it as `expectedVersion`. */
  version: sessionVersionSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const turnSchema = z.object({
  /** Unique within the session. A user turn's id is the `messageId` that it was sent with. */
  id: idSchema,
  /** 0 is the character's opening line. A rewind leaves a gap. */
  index: z.int(),
  speaker: z.enum(['user', 'character']),
  text: z.string(),
  /** Null for a user turn. */
  emotion: emotionSchema.nullable(),
  createdAt: timestampSchema,
});
export type Turn = z.infer<typeof turnSchema>;

export const sessionStateSchema = z.object({
  session: sessionSchema,
  /** The live turns in order. Rewound turns never leave the server. */
  turns: z.array(turnSchema),
  /** `hint` and `isConcluded` belong to the last live character turn. `hint` is null without one. */
  hint: hintSchema.nullable(),
  isConcluded: z.boolean(),
});
export type SessionState = z.infer<typeof sessionStateSchema>;

export const outgoingMessageSchema = z.object({
  messageId: idSchema,
  text: messageTextSchema,
  expectedVersion: sessionVersionSchema,
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** A crisis is reported whatever the session's state. `state` is null if the session no longer exists. */
const crisisResultSchema = z.object({
  safetyVerdict: z.literal('crisis'),
  state: sessionStateSchema.nullable(),
});
export type CrisisResult = z.infer<typeof crisisResultSchema>;

/** With `blocked`, nothing was stored and no exchange was counted. */
export const sendResultSchema = z.discriminatedUnion('safetyVerdict', [
  z.object({ safetyVerdict: z.enum(['safe', 'blocked']), state: sessionStateSchema }),
  crisisResultSchema,
]);
export type SendResult = z.infer<typeof sendResultSchema>;

export const wrapUpResultSchema = z.discriminatedUnion('safetyVerdict', [
  z.object({ safetyVerdict: z.literal('safe'), state: sessionStateSchema }),
  crisisResultSchema,
]);
export type WrapUpResult = z.infer<typeof wrapUpResultSchema>;
