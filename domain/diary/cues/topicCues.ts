/** Phrase patterns (see phraseMatcher.ts) that show a transcript covers one diary question. */
export interface TopicCues {
  /** Sufficient alone. */
  phrases: readonly string[];
  /** Ambiguous alone: each counts only within `maxContextDistance` words of a context phrase. */
  ambiguousPhrases: readonly string[];
  contextPhrases: readonly string[];
  maxContextDistance: number;
  /** Near misses: a cue that overlaps one of these is ignored. */
  exclusions: readonly string[];
}

/** Builds one pattern term from whitespace-separated alternative words. */
export function createTerm(alternatives: string): string {
  return alternatives.trim().split(/\s+/).join('|');
}

/** Like `createTerm`, and also accepts each word with a final "s". */
export function createTermWithPlurals(alternatives: string): string {
  return createTerm(alternatives.replace(/\S+/g, '$& $&s'));
}

export const NUMBER = createTerm(`
  one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  1 2 3 4 5 6 7 8 9 10 11 12 13 14 15 16 few couple`);

export const NEGATION = createTerm(`
  no not never nothing zero didnt havent hasnt wasnt couldnt cant barely hardly`);

/** Nouns that turn the cue before them into the name of a product, a business or a document. */
export const SUBJECT_MATTER = createTerm(`
  app apps brand business clinic company companies industry manufacturer maker market product
  products retailer sector startup tech study studies survey research data report reports slide
  slides template framework policy policies programme program clause clauses provision provisions
  rules regulations doctrine section tab column tracker dashboard campaign module ltd limited
  inc llp plc group holdings`);

/** Introduces a title, whose words say nothing about the speaker's day. */
export const TITLE_MARKER = 'titled|entitled|named|codenamed|labelled|headed|slogan|tagline';

/** Starts a statement about someone other than the speaker. */
export const THIRD_PERSON_STATE = 'he|she|they is|was|are|were|isnt|wasnt|arent|hasnt|hadnt|havent';
