import { createAction } from '@reduxjs/toolkit';

/** Dispatched once per store, after its local data has loaded. `uid` is null in the demo. */
export const sessionStarted = createAction<{ uid: string | null }>('lifecycle/sessionStarted');
export const appForegrounded = createAction('lifecycle/appForegrounded');
export const appBackgrounded = createAction('lifecycle/appBackgrounded');
export const connectivityChanged = createAction<{ isOnline: boolean }>(
  'lifecycle/connectivityChanged',
);
