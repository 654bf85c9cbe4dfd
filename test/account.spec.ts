import { routes } from '@coach/domain/routes';
import { expect, test } from './support/fixtures.ts';

const USER_TABLES = ['users', 'sessions', 'turns', 'scorecards', 'monthly_usage', 'reports'];

async function listPopulatedTables(app) {
  const sql = USER_TABLES.map((table) => `(SELECT '${table}' AS name FROM ${table} LIMIT 1)`).join(
    ' UNION ALL ',
  );
  return (await app.queryDatabase(sql)).map(({ name }) => name);
}

test('acceptance 12: Delete all my data removes history, usage and reports, and signs out', async ({
  app,
  page,
  request,
  server,
}) => {
  const { email } = await app.signIn();
  await app.completeSession(await app.getFreeScenarioId());
  await request.post(`${server.controlUrl}/pro`, { data: { email, isPro: true } });
  const { session, turns } = await app.completeSession('extra-work-request');
  await app.request(routes.reportTurn, {
    params: { sessionId: session.id },
    body: { turnId: turns.at(-1).id, reason: 'other', note: null },
  });
  expect(await listPopulatedTables(app)).toEqual(USER_TABLES);

  await app.openTab('Account');
  await app.getButton('Delete all my data').click();
  await expect(page.getByRole('dialog')).toContainText('It doesn’t cancel a subscription');
  await app.getButton('Delete everything').click();

  await expect(page.getByRole('status')).toHaveText('Your data has been deleted');
  expect(await listPopulatedTables(app)).toEqual([]);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);
});

test('Sign out revokes the token, and the next user sees nothing of the previous one', async ({
  app,
  page,
  request,
  server,
}) => {
  await app.signIn();
  await app.startSession(await app.getFreeScenarioId());
  await page.reload();
  await expect(page.getByRole('button', { name: /^Resume with/ })).toBeVisible();

  await app.openTab('Account');
  await app.getButton('Sign out').click();
  const signOutRequest = page.waitForRequest(server.apiUrl + routes.signOut.path);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.signIn({ email: 'alex@example.com' });

  await expect(page.getByText('3 of 3 sessions left this month')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Resume with/ })).toBeHidden();
  const { authorization } = (await signOutRequest).headers();
  expect(
    (await request.get(server.apiUrl + routes.getUser.path, { headers: { authorization } })).status(),
  ).toBe(401);
});
