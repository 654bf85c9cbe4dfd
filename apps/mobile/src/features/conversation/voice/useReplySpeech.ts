import type { Turn } from '@coach/domain/session';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/services.ts';
import type { CharacterVoice } from '../../../services/speech/speechSynthesizer.ts';

function addAppStateListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

/**
 * Reads each new reply aloud once, while `isEnabled` is true and the screen is visible. An interrupted reply
 * does not start again, and a rewind does not repeat an earlier one. Returns true while it is speaking.
 */
export function useReplySpeech(reply: Turn | undefined, voice: CharacterVoice, isEnabled: boolean): boolean {
  const { speechSynthesizer } = useServices();
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(addAppStateListener, isAppInBackground);
  const [lastSpokenIndex, setLastSpokenIndex] = useState(-1);
  const { index = -1, text = '' } = reply ?? {};
  const isSpeaking = isEnabled && isFocused && !isInBackground && index > lastSpokenIndex;

  useEffect(() => {
    if (!isSpeaking) return;
    void speechSynthesizer
      .speakReply(text, voice)
      .then(() => setLastSpokenIndex((previous) => Math.max(previous, index)));
    return () => void speechSynthesizer.stopSpeaking();
  }, [isSpeaking, index, text, voice, speechSynthesizer]);

  return isSpeaking;
}
