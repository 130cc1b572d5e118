import { createSelector } from '@reduxjs/toolkit';

import { listScoreInputs } from '@/domain/burnout/dayInputs';
import { type DatedScore, getLastWeekStart, listActiveWarnings } from '@/domain/burnout/warnings';
import { calculateWeeklyInsight, getBaselineStart } from '@/domain/burnout/weeklyInsight';
import { selectRecordsInRange } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

const selectTodayArgument = (_state: RootState, today: string): string => today;

/** Oldest first. Days without a score are absent. */
export const selectScoresInRange = createSelector(
  [
    (state: RootState, firstDay: string, lastDay: string) =>
      selectRecordsInRange(state, 'burnoutScores', firstDay, lastDay),
  ],
  (records): DatedScore[] =>
    records.flatMap(({ date, score }) => (score === null ? [] : [{ date, score }])),
);

export function selectDayScore(state: RootState, day: string): number | null {
  return selectScoresInRange(state, day, day)[0]?.score ?? null;
}

export function selectLastWeekScores(state: RootState, today: string): DatedScore[] {
  return selectScoresInRange(state, getLastWeekStart(today), today);
}

export const selectInputsInRange = createSelector(
  [
    (state: RootState, firstDay: string, lastDay: string) =>
      selectRecordsInRange(state, 'checkIns', firstDay, lastDay),
    (state: RootState, firstDay: string, lastDay: string) =>
      selectRecordsInRange(state, 'diaryEntries', firstDay, lastDay),
  ],
  listScoreInputs,
);

export const selectActiveWarnings = createSelector(
  [
    selectLastWeekScores,
    (state: RootState) => state.burnout.warningDismissals,
    selectTodayArgument,
  ],
  listActiveWarnings,
);

export const selectWeeklyInsight = createSelector(
  [
    (state: RootState, today: string) => selectInputsInRange(state, getBaselineStart(today), today),
    selectTodayArgument,
  ],
  calculateWeeklyInsight,
);
