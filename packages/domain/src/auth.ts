import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives.ts';
import { userSchema } from './user.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const CHALLENGE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

/** Accepts a code pasted with spaces or a hyphen and outputs its digits. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s\u2010-\u2015-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'Enter the six-digit code from the email.');

export const opaqueTokenSchema = z.string().min(1).max(256);

/** Only the requesting device holds `deviceSecret`; both the code and the link need it. */
export const challengeSchema = z.object({
  challengeId: idSchema,
  deviceSecret: opaqueTokenSchema,
  expiresAt: timestampSchema,
});
export type Challenge = z.infer<typeof challengeSchema>;

const challengeProofSchema = challengeSchema.omit({ expiresAt: true });
export type ChallengeProof = z.infer<typeof challengeProofSchema>;

export const codeRedemptionSchema = challengeProofSchema.extend({ code: signInCodeSchema });
export const linkRedemptionSchema = challengeProofSchema.extend({ linkToken: opaqueTokenSchema });

export const tokenPairSchema = z.object({
  accessToken: opaqueTokenSchema,
  accessTokenExpiresAt: timestampSchema,
  refreshToken: opaqueTokenSchema,
});
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResultSchema = z.object({ tokens: tokenPairSchema, user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;
