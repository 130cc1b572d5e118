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
import { translate } from '@/i18n/translate';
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
        {translate('career.review.period', { date: formatDay(periodStart, 'withYear') })}
      </AppText>
      <HStack align="stretch">
        <StatTile
          label={translate('career.review.stepsDone')}
          value={String(doneStepCount)}
          caption={
            missedStepCount > 0
              ? translate('career.review.missedSteps', { count: missedStepCount })
              : undefined
          }
        />
        <StatTile label={translate('career.review.wins')} value={String(wins.length)} />
        <StatTile
          label={translate('career.review.burnout')}
          value={meanBurnoutScore?.toString() ?? translate('career.review.noScore')}
          caption={
            meanBurnoutScore === null
              ? translate('career.review.noCheckIns')
              : translate(`career.review.burnoutAverage.${getBurnoutBand(meanBurnoutScore)}`)
          }
        />
      </HStack>
      {previousNote ? (
        <Card variant="featured" leadIn={translate('career.review.previousNote')}>
          <AppText>{previousNote}</AppText>
        </Card>
      ) : null}
      {completedMilestones.length > 0 && (
        <RowGroup title={translate('career.review.completedMilestones')}>
          {completedMilestones.map(({ id, title }) => (
            <Row key={id} icon="checkmark" title={title} />
          ))}
        </RowGroup>
      )}
      {wins.length > 0 ? (
        <RowGroup title={translate('career.review.latestWins')}>
          {wins.slice(0, VISIBLE_WIN_COUNT).map(({ id, text, date }) => (
            <Row key={id} title={text} subtitle={formatDay(date, 'short')} />
          ))}
        </RowGroup>
      ) : (
        <AppText variant="secondary">{translate('career.review.noWins')}</AppText>
      )}
      <Button
        variant="neutral"
        icon="add"
        label={translate('tools.wins.add')}
        onPress={() => navigation.navigate('WinEditor')}
      />
    </>
  );
}
