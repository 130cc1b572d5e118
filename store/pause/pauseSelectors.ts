import { findActivePause, findPauseAwaitingReturn } from '@/domain/pause/pauseRules';
import type { Pause } from '@/domain/pause/schemas';
import { selectRecords } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

export function selectActivePause(state: RootState, today: string): Pause | null {
  return findActivePause(selectRecords(state, 'pauses'), today);
}

export function selectPauseAwaitingReturn(state: RootState, today: string): Pause | null {
  return findPauseAwaitingReturn(selectRecords(state, 'pauses'), today);
}
