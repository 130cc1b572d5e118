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
import { translate } from '@/i18n/translate';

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
        title={translate('auth.reset.title')}
        description={translate('auth.reset.description')}
        submitLabel={translate('auth.reset.action')}
      >
        <EmailField authForm={authForm} isLastField />
      </AuthFormScreen>
    );
  }
  return (
    <Screen leading="back" sideMargin="lg">
      <EmptyState
        icon="mail-outline"
        title={translate('auth.reset.sentTitle')}
        message={translate('auth.reset.sentMessage', { email: recipientEmail })}
        actionLabel={translate('auth.reset.backToSignIn')}
        onAction={() => navigation.goBack()}
      >
        <Button
          label={translate('auth.reset.changeAddress')}
          variant="ghost"
          onPress={() => setRecipientEmail(null)}
        />
      </EmptyState>
    </Screen>
  );
}
