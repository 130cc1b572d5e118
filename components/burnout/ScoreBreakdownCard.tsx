import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { ProgressBar } from '@/components/ProgressBar';
import { VStack } from '@/components/VStack';
import { MAX_CONTRIBUTIONS } from '@/domain/burnout/burnoutScore';
import { calculateScoreBreakdown } from '@/domain/burnout/scoreBreakdown';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectInputsInRange } from '@/store/burnout/burnoutSelectors';

import { formatFactorValue } from './formatFactorValue';

export function ScoreBreakdownCard({ day }: { day: string }): ReactElement | null {
  const inputs = useAppSelector((state) => selectInputsInRange(state, day, day));
  if (inputs.length === 0) return null;

  const rows = calculateScoreBreakdown(inputs).map(({ factor, averageInput, points }) => ({
    name: getText(`burnout.factors.${factor}.name`),
    value: formatFactorValue(factor, averageInput),
    points,
    maxPoints: MAX_CONTRIBUTIONS[factor],
  }));

  return (
    <Card leadIn={getText('burnout.breakdown.title')}>
      {rows.map((row) => (
        <VStack
          key={row.name}
          gap="xxs"
          accessible
          aria-label={getText('burnout.breakdown.rowSummary', row)}
        >
          <HStack>
            <HStack wrap flex>
              <AppText variant="label">{row.name}</AppText>
              <AppText variant="secondary">{row.value}</AppText>
            </HStack>
            <AppText variant="label">{getText('burnout.breakdown.points', row)}</AppText>
          </HStack>
          <ProgressBar
            ratio={row.points / row.maxPoints}
            color="textSecondary"
            accessibilityLabel={null}
          />
        </VStack>
      ))}
      {inputs.length > 1 && (
        <AppText variant="caption">
          {getText('burnout.breakdown.averaged', { count: inputs.length })}
        </AppText>
      )}
    </Card>
  );
}
