import type { ReactElement } from 'react';

import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { EmailField } from '@/components/auth/EmailField';
import { LegalNotice } from '@/components/auth/LegalNotice';
import { PasswordField } from '@/components/auth/PasswordField';
import { TextLink } from '@/components/TextLink';
import { useServices } from '@/context/ServicesContext';
import { signUpSchema } from '@/domain/auth/schemas';
import { useAuthForm } from '@/hooks/auth/useAuthForm';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';

export function SignUpScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { auth } = useServices();
  const authForm = useAuthForm(signUpSchema, ({ email, password }) => auth.signUp(email, password));

  return (
    <AuthFormScreen
      authForm={authForm}
      title={getText('auth.signUp.title')}
      description={getText('auth.signUp.description')}
      submitLabel={getText('auth.signUp.action')}
    >
      <EmailField authForm={authForm} />
      <PasswordField authForm={authForm} isNewPassword />
      <TextLink
        label={getText('auth.signUp.hasAccount')}
        onPress={() => navigation.replace('SignIn')}
      />
      <LegalNotice />
    </AuthFormScreen>
  );
}
