import { createSlice } from '@reduxjs/toolkit';

interface AccountState {
  /** While set, launch resumes the deletion and any sign-out erases the local data. */
  isDeletionRequested: boolean;
}

const initialState: AccountState = { isDeletionRequested: false };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    deletionRequested(state) {
      state.isDeletionRequested = true;
    },
  },
  selectors: {
    selectIsDeletionRequested: (state) => state.isDeletionRequested,
  },
});

export const { deletionRequested } = accountSlice.actions;
export const { selectIsDeletionRequested } = accountSlice.selectors;
