import { createAuthStore } from '../../src/api/authStore.ts';
import { createTokens, createUser } from '../support/accountFixtures.ts';
import { createMemoryTokenStore } from '../support/fakeDevice.ts';

test('a slow earlier write does not restore the tokens after a sign-out', async () => {
  const { readValue, writeValue } = createMemoryTokenStore();
  const authStore = createAuthStore({
    readValue,
    writeValue: jest.fn(writeValue).mockImplementationOnce(async (value) => {
      await new Promise((resolve) => setTimeout(resolve));
      await writeValue(value);
    }),
  });

  await Promise.all([
    authStore.updateState({ account: { user: createUser(), tokens: createTokens() } }),
    authStore.updateState({ account: null }),
  ]);

  expect(JSON.parse(await readValue()).account).toBeNull();
});
