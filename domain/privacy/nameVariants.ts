import { tokenizeText, type Token } from './tokenizer';
import {
  COMPANY_SUFFIXES,
  CONJOINED_SUFFIXES,
  CONJUNCTIONS,
  LEADING_LEGAL_FORMS,
  UNSPACED_LEGAL_FORM_PATTERN,
} from './wordLists';

/** One way of writing a listed name. */
export interface NameVariant {
  /** The text that the offsets in `tokens` refer to. */
  source: string;
  tokens: readonly Token[];
}

/** "S.A.B. de C.V." is the longest entry of COMPANY_SUFFIXES. */
const MAX_SUFFIX_TOKEN_COUNT = 6;
/** Without its conjunction, "A&M" would match "am". */
const MIN_LENGTH_WITHOUT_CONJUNCTION = 3;
const QUALIFIER_PATTERN = /[([（]([^)\]）]*)[)\]）]/g;
const ABBREVIATION_PATTERN = /^[A-Z][A-Za-z&]+[A-Z]$/;

/** "Lilly (Eli)" is also written "Lilly" and "Eli Lilly". */
function listQualifierForms(name: string): string[] {
  const qualifier = name.match(QUALIFIER_PATTERN)?.[0]?.slice(1, -1);
  if (qualifier === undefined) return [name];

  const unqualifiedName = name.replace(QUALIFIER_PATTERN, ' ').trim();
  const forms = [name, unqualifiedName, `${qualifier} ${unqualifiedName}`];
  const isAbbreviation = ABBREVIATION_PATTERN.test(qualifier) && qualifier[0] === name[0];
  return isAbbreviation ? [...forms, qualifier] : forms;
}

function listSources(name: string): string[] {
  const nameWithoutLegalForm = name.replace(UNSPACED_LEGAL_FORM_PATTERN, '');
  const sources = listQualifierForms(name);
  return nameWithoutLegalForm === name
    ? sources
    : [...sources, ...listQualifierForms(nameWithoutLegalForm)];
}

function isConjunction(token: Token | undefined): boolean {
  return token !== undefined && CONJUNCTIONS.has(token.key);
}

/** Removes the longest suffix and its conjunction. Returns null if the name has no suffix. */
function removeSuffix(tokens: readonly Token[]): readonly Token[] | null {
  const firstIndex = Math.max(1, tokens.length - MAX_SUFFIX_TOKEN_COUNT);
  let remainingCount = 0;
  let suffix = '';

  for (let index = tokens.length - 1; index >= firstIndex; index -= 1) {
    suffix = `${tokens[index]?.key}${suffix}`;
    const isCompanySuffix = COMPANY_SUFFIXES.has(suffix);
    if (isConjunction(tokens[index - 1]) && (isCompanySuffix || CONJOINED_SUFFIXES.has(suffix))) {
      remainingCount = index - 1;
    } else if (isCompanySuffix && tokens[index]?.separator !== 'none') {
      remainingCount = index;
    }
  }
  return remainingCount > 0 ? tokens.slice(0, remainingCount) : null;
}

/** The name, then each shorter form: "Veldora GmbH & Co. KG" down to "Veldora". */
function listSuffixForms(tokens: readonly Token[]): (readonly Token[])[] {
  const shorterForm = removeSuffix(tokens);
  return shorterForm ? [tokens, ...listSuffixForms(shorterForm)] : [tokens];
}

/** The name, and its form without a leading article or legal form. */
function listPrefixForms(tokens: readonly Token[]): (readonly Token[])[] {
  const firstKey = tokens[0]?.key ?? '';
  // Removing the suffix of "The Limited" leaves only the article.
  if (firstKey === 'the') return tokens.length === 1 ? [] : [tokens, tokens.slice(1)];

  const hasLegalForm = LEADING_LEGAL_FORMS.has(firstKey) && tokens[1]?.separator !== 'none';
  return hasLegalForm ? [tokens, tokens.slice(1)] : [tokens];
}

function listConjunctionForms(tokens: readonly Token[]): (readonly Token[])[] {
  if (!tokens.some(isConjunction)) return [tokens];

  const otherTokens = tokens.filter((token) => !isConjunction(token));
  if (otherTokens.length === 0) return [tokens];

  const translatedForms = [...CONJUNCTIONS].map((key) =>
    tokens.map((token) => (isConjunction(token) ? { ...token, key, digraphKey: key } : token)),
  );
  const otherLength = otherTokens.reduce((length, token) => length + token.key.length, 0);
  return otherLength >= MIN_LENGTH_WITHOUT_CONJUNCTION
    ? [tokens, ...translatedForms, otherTokens]
    : [tokens, ...translatedForms];
}

/** The ways in which people write `name`. The first is the name as listed. */
export function listNameVariants(name: string): NameVariant[] {
  return listSources(name.trim()).flatMap((source) =>
    listSuffixForms(tokenizeText(source))
      .flatMap(listPrefixForms)
      .flatMap(listConjunctionForms)
      .filter((tokens) => tokens.length > 0)
      .map((tokens) => ({ source, tokens })),
  );
}
