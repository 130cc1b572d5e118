import Slider from '@react-native-community/slider';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { BURNOUT_FACTORS } from '@/domain/burnout/burnoutScore';
import type { BurnoutInputs } from '@/domain/burnout/schemas';
import { getText } from '@/i18n/getText';

export async function setBurnoutSliders(inputs: BurnoutInputs) {
  for (const factor of BURNOUT_FACTORS) {
    const control = await screen.findByLabelText(getText(`burnout.factors.${factor}.question`));
    fireEvent(within(control).UNSAFE_getByType(Slider), 'valueChange', inputs[factor]);
  }
}
