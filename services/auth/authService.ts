export type AuthFailureReason =
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'accountDisabled'
  | 'tooManyAttempts'
  | 'offline'
  | 'unknown';

export class AuthError extends Error {
  constructor(readonly reason: AuthFailureReason) {
    super(`Authentication failed with reason ${reason}`);
  }
}

/** `signIn`, `signUp` and `sendPasswordReset` reject with an `AuthError`. */
export interface AuthService {
  signIn(email: string, password: string): Promise<void>;
  signUp(email: string, password: string): Promise<void>;
  /** Also resolves for an unknown `email`, so that it reveals no account. */
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  /** Null while signed out, and until the stored credentials are checked. */
  getEmail(): string | null;
  /**
   * Calls `listener` once the stored credentials are checked, which can take a minute on a stalled
   * network, and on every change. Returns the unsubscribe function.
   */
  subscribe(listener: (uid: string | null) => void): () => void;
}
