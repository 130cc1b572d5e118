import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ChoiceGroup';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';
import { translate } from '@/i18n/translate';

const MODES = [
  { value: 'planner', icon: 'calendar-outline' },
  { value: 'diary', icon: 'mic-outline' },
] as const;

export function ModeField({ form }: { form: ProfileForm }): ReactElement {
  const { value, setValue } = useProfileField(form, 'mode');

  return (
    <ChoiceGroup
      accessibilityLabel={translate('onboarding.mode.title')}
      options={MODES.map((mode) => ({
        ...mode,
        title: translate(`onboarding.mode.${mode.value}.title`),
        description: translate(`onboarding.mode.${mode.value}.description`),
      }))}
      value={value}
      onChange={setValue}
    />
  );
}
