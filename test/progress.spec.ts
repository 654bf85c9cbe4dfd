import { AXES } from '@coach/domain/axis';
import { routes } from '@coach/domain/routes';
import { expectAccessibleScreen } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { installFontScale } from './support/fontScale.ts';

const SCENARIO_ID = 'extra-work-request';

/** The fraction of the chart's pixel columns that contain the colour of its card's axis label. */
async function measureLineCoverage(page, trendCard) {
  const screenshot = await trendCard.locator('canvas').screenshot();
  const lineColor = await trendCard.getByText(/^[A-Z]/).evaluate((label) => getComputedStyle(label).color);
  return page.evaluate(
    async ([bytes, color]) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const columns = new Set();
      for (let offset = 0; offset < data.length; offset += 4) {
        if (`rgb(${data.slice(offset, offset + 3).join(', ')})` === color)
          columns.add((offset / 4) % image.width);
      }
      return columns.size / image.width;
    },
    [[...screenshot], lineColor],
  );
}

test.beforeEach(({ context }) => installFontScale(context));

test('acceptance 10: the leadership score appears after the third scored session', async ({ app, page }) => {
  await app.signIn({ tier: 'pro' });
  await app.completeSession(SCENARIO_ID);
  await app.completeSession(SCENARIO_ID);
  await app.openTab('Progress');
  await expect(page.getByRole('group', { name: '2 sessions' })).toBeVisible();
  await expect(page.getByText('Not enough sessions yet')).toBeVisible();

  await app.openTab('Practice');
  await app.startSession(SCENARIO_ID);
  await page
    .getByRole('textbox', { name: 'Your reply' })
    .fill('No, I can’t take it on. My launch is next week.');
  await app.getButton('Send').click();
  await expect(page.getByText('1/12')).toBeVisible();
  await app.getButton('Wrap up').click();
  await app.getButton('Done').click();
  await app.openTab('Progress');

  const { savedSessions } = await app.request(routes.getHistoryChanges, { query: { cursor: 0 } });
  const marks = savedSessions.flatMap(({ scorecard }) => AXES.map((axis) => scorecard[axis]));
  const expectedScore = Math.round((marks.reduce((total, mark) => total + mark) * 20) / 12);
  await expect(
    page.getByRole('img', { name: `Leadership score: ${expectedScore} out of 100` }),
  ).toBeVisible();
  await expect(page.getByText('Not enough sessions yet')).toBeHidden();
});

test('opening Progress does not wait for a sync that began before the last session', async ({
  app,
  page,
}) => {
  let releaseResponse;
  await page.route(`**${routes.getHistoryChanges.path}?*`, async (route) => {
    if (releaseResponse) return route.continue();
    const response = await route.fetch();
    releaseResponse = () => route.fulfill({ response });
  });
  await app.signIn({ tier: 'pro' });
  await expect.poll(() => releaseResponse).toBeDefined();
  await app.completeSession(SCENARIO_ID);
  await app.openTab('Progress');
  await page.getByRole('heading', { name: 'Progress' }).waitFor();
  await releaseResponse();
  await expect(page.getByRole('group', { name: '1 session' })).toBeVisible();
});

test('a free user sees an example whose four trend lines are drawn', async ({ app, page }) => {
  await app.signIn();
  await app.openTab('Progress');
  await expect(page.getByText('Example, not your results')).toBeVisible();

  for (const axis of AXES) {
    const trendCard = page.getByRole('img', { name: `${axis} trend` });
    await expect.poll(() => measureLineCoverage(page, trendCard)).toBeGreaterThan(0.8);
  }
});

test('trends are points while the chart runtime cannot load, and lines after reconnection', async ({
  app,
  context,
  page,
}) => {
  await page.route('**/canvaskit.wasm', (route) => route.abort('internetdisconnected'));
  await app.signIn();
  await app.openTab('Progress');
  await expect(page.getByRole('img', { name: 'Clarity trend' }).locator('circle')).toHaveCount(10);
  await expect(page.locator('canvas')).toHaveCount(0);

  await context.setOffline(true);
  await app.openTab('Practice');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await page.unrouteAll();
  await context.setOffline(false);
  await app.openTab('Progress');
  await expect(page.locator('canvas')).toHaveCount(AXES.length);
});

test('accessibility of Progress, a monthly report and a history entry', async ({ app, page }) => {
  await app.signIn();
  await app.openTab('Progress');
  await expect(page.locator('canvas')).toHaveCount(AXES.length);
  await expectAccessibleScreen(page, 'progress-locked');

  await app.useDevPanel((panel) => panel.getByRole('button', { name: 'Grant Pro' }).click());
  await expect(page.getByText('Your history starts here')).toBeVisible();
  await expectAccessibleScreen(page, 'progress-empty');

  for (let sessionIndex = 0; sessionIndex < 3; sessionIndex += 1) await app.completeSession(SCENARIO_ID);
  await app.queryDatabase("UPDATE sessions SET ended_at = '2026-03-10T12:00:00Z'");
  await app.openTab('Practice');
  await app.openTab('Progress');
  await expect(page.getByRole('img', { name: 'Leadership score' })).toBeVisible();
  await expectAccessibleScreen(page, 'progress');

  await page.getByRole('button', { name: 'March 2026' }).click();
  await expect(page.getByRole('heading', { name: 'Your March 2026 report' })).toBeVisible();
  await expectAccessibleScreen(page, 'monthly-report');

  await app.getButton('Back').click();
  await page.getByRole('button', { name: 'Average mark' }).first().click();
  await expect(app.getButton('Delete session')).toBeVisible();
  await expectAccessibleScreen(page, 'history-entry');
});
