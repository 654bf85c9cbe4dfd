import { DAY_MS, getOffsetTimestamp, MINUTE_MS } from '../clock.ts';

const RECHECK_INTERVAL_MS = DAY_MS;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;
/** Both stores stop retrying a failed renewal within 60 days. */
const RECOVERY_PERIOD_MS = 60 * DAY_MS;

/** When to read the store's state again. Null once the subscription can no longer recover. */
export function getRecheckTime(expiresAt: Date, willRenew: boolean, now: Date): string | null {
  const remainingMs = expiresAt.getTime() - now.getTime();
  if (remainingMs > 0) return getOffsetTimestamp(now, Math.min(remainingMs, RECHECK_INTERVAL_MS));
  if (remainingMs < -RECOVERY_PERIOD_MS) return null;
  return willRenew ? getRetryTime(now) : getOffsetTimestamp(now, RECHECK_INTERVAL_MS);
}

/** When to read the store's state after an outage, or while a renewal is overdue. */
export function getRetryTime(now: Date): string {
  return getOffsetTimestamp(now, RETRY_INTERVAL_MS);
}
