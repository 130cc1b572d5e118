import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { VStack } from '@/components/VStack';
import { useToday } from '@/context/ClockContext';
import { MIN_INSIGHT_DAY_COUNT } from '@/domain/burnout/weeklyInsight';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectWeeklyInsight } from '@/store/burnout/burnoutSelectors';

function describeChange(change: number | null): string {
  if (change === null) return getText('burnout.insight.noBaseline');
  if (change === 0) return getText('burnout.insight.level');
  return getText(`burnout.insight.${change > 0 ? 'above' : 'below'}`, {
    count: Math.abs(change),
  });
}

export function WeeklyInsightCard(): ReactElement {
  const today = useToday();
  const insight = useAppSelector((state) => selectWeeklyInsight(state, today));
  const leadIn = getText('burnout.insight.title');

  if (insight === null) {
    return (
      <Card leadIn={leadIn}>
        <AppText variant="secondary">
          {getText('burnout.insight.tooFewDays', { count: MIN_INSIGHT_DAY_COUNT })}
        </AppText>
      </Card>
    );
  }

  const { averageScore, scoredDayCount, largestContributor: factor, changeFromBaseline } = insight;
  const title = getText(
    factor ? `burnout.factors.${factor}.insight` : 'burnout.insight.noContributor',
  );
  return (
    <Card variant="featured" leadIn={leadIn} title={title}>
      <AppText variant="secondary">
        {getText('burnout.insight.average', { score: averageScore, count: scoredDayCount })}{' '}
        {describeChange(changeFromBaseline)}
      </AppText>
      {factor && (
        <VStack gap="xxs">
          <AppText variant="label" color="accent">
            {getText('burnout.insight.suggestionTitle')}
          </AppText>
          <AppText>{getText(`burnout.factors.${factor}.suggestion`)}</AppText>
        </VStack>
      )}
    </Card>
  );
}
