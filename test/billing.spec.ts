import { playableScenarios } from '@coach/catalog/public';
import { isInRotation } from '@coach/domain/rotation';
import { routes } from '@coach/domain/routes';
import { expectAccessibleScreen } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { installFontScale } from './support/fontScale.ts';

const SUBSCRIBE_LABEL = 'Subscribe for £44.99 a year';

function selectStoreResult(app, result) {
  return app.useDevPanel((panel) => panel.getByRole('radio', { name: `Purchase: ${result}` }).click());
}

function pressPanelButton(app, name) {
  return app.useDevPanel((panel) => panel.getByRole('button', { name }).click());
}

async function openPaywallFromAccount(app) {
  await app.openTab('Account');
  await app.getButton('Get or restore Pro').click();
}

test.beforeEach(({ context }) => installFontScale(context));

test('a locked card says when it is next free, and a purchase continues to its Setup', async ({
  app,
  page,
}) => {
  await app.signIn();
  const { rotation, nextFreeWeeks } = await app.request(routes.getPracticeAccess);
  const { id, title } = playableScenarios.find((scenario) => !isInRotation(rotation, scenario.id));
  const nextFreeDay = new Date(nextFreeWeeks[id]).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });

  await page.getByRole('button', { name: title }).click();
  await expect(page.getByText(`“${title}” is next free from Monday`)).toContainText(nextFreeDay);
  await expectAccessibleScreen(page, 'paywall');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await app.getButton('Subscribe for £6.99 a month').click();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await app.getButton('Start').click();
  await expect(app.getButton('Skip to the conversation')).toBeVisible();
  expect(await app.request(routes.getEntitlement)).toMatchObject({ tier: 'pro', productId: 'pro_monthly' });
});

test('cancelled and pending purchases grant nothing, and approval continues to Hard Mode', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openSetup(await app.getFreeScenarioId());
  await page.getByRole('radio', { name: /^Hard Mode/ }).click();

  await selectStoreResult(app, 'cancelled');
  await app.getButton(SUBSCRIBE_LABEL).click();
  await expect(page.getByText('You haven’t been charged.')).toBeVisible();

  await selectStoreResult(app, 'pending');
  await app.getButton(SUBSCRIBE_LABEL).click();
  await expect(page.getByText('Your purchase is pending')).toBeVisible();
  await expectAccessibleScreen(page, 'paywall-pending');
  expect((await app.request(routes.getEntitlement)).tier).toBe('free');

  await pressPanelButton(app, 'Approve pending purchase');
  await expect(page.getByRole('radio', { name: /^Hard Mode/ })).toBeChecked();
});

test('Restore recovers a subscription, and Account shows its status', async ({ app, page }) => {
  await app.signIn();
  await openPaywallFromAccount(app);
  await app.getButton('Restore purchases').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await app.getButton(SUBSCRIBE_LABEL).click();
  await expect(app.getButton('Manage subscription')).toBeVisible();

  await pressPanelButton(app, 'Remove Pro');
  await app.getButton('Get or restore Pro').click();
  await app.getButton('Restore purchases').click();

  await expect(page.getByText(/^Annual\. Renews on \d+ \w+ \d{4}\.$/)).toBeVisible();
  expect((await app.request(routes.getEntitlement)).tier).toBe('pro');
});

test('a purchase whose verification is interrupted completes after a restart', async ({ app, page }) => {
  await app.signIn();
  await openPaywallFromAccount(app);
  await page.route(`**${routes.verifyPurchase.path}`, (route) => route.abort());
  await app.getButton(SUBSCRIBE_LABEL).click();
  await expect(page.getByText('We’re still confirming your purchase')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  expect((await app.request(routes.getEntitlement)).tier).toBe('free');
  await page.goto('/');
  await app.openTab('Account');
  await expect(page.getByText('Pro plan', { exact: true })).toBeVisible();
});
