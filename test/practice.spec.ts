import { playableScenarios } from '@coach/catalog/public';
import { routes } from '@coach/domain/routes';
import { expect, test } from './support/fixtures.ts';

test('acceptance 01: a new free user has two unlocked scenarios, one from each group', async ({
  app,
  page,
}) => {
  await app.signIn();
  await expect(page.getByText('3 of 3 sessions left this month')).toBeVisible();
  const cards = page.getByRole('button', { name: /\. Trains / });
  await expect(cards).toHaveCount(playableScenarios.length);

  const cardLabels = await cards.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  const unlockedScenarios = cardLabels
    .filter((label) => !label.includes('Locked'))
    .map((label) => playableScenarios.find(({ title }) => label.startsWith(`${title}.`)));
  expect(unlockedScenarios.map(({ group }) => group).sort()).toEqual(['newManager', 'original']);

  for (const { id } of unlockedScenarios) {
    await app.openSetup(id);
    await expect(app.getButton('Start')).toBeEnabled();
    await app.getButton('Back').click();
  }
});

test('acceptance 02: after three sessions Start is disabled and the reset date is shown', async ({
  app,
  page,
}) => {
  await app.signIn();
  const scenarioId = await app.getFreeScenarioId();
  for (let index = 0; index < 3; index += 1) await app.completeSession(scenarioId);

  await app.openSetup(scenarioId);

  const now = new Date();
  const nextMonthName = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1)).toLocaleDateString(
    'en-GB',
    { month: 'long', timeZone: 'UTC' },
  );
  await expect(page.getByText(`They reset on 1 ${nextMonthName} at 00:00.`)).toBeVisible();
  await expect(app.getButton('Start')).toBeDisabled();
  await app.getButton('Back').click();
  await expect(page.getByText('0 of 3 sessions left this month')).toBeVisible();
});

test('acceptance 08: Voice and Hard Mode open the Paywall for a free user', async ({ app, page }) => {
  await app.signIn();
  await app.openSetup(await app.getFreeScenarioId());

  for (const name of [/^Voice/, /^Hard Mode/]) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('button', { name: /^Restore/ })).toBeVisible();
    await app.getButton('Close').click();
    await expect(page.getByRole('radio', { name })).not.toBeChecked();
  }
});

test('acceptance 09: a denied microphone switches the mode to text with a message', async ({ app, page }) => {
  await app.signIn({ tier: 'pro' });
  await app.useDevPanel((panel) => panel.getByRole('radio', { name: 'Microphone: denied' }).click());
  await app.openSetup('extra-work-request');

  await page.getByRole('radio', { name: /^Voice/ }).click();

  await expect(page.getByRole('alert')).toContainText('Voice needs the microphone');
  await expect(page.getByRole('radio', { name: /^Text/ })).toBeChecked();
  await app.getButton('Start').click();
  await expect(app.getButton('Skip to the conversation')).toBeVisible();
  expect(await app.queryDatabase('SELECT mode FROM sessions')).toEqual([{ mode: 'text' }]);
});

test('acceptance 11: offline, Start is disabled under a banner and no quota is used', async ({
  app,
  context,
  page,
}) => {
  await app.signIn();
  await app.openSetup(await app.getFreeScenarioId());

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(app.getButton('Start')).toBeDisabled();
  await app.getButton('Start').click({ force: true });
  await context.setOffline(false);

  await expect(app.getButton('Start')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  expect((await app.request(routes.getPracticeAccess)).quota.sessionsStarted).toBe(0);
  expect(await app.queryDatabase('SELECT id FROM sessions')).toEqual([]);
});
