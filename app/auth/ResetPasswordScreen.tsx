import { type ReactElement, useState } from 'react';

import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { EmailField } from '@/components/auth/EmailField';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useServices } from '@/context/ServicesContext';
import { type Credentials, passwordResetSchema } from '@/domain/auth/schemas';
import { useAuthForm } from '@/hooks/auth/useAuthForm';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { getText } from '@/i18n/getText';

export function ResetPasswordScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { email: initialEmail } = useRouteParams<'ResetPassword'>();
  const { auth } = useServices();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);

  async function sendResetLink({ email }: Credentials): Promise<void> {
    await auth.sendPasswordReset(email);
    setRecipientEmail(email);
  }

  const authForm = useAuthForm(passwordResetSchema, sendResetLink, initialEmail);

  if (recipientEmail === null) {
    return (
      <AuthFormScreen
        authForm={authForm}
        title={getText('auth.reset.title')}
        description={getText('auth.reset.description')}
        submitLabel={getText('auth.reset.action')}
      >
        <EmailField authForm={authForm} isLastField />
      </AuthFormScreen>
    );
  }
  return (
    <Screen leading="back" sideMargin="lg">
      <EmptyState
        icon="mail-outline"
        title={getText('auth.reset.sentTitle')}
        message={getText('auth.reset.sentMessage', { email: recipientEmail })}
        actionLabel={getText('auth.reset.backToSignIn')}
        onAction={() => navigation.goBack()}
      >
        <Button
          label={getText('auth.reset.changeAddress')}
          variant="ghost"
          onPress={() => setRecipientEmail(null)}
        />
      </EmptyState>
    </Screen>
  );
}
