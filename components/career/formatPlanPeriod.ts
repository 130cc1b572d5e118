import type { CareerPlan } from '@/domain/career/schemas';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

export function formatPlanPeriod({ startedOn, archivedOn }: CareerPlan): string {
  const start = formatDay(startedOn, 'withYear');
  // A plan that lost to another device's newer plan was never archived.
  if (archivedOn === null) return getText('career.history.started', { start });
  return getText('career.history.period', { start, end: formatDay(archivedOn, 'withYear') });
}
