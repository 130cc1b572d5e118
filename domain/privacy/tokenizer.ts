import { normalizeSearchText } from '@/domain/text/normalizeSearchText';

/**
 * What lies between a token and its predecessor. People add and drop a `soft` separator (a space,
 * a hyphen, the full stop of an initial) inside a name. A `hard` one ends a phrase.
 */
export type Separator = 'none' | 'soft' | 'hard';

export interface Token {
  /** Lower case without accents: "Müller" gives "muller". */
  key: string;
  /** As `key`, with the conventional digraphs: "Müller" gives "mueller". */
  digraphKey: string;
  /** Offsets into the original text, whose length normalisation would change. */
  start: number;
  end: number;
  separator: Separator;
}

type WordKeys = Pick<Token, 'key' | 'digraphKey'>;

// Thai, Lao, Myanmar, Khmer, Hangul, kana and Han attach names to the neighbouring words, so each
// of their characters is a token.
const UNSPACED_CHARACTER =
  '[\\u0E01-\\u0EFF\\u1000-\\u109F\\u1100-\\u11FF\\u1780-\\u17FF\\u3005\\u3041-\\u30FA\\u30FC' +
  '\\u3400-\\u9FFF\\uAC00-\\uD7AF\\uF900-\\uFAFF\\uFF66-\\uFF9F\\u{20000}-\\u{323AF}]';
// Combining marks, the soft hyphen, and zero-width joiners and direction marks.
const MODIFIERS = '\\p{M}\\u00AD\\u200C-\\u200F\\u2060\\uFEFF';

// A change of case or from letters to digits starts a token: "NorthwindSPA2026" has three.
const TOKEN_PATTERN = new RegExp(
  [
    // Fast path: plain ASCII words skip the Unicode property tests.
    '[A-Za-z][a-z]+(?![a-z\\u0080-\\u{10FFFF}])',
    `(?:\\p{Lu}[${MODIFIERS}]*)?\\p{Ll}[\\p{Ll}${MODIFIERS}]*`,
    `(?:\\p{Lu}[${MODIFIERS}]*(?![\\p{Ll}${MODIFIERS}]))+`,
    '\\p{Nd}+',
    '[&+＆]',
    `${UNSPACED_CHARACTER}\\p{M}*`,
    `(?:(?!${UNSPACED_CHARACTER})\\p{Lo}[${MODIFIERS}]*)+`,
  ].join('|'),
  'gu',
);

const NON_ASCII_PATTERN = /[^ -~]/;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
// Hebrew and Arabic vowel points, variation selectors and invisible characters.
const IGNORED_CHARACTER_PATTERN = /[\u0591-\u05C7]|[\u064B-\u065F]|[\uFE00-\uFE0F]|\p{Cf}/gu;

const DIGRAPHS: Readonly<Record<string, string>> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
  đ: 'dj',
};

const SOFT_SEPARATOR_PATTERN = /^(?:[\s\p{Pd}\p{Cf}_/\u2212]+|[.·・*'’‘ʼ`´])$/u;
const APOSTROPHE_PATTERN = /^['’‘ʼ`´]$/;
const CONTRACTION_ENDINGS = new Set(['ll', 'd', 'm', 're', 've', 't']);
const CONJUNCTION_SYMBOLS = new Set(['&', '+', '＆']);

function foldWord(lowerCaseWord: string): string {
  // Upper case expands ligatures such as "ﬁ".
  const upperCaseWord = lowerCaseWord
    .toUpperCase()
    .replace(FULL_WIDTH_PATTERN, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    );
  return normalizeSearchText(upperCaseWord).replace(IGNORED_CHARACTER_PATTERN, '');
}

function expandDigraphs(lowerCaseWord: string): string {
  return lowerCaseWord.normalize('NFC').replace(/[^ -~]/g, (letter) => DIGRAPHS[letter] ?? letter);
}

function classifySeparator(gap: string, previousKey: string, key: string): Separator {
  if (gap === ' ') return 'soft';
  if (gap === '') return 'none';
  // "J. P. Morgan" is one name, while "north. Wind" spans two sentences.
  if (gap === '. ') return previousKey.length === 1 ? 'soft' : 'hard';
  // "she'll" must not match Shell.
  if (CONTRACTION_ENDINGS.has(key) && APOSTROPHE_PATTERN.test(gap)) return 'hard';
  return SOFT_SEPARATOR_PATTERN.test(gap) ? 'soft' : 'hard';
}

function buildFoldedKeys(lowerCaseWord: string): WordKeys {
  const key = foldWord(lowerCaseWord);
  const digraphWord = expandDigraphs(lowerCaseWord);
  return { key, digraphKey: digraphWord === lowerCaseWord ? key : foldWord(digraphWord) };
}

function getWordKeys(word: string, foldedKeysByWord: Map<string, WordKeys>): WordKeys {
  const lowerCaseWord = CONJUNCTION_SYMBOLS.has(word) ? 'and' : word.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseWord))
    return { key: lowerCaseWord, digraphKey: lowerCaseWord };

  const keys = foldedKeysByWord.get(lowerCaseWord) ?? buildFoldedKeys(lowerCaseWord);
  foldedKeysByWord.set(lowerCaseWord, keys);
  return keys;
}

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  // Prose repeats most of its words, and folding is the slowest step.
  const foldedKeysByWord = new Map<string, WordKeys>();
  let previousToken: Token | undefined;

  // `matchAll` would copy the pattern on every call, which costs more than scanning a short text.
  TOKEN_PATTERN.lastIndex = 0;
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const { 0: word, index: start } = match;
    const { key, digraphKey } = getWordKeys(word, foldedKeysByWord);
    const separator = previousToken
      ? classifySeparator(text.slice(previousToken.end, start), previousToken.key, key)
      : 'hard';
    previousToken = { key, digraphKey, start, end: start + word.length, separator };
    tokens.push(previousToken);
  }
  return tokens;
}

/** Equal for names that differ only in case, accents, spacing or punctuation. */
export function getNameKey(name: string): string {
  return tokenizeText(name)
    .map((token) => token.key)
    .join('');
}
