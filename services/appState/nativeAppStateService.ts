import { AppState } from 'react-native';

import type { AppStateService } from './appStateService';

export function createNativeAppStateService(): AppStateService {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(status === 'active' || status === 'background' ? status : 'inactive'),
      );
      return () => subscription.remove();
    },
  };
}
