import { DRAIN_CUES } from './cues/drainCues';
import { PROGRESS_CUES } from './cues/progressCues';
import { REST_CUES } from './cues/restCues';
import { TOMORROW_CUES } from './cues/tomorrowCues';
import type { TopicCues } from './cues/topicCues';
import { WIN_CUES } from './cues/winCues';
import {
  createPhraseIndex,
  findPhrases,
  splitIntoWords,
  type PhraseIndex,
  type PhraseMatch,
} from './phraseMatcher';

type TopicDetector = (words: readonly string[]) => boolean;

/** In the order of DIARY_QUESTIONS. */
const TOPIC_CUES = [WIN_CUES, DRAIN_CUES, PROGRESS_CUES, TOMORROW_CUES, REST_CUES];

// Built on first use, so that indexing the cues does not delay app start-up.
let topicDetectors: TopicDetector[] | null = null;

/** Returns, for each diary question in order, whether the English `transcript` covers it. */
export function detectAnsweredQuestions(transcript: string): boolean[] {
  topicDetectors ??= TOPIC_CUES.map(createTopicDetector);
  const words = splitIntoWords(transcript);
  return topicDetectors.map((detectTopic) => detectTopic(words));
}

function createTopicDetector(cues: TopicCues): TopicDetector {
  const phraseIndex = createPhraseIndex(cues.phrases);
  const ambiguousIndex = createPhraseIndex(cues.ambiguousPhrases);
  const contextIndex = createPhraseIndex(cues.contextPhrases);
  const exclusionIndex = createPhraseIndex(cues.exclusions);

  return (words) => {
    const excludedWordMask = createWordMask(words.length, findPhrases(words, exclusionIndex), 0);
    const findCues = (index: PhraseIndex): PhraseMatch[] =>
      findPhrases(words, index).filter((match) => !overlapsMask(match, excludedWordMask));

    if (findCues(phraseIndex).length > 0) return true;

    const ambiguousMatches = findCues(ambiguousIndex);
    if (ambiguousMatches.length === 0) return false;
    const contextMatches = findPhrases(words, contextIndex);
    const contextWordMask = createWordMask(words.length, contextMatches, cues.maxContextDistance);
    return ambiguousMatches.some((match) => overlapsMask(match, contextWordMask));
  };
}

/** Marks with 1 every word inside one of `matches` or within `padding` words of it. */
function createWordMask(wordCount: number, matches: PhraseMatch[], padding: number): Uint8Array {
  const mask = new Uint8Array(wordCount);
  for (const { startIndex, endIndex } of matches) {
    mask.fill(1, Math.max(0, startIndex - padding), endIndex + padding);
  }
  return mask;
}

function overlapsMask({ startIndex, endIndex }: PhraseMatch, mask: Uint8Array): boolean {
  return mask.subarray(startIndex, endIndex).includes(1);
}
