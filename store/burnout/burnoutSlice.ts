import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WarningDismissals, WarningKind } from '@/domain/burnout/warnings';

interface BurnoutState {
  warningDismissals: WarningDismissals;
}

const initialState: BurnoutState = { warningDismissals: {} };

export const burnoutSlice = createSlice({
  name: 'burnout',
  initialState,
  reducers: {
    dismissWarning(state, { payload }: PayloadAction<{ kind: WarningKind; today: string }>) {
      state.warningDismissals[payload.kind] = payload.today;
    },
  },
});

export const { dismissWarning } = burnoutSlice.actions;
