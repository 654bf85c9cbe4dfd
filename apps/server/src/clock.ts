export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** The ISO timestamp `offsetMs` after `now`. */
export function getOffsetTimestamp(now: Date, offsetMs: number): string {
  return new Date(now.getTime() + offsetMs).toISOString();
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
