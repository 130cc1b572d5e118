import type { Services } from '@/services/services';

/** `synced`: the pull succeeded, and the server accepted or refused every queued change. */
export type SyncResult = 'synced' | 'offline' | 'failed';

/** The extra argument of thunks and listeners: the app's services, and those bound to one store. */
export interface StoreServices extends Services {
  runSync: () => Promise<SyncResult>;
  flushWrites: () => Promise<boolean>;
}
