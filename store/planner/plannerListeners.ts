import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, launchCompleted } from '@/store/lifecycle/lifecycleActions';
import type { AppStartListening } from '@/store/types';

import { refreshCalendar } from './calendarThunks';
import { setCalendarVisibility } from './plannerSlice';

export function registerPlannerListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(launchCompleted, appForegrounded, setCalendarVisibility),
    effect: (_action, { dispatch }) => dispatch(refreshCalendar()),
  });
}
