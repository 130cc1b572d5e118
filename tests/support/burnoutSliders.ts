import { fireEvent, screen } from '@testing-library/react-native';

import { BURNOUT_FACTORS } from '@/domain/burnout/burnoutScore';
import type { BurnoutInputs } from '@/domain/burnout/schemas';
import { translate } from '@/i18n/translate';

export async function setBurnoutSliders(inputs: BurnoutInputs) {
  for (const factor of BURNOUT_FACTORS) {
    const slider = await screen.findByLabelText(translate(`burnout.factors.${factor}.question`));
    fireEvent(slider, 'valueChange', inputs[factor]);
  }
}
