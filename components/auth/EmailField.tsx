import type { ReactElement } from 'react';

import { FormTextField } from '@/components/FormTextField';
import type { AuthForm } from '@/hooks/auth/useAuthForm';
import { getText } from '@/i18n/getText';

interface EmailFieldProps {
  authForm: AuthForm;
  /** Makes the return key submit the form instead of moving to the password. */
  isLastField?: boolean;
}

export function EmailField({ authForm, isLastField = false }: EmailFieldProps): ReactElement {
  const { form, submitForm } = authForm;

  return (
    <FormTextField
      control={form.control}
      name="email"
      label={getText('auth.email')}
      placeholder={getText('auth.emailPlaceholder')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      returnKeyType={isLastField ? 'send' : 'next'}
      submitBehavior="submit"
      onSubmitEditing={isLastField ? submitForm : () => form.setFocus('password')}
    />
  );
}
