import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { HINT } from '../support/sessionFixtures.ts';
import {
  advanceTime,
  getButton,
  getComposer,
  pressButton,
  sendMessage,
  startConversation,
} from './conversationDriver.ts';

const VOICE_SESSION = { tier: 'pro', mode: 'voice' };

async function fireTalkEvent(eventName, durationMs = 10) {
  fireEvent(getButton('Hold to talk'), eventName, { nativeEvent: { actionName: 'activate' } });
  await advanceTime(durationMs);
}

function setAppState(status) {
  AppState.currentState = status;
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener(status)));
  return advanceTime(1);
}

beforeEach(() => AppState.addEventListener.mockClear());
afterEach(() => jest.useRealTimers());

it('stops the reply, appends a live transcript to the draft, and sends nothing by itself', async () => {
  const { api, speechRecognizer, speechSynthesizer } = await startConversation(VOICE_SESSION);
  expect(speechSynthesizer.getState()).toMatchObject({
    isSpeaking: true,
    utterances: [{ text: 'Got a second?' }],
  });
  speechRecognizer.updateState({ text: 'not this week' });
  fireEvent.changeText(getComposer(), 'Sorry,');

  await fireTalkEvent('pressIn', 1);
  expect(speechSynthesizer.getState().isSpeaking).toBe(false);
  await advanceTime(130);
  expect(getComposer()).toHaveDisplayValue('Sorry, not');
  await fireTalkEvent('pressOut');
  expect(getComposer()).toHaveDisplayValue('Sorry, not this week');
  expect(api.sendMessage).not.toHaveBeenCalled();
});

it('keeps a hint that was inserted during a recognition', async () => {
  const { speechRecognizer } = await startConversation(VOICE_SESSION);
  speechRecognizer.updateState({ text: 'Sorry, Priya.' });
  await fireTalkEvent('accessibilityAction', 130);
  for (const name of ['I’m stuck', 'Help me start', 'Show a full line', 'Use this']) await pressButton(name);

  await fireTalkEvent('accessibilityAction');

  expect(getComposer()).toHaveDisplayValue(`Sorry, Priya. ${HINT.fullLine}`);
});

it('starts and stops listening through the accessibility action', async () => {
  const { speechRecognizer } = await startConversation(VOICE_SESSION);
  await fireTalkEvent('accessibilityAction');
  expect(speechRecognizer.getState().isListening).toBe(true);
  await fireTalkEvent('accessibilityAction');
  expect(speechRecognizer.getState().isListening).toBe(false);
});

it('stops speaking on rewind, and does not repeat the earlier reply', async () => {
  const { speechSynthesizer } = await startConversation(VOICE_SESSION);
  await sendMessage('No');
  expect(speechSynthesizer.getState().isSpeaking).toBe(true);
  await pressButton('Rewind');
  expect(speechSynthesizer.getState()).toMatchObject({
    isSpeaking: false,
    utterances: [{ text: 'Got a second?' }, { text: 'Reply 1' }],
  });
});

it('stops speaking in the background, and stays silent on return', async () => {
  const { speechSynthesizer } = await startConversation(VOICE_SESSION);
  await setAppState('background');
  await setAppState('active');
  expect(speechSynthesizer.getState()).toMatchObject({
    isSpeaking: false,
    utterances: [{ text: 'Got a second?' }],
  });
});

it('closes the microphone when the user leaves', async () => {
  const { speechRecognizer, view } = await startConversation(VOICE_SESSION);
  await fireTalkEvent('pressIn');
  act(() => view.navigation.goBack());
  await advanceTime(10);
  expect(speechRecognizer.getState().isListening).toBe(false);
});

it('falls back to text with an explanation when permission has been withdrawn', async () => {
  const { speechRecognizer } = await startConversation(VOICE_SESSION);
  speechRecognizer.updateState({ unavailableReason: 'permissionDenied' });
  await fireTalkEvent('pressIn');
  expect(screen.getByText(/we’ve switched to text/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Hold to talk' })).toBeNull();
  await sendMessage('No');
  expect(screen.queryByText(/we’ve switched to text/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Hold to talk' })).toBeNull();
});
