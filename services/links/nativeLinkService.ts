import { Linking } from 'react-native';

import type { LinkService } from './linkService';

export function createNativeLinkService(): LinkService {
  return {
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
