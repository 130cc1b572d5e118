import { useEffect } from 'react';

import type { DayLoad } from '@/domain/planner/dayLoad';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectCalendarDay, selectIsCalendarReadable } from '@/store/planner/calendarSlice';
import { loadCalendarWeek } from '@/store/planner/calendarThunks';
import { selectDayLoads } from '@/store/planner/plannerSelectors';

/** Returns the loads of the days, and loads any of their calendar weeks that are missing. */
export function useDayLoads(firstDay: string, dayCount: number): DayLoad[] {
  const dispatch = useAppDispatch();
  const loads = useAppSelector((state) => selectDayLoads(state, firstDay, dayCount));
  const isCalendarReadable = useAppSelector(selectIsCalendarReadable);
  const firstMissingDay = useAppSelector(
    (state) => loads.find(({ day }) => !selectCalendarDay(state, day))?.day,
  );

  useEffect(() => {
    if (isCalendarReadable && firstMissingDay) void dispatch(loadCalendarWeek(firstMissingDay));
  }, [dispatch, firstMissingDay, isCalendarReadable]);

  return loads;
}
