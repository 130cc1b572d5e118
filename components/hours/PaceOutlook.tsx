import type { ReactElement } from 'react';

import { HStack } from '@/components/HStack';
import { StatTile } from '@/components/StatTile';
import type { HoursPace } from '@/domain/hours/hoursPace';
import { formatNumber } from '@/i18n/format';
import { translate } from '@/i18n/translate';
import type { HoursProgress } from '@/store/hours/hoursSelectors';

function formatDayCount(dayCount: number): string {
  return translate('hours.dayCount', { count: dayCount, days: formatNumber(dayCount) });
}

function describeWeeklyHours({
  requiredWeeklyHours,
  averageWeeklyHours,
}: HoursPace): string | undefined {
  if (requiredWeeklyHours === null) return translate('hours.noWorkdaysLeft');
  if (averageWeeklyHours === null) return undefined;
  return translate('hours.average', { hours: formatNumber(averageWeeklyHours) });
}

export function PaceOutlook({
  target,
  pace,
}: Pick<HoursProgress, 'target' | 'pace'>): ReactElement {
  const { requiredWeeklyHours, remainingHours, affordableDayCount } = pace;
  const { plannedLeaveDays } = target;

  return (
    <HStack gap="sm" align="stretch">
      <StatTile
        label={translate(
          requiredWeeklyHours === null ? 'hours.requiredTotal' : 'hours.requiredWeekly',
        )}
        value={translate('hours.amount', {
          hours: formatNumber(requiredWeeklyHours ?? remainingHours),
        })}
        caption={describeWeeklyHours(pace)}
      />
      <StatTile
        label={translate('hours.affordable')}
        value={formatDayCount(affordableDayCount)}
        caption={
          plannedLeaveDays > 0
            ? translate('hours.beyondLeave', { days: formatDayCount(plannedLeaveDays) })
            : translate('hours.atCurrentPace')
        }
      />
    </HStack>
  );
}
