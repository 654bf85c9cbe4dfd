import type {
  NotificationPermission,
  NotificationScheduler,
  NotificationTarget,
  PlannedNotification,
} from '@coach/mobile/src/services/notifications/notificationScheduler.ts';
import { createTapBuffer } from '@coach/mobile/src/services/notifications/tapBuffer.ts';
import { createFakeState, type FakeState } from './fakeState.ts';

const STORAGE_KEY = 'fakeNotificationScheduler';

interface SchedulerState {
  permission: NotificationPermission;
  schedule: readonly PlannedNotification[];
  /** The tap that the next instance receives, as after a cold start. */
  launchTarget: NotificationTarget | null;
}

export interface FakeNotificationScheduler extends NotificationScheduler, FakeState<SchedulerState> {
  emitTap: (target: NotificationTarget) => void;
}

/** With `storage`, the state survives a reload, as the operating system's does. */
export function createFakeNotificationScheduler(
  storage?: Pick<Storage, 'getItem' | 'setItem'>,
): FakeNotificationScheduler {
  const { addTapListener, emitTap, discardPendingTap } = createTapBuffer();
  const storedState = JSON.parse(storage?.getItem(STORAGE_KEY) ?? '{}') as Partial<SchedulerState>;
  const state = createFakeState<SchedulerState>({
    permission: 'undetermined',
    schedule: [],
    launchTarget: null,
  });
  state.addListener(() => storage?.setItem(STORAGE_KEY, JSON.stringify(state.getState())));
  state.updateState({ ...storedState, launchTarget: null });
  if (storedState.launchTarget) emitTap(storedState.launchTarget);

  return {
    ...state,
    emitTap,
    addTapListener,
    getPermission: () => Promise.resolve(state.getState().permission),
    requestPermission() {
      if (state.getState().permission === 'undetermined') state.updateState({ permission: 'granted' });
      return Promise.resolve(state.getState().permission);
    },
    openSettings: () => Promise.resolve(),
    replaceSchedule: (schedule) => Promise.resolve(state.updateState({ schedule })),
    cancelAll() {
      discardPendingTap();
      return Promise.resolve(state.updateState({ schedule: [] }));
    },
  };
}
