import type { AppStore } from '@/store/configureAppStore';
import type { LoadStatus } from '@/store/persistence/storageStatusSlice';

export type SignedOutRoute = 'Welcome' | 'SignIn' | 'SignUp';

export type Session =
  | { status: 'restoring' }
  | { status: 'signedOut'; initialRoute: SignedOutRoute; hasRetainedData: boolean }
  | { status: 'signedIn'; uid: string; appStore: AppStore; loadStatus: LoadStatus }
  | { status: 'demo'; appStore: AppStore };
