import type { ReactElement } from 'react';

import { WellbeingConsentGate } from '@/components/burnout/WellbeingConsentGate';
import { EntryEditForm } from '@/components/diary/EntryEditForm';
import { MissingEntry } from '@/components/diary/MissingEntry';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectRecord } from '@/store/records/recordSelectors';

export function DiaryEditorScreen(): ReactElement {
  const { entryId } = useRouteParams<'DiaryEditor'>();
  const entry = useAppSelector((state) => selectRecord(state, 'diaryEntries', entryId));
  if (entry === null) return <MissingEntry />;

  return (
    <WellbeingConsentGate title={getText('diary.entry.edit')}>
      <EntryEditForm entry={entry} />
    </WellbeingConsentGate>
  );
}
