import type { NotificationScheduler, NotificationTarget } from './notificationScheduler.ts';

interface TapBuffer extends Pick<NotificationScheduler, 'addTapListener'> {
  emitTap: (target: NotificationTarget) => void;
  discardPendingTap: () => void;
}

/** Holds the latest tap until there is a listener, which requires navigation and a signed-in user. */
export function createTapBuffer(): TapBuffer {
  const listeners = new Set<(target: NotificationTarget) => void>();
  let pendingTarget: NotificationTarget | null = null;

  function emitTap(target: NotificationTarget): void {
    pendingTarget = listeners.size === 0 ? target : null;
    listeners.forEach((listener) => listener(target));
  }

  return {
    emitTap,
    discardPendingTap() {
      pendingTarget = null;
    },
    addTapListener(listener) {
      listeners.add(listener);
      if (pendingTarget) emitTap(pendingTarget);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
