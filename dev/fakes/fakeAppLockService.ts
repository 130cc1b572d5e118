import type { AppLockService, AuthenticationResult } from '@/services/appLock/appLockService';

export interface FakeAppLockService extends AppLockService {
  setAuthenticationResult(result: AuthenticationResult): void;
  getPromptCount(): number;
  isPreviewHidden(): boolean;
}

export function createFakeAppLockService(): FakeAppLockService {
  let authenticationResult: AuthenticationResult = 'authenticated';
  let promptCount = 0;
  let isPreviewHidden = false;

  return {
    async authenticateUser() {
      promptCount += 1;
      return authenticationResult;
    },
    async setPreviewHidden(isHidden) {
      isPreviewHidden = isHidden;
    },
    setAuthenticationResult(result) {
      authenticationResult = result;
    },
    getPromptCount: () => promptCount,
    isPreviewHidden: () => isPreviewHidden,
  };
}
