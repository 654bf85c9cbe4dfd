import { playableScenarios } from '@coach/catalog/public';
import { expect, test } from './support/fixtures.ts';

function getNextNotification(panel, kind) {
  return panel.getByRole('group', { name: `Next ${kind}` });
}

test.beforeEach(async ({ app }) => {
  await app.signIn({ tier: 'pro' });
  await app.completeSession('extra-work-request');
  await app.queryDatabase('UPDATE scorecards SET clarity = 2, empathy = 2, firmness = 2, outcome = 3');
  await app.queryDatabase("UPDATE sessions SET ended_at = '2026-03-10T12:00:00Z'");
  await app.page.clock.setSystemTime('2026-03-20T12:00:00Z');
  await app.page.reload();
  await app.openTab('Account');
});

test('the nudge keeps its fortnight when rescheduled, and opens its scenario from a cold start', async ({
  app,
  page,
}) => {
  const expectedDate = '03/04/2026, 18:00';
  await page.getByRole('switch', { name: 'Fortnightly nudge' }).click();
  await app.useDevPanel((panel) => expect(getNextNotification(panel, 'nudge')).toContainText(expectedDate));

  await page.clock.setSystemTime('2026-03-23T12:00:00Z');
  await page.reload();
  await app.openTab('Account');
  await page.getByRole('switch', { name: 'Monthly report' }).click();
  await app.getButton('Open dev panel').click();
  await expect(getNextNotification(page, 'monthlyReport')).toBeVisible();
  const nudge = getNextNotification(page, 'nudge');
  await expect(nudge).toContainText(expectedDate);
  await expect(nudge).toContainText('Work on Firmness next');

  const [, scenarioTitle] = /“(.+)”/.exec(await nudge.innerText());
  expect(playableScenarios.find(({ title }) => title === scenarioTitle).taughtAxis).toBe('firmness');
  await nudge.getByRole('button', { name: 'Tap from a cold start' }).click();
  await expect(app.getButton('Start')).toBeVisible();
  await expect(page.getByRole('heading', { name: scenarioTitle })).toBeVisible();
});

test('the monthly notification opens that month’s report, and signing out cancels it', async ({
  app,
  page,
}) => {
  await page.getByRole('switch', { name: 'Monthly report' }).click();
  await app.useDevPanel((panel) =>
    getNextNotification(panel, 'monthlyReport').getByRole('button', { name: 'Tap', exact: true }).click(),
  );

  await expect(page.getByRole('heading', { name: 'Your March 2026 report' })).toBeVisible();
  await expect(page.getByRole('group', { name: '1 session' })).toBeVisible();

  await app.getButton('Back').click();
  await app.getButton('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.useDevPanel((panel) => expect(panel).toContainText('Scheduled notifications: 0'));
});

test('turning the toggle off or denying the permission cancels the schedule', async ({ app, page }) => {
  const toggle = page.getByRole('switch', { name: 'Monthly report' });
  await toggle.click();
  await app.useDevPanel((panel) => expect(panel).toContainText('Scheduled notifications: 12'));
  await toggle.click();
  await app.useDevPanel((panel) => expect(panel).toContainText('Scheduled notifications: 0'));

  await toggle.click();
  await app.useDevPanel(async (panel) => {
    await expect(panel).toContainText('Scheduled notifications: 12');
    await panel.getByRole('radio', { name: 'Permission: denied' }).click();
    await expect(panel).toContainText('Scheduled notifications: 0');
  });
  await expect(toggle).not.toBeChecked();
  await expect(app.getButton('Open settings')).toBeVisible();
});
