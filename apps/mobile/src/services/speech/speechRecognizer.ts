/** A condition that lasts until the user changes a setting. The app falls back to text. */
export type VoiceUnavailableReason =
  'permissionDenied' | 'onDeviceUnsupported' | 'languageNotInstalled' | 'dictationDisabled';

/** After `interrupted`, the user can try again at once. */
export type RecognitionFailure = VoiceUnavailableReason | 'interrupted';

export interface RecognitionResult {
  /** Everything that was recognised, also after a failure. */
  transcript: string;
  failure: RecognitionFailure | null;
}

export interface Recognition {
  /** Never rejects. It can resolve without a call to `stop`, for example when a phone call arrives. */
  result: Promise<RecognitionResult>;
  /** Closes the microphone and waits for the last words. Safe to call at any time. */
  stop: () => void;
}

/** On-device speech recognition. No implementation may send audio off the device. */
export interface SpeechRecognizer {
  /** Checks on-device support, then requests the permissions. Null means that voice is available. */
  requestAccess: () => Promise<VoiceUnavailableReason | null>;
  /** `onTranscript` receives the whole transcript of this recognition each time it changes. */
  startRecognition: (onTranscript: (transcript: string) => void) => Recognition;
}

export const RECOGNITION_FAILURE_MESSAGES: Record<RecognitionFailure, string> = {
  permissionDenied:
    'Voice needs the microphone and speech recognition, so we’ve switched to text. You can allow them in your phone’s settings.',
  onDeviceUnsupported:
    'This phone can’t recognise speech without sending your audio elsewhere, so we’ve switched to text.',
  languageNotInstalled:
    'Your phone needs its offline English speech pack, so we’ve switched to text. Try voice again once it has downloaded.',
  dictationDisabled:
    'On-device English dictation isn’t available, so we’ve switched to text. Turn on Dictation in your phone’s keyboard settings to use voice.',
  interrupted: 'Listening stopped early. Hold the microphone to carry on.',
};
