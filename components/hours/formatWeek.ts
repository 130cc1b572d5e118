import { getWeekEnd } from '@/domain/hours/billingYear';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

export function formatWeek(weekStart: string): string {
  return getText('hours.range', {
    firstDay: formatDay(weekStart, 'short'),
    lastDay: formatDay(getWeekEnd(weekStart), 'short'),
  });
}
