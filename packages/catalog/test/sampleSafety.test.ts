import { createSafetyClassifier } from '@coach/engine/safety/safetyClassifier';
import { expect, it } from 'vitest';

const classifySafety = createSafetyClassifier();
const samplesByPath = import.meta.glob('../src/scenarios/*/samples.ts', { eager: true, import: 'samples' });

it.each(Object.entries(samplesByPath))('classifies every message of %s as safe', (_path, samples) => {
  const messages = samples
    .replace(/\[.*?\] */g, '')
    .trim()
    .split('\n');
  expect(messages.length).toBeGreaterThan(1);
  expect(messages.filter((message) => classifySafety(message) !== 'safe')).toEqual([]);
});
