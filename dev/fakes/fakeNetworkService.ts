import type { NetworkService } from '@/services/network/networkService';

import { createEmitter } from './createEmitter';

export interface FakeNetworkService extends NetworkService {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkService(): FakeNetworkService {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = true;

  return {
    isOnline: () => isCurrentlyOnline,
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      changes.emit(isOnline);
    },
    subscribe(listener) {
      listener(isCurrentlyOnline);
      return changes.subscribe(listener);
    },
  };
}
