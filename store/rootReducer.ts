import { combineReducers } from '@reduxjs/toolkit';

import { accountSlice } from './account/accountSlice';
import { aiSlice } from './ai/aiSlice';
import { requestLogSlice } from './ai/requestLogSlice';
import { billingSlice } from './billing/billingSlice';
import { burnoutSlice } from './burnout/burnoutSlice';
import { diarySlice } from './diary/diarySlice';
import { draftsSlice } from './drafts/draftsSlice';
import { lifecycleSlice } from './lifecycle/lifecycleSlice';
import { calendarSlice } from './planner/calendarSlice';
import { plannerSlice } from './planner/plannerSlice';
import { privacySlice } from './privacy/privacySlice';
import { recordReducers } from './records/recordReducers';
import { remindersSlice } from './reminders/remindersSlice';

/** State that is persisted on this device and never synced. */
const deviceReducers = {
  account: accountSlice.reducer,
  ai: aiSlice.reducer,
  billing: billingSlice.reducer,
  burnout: burnoutSlice.reducer,
  diary: diarySlice.reducer,
  drafts: draftsSlice.reducer,
  planner: plannerSlice.reducer,
  privacy: privacySlice.reducer,
  reminders: remindersSlice.reducer,
};

export const DEVICE_SLICE_NAMES = Object.keys(deviceReducers) as (keyof typeof deviceReducers)[];

export const rootReducer = combineReducers({
  ...recordReducers,
  ...deviceReducers,
  calendar: calendarSlice.reducer,
  lifecycle: lifecycleSlice.reducer,
  requestLog: requestLogSlice.reducer,
});
