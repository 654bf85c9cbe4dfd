import type { SignInResult } from '@coach/domain/auth';
import { routes } from '@coach/domain/routes';
import type { Services } from '../createServices.ts';
import type { Router } from '../http/router.ts';
import { renderSignInEmail } from './challengeEmails.ts';

export function registerAuthRoutes(
  router: Router,
  { accountService, challengeService, tokenService }: Services,
): void {
  async function signInUser(verifiedEmail: string): Promise<SignInResult> {
    const user = await accountService.getOrCreateUser(verifiedEmail);
    return { user, tokens: await tokenService.issueTokens(user.id) };
  }

  router.addPublicRoute(routes.requestSignIn, ({ body, ipAddress }) =>
    challengeService.createChallenge(body.email, ipAddress, renderSignInEmail),
  );
  router.addPublicRoute(routes.redeemCode, async ({ body }) =>
    signInUser(await challengeService.redeemCode(body)),
  );
  router.addPublicRoute(routes.redeemLink, async ({ body }) =>
    signInUser(await challengeService.redeemLink(body)),
  );
  router.addPublicRoute(routes.refreshTokens, ({ body }) => tokenService.refreshTokens(body.refreshToken));
  router.addTokenRoute(routes.signOut, ({ accessToken }) => tokenService.revokeTokens(accessToken));
}
