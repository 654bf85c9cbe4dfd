import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/App.tsx';
import { createLocalStore } from '../../src/storage/createLocalStore.ts';
import { createTokens, createUser, FUTURE_TIMESTAMP } from '../support/accountFixtures.ts';
import { createTestServices } from '../support/createTestServices.ts';
import { rejectWith } from '../support/fakeApi.ts';
import { openMemoryDatabase } from '../support/openMemoryDatabase.ts';
import { pressButton } from '../support/pressButton.ts';

const proof = { challengeId: 'challenge-1', deviceSecret: 'device-secret' };
const challenge = { ...proof, expiresAt: FUTURE_TIMESTAMP };
const AWAITING_CODE = {
  isDisclaimerAccepted: true,
  pendingSignIn: { ...challenge, email: 'sam@example.com' },
};

async function renderSignedOut(authState, handlers = {}) {
  const redeem = () => ({ user: createUser({ disclaimerAcceptedAt: null }), tokens: createTokens() });
  const services = createTestServices({
    isSignedIn: false,
    handlers: {
      requestSignIn: () => challenge,
      redeemCode: redeem,
      redeemLink: redeem,
      acceptDisclaimer: () => createUser(),
      ...handlers,
    },
  });
  await services.authStore.updateState(authState);
  render(<App services={services} />);
  return services;
}

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('a new user accepts the disclaimer and signs in with a normalised address and code', async () => {
  const { api } = await renderSignedOut({});
  await pressButton('Accept');
  fireEvent.changeText(await screen.findByLabelText('Email address'), ' Sam@Example.COM ');
  await pressButton('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123 456');

  expect(await screen.findByText('Free this week')).toBeOnTheScreen();
  expect(api.requestSignIn).toHaveBeenCalledWith({ body: { email: 'sam@example.com' } });
  expect(api.redeemCode).toHaveBeenCalledWith({ body: { ...proof, code: '123456' } });
  expect(api.acceptDisclaimer).toHaveBeenCalledTimes(1);
});

test.each([
  ['rate_limited', /Try again in 25 minutes/, 'Email me a code'],
  ['email_rejected', /can’t deliver to that address/, 'Email me a code'],
  ['mail_unavailable', /couldn’t send the email/, 'Retry'],
])('%s is explained and the address is kept', async (code, expectedMessage, expectedButton) => {
  await renderSignedOut(
    { isDisclaimerAccepted: true },
    { requestSignIn: rejectWith(code, { retryAfterSeconds: 1470 }) },
  );
  fireEvent.changeText(await screen.findByLabelText('Email address'), 'sam@example.com');
  await pressButton('Email me a code');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@example.com');
  expect(screen.getByRole('button', { name: expectedButton })).toBeEnabled();
});

test('adding a space to a wrong code uses no further attempt', async () => {
  const { api } = await renderSignedOut(AWAITING_CODE, { redeemCode: rejectWith('code_incorrect') });
  for (const text of ['111111', '111111 ']) {
    fireEvent.changeText(await screen.findByLabelText('Six-digit code'), text);
    await screen.findByText(/That code isn’t right/);
  }
  expect(api.redeemCode).toHaveBeenCalledTimes(1);
});

describe('a link that launches the app', () => {
  beforeEach(() => Linking.getInitialURL.mockResolvedValue('conversationcoach://sign-in?token=link_token-1'));

  test('signs in on the requesting device', async () => {
    const { api } = await renderSignedOut(AWAITING_CODE);
    expect(await screen.findByText('Free this week')).toBeOnTheScreen();
    expect(api.redeemLink.mock.calls).toEqual([[{ body: { ...proof, linkToken: 'link_token-1' } }]]);
  });

  test('asks for a code on another device', async () => {
    await renderSignedOut({ isDisclaimerAccepted: true });
    expect(await screen.findByText(/asked for on another device/)).toBeOnTheScreen();
  });
});

test('a new installation discards the tokens that the keychain kept', async () => {
  const services = createTestServices();
  services.localStore.isNewInstallation = async () => true;
  render(<App services={services} />);
  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  expect(services.authStore.getState().account).toBeNull();
});

test('a remount during the first launch keeps the sign-in', async () => {
  const services = createTestServices({ localStore: createLocalStore(openMemoryDatabase) });
  const signedInState = services.authStore.getState();
  const { unmount } = render(<App services={services} />);
  await screen.findByRole('button', { name: 'Accept' });
  unmount();
  await services.authStore.updateState(signedInState);

  render(<App services={services} />);

  expect(await screen.findByText('Free this week')).toBeOnTheScreen();
});

test('a failure at launch shows the error screen, and Retry recovers', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  jest.spyOn(services.authStore, 'loadState').mockRejectedValueOnce(new Error('The keychain is locked'));
  render(<App services={services} />);
  await pressButton('Retry');
  expect(await screen.findByText('Free this week')).toBeOnTheScreen();
  errorLog.mockRestore();
});
