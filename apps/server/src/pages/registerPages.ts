import type { ErrorCode } from '@coach/domain/apiError';
import { opaqueTokenSchema } from '@coach/domain/auth';
import { PRIVACY_POLICY, TERMS_OF_USE } from '@coach/domain/legal';
import { PAGE_PATHS } from '@coach/domain/routes';
import formbody from '@fastify/formbody';
import type { FastifyError, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerSettings } from '../configuration.ts';
import type { Services } from '../createServices.ts';
import { prepareErrorReply } from '../http/errorHandler.ts';
import { registerAccountDeletionPages } from './accountDeletionPages.ts';
import { html } from './html.ts';
import { renderLegalPage, renderSignInPage } from './informationPages.ts';
import { sendPage } from './layout.ts';

const ERROR_EXPLANATIONS: Partial<Record<ErrorCode, string>> = {
  invalid_request: 'This link is incomplete. Use the six-digit code from the email instead.',
  challenge_expired: 'That code has expired or was already used. Ask for a new one.',
  code_attempts_exhausted: 'There were too many wrong codes. Ask for a new one.',
  code_sign_in_disabled: 'There were too many wrong codes today. Try again tomorrow.',
  email_rejected: 'We could not deliver an email to that address. Check it and try again.',
  rate_limited: 'There were too many requests. Try again later.',
};

export function registerPages(
  app: FastifyInstance,
  services: Services,
  { appUrl, supportEmail }: ServerSettings,
): void {
  // The scope keeps form parsing and HTML errors away from the JSON API.
  app.register(async (pages) => {
    await pages.register(formbody);
    pages.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, hide: true };
    });
    pages.setErrorHandler<FastifyError>((error, _request, reply) => {
      const explanation =
        ERROR_EXPLANATIONS[prepareErrorReply(error, reply).code] ??
        'Something went wrong on our side. Try again shortly.';
      return sendPage(reply, { title: 'That did not work', content: html`<p>${explanation}</p>` });
    });

    pages.get(PAGE_PATHS.privacy, (_request, reply) =>
      sendPage(reply, renderLegalPage(PRIVACY_POLICY, supportEmail)),
    );
    pages.get(PAGE_PATHS.terms, (_request, reply) =>
      sendPage(reply, renderLegalPage(TERMS_OF_USE, supportEmail)),
    );
    pages
      .withTypeProvider<ZodTypeProvider>()
      .get(
        PAGE_PATHS.signIn,
        { schema: { querystring: z.object({ token: opaqueTokenSchema }) } },
        ({ query }, reply) => sendPage(reply, renderSignInPage(appUrl, query.token)),
      );
    registerAccountDeletionPages(pages, services);
  });
}
