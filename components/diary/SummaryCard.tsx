import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { translate } from '@/i18n/translate';

export function SummaryCard({ entry }: { entry: DiaryEntry }): ReactElement | null {
  if (entry.summary === '') return null;

  return (
    <Card
      leadIn={translate(`diary.entry.${entry.provenance === 'ai' ? 'aiSummary' : 'summary'}`)}
      gap="xs"
    >
      <AppText>{entry.summary}</AppText>
    </Card>
  );
}
