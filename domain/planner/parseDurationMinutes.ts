import { MINUTES_PER_HOUR } from '@/domain/time/timeOfDay';

const NUMBER = String.raw`(\d+(?:\.\d+)?|\.\d+)`;
const HOUR_UNIT = String.raw`(?:h|hrs?|hours?|std|stunden?)\.?`;
const MINUTE_UNIT = String.raw`(?:m|mins?|minutes?|minuten)\.?`;

const MINUTES_PATTERN = new RegExp(`^${NUMBER} ?${MINUTE_UNIT}$`);
const HOURS_PATTERN = new RegExp(`^${NUMBER} ?(?:${HOUR_UNIT})?$`);
const HOURS_AND_MINUTES_PATTERN = new RegExp(
  String.raw`^(\d+) ?${HOUR_UNIT} ?(?:and )?([0-5]?\d) ?(?:${MINUTE_UNIT})?$`,
);
const CLOCK_PATTERN = new RegExp(String.raw`^(\d*) ?: ?([0-5]\d) ?(?:${HOUR_UNIT})?$`);

/**
 * Reads a typed duration, such as "90", "45 min", "1h30", "1,5 h" or "1:30". Without a unit, an
 * integer is minutes and a decimal is hours. Returns null for any other text.
 */
export function parseDurationMinutes(text: string): number | null {
  const input = text.trim().toLowerCase().replace(/\s+/g, ' ').replace(',', '.');
  if (/^\d+$/.test(input)) return Number(input);

  const minutesMatch = MINUTES_PATTERN.exec(input);
  if (minutesMatch) return Math.round(Number(minutesMatch[1]));

  const hoursMatch =
    HOURS_PATTERN.exec(input) ?? HOURS_AND_MINUTES_PATTERN.exec(input) ?? CLOCK_PATTERN.exec(input);
  if (!hoursMatch) return null;
  const [, hours, minutes = '0'] = hoursMatch;
  return Math.round(Number(hours) * MINUTES_PER_HOUR + Number(minutes));
}
