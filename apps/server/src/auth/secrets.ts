import { SIGN_IN_CODE_LENGTH } from '@coach/domain/auth';
import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For a guessable `value`, such as a code or an address, which a plain hash would not protect. */
export function computeHmac(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}

export function areHashesEqual(actualHash: string, expectedHash: string): boolean {
  return timingSafeEqual(Buffer.from(actualHash), Buffer.from(expectedHash));
}
