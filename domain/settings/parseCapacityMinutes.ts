import { parseDurationMinutes } from '@/domain/planner/parseDurationMinutes';
import { profileSchema } from '@/domain/profile/schemas';

const MAX_BARE_HOUR_COUNT = 24;

/** Reads "8", "7,5", "9h15" or "480". Returns null for other text and outside the valid range. */
export function parseCapacityMinutes(text: string): number | null {
  // Unlike a task's duration, a small number without a unit means hours.
  const isHourCount = Number(text) <= MAX_BARE_HOUR_COUNT;
  const minutes = parseDurationMinutes(isHourCount ? `${text} h` : text);
  return profileSchema.shape.dailyCapacityMin.safeParse(minutes).data ?? null;
}
