import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CollectionName } from '@/domain/records/collections';

import type { RecordReference } from './outboxSlice';

const initialState: Partial<Record<CollectionName, string[]>> = {};

/** The ids whose deletion can still be undone. Not persisted, so termination restores them. */
export const hiddenRecordsSlice = createSlice({
  name: 'hiddenRecords',
  initialState,
  reducers: {
    hideRecord: {
      prepare: (collection: CollectionName, id: string) => ({ payload: { collection, id } }),
      reducer(state, { payload }: PayloadAction<RecordReference>) {
        state[payload.collection] = [...(state[payload.collection] ?? []), payload.id];
      },
    },
    unhideRecord: {
      prepare: (collection: CollectionName, id: string) => ({ payload: { collection, id } }),
      reducer(state, { payload }: PayloadAction<RecordReference>) {
        state[payload.collection] = state[payload.collection]?.filter((id) => id !== payload.id);
      },
    },
  },
});

export const { hideRecord, unhideRecord } = hiddenRecordsSlice.actions;
