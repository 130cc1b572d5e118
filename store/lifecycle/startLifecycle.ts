import type { AppThunk } from '@/store/types';

import {
  appBackgrounded,
  appForegrounded,
  connectivityChanged,
  launchCompleted,
  sessionStarted,
} from './lifecycleActions';
import { selectIsOnline } from './lifecycleSlice';

/** Starts the session and forwards device events to the store. Returns the unsubscribe function. */
export function startLifecycle(uid: string | null): AppThunk<() => void> {
  return (dispatch, getState, { appState, network }) => {
    const unsubscribeFromNetwork = network.subscribe((isOnline) => {
      if (isOnline !== selectIsOnline(getState())) dispatch(connectivityChanged({ isOnline }));
    });
    const unsubscribeFromAppState = appState.subscribe((status) => {
      if (status === 'active') dispatch(appForegrounded());
      if (status === 'background') dispatch(appBackgrounded());
    });
    dispatch(sessionStarted({ uid }));
    const cancelLaunchCompletion = appState.runWhenIdle(() => dispatch(launchCompleted()));

    return () => {
      cancelLaunchCompletion();
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
    };
  };
}
