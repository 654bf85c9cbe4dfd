import { codeRedemptionSchema, emailSchema, signInCodeSchema, type ChallengeProof } from '@coach/domain/auth';
import { PAGE_PATHS } from '@coach/domain/routes';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { renderAccountDeletionEmail } from '../auth/challengeEmails.ts';
import type { Services } from '../createServices.ts';
import { ApiError } from '../http/apiError.ts';
import { html, type Html } from './html.ts';
import { sendPage, type Page } from './layout.ts';

const CONFIRMATION_PATH = `${PAGE_PATHS.accountDeletion}/confirm`;
const SUBSCRIPTION_NOTICE = html`<p>
  Deleting an account does not cancel a subscription. Cancel it in the App Store or Google Play.
</p>`;

const COMPLETION_PAGE: Page = {
  title: 'Your data is deleted',
  content: html`<p>We no longer hold an account for that address.</p>
    ${SUBSCRIPTION_NOTICE}`,
};

function renderFieldError(message: string | undefined): Html[] {
  return message ? [html`<p role="alert">${message}</p>`] : [];
}

function renderEmailForm(email = '', errorMessage?: string): Page {
  return {
    title: 'Delete your account',
    content: html`<p>
        This permanently removes your account, history, usage and reports. We will email you a code to confirm
        that it is you.
      </p>
      ${SUBSCRIPTION_NOTICE}
      <form method="post" action="${PAGE_PATHS.accountDeletion}">
        <label for="email">Email address</label>
        <input id="email" name="email" type="email" autocomplete="email" value="${email}" required />
        ${renderFieldError(errorMessage)}
        <button class="button">Email me a code</button>
      </form>`,
  };
}

function renderCodeForm({ challengeId, deviceSecret }: ChallengeProof, errorMessage?: string): Page {
  return {
    title: 'Check your email',
    content: html`<p>Enter the code that we sent you. Deletion cannot be undone.</p>
      <form method="post" action="${CONFIRMATION_PATH}">
        <input type="hidden" name="challengeId" value="${challengeId}" />
        <input type="hidden" name="deviceSecret" value="${deviceSecret}" />
        <label for="code">Six-digit code</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
        ${renderFieldError(errorMessage)}
        <button class="button">Delete all my data</button>
      </form>`,
  };
}

/** Deletion without the app, which Google Play requires. The forms need no JavaScript. */
export function registerAccountDeletionPages(
  app: FastifyInstance,
  { accountService, challengeService }: Services,
): void {
  const pages = app.withTypeProvider<ZodTypeProvider>();

  pages.get(PAGE_PATHS.accountDeletion, (_request, reply) => sendPage(reply, renderEmailForm()));

  pages.post(
    PAGE_PATHS.accountDeletion,
    { schema: { body: z.object({ email: z.string() }) } },
    async ({ body, ip }, reply) => {
      const email = emailSchema.safeParse(body.email);
      if (!email.success)
        return sendPage(reply.code(400), renderEmailForm(body.email, email.error.issues[0]?.message));
      const challenge = await challengeService.createChallenge(email.data, ip, renderAccountDeletionEmail);
      return sendPage(reply, renderCodeForm(challenge));
    },
  );

  pages.post(
    CONFIRMATION_PATH,
    { schema: { body: codeRedemptionSchema.extend({ code: z.string() }) } },
    async ({ body }, reply) => {
      const code = signInCodeSchema.safeParse(body.code);
      if (!code.success)
        return sendPage(reply.code(400), renderCodeForm(body, code.error.issues[0]?.message));
      try {
        await accountService.deleteAccountByEmail(
          await challengeService.redeemCode({ ...body, code: code.data }),
        );
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'code_incorrect')) throw error;
        return sendPage(
          reply.code(400),
          renderCodeForm(body, 'That code is not right. Check the email and try again.'),
        );
      }
      return sendPage(reply, COMPLETION_PAGE);
    },
  );
}
