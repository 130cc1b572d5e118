import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useToday } from '@/context/ClockContext';
import { addTaskMinutes } from '@/domain/planner/dayLoad';
import { detectOverload, type Overload, OVERLOAD_DAY_COUNT } from '@/domain/planner/overload';
import type { Task } from '@/domain/planner/schemas';
import { getWeekStart } from '@/domain/time/days';
import { useDayLoads } from '@/hooks/planner/useDayLoads';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatDay, formatDuration, formatRelativeDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

function formatTitle({ isWeekOverloaded, dayLoad }: Overload): string {
  if (isWeekOverloaded) return getText('planner.overload.weekTitle');
  return getText(dayLoad.level === 'red' ? 'planner.level.red' : 'planner.level.amber');
}

function formatMessage({ isWeekOverloaded, amberDayCount, dayLoad }: Overload): string {
  const weekSentence = getText('planner.overload.weekMessage', { dayCount: amberDayCount });
  const daySentence = getText('planner.overload.dayMessage', {
    weekday: formatDay(dayLoad.day, 'weekday'),
    planned: formatDuration(dayLoad.plannedMinutes),
  });
  if (!isWeekOverloaded) return daySentence;
  return dayLoad.level === 'normal' ? weekSentence : `${weekSentence} ${daySentence}`;
}

interface OverloadWarningProps {
  day: string;
  addedMinutes: number;
  /** Saved tasks that are being edited or moved, and that `addedMinutes` replaces. */
  replacedTasks?: readonly Task[];
  onSelectDay: (day: string) => void;
}

/** Renders nothing when `addedMinutes` fit both `day` and its week. */
export function OverloadWarning({
  day,
  addedMinutes,
  replacedTasks = [],
  onSelectDay,
}: OverloadWarningProps): ReactElement | null {
  const today = useToday();
  const savedLoads = useDayLoads(getWeekStart(day), OVERLOAD_DAY_COUNT);
  const loads = replacedTasks.reduce(
    (currentLoads, task) => addTaskMinutes(currentLoads, task.day, -task.minutes),
    savedLoads,
  );
  const overload = detectOverload({ loads, day, addedMinutes, today });
  useAnnouncement(overload && formatTitle(overload));
  if (!overload) return null;

  const { lightestDayLoad } = overload;
  const actionProps = lightestDayLoad && {
    actionLabel: getText('planner.overload.chooseLightestDay', {
      day: formatRelativeDay(lightestDayLoad.day, today),
    }),
    onAction: () => onSelectDay(lightestDayLoad.day),
  };
  return (
    <Banner title={formatTitle(overload)} message={formatMessage(overload)} {...actionProps} />
  );
}
