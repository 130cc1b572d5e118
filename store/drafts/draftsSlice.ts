import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Unsent text by draft key. */
const initialState: Record<string, string> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setDraft(state, { payload }: PayloadAction<{ key: string; text: string }>) {
      if (payload.text === '') delete state[payload.key];
      else state[payload.key] = payload.text;
    },
  },
  selectors: {
    selectDraft: (state, key: string) => state[key] ?? '',
  },
});

export const { setDraft } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
