import type { Session } from '@coach/domain/session';
import { useState } from 'react';
import {
  RECOGNITION_FAILURE_MESSAGES,
  type RecognitionFailure,
} from '../../../services/speech/speechRecognizer.ts';

interface VoiceMode {
  isVoiceEnabled: boolean;
  /** Explains the last recognition failure, until the next exchange. */
  voiceNotice: string | null;
  handleVoiceResult: (failure: RecognitionFailure | null) => void;
}

/** A voice session falls back to text after any failure other than an interruption. */
export function useVoiceMode({ mode, version }: Session): VoiceMode {
  const [failure, setFailure] = useState<{ reason: RecognitionFailure; version: number } | null>(null);
  return {
    isVoiceEnabled: mode === 'voice' && (failure === null || failure.reason === 'interrupted'),
    voiceNotice: failure?.version === version ? RECOGNITION_FAILURE_MESSAGES[failure.reason] : null,
    handleVoiceResult: (reason) => setFailure(reason && { reason, version }),
  };
}
