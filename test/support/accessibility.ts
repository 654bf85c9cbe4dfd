import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { setFontScale, waitForLayout } from './fontScale.ts';
import { findLayoutFaults } from './layoutFaults.ts';

const SMALLEST_VIEWPORT = { width: 320, height: 568 };
const LARGEST_FONT_SCALE = 2;

async function expectNoSeriousViolations(axeBuilder, description) {
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
  expect.soft(seriousViolations, description).toEqual([]);
}

/** Checks the layout of the current screen on the smallest phone, at the largest font scale. */
export async function expectLargeTextToFit(page, screenName) {
  const viewport = page.viewportSize();
  await page.setViewportSize(SMALLEST_VIEWPORT);
  await setFontScale(page, LARGEST_FONT_SCALE);
  expect.soft(await page.evaluate(findLayoutFaults), `${screenName} (large text)`).toEqual([]);
  await page.setViewportSize(viewport);
  await setFontScale(page, 1);
}

/** Checks the current screen with axe-core and with large text. The dark theme changes only its colours. */
export async function expectAccessibleScreen(page, screenName) {
  const createAxeBuilder = () => new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectLargeTextToFit(page, screenName);
  await expectNoSeriousViolations(createAxeBuilder().withRules('color-contrast'), `${screenName} (dark)`);
  await page.emulateMedia({ colorScheme: 'light' });
  await waitForLayout(page);
  await expectNoSeriousViolations(createAxeBuilder(), `${screenName} (light)`);
}
