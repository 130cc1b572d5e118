import type { AccountService } from './account/accountService';
import type { AiService } from './ai/aiService';
import type { AppLockService } from './appLock/appLockService';
import type { AppStateService } from './appState/appStateService';
import type { AuthService } from './auth/authService';
import type { BillingService } from './billing/billingService';
import type { CalendarService } from './calendar/calendarService';
import type { ClockService } from './clock/clockService';
import type { AppConfig } from './config/appConfig';
import type { HapticsService } from './haptics/hapticsService';
import type { IdService } from './ids/idService';
import type { LinkService } from './links/linkService';
import type { NetworkService } from './network/networkService';
import type { NotificationService } from './notifications/notificationService';
import type { PickerService } from './pickers/pickerService';
import type { RemoteRecordService } from './remote/remoteRecordService';
import type { SharingService } from './sharing/sharingService';
import type { SpeechService } from './speech/speechService';
import type { StorageService } from './storage/storageService';

export interface BackendServices {
  account: AccountService;
  ai: AiService;
  auth: AuthService;
  billing: BillingService;
  remoteRecords: RemoteRecordService;
}

export interface DeviceServices {
  appLock: AppLockService;
  appState: AppStateService;
  calendar: CalendarService;
  clock: ClockService;
  haptics: HapticsService;
  ids: IdService;
  links: LinkService;
  network: NetworkService;
  notifications: NotificationService;
  pickers: PickerService;
  sharing: SharingService;
  speech: SpeechService;
  storage: StorageService;
}

/** Everything that the app needs from outside. An entry point builds it. */
export interface Services extends BackendServices, DeviceServices {
  config: AppConfig;
}
