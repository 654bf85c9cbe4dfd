import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/services.ts';
import type { Recognition, RecognitionFailure } from '../../../services/speech/speechRecognizer.ts';
import { appendText } from '../state/appendText.ts';
import type { ConversationController } from '../state/conversationController.ts';

export interface Dictation {
  /** True from the press until the last words have arrived. */
  isListening: boolean;
  startListening: () => void;
  stopListening: () => void;
}

interface Press {
  isReleased: boolean;
  recognition?: Recognition;
}

/** Appends recognised speech to the draft as it arrives. Nothing is sent until the user sends it. */
export function useDictation(
  controller: ConversationController,
  onResult: (failure: RecognitionFailure | null) => void,
): Dictation {
  const { haptics, speechRecognizer, speechSynthesizer } = useServices();
  const [isListening, setIsListening] = useState(false);
  const pressRef = useRef<Press | null>(null);

  async function recognizeSpeech(press: Press): Promise<void> {
    await speechSynthesizer.stopSpeaking();
    if (press.isReleased) return;
    const { draft } = controller.getSnapshot();
    let dictatedDraft = draft;
    function showTranscript(transcript: string): void {
      // A hint can be appended to the draft while the recognition is running.
      const currentDraft = controller.getSnapshot().draft;
      const insertedText = currentDraft.slice(dictatedDraft.trimEnd().length).trimStart();
      dictatedDraft = appendText(draft, transcript);
      controller.setDraft(appendText(dictatedDraft, insertedText));
    }
    press.recognition = speechRecognizer.startRecognition(showTranscript);
    const { transcript, failure } = await press.recognition.result;
    showTranscript(transcript);
    onResult(failure);
  }

  function startListening(): void {
    if (pressRef.current) return;
    pressRef.current = { isReleased: false };
    haptics.playImpact();
    setIsListening(true);
    void recognizeSpeech(pressRef.current).finally(() => {
      pressRef.current = null;
      setIsListening(false);
    });
  }

  const stopListening = useCallback(() => {
    if (!pressRef.current) return;
    pressRef.current.isReleased = true;
    pressRef.current.recognition?.stop();
  }, []);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', stopListening);
      return () => {
        subscription.remove();
        stopListening();
      };
    }, [stopListening]),
  );

  return { isListening, startListening, stopListening };
}
