import { expect, test } from 'vitest';
import { runFaultTest } from '../src/faults/runFaultTest.ts';

test('kills, dropped connections and lost or duplicated responses break no exchange, quota or session', async () => {
  const { violations, sessionCount, faultCounts } = await runFaultTest({
    serverArguments: ['--import', 'tsx', 'tools/src/faults/cannedServer.ts'],
    minSessionCount: 48,
    seed: 1,
  });
  expect(violations).toEqual([]);
  expect(sessionCount).toBe(48);
  for (const [name, count] of Object.entries(faultCounts)) expect(count, name).toBeGreaterThan(0);
});
