import {
  type Auth,
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { getErrorCode } from '@/services/firebase/getErrorCode';

import { AuthError, type AuthFailureReason, type AuthService } from './authService';

const FAILURE_REASON_BY_CODE = new Map<string | null, AuthFailureReason>([
  ['auth/invalid-credential', 'invalidCredentials'],
  ['auth/wrong-password', 'invalidCredentials'],
  ['auth/user-not-found', 'invalidCredentials'],
  ['auth/invalid-email', 'invalidEmail'],
  ['auth/email-already-in-use', 'emailInUse'],
  ['auth/weak-password', 'weakPassword'],
  ['auth/password-does-not-meet-requirements', 'weakPassword'],
  ['auth/user-disabled', 'accountDisabled'],
  ['auth/too-many-requests', 'tooManyAttempts'],
  ['auth/network-request-failed', 'offline'],
]);

function throwAuthError(error: unknown): never {
  throw new AuthError(FAILURE_REASON_BY_CODE.get(getErrorCode(error)) ?? 'unknown');
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  return {
    async signIn(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwAuthError);
    },
    async signUp(email, password) {
      await createUserWithEmailAndPassword(auth, email, password).catch(throwAuthError);
    },
    async sendPasswordReset(email) {
      await sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        if (getErrorCode(error) !== 'auth/user-not-found') throwAuthError(error);
      });
    },
    signOut: () => auth.signOut(),
    getEmail: () => auth.currentUser?.email ?? null,
    subscribe: (listener) => auth.onAuthStateChanged((user) => listener(user?.uid ?? null)),
  };
}
