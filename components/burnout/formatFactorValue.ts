import type { BurnoutFactor } from '@/domain/burnout/burnoutScore';
import { formatNumber } from '@/i18n/format';
import { getText } from '@/i18n/getText';

/** Returns "6.5 h" for sleep, and "7 of 10" for the other factors. */
export function formatFactorValue(factor: BurnoutFactor, value: number): string {
  const key = factor === 'sleepHours' ? 'burnout.hoursValue' : 'burnout.scaleValue';
  return getText(key, { value: formatNumber(value) });
}
