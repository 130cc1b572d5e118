import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import { NoteKindLabel } from '@/components/tools/NoteKindLabel';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { getDiaryCardText } from '@/domain/tools/notes';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

export function DiaryNote({ entry }: { entry: DiaryEntry }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Card gap="xs" onPress={() => navigation.navigate('DiaryEntry', { entryId: entry.id })}>
      <NoteKindLabel kind="diary" isAiGenerated={entry.provenance === 'ai' && entry.summary !== ''}>
        <RecordSyncMarker collection="diaryEntries" id={entry.id} />
      </NoteKindLabel>
      <AppText numberOfLines={5}>{getDiaryCardText(entry)}</AppText>
      {entry.progress !== '' && (
        <AppText variant="secondary" numberOfLines={3}>
          {entry.progress}
        </AppText>
      )}
    </Card>
  );
}
