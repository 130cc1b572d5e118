import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** Below this level, Android treats `requiresOnDeviceRecognition` as a preference only. */
const MIN_ANDROID_API_LEVEL = 33;
const DEFAULT_LANGUAGE = 'en-US';
/** The diary is in English: the question cues and the prompts assume it. */
const ENGLISH_LANGUAGES = [DEFAULT_LANGUAGE, 'en-GB', 'en-IE', 'en-AU', 'en-CA', 'en-IN', 'en-SG'];

/** The user's own variety of English, if the device lists one. */
export function getPreferredLanguage(): string {
  const deviceLanguages = getLocales().map((locale) => locale.languageTag);
  return deviceLanguages.find((tag) => ENGLISH_LANGUAGES.includes(tag)) ?? DEFAULT_LANGUAGE;
}

/**
 * Returns the languages in which a session may start, best first. The list is empty when a model
 * must be downloaded, and null when the device cannot transcribe on its own.
 */
export async function listOnDeviceLanguages(): Promise<string[] | null> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return null;
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return null;

  const languages = [...new Set([getPreferredLanguage(), ...ENGLISH_LANGUAGES])];
  // iOS has no per-language query. The patch in patches/ makes `start` fail with
  // `language-not-supported`, before the microphone opens, for a language that needs a server.
  if (Platform.OS === 'ios') return languages;

  try {
    const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
    return languages.filter((language) => installedLocales.includes(language));
  } catch {
    return null;
  }
}
