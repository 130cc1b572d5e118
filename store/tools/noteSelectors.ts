import { createSelector } from '@reduxjs/toolkit';

import { buildNoteCards } from '@/domain/tools/notes';
import { selectRecords, selectRecordsInRange } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

/** Newest first. */
export const selectNoteCards = createSelector(
  [
    (state: RootState) => selectRecords(state, 'wins'),
    (state: RootState) => selectRecords(state, 'diaryEntries'),
    (state: RootState) => selectRecords(state, 'coachSteps'),
  ],
  buildNoteCards,
);

/** Newest first. */
export const selectNoteCardsInRange = createSelector(
  [
    (state: RootState, firstDay: string, lastDay: string) =>
      selectRecordsInRange(state, 'wins', firstDay, lastDay),
    (state: RootState, firstDay: string, lastDay: string) =>
      selectRecordsInRange(state, 'diaryEntries', firstDay, lastDay),
    (state: RootState, firstDay: string, lastDay: string) =>
      selectRecordsInRange(state, 'coachSteps', firstDay, lastDay),
  ],
  buildNoteCards,
);
