import { parseHours } from '@/domain/hours/parseHours';
import { MINUTES_PER_HOUR } from '@/domain/time/timeOfDay';

/**
 * Reads a typed duration, such as "90", "45 min", "1h30", "1,5 h" or "1:30". Without a unit, an
 * integer is minutes and a decimal is hours. Returns null for any other text.
 */
export function parseDurationMinutes(text: string): number | null {
  const isBareInteger = /^\p{Nd}+$/u.test(text.trim());
  const hours = parseHours(isBareInteger ? `${text} min` : text);
  return hours === null ? null : Math.round(hours * MINUTES_PER_HOUR);
}
