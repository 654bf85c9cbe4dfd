import { playableScenarios } from '@coach/catalog/public';
import { timestampSchema } from '@coach/domain/primitives';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useHistoryRecordsQuery } from '../../api/history.ts';
import { useUser } from '../../api/user.ts';
import { useEntitlement } from '../../services/billing/useEntitlement.ts';
import { useNotificationPermission } from '../../services/notifications/useNotificationPermission.ts';
import { useServices } from '../../services/services.ts';
import type { ValueKey, ValueStore } from '../../storage/localStore.ts';
import { planMonthlyReports, planNudges } from './planNotifications.ts';

const NUDGE_ANCHOR_KEY: ValueKey<string> = { name: 'nudgeAnchor', schema: timestampSchema };

async function getOrCreateNudgeAnchor(values: ValueStore): Promise<string> {
  const anchor = (await values.getValue(NUDGE_ANCHOR_KEY)) ?? new Date().toISOString();
  await values.setValue(NUDGE_ANCHOR_KEY, anchor);
  return anchor;
}

/** Replaces the pending notifications at launch and whenever the settings, tier, permission or history change. */
export function useNotificationSchedule(): void {
  const { localStore, notificationScheduler } = useServices();
  const { notifyMonthly, notifyNudge } = useUser();
  const { permission } = useNotificationPermission();
  const tier = useEntitlement()?.tier;
  const records = useHistoryRecordsQuery().data;

  const canNotify = tier === 'pro' && permission === 'granted';
  const isReportEnabled = canNotify && notifyMonthly;
  const isNudgeEnabled = canNotify && notifyNudge;
  const { data: anchor } = useQuery({
    queryKey: [NUDGE_ANCHOR_KEY.name],
    queryFn: () => getOrCreateNudgeAnchor(localStore.values),
    enabled: isNudgeEnabled,
    staleTime: Infinity,
  });
  const isLoading = !tier || !permission || (isNudgeEnabled && !anchor);

  useEffect(() => {
    if (isLoading || !records) return;
    const now = new Date();
    const notifications = [
      ...(isReportEnabled ? planMonthlyReports(now) : []),
      ...(isNudgeEnabled && anchor
        ? planNudges({ anchor: new Date(anchor), now, records, scenarios: playableScenarios })
        : []),
    ];
    notificationScheduler.replaceSchedule(notifications).catch((error: unknown) => {
      console.warn('replaceSchedule failed; the next launch repeats it', error);
    });
  }, [anchor, isLoading, isNudgeEnabled, isReportEnabled, notificationScheduler, records]);
}
