import { act, fireEvent, screen } from '@testing-library/react-native';
import { rejectWith } from '../support/fakeApi.ts';
import { renderRoute } from '../support/render.tsx';
import {
  advanceTime,
  getButton,
  getComposer,
  openConversation,
  pressButton,
  sendMessage,
  startConversation,
} from './conversationDriver.ts';

const STALLED_TITLE = 'Your message still hasn’t sent';

afterEach(() => jest.useRealTimers());

it.each([
  ['fails', rejectWith('network_error')],
  ['hangs', () => new Promise(() => {})],
])(
  'offers Retry, Wrap up and support lines after 20 s when the request %s',
  async (_name, failingHandler) => {
    const { api } = await startConversation();
    const workingHandler = api.sendMessage.getMockImplementation();
    api.sendMessage.mockImplementation(failingHandler);
    await sendMessage('No, sorry.');
    await advanceTime(19_000);
    expect(screen.queryByText(STALLED_TITLE)).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText(STALLED_TITLE)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Wrap up' })).toHaveLength(2);
    expect(getButton('Support lines')).toBeOnTheScreen();

    api.sendMessage.mockImplementation(workingHandler);
    await pressButton('Retry');
    expect(await screen.findByText('1/12')).toBeOnTheScreen();
    expect(new Set(api.sendMessage.mock.calls.map(([{ body }]) => body.messageId)).size).toBe(1);
  },
);

it('restores the transcript, the held message and the draft after a restart without a connection', async () => {
  const { view, ...services } = await startConversation({ exchangeCount: 1 });
  services.api.sendMessage.mockImplementation(rejectWith('network_error'));
  services.api.getSession.mockImplementation(rejectWith('network_error'));
  await sendMessage('Held');
  fireEvent.changeText(getComposer(), 'Draft');
  view.unmount();

  await openConversation(services);
  expect(screen.getByText('Reply 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('You: Held')).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue('Draft');
});

it('completes a stored wrap-up after a restart, and shows support for a held crisis message', async () => {
  const { view, ...services } = await startConversation({ exchangeCount: 1 });
  const { api, adProvider, networkMonitor } = services;
  api.sendMessage.mockImplementation(rejectWith('network_error'));
  api.wrapUpSession.mockImplementation(rejectWith('network_error'));
  await sendMessage('A disclosure');
  await pressButton('Wrap up');
  await pressButton('End session');
  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  view.unmount();

  renderRoute('Tabs', undefined, services);
  await advanceTime(10);
  api.wrapUpSession.mockReturnValue({ safetyVerdict: 'crisis', state: null });
  act(() => networkMonitor.setOnline(true));
  await advanceTime(10);
  expect(screen.getByText('Let’s stop the practice here')).toBeOnTheScreen();
  expect(api.wrapUpSession.mock.lastCall[0].body).toEqual({ heldMessage: 'A disclosure' });
  expect(api.scoreSession).not.toHaveBeenCalled();
  expect(adProvider.showInterstitial).not.toHaveBeenCalled();
});

it('deletes the phone’s copy of a session that the server has purged', async () => {
  const { view, ...services } = await startConversation({ exchangeCount: 1 });
  view.unmount();
  expect(await services.localStore.conversations.listConversations()).toHaveLength(1);
  services.api.getSession.mockImplementation(rejectWith('not_found'));
  renderRoute('Tabs', undefined, services);
  await advanceTime(10);
  expect(await services.localStore.conversations.listConversations()).toEqual([]);
});
