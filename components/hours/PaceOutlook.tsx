import type { ReactElement } from 'react';

import { HStack } from '@/components/HStack';
import { StatTile } from '@/components/StatTile';
import type { HoursPace } from '@/domain/hours/hoursPace';
import { formatNumber } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { HoursProgress } from '@/store/hours/hoursSelectors';

function formatDayCount(dayCount: number): string {
  return getText('hours.dayCount', { count: dayCount, days: formatNumber(dayCount) });
}

function describeWeeklyHours({
  requiredWeeklyHours,
  averageWeeklyHours,
}: HoursPace): string | undefined {
  if (requiredWeeklyHours === null) return getText('hours.noWorkdaysLeft');
  if (averageWeeklyHours === null) return undefined;
  return getText('hours.average', { hours: formatNumber(averageWeeklyHours) });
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
        label={getText(
          requiredWeeklyHours === null ? 'hours.requiredTotal' : 'hours.requiredWeekly',
        )}
        value={getText('hours.amount', {
          hours: formatNumber(requiredWeeklyHours ?? remainingHours),
        })}
        caption={describeWeeklyHours(pace)}
      />
      <StatTile
        label={getText('hours.affordable')}
        value={formatDayCount(affordableDayCount)}
        caption={
          plannedLeaveDays > 0
            ? getText('hours.beyondLeave', { days: formatDayCount(plannedLeaveDays) })
            : getText('hours.atCurrentPace')
        }
      />
    </HStack>
  );
}
