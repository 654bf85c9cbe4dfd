import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getQuota } from '../src/quota.ts';
import { getNextFreeWeeks, getRotationEnd, getWeeklyRotation, isInRotation } from '../src/rotation.ts';
import { createScenarios } from './support/scenarios.ts';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const scenarios = createScenarios();

const getRotation = (time) => getWeeklyRotation(scenarios, new Date(time));
const getPair = (time) => `${getRotation(time).originalScenarioId} ${getRotation(time).managerScenarioId}`;

function assertForAnyDate(predicate) {
  const dateArbitrary = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  fc.assert(fc.property(dateArbitrary, predicate), {
    seed: 1,
    numRuns: 30,
    examples: [[new Date('2026-12-20')]],
  });
}

test.each([
  ['2026-12-27T23:59:59.999Z', '2026-W52'],
  ['2026-12-28T00:00:00.000Z', '2026-W53'],
  ['2027-01-01T12:00:00.000Z', '2026-W53'],
  ['2027-01-04T00:00:00.000Z', '2027-W01'],
  ['2024-12-30T00:00:00.000Z', '2025-W01'],
])('%s is in %s', (time, isoWeek) => {
  expect(getRotation(time).isoWeek).toBe(isoWeek);
});

test('any 40 consecutive weeks give all 40 pairs, with one scenario of each group', () => {
  assertForAnyDate((start) => {
    const pairs = Array.from({ length: 40 }, (_, index) => getPair(start.getTime() + index * WEEK_MS));
    expect(new Set(pairs.filter((pair) => /^original-. manager-.$/.test(pair))).size).toBe(40);
  });
});

test('the rotation changes on Monday at 00:00 UTC and at no other time', () => {
  assertForAnyDate((now) => {
    const end = getRotationEnd(now);
    expect(end.toUTCString()).toMatch(/^Mon.* 00:00:00 GMT$/);
    expect(getRotation(end.getTime() - 1)).toEqual(getRotation(now));
    expect(getPair(end)).not.toBe(getPair(now));
  });
});

test("a scenario's next free week is the first later week that includes it", () => {
  assertForAnyDate((now) => {
    const nextFreeWeeks = getNextFreeWeeks(scenarios, now);
    for (const { id } of scenarios) {
      let weekStart = getRotationEnd(now);
      while (!isInRotation(getRotation(weekStart), id)) weekStart = getRotationEnd(weekStart);
      expect(nextFreeWeeks[id]).toBe(weekStart.toISOString());
    }
  });
});

test.each([
  ['2027-01-31T23:59:59.999Z', '2027-01', '2027-02-01'],
  ['2028-02-29T12:00:00.000Z', '2028-02', '2028-03-01'],
  ['2027-01-01T00:30:00.000+01:00', '2026-12', '2027-01-01'],
])('at %s the quota is for %s and resets on %s', (time, month, resetDate) => {
  expect(getQuota(1, new Date(time))).toEqual({
    month,
    sessionsStarted: 1,
    sessionsRemaining: 2,
    resetsAt: `${resetDate}T00:00:00.000Z`,
  });
});
