import { routes } from '@coach/domain/routes';
import { AppDriver } from '../tools/src/browser/appDriver.ts';
import { setServerUrls } from '../tools/src/browser/webApp.ts';
import { expect, test } from './support/fixtures.ts';

const SCENARIO_ID = 'extra-work-request';
const MESSAGE = 'No, I can’t take it on. My launch is next week.';

function getHistoryRows(page) {
  return page.getByRole('button', { name: /Average mark/ });
}

/** Signs in a Pro user with one saved session, and shows it in Progress. */
async function openHistory(app) {
  await app.signIn({ tier: 'pro' });
  const scoredSession = await app.completeSession(SCENARIO_ID, [MESSAGE]);
  await app.openTab('Progress');
  await expect(getHistoryRows(app.page)).toHaveCount(1);
  return scoredSession;
}

async function deleteOpenSession(app) {
  await app.getButton('Delete session').click();
  await app.getButton('Delete').click();
  await expect(app.page.getByText('Session deleted')).toBeVisible();
}

async function waitForServerSessionCount(app, expectedCount) {
  await expect.poll(async () => (await app.request(routes.getProgress)).sessionCount).toBe(expectedCount);
}

async function reopenProgress(app) {
  await app.openTab('Practice');
  await app.openTab('Progress');
}

test('history is read offline after a cold start, and an offline deletion reaches the server later', async ({
  app,
  context,
  page,
  server,
}) => {
  const { scorecard } = await openHistory(app);

  // A browser needs the network to load the app's own files, so only the API is unreachable during the restart.
  await page.route(`${server.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await app.openTab('Progress');
  await context.setOffline(true);
  await expect(page.getByText('Showing the sessions saved on this phone.')).toBeVisible();

  await getHistoryRows(page).click();
  await expect(page.getByRole('heading', { name: scorecard.headline })).toBeVisible();
  await app.openTab('Transcript');
  await expect(page.getByText(MESSAGE)).toBeVisible();
  await app.openTab('Prep card');
  await expect(page.getByText(scorecard.prepCard.bottomLine).first()).toBeVisible();

  await deleteOpenSession(app);
  await expect(getHistoryRows(page)).toHaveCount(0);
  await waitForServerSessionCount(app, 1);
  await page.unrouteAll();
  await context.setOffline(false);
  await waitForServerSessionCount(app, 0);
});

test('sessions and deletions sync between two devices', async ({ app, browser, page }) => {
  await openHistory(app);
  const secondContext = await browser.newContext();
  await setServerUrls(secondContext, app.server);
  const secondApp = new AppDriver(await secondContext.newPage(), app.server);
  await secondApp.signIn();
  await secondApp.openTab('Progress');
  await expect(getHistoryRows(secondApp.page)).toHaveCount(1);

  await getHistoryRows(secondApp.page).click();
  await deleteOpenSession(secondApp);
  await waitForServerSessionCount(app, 0);
  await secondApp.completeSession('mentor-feedback');
  await secondContext.close();

  const syncRequest = page.waitForRequest(/history\/changes/);
  await reopenProgress(app);
  expect(new URL((await syncRequest).url()).searchParams.get('cursor')).not.toBe('0');
  await expect(getHistoryRows(page)).toHaveText([/person who trained you/]);
});

test('the next user of the phone sees none of the history', async ({ app, page }) => {
  await openHistory(app);
  await app.openTab('Account');
  await app.getButton('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await app.signIn({ tier: 'pro', email: 'alex@example.com' });
  await app.openTab('Progress');
  await expect(page.getByText('Your history starts here')).toBeVisible();

  await app.completeSession('mentor-feedback');
  await reopenProgress(app);
  await expect(getHistoryRows(page)).toHaveText([/person who trained you/]);
});

test('a reply is reported from history', async ({ app, page }) => {
  const { turns } = await openHistory(app);
  const reply = turns.at(-1);
  await getHistoryRows(page).click();
  await app.openTab('Transcript');
  await page.getByRole('article', { name: reply.text }).click({ delay: 700 });
  await page.getByRole('radio', { name: 'Inaccurate' }).click();
  await app.getButton('Submit').click();

  await expect(page.getByText('Report sent')).toBeVisible();
  expect(await app.queryDatabase('SELECT turn_id, reason FROM reports')).toEqual([
    { turn_id: reply.id, reason: 'inaccurate' },
  ]);
});
