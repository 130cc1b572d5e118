import { createSelector } from '@reduxjs/toolkit';

import { createEmptyDraft, type DiaryDraft } from '@/domain/diary/diaryDraft';
import { getDiaryWinId } from '@/domain/diary/diaryWins';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { addDays } from '@/domain/time/days';
import type { Win } from '@/domain/tools/schemas';
import { selectAiConsent } from '@/store/ai/aiSelectors';
import { selectIsSubscribed } from '@/store/billing/billingSelectors';
import { selectRecordsInRange, selectVisibleRecord } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

export type AnalysisAvailability = 'available' | 'lapsed' | 'declined';

/** How long an unconfirmed entry stays on Home. Notes lists it afterwards. */
const RECENT_DAY_COUNT = 60;

/** A draft without text does not keep its date, so the next diary starts on `today`. */
export const selectDiaryDraft = createSelector(
  [(state: RootState) => state.diary.draft, (_state: RootState, today: string) => today],
  (draft, today): DiaryDraft =>
    draft && (draft.date === today || draft.transcript.trim() !== '')
      ? draft
      : createEmptyDraft(today),
);

/** Newest first. Includes tomorrow, which an entry can be dated after travelling west. */
export const selectRecentDiaryEntries = createSelector(
  [
    (state: RootState, today: string) =>
      selectRecordsInRange(
        state,
        'diaryEntries',
        addDays(today, -RECENT_DAY_COUNT),
        addDays(today, 1),
      ),
  ],
  (entries): DiaryEntry[] => [...entries].reverse(),
);

/** The Win records that `entry` created, as they are now. Compare the result with `shallowEqual`. */
export function selectEntryWins(state: RootState, entry: DiaryEntry): Win[] {
  return entry.wins.flatMap(
    (_text, index) => selectVisibleRecord(state, 'wins', getDiaryWinId(entry.id, index)) ?? [],
  );
}

export function selectAnalysisAvailability(state: RootState, now: Date): AnalysisAvailability {
  if (!selectIsSubscribed(state, now)) return 'lapsed';
  return selectAiConsent(state) === 'declined' ? 'declined' : 'available';
}

export function selectTodayDiaryStatus(
  state: RootState,
  today: string,
): 'not_started' | 'draft' | 'recorded' {
  if (selectDiaryDraft(state, today).transcript.trim() !== '') return 'draft';
  const hasEntry = selectRecentDiaryEntries(state, today).some(({ date }) => date === today);
  return hasEntry ? 'recorded' : 'not_started';
}
