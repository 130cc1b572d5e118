import { callFunction } from '@/services/firebase/callFunction';
import type { FirebaseClients } from '@/services/firebase/firebaseClients';

import type { AccountService } from './accountService';

export function createFirebaseAccountService(clients: FirebaseClients): AccountService {
  return {
    async deleteAccount() {
      await callFunction(clients, 'deleteAccount', {});
    },
  };
}
