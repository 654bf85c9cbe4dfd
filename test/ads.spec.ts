import { expectAccessibleScreen, expectLargeTextToFit } from './support/accessibility.ts';
import { expectExchangeCount, getMarks, playExchanges, wrapUpSession } from './support/conversationSteps.ts';
import { expect, test } from './support/fixtures.ts';
import { installFontScale } from './support/fontScale.ts';

const WATCH_LABEL = 'Watch an ad for 3 more exchanges';
const REWARDED_AD_DURATION_MS = 15_000;

function getAd(page) {
  return page.getByRole('dialog', { name: 'Advertisement' });
}

function createMessages(count) {
  return Array(count).fill('Can you tell me more about that?');
}

async function playSession(app, { tier = 'free', exchangeCount }) {
  await app.signIn({ tier });
  await app.startSession(await app.getFreeScenarioId());
  await playExchanges(app.page, createMessages(exchangeCount));
}

test.beforeEach(({ context }) => installFontScale(context));

test('acceptance 04: watching the ad at 12/12 raises the limit to 15, once', async ({ app, page }) => {
  await page.clock.install();
  await playSession(app, { exchangeCount: 12 });
  await expectExchangeCount(page, '12/12');

  await app.getButton(WATCH_LABEL).click();
  await expect(getAd(page).getByRole('button', { name: /^Keep talking in \d+/ })).toBeDisabled();
  await page.clock.runFor(REWARDED_AD_DURATION_MS);
  await expectAccessibleScreen(page, 'rewarded-ad');
  await app.getButton('Keep talking').click();
  await expectExchangeCount(page, '12/15');

  await playExchanges(page, createMessages(3));
  await expectExchangeCount(page, '15/15');
  await expect(app.getButton(WATCH_LABEL)).toBeHidden();
  expect(await app.queryDatabase('select exchange_limit, end_reason from sessions')).toEqual([
    { exchange_limit: 15, end_reason: 'limit' },
  ]);
});

test('a dismissed or failed rewarded ad grants nothing, and a failed interstitial is skipped', async ({
  app,
  page,
}) => {
  await playSession(app, { exchangeCount: 12 });
  await app.getButton(WATCH_LABEL).click();
  await app.getButton('Close ad').click();
  await expect(page.getByText('The ad was closed early')).toBeVisible();
  await expectLargeTextToFit(page, 'limit');

  await app.useDevPanel((panel) => panel.getByRole('radio', { name: 'Ads: failing' }).click());
  await app.getButton(WATCH_LABEL).click();
  await expect(page.getByText('No ad is available right now')).toBeVisible();
  await expectExchangeCount(page, '12/12');

  await app.getButton('Finish').click();
  await expect(getMarks(page)).toHaveCount(4);
  expect(await app.queryDatabase('select exchange_limit from sessions')).toEqual([{ exchange_limit: 12 }]);
});

test('a free session ends with a labelled interstitial that can be reported and closed', async ({
  app,
  page,
}) => {
  await playSession(app, { exchangeCount: 1 });
  // The ad's countdown stops in the background, so that it cannot close before the clicks below.
  await page.evaluate(() => void Object.defineProperty(document, 'visibilityState', { value: 'hidden' }));
  await app.getButton('Wrap up').click();
  await expect(getAd(page).getByText('Ad', { exact: true })).toBeVisible();

  await app.getButton('Report ad').click();
  await page.getByRole('radio', { name: 'It’s misleading' }).click();
  await app.getButton('Send report').click();
  await app.getButton('Done').click();
  await app.getButton('Close ad').click();

  await expect(getMarks(page)).toHaveCount(4);
  expect(await app.queryDatabase('select reason from ad_reports')).toEqual([{ reason: 'misleading' }]);
});

test('a Pro session shows no ad', async ({ app, page }) => {
  await playSession(app, { tier: 'pro', exchangeCount: 1 });
  // An interstitial closes itself, so its absence at the end would prove nothing.
  const observation = await page.evaluateHandle(() => {
    const state = { hasShownAd: false };
    new MutationObserver(() => {
      state.hasShownAd ||= document.querySelector('[aria-label="Advertisement"]') !== null;
    }).observe(document.body, { childList: true, subtree: true });
    return state;
  });
  await wrapUpSession(page);
  expect(await observation.jsonValue()).toEqual({ hasShownAd: false });
});
