import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useSession } from '@/context/SessionContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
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
          title={translate('sync.notices.writeFailedTitle')}
          message={translate('sync.notices.writeFailed')}
          actionLabel={translate('common.retry')}
          onAction={() => void dispatch(flushStorage())}
        />
      );
    case 'offline':
      return (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={translate('sync.notices.offline')}
        />
      );
    case 'refused':
      return (
        <Banner
          title={translate('sync.notSynced')}
          message={translate('sync.notices.refused', { count: refusedCount })}
          actionLabel={translate('common.retry')}
          onAction={() => void dispatch(syncRecords())}
        />
      );
    case 'unreachable':
      return (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={translate('sync.notices.unreachable')}
          actionLabel={translate('common.retry')}
          onAction={() => void dispatch(syncRecords())}
        />
      );
  }
}
