import { useNow, useTimeZone } from '@/context/ClockContext';
import { getLocalTime } from '@/domain/time/zonedTime';

/** Returns the current `HH:mm`. */
export function useLocalTime(): string {
  return getLocalTime(useNow(), useTimeZone());
}
