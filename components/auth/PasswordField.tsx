import { type ReactElement, useState } from 'react';

import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { MIN_PASSWORD_LENGTH } from '@/domain/auth/schemas';
import type { AuthForm } from '@/hooks/auth/useAuthForm';
import { getText } from '@/i18n/getText';

interface PasswordFieldProps {
  authForm: AuthForm;
  isNewPassword?: boolean;
}

export function PasswordField({
  authForm,
  isNewPassword = false,
}: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      control={authForm.form.control}
      name="password"
      label={getText('auth.password')}
      hint={
        isNewPassword ? getText('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH }) : undefined
      }
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      returnKeyType="go"
      onSubmitEditing={authForm.submitForm}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          accessibilityLabel={getText(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
