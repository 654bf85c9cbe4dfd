import { describe, expect, test } from 'vitest';
import { compareScorecards } from '../src/followUp.ts';
import {
  computeMonthlySnapshots,
  computePracticeSeconds,
  computeProgress,
  findHardestDifficultyAchieved,
} from '../src/progress.ts';
import { createScenarios } from './support/scenarios.ts';

const NOW = new Date('2027-03-31T12:00:00Z');

function createRecord(endedAt, [clarity, empathy, firmness, outcome] = [3, 3, 3, 3], overrides = {}) {
  return {
    sessionId: endedAt,
    scenarioId: 'manager-b',
    difficulty: 'realistic',
    endedAt: new Date(endedAt).toISOString(),
    practiceSeconds: 90,
    goalAchieved: true,
    marks: { clarity, empathy, firmness, outcome },
    ...overrides,
  };
}

const getProgress = (records) => computeProgress(records, createScenarios(), NOW);

describe('computeProgress', () => {
  test('needs three sessions for a leadership score', () => {
    const records = [createRecord('2027-03-01', [4, 3, 5, 3]), createRecord('2027-03-02', [2, 2, 3, 1])];
    expect(getProgress(records).leadershipScore).toBeNull();
    expect(getProgress([...records, createRecord('2027-03-03')]).leadershipScore).toBe(58);
  });

  test('averages the last ten sessions, whatever their order, and totals all', () => {
    const recent = Array.from({ length: 10 }, (_, index) =>
      createRecord(`2027-03-${10 + index}`, [5, 5, 5, 5]),
    );
    expect(getProgress([...recent.toReversed(), createRecord('2027-03-01', [1, 1, 1, 1])])).toMatchObject({
      leadershipScore: 100,
      recentSessions: recent,
      sessionCount: 11,
      minutes: 17,
    });
  });

  test.each([
    [[3, 3, 3, 3], 'outcome', 'clarity'],
    [[3, 3, 3, 4], 'firmness', 'outcome'],
    [[3, 3, 4, 4], 'empathy', 'firmness'],
    [[3, 4, 4, 4], 'clarity', 'empathy'],
  ])('marks %j have weakest axis %s and best axis %s', (marks, weakestAxis, bestAxis) => {
    expect(getProgress([createRecord('2027-03-01', marks)]).axisSummary).toMatchObject({
      weakestAxis,
      bestAxis,
    });
  });

  test.each([
    [{ 'original-a': '2027-03-17' }, 'original-a'],
    [{ 'original-a': '2027-03-18' }, 'original-e'],
    [
      {
        'original-a': '2027-03-30',
        'original-e': '2027-03-29',
        'manager-a': '2027-03-20',
        'manager-e': '2027-03-21',
      },
      'manager-a',
    ],
  ])('after playing %j it suggests %s', (playedDates, expectedId) => {
    const records = Object.entries(playedDates).map(([scenarioId, date]) =>
      createRecord(date, [1, 3, 3, 3], { scenarioId }),
    );
    expect(getProgress(records).axisSummary.suggestedScenarioId).toBe(expectedId);
  });
});

test('each completed month has a snapshot with the score at its end', () => {
  const records = [
    createRecord('2026-12-30', [1, 1, 1, 1]),
    createRecord('2026-12-31T23:59:59Z', [2, 2, 2, 2]),
    createRecord('2027-01-01T00:00:00Z'),
    createRecord('2027-03-01', [5, 5, 5, 5]),
  ];
  expect(computeMonthlySnapshots(records, NOW)).toMatchObject([
    { month: '2027-01', leadershipScore: 40, axisAverages: { clarity: 3 }, sessionCount: 1, minutes: 2 },
    { month: '2026-12', leadershipScore: null, axisAverages: { clarity: 1.5 }, sessionCount: 2, minutes: 3 },
  ]);
});

test('practice time caps each gap between turns at two minutes', () => {
  const turns = ['10:00:00', '10:00:45', '13:00:00', '13:00:15'].map((time) => ({
    createdAt: `2027-03-01T${time}Z`,
  }));
  expect(computePracticeSeconds(turns)).toBe(45 + 120 + 15);
  expect(computePracticeSeconds([])).toBe(0);
});

test('the hardest difficulty counts only sessions that reached the goal', () => {
  const records = [
    { difficulty: 'realistic' },
    { difficulty: 'warmup' },
    { difficulty: 'hard', goalAchieved: false },
  ].map((overrides) => createRecord('2027-03-01', undefined, overrides));
  expect(findHardestDifficultyAchieved(records, 'manager-b')).toBe('realistic');
  expect(findHardestDifficultyAchieved(records, 'manager-a')).toBeNull();
});

test.each([
  [{ id: 'askQuestion', isMet: true, quote: 'What happened?' }, true, 'What happened?'],
  [{ id: 'askQuestion', isMet: false, quote: null }, false, null],
  [{ id: 'anotherCriterion', isMet: true, quote: 'I hear you.' }, null, null],
])('the follow-up with criterion %j has isTipApplied %s', (criterion, isTipApplied, quote) => {
  const previous = {
    clarity: 4,
    empathy: 2,
    firmness: 3,
    outcome: 3,
    tipDetail: { axis: 'empathy', criterionId: 'askQuestion' },
  };
  const current = {
    clarity: 3,
    empathy: 4,
    firmness: 3,
    outcome: 3,
    axisDetails: { empathy: { criteria: [criterion] } },
  };
  expect(compareScorecards(previous, current)).toEqual({
    isTipApplied,
    quote,
    markChanges: { clarity: -1, empathy: 2, firmness: 0, outcome: 0 },
  });
});
