/** `unavailable` means that the device has neither a passcode nor enrolled biometrics. */
export type AuthenticationResult = 'authenticated' | 'rejected' | 'unavailable';

export interface AppLockService {
  /** Shows the system's biometric prompt, which falls back to the device passcode. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content from the app switcher. On Android this also blocks screenshots. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}
