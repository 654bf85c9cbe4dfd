import { createProgressRecord } from '@coach/domain/progress';
import { planMonthlyReports, planNudges } from '../../src/features/notifications/planNotifications.ts';
import { createSavedSession } from '../support/historyFixtures.ts';

const SCENARIOS = [
  { id: 'say-no', title: 'Say no', taughtAxis: 'firmness' },
  { id: 'set-boundary', title: 'Set a boundary', taughtAxis: 'firmness' },
  { id: 'agree-plan', title: 'Agree a plan', taughtAxis: 'outcome' },
];
// Timestamps without an offset are local times, so the tests hold in every time zone.
const ANCHOR = new Date('2027-03-01T09:30');

function createRecord(localTime, marks = [4, 4, 2, 4]) {
  return createProgressRecord(
    createSavedSession(1, { scenarioId: 'say-no', marks, endedAt: new Date(localTime).toISOString() }),
  );
}

function planTestNudges(options = {}) {
  return planNudges({
    anchor: ANCHOR,
    now: ANCHOR,
    records: [createRecord('2027-02-01T12:00')],
    scenarios: SCENARIOS,
    ...options,
  });
}

describe('monthly reports', () => {
  it.each([
    ['2026-12-31T23:59', '2027-01-01T18:00', '2026-12', 'Your December 2026 report'],
    ['2027-01-01T17:59', '2027-01-01T18:00', '2026-12', 'Your December 2026 report'],
    ['2027-01-01T18:00', '2027-02-01T18:00', '2027-01', 'Your January 2027 report'],
    ['2027-01-31T10:00', '2027-02-01T18:00', '2027-01', 'Your January 2027 report'],
  ])('at %s, the next one is due at %s and covers %s', (now, expectedTime, month, title) => {
    expect(planMonthlyReports(new Date(now))[0]).toMatchObject({
      title,
      deliveryTimeMs: Date.parse(expectedTime),
      target: { kind: 'monthlyReport', month },
    });
  });

  it('delivers each one on a 1st, after its UTC month has ended', () => {
    for (const { deliveryTimeMs, target } of planMonthlyReports(ANCHOR)) {
      expect(new Date(deliveryTimeMs).getDate()).toBe(1);
      expect(new Date(deliveryTimeMs).toISOString().slice(0, 7) > target.month).toBe(true);
    }
  });
});

describe('nudges', () => {
  it.each([
    ['2027-03-01T09:30', '2027-03-15T18:00'],
    ['2027-03-09T23:00', '2027-03-15T18:00'],
    ['2027-03-15T17:59', '2027-03-15T18:00'],
    ['2027-03-15T18:00', '2027-03-29T18:00'],
    ['2027-03-29T18:30', '2027-04-12T18:00'],
    ['2027-11-08T17:30', '2027-11-08T18:00'],
    ['2027-01-01T12:00', '2027-03-15T18:00'],
  ])('planned at %s, the next one stays on the anchor’s fortnight at %s', (now, expectedTime) => {
    expect(planTestNudges({ now: new Date(now) })[0].deliveryTimeMs).toBe(Date.parse(expectedTime));
  });

  it('names the weakest axis by the tie-break order, and a scenario that teaches it', () => {
    expect(planTestNudges({ records: [createRecord('2027-02-01T12:00', [2, 2, 2, 2])] })[0]).toMatchObject({
      title: 'Work on Outcome next',
      body: expect.stringContaining('“Agree a plan”'),
      target: { kind: 'nudge', scenarioId: 'agree-plan' },
    });
  });

  it('prefers a scenario that was not played in the 14 days before each delivery', () => {
    const nudges = planTestNudges({
      now: new Date('2027-03-10T12:00'),
      records: [createRecord('2027-03-10T11:00')],
    });
    expect(nudges.slice(0, 2).map(({ target }) => target.scenarioId)).toEqual(['set-boundary', 'say-no']);
  });

  it('plans none before the first session', () => {
    expect(planTestNudges({ records: [] })).toEqual([]);
  });
});

it('uses unique ids and stays within the iOS limit of pending notifications', () => {
  const ids = [...planMonthlyReports(ANCHOR), ...planTestNudges()].map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.length).toBeLessThanOrEqual(60);
});
