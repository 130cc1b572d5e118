import type { ReminderKind } from '@/domain/reminders/reminderPreferences';
import type { PermissionState } from '@/services/permissionState';

/** Every field can reach the lock screen or the system's logs, so none holds user content. */
export interface LocalNotification {
  id: string;
  kind: ReminderKind;
  title: string;
  body: string;
  /** ISO instant. */
  triggerAt: string;
}

export interface NotificationService {
  /** Never prompts and never rejects. */
  getPermission(): Promise<PermissionState>;
  /** Never rejects. */
  requestPermission(): Promise<PermissionState>;
  /**
   * Makes `notifications` the only pending ones. Calls apply in order. When the system refuses
   * one notification, the others are scheduled and the promise rejects.
   */
  replaceSchedule(notifications: LocalNotification[]): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  cancelAll(): Promise<void>;
  /** Also reports, once, a tap that preceded the subscription. Returns the unsubscribe function. */
  subscribeToTaps(listener: (kind: ReminderKind) => void): () => void;
}
