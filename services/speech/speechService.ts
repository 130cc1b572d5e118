/** `model_missing`: the device can transcribe on its own once a language model is downloaded. */
export type SpeechAvailability = 'available' | 'model_missing' | 'unsupported';

export type DictationEndReason =
  | 'stopped'
  | 'interrupted'
  | 'no_speech'
  | 'permission_denied'
  | 'model_missing'
  | 'unsupported'
  | 'failed';

export interface DictationOptions {
  /** Names that the recognizer should favour. They stay on the device. */
  contextualStrings: readonly string[];
  /** Receives the whole text of this dictation, interim words included, after every change. */
  onTextChange: (text: string) => void;
  /** Aborting stops the dictation. `onTextChange` can still fire once with the final words. */
  stopSignal: AbortSignal;
}

/** On-device transcription. No implementation may store audio or send it off the device. */
export interface SpeechService {
  getAvailability(): Promise<SpeechAvailability>;
  /** Resolves to whether the system accepted the request. It reports no progress. */
  requestModelDownload(): Promise<boolean>;
  /** Resolves to whether the microphone may be used. */
  requestPermission(): Promise<boolean>;
  /** Transcribes, keeping the screen awake, and resolves when the dictation ends. Never rejects. */
  runDictation(options: DictationOptions): Promise<DictationEndReason>;
}
