import { z } from 'zod';

export const CREATIVE_IDS = ['scenarios', 'voice', 'progress'] as const;
export type CreativeId = (typeof CREATIVE_IDS)[number];

export const AD_REPORT_REASONS = ['inappropriate', 'misleading', 'repetitive', 'other'] as const;
export type AdReportReason = (typeof AD_REPORT_REASONS)[number];

export const adReportSchema = z.object({
  creativeId: z.enum(CREATIVE_IDS),
  reason: z.enum(AD_REPORT_REASONS),
});
export type AdReport = z.infer<typeof adReportSchema>;
