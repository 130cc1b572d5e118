import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createExpoAppLockService } from '@/services/appLock/expoAppLockService';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const appLock = createExpoAppLockService();

beforeEach(() => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
});

it('authenticates on a device that has a passcode and no biometrics', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await appLock.authenticateUser('Unlock')).toBe('authenticated');
});

it('is unavailable on a device without a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await appLock.authenticateUser('Unlock')).toBe('unavailable');
});

it('rejects when the user cancels the prompt', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await appLock.authenticateUser('Unlock')).toBe('rejected');
});

it('rejects when the native module throws', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('No current activity'));

  expect(await appLock.authenticateUser('Unlock')).toBe('rejected');
});

it("hides the preview through the platform's own mechanism", async () => {
  await appLock.setPreviewHidden(true);

  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
});
