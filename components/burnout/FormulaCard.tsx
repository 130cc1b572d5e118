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
import { getText } from '@/i18n/getText';

import { BAND_COLORS } from './bandColors';

const BAND_RANGES = [
  { band: 'low', min: 0, max: MIN_ELEVATED_SCORE - 1 },
  { band: 'elevated', min: MIN_ELEVATED_SCORE, max: MIN_HIGH_SCORE - 1 },
  { band: 'high', min: MIN_HIGH_SCORE, max: MAX_SCORE },
] as const;

export function FormulaCard(): ReactElement {
  return (
    <Card leadIn={getText('burnout.formula.title')}>
      <AppText variant="secondary">{getText('burnout.formula.introduction')}</AppText>
      {BURNOUT_FACTORS.map((factor) => (
        <VStack key={factor} gap="none" accessible>
          <AppText variant="label">{getText(`burnout.factors.${factor}.name`)}</AppText>
          <AppText variant="secondary">{getText(`burnout.formula.${factor}`)}</AppText>
        </VStack>
      ))}
      <HStack wrap>
        {BAND_RANGES.map(({ band, min, max }) => (
          <Badge
            key={band}
            tone={BAND_COLORS[band]}
            label={getText('burnout.formula.bandRange', {
              band: getText(`burnout.bands.${band}`),
              min,
              max,
            })}
          />
        ))}
      </HStack>
    </Card>
  );
}
