import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { createUserWithEmailAndPassword } from 'firebase/auth';

import { createEmulatorClients, TEST_PASSWORD } from '@/dev/seed/emulatorAccounts';
import { createFirestoreRecordService } from '@/services/remote/firestoreRecordService';
import { registerCleanup } from '@/tests/support/cleanup';

import { describeRemoteRecordContract } from './remoteRecordContract';

describeRemoteRecordContract(async () => {
  const clients = createEmulatorClients();
  registerCleanup(() => deleteApp(clients.auth.app));
  const { user } = await createUserWithEmailAndPassword(
    clients.auth,
    `${randomUUID()}@steadway.example`,
    TEST_PASSWORD,
  );
  return { remote: createFirestoreRecordService(clients), uid: user.uid };
});
