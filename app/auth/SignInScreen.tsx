import type { ReactElement } from 'react';

import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { EmailField } from '@/components/auth/EmailField';
import { PasswordField } from '@/components/auth/PasswordField';
import { RetainedDataNotice } from '@/components/auth/RetainedDataNotice';
import { HStack } from '@/components/HStack';
import { TextLink } from '@/components/TextLink';
import { useServices } from '@/context/ServicesContext';
import { signInSchema } from '@/domain/auth/schemas';
import { useAuthForm } from '@/hooks/auth/useAuthForm';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';

export function SignInScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { auth } = useServices();
  const authForm = useAuthForm(signInSchema, ({ email, password }) => auth.signIn(email, password));

  function openPasswordReset(): void {
    navigation.navigate('ResetPassword', { email: authForm.form.getValues('email') });
  }

  return (
    <AuthFormScreen
      authForm={authForm}
      title={getText('auth.signIn.title')}
      description={getText('auth.signIn.description')}
      submitLabel={getText('auth.signIn.action')}
    >
      <RetainedDataNotice />
      <EmailField authForm={authForm} />
      <PasswordField authForm={authForm} />
      <HStack justify="space-between" wrap>
        <TextLink label={getText('auth.signIn.forgotPassword')} onPress={openPasswordReset} />
        <TextLink
          label={getText('auth.signIn.noAccount')}
          color="textSecondary"
          onPress={() => navigation.replace('SignUp')}
        />
      </HStack>
    </AuthFormScreen>
  );
}
