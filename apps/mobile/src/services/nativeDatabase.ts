import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { nanoid } from 'nanoid';
import type { SqlDatabase } from '../storage/sqlDatabase.ts';

const DATABASE_NAME = 'coach.sqlite';
const ENCRYPTION_KEY_NAME = 'databaseEncryptionKey';
/** 43 characters of a 64-symbol alphabet hold 258 bits. */
const ENCRYPTION_KEY_LENGTH = 43;
const SECURE_STORE_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export async function openNativeDatabase(): Promise<SqlDatabase> {
  if (!isSQLCipher()) {
    throw new Error(
      'op-sqlite would ignore encryptionKey: set "op-sqlite": {"sqlcipher": true} in package.json',
    );
  }
  let encryptionKey = await getItemAsync(ENCRYPTION_KEY_NAME, SECURE_STORE_OPTIONS);
  if (encryptionKey === null) {
    encryptionKey = nanoid(ENCRYPTION_KEY_LENGTH);
    // A backup restores the file without its key. Such a file cannot be decrypted.
    open({ name: DATABASE_NAME, encryptionKey }).delete();
    await setItemAsync(ENCRYPTION_KEY_NAME, encryptionKey, SECURE_STORE_OPTIONS);
  }
  return open({ name: DATABASE_NAME, encryptionKey });
}
