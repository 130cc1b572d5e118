import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppLockService } from './appLockService';

const MAX_BLUR_INTENSITY = 1;

export function createExpoAppLockService(): AppLockService {
  return {
    async authenticateUser(promptMessage) {
      try {
        if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
        const { success } = await authenticateAsync({ promptMessage });
        return success ? 'authenticated' : 'rejected';
      } catch {
        // A native failure must leave the app locked. The user can open the prompt again.
        return 'rejected';
      }
    },

    // The system can take its snapshot before JavaScript has rendered a cover. The iOS blur misses
    // presented modals, which AppLockGate covers.
    setPreviewHidden(isHidden) {
      if (Platform.OS === 'ios') {
        return isHidden
          ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : disableAppSwitcherProtectionAsync();
      }
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    },
  };
}
