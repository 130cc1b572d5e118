import type { ReactElement } from 'react';

import { EntryConfirmation } from '@/components/diary/EntryConfirmation';
import { EntryResult } from '@/components/diary/EntryResult';
import { EntryWithoutConsent } from '@/components/diary/EntryWithoutConsent';
import { MissingEntry } from '@/components/diary/MissingEntry';
import { QueuedEntry } from '@/components/diary/QueuedEntry';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectAiRequest } from '@/store/ai/aiSelectors';
import { selectHasWellbeingConsent } from '@/store/profile/profileSelectors';
import { selectRecord } from '@/store/records/recordSelectors';

export function DiaryEntryScreen(): ReactElement {
  const { entryId } = useRouteParams<'DiaryEntry'>();
  const entry = useAppSelector((state) => selectRecord(state, 'diaryEntries', entryId));
  const hasConsent = useAppSelector(selectHasWellbeingConsent);
  const isQueued = useAppSelector(
    (state) => selectAiRequest(state, { kind: 'analyseDiary', recordId: entryId }) !== null,
  );

  if (entry === null) return <MissingEntry />;
  if (entry.status === 'confirmed') return <EntryResult entry={entry} />;
  if (!hasConsent) return <EntryWithoutConsent entry={entry} />;
  if (isQueued) return <QueuedEntry entry={entry} />;
  // The key reloads the form when an analysis arrives from another device.
  return <EntryConfirmation key={entry.status} entry={entry} />;
}
