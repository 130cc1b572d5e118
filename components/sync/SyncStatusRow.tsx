import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectSyncSummary, selectUnsyncedCount } from '@/store/sync/syncSelectors';
import { syncRecords } from '@/store/sync/syncThunks';

const ICON_PROPS_BY_SUMMARY = {
  running: { icon: 'sync-outline' },
  refused: { icon: 'alert-circle-outline', iconColor: 'warning' },
  pending: { icon: 'cloud-upload-outline' },
  offline: { icon: 'cloud-offline-outline' },
  failed: { icon: 'cloud-offline-outline', iconColor: 'warning' },
  unreadable: { icon: 'alert-circle-outline', iconColor: 'warning' },
  synced: { icon: 'cloud-done-outline' },
} as const;

export function SyncStatusRow(): ReactElement {
  const dispatch = useAppDispatch();
  const summary = useAppSelector(selectSyncSummary);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);

  return (
    <Row
      {...ICON_PROPS_BY_SUMMARY[summary]}
      title={getText('sync.status.title')}
      subtitle={getText(`sync.status.${summary}`, { count: unsyncedCount })}
      hasChevron={false}
      onPress={() => void dispatch(syncRecords())}
    />
  );
}
