import { expect, test } from './support/fixtures.ts';

test.use({ viewport: { width: 1280, height: 900 } });

test('on a desktop the panel shows the sign-in code, and a second tab waits for the first', async ({
  app,
  context,
  page,
}) => {
  await app.openSignIn();
  await app.requestSignInEmail('sam@example.com');
  await app.enterCode(
    await page
      .getByRole('complementary', { name: 'Dev panel' })
      .getByText(/^\d{6}$/)
      .innerText(),
  );
  await app.expectPracticeScreen();

  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
  await page.close();
  await expect(secondPage.getByText('Free this week')).toBeVisible();
});
