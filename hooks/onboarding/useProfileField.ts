import { type FieldPathValue, useController } from 'react-hook-form';

import type { ProfileForm, ProfileFormValues } from './profileForm';

interface ProfileField<Value> {
  value: Value;
  error: string | undefined;
  setValue: (value: Value) => void;
}

export function useProfileField<Name extends keyof ProfileFormValues>(
  form: ProfileForm,
  name: Name,
): ProfileField<FieldPathValue<ProfileFormValues, Name>> {
  const { field, fieldState } = useController({ control: form.control, name });

  return {
    value: field.value,
    error: fieldState.error?.message,
    setValue(value) {
      // The form revalidates on change only after a submit, and Onboarding validates before one.
      form.clearErrors(name);
      field.onChange(value);
    },
  };
}
