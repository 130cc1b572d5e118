import {
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';

import { registerListeners } from './listeners';
import type { LoadStatus } from './persistence/storageStatusSlice';
import type { StoreServices } from './storeServices';
import { registerSyncListeners } from './sync/syncListeners';
import type { AppDispatch, RootState } from './types';

export type ReduxStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** A Redux store, and the means to control its lifetime. */
export interface AppStore {
  store: ReduxStore;
  /** Reads the stored state. Never rejects. After a failure, call it again to retry. */
  load(): Promise<LoadStatus>;
  /** Writes the current state now. Resolves to false if a write failed. */
  flushWrites(): Promise<boolean>;
  /** Stops sync, timers and listeners, then flushes. Nothing is written once it has resolved. */
  dispose(): Promise<void>;
}

export function configureAppStore(
  reducer: Reducer<RootState>,
  extra: StoreServices,
): { store: ReduxStore; clearListeners: () => void } {
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, StoreServices>({
    extra,
  });
  registerListeners(listenerMiddleware.startListening);
  registerSyncListeners(listenerMiddleware.startListening);

  const store = configureStore({
    reducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
  return { store, clearListeners: listenerMiddleware.clearListeners };
}
