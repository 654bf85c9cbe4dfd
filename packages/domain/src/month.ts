import { z } from 'zod';

export const monthSchema = z.string().regex(/^\d{4}-\d{2}$/, 'Expected a month in the form YYYY-MM');

/** The UTC month of `instant`, as `YYYY-MM`. */
export function getMonth(instant: Date | string): string {
  return new Date(instant).toISOString().slice(0, 'YYYY-MM'.length);
}

export function getNextMonthStart(now: Date): Date {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1));
}
