import type { ReactElement } from 'react';

import { TextField } from '@/components/TextField';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';
import { translate } from '@/i18n/translate';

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
      label={translate('onboarding.pqe.label')}
      hint={translate('onboarding.pqe.hint')}
      keyboardType="number-pad"
      autoFocus={autoFocus}
      value={value}
      error={error}
      onChangeText={setValue}
    />
  );
}
