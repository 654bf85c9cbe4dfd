import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createSerialQueue } from '../../storage/serialQueue.ts';
import { runNativeRecognition } from './nativeRecognition.ts';
import type { RecognitionResult, SpeechRecognizer, VoiceUnavailableReason } from './speechRecognizer.ts';

/** Below Android 13 the library uses the default service, which may ignore the offline preference. */
const MIN_ANDROID_API_LEVEL = 33;
const FALLBACK_LOCALE = 'en-US';

type Access = { locale: string; reason: null } | { reason: VoiceUnavailableReason };

/** The user's own variety of English if it is available, otherwise any other. */
function selectEnglishLocale(availableLocales: readonly string[]): string | undefined {
  const deviceLocales = getLocales().map((locale) => locale.languageTag);
  return [...deviceLocales, FALLBACK_LOCALE, ...availableLocales].find(
    (locale) => locale.startsWith('en-') && availableLocales.includes(locale),
  );
}

function isOnDeviceRecognitionSupported(): boolean {
  const isSupportedPlatform =
    Platform.OS === 'ios' || (Platform.OS === 'android' && Platform.Version >= MIN_ANDROID_API_LEVEL);
  return isSupportedPlatform && ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
}

async function checkAccess(): Promise<Access> {
  if (!isOnDeviceRecognitionSupported()) return { reason: 'onDeviceUnsupported' };

  const { granted } = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
  if (!granted) return { reason: 'permissionDenied' };

  // iOS lists every supported locale as installed. There, the patched library rejects one that needs the network.
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const locale = selectEnglishLocale(installedLocales);
  if (locale) return { locale, reason: null };

  const downloadableLocale = selectEnglishLocale(locales);
  if (!downloadableLocale) return { reason: 'onDeviceUnsupported' };
  // The download can take minutes, so it is not awaited. The next check repeats a failed one.
  ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: downloadableLocale }).catch(
    () => undefined,
  );
  return { reason: 'languageNotInstalled' };
}

export function createNativeSpeechRecognizer(): SpeechRecognizer {
  const enqueueTask = createSerialQueue();
  // Checking before every recognition would delay the microphone and lose the first word.
  let grantedAccess: Access | null = null;

  async function refreshAccess(): Promise<Access> {
    const access = await checkAccess().catch((): Access => ({ reason: 'onDeviceUnsupported' }));
    grantedAccess = access.reason === null ? access : null;
    return access;
  }

  return {
    requestAccess: async () => (await refreshAccess()).reason,
    startRecognition(onTranscript) {
      const stopController = new AbortController();
      const stopSignal = stopController.signal;

      async function recognizeSpeech(): Promise<RecognitionResult> {
        const access = grantedAccess ?? (await refreshAccess());
        if (access.reason !== null || stopSignal.aborted) {
          return { transcript: '', failure: access.reason };
        }
        const result = await runNativeRecognition({ locale: access.locale, onTranscript, stopSignal });
        if (result.failure !== null) grantedAccess = null;
        return result;
      }

      return {
        result: enqueueTask(recognizeSpeech).catch((): RecognitionResult => ({
          transcript: '',
          failure: 'interrupted',
        })),
        stop: () => stopController.abort(),
      };
    },
  };
}
