import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';

import { appendText } from '@/domain/diary/transcriptText';

import { getPreferredLanguage, listOnDeviceLanguages } from './onDeviceLanguages';
import { runRecognitionSession } from './runRecognitionSession';
import type {
  DictationEndReason,
  DictationOptions,
  SpeechAvailability,
  SpeechService,
} from './speechService';

/** Consecutive sessions without text after which the dictation ends. */
export const MAX_EMPTY_SESSION_COUNT = 4;
/** Lets the native recognizer release the microphone, or the next start fails with `busy`. */
export const RESTART_DELAY_MS = 250;
const KEEP_AWAKE_TAG = 'dictation';

const END_REASON_BY_FATAL_ERROR: Partial<
  Record<ExpoSpeechRecognitionErrorCode, DictationEndReason>
> = {
  'not-allowed': 'permission_denied',
  'service-not-allowed': 'unsupported',
  interrupted: 'interrupted',
  aborted: 'interrupted',
};

export function createExpoSpeechService(): SpeechService {
  return { getAvailability, requestModelDownload, requestPermission, runDictation };
}

async function getAvailability(): Promise<SpeechAvailability> {
  const languages = await listOnDeviceLanguages();
  if (languages === null) return 'unsupported';
  return languages.length > 0 ? 'available' : 'model_missing';
}

async function requestModelDownload(): Promise<boolean> {
  try {
    const locale = getPreferredLanguage();
    await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
    return true;
  } catch {
    return false;
  }
}

async function requestPermission(): Promise<boolean> {
  // `requestPermissionsAsync` would also ask for Apple's server recognition.
  const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
  return granted;
}

async function runDictation(options: DictationOptions): Promise<DictationEndReason> {
  // Both calls reject while Android has no current activity, which must not end the dictation.
  const ignoreKeepAwakeError = (): void => undefined;
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreKeepAwakeError);
  try {
    return await runSessionsUntilStopped(options);
  } catch {
    return 'failed';
  } finally {
    await deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreKeepAwakeError);
  }
}

/** Any native error ends a session, so one dictation is a series of sessions. */
async function runSessionsUntilStopped(options: DictationOptions): Promise<DictationEndReason> {
  const rejectedLanguages = new Set<string>();
  let dictatedText = '';
  let emptySessionCount = 0;

  while (true) {
    const languages = await listOnDeviceLanguages();
    if (options.stopSignal.aborted) return 'stopped';
    if (languages?.length === 0) return 'model_missing';
    const language = languages?.find((candidate) => !rejectedLanguages.has(candidate));
    if (language === undefined) return 'unsupported';

    const { text, errorCode } = await runRecognitionSession(language, {
      ...options,
      onTextChange: (sessionText) => options.onTextChange(appendText(dictatedText, sessionText)),
    });
    dictatedText = appendText(dictatedText, text);

    // Checked before `errorCode`, because Android answers a requested stop with error `client`.
    if (options.stopSignal.aborted) return 'stopped';
    const fatalEndReason = errorCode && END_REASON_BY_FATAL_ERROR[errorCode];
    if (fatalEndReason) return fatalEndReason;

    if (errorCode === 'language-not-supported') rejectedLanguages.add(language);
    else emptySessionCount = text === '' ? emptySessionCount + 1 : 0;
    if (emptySessionCount === MAX_EMPTY_SESSION_COUNT) {
      return isSilence(errorCode) ? 'no_speech' : 'failed';
    }
    await new Promise((resolve) => setTimeout(resolve, RESTART_DELAY_MS));
  }
}

function isSilence(errorCode: ExpoSpeechRecognitionErrorCode | null): boolean {
  return errorCode === null || errorCode === 'no-speech' || errorCode === 'speech-timeout';
}
