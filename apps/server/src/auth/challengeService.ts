import { CHALLENGE_LIFETIME_MINUTES, type Challenge, type ChallengeProof } from '@coach/domain/auth';
import { PAGE_PATHS } from '@coach/domain/routes';
import { nanoid } from 'nanoid';
import { getOffsetTimestamp, MINUTE_MS, type Clock } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import type { Mailer } from '../mail/mailer.ts';
import type { ChallengeEmailTemplate } from './challengeEmails.ts';
import {
  consumeChallenge,
  findOpenChallenge,
  insertChallenge,
  recordAttempt,
  type ChallengeRow,
} from './challengeRepository.ts';
import { areHashesEqual, computeHmac, generateCode, generateToken, hashToken } from './secrets.ts';
import type { SignInLimits } from './signInLimits.ts';

const MAX_CODE_ATTEMPTS = 5;

/** Proves ownership of an email address. It never reads `users`, so it cannot reveal who has an account. */
export interface ChallengeService {
  createChallenge(email: string, ipAddress: string, renderEmail: ChallengeEmailTemplate): Promise<Challenge>;
  /** Each redemption consumes the challenge and returns its email address. */
  redeemCode(proof: ChallengeProof & { code: string }): Promise<string>;
  redeemLink(proof: ChallengeProof & { linkToken: string }): Promise<string>;
}

interface ChallengeDependencies {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  signInLimits: SignInLimits;
  authSecret: string;
  publicUrl: string;
}

function createExpiredError(): ApiError {
  return new ApiError('challenge_expired', 'challengeId and deviceSecret match no open challenge');
}

export function createChallengeService({
  database,
  clock,
  mailer,
  signInLimits,
  authSecret,
  publicUrl,
}: ChallengeDependencies): ChallengeService {
  const hashCode = (challengeId: string, code: string): string =>
    computeHmac(authSecret, `${challengeId}:${code}`);

  async function getOpenChallenge({ challengeId, deviceSecret }: ChallengeProof): Promise<ChallengeRow> {
    const challenge = await findOpenChallenge(database, challengeId, hashToken(deviceSecret), clock.getNow());
    if (!challenge) throw createExpiredError();
    return challenge;
  }

  async function completeChallenge(challenge: ChallengeRow): Promise<string> {
    if (!(await consumeChallenge(database, challenge.id, clock.getNow()))) throw createExpiredError();
    return challenge.email;
  }

  return {
    async createChallenge(email, ipAddress, renderEmail) {
      await signInLimits.chargeEmail(email, ipAddress);
      const challengeId = nanoid();
      const code = generateCode();
      const linkToken = generateToken();
      const deviceSecret = generateToken();
      const expiresAt = getOffsetTimestamp(clock.getNow(), CHALLENGE_LIFETIME_MINUTES * MINUTE_MS);
      await insertChallenge(database, {
        id: challengeId,
        email,
        codeHash: hashCode(challengeId, code),
        linkTokenHash: hashToken(linkToken),
        deviceSecretHash: hashToken(deviceSecret),
        expiresAt,
      });

      const link = new URL(`${PAGE_PATHS.signIn}?token=${linkToken}`, publicUrl).href;
      try {
        await mailer.sendEmail({ to: email, ...renderEmail({ code, link }) });
      } catch (error) {
        await signInLimits.refundEmail(email);
        throw error;
      }
      return { challengeId, deviceSecret, expiresAt };
    },

    async redeemCode(proof) {
      const challenge = await getOpenChallenge(proof);
      if (!(await recordAttempt(database, challenge.id, MAX_CODE_ATTEMPTS))) {
        throw new ApiError('code_attempts_exhausted', `The challenge has had ${MAX_CODE_ATTEMPTS} attempts`);
      }
      await signInLimits.chargeCodeAttempt(challenge.email);
      if (!areHashesEqual(hashCode(challenge.id, proof.code), challenge.codeHash)) {
        throw new ApiError('code_incorrect', 'code does not match the challenge');
      }
      await signInLimits.refundCodeAttempt(challenge.email);
      return completeChallenge(challenge);
    },

    async redeemLink(proof) {
      const challenge = await getOpenChallenge(proof);
      if (!areHashesEqual(hashToken(proof.linkToken), challenge.linkTokenHash)) {
        throw new ApiError('link_invalid', 'linkToken does not match the challenge');
      }
      return completeChallenge(challenge);
    },
  };
}
