import type { ReactElement } from 'react';

import { LabeledSlider } from '@/components/LabeledSlider';
import { VStack } from '@/components/VStack';
import { useServices } from '@/context/ServicesContext';
import { BURNOUT_FACTORS, type BurnoutFactor } from '@/domain/burnout/burnoutScore';
import {
  type BurnoutInputs,
  MAX_SCALE_VALUE,
  MAX_SLEEP_HOURS,
  SLEEP_STEP_HOURS,
} from '@/domain/burnout/schemas';
import { getText } from '@/i18n/getText';

import { formatFactorValue } from './formatFactorValue';

const SLEEP_RANGE = { max: MAX_SLEEP_HOURS, step: SLEEP_STEP_HOURS };
const SCALE_RANGE = { max: MAX_SCALE_VALUE, step: 1 };

interface BurnoutSlidersProps {
  inputs: BurnoutInputs;
  onChange: (inputs: BurnoutInputs) => void;
}

export function BurnoutSliders({ inputs, onChange }: BurnoutSlidersProps): ReactElement {
  const { haptics } = useServices();

  function changeInput(factor: BurnoutFactor, value: number): void {
    if (value === inputs[factor]) return;
    haptics.playSelection();
    onChange({ ...inputs, [factor]: value });
  }

  return (
    <VStack gap="sm" justify="space-around" style={{ flexGrow: 1 }}>
      {BURNOUT_FACTORS.map((factor) => (
        <LabeledSlider
          key={factor}
          {...(factor === 'sleepHours' ? SLEEP_RANGE : SCALE_RANGE)}
          label={getText(`burnout.factors.${factor}.question`)}
          minLabel={getText(`burnout.factors.${factor}.minLabel`)}
          maxLabel={getText(`burnout.factors.${factor}.maxLabel`)}
          value={inputs[factor]}
          valueText={formatFactorValue(factor, inputs[factor])}
          onChange={(value) => changeInput(factor, value)}
        />
      ))}
    </VStack>
  );
}
