import { useServices } from '@/context/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import {
  selectCalendarPermission,
  selectHasCalendarReadFailed,
} from '@/store/planner/calendarSlice';
import { refreshCalendar, requestCalendarPermission } from '@/store/planner/calendarThunks';

interface CalendarAccessPrompt {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Returns why events are missing and the action that fixes it, or null when nothing is wrong. */
export function useCalendarAccessPrompt(): CalendarAccessPrompt | null {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const permission = useAppSelector(selectCalendarPermission);
  const hasReadFailed = useAppSelector(selectHasCalendarReadFailed);

  const status = hasReadFailed ? 'failed' : permission;
  if (status === null || status === 'granted') return null;

  const actionByStatus = {
    requestable: () => dispatch(requestCalendarPermission()),
    denied: () => links.openSystemSettings(),
    unavailable: () => dispatch(refreshCalendar()),
    failed: () => dispatch(refreshCalendar()),
  };
  return {
    title: getText(`planner.calendar.access.${status}.title`),
    message: getText(`planner.calendar.access.${status}.message`),
    actionLabel: getText(`planner.calendar.access.${status}.action`),
    onAction: actionByStatus[status],
  };
}
