import { createFirebaseAccountService } from './account/firebaseAccountService';
import { createFirebaseAiService } from './ai/firebaseAiService';
import { createFirebaseAuthService } from './auth/firebaseAuthService';
import { createFirebaseBillingService } from './billing/firebaseBillingService';
import type { FirebaseClients } from './firebase/firebaseClients';
import { createFirestoreRecordService } from './remote/firestoreRecordService';
import type { BackendServices } from './services';

export function createBackendServices(clients: FirebaseClients): BackendServices {
  return {
    account: createFirebaseAccountService(clients),
    ai: createFirebaseAiService(clients),
    auth: createFirebaseAuthService(clients.auth),
    billing: createFirebaseBillingService(clients),
    remoteRecords: createFirestoreRecordService(clients),
  };
}
