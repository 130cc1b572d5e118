import { Platform } from 'react-native';

import { mockNativeModules } from '@/tests/support/mockNativeModules';

// Stand-ins for the native modules, so that expo-notifications' own JavaScript runs.

const emitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

export const pendingRequests = new Map<
  string,
  { identifier: string; content: object; trigger: object }
>();

export const nativeScheduler = {
  getAllScheduledNotificationsAsync: async () => [...pendingRequests.values()],
  scheduleNotificationAsync: jest.fn(
    async (identifier: string, content: object, trigger: object) => {
      pendingRequests.set(identifier, { identifier, content, trigger });
      return identifier;
    },
  ),
  cancelScheduledNotificationAsync: async (identifier: string) =>
    pendingRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => pendingRequests.clear(),
};
export const nativePermissions = {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
};
export const nativeChannels = { setNotificationChannelAsync: jest.fn() };
export const nativePresenter = { dismissAllNotificationsAsync: jest.fn() };
export const nativeHandler = { ...emitterMethods, handleNotificationAsync: jest.fn() };
export const nativeEmitter = {
  ...emitterMethods,
  lastResponse: null as object | null,
  getLastNotificationResponse(): object | null {
    return this.lastResponse;
  },
  clearLastNotificationResponse(): void {
    this.lastResponse = null;
  },
};

mockNativeModules({
  ExpoNotificationScheduler: nativeScheduler,
  ExpoNotificationPermissionsModule: nativePermissions,
  ExpoNotificationChannelManager: nativeChannels,
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPresenter: nativePresenter,
  ExpoNotificationsHandlerModule: nativeHandler,
  ExpoNotificationsEmitter: nativeEmitter,
});

/** Android returns the payload as a JSON string, and iOS as an object. */
export function buildNativeResponse(data: object) {
  const content = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { date: 0, request: { identifier: 'followUp-2027-03-12', content } },
  };
}
