import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `newer_version`: a later release of the app wrote the stored state. */
export type LoadStatus = 'loading' | 'loaded' | 'failed' | 'newer_version';

interface StorageStatusState {
  loadStatus: LoadStatus;
  hasWriteFailed: boolean;
}

const initialState: StorageStatusState = { loadStatus: 'loading', hasWriteFailed: false };

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    loadSettled(state, action: PayloadAction<LoadStatus>) {
      state.loadStatus = action.payload;
    },
    writeFailureChanged(state, action: PayloadAction<{ hasWriteFailed: boolean }>) {
      state.hasWriteFailed = action.payload.hasWriteFailed;
    },
  },
});

export const { loadSettled, writeFailureChanged } = storageStatusSlice.actions;
