import { createSelector } from '@reduxjs/toolkit';

import { compareStrings } from '@/domain/text/compareStrings';
import type { ConcernItem } from '@/domain/tools/schemas';
import { selectRecordsIncludingHidden, selectRecordsOnDay } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

/** `month` is `YYYY-MM`. Items are in the order in which they were added. */
export function selectConcernItems(state: RootState, month: string): ConcernItem[] {
  return selectRecordsOnDay(state, 'concernItems', `${month}-01`);
}

/** The months that have items, and always `currentMonth`. Oldest first. */
export const selectSheetMonths = createSelector(
  [
    (state: RootState) => selectRecordsIncludingHidden(state, 'concernItems'),
    (_state: RootState, currentMonth: string) => currentMonth,
  ],
  (items, currentMonth): string[] =>
    [...new Set([...items.map(({ month }) => month), currentMonth])].sort(compareStrings),
);
