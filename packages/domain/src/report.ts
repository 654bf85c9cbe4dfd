import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives.ts';
import { createUserTextSchema } from './text.ts';

export const MAX_REPORT_NOTE_LENGTH = 300;

export const REPORT_REASONS = ['offensive', 'harmful', 'inaccurate', 'other'] as const;
const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportDraftSchema = z.object({
  turnId: idSchema,
  reason: reportReasonSchema,
  note: createUserTextSchema(MAX_REPORT_NOTE_LENGTH).nullish(),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

export const reportSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  turnId: idSchema,
  reason: reportReasonSchema,
  note: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
