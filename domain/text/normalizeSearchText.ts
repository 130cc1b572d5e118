const NON_ASCII_PATTERN = /[^ -~]/g;

/** Letters that Unicode does not decompose, and the punctuation that iOS substitutes in typing. */
const ASCII_EQUIVALENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ə: 'e',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
};

function foldCharacter(character: string): string {
  const isCombiningAccent = character >= '\u0300' && character <= '\u036F';
  return isCombiningAccent ? '' : (ASCII_EQUIVALENTS[character] ?? character);
}

/** Removes case and accents. Apply it to both a query and the text that is searched. */
export function normalizeSearchText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(NON_ASCII_PATTERN, foldCharacter);
}
