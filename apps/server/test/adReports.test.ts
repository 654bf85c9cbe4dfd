import { expect, test } from 'vitest';
import { getOutcome } from './support/apiClient.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

test('a user has one report per creative, which is deleted with the account', async () => {
  const { api } = await server.signIn();
  await api.reportAd({ body: { creativeId: 'voice', reason: 'other' } });
  await api.reportAd({ body: { creativeId: 'voice', reason: 'misleading' } });
  expect(await getOutcome(api.reportAd({ body: { creativeId: 'unknown', reason: 'other' } }))).toBe(
    'invalid_request',
  );
  expect(await server.queryRows('select creative_id, reason from ad_reports')).toEqual([
    { creative_id: 'voice', reason: 'misleading' },
  ]);

  await api.deleteUser();
  expect(await server.queryRows('select from ad_reports')).toEqual([]);
});
