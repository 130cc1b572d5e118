import type { UnknownAction } from '@reduxjs/toolkit';

import { storageStatusSlice } from '@/store/persistence/storageStatusSlice';
import { syncCursorSlice } from '@/store/sync/syncCursorSlice';
import { syncStatusSlice } from '@/store/sync/syncStatusSlice';

import { hiddenRecordsSlice } from './hiddenRecordsSlice';
import { outboxSlice } from './outboxSlice';
import { applyChanges, buildRecordsState } from './partitions';
import { isRecordChangeAction } from './recordChanges';
import type { RecordsState } from './recordTypes';

// A plain reducer, because Immer would traverse and freeze the whole history at the first edit.
function reduceRecords(
  state: RecordsState = buildRecordsState(),
  action: UnknownAction,
): RecordsState {
  return isRecordChangeAction(action) ? applyChanges(state, action.payload.changes) : state;
}

export const recordReducers = {
  records: reduceRecords,
  outbox: outboxSlice.reducer,
  hiddenRecords: hiddenRecordsSlice.reducer,
  syncCursor: syncCursorSlice.reducer,
  syncStatus: syncStatusSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
};
