import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useSession } from '@/context/SessionContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { flushStorage } from '@/store/persistence/persistenceThunks';
import { selectRefusedCount, selectSyncNotice } from '@/store/sync/syncSelectors';
import { syncRecords } from '@/store/sync/syncThunks';

/** Shows the most serious storage or sync problem, if there is one. */
export function SyncNotices(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { isDemo } = useSession();
  const notice = useAppSelector(selectSyncNotice);
  const refusedCount = useAppSelector(selectRefusedCount);

  if (isDemo || notice === null) return null;

  switch (notice) {
    case 'write_failed':
      return (
        <Banner
          tone="danger"
          title={getText('sync.notices.writeFailedTitle')}
          message={getText('sync.notices.writeFailed')}
          actionLabel={getText('common.retry')}
          onAction={() => void dispatch(flushStorage())}
        />
      );
    case 'offline':
      return (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={getText('sync.notices.offline')}
        />
      );
    case 'refused':
      return (
        <Banner
          title={getText('sync.notSynced')}
          message={getText('sync.notices.refused', { count: refusedCount })}
          actionLabel={getText('common.retry')}
          onAction={() => void dispatch(syncRecords())}
        />
      );
    case 'unreachable':
      return (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={getText('sync.notices.unreachable')}
          actionLabel={getText('common.retry')}
          onAction={() => void dispatch(syncRecords())}
        />
      );
  }
}
