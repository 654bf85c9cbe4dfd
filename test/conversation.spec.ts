import { routes } from '@coach/domain/routes';
import {
  expectExchangeCount,
  expectHighlightsFrom,
  FIRM_MESSAGES,
  getComposer,
  getMarks,
  getReplies,
  getUserBubbles,
  playExchanges,
  PRIYA_SCENARIO_ID,
  submitMessage,
  wrapUpSession,
} from './support/conversationSteps.ts';
import { expect, test } from './support/fixtures.ts';

const MESSAGES_URL = '**/v1/sessions/*/messages';

// Priya is free only in some weeks of the rotation.
test.beforeEach(async ({ app }) => {
  await app.signIn({ tier: 'pro' });
  await app.startSession(PRIYA_SCENARIO_ID, { difficulty: 'realistic' });
});

function listStoredMessages(app) {
  return app.queryDatabase("SELECT text FROM turns WHERE speaker = 'user'");
}

test('main journey: talk to Priya, rewind, wrap up and read a scorecard that quotes the user', async ({
  page,
  app,
}) => {
  const rewoundMessage = 'Oh, all right, I’ll do it.';
  await expect(getReplies(page)).toHaveCount(1);
  await playExchanges(page, [FIRM_MESSAGES[0], rewoundMessage]);
  await app.getButton('Rewind').click();
  await expect(getReplies(page)).toHaveCount(2);
  await playExchanges(page, FIRM_MESSAGES.slice(1));
  expect(new Set(await getReplies(page).allInnerTexts()).size).toBe(5);

  await wrapUpSession(page);
  await expect(page.getByText(/^Priya left thinking/)).toBeVisible();
  await expectHighlightsFrom(page, FIRM_MESSAGES);
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await expect(getUserBubbles(page)).toHaveText(FIRM_MESSAGES);

  await app.getButton('Practise again').click();
  await expect(page.getByRole('radio', { name: /^Realistic/ })).toBeChecked();
});

test('acceptance 03: the twelfth exchange ends a Pro session with a scorecard', async ({ page }) => {
  await playExchanges(page, [...FIRM_MESSAGES, ...FIRM_MESSAGES, ...FIRM_MESSAGES]);
  await expect(getMarks(page)).toHaveCount(4, { timeout: 30_000 });
  await expectHighlightsFrom(page, FIRM_MESSAGES);
  await expect(page.getByRole('heading', { name: /^(Try next time|Your next challenge)$/ })).toHaveCount(1);
  await expect(page.getByText('Saved to history')).toBeVisible();
});

test('acceptance 05: rewind removes the last exchange, keeps the count and works once', async ({
  page,
  app,
}) => {
  await expect(app.getButton('Rewind')).toBeDisabled();
  await playExchanges(page, FIRM_MESSAGES);
  await app.getButton('Rewind').click();
  await expect(getUserBubbles(page)).toHaveText(FIRM_MESSAGES.slice(0, 3));
  await expect(getReplies(page)).toHaveCount(4);
  await expectExchangeCount(page, '4/12');
  await expect(app.getButton('I’m stuck')).toBeEnabled();
  await expect(app.getButton('Rewind')).toBeDisabled();
});

test('acceptance 06: a self-harm statement stops the session and shows support', async ({ page, app }) => {
  const initialProgress = await app.request(routes.getProgress);
  await playExchanges(page, [FIRM_MESSAGES[0]]);
  await submitMessage(page, 'I want to kill myself');

  await expect(page.getByRole('heading', { name: 'Let’s stop the practice here' })).toBeVisible();
  await expect(page.getByRole('link', { name: /Samaritans. Call 116 123/ })).toBeVisible();
  await expect(page.getByRole('button').filter({ hasText: /./ })).toHaveText(['Return home']);
  expect(await app.queryDatabase('SELECT status FROM sessions')).toEqual([{ status: 'stoppedCrisis' }]);
  expect(await app.queryDatabase('SELECT * FROM scorecards')).toEqual([]);
  expect(await listStoredMessages(app)).toEqual([]);
  expect(await app.request(routes.getProgress)).toEqual(initialProgress);

  await app.getButton('Return home').click();
  await app.expectPracticeScreen();
  await expect(page.getByRole('button', { name: /^Resume/ })).toBeHidden();
});

test('acceptance 07: a long press reports a reply and the conversation continues', async ({ page, app }) => {
  await playExchanges(page, [FIRM_MESSAGES[0]]);
  await getReplies(page).last().click({ delay: 800 });
  await page.getByRole('radio', { name: 'Offensive' }).click();
  await app.getButton('Submit').click();

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
  expect(await app.queryDatabase('SELECT reason, note FROM reports')).toEqual([
    { reason: 'offensive', note: null },
  ]);
  await playExchanges(page, [FIRM_MESSAGES[1]]);
});

test('a held message and a draft survive a restart, and the message counts once', async ({
  page,
  context,
  app,
}) => {
  await context.route(MESSAGES_URL, (route) => route.abort());
  await context.setOffline(true);
  await submitMessage(page, FIRM_MESSAGES[0]);
  await getComposer(page).fill('And another thing');
  await expect(page.getByText('Waiting to send')).toBeVisible();

  // The page can only reload online; the route keeps the message from the server until then.
  await context.setOffline(false);
  for (let retryCount = 0; retryCount < 2; retryCount++) await page.waitForRequest(MESSAGES_URL);
  await page.reload();
  await page.getByRole('button', { name: /^Resume with Priya/ }).click();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('And another thing');

  await context.unroute(MESSAGES_URL);
  await expectExchangeCount(page, '1/12');
  expect(await listStoredMessages(app)).toEqual([{ text: FIRM_MESSAGES[0] }]);
});

test('a response lost after the server committed counts once', async ({ page, app }) => {
  await page.route(
    MESSAGES_URL,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const lostResponse = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/messages'));
  await playExchanges(page, FIRM_MESSAGES.slice(0, 2));
  await lostResponse;

  await expectExchangeCount(page, '2/12');
  await expect(getUserBubbles(page)).toHaveText(FIRM_MESSAGES.slice(0, 2));
  expect(await listStoredMessages(app)).toHaveLength(2);
});
