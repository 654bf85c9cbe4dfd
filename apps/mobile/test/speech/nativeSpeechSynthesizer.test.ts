import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createNativeSpeechSynthesizer } from '../../src/services/speech/nativeSpeechSynthesizer.ts';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), getAvailableVoicesAsync: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: { setCategoryIOS: jest.fn() } }));

const VOICE = { pitch: 1.2, rate: 0.9 };

let synthesizer;

/** Returns a mock that is called when the speech settles. */
async function startSpeaking(replyText = 'Hello.') {
  const onSettled = jest.fn();
  void synthesizer.speakReply(replyText, VOICE).then(onSettled);
  await jest.advanceTimersByTimeAsync(0);
  return onSettled;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  synthesizer = createNativeSpeechSynthesizer();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  ['ios', 'en-GB', [[{ category: 'playback', categoryOptions: [], mode: 'default' }]]],
  ['android', 'en', []],
])(
  'on %s, speaks %s in the character’s voice without stage directions',
  async (platformName, language, expectedCategoryCalls) => {
    jest.replaceProperty(Platform, 'OS', platformName);
    await startSpeaking('[Sighs] Fine. [Looks away] I’ll ask Sam.');

    expect(Speech.speak).toHaveBeenCalledWith(
      'Fine. I’ll ask Sam.',
      expect.objectContaining({ ...VOICE, language }),
    );
    expect(ExpoSpeechRecognitionModule.setCategoryIOS.mock.calls).toEqual(expectedCategoryCalls);
  },
);

it('settles at once for a reply that is only a stage direction', async () => {
  expect(await startSpeaking('[Says nothing]')).toHaveBeenCalled();
  expect(Speech.speak).not.toHaveBeenCalled();
});

it.each(['onDone', 'onStopped', 'onError'])('settles on %s', async (callbackName) => {
  const onSettled = await startSpeaking();
  expect(onSettled).not.toHaveBeenCalled();

  Speech.speak.mock.lastCall[1][callbackName]();
  await jest.advanceTimersByTimeAsync(0);
  expect(onSettled).toHaveBeenCalled();
});

it('settles when the engine invokes no callback', async () => {
  const onSettled = await startSpeaking();
  await jest.runAllTimersAsync();
  expect(onSettled).toHaveBeenCalled();
});

it('settles when the engine throws', async () => {
  Speech.stop.mockRejectedValueOnce(new Error('Engine unavailable'));
  expect(await startSpeaking()).toHaveBeenCalled();
});

it('replaces the current speech, whose late callback does not end the new one', async () => {
  const onFirstSettled = await startSpeaking('First.');
  const onSecondSettled = await startSpeaking('Second.');
  Speech.speak.mock.calls[0][1].onStopped();
  await jest.advanceTimersByTimeAsync(0);

  expect(onFirstSettled).toHaveBeenCalled();
  expect(onSecondSettled).not.toHaveBeenCalled();
});

it('stays silent when stopped while the Android engine initialises', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Speech.getAvailableVoicesAsync.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000)));
  await startSpeaking();
  await synthesizer.stopSpeaking();
  await jest.runAllTimersAsync();

  expect(Speech.speak).not.toHaveBeenCalled();
});
