import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';

import {
  applyRecognitionResult,
  EMPTY_RECOGNIZED_TEXT,
  joinRecognizedText,
} from './recognizedText';
import type { DictationOptions } from './speechService';

/** One iOS start failure emits `error` without `end`, and a dead Android microphone emits neither. */
export const END_EVENT_TIMEOUT_MS = 2_000;
/** Apple's documented maximum. */
const MAX_CONTEXTUAL_STRING_COUNT = 100;

interface SessionResult {
  /** Includes the last interim words, because neither platform guarantees a final result. */
  text: string;
  errorCode: ExpoSpeechRecognitionErrorCode | null;
}

/** Runs one native recognition session in `language`, and resolves when it has ended. */
export function runRecognitionSession(
  language: string,
  { contextualStrings, onTextChange, stopSignal }: DictationOptions,
): Promise<SessionResult> {
  return new Promise((resolve, reject) => {
    let recognizedText = EMPTY_RECOGNIZED_TEXT;
    let errorCode: SessionResult['errorCode'] = null;
    let endTimer: ReturnType<typeof setTimeout> | undefined;

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
        const transcript = results[0]?.transcript ?? '';
        recognizedText = applyRecognitionResult(recognizedText, transcript, isFinal);
        onTextChange(joinRecognizedText(recognizedText));
      }),
      ExpoSpeechRecognitionModule.addListener('error', (event) => {
        errorCode ??= event.error;
        startEndTimer();
      }),
      ExpoSpeechRecognitionModule.addListener('end', finishSession),
    ];

    function startEndTimer(): void {
      endTimer ??= setTimeout(() => {
        finishSession();
        ExpoSpeechRecognitionModule.abort();
      }, END_EVENT_TIMEOUT_MS);
    }

    function stopSession(): void {
      startEndTimer();
      ExpoSpeechRecognitionModule.stop();
    }

    function finishSession(): void {
      clearTimeout(endTimer);
      subscriptions.forEach((subscription) => subscription.remove());
      stopSignal.removeEventListener('abort', stopSession);
      resolve({ text: joinRecognizedText(recognizedText), errorCode });
    }

    stopSignal.addEventListener('abort', stopSession);
    try {
      startNativeSession(language, contextualStrings);
    } catch (error) {
      reject(error);
      finishSession();
    }
  });
}

function startNativeSession(language: string, contextualStrings: readonly string[]): void {
  // `recordingOptions` is omitted, so that no audio is written to disk.
  ExpoSpeechRecognitionModule.start({
    lang: language,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    iosTaskHint: 'dictation',
    contextualStrings: contextualStrings.slice(0, MAX_CONTEXTUAL_STRING_COUNT),
  });
}
