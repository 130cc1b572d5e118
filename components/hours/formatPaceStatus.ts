import type { HoursPace } from '@/domain/hours/hoursPace';
import { formatNumber } from '@/i18n/format';
import { getText } from '@/i18n/getText';

export function formatPaceStatus({ status, differenceHours }: HoursPace): string {
  return getText(`hours.status.${status}`, { hours: formatNumber(Math.abs(differenceHours)) });
}
