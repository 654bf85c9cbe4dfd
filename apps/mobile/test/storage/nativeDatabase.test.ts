import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { openNativeDatabase } from '../../src/services/nativeDatabase.ts';

jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(), open: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
}));

const deleteFile = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  isSQLCipher.mockReturnValue(true);
  open.mockReturnValue({ delete: deleteFile });
});

it('opens the existing file with the stored key', async () => {
  getItemAsync.mockResolvedValue('stored-key');
  await openNativeDatabase();

  expect(open).toHaveBeenCalledWith({ name: 'coach.sqlite', encryptionKey: 'stored-key' });
  expect(deleteFile).not.toHaveBeenCalled();
});

it('replaces a file without a key, and keeps the new key out of backups', async () => {
  getItemAsync.mockResolvedValue(null);
  await openNativeDatabase();

  const [{ encryptionKey }] = open.mock.lastCall;
  expect(encryptionKey).toHaveLength(43);
  expect(deleteFile).toHaveBeenCalledTimes(1);
  expect(setItemAsync).toHaveBeenCalledWith('databaseEncryptionKey', encryptionKey, {
    keychainAccessible: 'thisDeviceOnly',
  });
});

it('keeps the file when secure storage cannot be read', async () => {
  getItemAsync.mockRejectedValue(new Error('Keychain is locked'));

  await expect(openNativeDatabase()).rejects.toThrow('Keychain is locked');
  expect(deleteFile).not.toHaveBeenCalled();
});

it('refuses a build without SQLCipher', async () => {
  isSQLCipher.mockReturnValue(false);

  await expect(openNativeDatabase()).rejects.toThrow('sqlcipher');
  expect(open).not.toHaveBeenCalled();
});
