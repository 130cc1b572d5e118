import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useCalendarAccessPrompt } from '@/hooks/planner/useCalendarAccessPrompt';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectCalendarPermission, selectDeviceCalendars } from '@/store/planner/calendarSlice';
import { refreshCalendar } from '@/store/planner/calendarThunks';
import { selectHiddenCalendarIds, setCalendarVisibility } from '@/store/planner/plannerSlice';

export function CalendarList(): ReactElement {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectCalendarPermission);
  const calendars = useAppSelector(selectDeviceCalendars);
  const hiddenCalendarIds = useAppSelector(selectHiddenCalendarIds);
  const accessPrompt = useCalendarAccessPrompt();

  if (permission === null) return <LoadingState />;
  if (accessPrompt) return <EmptyState icon="calendar-outline" {...accessPrompt} />;
  if (calendars.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={getText('planner.calendar.emptyTitle')}
        message={getText('planner.calendar.emptyMessage')}
        actionLabel={getText('planner.calendar.checkAgain')}
        onAction={() => dispatch(refreshCalendar())}
      />
    );
  }

  return (
    <RowGroup
      title={getText('planner.calendar.listTitle')}
      footnote={getText('planner.calendar.countingRule')}
    >
      {calendars.map(({ id, title, accountName }) => (
        <SwitchRow
          key={id}
          icon="calendar-outline"
          iconColor="info"
          title={title || getText('planner.calendar.untitled')}
          subtitle={accountName ?? undefined}
          isOn={!hiddenCalendarIds.includes(id)}
          onChange={(isVisible) => dispatch(setCalendarVisibility({ calendarId: id, isVisible }))}
        />
      ))}
    </RowGroup>
  );
}
