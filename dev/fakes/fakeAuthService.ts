import { AuthError, type AuthService } from '@/services/auth/authService';

import { createEmitter } from './createEmitter';

export interface FakeAuthService extends AuthService {
  /** Changes the user as the SDK would: null is a revoked session. */
  setUid(uid: string | null): void;
}

export function createFakeAuthService(initialUid: string | null): FakeAuthService {
  const changes = createEmitter<string | null>();
  const accountByEmail = new Map<string, { uid: string; password: string }>();
  let currentUid = initialUid;

  function setUid(uid: string | null): void {
    currentUid = uid;
    changes.emit(uid);
  }

  return {
    setUid,
    async signUp(email, password) {
      if (accountByEmail.has(email)) throw new AuthError('emailInUse');
      const uid = `registered-user-${accountByEmail.size + 1}`;
      accountByEmail.set(email, { uid, password });
      setUid(uid);
    },
    async signIn(email, password) {
      const account = accountByEmail.get(email);
      if (account?.password !== password) throw new AuthError('invalidCredentials');
      setUid(account.uid);
    },
    sendPasswordReset: () => Promise.resolve(),
    signOut: async () => setUid(null),
    getEmail: () => [...accountByEmail].find(([, { uid }]) => uid === currentUid)?.[0] ?? null,
    subscribe(listener) {
      listener(currentUid);
      return changes.subscribe(listener);
    },
  };
}
