import { createSelector } from '@reduxjs/toolkit';

import { buildNoteCards } from '@/domain/tools/notes';
import { selectRecords } from '@/store/records/recordSelectors';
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
