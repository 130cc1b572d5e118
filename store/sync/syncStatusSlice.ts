import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface PullProgress {
  documentCount: number;
  /** An estimate from 0 to 1. */
  completedRatio: number;
}

interface SyncStatusState {
  isRunning: boolean;
  hasLastRunFailed: boolean;
  lastSyncedAt: string | null;
  firstPullProgress: PullProgress;
}

const initialState: SyncStatusState = {
  isRunning: false,
  hasLastRunFailed: false,
  lastSyncedAt: null,
  firstPullProgress: { documentCount: 0, completedRatio: 0 },
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isRunning = true;
    },
    firstPullProgressed(state, action: PayloadAction<PullProgress>) {
      state.firstPullProgress = action.payload;
    },
    syncSucceeded(state, action: PayloadAction<{ completedAt: string }>) {
      state.isRunning = false;
      state.hasLastRunFailed = false;
      state.lastSyncedAt = action.payload.completedAt;
    },
    syncFailed(state) {
      state.isRunning = false;
      state.hasLastRunFailed = true;
    },
  },
});

export const { syncStarted, firstPullProgressed, syncSucceeded, syncFailed } =
  syncStatusSlice.actions;
