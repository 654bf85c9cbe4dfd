import { PRIVACY_POLICY, TERMS_OF_USE } from '@coach/domain/legal';
import { PAGE_PATHS } from '@coach/domain/routes';
import { expect, test } from 'vitest';
import { getOutcome } from './support/apiClient.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

const getPage = async (url) => (await server.app.inject(url)).body;

/** Posts the page's form with its hidden fields and `values`, as a browser would. */
async function submitForm(page, values) {
  const hiddenFields = [...page.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)].map((match) =>
    match.slice(1),
  );
  const body = new URLSearchParams([...hiddenFields, ...Object.entries(values)]);
  return (
    await fetch(new URL(/action="([^"]+)"/.exec(page)[1], server.apiUrl), { method: 'POST', body })
  ).text();
}

test.each([
  [PAGE_PATHS.privacy, PRIVACY_POLICY],
  [PAGE_PATHS.terms, TERMS_OF_USE],
])('%s shows the same text as the app', async (path, { sections }) => {
  const page = await getPage(path);
  for (const paragraph of sections.flatMap((section) => section.paragraphs))
    expect(page).toContain(paragraph);
});

test('input is shown as text', async () => {
  const markup = '"><b>bold</b>';
  expect(await getPage(`${PAGE_PATHS.signIn}?token=${encodeURIComponent(markup)}`)).not.toContain('<b>');
  const page = await submitForm(await getPage(PAGE_PATHS.accountDeletion), { email: markup });
  expect(page).toContain('value="&quot;&gt;&lt;b&gt;bold&lt;/b&gt;"');
  expect(page).toContain('Enter an email address like');
});

test('a truncated sign-in link points to the code', async () => {
  expect(await getPage(PAGE_PATHS.signIn)).toContain('Use the six-digit code');
});

test('an account is deleted on the web with an emailed code', async () => {
  const user = await server.signIn();
  const codePage = await submitForm(await getPage(PAGE_PATHS.accountDeletion), {
    email: user.email.toUpperCase(),
  });
  const { code, subject } = await server.inbox.waitForEmail(user.email);
  expect(subject).toContain('Delete');

  const retryPage = await submitForm(codePage, { code: code === '000000' ? '111111' : '000000' });
  expect(retryPage).toContain('That code is not right');
  expect(await getOutcome(user.api.getUser())).toBe('ok');

  expect(await submitForm(retryPage, { code })).toContain('Your data is deleted');
  expect(await server.queryRows('select from users where id = $1', [user.id])).toEqual([]);
});
