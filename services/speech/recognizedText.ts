import { appendText, countWords } from '@/domain/diary/transcriptText';

export interface RecognizedText {
  committedText: string;
  /** The segment being spoken. Each interim result replaces it. */
  interimText: string;
}

export const EMPTY_RECOGNIZED_TEXT: RecognizedText = { committedText: '', interimText: '' };

/** A revision keeps about the same length, so a result this much shorter is a new segment. */
const NEW_SEGMENT_LENGTH_RATIO = 1 / 3;

export function applyRecognitionResult(
  current: RecognizedText,
  transcript: string,
  isFinal: boolean,
): RecognizedText {
  // iOS 18 prefixes later segments with a space, and can send an empty final result.
  const segment = transcript.trim();
  if (segment === '') return current;

  // Some iOS versions begin a new segment after a pause without finalising the previous one.
  const isNewSegment =
    countWords(segment) <= countWords(current.interimText) * NEW_SEGMENT_LENGTH_RATIO;
  const committedText = isNewSegment ? joinRecognizedText(current) : current.committedText;

  return isFinal
    ? { committedText: appendText(committedText, segment), interimText: '' }
    : { committedText, interimText: segment };
}

export function joinRecognizedText({ committedText, interimText }: RecognizedText): string {
  return appendText(committedText, interimText);
}
