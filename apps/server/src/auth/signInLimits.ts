import { normalizeIP } from '@fastify/rate-limit';
import { inArray, lte } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { DAY_MS, HOUR_MS } from '../clock.ts';
import type { Database, Executor } from '../database/database.ts';
import { throwDriverError } from '../database/errors.ts';
import { rateLimits } from '../database/schema/auth.ts';
import { ApiError, createRateLimitError } from '../http/apiError.ts';
import { computeHmac } from './secrets.ts';

const EMAILS_PER_ADDRESS_PER_HOUR = 5;
const WRONG_CODES_PER_ADDRESS_PER_DAY = 10;

/** Limits are charged before the guarded action and refunded after it, so concurrent requests cannot pass them. */
export interface SignInLimits {
  chargeEmail(email: string, ipAddress: string): Promise<void>;
  refundEmail(email: string): Promise<void>;
  chargeCodeAttempt(email: string): Promise<void>;
  refundCodeAttempt(email: string): Promise<void>;
  deleteCounters(executor: Executor, email: string): Promise<void>;
}

interface SignInLimitOptions {
  database: Database;
  authSecret: string;
  signInEmailsPerIpPerHour: number;
}

export function createSignInLimits({
  database,
  authSecret,
  signInEmailsPerIpPerHour,
}: SignInLimitOptions): SignInLimits {
  const createLimiter = (keyPrefix: string, points: number, windowMs: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration: windowMs / 1000,
    });
  const ipLimiter = createLimiter('emailsPerIp', signInEmailsPerIpPerHour, HOUR_MS);
  const addressLimiter = createLimiter('emailsPerAddress', EMAILS_PER_ADDRESS_PER_HOUR, HOUR_MS);
  const codeLimiter = createLimiter('wrongCodes', WRONG_CODES_PER_ADDRESS_PER_DAY, DAY_MS);
  const computeKey = (subject: string): string => computeHmac(authSecret, subject);

  /** Returns the milliseconds until the window resets if the limit is exceeded, otherwise null. */
  async function addPoint(limiter: RateLimiterPostgres, subject: string): Promise<number | null> {
    const { consumedPoints, msBeforeNext } = await limiter
      .penalty(computeKey(subject))
      .catch(throwDriverError);
    return consumedPoints > limiter.points ? msBeforeNext : null;
  }

  async function removePoint(limiter: RateLimiterPostgres, subject: string): Promise<void> {
    await limiter.reward(computeKey(subject)).catch(throwDriverError);
  }

  async function enforceLimit(limiter: RateLimiterPostgres, subject: string): Promise<void> {
    const retryAfterMs = await addPoint(limiter, subject);
    if (retryAfterMs !== null) throw createRateLimitError(limiter.keyPrefix, retryAfterMs);
  }

  return {
    async chargeEmail(email, ipAddress) {
      await enforceLimit(ipLimiter, normalizeIP(ipAddress));
      await enforceLimit(addressLimiter, email);
    },
    refundEmail: (email) => removePoint(addressLimiter, email),
    async chargeCodeAttempt(email) {
      if ((await addPoint(codeLimiter, email)) === null) return;
      throw new ApiError(
        'code_sign_in_disabled',
        `The address has had ${WRONG_CODES_PER_ADDRESS_PER_DAY} wrong codes in a day`,
      );
    },
    refundCodeAttempt: (email) => removePoint(codeLimiter, email),
    async deleteCounters(executor, email) {
      const keys = [addressLimiter, codeLimiter].map((limiter) => limiter.getKey(computeKey(email)));
      await executor.delete(rateLimits).where(inArray(rateLimits.key, keys));
    },
  };
}

export async function deleteExpiredCounters(executor: Executor, now: Date): Promise<void> {
  await executor.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
