import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkService } from './networkService';

export function createNetInfoNetworkService(): NetworkService {
  // By default NetInfo polls a Google endpoint. The app contacts its own back end only.
  configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not block a sync attempt.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
