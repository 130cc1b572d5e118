import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PageHeading } from '@/components/PageHeading';
import { Screen } from '@/components/Screen';
import type { AuthForm } from '@/hooks/auth/useAuthForm';

interface AuthFormScreenProps {
  authForm: AuthForm;
  title: string;
  description: string;
  submitLabel: string;
  children: ReactNode;
}

export function AuthFormScreen({
  authForm,
  title,
  description,
  submitLabel,
  children,
}: AuthFormScreenProps): ReactElement {
  const { formError, isSubmitting, submitForm } = authForm;

  return (
    <Screen
      leading="back"
      sideMargin="lg"
      footer={
        <>
          {formError !== undefined && <Banner tone="danger" message={formError} />}
          <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <PageHeading title={title} description={description} />
      {children}
    </Screen>
  );
}
