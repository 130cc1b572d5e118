import type { AccountService } from '@/services/account/accountService';

export interface FakeAccountService extends AccountService {
  setFailing(isFailing: boolean): void;
  isAccountDeleted(): boolean;
}

export function createFakeAccountService(): FakeAccountService {
  let shouldFail = false;
  let isAccountDeleted = false;

  return {
    async deleteAccount() {
      if (shouldFail) throw new Error('Simulated failure of the deleteAccount callable');
      isAccountDeleted = true;
    },
    setFailing(isFailing) {
      shouldFail = isFailing;
    },
    isAccountDeleted: () => isAccountDeleted,
  };
}
