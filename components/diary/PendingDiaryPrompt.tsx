import type { ReactElement } from 'react';

import { PromptCard } from '@/components/home/PromptCard';
import { useNow, useToday } from '@/context/ClockContext';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatRelativeDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { type AiRequestStatusName, selectAiRequestStatus } from '@/store/ai/aiSelectors';

function describeStatus(entry: DiaryEntry, requestStatus: AiRequestStatusName | null): string {
  if (entry.status === 'analysed') return getText('diary.home.analysed');
  if (requestStatus === null) return getText('diary.home.needsInputs');
  if (requestStatus === 'in_progress') return getText('ai.progress.analyseDiary');
  return getText(`ai.status.${requestStatus}.title`);
}

export function PendingDiaryPrompt({ entry }: { entry: DiaryEntry }): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const today = useToday();
  const requestStatus = useAppSelector((state) =>
    selectAiRequestStatus(state, { kind: 'analyseDiary', recordId: entry.id }, now),
  );

  return (
    <PromptCard
      icon={requestStatus === null ? 'options-outline' : 'time-outline'}
      title={getText('diary.home.entryTitle', { day: formatRelativeDay(entry.date, today) })}
      message={describeStatus(entry, requestStatus)}
      onPress={() => navigation.navigate('DiaryEntry', { entryId: entry.id })}
    />
  );
}
