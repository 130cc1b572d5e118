import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DiaryDraft } from '@/domain/diary/diaryDraft';

interface DiaryState {
  /** The unsubmitted diary. It stays on this device. */
  draft: DiaryDraft | null;
}

const initialState: DiaryState = { draft: null };

export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    setDiaryDraft(state, { payload }: PayloadAction<DiaryDraft>) {
      state.draft = payload;
    },
    discardDiaryDraft(state) {
      state.draft = null;
    },
  },
});

export const { setDiaryDraft, discardDiaryDraft } = diarySlice.actions;
