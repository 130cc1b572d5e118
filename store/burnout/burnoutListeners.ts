import { getRecordChanges, matchRecordChanges } from '@/store/records/recordChanges';
import type { AppStartListening } from '@/store/types';

import { recomputeDayScore } from './burnoutThunks';

// Scores are included because another device may have computed one from fewer inputs.
const SCORE_COLLECTIONS = ['checkIns', 'diaryEntries', 'burnoutScores'] as const;

export function registerBurnoutListeners(startListening: AppStartListening): void {
  startListening({
    matcher: matchRecordChanges(...SCORE_COLLECTIONS),
    effect: (action, { dispatch }) => {
      listChangedDays(action).forEach((day) => dispatch(recomputeDayScore(day)));
    },
  });
}

function listChangedDays(action: unknown): Set<string> {
  const changes = SCORE_COLLECTIONS.flatMap((collection) => getRecordChanges(action, collection));
  const records = changes.flatMap(({ before, after }) => [before, after]);
  return new Set(records.flatMap((record) => (record ? [record.date] : [])));
}
