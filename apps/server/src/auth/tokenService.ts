import type { TokenPair } from '@coach/domain/auth';
import { nanoid } from 'nanoid';
import { DAY_MS, getOffsetTimestamp, HOUR_MS, type Clock } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import type { Principal } from './principal.ts';
import { generateToken, hashToken } from './secrets.ts';
import {
  deleteTokenFamily,
  findRefreshablePair,
  insertTokenPair,
  prepareFindCredential,
  recordFirstUse,
  type Credential,
  type TokenLineage,
} from './tokenRepository.ts';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

export interface TokenService {
  issueTokens(userId: string): Promise<TokenPair>;
  refreshTokens(refreshToken: string): Promise<TokenPair>;
  revokeTokens(accessToken: string): Promise<void>;
  authenticateToken(accessToken: string): Promise<Principal>;
  /** Completes authentication for a caller that read the credential as part of its own query. */
  verifyCredential(credential: Credential | undefined): Promise<Principal>;
}

export function createTokenService({ database, clock }: { database: Database; clock: Clock }): TokenService {
  const findCredential = prepareFindCredential(database);

  async function createTokenPair(lineage: TokenLineage): Promise<TokenPair> {
    const now = clock.getNow();
    const accessToken = generateToken();
    const refreshToken = generateToken();
    const accessTokenExpiresAt = getOffsetTimestamp(now, ACCESS_TOKEN_LIFETIME_MS);
    await insertTokenPair(database, {
      ...lineage,
      accessTokenHash: hashToken(accessToken),
      refreshTokenHash: hashToken(refreshToken),
      isUsed: false,
      accessExpiresAt: accessTokenExpiresAt,
      refreshExpiresAt: getOffsetTimestamp(now, REFRESH_TOKEN_LIFETIME_MS),
    });
    return { accessToken, accessTokenExpiresAt, refreshToken };
  }

  async function verifyCredential(credential: Credential | undefined): Promise<Credential> {
    if (!credential || new Date(credential.accessExpiresAt) <= clock.getNow()) {
      throw new ApiError('unauthenticated', 'accessToken is unknown or has expired');
    }
    if (!credential.isUsed) await recordFirstUse(database, credential);
    return credential;
  }

  async function authenticateToken(accessToken: string): Promise<Credential> {
    return verifyCredential(await findCredential(hashToken(accessToken)));
  }

  return {
    issueTokens: (userId) => createTokenPair({ userId, familyId: nanoid(), generation: 0 }),
    async refreshTokens(refreshToken) {
      const pair = await findRefreshablePair(database, hashToken(refreshToken), clock.getNow());
      if (!pair) throw new ApiError('refresh_token_invalid', 'refreshToken is unknown or has expired');
      if (!pair.isUsed) await recordFirstUse(database, pair);
      return createTokenPair({
        userId: pair.userId,
        familyId: pair.familyId,
        generation: pair.generation + 1,
      });
    },
    async revokeTokens(accessToken) {
      await deleteTokenFamily(database, await authenticateToken(accessToken));
    },
    authenticateToken,
    verifyCredential,
  };
}
