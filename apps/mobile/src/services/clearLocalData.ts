import type { Services } from './services.ts';

/** Removes everything that the phone holds about the previous user. */
export async function clearLocalData({ localStore, notificationScheduler }: Services): Promise<void> {
  await Promise.all([localStore.clearAll(), notificationScheduler.cancelAll()]);
}
