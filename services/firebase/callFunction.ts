import { httpsCallable } from 'firebase/functions';

import type { FirebaseClients } from './firebaseClients';
import { retryWithFreshToken } from './retryWithFreshToken';

/** Calls the callable `name`. The caller parses the reply. The SDK's 70 s timeout applies. */
export async function callFunction(
  clients: FirebaseClients,
  name: string,
  payload: unknown,
): Promise<unknown> {
  const callable = httpsCallable(clients.functions, name);
  const result = await retryWithFreshToken(clients.auth, () => callable(payload));
  return result.data;
}
