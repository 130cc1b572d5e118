import { createExpoAppLockService } from './appLock/expoAppLockService';
import { createNativeAppStateService } from './appState/nativeAppStateService';
import { createExpoCalendarService } from './calendar/expoCalendarService';
import { createSystemClockService } from './clock/systemClockService';
import { createExpoHapticsService } from './haptics/expoHapticsService';
import { createExpoIdService } from './ids/expoIdService';
import { createNativeLinkService } from './links/nativeLinkService';
import { createNetInfoNetworkService } from './network/netInfoNetworkService';
import { createExpoNotificationService } from './notifications/expoNotificationService';
import { createNativePickerService } from './pickers/nativePickerService';
import type { DeviceServices } from './services';
import { createExpoSharingService } from './sharing/expoSharingService';
import { createExpoSpeechService } from './speech/expoSpeechService';
import { createAsyncStorageService } from './storage/asyncStorageService';

export function createDeviceServices(): DeviceServices {
  return {
    appLock: createExpoAppLockService(),
    appState: createNativeAppStateService(),
    calendar: createExpoCalendarService(),
    clock: createSystemClockService(),
    haptics: createExpoHapticsService(),
    ids: createExpoIdService(),
    links: createNativeLinkService(),
    network: createNetInfoNetworkService(),
    notifications: createExpoNotificationService(),
    pickers: createNativePickerService(),
    sharing: createExpoSharingService(),
    speech: createExpoSpeechService(),
    storage: createAsyncStorageService(),
  };
}
