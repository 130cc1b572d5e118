import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { useSession } from '@/context/SessionContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import type { RecordReference } from '@/store/records/outboxSlice';
import { selectRecordSyncState } from '@/store/sync/syncSelectors';

/** Holds no control, so that it can sit inside a pressable row. `SyncNotices` offers Retry. */
export function RecordSyncMarker({ collection, id }: RecordReference): ReactElement | null {
  const { isDemo } = useSession();
  const syncState = useAppSelector((state) => selectRecordSyncState(state, collection, id));

  if (isDemo || syncState === null) return null;

  return syncState === 'refused' ? (
    <Badge tone="warning" icon="alert-circle-outline" label={getText('sync.notSynced')} />
  ) : (
    <Badge icon="cloud-upload-outline" label={getText('sync.pending')} />
  );
}
