import { expect, it } from 'vitest';
import { isSatisfied, parseCondition } from '../../src/persona/condition.ts';

it.each([
  [undefined, [], true],
  ['core disclosed', ['core'], false],
  ['core yes|no', ['core', 'no'], true],
  ['!yielded|conceded', ['conceded'], false],
  ['!yielded|conceded', ['core'], true],
])('evaluates %j on the flags %j', (source, flags, expected) => {
  expect(isSatisfied(parseCondition(source), new Set(flags))).toBe(expected);
});

it('ranks the stance above the message, and the message above the history', () => {
  const specificities = ['yielded', 'now:decline', 'said:decline', '!core'].map(
    (source) => parseCondition(source).specificity,
  );
  expect(specificities).toEqual([3, 2, 1, 0]);
});
