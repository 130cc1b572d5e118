import { type ReactElement, useState } from 'react';

import { DayEntryRows } from '@/components/burnout/DayEntryRows';
import { FormulaCard } from '@/components/burnout/FormulaCard';
import { HighScoreNotice } from '@/components/burnout/HighScoreNotice';
import { ScoreBreakdownCard } from '@/components/burnout/ScoreBreakdownCard';
import { ScoreChartCard } from '@/components/burnout/ScoreChartCard';
import { ScoreStatTiles } from '@/components/burnout/ScoreStatTiles';
import { WeeklyInsightCard } from '@/components/burnout/WeeklyInsightCard';
import { DeferredContent } from '@/components/DeferredContent';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useToday } from '@/context/ClockContext';
import { addDays } from '@/domain/time/days';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectScoresInRange } from '@/store/burnout/burnoutSelectors';

const DEFAULT_DAY_COUNT = 30;
const PERIOD_OPTIONS = [DEFAULT_DAY_COUNT, 90, 365].map((count) => ({
  value: count,
  label: getText('burnout.history.periodOption', { count }),
}));

export function BurnoutHistoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [selectedDay, setSelectedDay] = useState<string | null>(null);
  const firstDay = addDays(today, 1 - dayCount);
  const scores = useAppSelector((state) => selectScoresInRange(state, firstDay, today));
  const selectedScore = scores.find(({ date }) => date === selectedDay) ?? scores.at(-1);
  const openCheckIn = (): void => navigation.navigate('CheckIn');

  return (
    <Screen
      leading="back"
      title={getText('burnout.history.title')}
      actions={
        <IconButton
          icon="add"
          variant="filled"
          accessibilityLabel={getText('burnout.history.addCheckIn')}
          onPress={openCheckIn}
        />
      }
    >
      <SegmentedControl
        accessibilityLabel={getText('burnout.history.period')}
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {selectedScore ? (
        <>
          <ScoreStatTiles scores={scores} />
          <ScoreChartCard
            scores={scores}
            firstDay={firstDay}
            dayCount={dayCount}
            selectedScore={selectedScore}
            onSelectDay={setSelectedDay}
          />
          <ScoreBreakdownCard day={selectedScore.date} />
          <HighScoreNotice day={selectedScore.date} />
          <DeferredContent>
            <DayEntryRows day={selectedScore.date} />
            <WeeklyInsightCard />
          </DeferredContent>
        </>
      ) : (
        <EmptyState
          icon="pulse-outline"
          title={getText('burnout.history.emptyTitle')}
          message={getText('burnout.history.emptyMessage')}
          actionLabel={getText('burnout.history.checkIn')}
          onAction={openCheckIn}
        />
      )}
      <DeferredContent>
        <FormulaCard />
        <RowGroup footnote={getText('burnout.disclaimer')}>
          <Row
            icon="heart-outline"
            title={getText('burnout.support.title')}
            subtitle={getText('burnout.support.openHint')}
            onPress={() => navigation.navigate('Support')}
          />
        </RowGroup>
      </DeferredContent>
    </Screen>
  );
}
