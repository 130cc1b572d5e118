import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useServices } from '@/context/ServicesContext';
import type { Dictation } from '@/hooks/diary/useDictation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getText } from '@/i18n/getText';

/** Says why dictation ended or cannot start, and offers the fix. */
export function DictationBanner({ dictation }: { dictation: Dictation }): ReactElement | null {
  const { links } = useServices();
  const { notice, downloadModel } = dictation;
  const message = notice && getText(`diary.notices.${notice}`);
  useAnnouncement(message);
  if (message === null) return null;

  switch (notice) {
    case 'permission_denied':
      return (
        <Banner
          message={message}
          actionLabel={getText('diary.notices.openSettings')}
          onAction={links.openSystemSettings}
        />
      );
    case 'model_missing':
    case 'download_failed':
      return (
        <Banner
          message={message}
          actionLabel={getText('diary.notices.download')}
          onAction={downloadModel}
        />
      );
    case 'model_downloading':
      // Android 13 only opens a system dialog, which the user may have cancelled.
      return (
        <Banner
          tone="neutral"
          message={message}
          actionLabel={getText('common.retry')}
          onAction={downloadModel}
        />
      );
    default:
      return <Banner tone={notice === 'failed' ? 'warning' : 'neutral'} message={message} />;
  }
}
