import type { ReactElement } from 'react';

import { AiRequestStatus } from '@/components/ai/AiRequestStatus';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { cancelDiaryAnalysis } from '@/store/diary/diaryThunks';

import { EntryLayout } from './EntryLayout';

export function QueuedEntry({ entry }: { entry: DiaryEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  // The button is not in the footer, where Confirm appears when the analysis arrives.
  return (
    <EntryLayout entry={entry}>
      <AiRequestStatus
        kind="analyseDiary"
        recordId={entry.id}
        onEdit={() => navigation.navigate('DiaryEditor', { entryId: entry.id })}
      />
      <AppText variant="secondary" align="center">
        {getText('diary.analysis.waitHint')}
      </AppText>
      <Button
        variant="neutral"
        label={getText('diary.analysis.fillInMyself')}
        onPress={() => dispatch(cancelDiaryAnalysis(entry.id))}
      />
    </EntryLayout>
  );
}
