import { appendText } from '@/domain/diary/transcriptText';
import type {
  DictationEndReason,
  SpeechAvailability,
  SpeechService,
} from '@/services/speech/speechService';

export const SAMPLE_TRANSCRIPT =
  'The best part of today was closing the Northwind deal, and the client thanked me in front of ' +
  'the partner. Three hours of chasing signatures really drained me. On making partner, I asked ' +
  'Priya to sponsor me and she said yes. Tomorrow is packed, with two hearings and a draft due ' +
  'at five. I only slept six hours last night, so the phone is going off now.';

const WORD_INTERVAL_MS = 220;

export interface FakeSpeechService extends SpeechService {
  setAvailability(availability: SpeechAvailability): void;
  setPermissionGranted(isGranted: boolean): void;
  /** Adds `text` to the running dictation. */
  emitText(text: string): void;
  /** Ends the running dictation as the system would, for example with `interrupted`. */
  endDictation(reason: DictationEndReason): void;
  isDictating(): boolean;
  getContextualStrings(): readonly string[];
}

interface ActiveDictation {
  contextualStrings: readonly string[];
  emitText(text: string): void;
  end(reason: DictationEndReason): void;
}

/** With `scriptedTranscript`, every dictation speaks it word by word. Tests call `emitText`. */
export function createFakeSpeechService(scriptedTranscript?: string): FakeSpeechService {
  let availability: SpeechAvailability = 'available';
  let isPermissionGranted = true;
  let activeDictation: ActiveDictation | null = null;

  function startScript(transcript: string): ReturnType<typeof setInterval> {
    const remainingWords = transcript.split(' ');
    return setInterval(() => {
      const word = remainingWords.shift();
      if (word !== undefined) activeDictation?.emitText(word);
    }, WORD_INTERVAL_MS);
  }

  return {
    getAvailability: async () => availability,
    requestPermission: async () => isPermissionGranted,
    async requestModelDownload() {
      availability = 'available';
      return true;
    },
    async runDictation({ contextualStrings, onTextChange, stopSignal }) {
      if (availability !== 'available') return availability;
      if (stopSignal.aborted) return 'stopped';

      return new Promise<DictationEndReason>((resolve) => {
        const scriptTimer = scriptedTranscript ? startScript(scriptedTranscript) : undefined;
        let dictatedText = '';
        const dictation: ActiveDictation = {
          contextualStrings,
          emitText(text) {
            dictatedText = appendText(dictatedText, text);
            onTextChange(dictatedText);
          },
          end(reason) {
            clearInterval(scriptTimer);
            activeDictation = null;
            resolve(reason);
          },
        };
        activeDictation = dictation;
        stopSignal.addEventListener('abort', () => dictation.end('stopped'));
      });
    },
    setAvailability(nextAvailability) {
      availability = nextAvailability;
    },
    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },
    emitText: (text) => activeDictation?.emitText(text),
    endDictation: (reason) => activeDictation?.end(reason),
    isDictating: () => activeDictation !== null,
    getContextualStrings: () => activeDictation?.contextualStrings ?? [],
  };
}
