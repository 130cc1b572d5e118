import type { ReactElement } from 'react';

import type { AgendaItem } from '@/domain/planner/agenda';
import { isWithinInterval } from '@/domain/planner/intervals';

import { EventRow } from './EventRow';
import { FocusHoursRow } from './FocusHoursRow';
import { TaskRow } from './TaskRow';

interface AgendaRowProps {
  item: AgendaItem;
  currentMinute: number | null;
}

export function AgendaRow({ item, currentMinute }: AgendaRowProps): ReactElement {
  switch (item.kind) {
    case 'task':
      return <TaskRow task={item.task} intervals={item.intervals} isOverflow={item.isOverflow} />;
    case 'focusHours':
      return <FocusHoursRow interval={item.interval} freeMinutes={item.freeMinutes} />;
    case 'event': {
      const { interval } = item.event;
      const isInProgress =
        currentMinute !== null && interval !== null && isWithinInterval(currentMinute, interval);
      return (
        <EventRow
          event={item.event}
          isInFocusHours={item.isInFocusHours}
          isInProgress={isInProgress}
        />
      );
    }
  }
}
