import type { Dispatch } from '@reduxjs/toolkit';

import type { RemoteRecordService } from '@/services/remote/remoteRecordService';
import type { RootState } from '@/store/types';

export interface SyncContext {
  uid: string;
  remote: RemoteRecordService;
  /** Aborts when the store is disposed. */
  signal: AbortSignal;
  dispatch: Dispatch;
  getState: () => RootState;
}
