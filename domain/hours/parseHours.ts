import { collapseWhitespace } from '@/domain/text/collapseWhitespace';
import { normalizeNumerals } from '@/domain/text/normalizeNumerals';
import { MINUTES_PER_HOUR } from '@/domain/time/timeOfDay';

// One digit, a separator and three digits are thousands: "1,800", "1.800", "1 800" or "1'800".
// A year has fewer than 10,000 hours, so "38.125" is a decimal.
const INTEGER = String.raw`(?<integer>[1-9](?<groupSeparator>[.,' ])\d{3}|\d{1,4})`;
const HOUR_UNIT = String.raw`(?:h|hrs?|(?:billable )?hours?|std|stunden?|heures?|u|uur|uren)\.?`;
const MINUTE_UNIT = String.raw`(?:m|mins?|minutes?|minuten)\.?`;
const OPTIONAL_HOUR_UNIT = `(?: ?${HOUR_UNIT})?`;

const VALUE_BY_FRACTION: Record<string, number> = {
  '¼': 0.25,
  '½': 0.5,
  '¾': 0.75,
  '1/4': 0.25,
  '1/2': 0.5,
  '3/4': 0.75,
};

const NOTATION_PATTERNS = [
  // 38, 38., 1,800 h
  `${INTEGER}[.,]?${OPTIONAL_HOUR_UNIT}`,
  // 38,5, .5, 1.800,5. "18,000" is excluded, because it does not mean 18.
  String.raw`${INTEGER}?(?<decimalSeparator>[.,])(?!000)(?<decimals>\d+)${OPTIONAL_HOUR_UNIT}`,
  // 38:30, :45, and 38:30:00 from a spreadsheet
  String.raw`${INTEGER}? ?: ?(?<minutes>[0-5]\d)(?::00)?${OPTIONAL_HOUR_UNIT}`,
  // 38h30, 38 hours and 30 minutes
  String.raw`${INTEGER} ?${HOUR_UNIT},? ?(?:and )?(?<minutes>[0-5]?\d)(?: ?${MINUTE_UNIT})?`,
  // 90 min
  String.raw`(?<minutes>\d{1,4}) ?${MINUTE_UNIT}`,
  // 38½, 38 1/2
  `${INTEGER}? ?(?<fraction>[¼½¾])${OPTIONAL_HOUR_UNIT}`,
  `(?:${INTEGER} )?(?<fraction>1/4|1/2|3/4)${OPTIONAL_HOUR_UNIT}`,
].map((source) => new RegExp(`^${source}$`));

// 1.8k
const THOUSANDS_PATTERN = new RegExp(String.raw`^(\d)(?:[.,](\d{1,3}))? ?k${OPTIONAL_HOUR_UNIT}$`);

/** Reads a non-negative number of hours in any common notation. Returns null for other text. */
export function parseHours(text: string): number | null {
  const input = collapseWhitespace(normalizeNumerals(text)).toLowerCase().replaceAll('’', "'");

  const thousandsMatch = THOUSANDS_PATTERN.exec(input);
  if (thousandsMatch) {
    const [, thousands, remainder = ''] = thousandsMatch;
    return Number(`${thousands}${remainder.padEnd(3, '0')}`);
  }

  const parts = NOTATION_PATTERNS.map((pattern) => pattern.exec(input)?.groups).find(Boolean);
  if (!parts) return null;
  // In "1,800,5" the comma would be both separators.
  if (parts.groupSeparator && parts.groupSeparator === parts.decimalSeparator) return null;

  const { integer = '0', decimals = '0', minutes = '0', fraction = '' } = parts;
  const decimalHours = Number(`${integer.replace(/\D/, '')}.${decimals}`);
  return decimalHours + Number(minutes) / MINUTES_PER_HOUR + (VALUE_BY_FRACTION[fraction] ?? 0);
}

/** The text that prefills an hours field. `parseHours` reads it back in every locale. */
export function formatHoursInput(hours: number | null): string {
  return hours === null ? '' : String(Number(hours.toFixed(2)));
}
