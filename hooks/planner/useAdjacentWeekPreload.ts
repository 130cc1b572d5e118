import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { addDays, DAYS_PER_WEEK } from '@/domain/time/days';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { loadCalendarWeek } from '@/store/planner/calendarThunks';
import { selectUnloadedCalendarDay } from '@/store/planner/plannerSelectors';

/** Loads the calendar weeks before and after that of `day`, so that each opens with its events. */
export function useAdjacentWeekPreload(day: string): void {
  const dispatch = useAppDispatch();
  const { appState } = useServices();
  const adjacentDays = [addDays(day, -DAYS_PER_WEEK), addDays(day, DAYS_PER_WEEK)];
  const unloadedDay = useAppSelector((state) => selectUnloadedCalendarDay(state, adjacentDays));

  useEffect(() => {
    if (unloadedDay === null) return undefined;
    return appState.runWhenIdle(() => void dispatch(loadCalendarWeek(unloadedDay)));
  }, [appState, dispatch, unloadedDay]);
}
