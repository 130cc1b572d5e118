import type { CareerPlan } from '@/domain/career/schemas';
import { formatDay } from '@/i18n/format';
import { translate } from '@/i18n/translate';

export function formatPlanPeriod({ startedOn, archivedOn }: CareerPlan): string {
  const start = formatDay(startedOn, 'withYear');
  // A plan that lost to another device's newer plan was never archived.
  if (archivedOn === null) return translate('career.history.started', { start });
  return translate('career.history.period', { start, end: formatDay(archivedOn, 'withYear') });
}
