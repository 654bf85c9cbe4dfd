import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../services/services.ts';
import { RECOGNITION_FAILURE_MESSAGES } from '../../services/speech/speechRecognizer.ts';

export interface VoiceAccess {
  isRequesting: boolean;
  /** Why the last request fell back to text. */
  failureMessage: string | null;
}

/** Requests the microphone and speech permissions each time `isVoiceSelected` becomes true. */
export function useVoiceAccess(isVoiceSelected: boolean, onUnavailable: () => void): VoiceAccess {
  const { speechRecognizer } = useServices();
  const {
    mutate: requestAccess,
    data: failure,
    isPending,
  } = useMutation({
    mutationFn: () => speechRecognizer.requestAccess(),
    onSettled: (result) => {
      if (result !== null) onUnavailable();
    },
  });

  useEffect(() => {
    if (isVoiceSelected) requestAccess();
  }, [isVoiceSelected, requestAccess]);

  return { isRequesting: isPending, failureMessage: failure ? RECOGNITION_FAILURE_MESSAGES[failure] : null };
}
