import { AXES } from '../../src/axis.ts';

/** The fields that the rules read, for `original-a` to `original-h` and `manager-a` to `manager-e`. */
export function createScenarios() {
  const createGroup = (group, prefix, letters) =>
    [...letters].map((letter, index) => ({
      id: `${prefix}-${letter}`,
      group,
      taughtAxis: AXES[index % AXES.length],
    }));
  return [
    ...createGroup('original', 'original', 'abcdefgh'),
    ...createGroup('newManager', 'manager', 'abcde'),
  ];
}
