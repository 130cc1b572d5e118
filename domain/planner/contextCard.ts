import { isTimeBefore } from '@/domain/time/timeOfDay';

const DAYLIGHT_END_TIME = '10:00';
const NAP_END_TIME = '16:00';
const WIND_DOWN_START_TIME = '19:00';
const SHORT_SLEEP_THRESHOLD_HOURS = 6;

export type ContextCardKind = 'daylight' | 'shortRest' | 'earlyNight' | 'windDown';

/** `sleepHours` is the latest figure recorded today or yesterday, or null when there is none. */
export function getContextCardKind(
  localTime: string,
  sleepHours: number | null,
): ContextCardKind | null {
  if (isTimeBefore(localTime, DAYLIGHT_END_TIME)) return 'daylight';
  if (sleepHours !== null && sleepHours < SHORT_SLEEP_THRESHOLD_HOURS) {
    return isTimeBefore(localTime, NAP_END_TIME) ? 'shortRest' : 'earlyNight';
  }
  return isTimeBefore(localTime, WIND_DOWN_START_TIME) ? null : 'windDown';
}
