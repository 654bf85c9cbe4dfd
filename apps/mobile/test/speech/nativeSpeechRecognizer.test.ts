import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { createNativeSpeechRecognizer } from '../../src/services/speech/nativeSpeechRecognizer.ts';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'fr-FR' }, { languageTag: 'en-GB' }],
}));

let events;
let recognizer;

function setPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function setLocales(installedLocales, locales = installedLocales) {
  nativeModule.getSupportedLocales.mockResolvedValue({ locales, installedLocales });
}

function emitResult(transcript, isFinal = false) {
  events.emit('result', { isFinal, results: [{ transcript }] });
}

async function requestRecognition(onTranscript = jest.fn()) {
  const recognition = recognizer.startRecognition(onTranscript);
  await jest.advanceTimersByTimeAsync(0);
  return recognition;
}

async function startListening(onTranscript) {
  const recognition = await requestRecognition(onTranscript);
  events.emit('start');
  return recognition;
}

beforeEach(() => {
  jest.useFakeTimers();
  events = new EventEmitter();
  Object.assign(nativeModule, {
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(() => true),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getSupportedLocales: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(() => new Promise(() => {})),
  });
  setPlatform('android', 34);
  setLocales(['fr-FR', 'en-US', 'en-GB']);
  recognizer = createNativeSpeechRecognizer();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('access', () => {
  it.each([
    ['Android 12, which claims support', () => setPlatform('android', 32), 'onDeviceUnsupported'],
    ['a browser', () => setPlatform('web', '0.0.0'), 'onDeviceUnsupported'],
    [
      'a device without support',
      () => nativeModule.supportsOnDeviceRecognition.mockReturnValue(false),
      'onDeviceUnsupported',
    ],
    [
      'a failed locale query',
      () => nativeModule.getSupportedLocales.mockRejectedValue(new Error('error_14')),
      'onDeviceUnsupported',
    ],
    ['a device without English', () => setLocales(['fr-FR']), 'onDeviceUnsupported'],
    ['English that is only available online', () => setLocales(['fr-FR'], ['en-GB']), 'languageNotInstalled'],
    [
      'a denied permission',
      () => nativeModule.requestPermissionsAsync.mockResolvedValue({ granted: false }),
      'permissionDenied',
    ],
  ])('never opens the microphone for %s', async (_, configureDevice, expectedReason) => {
    configureDevice();

    expect(await recognizer.requestAccess()).toBe(expectedReason);
    expect(await recognizer.startRecognition(jest.fn()).result).toEqual({
      transcript: '',
      failure: expectedReason,
    });
    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  it('starts the download of a missing model, and allows voice once it is installed', async () => {
    setLocales([], ['en-US', 'en-GB']);
    await recognizer.requestAccess();
    expect(nativeModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-GB' });

    setLocales(['en-GB']);
    expect(await recognizer.requestAccess()).toBeNull();
  });

  it.each([
    [['fr-FR', 'en-US', 'en-GB'], 'en-GB'],
    [['en-AU', 'en-US'], 'en-US'],
    [['fr-FR', 'en-IN'], 'en-IN'],
  ])('with %j installed, recognises %s on the device', async (installedLocales, expectedLocale) => {
    setLocales(installedLocales);
    await startListening();

    expect(nativeModule.start).toHaveBeenCalledWith(
      expect.objectContaining({
        lang: expectedLocale,
        requiresOnDeviceRecognition: true,
        continuous: true,
        interimResults: true,
      }),
    );
  });
});

describe('transcript', () => {
  it('joins the segments on both sides of a pause', async () => {
    const onTranscript = jest.fn();
    const recognition = await startListening(onTranscript);
    emitResult('I cant');
    emitResult('I can’t take it on.', true);
    emitResult(' My launch');
    expect(onTranscript).toHaveBeenLastCalledWith('I can’t take it on. My launch');

    recognition.stop();
    emitResult(' My launch is next week.', true);
    events.emit('result', { isFinal: true, results: [] });
    events.emit('end');
    expect(await recognition.result).toEqual({
      transcript: 'I can’t take it on. My launch is next week.',
      failure: null,
    });
    expect(events.eventNames()).toEqual([]);
  });

  it.each([
    ['nomatch', null],
    ['result', { isFinal: true, results: [] }],
  ])('keeps the interim words of a segment that ends with an empty %s event', async (eventName, event) => {
    const recognition = await startListening();
    emitResult('Not today');
    events.emit(eventName, event);
    emitResult('or tomorrow');
    events.emit('end');

    expect((await recognition.result).transcript).toBe('Not today or tomorrow');
  });

  it('ignores the client error that replaces the final result after a release on Android', async () => {
    const recognition = await startListening();
    emitResult('It is a no');
    recognition.stop();
    events.emit('error', { error: 'client' });
    events.emit('end');

    expect(await recognition.result).toEqual({ transcript: 'It is a no', failure: null });
  });

  it.each([
    ...['aborted', 'no-speech', 'speech-timeout'].map((error) => ['android', error, null]),
    ...['busy', 'too-many-requests', 'interrupted', 'audio-capture', 'client', 'unknown', 'network'].map(
      (error) => ['android', error, 'interrupted'],
    ),
    ['android', 'language-not-supported', 'languageNotInstalled'],
    ['android', 'service-not-allowed', 'permissionDenied'],
    ['ios', 'service-not-allowed', 'dictationDisabled'],
    ['ios', 'not-allowed', 'permissionDenied'],
  ])('on %s, keeps the text after error %s and reports %s', async (platformName, error, expectedFailure) => {
    setPlatform(platformName, 34);
    const recognition = await startListening();
    emitResult('So far');
    events.emit('error', { error });
    events.emit('end');

    expect(await recognition.result).toEqual({ transcript: 'So far', failure: expectedFailure });
  });
});

describe('ordering', () => {
  it('defers an early stop until the start event', async () => {
    const recognition = await requestRecognition();
    recognition.stop();
    expect(nativeModule.stop).not.toHaveBeenCalled();

    events.emit('start');
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  it('does not open the microphone after a release during the access check', async () => {
    const recognition = recognizer.startRecognition(jest.fn());
    recognition.stop();

    expect(await recognition.result).toEqual({ transcript: '', failure: null });
    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  it('starts again only after the end event, and isolates the new recognition from the old one', async () => {
    const firstRecognition = await startListening();
    firstRecognition.stop();
    await requestRecognition();
    expect(nativeModule.start).toHaveBeenCalledTimes(1);

    events.emit('end');
    await jest.advanceTimersByTimeAsync(0);
    events.emit('start');
    firstRecognition.stop();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(nativeModule.start).toHaveBeenCalledTimes(2);
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
    expect(nativeModule.abort).not.toHaveBeenCalled();
  });

  it('settles when an error is followed by no end event', async () => {
    const recognition = await requestRecognition();
    events.emit('error', { error: 'not-allowed' });
    await jest.runAllTimersAsync();

    expect(await recognition.result).toEqual({ transcript: '', failure: 'permissionDenied' });
  });

  it('aborts when the start event never arrives', async () => {
    const recognition = await requestRecognition();
    await jest.runAllTimersAsync();

    expect(await recognition.result).toEqual({ transcript: '', failure: 'interrupted' });
    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  });
});
