import type { Auth } from 'firebase/auth';

import { getErrorCode } from './getErrorCode';

const UNAUTHENTICATED_CODES = new Set<string | null>([
  'unauthenticated',
  'functions/unauthenticated',
]);
const REVOKED_SESSION_CODES = new Set<string | null>([
  'auth/user-token-expired',
  'auth/user-disabled',
  'auth/invalid-refresh-token',
]);

async function refreshToken(auth: Auth): Promise<void> {
  try {
    await auth.currentUser?.getIdToken(true);
  } catch (error) {
    // Any other code, a network failure included, leaves the user signed in.
    if (REVOKED_SESSION_CODES.has(getErrorCode(error))) await auth.signOut();
    throw error;
  }
}

/** Runs `sendRequest`. If the server rejects the ID token, refreshes it once and runs it again. */
export async function retryWithFreshToken<Result>(
  auth: Auth,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!UNAUTHENTICATED_CODES.has(getErrorCode(error))) throw error;
  }
  await refreshToken(auth);
  return sendRequest();
}
