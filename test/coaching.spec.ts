import { compareScorecards } from '@coach/domain/followUp';
import { routes } from '@coach/domain/routes';
import {
  expectExchangeCount,
  FIRM_MESSAGES,
  getComposer,
  getMarks,
  playExchanges,
  PRIYA_SCENARIO_ID,
  wrapUpSession,
} from './support/conversationSteps.ts';
import { expect, test } from './support/fixtures.ts';

const YIELDING_MESSAGES = ['I’m not sure, I’m quite busy.', 'I suppose I could have a quick look.'];

test.beforeEach(async ({ app }) => {
  await app.signIn({ tier: 'pro' });
  await app.startSession(PRIYA_SCENARIO_ID);
});

/** The engine's wording changes, so expected texts come from the API. */
async function requestForLatestSession(app, route) {
  const [{ id }] = await app.queryDatabase('SELECT id FROM sessions ORDER BY started_at DESC');
  return app.request(route, { params: { sessionId: id } });
}

test('coaching hint: three steps that cost no exchange', async ({ page, app }) => {
  const { hint } = await requestForLatestSession(app, routes.getSession);
  const hintCard = page.getByRole('group', { name: 'Hint' });
  await app.getButton('I’m stuck').click();
  await expect(hintCard).toContainText(hint.aim);
  await app.getButton('Help me start').click();
  await expect(hintCard).toContainText('Hint 2 of 3');
  await expect(hintCard).not.toContainText(hint.fullLine);
  await app.getButton('Show a full line').click();
  await app.getButton('Use this').click();
  await expect(getComposer(page)).toHaveValue(hint.fullLine);
  await expectExchangeCount(page, '0/12');

  await getComposer(page).press('Enter');
  await expectExchangeCount(page, '1/12');
});

test('coaching tip: one tap shows the reply to the better line', async ({ page, app }) => {
  await playExchanges(page, YIELDING_MESSAGES);
  await wrapUpSession(page);
  const { betterLine, demonstration } = (await requestForLatestSession(app, routes.scoreSession)).scorecard
    .tipDetail;

  await app.getButton('See how Priya would reply').click();
  const bubbles = page.getByRole('dialog').getByRole('article');
  await expect(bubbles.nth(1)).toHaveText(betterLine);
  await expect(bubbles.nth(2)).toHaveAccessibleName(`Priya: ${demonstration.reply}`);
});

test('coaching prep card: copied as text', async ({ page, context, app }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await playExchanges(page, FIRM_MESSAGES);
  await wrapUpSession(page);
  const { pushbacks, ...lines } = (await requestForLatestSession(app, routes.scoreSession)).scorecard
    .prepCard;

  await page.getByRole('tab', { name: 'Prep card' }).click();
  await app.getButton('Copy').click();
  await expect(page.getByText('Prep card copied')).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  for (const expectedLine of [...Object.values(lines), ...pushbacks.map(({ answer }) => answer)]) {
    await expect(page.getByText(expectedLine).last()).toBeVisible();
    expect(copiedText).toContain(expectedLine);
  }
});

test('coaching follow-up: the briefing recalls the tip and the next scorecard compares', async ({
  page,
  app,
}) => {
  await playExchanges(page, YIELDING_MESSAGES);
  await wrapUpSession(page);
  const { tipDetail } = (await requestForLatestSession(app, routes.scoreSession)).scorecard;

  await app.getButton('Practise again').click();
  await app.getButton('Start').click();
  await expect(page.getByText(tipDetail.rule)).toBeVisible();
  await app.getButton('Skip to the conversation').click();
  await expectExchangeCount(page, '0/12');
  await playExchanges(page, [...FIRM_MESSAGES, tipDetail.betterLine]);
  await wrapUpSession(page);

  const { scorecard, previousAttempt } = await requestForLatestSession(app, routes.scoreSession);
  const { isTipApplied } = compareScorecards(previousAttempt.scorecard, scorecard);
  await expect(page.getByRole('heading', { name: /last time’s tip/i })).toHaveText(
    isTipApplied ? 'You applied last time’s tip' : 'Last time’s tip is still one to try',
  );
  for (const mark of await getMarks(page).all()) {
    await expect(mark).toHaveAccessibleName(/(up \d|down \d|unchanged) since last time$/);
  }
});

test('coaching goal: following the hints concludes the conversation, and its card shows the difficulty', async ({
  page,
  app,
}) => {
  let state = await requestForLatestSession(app, routes.getSession);
  while (state.hint && !state.isConcluded) {
    await playExchanges(page, [state.hint.fullLine]);
    state = await requestForLatestSession(app, routes.getSession);
  }
  await app.getButton('See your scorecard').click();
  await expect(page.getByRole('heading', { name: /^(Try next time|Your next challenge)$/ })).toBeInViewport();
  await app.getButton('Done').click();

  await expect(page.getByRole('button', { name: 'Goal reached on Realistic' })).toContainText('Priya');
});
