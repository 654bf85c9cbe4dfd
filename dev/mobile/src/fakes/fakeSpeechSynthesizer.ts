import { removeStageDirections } from '@coach/domain/reply';
import type {
  CharacterVoice,
  SpeechSynthesizer,
} from '@coach/mobile/src/services/speech/speechSynthesizer.ts';
import { createFakeState, type FakeState } from './fakeState.ts';

const DURATION_PER_CHARACTER_MS = 15;

interface SynthesizerState {
  utterances: readonly { text: string; voice: CharacterVoice }[];
  isSpeaking: boolean;
}

export type FakeSpeechSynthesizer = SpeechSynthesizer & FakeState<SynthesizerState>;

/** Records each utterance, and takes a time proportional to its length. */
export function createFakeSpeechSynthesizer(): FakeSpeechSynthesizer {
  const state = createFakeState<SynthesizerState>({ utterances: [], isSpeaking: false });
  let endUtterance: (() => void) | undefined;

  return {
    ...state,
    speakReply(replyText, voice) {
      endUtterance?.();
      const text = removeStageDirections(replyText);
      if (text === '') return Promise.resolve();
      state.updateState({ utterances: [...state.getState().utterances, { text, voice }], isSpeaking: true });
      return new Promise((resolve) => {
        const timeout = setTimeout(() => endUtterance?.(), text.length * DURATION_PER_CHARACTER_MS);
        endUtterance = () => {
          clearTimeout(timeout);
          state.updateState({ isSpeaking: false });
          resolve();
        };
      });
    },
    stopSpeaking: () => Promise.resolve(endUtterance?.()),
  };
}
