import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useCalendarAccessPrompt } from '@/hooks/planner/useCalendarAccessPrompt';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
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
        title={translate('planner.calendar.emptyTitle')}
        message={translate('planner.calendar.emptyMessage')}
        actionLabel={translate('planner.calendar.checkAgain')}
        onAction={() => dispatch(refreshCalendar())}
      />
    );
  }

  return (
    <RowGroup
      title={translate('planner.calendar.listTitle')}
      footnote={translate('planner.calendar.countingRule')}
    >
      {calendars.map(({ id, title, accountName }) => (
        <SwitchRow
          key={id}
          icon="calendar-outline"
          iconColor="info"
          title={title || translate('planner.calendar.untitled')}
          subtitle={accountName ?? undefined}
          isOn={!hiddenCalendarIds.includes(id)}
          onChange={(isVisible) => dispatch(setCalendarVisibility({ calendarId: id, isVisible }))}
        />
      ))}
    </RowGroup>
  );
}
