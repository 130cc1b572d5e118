import { createNativeAppStateService } from '@/services/appState/nativeAppStateService';
import { createSystemClockService } from '@/services/clock/systemClockService';
import { createNativeLinkService } from '@/services/links/nativeLinkService';
import { createNetInfoNetworkService } from '@/services/network/netInfoNetworkService';
import type { DeviceServices } from '@/services/services';
import { createAsyncStorageService } from '@/services/storage/asyncStorageService';

import { createFakeAppLockService } from './fakes/fakeAppLockService';
import { createFakeCalendarService } from './fakes/fakeCalendarService';
import { createFakeIdService } from './fakes/fakeIdService';
import { createFakeNotificationService } from './fakes/fakeNotificationService';
import { createFakePickerService } from './fakes/fakePickerService';
import { createFakeSharingService } from './fakes/fakeSharingService';
import { createFakeSpeechService, SAMPLE_TRANSCRIPT } from './fakes/fakeSpeechService';

function downloadFile(fileName: string, content: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  // A PDF arrives as its HTML source, because only a phone prints it.
  link.download = fileName.replace(/\.pdf$/, '.html');
  link.click();
}

/** The real services that run in a browser, and stand-ins for the rest. */
export function createBrowserServices(): DeviceServices {
  return {
    appLock: createFakeAppLockService(),
    appState: createNativeAppStateService(),
    calendar: createFakeCalendarService({ permission: 'granted', hasSampleEvents: true }),
    clock: createSystemClockService(),
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    ids: createFakeIdService(),
    links: createNativeLinkService(),
    network: createNetInfoNetworkService(),
    notifications: createFakeNotificationService(),
    pickers: createFakePickerService(),
    sharing: createFakeSharingService(downloadFile),
    speech: createFakeSpeechService(SAMPLE_TRANSCRIPT),
    storage: createAsyncStorageService(),
  };
}
