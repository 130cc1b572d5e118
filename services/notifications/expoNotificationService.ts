import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { reminderKindSchema } from '@/domain/reminders/reminderPreferences';
import { getText } from '@/i18n/getText';
import { resolvePermissionState } from '@/services/permissionState';

import type { LocalNotification, NotificationService } from './notificationService';

/** Android fixes a channel's importance at creation, so changing it takes a new id. */
const CHANNEL_ID = 'reminders-v1';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: getText('reminders.title'),
    importance: AndroidImportance.DEFAULT,
  });
}

async function requestSystemPermission(): Promise<NotificationPermissionsStatus> {
  // Android 13 shows its prompt only after a channel exists.
  await createChannel();
  return requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

function scheduleNotification({
  id,
  kind,
  title,
  body,
  triggerAt,
}: LocalNotification): Promise<string> {
  return scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { kind }, sound: true },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: new Date(triggerAt),
      channelId: CHANNEL_ID,
    },
  });
}

async function replaceSchedule(notifications: LocalNotification[]): Promise<void> {
  const expectedIds = new Set(notifications.map(({ id }) => id));
  const pendingRequests = await getAllScheduledNotificationsAsync();
  const obsoleteIds = pendingRequests
    .map(({ identifier }) => identifier)
    .filter((id) => !expectedIds.has(id));
  await Promise.all(obsoleteIds.map((id) => cancelScheduledNotificationAsync(id)));
  if (notifications.length === 0) return;

  // A pending id is scheduled again, which replaces it. Its instant changes with the time zone,
  // and Android still lists a request after a force stop has removed its alarm.
  await createChannel();
  const results = await Promise.allSettled(notifications.map(scheduleNotification));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

async function cancelAll(): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
}

export function createExpoNotificationService(): NotificationService {
  // Without a handler, nothing shows while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  let lastOperation = Promise.resolve();
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    // The previous operation's caller handles its rejection.
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    getPermission: () => resolvePermissionState(getPermissionsAsync),
    requestPermission: () => resolvePermissionState(requestSystemPermission),
    replaceSchedule: (notifications) => enqueueOperation(() => replaceSchedule(notifications)),
    cancelAll: () => enqueueOperation(cancelAll),

    subscribeToTaps(listener) {
      function handleResponse(response: NotificationResponse): void {
        clearLastNotificationResponse();
        const kind = reminderKindSchema.safeParse(response.notification.request.content.data?.kind);
        if (kind.success) listener(kind.data);
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
