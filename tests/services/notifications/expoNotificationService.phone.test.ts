// Imported first, because it installs the native modules that expo-notifications requires.
import {
  buildNativeResponse,
  nativeChannels,
  nativeEmitter,
  nativeHandler,
  nativePermissions,
  nativePresenter,
  nativeScheduler,
  pendingRequests,
} from './nativeNotificationModules';

import { DeviceEventEmitter, Platform } from 'react-native';

import { createExpoNotificationService } from '@/services/notifications/expoNotificationService';
import type { LocalNotification } from '@/services/notifications/notificationService';
import { flushPromises } from '@/tests/support/waitUntil';

const service = createExpoNotificationService();
const STEP: LocalNotification = {
  id: 'step-2027-03-11',
  kind: 'step',
  title: 'Title',
  body: 'Body',
  triggerAt: '2027-03-11T08:00:00.000Z',
};
const FOLLOW_UP: LocalNotification = { ...STEP, id: 'followUp-2027-03-12', kind: 'followUp' };

beforeEach(() => {
  jest.clearAllMocks();
  pendingRequests.clear();
  nativeEmitter.lastResponse = null;
});

describe('permission', () => {
  const responses = Platform.select({
    android: [
      [
        'before the first request on Android 13',
        'requestable',
        { status: 'denied', granted: false, canAskAgain: true },
      ],
      [
        'when switched off after a grant',
        'denied',
        { status: 'denied', granted: true, canAskAgain: true },
      ],
      [
        'when switched off on Android 12',
        'denied',
        { status: 'denied', granted: false, canAskAgain: false },
      ],
      ['after a grant', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
    ],
    default: [
      [
        'before the first request',
        'requestable',
        { status: 'undetermined', granted: false, canAskAgain: true },
      ],
      ['after a refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
      ['after a grant', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
    ],
  });

  it.each(responses)('%s is %s', async (_situation, expectedState, response) => {
    nativePermissions.getPermissionsAsync.mockResolvedValue(response);

    expect(await service.getPermission()).toBe(expectedState);
  });

  it('creates a channel before the prompt, on Android only', async () => {
    let channelCountAtPrompt = -1;
    nativePermissions.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = nativeChannels.setNotificationChannelAsync.mock.calls.length;
      return { status: 'granted', granted: true, canAskAgain: true };
    });

    await service.requestPermission();

    expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('replaceSchedule', () => {
  it('schedules a date trigger on the reminder channel', async () => {
    await service.replaceSchedule([STEP]);

    expect(pendingRequests.get(STEP.id)?.trigger).toEqual({
      type: 'date',
      timestamp: Date.parse(STEP.triggerAt),
      channelId: 'reminders-v1',
    });
  });

  it('puts only the kind in the payload', async () => {
    await service.replaceSchedule([STEP]);

    expect(pendingRequests.get(STEP.id)?.content).toEqual({
      title: 'Title',
      body: 'Body',
      data: { kind: 'step' },
      sound: true,
    });
  });

  it('cancels a notification that left the schedule', async () => {
    await service.replaceSchedule([STEP, FOLLOW_UP]);

    await service.replaceSchedule([FOLLOW_UP]);

    expect([...pendingRequests.keys()]).toEqual([FOLLOW_UP.id]);
  });

  it('moves a pending notification whose instant changed', async () => {
    const triggerAt = '2027-03-11T14:00:00.000Z';
    await service.replaceSchedule([STEP]);

    await service.replaceSchedule([{ ...STEP, triggerAt }]);

    expect([...pendingRequests.values()]).toMatchObject([
      { trigger: { timestamp: Date.parse(triggerAt) } },
    ]);
  });

  it('schedules the others when the system refuses one', async () => {
    nativeScheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error('invalid interval'));

    await expect(service.replaceSchedule([STEP, FOLLOW_UP])).rejects.toThrow('invalid interval');

    expect([...pendingRequests.keys()]).toEqual([FOLLOW_UP.id]);
  });

  it('applies overlapping calls in order', async () => {
    await Promise.all([service.replaceSchedule([STEP]), service.replaceSchedule([FOLLOW_UP])]);

    expect([...pendingRequests.keys()]).toEqual([FOLLOW_UP.id]);
  });
});

describe('cancelAll', () => {
  it('also cancels a schedule that was still being applied', async () => {
    await Promise.all([service.replaceSchedule([STEP]), service.cancelAll()]);

    expect(pendingRequests.size).toBe(0);
  });

  it('dismisses delivered notifications', async () => {
    await service.cancelAll();

    expect(nativePresenter.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('delivery', () => {
  it('shows a notification that arrives in the foreground', async () => {
    const { notification } = buildNativeResponse({ kind: 'step' });

    DeviceEventEmitter.emit('onHandleNotification', { id: STEP.id, notification });
    await flushPromises();

    expect(nativeHandler.handleNotificationAsync).toHaveBeenCalledWith(
      STEP.id,
      expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
    );
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  function tapWhileSubscribed(data: object): void {
    const unsubscribe = service.subscribeToTaps(listener);
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', buildNativeResponse(data));
    unsubscribe();
  }

  it('reports the kind of a tapped notification', () => {
    tapWhileSubscribed({ kind: 'followUp' });

    expect(listener).toHaveBeenCalledWith('followUp');
  });

  it('ignores a payload with an unknown kind', () => {
    tapWhileSubscribed({ kind: 'other' });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the tap that launched the app to the first subscription only', () => {
    nativeEmitter.lastResponse = buildNativeResponse({ kind: 'diary' });

    const unsubscribeFirst = service.subscribeToTaps(listener);
    unsubscribeFirst();
    const unsubscribeSecond = service.subscribeToTaps(listener);
    unsubscribeSecond();

    expect(listener.mock.calls).toEqual([['diary']]);
  });
});
