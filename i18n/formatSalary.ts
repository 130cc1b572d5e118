import type { SalaryBand } from '@/domain/tools/salaryBand';
import { getText } from '@/i18n/getText';

const SYMBOL_BY_CURRENCY: Record<SalaryBand['currency'], string> = { USD: '$', GBP: '£', EUR: '€' };

/** Returns "£120k". Hermes lacks the compact notation of `Intl.NumberFormat`. */
export function formatSalary(amount: number, currency: SalaryBand['currency']): string {
  return getText('tools.market.thousands', {
    symbol: SYMBOL_BY_CURRENCY[currency],
    thousands: Math.round(amount / 1000),
  });
}

export function formatSalaryRange({ p25, p75, currency }: SalaryBand): string {
  return `${formatSalary(p25, currency)}–${formatSalary(p75, currency)}`;
}
