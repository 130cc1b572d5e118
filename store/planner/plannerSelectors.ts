import { createSelector } from '@reduxjs/toolkit';

import { type AgendaItem, buildAgenda } from '@/domain/planner/agenda';
import { calculateDayLoad, type DayLoad, sumTaskMinutes } from '@/domain/planner/dayLoad';
import type { Task } from '@/domain/planner/schemas';
import { compareStrings } from '@/domain/text/compareStrings';
import { addDays, listDays } from '@/domain/time/days';
import { selectProfile } from '@/store/profile/profileSelectors';
import { selectRecordsInRange, selectRecordsOnDay } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

import {
  selectCalendarDay,
  selectCalendarDaysByDate,
  selectIsCalendarReadable,
} from './calendarSlice';
import { selectCarryOverAnsweredOn } from './plannerSlice';

const CARRY_OVER_DAY_COUNT = 30;

export const selectDayLoads = createSelector(
  [
    (state: RootState, firstDay: string, dayCount: number) =>
      selectRecordsInRange(state, 'tasks', firstDay, addDays(firstDay, dayCount - 1)),
    (state: RootState, firstDay: string, dayCount: number) =>
      selectRecordsInRange(state, 'meetingOverrides', firstDay, addDays(firstDay, dayCount - 1)),
    selectCalendarDaysByDate,
    (state: RootState) => selectProfile(state).dailyCapacityMin,
    (_state: RootState, firstDay: string) => firstDay,
    (_state: RootState, _firstDay: string, dayCount: number) => dayCount,
  ],
  (tasks, overrides, calendarDays, capacityMinutes, firstDay, dayCount): DayLoad[] =>
    listDays(firstDay, dayCount).map((day) => {
      const manualMinutes = overrides.find((override) => override.day === day)?.minutes;
      return calculateDayLoad({
        day,
        taskMinutes: sumTaskMinutes(tasks.filter((task) => task.day === day)),
        busyMinutes: manualMinutes ?? calendarDays[day]?.busyMinutes ?? 0,
        capacityMinutes,
      });
    }),
);

export const selectAgenda = createSelector(
  [
    (state: RootState, day: string) => selectRecordsOnDay(state, 'tasks', day),
    selectCalendarDay,
    selectProfile,
  ],
  (tasks, calendarDay, profile): AgendaItem[] =>
    buildAgenda({ tasks, events: calendarDay?.events ?? [], focusHours: profile }),
);

/** Returns the first of `days` whose calendar events are readable but not loaded, or null. */
export function selectUnloadedCalendarDay(state: RootState, days: string[]): string | null {
  if (!selectIsCalendarReadable(state)) return null;
  return days.find((day) => !selectCalendarDay(state, day)) ?? null;
}

/** Returns null when `day` uses the calendar's figure. */
export function selectManualMeetingMinutes(state: RootState, day: string): number | null {
  return selectRecordsOnDay(state, 'meetingOverrides', day)[0]?.minutes ?? null;
}

/** Excludes the coach's tasks, because the follow-up decides what happens to a missed step. */
export const selectCarryOverTasks = createSelector(
  [
    (state: RootState, today: string) =>
      selectRecordsInRange(
        state,
        'tasks',
        addDays(today, -CARRY_OVER_DAY_COUNT),
        addDays(today, -1),
      ),
    selectCarryOverAnsweredOn,
  ],
  (tasks, answeredOn): Task[] =>
    tasks
      .filter((task) => !task.done && task.source === 'user')
      .filter((task) => answeredOn === null || task.day >= answeredOn),
);

/** Returns the latest sleep that the user recorded today or yesterday, or null. */
export function selectRecentSleepHours(state: RootState, today: string): number | null {
  const yesterday = addDays(today, -1);
  const checkIns = selectRecordsInRange(state, 'checkIns', yesterday, today);
  const diaryReadings = selectRecordsInRange(state, 'diaryEntries', yesterday, today)
    .filter((entry) => entry.status === 'confirmed')
    .map(({ date, createdAt, sleepHours }) => ({ date, at: createdAt, sleepHours }));

  const readings = [...checkIns, ...diaryReadings].sort(
    (left, right) => compareStrings(left.date, right.date) || compareStrings(left.at, right.at),
  );
  return readings.at(-1)?.sleepHours ?? null;
}
