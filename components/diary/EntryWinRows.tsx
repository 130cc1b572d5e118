import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { DiaryEntry } from '@/domain/diary/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectEntryWins } from '@/store/diary/diarySelectors';
import { selectRecords } from '@/store/records/recordSelectors';

export function EntryWinRows({ entry }: { entry: DiaryEntry }): ReactElement {
  const navigation = useAppNavigation();
  const wins = useAppSelector((state) => selectEntryWins(state, entry), shallowEqual);
  const skillGaps = useAppSelector((state) => selectRecords(state, 'skillGaps'));

  if (wins.length === 0) {
    return (
      <Card leadIn={getText('diary.entry.wins')} gap="xs">
        <AppText color="textSecondary">{getText('diary.entry.noWins')}</AppText>
      </Card>
    );
  }
  return (
    <RowGroup title={getText('diary.entry.wins')}>
      {wins.map((win) => (
        <Row
          key={win.id}
          icon="trophy-outline"
          title={win.text}
          subtitle={skillGaps
            .filter(({ id }) => win.skillGapIds.includes(id))
            .map(({ skill }) => skill)
            .join(', ')}
          onPress={() => navigation.navigate('WinEditor', { winId: win.id })}
        />
      ))}
    </RowGroup>
  );
}
