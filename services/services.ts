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

/** Everything that the app needs from the device and the back end. An entry point builds it. */
export interface Services {
  account: AccountService;
  ai: AiService;
  appLock: AppLockService;
  appState: AppStateService;
  auth: AuthService;
  billing: BillingService;
  calendar: CalendarService;
  clock: ClockService;
  config: AppConfig;
  haptics: HapticsService;
  ids: IdService;
  links: LinkService;
  network: NetworkService;
  notifications: NotificationService;
  pickers: PickerService;
  remote: RemoteRecordService;
  sharing: SharingService;
  speech: SpeechService;
  storage: StorageService;
}
