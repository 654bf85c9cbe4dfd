import type { Scenario } from '@coach/domain/scenario';

export type CharacterVoice = Scenario['character']['voice'];

export interface SpeechSynthesizer {
  /**
   * Replaces any current speech with `replyText`, without its stage directions. Resolves when the speech
   * finishes, is stopped or fails; never rejects.
   */
  speakReply: (replyText: string, voice: CharacterVoice) => Promise<void>;
  /** Await it before starting a recognition. */
  stopSpeaking: () => Promise<void>;
}
