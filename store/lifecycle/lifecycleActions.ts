import { createAction } from '@reduxjs/toolkit';

/** Dispatched once per store, after its local data has loaded. `uid` is null in the demo. */
export const sessionStarted = createAction<{ uid: string | null }>('lifecycle/sessionStarted');
/** Follows `sessionStarted` after the first render. Starts the work that this render does not need. */
export const launchCompleted = createAction('lifecycle/launchCompleted');
export const appForegrounded = createAction('lifecycle/appForegrounded');
export const appBackgrounded = createAction('lifecycle/appBackgrounded');
export const connectivityChanged = createAction<{ isOnline: boolean }>(
  'lifecycle/connectivityChanged',
);
