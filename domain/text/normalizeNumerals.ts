// Each string lists 0 to 9, and then the script's full stop, comma and colon where it has them.
const ASCII_NUMERALS = '0123456789.,:';
const OTHER_NUMERALS = ['٠١٢٣٤٥٦٧٨٩٫٬', '۰۱۲۳۴۵۶۷۸۹', '０１２３４５６７８９．，：'];
const DIRECTION_MARK_PATTERN = /[\u200E\u200F\u202A-\u202E]/g;

function convertToAscii(character: string): string {
  const numerals = OTHER_NUMERALS.find((candidates) => candidates.includes(character));
  return numerals ? ASCII_NUMERALS.charAt(numerals.indexOf(character)) : character;
}

/**
 * Converts the numerals that Arabic, Persian and East Asian keypads type, and removes the invisible
 * direction marks that a pasted number can carry.
 */
export function normalizeNumerals(text: string): string {
  return text.replace(DIRECTION_MARK_PATTERN, '').replace(/[^ -~]/g, convertToAscii);
}
