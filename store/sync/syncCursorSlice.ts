import { createSlice } from '@reduxjs/toolkit';

import type { RevisionByCollection } from '@/services/remote/remoteRecordService';
import { areValuesEqual } from '@/store/records/recordFields';

import { batchCommitted, pullCompleted } from './syncActions';

export interface SyncCursor {
  /** The account revision that the local records include. Null until the first pull completes. */
  revision: number | null;
  /**
   * Collections that are complete only up to an earlier revision, because a stored value was
   * corrupt or a pulled document failed its schema. Each launch pulls them again from there.
   */
  gapRevisionByCollection: RevisionByCollection;
}

const initialState: SyncCursor = { revision: null, gapRevisionByCollection: {} };

export const syncCursorSlice = createSlice({
  name: 'syncCursor',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(pullCompleted, (state, { payload }) => {
        state.revision = payload.revision;
        // An unchanged cursor keeps its reference, so an idle pull causes no storage write.
        if (!areValuesEqual(state.gapRevisionByCollection, payload.gapRevisionByCollection)) {
          state.gapRevisionByCollection = payload.gapRevisionByCollection;
        }
      })
      .addCase(batchCommitted, (state, { payload }) => {
        // The rules accept only the next revision, so no other device's write lies in between.
        state.revision = payload.revision;
      });
  },
});
