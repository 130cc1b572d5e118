import { pullCompleted } from '@/store/sync/syncActions';
import type { AppStartListening } from '@/store/types';

import { resolveCodeNameConflicts } from './privacyThunks';

export function registerPrivacyListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: pullCompleted,
    effect: (_action, { dispatch }) => dispatch(resolveCodeNameConflicts()),
  });
}
