import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { VStack } from '@/components/VStack';
import {
  BURNOUT_FACTORS,
  MAX_SCORE,
  MIN_ELEVATED_SCORE,
  MIN_HIGH_SCORE,
} from '@/domain/burnout/burnoutScore';
import { translate } from '@/i18n/translate';

import { BAND_COLORS } from './bandColors';

const BAND_RANGES = [
  { band: 'low', min: 0, max: MIN_ELEVATED_SCORE - 1 },
  { band: 'elevated', min: MIN_ELEVATED_SCORE, max: MIN_HIGH_SCORE - 1 },
  { band: 'high', min: MIN_HIGH_SCORE, max: MAX_SCORE },
] as const;

export function FormulaCard(): ReactElement {
  return (
    <Card leadIn={translate('burnout.formula.title')}>
      <AppText variant="secondary">{translate('burnout.formula.introduction')}</AppText>
      {BURNOUT_FACTORS.map((factor) => (
        <VStack key={factor} gap="none" accessible>
          <AppText variant="label">{translate(`burnout.factors.${factor}.name`)}</AppText>
          <AppText variant="secondary">{translate(`burnout.formula.${factor}`)}</AppText>
        </VStack>
      ))}
      <HStack wrap>
        {BAND_RANGES.map(({ band, min, max }) => (
          <Badge
            key={band}
            tone={BAND_COLORS[band]}
            label={translate('burnout.formula.bandRange', {
              band: translate(`burnout.bands.${band}`),
              min,
              max,
            })}
          />
        ))}
      </HStack>
    </Card>
  );
}
