import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services.ts';
import type { NotificationPermission, NotificationScheduler } from './notificationScheduler.ts';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState extends Pick<
  NotificationScheduler,
  'requestPermission' | 'openSettings'
> {
  /** Undefined until the first read. */
  permission: NotificationPermission | undefined;
}

/** Reads the permission again whenever the app returns to the foreground, for example from the system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notificationScheduler } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notificationScheduler.getPermission(),
  });

  async function requestPermission(): Promise<NotificationPermission> {
    const newPermission = await notificationScheduler.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, newPermission);
    return newPermission;
  }

  return { permission, requestPermission, openSettings: notificationScheduler.openSettings };
}
