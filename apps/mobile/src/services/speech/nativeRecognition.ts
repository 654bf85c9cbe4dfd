import { type ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { RecognitionFailure, RecognitionResult } from './speechRecognizer.ts';

const START_TIMEOUT_MS = 10_000;
/** iOS emits no `end` event when the recogniser's constructor fails. */
const END_TIMEOUT_MS = 3_000;

interface RecognitionOptions {
  locale: string;
  onTranscript: (transcript: string) => void;
  stopSignal: AbortSignal;
}

function classifyError(code: ExpoSpeechRecognitionErrorCode, isReleased: boolean): RecognitionFailure | null {
  switch (code) {
    case 'aborted':
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'not-allowed':
      return 'permissionDenied';
    case 'service-not-allowed':
      return Platform.OS === 'ios' ? 'dictationDisabled' : 'permissionDenied';
    case 'language-not-supported':
      return 'languageNotInstalled';
    case 'client':
      // Android emits it in place of a final result when `stop` closely follows speech.
      return isReleased ? null : 'interrupted';
    default:
      return 'interrupted';
  }
}

/** Runs one native recognition from `start` to `end`. Only one may run at a time. */
export function runNativeRecognition({
  locale,
  onTranscript,
  stopSignal,
}: RecognitionOptions): Promise<RecognitionResult> {
  return new Promise((resolve) => {
    const finalSegments: string[] = [];
    let interimSegment = '';
    let failure: RecognitionFailure | null = null;
    let isListening = false;
    let timeout = setTimeout(handleTimeout, START_TIMEOUT_MS);

    function getTranscript(): string {
      return [...finalSegments, interimSegment].filter(Boolean).join(' ');
    }

    function closeSegment(): void {
      finalSegments.push(interimSegment);
      interimSegment = '';
    }

    function finishRecognition(): void {
      isListening = false;
      clearTimeout(timeout);
      subscriptions.forEach((subscription) => subscription.remove());
      resolve({ transcript: getTranscript(), failure });
    }

    function handleTimeout(): void {
      if (!isListening) failure ??= 'interrupted';
      finishRecognition();
      ExpoSpeechRecognitionModule.abort();
    }

    function startEndTimeout(): void {
      clearTimeout(timeout);
      timeout = setTimeout(handleTimeout, END_TIMEOUT_MS);
    }

    // The native `start` is asynchronous, and a release before its `start` event would be lost.
    function applyRelease(): void {
      if (!isListening || !stopSignal.aborted) return;
      startEndTimeout();
      ExpoSpeechRecognitionModule.stop();
    }

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('start', () => {
        isListening = true;
        clearTimeout(timeout);
        applyRelease();
      }),
      ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
        const segment = results[0]?.transcript.trim();
        if (segment) interimSegment = segment;
        if (isFinal) closeSegment();
        onTranscript(getTranscript());
      }),
      ExpoSpeechRecognitionModule.addListener('nomatch', closeSegment),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        failure ??= classifyError(error, stopSignal.aborted);
        startEndTimeout();
      }),
      ExpoSpeechRecognitionModule.addListener('end', finishRecognition),
    ];
    stopSignal.addEventListener('abort', applyRelease);

    ExpoSpeechRecognitionModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      // Masked words would hide a disclosure from the safety classifier.
      androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
    });
  });
}
