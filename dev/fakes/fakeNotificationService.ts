import type { ReminderKind } from '@/domain/reminders/reminderPreferences';
import type {
  LocalNotification,
  NotificationService,
} from '@/services/notifications/notificationService';
import type { PermissionState } from '@/services/permissionState';

export interface FakeNotificationService extends NotificationService {
  setPermission(permission: PermissionState): void;
  /** Sets the user's answer to the system prompt. The default is `granted`. */
  setPromptResult(permission: PermissionState): void;
  getScheduledNotifications(): LocalNotification[];
  /** Without a subscriber, the tap is kept for the next one, as on a cold start. */
  tapNotification(kind: ReminderKind): void;
}

export function createFakeNotificationService(
  options: { permission?: PermissionState } = {},
): FakeNotificationService {
  let permission = options.permission ?? 'requestable';
  let promptResult: PermissionState = 'granted';
  let scheduledNotifications: LocalNotification[] = [];
  let tapListener: ((kind: ReminderKind) => void) | null = null;
  let unhandledTapKind: ReminderKind | null = null;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'requestable') permission = promptResult;
      return permission;
    },
    async replaceSchedule(notifications) {
      scheduledNotifications = notifications;
    },
    async cancelAll() {
      scheduledNotifications = [];
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (unhandledTapKind) listener(unhandledTapKind);
      unhandledTapKind = null;
      return () => {
        tapListener = null;
      };
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
    getScheduledNotifications: () => scheduledNotifications,
    tapNotification(kind) {
      if (tapListener) tapListener(kind);
      else unhandledTapKind = kind;
    },
  };
}
