import { PAGE_PATHS } from '@coach/domain/routes';
import type { FastifyReply } from 'fastify';
import { PRODUCT_NAME } from '../productName.ts';
import { html, type Html } from './html.ts';

const STYLE_ELEMENT: Html = {
  markup: `<style>
    :root { color-scheme: light dark; --background: #FAF7F1; --surface: #FFFFFF; --text: #1C2422;
      --muted: #59635F; --primary: #14594F; --on-primary: #FFFFFF; --error: #B3261E; }
    @media (prefers-color-scheme: dark) { :root { --background: #121817; --surface: #1D2624; --text: #EEF1ED;
      --muted: #A3AFAA; --primary: #86D1C1; --on-primary: #0C2420; --error: #F2A09A; } }
    * { box-sizing: border-box; }
    body { max-width: 40rem; margin: 0 auto; padding: 32px 20px; background: var(--background);
      color: var(--text); font: 1rem/1.55 system-ui, sans-serif; }
    h1, h2 { font-family: Georgia, serif; line-height: 1.2; }
    h2 { margin-top: 32px; font-size: 1.25rem; }
    header, footer { color: var(--muted); }
    footer { display: flex; flex-wrap: wrap; gap: 0 20px; margin-top: 40px; }
    footer a { padding: 10px 0; }
    a { color: var(--primary); }
    label { display: block; margin-bottom: 8px; font-weight: 600; }
    input, .button { display: block; width: 100%; padding: 14px 16px; border-radius: 14px; font: inherit; }
    input { border: 1px solid var(--muted); background: var(--surface); color: inherit; }
    .button { margin: 20px 0; border: 0; background: var(--primary); color: var(--on-primary); cursor: pointer;
      font-weight: 600; text-align: center; text-decoration: none; }
    [role=alert] { color: var(--error); }
  </style>`,
};

export interface Page {
  title: string;
  content: Html;
}

export function sendPage(reply: FastifyReply, { title, content }: Page): FastifyReply {
  const document = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${PRODUCT_NAME}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>${PRODUCT_NAME}</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <a href="${PAGE_PATHS.privacy}">Privacy</a>
          <a href="${PAGE_PATHS.terms}">Terms of use</a>
          <a href="${PAGE_PATHS.accountDeletion}">Delete your account</a>
        </footer>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(document.markup);
}
