import type { Interval } from '@/domain/planner/intervals';
import { DAY_START_TIME, formatTimeOfDay, parseTimeOfDay } from '@/domain/time/timeOfDay';
import { formatTime } from '@/i18n/format';

export function formatAgendaMinute(minutesSinceDayStart: number): string {
  return formatTime(formatTimeOfDay(parseTimeOfDay(DAY_START_TIME) + minutesSinceDayStart));
}

export function formatAgendaInterval({ start, end }: Interval): string {
  return `${formatAgendaMinute(start)}–${formatAgendaMinute(end)}`;
}
