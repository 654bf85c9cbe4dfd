import { removeStageDirections } from '@coach/domain/reply';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { CharacterVoice, SpeechSynthesizer } from './speechSynthesizer.ts';

/** Some native failures invoke no callback. The timeout is about twice the duration of the speech. */
const BASE_TIMEOUT_MS = 5_000;
const TIMEOUT_PER_CHARACTER_MS = 130;

async function prepareEngine(): Promise<void> {
  // Android's `stop` does not clear an utterance that was queued while the engine initialised.
  if (Platform.OS === 'android') await Speech.getAvailableVoicesAsync();
  await Speech.stop();
}

function startUtterance(text: string, voice: CharacterVoice, onEnd: () => void): void {
  if (Platform.OS === 'ios') {
    // Recognition leaves the audio session in `measurement` mode, in which playback is quiet.
    ExpoSpeechRecognitionModule.setCategoryIOS({
      category: 'playback',
      categoryOptions: [],
      mode: 'default',
    });
  }
  Speech.speak(text, {
    ...voice,
    // Android does not parse a region, and would fall back to the device's language.
    language: Platform.OS === 'android' ? 'en' : 'en-GB',
    onDone: onEnd,
    onStopped: onEnd,
    onError: onEnd,
  });
}

export function createNativeSpeechSynthesizer(): SpeechSynthesizer {
  let currentUtterance: AbortController | null = null;

  return {
    speakReply(replyText, voice) {
      currentUtterance?.abort();
      const utterance = new AbortController();
      currentUtterance = utterance;
      const text = removeStageDirections(replyText);
      const endUtterance = (): void => utterance.abort();
      const timeout = setTimeout(
        endUtterance,
        BASE_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / voice.rate,
      );

      prepareEngine()
        .then(() => {
          if (text === '') endUtterance();
          if (!utterance.signal.aborted) startUtterance(text, voice, endUtterance);
        })
        .catch(endUtterance);

      return new Promise((resolve) => {
        utterance.signal.addEventListener('abort', () => {
          clearTimeout(timeout);
          resolve();
        });
      });
    },
    async stopSpeaking() {
      currentUtterance?.abort();
      await Speech.stop();
    },
  };
}
