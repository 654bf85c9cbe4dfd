import { getMonth } from '@coach/domain/month';
import { computeProgress, type ProgressRecord } from '@coach/domain/progress';
import type { Scenario } from '@coach/domain/scenario';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInDays } from 'date-fns/differenceInDays';
import { formatMonth } from '../../components/formatMonth.ts';
import { AXIS_LABELS } from '../../components/labels.ts';
import type { PlannedNotification } from '../../services/notifications/notificationScheduler.ts';

/** By this local hour on the 1st, the previous UTC month has ended in every time zone. */
const DELIVERY_HOUR = 18;
const NUDGE_INTERVAL_DAYS = 14;

// A repeating trigger has fixed content, so each occurrence is planned separately, a year ahead.
// The total must stay below iOS's limit of 64 pending notifications.
const PLANNED_REPORT_COUNT = 12;
const PLANNED_NUDGE_COUNT = 26;

export function planMonthlyReports(now: Date): PlannedNotification[] {
  const currentMonthDelivery = new Date(now.getFullYear(), now.getMonth(), 1, DELIVERY_HOUR);
  const firstMonthOffset = currentMonthDelivery > now ? 0 : 1;
  return Array.from({ length: PLANNED_REPORT_COUNT }, (_, index) => {
    const deliveryTime = addMonths(currentMonthDelivery, firstMonthOffset + index);
    const month = getMonth(new Date(Date.UTC(deliveryTime.getFullYear(), deliveryTime.getMonth() - 1)));
    return {
      id: `monthly-report-${month}`,
      title: `Your ${formatMonth(month)} report`,
      body: 'See your leadership score and how each skill moved.',
      deliveryTimeMs: deliveryTime.getTime(),
      target: { kind: 'monthlyReport', month },
    };
  });
}

interface NudgeOptions {
  /** Nudges fall a whole number of fortnights after this day. */
  anchor: Date;
  now: Date;
  records: readonly ProgressRecord[];
  scenarios: readonly Scenario[];
}

export function planNudges({ anchor, now, records, scenarios }: NudgeOptions): PlannedNotification[] {
  const anchorTime = new Date(anchor.getFullYear(), anchor.getMonth(), anchor.getDate(), DELIVERY_HOUR);
  const elapsedIntervalCount = Math.max(
    0,
    Math.floor(differenceInDays(now, anchorTime) / NUDGE_INTERVAL_DAYS),
  );
  const nudgeNumbers = Array.from(
    { length: PLANNED_NUDGE_COUNT },
    (_, index) => elapsedIntervalCount + index + 1,
  );

  return nudgeNumbers.flatMap((nudgeNumber) => {
    const deliveryTime = addDays(anchorTime, nudgeNumber * NUDGE_INTERVAL_DAYS);
    const { axisSummary } = computeProgress(records, scenarios, deliveryTime);
    const scenario = scenarios.find(({ id }) => id === axisSummary?.suggestedScenarioId);
    if (!axisSummary || !scenario) return [];
    return {
      id: `nudge-${deliveryTime.getTime()}`,
      title: `Work on ${AXIS_LABELS[axisSummary.weakestAxis]} next`,
      body: `It has the most room to grow. Try “${scenario.title}”: it takes about five minutes.`,
      deliveryTimeMs: deliveryTime.getTime(),
      target: { kind: 'nudge', scenarioId: scenario.id },
    };
  });
}
