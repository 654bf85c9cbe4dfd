import type { LegalDocument } from '@coach/domain/legal';
import { html } from './html.ts';
import type { Page } from './layout.ts';

export function renderLegalPage({ title, summary, sections }: LegalDocument, supportEmail: string): Page {
  const renderedSections = sections.map(
    ({ heading, paragraphs }) =>
      html`<h2>${heading}</h2>
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}`,
  );
  return {
    title,
    content: html`<p>${summary}</p>
      ${renderedSections}
      <h2>Contact</h2>
      <p>Write to <a href="mailto:${supportEmail}">${supportEmail}</a> with any question.</p>`,
  };
}

/** The page does not read or consume the challenge, because mail scanners follow links. */
export function renderSignInPage(appUrl: string, linkToken: string): Page {
  return {
    title: 'Finish signing in',
    content: html`<a class="button" href="${appUrl}sign-in?token=${encodeURIComponent(linkToken)}"
        >Open the app</a
      >
      <p>
        This works only on the phone where you asked to sign in. On another device, type the six-digit code
        from the email into the app instead.
      </p>`,
  };
}
