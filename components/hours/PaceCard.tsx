import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { ProgressBar } from '@/components/ProgressBar';
import { VStack } from '@/components/VStack';
import { formatPaceStatus } from '@/components/hours/formatPaceStatus';
import { formatDay, formatNumber } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { HoursProgress } from '@/store/hours/hoursSelectors';

export function PaceCard({ target, pace }: Pick<HoursProgress, 'target' | 'pace'>): ReactElement {
  const color = pace.status === 'behind' ? 'warning' : 'accent';

  return (
    <Card variant="featured">
      <VStack gap="none">
        <AppText variant="caption">
          {pace.averageWeeklyHours === null
            ? getText('hours.notStarted')
            : getText('hours.asOf', { day: formatDay(pace.lastRecordedDay) })}
        </AppText>
        <AppText role="heading" variant="hero" color={color}>
          {formatPaceStatus(pace)}
        </AppText>
      </VStack>
      <ProgressBar
        ratio={pace.billedHours / target.annualHours}
        color={color}
        height={8}
        accessibilityLabel={null}
      />
      <HStack justify="space-between" wrap>
        <AppText variant="label">
          {getText('hours.progress', {
            billed: formatNumber(pace.billedHours),
            target: formatNumber(target.annualHours),
          })}
        </AppText>
        {pace.remainingHours > 0 && (
          <AppText variant="secondary">
            {getText('hours.remaining', { hours: formatNumber(pace.remainingHours) })}
          </AppText>
        )}
      </HStack>
    </Card>
  );
}
