import { z } from 'zod';
import { practiceAccessSchema } from './access.ts';
import { adReportSchema } from './adReport.ts';
import {
  challengeSchema,
  codeRedemptionSchema,
  emailSchema,
  linkRedemptionSchema,
  opaqueTokenSchema,
  signInResultSchema,
  tokenPairSchema,
} from './auth.ts';
import { entitlementSchema, purchaseSchema } from './entitlement.ts';
import { previousAttemptSchema, scoringResultSchema } from './followUp.ts';
import { historyChangesSchema } from './history.ts';
import { idSchema, scenarioIdSchema } from './primitives.ts';
import { progressSchema } from './progress.ts';
import { reportDraftSchema, reportSchema } from './report.ts';
import type { RouteDefinition } from './routeDefinition.ts';
import {
  outgoingMessageSchema,
  sendResultSchema,
  sessionSetupSchema,
  sessionStateSchema,
  sessionVersionSchema,
  wrapUpResultSchema,
} from './session.ts';
import { notificationSettingsSchema, userSchema } from './user.ts';

/** Answers HEAD with 204, for the network monitor. */
export const REACHABILITY_PATH = '/reachability';

/** The server's HTML pages. */
export const PAGE_PATHS = {
  signIn: '/sign-in',
  privacy: '/privacy',
  terms: '/terms',
  accountDeletion: '/delete-account',
} as const;

const sessionParams = z.object({ sessionId: idSchema });

/** The API. The server registers its handlers on these definitions and the app's client calls them. */
export const routes = {
  requestSignIn: {
    method: 'POST',
    path: '/v1/auth/challenges',
    summary: 'Email a sign-in link and code',
    isPublic: true,
    body: z.object({ email: emailSchema }),
    response: challengeSchema,
  },
  redeemCode: {
    method: 'POST',
    path: '/v1/auth/code',
    summary: 'Sign in with the emailed code',
    isPublic: true,
    body: codeRedemptionSchema,
    response: signInResultSchema,
  },
  redeemLink: {
    method: 'POST',
    path: '/v1/auth/link',
    summary: 'Sign in with the token of the emailed link',
    isPublic: true,
    body: linkRedemptionSchema,
    response: signInResultSchema,
  },
  refreshTokens: {
    method: 'POST',
    path: '/v1/auth/refresh',
    summary: 'Issue a new token pair; the old one is valid until the new one is first used',
    isPublic: true,
    body: z.object({ refreshToken: opaqueTokenSchema }),
    response: tokenPairSchema,
  },
  signOut: { method: 'POST', path: '/v1/auth/sign-out', summary: "Revoke this device's tokens" },

  getUser: { method: 'GET', path: '/v1/user', summary: 'Get the signed-in user', response: userSchema },
  acceptDisclaimer: {
    method: 'POST',
    path: '/v1/user/disclaimer',
    summary: 'Record the first acceptance of the practice-only disclaimer',
    response: userSchema,
  },
  updateNotificationSettings: {
    method: 'PATCH',
    path: '/v1/user/notifications',
    summary: 'Change one or both notification settings',
    body: notificationSettingsSchema,
    response: userSchema,
  },
  deleteUser: { method: 'DELETE', path: '/v1/user', summary: 'Delete the account and all its data' },

  getEntitlement: {
    method: 'GET',
    path: '/v1/entitlement',
    summary: 'Get the subscription status',
    response: entitlementSchema,
  },
  verifyPurchase: {
    method: 'POST',
    path: '/v1/purchases',
    summary: 'Confirm a new or restored purchase with its store; idempotent',
    body: purchaseSchema,
    response: entitlementSchema,
  },
  reportAd: {
    method: 'POST',
    path: '/v1/ad-reports',
    summary: "Report a house ad; a repeat updates the creative's report",
    body: adReportSchema,
  },

  getPracticeAccess: {
    method: 'GET',
    path: '/v1/practice-access',
    summary: 'Get the rotation, the quota and the resumable session',
    response: practiceAccessSchema,
  },
  createSession: {
    method: 'POST',
    path: '/v1/sessions',
    summary: 'Check access and create a session in briefing; idempotent on id',
    body: sessionSetupSchema.extend({ id: idSchema }),
    response: sessionStateSchema,
  },
  getSession: {
    method: 'GET',
    path: '/v1/sessions/:sessionId',
    summary: "Get a session's current state",
    params: sessionParams,
    response: sessionStateSchema,
  },
  activateSession: {
    method: 'POST',
    path: '/v1/sessions/:sessionId/activate',
    summary: 'Charge the quota, end any other active session and add the opening line; idempotent',
    params: sessionParams,
    response: sessionStateSchema,
  },
  sendMessage: {
    method: 'POST',
    path: '/v1/sessions/:sessionId/messages',
    summary: 'Run one exchange; idempotent on messageId',
    params: sessionParams,
    body: outgoingMessageSchema,
    response: sendResultSchema,
  },
  rewindSession: {
    method: 'POST',
    path: '/v1/sessions/:sessionId/rewind',
    summary: 'Remove the last exchange without refunding it',
    params: sessionParams,
    body: z.object({ expectedVersion: sessionVersionSchema }),
    response: sessionStateSchema,
  },
  extendSession: {
    method: 'POST',
    path: '/v1/sessions/:sessionId/extend',
    summary: 'Raise the limit of a free session from 12 to 15 exchanges',
    params: sessionParams,
    response: sessionStateSchema,
  },
  wrapUpSession: {
    method: 'POST',
    path: '/v1/sessions/:sessionId/wrap-up',
    summary: 'End the conversation; heldMessage is classified and never stored; idempotent',
    params: sessionParams,
    body: z.object({ heldMessage: z.string().optional() }),
    response: wrapUpResultSchema,
  },
  scoreSession: {
    method: 'POST',
    path: '/v1/sessions/:sessionId/score',
    summary: 'Score an ended session, or return its stored scorecard',
    params: sessionParams,
    response: scoringResultSchema,
  },
  reportTurn: {
    method: 'POST',
    path: '/v1/sessions/:sessionId/reports',
    summary: "Report a character's reply; a repeat updates the turn's report",
    params: sessionParams,
    body: reportDraftSchema,
    response: reportSchema,
  },

  getHistoryChanges: {
    method: 'GET',
    path: '/v1/history/changes',
    summary: 'List the sessions saved or deleted after cursor',
    query: z.object({ cursor: z.coerce.number().pipe(z.int32().min(0)) }),
    response: historyChangesSchema,
  },
  deleteSavedSession: {
    method: 'DELETE',
    path: '/v1/history/:sessionId',
    summary: 'Delete a saved session with its turns and scorecard; idempotent',
    params: sessionParams,
  },
  getProgress: {
    method: 'GET',
    path: '/v1/progress',
    summary: 'Get the progress figures of a Pro user',
    response: progressSchema,
  },
  getFollowUp: {
    method: 'GET',
    path: '/v1/scenarios/:scenarioId/follow-up',
    summary: 'Get the latest saved attempt at a scenario; null for a free user',
    params: z.object({ scenarioId: scenarioIdSchema }),
    response: z.object({ previousAttempt: previousAttemptSchema.nullable() }),
  },
} as const satisfies Record<string, RouteDefinition>;
