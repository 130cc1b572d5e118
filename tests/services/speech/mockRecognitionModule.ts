import { EventEmitter } from 'node:events';

import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';

export const recognitionEvents = new EventEmitter();

/** Replaces the package's native module. It emits only the events that a test sends. */
export const ExpoSpeechRecognitionModule = {
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  supportsOnDeviceRecognition: jest.fn(),
  getSupportedLocales: jest.fn(),
  androidTriggerOfflineModelDownload: jest.fn(),
  requestMicrophonePermissionsAsync: jest.fn(),
  addListener(eventName: string, listener: (event: unknown) => void) {
    recognitionEvents.on(eventName, listener);
    return { remove: () => recognitionEvents.off(eventName, listener) };
  },
};

export function emitInterimResult(transcript: string): void {
  recognitionEvents.emit('result', { isFinal: false, results: [{ transcript }] });
}

export function emitFinalResult(transcript: string | null): void {
  const results = transcript === null ? [] : [{ transcript }];
  recognitionEvents.emit('result', { isFinal: true, results });
}

export function emitError(error: ExpoSpeechRecognitionErrorCode): void {
  recognitionEvents.emit('error', { error, message: error });
}

export function emitEnd(): void {
  recognitionEvents.emit('end', null);
}
