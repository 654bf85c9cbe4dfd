import { z } from 'zod';
import { tierSchema } from './entitlement.ts';
import { idSchema, timestampSchema } from './primitives.ts';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  createdAt: timestampSchema,
  disclaimerAcceptedAt: timestampSchema.nullable(),
  tier: tierSchema,
  notifyMonthly: z.boolean(),
  notifyNudge: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const notificationSettingsSchema = userSchema
  .pick({ notifyMonthly: true, notifyNudge: true })
  .partial();
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
