import type { AppThunk } from '@/store/types';

/** Writes the current state to storage now. Resolves to false if a write failed; never rejects. */
export function flushStorage(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { flushWrites }) => flushWrites();
}
