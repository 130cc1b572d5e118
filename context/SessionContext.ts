import { createContext } from 'react';

import type { Profession } from '@/domain/profile/schemas';

import { useRequiredContext } from './useRequiredContext';

export interface SessionContextValue {
  isDemo: boolean;
  /** True while the phone holds the data of an account that is not signed in. */
  hasRetainedData: boolean;
  removeRetainedData(): Promise<void>;
  /** Signs out, cancels reminders and erases the account's local data. */
  signOut(): Promise<void>;
  enterDemo(profession: Profession): void;
  exitDemo(nextRoute: 'Welcome' | 'SignUp'): void;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionContext');
}
