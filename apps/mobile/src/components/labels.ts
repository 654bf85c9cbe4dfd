import type { Axis } from '@coach/domain/axis';
import type { Difficulty } from '@coach/domain/difficulty';

export const AXIS_LABELS: Record<Axis, string> = {
  clarity: 'Clarity',
  empathy: 'Empathy',
  firmness: 'Firmness',
  outcome: 'Outcome',
};

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  warmup: 'Warm-up',
  realistic: 'Realistic',
  hard: 'Hard Mode',
};
