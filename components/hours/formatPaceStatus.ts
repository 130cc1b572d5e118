import type { HoursPace } from '@/domain/hours/hoursPace';
import { formatNumber } from '@/i18n/format';
import { translate } from '@/i18n/translate';

export function formatPaceStatus({ status, differenceHours }: HoursPace): string {
  return translate(`hours.status.${status}`, { hours: formatNumber(Math.abs(differenceHours)) });
}
