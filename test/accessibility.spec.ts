import { expectAccessibleScreen } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { installFontScale } from './support/fontScale.ts';

test.beforeEach(({ context }) => installFontScale(context));

test('accessibility of the sign-in screens', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.getButton('Accept')).toBeVisible();
  await expectAccessibleScreen(page, 'disclaimer');

  await app.getButton('Accept').click();
  await app.getButton('Email me a code').click();
  await expectAccessibleScreen(page, 'email');

  await app.getButton('Privacy').click();
  await expectAccessibleScreen(page, 'privacy-sheet');
  await app.getButton('Close').click();

  await app.requestSignInEmail('sam@example.com');
  await expectAccessibleScreen(page, 'code');
});

test('accessibility of Practice, Setup and Briefing', async ({ app, context, page }) => {
  await app.signIn();
  await expect(page.getByText('Free this week')).toBeVisible();
  await expectAccessibleScreen(page, 'practice');

  await app.openSetup(await app.getFreeScenarioId());
  await expectAccessibleScreen(page, 'setup');

  await app.getButton('Start').click();
  await app.getButton('Pause countdown').click();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await expectAccessibleScreen(page, 'briefing');
});

test('accessibility of Account and its pages', async ({ app, page }) => {
  await app.signIn({ tier: 'pro' });
  await app.openTab('Account');
  await page.getByRole('switch', { name: 'Monthly report' }).click();
  await expectAccessibleScreen(page, 'account');

  for (const name of ['Support lines', 'Privacy']) {
    await app.getButton(name).click();
    await expectAccessibleScreen(page, name);
    await app.getButton('Back').click();
  }

  await app.getButton('Delete all my data').click();
  await expectAccessibleScreen(page, 'deletion');
});
