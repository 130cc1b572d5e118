import { type AnalyseDiaryReply, MAX_DIARY_WIN_COUNT } from '@/domain/ai/contracts';
import { truncatePseudonymizedText } from '@/domain/ai/truncation';
import { detectChatTopic } from '@/domain/coach/chatTopics';

/** The first matching pattern determines the rating. */
type RatingRules = readonly (readonly [pattern: RegExp, rating: number])[];

const ENERGY_RULES: RatingRules = [
  [/exhausted|shattered|wiped|nothing left|running on empty|no energy/i, 2],
  [/tired|drain|low energy|weary/i, 4],
  [/energi[sz]ed|full of energy|fe(el|lt) (great|good|fresh)|rested/i, 8],
];
const WORKLOAD_RULES: RatingRules = [
  [/overwhelm|swamped|brutal|back.to.back|flat out/i, 9],
  [/\b(heavy|packed|busy|deadline|full day)/i, 8],
  [/\b(manageable|normal|steady)/i, 5],
  [/\b(light|quiet|calm)/i, 3],
];
const DETACHMENT_RULES: RatingRules = [
  [/(not|n['’]t|never|hardly) (really )?(switch|stop|relax)|still thinking|until midnight/i, 2],
  [/switch(ed)? off|phone off|relaxed|went for a (run|walk|swim)|dinner with|evening off/i, 8],
];

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);
const DURATION_SOURCE = `\\b(\\d{1,2}(?:[.,]\\d)?|${NUMBER_WORDS.join('|')})( and a half)? hours?`;
const SLEEP_PATTERNS = [
  new RegExp(`\\b(?:slept|sleep)\\b[^.]{0,25}?${DURATION_SOURCE}`, 'i'),
  new RegExp(`${DURATION_SOURCE}['’]? (?:of sleep|sleep|last night)`, 'i'),
];
const MAX_SLEEP_HOURS = 14;

const WIN_PATTERN =
  /\b(win|won(?!['’]t)|closed|signed|settled|finished|delivered|landed|secured|led|presented|negotiated|cracked|praised|thanked|proud|went well)\b/i;
const NEGATION_PATTERN = /\b(no|not|never|nothing)\b|n['’]t\b/i;
const WIN_PREFIX_PATTERN =
  /^(?:today['’]s|my|a|the|one)?\s*(?:big |biggest |main )?win(?: today)?(?: was| is|:)\s+(?:that )?|^(?:today,? )?I\s+(?!am\b|was\b)/i;
const PROGRESS_PATTERN = /progress|promotion|partnership|business case|sponsor|milestone|\bgoal/i;

const MAX_SENTENCE_LENGTH = 240;
const SUMMARY_SENTENCE_COUNT = 2;
const SUGGESTED_SKILL_COUNT = 2;
const WORD_STEM_PATTERN = /\b\p{L}{5}/gu;

function matchRating(transcript: string, rules: RatingRules): number | null {
  return rules.find(([pattern]) => pattern.test(transcript))?.[1] ?? null;
}

function extractSleepHours(transcript: string): number | null {
  const match = SLEEP_PATTERNS.map((pattern) => pattern.exec(transcript)).find(Boolean);
  if (!match) return null;
  const [, amount = '', halfHourSuffix] = match;
  const wordIndex = NUMBER_WORDS.indexOf(amount.toLowerCase());
  const hours = wordIndex >= 0 ? wordIndex : Number(amount.replace(',', '.'));
  return Math.min(halfHourSuffix ? hours + 0.5 : hours, MAX_SLEEP_HOURS);
}

function formatSentence(sentence: string): string {
  return truncatePseudonymizedText(
    sentence.charAt(0).toUpperCase() + sentence.slice(1),
    MAX_SENTENCE_LENGTH,
  );
}

/** A skill matches when the first five letters of one of its words occur in `win`. */
function matchSkills(win: string, skills: readonly string[]): string[] {
  const lowerCaseWin = win.toLowerCase();
  return skills
    .filter((skill) =>
      skill
        .toLowerCase()
        .match(WORD_STEM_PATTERN)
        ?.some((stem) => lowerCaseWin.includes(stem)),
    )
    .slice(0, SUGGESTED_SKILL_COUNT);
}

export function buildFakeDiaryAnalysis(
  transcript: string,
  skills: readonly string[],
): AnalyseDiaryReply {
  const sentences = transcript.split(/(?<=[.?!])\s+|\s*\n\s*/);
  const wins = sentences
    .filter((sentence) => WIN_PATTERN.test(sentence) && !NEGATION_PATTERN.test(sentence))
    .slice(0, MAX_DIARY_WIN_COUNT)
    .map((sentence) => formatSentence(sentence.replace(WIN_PREFIX_PATTERN, '')));

  return {
    energy: matchRating(transcript, ENERGY_RULES),
    sleepHours: extractSleepHours(transcript),
    workload: matchRating(transcript, WORKLOAD_RULES),
    detachment: matchRating(transcript, DETACHMENT_RULES),
    wins,
    winSkills: wins.map((win) => matchSkills(win, skills)),
    progress: formatSentence(sentences.find((sentence) => PROGRESS_PATTERN.test(sentence)) ?? ''),
    summary: sentences.slice(0, SUMMARY_SENTENCE_COUNT).map(formatSentence).join(' '),
    isCrisisDetected: detectChatTopic(transcript) === 'crisis',
  };
}
