import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { useSession } from '@/context/SessionContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import type { RecordReference } from '@/store/records/outboxSlice';
import { selectRecordSyncState } from '@/store/sync/syncSelectors';

/** Holds no control, so that it can sit inside a pressable row. `SyncNotices` offers Retry. */
export function RecordSyncMarker({ collection, id }: RecordReference): ReactElement | null {
  const { isDemo } = useSession();
  const syncState = useAppSelector((state) => selectRecordSyncState(state, collection, id));

  if (isDemo || syncState === null) return null;

  return syncState === 'refused' ? (
    <Badge tone="warning" icon="alert-circle-outline" label={translate('sync.notSynced')} />
  ) : (
    <Badge icon="cloud-upload-outline" label={translate('sync.pending')} />
  );
}
