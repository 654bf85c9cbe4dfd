import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App.tsx';
import { createUser } from '../support/accountFixtures.ts';
import { createTestServices } from '../support/createTestServices.ts';
import { rejectWith } from '../support/fakeApi.ts';
import { pressButton } from '../support/pressButton.ts';

async function openAccount(handlers, permission = 'undetermined') {
  const services = createTestServices({ tier: 'pro', handlers });
  services.notificationScheduler.updateState({ permission });
  render(<App services={services} />);
  await screen.findByText('Hard conversations');
  await services.localStore.conversations.updateConversation('session-0001', { draft: 'A private draft' });
  fireEvent.press(screen.getByText('Account'));
  return services;
}

/** The native switch names its state `value` on iOS and `on` on Android. */
function isSwitchOn(label) {
  const { props } = screen.getByLabelText(label);
  return props.value ?? props.on;
}

test('enabling a notification requests the permission and saves the setting', async () => {
  const { authStore } = await openAccount({
    updateNotificationSettings: ({ body }) => createUser({ tier: 'pro', ...body }),
  });
  fireEvent(await screen.findByLabelText('Monthly report'), 'valueChange', true);

  await waitFor(() =>
    expect(authStore.getState().account.user).toMatchObject({ notifyMonthly: true, notifyNudge: false }),
  );
  await waitFor(() => expect(isSwitchOn('Monthly report')).toBe(true));
});

test('a denied permission leaves the toggle off and offers the settings', async () => {
  const { api } = await openAccount({}, 'denied');
  fireEvent(await screen.findByLabelText('Fortnightly nudge'), 'valueChange', true);

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(isSwitchOn('Fortnightly nudge')).toBe(false);
  expect(api.updateNotificationSettings).not.toHaveBeenCalled();
});

test('a failed deletion keeps everything, and a successful one clears the phone', async () => {
  const { api, localStore } = await openAccount({ deleteUser: () => undefined });
  api.deleteUser.mockImplementationOnce(rejectWith('network_error'));
  await pressButton('Delete all my data');
  await pressButton('Delete everything');
  expect(await screen.findByText(/couldn’t reach the server/)).toBeOnTheScreen();
  expect(await localStore.conversations.listConversations()).toHaveLength(1);

  await pressButton('Delete everything');
  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  await waitFor(async () => expect(await localStore.conversations.listConversations()).toEqual([]));
});

test('Sign out clears the phone and cancels notifications without the server', async () => {
  const { localStore, notificationScheduler } = await openAccount({ signOut: rejectWith('network_error') });
  const cancelAll = jest.spyOn(notificationScheduler, 'cancelAll');
  await pressButton('Sign out');
  fireEvent.press(screen.getByLabelText('Sign out'));

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  await waitFor(async () => expect(await localStore.conversations.listConversations()).toEqual([]));
  expect(cancelAll).toHaveBeenCalled();
});
