import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import type { DayLoad } from '@/domain/planner/dayLoad';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { loadCalendarWeek } from '@/store/planner/calendarThunks';
import { selectDayLoads, selectUnloadedCalendarDay } from '@/store/planner/plannerSelectors';

/** Ticking a task recomputes the loads without changing a figure, and must not render them again. */
function areLoadsEqual(left: DayLoad[], right: DayLoad[]): boolean {
  return (
    left.length === right.length && left.every((load, index) => shallowEqual(load, right[index]))
  );
}

/** Returns the loads of the days, and loads any of their calendar weeks that are missing. */
export function useDayLoads(firstDay: string, dayCount: number): DayLoad[] {
  const dispatch = useAppDispatch();
  const loads = useAppSelector((state) => selectDayLoads(state, firstDay, dayCount), areLoadsEqual);
  const days = loads.map(({ day }) => day);
  const unloadedDay = useAppSelector((state) => selectUnloadedCalendarDay(state, days));

  useEffect(() => {
    if (unloadedDay) void dispatch(loadCalendarWeek(unloadedDay));
  }, [dispatch, unloadedDay]);

  return loads;
}
