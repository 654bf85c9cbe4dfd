import { expect, test } from 'vitest';
import { findForbiddenSources } from '../src/build/forbiddenSources.ts';

const ALLOWED_SOURCES = [
  '/apps/mobile/src/App.tsx',
  '/packages/catalog/src/public.ts',
  '/packages/catalog/src/scenarios/mentor-feedback/card.ts',
  '/node_modules/expo-dev-client/build/index.js',
];
const DEV_SOURCES = [
  '/dev/mobile/index.tsx',
  '../../../dev/server/src/cannedModel.ts',
  '../test/support/testServer.ts',
];
const PERSONA_SOURCES = [
  '/packages/engine/src/safety/safetyClassifier.ts',
  '/packages/catalog/src/personas.ts',
  '/packages/catalog/src/scenarios/mentor-feedback/persona.ts',
];
const ALL_SOURCES = [...ALLOWED_SOURCES, ...DEV_SOURCES, ...PERSONA_SOURCES];

test('the server bundle may contain the engine but no dev code', () => {
  expect(findForbiddenSources('server', ALL_SOURCES)).toEqual(DEV_SOURCES);
});

test('a phone bundle may contain neither dev code, the engine nor persona scripts', () => {
  expect(findForbiddenSources('phone', ALL_SOURCES)).toEqual([...DEV_SOURCES, ...PERSONA_SOURCES]);
});
