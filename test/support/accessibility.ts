import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

/** Checks the current screen with axe-core in both themes, and saves a screenshot of each in the test's output. */
export async function expectAccessibleScreen(page, screenName) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: test.info().outputPath(`${screenName}-${colorScheme}.png`),
      animations: 'disabled',
    });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
      );
    expect.soft(seriousViolations, `${screenName} (${colorScheme})`).toEqual([]);
  }
}
