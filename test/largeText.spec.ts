import { expectLargeTextToFit } from './support/accessibility.ts';
import { FIRM_MESSAGES, getComposer, getReplies, submitMessage } from './support/conversationSteps.ts';
import { expect, test } from './support/fixtures.ts';
import { installFontScale, setFontScale } from './support/fontScale.ts';

test.use({ viewport: { width: 320, height: 568 } });

test('accessibility: a voice conversation is usable at 320 points and 200% text', async ({
  app,
  context,
  page,
}) => {
  await installFontScale(context);
  await app.signIn({ tier: 'pro' });
  await app.startSession('first-underperformance', { mode: 'voice' });

  await setFontScale(page, 2);
  await expect(getComposer(page)).toHaveCSS('font-size', '32px');
  await expect(getReplies(page)).toBeInViewport();
  for (const name of ['Wrap up', 'Rewind', 'I’m stuck', 'Send', 'Hold to talk']) {
    await expect(app.getButton(name)).toBeInViewport({ ratio: 1 });
  }

  await page.getByRole('button', { name: /^Your goal/ }).click();
  await expectLargeTextToFit(page, 'goal');
  await app.getButton('Close').click();

  await app.getButton('I’m stuck').click();
  await app.getButton('Help me start').click();
  await getComposer(page).fill(FIRM_MESSAGES[0]);
  await expectLargeTextToFit(page, 'hint and draft');

  await context.setOffline(true);
  await submitMessage(page, FIRM_MESSAGES[0]);
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await expectLargeTextToFit(page, 'held message');
});
