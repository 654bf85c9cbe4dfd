import notifee, { AlarmType, AuthorizationStatus, EventType, TriggerType } from 'react-native-notify-kit';
import { createNativeNotificationScheduler } from '../../src/services/notifications/nativeNotificationScheduler.ts';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const TARGET = { kind: 'nudge', scenarioId: 'extra-work-request' };
const NOTIFICATION = { id: 'nudge-1', data: TARGET };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

function createPlannedNotification(id, deliveryTimeMs = Date.now() + 60_000) {
  return { id, title: 'Title', body: 'Body', deliveryTimeMs, target: TARGET };
}

function collectTaps(scheduler) {
  const targets = [];
  scheduler.addTapListener((target) => targets.push(target));
  return targets;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, false, 'undetermined'],
  [AuthorizationStatus.DENIED, false, 'denied'],
  [AuthorizationStatus.AUTHORIZED, false, 'granted'],
  [AuthorizationStatus.PROVISIONAL, false, 'granted'],
  [AuthorizationStatus.AUTHORIZED, true, 'denied'],
])(
  'maps status %d with isChannelBlocked %s to %s',
  async (authorizationStatus, isChannelBlocked, expectedPermission) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.requestPermission.mockResolvedValue({ authorizationStatus });
    notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);
    const scheduler = createNativeNotificationScheduler();

    expect(await scheduler.getPermission()).toBe(expectedPermission);
    expect(await scheduler.requestPermission()).toBe(expectedPermission);
  },
);

it('replaces the schedule with inexact alarms on a channel, and skips a time that has passed', async () => {
  const futureNotification = createPlannedNotification('future');
  await createNativeNotificationScheduler().replaceSchedule([
    createPlannedNotification('past', Date.now()),
    futureNotification,
  ]);

  const [{ id: channelId }] = notifee.createChannel.mock.lastCall;
  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  expect(notifee.createTriggerNotification.mock.calls).toEqual([
    [
      { id: 'future', title: 'Title', body: 'Body', data: TARGET, android: { channelId } },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: futureNotification.deliveryTimeMs,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ],
  ]);
});

it('cancels only after a scheduling in progress has finished', async () => {
  const scheduler = createNativeNotificationScheduler();
  await Promise.all([scheduler.replaceSchedule([createPlannedNotification('first')]), scheduler.cancelAll()]);

  expect(notifee.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder[0],
  );
});

it.each(['before', 'after'])(
  'delivers a cold-start tap once when its event arrives %s the initial notification',
  async (order) => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    const scheduler = createNativeNotificationScheduler();
    const [emitEvent] = notifee.onForegroundEvent.mock.lastCall;

    if (order === 'after') await notifee.getInitialNotification();
    const targets = collectTaps(scheduler);
    emitEvent(PRESS_EVENT);
    await notifee.getInitialNotification();

    expect(targets).toEqual([TARGET]);
  },
);

it('holds a background tap for the first listener only', async () => {
  const scheduler = createNativeNotificationScheduler();
  await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

  expect(collectTaps(scheduler)).toEqual([TARGET]);
  expect(collectTaps(scheduler)).toEqual([]);
});

it('discards a held tap on cancelAll', async () => {
  const scheduler = createNativeNotificationScheduler();
  await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);
  await scheduler.cancelAll();

  expect(collectTaps(scheduler)).toEqual([]);
});

it('ignores a delivery and a tap with unknown data', () => {
  const targets = collectTaps(createNativeNotificationScheduler());
  const [emitEvent] = notifee.onForegroundEvent.mock.lastCall;
  emitEvent({ ...PRESS_EVENT, type: EventType.DELIVERED });
  emitEvent({ ...PRESS_EVENT, detail: { notification: { id: 'other', data: { kind: 'unknown' } } } });

  expect(targets).toEqual([]);
});
