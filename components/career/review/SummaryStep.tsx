import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { StatTile } from '@/components/StatTile';
import { useToday } from '@/context/ClockContext';
import { getBurnoutBand } from '@/domain/burnout/burnoutScore';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { selectPlanReviews } from '@/store/career/careerSelectors';
import { selectReviewSummary } from '@/store/career/reviewSelectors';

const VISIBLE_WIN_COUNT = 5;

export function SummaryStep({ periodStart }: { periodStart: string }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const summary = useAppSelector((state) => selectReviewSummary(state, periodStart, today));
  const previousNote = useAppSelector(selectPlanReviews).at(-1)?.note;
  const { doneStepCount, missedStepCount, wins, completedMilestones, meanBurnoutScore } = summary;

  return (
    <>
      <AppText variant="secondary">
        {getText('career.review.period', { date: formatDay(periodStart, 'withYear') })}
      </AppText>
      <HStack align="stretch">
        <StatTile
          label={getText('career.review.stepsDone')}
          value={String(doneStepCount)}
          caption={
            missedStepCount > 0
              ? getText('career.review.missedSteps', { count: missedStepCount })
              : undefined
          }
        />
        <StatTile label={getText('career.review.wins')} value={String(wins.length)} />
        <StatTile
          label={getText('career.review.burnout')}
          value={meanBurnoutScore?.toString() ?? getText('career.review.noScore')}
          caption={
            meanBurnoutScore === null
              ? getText('career.review.noCheckIns')
              : getText(`career.review.burnoutAverage.${getBurnoutBand(meanBurnoutScore)}`)
          }
        />
      </HStack>
      {previousNote ? (
        <Card variant="featured" leadIn={getText('career.review.previousNote')}>
          <AppText>{previousNote}</AppText>
        </Card>
      ) : null}
      {completedMilestones.length > 0 && (
        <RowGroup title={getText('career.review.completedMilestones')}>
          {completedMilestones.map(({ id, title }) => (
            <Row key={id} icon="checkmark" title={title} />
          ))}
        </RowGroup>
      )}
      {wins.length > 0 ? (
        <RowGroup title={getText('career.review.latestWins')}>
          {wins.slice(0, VISIBLE_WIN_COUNT).map(({ id, text, date }) => (
            <Row key={id} title={text} subtitle={formatDay(date, 'short')} />
          ))}
        </RowGroup>
      ) : (
        <AppText variant="secondary">{getText('career.review.noWins')}</AppText>
      )}
      <Button
        variant="neutral"
        icon="add"
        label={getText('tools.wins.add')}
        onPress={() => navigation.navigate('WinEditor')}
      />
    </>
  );
}
