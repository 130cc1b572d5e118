import { AppState } from 'react-native';

import type { AppStateService } from './appStateService';

const IDLE_TIMEOUT_MS = 500;

export function createNativeAppStateService(): AppStateService {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(status === 'active' || status === 'background' ? status : 'inactive'),
      );
      return () => subscription.remove();
    },
    runWhenIdle(callback) {
      const handle = requestIdleCallback(callback, { timeout: IDLE_TIMEOUT_MS });
      return () => cancelIdleCallback(handle);
    },
  };
}
