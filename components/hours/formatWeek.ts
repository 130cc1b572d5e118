import { getWeekEnd } from '@/domain/hours/billingYear';
import { formatDay } from '@/i18n/format';
import { translate } from '@/i18n/translate';

export function formatWeek(weekStart: string): string {
  return translate('hours.range', {
    firstDay: formatDay(weekStart, 'short'),
    lastDay: formatDay(getWeekEnd(weekStart), 'short'),
  });
}
