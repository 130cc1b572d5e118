import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { DayScoreCard } from '@/components/burnout/DayScoreCard';
import { HighScoreNotice } from '@/components/burnout/HighScoreNotice';
import { ScoreBreakdownCard } from '@/components/burnout/ScoreBreakdownCard';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useToday } from '@/context/ClockContext';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { addDays } from '@/domain/time/days';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';

import { EntryLayout } from './EntryLayout';
import { EntryWinRows } from './EntryWinRows';
import { SummaryCard } from './SummaryCard';

export function EntryResult({ entry }: { entry: DiaryEntry }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();

  return (
    <EntryLayout entry={entry}>
      <DayScoreCard day={entry.date} />
      {!entry.isCrisisDetected && <HighScoreNotice day={entry.date} />}
      <EntryWinRows entry={entry} />
      <Card leadIn={getText('diary.entry.progress')} gap="xs">
        <AppText color={entry.progress ? 'textPrimary' : 'textSecondary'}>
          {entry.progress || getText('diary.entry.noProgress')}
        </AppText>
      </Card>
      {entry.date === today && (
        <RowGroup>
          <Row
            icon="list-outline"
            title={getText('diary.entry.planTomorrow')}
            subtitle={getText('diary.entry.planTomorrowHint')}
            onPress={() => navigation.navigate('TaskEditor', { day: addDays(today, 1) })}
          />
        </RowGroup>
      )}
      <SummaryCard entry={entry} />
      <ScoreBreakdownCard day={entry.date} />
    </EntryLayout>
  );
}
