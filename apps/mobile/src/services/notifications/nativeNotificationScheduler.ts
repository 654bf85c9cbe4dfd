import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';
import { createSerialQueue } from '../../storage/serialQueue.ts';
import {
  type NotificationPermission,
  type NotificationScheduler,
  notificationTargetSchema,
  type PlannedNotification,
} from './notificationScheduler.ts';
import { createTapBuffer } from './tapBuffer.ts';

const ANDROID_CHANNEL = { id: 'progress', name: 'Reports and nudges' };

async function mapPermission({ authorizationStatus }: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(ANDROID_CHANNEL.id)) ? 'denied' : 'granted';
}

async function replaceSchedule(notifications: readonly PlannedNotification[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  if (notifications.length === 0) return;
  await notifee.createChannel(ANDROID_CHANNEL);
  for (const { id, title, body, deliveryTimeMs, target } of notifications) {
    // The library throws on a timestamp that has passed since planning.
    if (deliveryTimeMs <= Date.now()) continue;
    await notifee.createTriggerNotification(
      { id, title, body, data: target, android: { channelId: ANDROID_CHANNEL.id } },
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      {
        type: TriggerType.TIMESTAMP,
        timestamp: deliveryTimeMs,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
}

/** Call it from the entry module: the background handler must be registered before the app renders. */
export function createNativeNotificationScheduler(): NotificationScheduler {
  const enqueueTask = createSerialQueue();
  const { addTapListener, emitTap, discardPendingTap } = createTapBuffer();
  // A cold-start tap arrives both as an event and as the initial notification, in either order.
  const tappedIds = new Set<string | undefined>();

  function handleTap(notification: Notification | undefined): void {
    const target = notificationTargetSchema.safeParse(notification?.data).data;
    if (!target || tappedIds.has(notification?.id)) return;
    tappedIds.add(notification?.id);
    emitTap(target);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  void notifee.getInitialNotification().then((initialTap) => handleTap(initialTap?.notification));

  return {
    getPermission: async () => mapPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => mapPermission(await notifee.requestPermission({ badge: false })),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    replaceSchedule: (notifications) => enqueueTask(() => replaceSchedule(notifications)),
    cancelAll() {
      discardPendingTap();
      return enqueueTask(() => notifee.cancelAllNotifications());
    },
    addTapListener,
  };
}
