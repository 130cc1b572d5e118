import { createSlice } from '@reduxjs/toolkit';

import { connectivityChanged, sessionStarted } from './lifecycleActions';

interface LifecycleState {
  uid: string | null;
  isOnline: boolean;
}

const initialState: LifecycleState = { uid: null, isOnline: true };

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, action) => {
        state.uid = action.payload.uid;
      })
      .addCase(connectivityChanged, (state, action) => {
        state.isOnline = action.payload.isOnline;
      }),
  selectors: {
    selectIsOnline: (state) => state.isOnline,
  },
});

export const { selectIsOnline } = lifecycleSlice.selectors;
