import type { ReactElement } from 'react';

import { TextField } from '@/components/TextField';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';
import { getText } from '@/i18n/getText';

export function PqeField({
  form,
  autoFocus,
}: {
  form: ProfileForm;
  autoFocus?: boolean;
}): ReactElement {
  const { value, error, setValue } = useProfileField(form, 'pqeYears');

  return (
    <TextField
      label={getText('onboarding.pqe.label')}
      hint={getText('onboarding.pqe.hint')}
      keyboardType="number-pad"
      autoFocus={autoFocus}
      value={value}
      error={error}
      onChangeText={setValue}
    />
  );
}
