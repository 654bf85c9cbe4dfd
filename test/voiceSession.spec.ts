import {
  expectExchangeCount,
  getComposer,
  getUserBubbles,
  PRIYA_SCENARIO_ID,
  submitMessage,
  wrapUpSession,
} from './support/conversationSteps.ts';
import { expect, test } from './support/fixtures.ts';

async function dictateText(page, app, text) {
  await app.useDevPanel((panel) => panel.getByRole('textbox', { name: 'Text to recognise' }).fill(text));
  await app.getButton('Hold to talk').hover();
  await page.mouse.down();
  await expect(getComposer(page)).toHaveValue(new RegExp(`${text}$`));
  await expect(app.getButton('Send')).toBeDisabled();
  await page.mouse.up();
}

test('a whole voice session: dictate, edit, hear the replies and get a scorecard', async ({ page, app }) => {
  await app.signIn({ tier: 'pro' });
  await app.startSession(PRIYA_SCENARIO_ID, { mode: 'voice' });

  await dictateText(page, app, 'I cannot take the report on');
  await dictateText(page, app, 'my lunch is next week');
  await expect(getComposer(page)).toHaveValue('I cannot take the report on my lunch is next week');
  await submitMessage(page, 'I cannot take the report on my launch is next week');
  await expectExchangeCount(page, '1/12');
  await dictateText(page, app, 'sorry it is still a no');
  await app.getButton('Send').click();
  await expectExchangeCount(page, '2/12');
  await expect(getUserBubbles(page)).toHaveText([/my launch is/, 'sorry it is still a no']);

  await wrapUpSession(page);
  await app.useDevPanel(async (panel) => {
    const spokenReplies = panel.getByRole('list', { name: 'Spoken replies' });
    await expect(spokenReplies.getByRole('listitem')).toHaveCount(3);
    await expect(spokenReplies).not.toContainText('[');
    await expect(panel.getByText('Speaker: silent')).toBeVisible();
  });
});
