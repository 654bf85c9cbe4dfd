import { monthSchema } from '@coach/domain/month';
import { scenarioIdSchema } from '@coach/domain/primitives';
import { z } from 'zod';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What a tap on the notification opens. */
export const notificationTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('monthlyReport'), month: monthSchema }),
  z.object({ kind: z.literal('nudge'), scenarioId: scenarioIdSchema }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface PlannedNotification {
  id: string;
  title: string;
  body: string;
  deliveryTimeMs: number;
  target: NotificationTarget;
}

export interface NotificationScheduler {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  /** Makes `notifications` the only pending ones. */
  replaceSchedule: (notifications: readonly PlannedNotification[]) => Promise<void>;
  /** Removes pending and displayed notifications. */
  cancelAll: () => Promise<void>;
  /** A tap that precedes the listener, such as the one that launched the app, is delivered once. */
  addTapListener: (listener: (target: NotificationTarget) => void) => () => void;
}
