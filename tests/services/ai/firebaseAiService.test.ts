import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { EMULATOR_OPTIONS } from '@/dev/emulators';
import { createFirebaseAiService } from '@/services/ai/firebaseAiService';
import { registerCleanup } from '@/tests/support/cleanup';
import { DIARY_REPLY, DIARY_REQUEST } from '@/tests/support/functions/callableFixtures';

/** Calls a loopback server through the Firebase SDK. A null `responseBody` drops the connection. */
async function sendRequestToLoopback(responseBody: object | null) {
  const server = createServer((_request, response) => {
    if (responseBody) response.end(JSON.stringify(responseBody));
    else response.destroy();
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  registerCleanup(() => server.close());

  const app = initializeApp(EMULATOR_OPTIONS);
  registerCleanup(() => deleteApp(app));
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, '127.0.0.1', (server.address() as AddressInfo).port);

  const service = createFirebaseAiService({
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions,
  });
  return service.sendRequest('analyseDiary', DIARY_REQUEST);
}

it('returns a reply that matches the contract', async () => {
  const result = await sendRequestToLoopback({ result: DIARY_REPLY });

  expect(result).toEqual({ status: 'success', reply: DIARY_REPLY });
});

it('reports a reply outside the contract as a model failure', async () => {
  const result = await sendRequestToLoopback({ result: { ...DIARY_REPLY, energy: 11 } });

  expect(result).toEqual({ status: 'failure', reason: 'model_failure' });
});

it('reports a dropped connection as unreachable', async () => {
  expect(await sendRequestToLoopback(null)).toEqual({ status: 'failure', reason: 'unreachable' });
});

it.each([
  ['PERMISSION_DENIED', 'subscription_required'],
  ['RESOURCE_EXHAUSTED', 'quota_exceeded'],
  ['INVALID_ARGUMENT', 'invalid_request'],
  ['UNAVAILABLE', 'model_failure'],
  ['DEADLINE_EXCEEDED', 'model_failure'],
])('reports the error status %s as %s', async (status, reason) => {
  const result = await sendRequestToLoopback({ error: { status } });

  expect(result).toEqual({ status: 'failure', reason });
});
