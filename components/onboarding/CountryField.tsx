import type { ReactElement } from 'react';

import { CountryPicker } from '@/components/CountryPicker';
import { FieldError } from '@/components/FieldError';
import { VStack } from '@/components/VStack';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';

export function CountryField({ form }: { form: ProfileForm }): ReactElement {
  const { value, error, setValue } = useProfileField(form, 'country');

  return (
    <VStack>
      <FieldError message={error} />
      <CountryPicker value={value} onChange={setValue} />
    </VStack>
  );
}
