import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { useToday } from '@/context/ClockContext';
import type { DraftMilestone } from '@/domain/career/generatePlan';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

export function MilestoneDate({ milestone }: { milestone: DraftMilestone }): ReactElement | null {
  const today = useToday();
  const { completedOn, dueDate } = milestone;

  if (completedOn !== null) {
    return (
      <AppText variant="caption">
        {getText('career.milestones.completedOn', { date: formatDay(completedOn, 'withYear') })}
      </AppText>
    );
  }
  if (dueDate === null) return null;

  const isOverdue = dueDate < today;
  return (
    <AppText variant="captionStrong" color={isOverdue ? 'warning' : 'textSecondary'}>
      {getText(isOverdue ? 'career.milestones.overdue' : 'career.milestones.due', {
        date: formatDay(dueDate, 'withYear'),
      })}
    </AppText>
  );
}
