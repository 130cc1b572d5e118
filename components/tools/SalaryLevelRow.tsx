import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { HStack } from '@/components/HStack';
import { VStack } from '@/components/VStack';
import { SalaryBandBar } from '@/components/tools/SalaryBandBar';
import type { LevelSalary } from '@/content/salaryMarkets';
import { formatSalary, formatSalaryRange } from '@/i18n/formatSalary';
import { getText } from '@/i18n/getText';

export type LevelMarker = 'current' | 'target';

const TONE_BY_MARKER = { current: 'accent', target: 'info' } as const;

interface SalaryLevelRowProps extends LevelSalary {
  ticks: readonly number[];
  marker: LevelMarker | undefined;
}

export function SalaryLevelRow({ level, band, ticks, marker }: SalaryLevelRowProps): ReactElement {
  const medianHint = band
    ? getText('tools.market.median', { amount: formatSalary(band.median, band.currency) })
    : undefined;

  return (
    <VStack gap="xxs" accessible accessibilityHint={medianHint}>
      <HStack justify="space-between" wrap>
        <HStack wrap style={{ flexShrink: 1 }}>
          <AppText variant="label" color={marker ? 'textPrimary' : 'textSecondary'}>
            {level.label}
          </AppText>
          {marker && (
            <Badge label={getText(`tools.market.${marker}`)} tone={TONE_BY_MARKER[marker]} />
          )}
        </HStack>
        <AppText variant={marker ? 'label' : 'secondary'}>
          {band ? formatSalaryRange(band) : getText('tools.market.profitShare')}
        </AppText>
      </HStack>
      {band ? (
        <SalaryBandBar
          band={band}
          ticks={ticks}
          color={marker ? TONE_BY_MARKER[marker] : 'textMuted'}
        />
      ) : (
        <AppText variant="caption">{getText('tools.market.profitShareNote')}</AppText>
      )}
    </VStack>
  );
}
