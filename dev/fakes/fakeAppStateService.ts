import type { AppStateService, AppStatus } from '@/services/appState/appStateService';

import { createEmitter } from './createEmitter';

export interface FakeAppStateService extends AppStateService {
  setStatus(status: AppStatus): void;
}

export function createFakeAppStateService(): FakeAppStateService {
  const changes = createEmitter<AppStatus>();
  return {
    setStatus: changes.emit,
    subscribe: changes.subscribe,
    runWhenIdle(callback) {
      callback();
      return () => undefined;
    },
  };
}
