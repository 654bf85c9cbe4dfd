import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { runWithClient } from '../src/database/database.ts';
import { getOutcome } from './support/apiClient.ts';
import { setUpTestServer, START_TIME } from './support/testServer.ts';

const server = setUpTestServer();

const findQueueRow = async ({ id }) =>
  (await server.queryRows('select * from report_queue where id = $1', [id]))[0];

test('a report from history copies the reply, holds no user turn and outlives the session', async () => {
  const user = await server.signIn({ tier: 'pro' });
  const session = await user.completeSession({ scenarioId: 'original-a', difficulty: 'hard' });
  const report = await session.report({ note: ' Rude. ' });
  await user.api.deleteSavedSession({ params: session.params });
  expect(await findQueueRow(report)).toEqual({
    id: report.id,
    created_at: new Date(Date.parse(START_TIME) + 60_000),
    reason: 'offensive',
    note: 'Rude.',
    scenario_id: 'original-a',
    difficulty: 'hard',
    reply_text: session.state.turns.at(-1).text,
    reviewed_at: null,
  });
});

test('a turn has one report, and only a changed one is reviewed again', async () => {
  const session = await (await server.signIn()).startSession();
  const report = await session.report();
  await server.queryRows('update report_queue set reviewed_at = now() where id = $1', [report.id]);
  expect(await session.report({ note: ' ' })).toEqual(report);
  expect((await findQueueRow(report)).reviewed_at).not.toBeNull();
  await session.report({ reason: 'harmful' });
  expect(await findQueueRow(report)).toMatchObject({ reason: 'harmful', reviewed_at: null });
});

test('refuses a user turn, an unknown reason and a note over 300 characters', async () => {
  const session = await (await server.signIn()).startSession();
  await session.send();
  expect(await getOutcome(session.report({ turnId: session.state.turns[1].id }))).toBe('not_found');
  expect(await getOutcome(session.report({ reason: 'boring' }))).toBe('invalid_request');
  expect(await getOutcome(session.report({ note: 'a'.repeat(301) }))).toBe('invalid_request');
  expect(await getOutcome(session.report({ note: 'a'.repeat(300) }))).toBe('ok');
});

test('the reviewer role reads only the view and updates only reviewed_at', async ({ skip }) => {
  const [role] = await server.queryRows(
    'select rolsuper, rolcreaterole from pg_roles where rolname = current_user',
  );
  skip(!role.rolsuper && !role.rolcreaterole, 'The database role lacks CREATEROLE');

  // Roles are shared by all databases, so this one has its own name and is never committed.
  const roleName = `report_reviewer_test_${process.pid}`;
  const script = await readFile(new URL('../sql/report_reviewer_role.sql', import.meta.url), 'utf8');
  await runWithClient(server.databaseUrl, async (client) => {
    await client.query(`begin; ${script.replaceAll('report_reviewer', roleName)}`);
    const listColumns = async (privilege) => {
      const { rows } = await client.query(
        `select table_name, column_name from information_schema.columns where table_schema = 'public'
         and has_column_privilege($1, format('%I.%I', table_schema, table_name), column_name, $2)`,
        [roleName, privilege],
      );
      return rows;
    };
    expect(new Set((await listColumns('select')).map((column) => column.table_name))).toEqual(
      new Set(['report_queue']),
    );
    expect(await listColumns('update')).toEqual([{ table_name: 'report_queue', column_name: 'reviewed_at' }]);
  });
});

test('a user has one ad report per creative, which is deleted with the account', async () => {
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
