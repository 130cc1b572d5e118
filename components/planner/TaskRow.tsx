import type { ReactElement } from 'react';

import type { Interval } from '@/domain/planner/intervals';
import type { Task } from '@/domain/planner/schemas';

import { formatAgendaInterval } from './formatAgendaTime';
import { TaskCard } from './TaskCard';
import { TimelineRow } from './TimelineRow';

interface TaskRowProps {
  task: Task;
  intervals: Interval[];
  isOverflow: boolean;
}

export function TaskRow({ task, intervals, isOverflow }: TaskRowProps): ReactElement {
  const [firstInterval] = intervals;
  const card = (
    <TaskCard
      task={task}
      timeText={intervals.map(formatAgendaInterval).join(', ')}
      isSplit={intervals.length > 1}
      isOverflow={isOverflow}
    />
  );

  if (!firstInterval) return card;
  return (
    <TimelineRow interval={firstInterval} isInFocusHours>
      {card}
    </TimelineRow>
  );
}
