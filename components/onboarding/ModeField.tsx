import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ChoiceGroup';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';
import { getText } from '@/i18n/getText';

const MODES = [
  { value: 'planner', icon: 'calendar-outline' },
  { value: 'diary', icon: 'mic-outline' },
] as const;

export function ModeField({ form }: { form: ProfileForm }): ReactElement {
  const { value, setValue } = useProfileField(form, 'mode');

  return (
    <ChoiceGroup
      accessibilityLabel={getText('onboarding.mode.title')}
      options={MODES.map((mode) => ({
        ...mode,
        title: getText(`onboarding.mode.${mode.value}.title`),
        description: getText(`onboarding.mode.${mode.value}.description`),
      }))}
      value={value}
      onChange={setValue}
    />
  );
}
