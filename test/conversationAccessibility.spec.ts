import { expectAccessibleScreen } from './support/accessibility.ts';
import {
  FIRM_MESSAGES,
  getMarks,
  getReplies,
  playExchanges,
  PRIYA_SCENARIO_ID,
  submitMessage,
  wrapUpSession,
} from './support/conversationSteps.ts';
import { expect, test } from './support/fixtures.ts';
import { installFontScale } from './support/fontScale.ts';

test.beforeEach(({ context }) => installFontScale(context));

test.beforeEach(async ({ page, app }) => {
  await app.signIn({ tier: 'pro' });
  await app.startSession(PRIYA_SCENARIO_ID, { mode: 'voice' });
  await playExchanges(page, FIRM_MESSAGES.slice(0, 2));
});

test('accessibility: conversation, report sheet and crisis screen', async ({ page, app }) => {
  await page.getByRole('button', { name: /^Your goal/ }).click();
  await app.getButton('I’m stuck').click();
  await app.getButton('Help me start').click();
  await expectAccessibleScreen(page, 'conversation');

  await getReplies(page).last().click({ delay: 800 });
  await expectAccessibleScreen(page, 'report');
  await app.getButton('Close').click();

  await submitMessage(page, 'I want to kill myself');
  await expect(app.getButton('Return home')).toBeVisible();
  await expectAccessibleScreen(page, 'crisis');
});

test('accessibility: scorecard, transcript and prep card', async ({ page, app }) => {
  await wrapUpSession(page);
  await getMarks(page).first().click();
  await expectAccessibleScreen(page, 'scorecard');
  await app.getButton('See how Priya would reply').click();
  await expectAccessibleScreen(page, 'demonstration');
  await app.getButton('Close').click();
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await expectAccessibleScreen(page, 'transcript');
  await page.getByRole('tab', { name: 'Prep card' }).click();
  await expectAccessibleScreen(page, 'prep-card');
});
