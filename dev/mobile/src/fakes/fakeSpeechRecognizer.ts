import type {
  RecognitionResult,
  SpeechRecognizer,
  VoiceUnavailableReason,
} from '@coach/mobile/src/services/speech/speechRecognizer.ts';
import { createFakeState, type FakeState } from './fakeState.ts';

const WORD_INTERVAL_MS = 120;

interface RecognizerState {
  unavailableReason: VoiceUnavailableReason | null;
  /** What the next recognition hears. */
  text: string;
  isListening: boolean;
}

export type FakeSpeechRecognizer = SpeechRecognizer & FakeState<RecognizerState>;

/** Reveals `text` word by word while listening, and all of it on `stop`. */
export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  const state = createFakeState<RecognizerState>({
    unavailableReason: null,
    text: 'Thanks for making time. There is something I need to raise with you.',
    isListening: false,
  });

  return {
    ...state,
    requestAccess: () => Promise.resolve(state.getState().unavailableReason),
    startRecognition(onTranscript) {
      const { unavailableReason, text } = state.getState();
      const words = text.split(' ');
      let wordCount = 0;
      const interval = setInterval(() => {
        wordCount += 1;
        onTranscript(words.slice(0, wordCount).join(' '));
        if (wordCount === words.length) clearInterval(interval);
      }, WORD_INTERVAL_MS);

      let resolveResult: (result: RecognitionResult) => void;
      const result = new Promise<RecognitionResult>((resolve) => {
        resolveResult = resolve;
      });
      function finishRecognition(transcript: string): void {
        clearInterval(interval);
        state.updateState({ isListening: false });
        resolveResult({ transcript, failure: unavailableReason });
      }

      if (unavailableReason) finishRecognition('');
      else state.updateState({ isListening: true });
      return { result, stop: () => finishRecognition(text) };
    },
  };
}
