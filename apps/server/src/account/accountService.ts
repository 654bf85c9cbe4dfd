import type { NotificationSettings, User } from '@coach/domain/user';
import { deleteChallengesByEmail } from '../auth/challengeRepository.ts';
import type { SignInLimits } from '../auth/signInLimits.ts';
import { runTransaction } from '../database/database.ts';
import type { UserRow } from '../database/schema/users.ts';
import type { ServiceContext } from '../serviceContext.ts';
import {
  deleteUserByEmail,
  getUserRow,
  recordDisclaimerAcceptance,
  saveNotificationSettings,
  upsertUser,
} from './userRepository.ts';

export interface AccountService {
  getOrCreateUser(verifiedEmail: string): Promise<User>;
  getUser(userId: string): Promise<User>;
  acceptDisclaimer(userId: string): Promise<User>;
  updateNotificationSettings(userId: string, settings: NotificationSettings): Promise<User>;
  deleteAccount(userId: string): Promise<void>;
  deleteAccountByEmail(verifiedEmail: string): Promise<void>;
}

export function createAccountService(
  { database, clock, resolveTier }: ServiceContext,
  signInLimits: SignInLimits,
): AccountService {
  async function convertToUser(row: UserRow): Promise<User> {
    const { id, email, createdAt, disclaimerAcceptedAt, notifyMonthly, notifyNudge } = row;
    const tier = await resolveTier({ ...row, userId: id });
    return { id, email, createdAt, disclaimerAcceptedAt, tier, notifyMonthly, notifyNudge };
  }

  async function deleteAccountByEmail(email: string): Promise<void> {
    await runTransaction(database, async (transaction) => {
      await deleteUserByEmail(transaction, email);
      await deleteChallengesByEmail(transaction, email);
      await signInLimits.deleteCounters(transaction, email);
    });
  }

  return {
    getOrCreateUser: async (email) => convertToUser(await upsertUser(database, email, clock.getNow())),
    getUser: async (userId) => convertToUser(await getUserRow(database, userId)),
    acceptDisclaimer: async (userId) =>
      convertToUser(await recordDisclaimerAcceptance(database, userId, clock.getNow())),
    updateNotificationSettings: async (userId, settings) =>
      convertToUser(await saveNotificationSettings(database, userId, settings)),
    deleteAccount: async (userId) => deleteAccountByEmail((await getUserRow(database, userId)).email),
    deleteAccountByEmail,
  };
}
