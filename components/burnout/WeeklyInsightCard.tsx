import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { VStack } from '@/components/VStack';
import { useToday } from '@/context/ClockContext';
import { MIN_INSIGHT_DAY_COUNT } from '@/domain/burnout/weeklyInsight';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { selectWeeklyInsight } from '@/store/burnout/burnoutSelectors';

function describeChange(change: number | null): string {
  if (change === null) return translate('burnout.insight.noBaseline');
  if (change === 0) return translate('burnout.insight.level');
  return translate(`burnout.insight.${change > 0 ? 'above' : 'below'}`, {
    count: Math.abs(change),
  });
}

export function WeeklyInsightCard(): ReactElement {
  const today = useToday();
  const insight = useAppSelector((state) => selectWeeklyInsight(state, today));
  const leadIn = translate('burnout.insight.title');

  if (insight === null) {
    return (
      <Card leadIn={leadIn}>
        <AppText variant="secondary">
          {translate('burnout.insight.tooFewDays', { count: MIN_INSIGHT_DAY_COUNT })}
        </AppText>
      </Card>
    );
  }

  const { averageScore, scoredDayCount, largestContributor: factor, changeFromBaseline } = insight;
  const title = translate(
    factor ? `burnout.factors.${factor}.insight` : 'burnout.insight.noContributor',
  );
  return (
    <Card variant="featured" leadIn={leadIn} title={title}>
      <AppText variant="secondary">
        {translate('burnout.insight.average', { score: averageScore, count: scoredDayCount })}{' '}
        {describeChange(changeFromBaseline)}
      </AppText>
      {factor && (
        <VStack gap="xxs">
          <AppText variant="label" color="accent">
            {translate('burnout.insight.suggestionTitle')}
          </AppText>
          <AppText>{translate(`burnout.factors.${factor}.suggestion`)}</AppText>
        </VStack>
      )}
    </Card>
  );
}
