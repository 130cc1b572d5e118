import { setMaxListeners } from 'node:events';

import { DEV_APP_CONFIG } from '@/dev/devAppConfig';
import { createFakeAccountService } from '@/dev/fakes/fakeAccountService';
import { createFakeAiService } from '@/dev/fakes/fakeAiService';
import { createFakeAppLockService } from '@/dev/fakes/fakeAppLockService';
import { createFakeAppStateService } from '@/dev/fakes/fakeAppStateService';
import { createFakeAuthService } from '@/dev/fakes/fakeAuthService';
import {
  createFakeBillingService,
  createMemorySubscriptionStore,
  type SubscriptionState,
} from '@/dev/fakes/fakeBillingService';
import { createFakeCalendarService } from '@/dev/fakes/fakeCalendarService';
import { createFakeClockService } from '@/dev/fakes/fakeClockService';
import { createFakeIdService } from '@/dev/fakes/fakeIdService';
import { createFakeNetworkService } from '@/dev/fakes/fakeNetworkService';
import { createFakeNotificationService } from '@/dev/fakes/fakeNotificationService';
import { createFakeRemoteRecordService } from '@/dev/fakes/fakeRemoteRecordService';
import { createFakeSharingService } from '@/dev/fakes/fakeSharingService';
import { createFakeSpeechService } from '@/dev/fakes/fakeSpeechService';
import { createFakeStorageService } from '@/dev/fakes/fakeStorageService';
import { COLLECTION_NAMES } from '@/domain/records/collections';
import type { PickerService } from '@/services/pickers/pickerService';
import type { RecordsByCollection } from '@/store/records/recordTypes';

import { buildLawyerProfile } from './builders/profile';
import { TEST_NOW, TEST_TIME_ZONE, TEST_UID } from './testDefaults';

// A pull holds one abort listener per collection that it downloads. Node warns above 10 by default.
setMaxListeners(COLLECTION_NAMES.length);

export interface TestOptions {
  /** The account's records on the server. `profiles` defaults to one lawyer profile. */
  records?: RecordsByCollection;
  now?: string;
  timeZone?: string;
  subscription?: SubscriptionState;
  isSignedIn?: boolean;
}

export type TestServices = ReturnType<typeof createTestServices>;

export function addDefaultProfile(records: RecordsByCollection = {}): RecordsByCollection {
  return { profiles: [buildLawyerProfile()], ...records };
}

/** One phone and one back end, both in memory. */
export function createFakeServices({
  records,
  now = TEST_NOW,
  timeZone = TEST_TIME_ZONE,
  subscription = 'active',
  isSignedIn = true,
}: TestOptions = {}) {
  const clock = createFakeClockService(now, timeZone);
  const remoteRecords = createFakeRemoteRecordService();
  remoteRecords.seedRecords(TEST_UID, addDefaultProfile(records));
  const pickers: PickerService = { presentation: 'inline', Picker: () => null };

  return {
    account: createFakeAccountService(),
    ai: createFakeAiService(),
    appLock: createFakeAppLockService(),
    appState: createFakeAppStateService(),
    auth: createFakeAuthService(isSignedIn ? TEST_UID : null),
    billing: createFakeBillingService(createMemorySubscriptionStore(clock, subscription)),
    calendar: createFakeCalendarService(),
    clock,
    config: DEV_APP_CONFIG,
    haptics: { playSelection: () => {}, playSuccess: () => {} },
    ids: createFakeIdService(),
    links: { openUrl: async () => {}, openSystemSettings: async () => {} },
    network: createFakeNetworkService(),
    notifications: createFakeNotificationService(),
    pickers,
    remoteRecords,
    sharing: createFakeSharingService(),
    speech: createFakeSpeechService(),
    storage: createFakeStorageService(),
  };
}

/** `createFakeServices`, with spies on the services that keep no state. */
export function createTestServices(options: TestOptions = {}) {
  return {
    ...createFakeServices(options),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    links: {
      openUrl: jest.fn(async (_url: string) => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
  };
}
