import { expect } from '@playwright/test';
import { getComposer } from '../../tools/src/browser/appDriver.ts';

export { getComposer };

export const PRIYA_SCENARIO_ID = 'extra-work-request';

export const FIRM_MESSAGES = [
  'I can see you’re under pressure, but I can’t take the report on. My launch is next week.',
  'What has made this one so hard to get to?',
  'I understand, and it’s still a no from me.',
  'Let’s ask your manager today to move the deadline.',
];

export function getUserBubbles(page) {
  return page.getByRole('article', { name: /^You: / });
}

export function getReplies(page) {
  return page.getByRole('article', { name: /^(?!You: )/ });
}

export function getMarks(page) {
  return page.getByRole('button', { name: /^(Clarity|Empathy|Firmness|Outcome), [1-5] out of 5/ });
}

export async function expectExchangeCount(page, expectedText) {
  await expect(
    page.getByRole('progressbar', { name: 'Exchanges' }).getByText(expectedText, { exact: true }),
  ).toBeVisible();
}

export async function submitMessage(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Sends each message and waits for its reply. */
export async function playExchanges(page, messages) {
  for (const text of messages) {
    const replyCount = await getReplies(page).count();
    await submitMessage(page, text);
    await expect(getReplies(page)).toHaveCount(replyCount + 1);
  }
}

export async function wrapUpSession(page) {
  await page.getByRole('button', { name: 'Wrap up' }).click();
  await expect(getMarks(page)).toHaveCount(4);
}

export async function expectHighlightsFrom(page, messages) {
  const highlights = page.getByRole('figure');
  await expect(highlights).toHaveCount(2);
  for (const highlight of await highlights.allInnerTexts()) {
    const quote = highlight.split('\n')[0].slice(1, -1);
    expect(messages).toContainEqual(expect.stringContaining(quote));
  }
}
