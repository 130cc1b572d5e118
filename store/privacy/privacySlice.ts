import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PrivacyState {
  isAppLockEnabled: boolean;
}

const initialState: PrivacyState = { isAppLockEnabled: false };

export const privacySlice = createSlice({
  name: 'privacy',
  initialState,
  reducers: {
    appLockChanged(state, action: PayloadAction<{ isEnabled: boolean }>) {
      state.isAppLockEnabled = action.payload.isEnabled;
    },
  },
  selectors: {
    selectIsAppLockEnabled: (state) => state.isAppLockEnabled,
  },
});

export const { appLockChanged } = privacySlice.actions;
export const { selectIsAppLockEnabled } = privacySlice.selectors;
