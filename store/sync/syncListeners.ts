import { isAnyOf } from '@reduxjs/toolkit';

import {
  appBackgrounded,
  appForegrounded,
  connectivityChanged,
  launchCompleted,
} from '@/store/lifecycle/lifecycleActions';
import { flushStorage } from '@/store/persistence/persistenceThunks';
import { recordsEdited } from '@/store/records/recordChanges';
import type { AppStartListening, AppThunk } from '@/store/types';

import { selectUnsyncedCount } from './syncSelectors';
import { syncRecords } from './syncThunks';

/** Edits within this interval of each other share one sync run. */
export const SYNC_DEBOUNCE_MS = 1_000;

function syncPendingChanges(): AppThunk {
  return (dispatch, getState) => {
    if (selectUnsyncedCount(getState()) > 0) void dispatch(syncRecords());
  };
}

export function registerSyncListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(launchCompleted, appForegrounded, connectivityChanged),
    effect: (_action, { dispatch }) => void dispatch(syncRecords()),
  });

  startListening({
    actionCreator: recordsEdited,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(SYNC_DEBOUNCE_MS);
      dispatch(syncPendingChanges());
    },
  });

  // Timers stop in the background, and the process can be terminated without notice.
  startListening({
    actionCreator: appBackgrounded,
    effect: async (_action, { dispatch }) => {
      dispatch(syncPendingChanges());
      // Yields first, so that the flush includes drafts saved by other background handlers.
      await Promise.resolve();
      await dispatch(flushStorage());
    },
  });
}
