import type { ReactElement, ReactNode } from 'react';

import { CrisisSupportCard } from '@/components/burnout/CrisisSupportCard';
import { DeleteButton } from '@/components/DeleteButton';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

import { TranscriptCard } from './TranscriptCard';

interface EntryLayoutProps {
  entry: DiaryEntry;
  footer?: ReactNode;
  /** Called before the screen closes for a deletion. */
  onDelete?: () => void;
  children: ReactNode;
}

/** What an entry shows in every status: its actions above `children`, and its transcript below. */
export function EntryLayout({ entry, footer, onDelete, children }: EntryLayoutProps): ReactElement {
  const navigation = useAppNavigation();
  const deleteWithUndo = useDeleteWithUndo();

  function deleteEntry(): void {
    const hasCreatedWins = entry.status === 'confirmed' && entry.wins.length > 0;
    onDelete?.();
    navigation.goBack();
    deleteWithUndo({
      collection: 'diaryEntries',
      id: entry.id,
      message: getText(`diary.entry.${hasCreatedWins ? 'deletedKeepingWins' : 'deleted'}`),
    });
  }

  return (
    <Screen
      leading="back"
      title={getText('diary.title')}
      subtitle={`${formatDay(entry.date, 'weekday')}, ${formatDay(entry.date, 'withYear')}`}
      actions={
        <>
          <IconButton
            icon="create-outline"
            variant="filled"
            accessibilityLabel={getText('diary.entry.edit')}
            onPress={() => navigation.navigate('DiaryEditor', { entryId: entry.id })}
          />
          <DeleteButton accessibilityLabel={getText('diary.entry.delete')} onPress={deleteEntry} />
        </>
      }
      footer={footer}
    >
      <RecordSyncMarker collection="diaryEntries" id={entry.id} />
      {entry.isCrisisDetected && <CrisisSupportCard />}
      {children}
      <TranscriptCard transcript={entry.transcript} />
    </Screen>
  );
}
