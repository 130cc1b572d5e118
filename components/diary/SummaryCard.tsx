import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { getText } from '@/i18n/getText';

export function SummaryCard({ entry }: { entry: DiaryEntry }): ReactElement | null {
  if (entry.summary === '') return null;

  return (
    <Card
      leadIn={getText(`diary.entry.${entry.provenance === 'ai' ? 'aiSummary' : 'summary'}`)}
      gap="xs"
    >
      <AppText>{entry.summary}</AppText>
    </Card>
  );
}
