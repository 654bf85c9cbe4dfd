import { expect, test } from './support/fixtures.ts';

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

test('sign-in explains bad input, keeps what was typed and accepts a pasted code', async ({ app, page }) => {
  await app.openSignIn();
  const emailField = page.getByRole('textbox', { name: 'Email address' });
  await app.getButton('Email me a code').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your email address.');
  await emailField.fill('sam@example');
  await emailField.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter an email address like name@example.com.');
  await expect(emailField).toHaveValue('sam@example');

  const { to, code } = await app.requestSignInEmail(' Sam@Example.com ');
  expect(to).toBe('sam@example.com');
  await app.enterCode('123');
  await app.getButton('Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('Enter the six-digit code from the email.');
  await app.enterCode(getWrongCode(code));
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await app.enterCode(` ${code.slice(0, 3)}-${code.slice(3)} `);

  await app.expectPracticeScreen();
  await expect
    .poll(() => app.queryDatabase('SELECT disclaimer_accepted_at IS NOT NULL AS accepted FROM users'))
    .toEqual([{ accepted: true }]);
});

test('sign-in offers Retry when the server is unreachable, and replaces an expired code', async ({
  app,
  page,
  server,
}) => {
  await app.openSignIn();
  await page.route(`${server.apiUrl}/**`, (route) => route.abort(), { times: 1 });
  await page.getByRole('textbox', { name: 'Email address' }).fill('sam@example.com');
  await app.getButton('Email me a code').click();
  await expect(page.getByRole('alert')).toContainText('We couldn’t reach the server');
  await app.getButton('Retry').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  await app.queryDatabase("UPDATE sign_in_challenges SET expires_at = now() - interval '1 minute'");
  await app.enterCode((await app.getLatestEmail()).code);
  await expect(page.getByRole('alert')).toContainText('has expired');
  await app.getButton('Send a new code').click();
  await expect(page.getByRole('status')).toHaveText('A new code is on its way');
  await app.enterCode((await app.getLatestEmail()).code);
  await app.expectPracticeScreen();
});

test('the emailed link signs in after a cold start, and an older link does not', async ({ app, page }) => {
  await app.openSignIn();
  const olderEmail = await app.requestSignInEmail('sam@example.com');
  await app.getButton('Back').click();
  const latestEmail = await app.requestSignInEmail('sam@example.com');

  await page.goto(olderEmail.link);
  await page.getByRole('link', { name: /^Open/ }).click();
  await expect(page.getByRole('alert')).toContainText('That link is from an older email');

  await page.goto(latestEmail.link);
  await page.getByRole('link', { name: /^Open/ }).click();
  await app.expectPracticeScreen();
});

test('an expired access token is renewed silently, and a revoked sign-in returns to Sign-in', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.completeSession(await app.getFreeScenarioId());
  await app.queryDatabase("UPDATE token_pairs SET access_expires_at = now() - interval '1 minute'");
  await page.reload();
  await expect(page.getByText('2 of 3 sessions left this month')).toBeVisible();

  await app.queryDatabase('DELETE FROM token_pairs');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
