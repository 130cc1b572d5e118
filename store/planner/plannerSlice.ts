import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PlannerState {
  /** Exclusions are stored, so that a calendar added to the device later is included. */
  hiddenCalendarIds: string[];
  isCalendarPromptDismissed: boolean;
  /** Tasks before this day are no longer offered for carry-over. */
  carryOverAnsweredOn: string | null;
}

const initialState: PlannerState = {
  hiddenCalendarIds: [],
  isCalendarPromptDismissed: false,
  carryOverAnsweredOn: null,
};

export const plannerSlice = createSlice({
  name: 'planner',
  initialState,
  reducers: {
    setCalendarVisibility(
      state,
      action: PayloadAction<{ calendarId: string; isVisible: boolean }>,
    ) {
      const { calendarId, isVisible } = action.payload;
      const otherIds = state.hiddenCalendarIds.filter((id) => id !== calendarId);
      state.hiddenCalendarIds = isVisible ? otherIds : [...otherIds, calendarId];
    },
    dismissCalendarPrompt(state) {
      state.isCalendarPromptDismissed = true;
    },
    carryOverAnswered(state, action: PayloadAction<{ today: string }>) {
      state.carryOverAnsweredOn = action.payload.today;
    },
  },
  selectors: {
    selectHiddenCalendarIds: (state) => state.hiddenCalendarIds,
    selectIsCalendarPromptDismissed: (state) => state.isCalendarPromptDismissed,
    selectCarryOverAnsweredOn: (state) => state.carryOverAnsweredOn,
  },
});

export const { setCalendarVisibility, dismissCalendarPrompt, carryOverAnswered } =
  plannerSlice.actions;
export const {
  selectHiddenCalendarIds,
  selectIsCalendarPromptDismissed,
  selectCarryOverAnsweredOn,
} = plannerSlice.selectors;
