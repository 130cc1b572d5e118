import { useRef } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';

import type { Credentials, signInSchema } from '@/domain/auth/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { getText } from '@/i18n/getText';
import { AuthError, type AuthFailureReason } from '@/services/auth/authService';

/** Failures that concern one field appear beside it. The others concern the whole form. */
const FIELD_BY_REASON: Partial<Record<AuthFailureReason, keyof Credentials>> = {
  invalidEmail: 'email',
  emailInUse: 'email',
  weakPassword: 'password',
  invalidCredentials: 'password',
};

export interface AuthForm {
  form: UseFormReturn<Credentials, unknown, Credentials>;
  isSubmitting: boolean;
  formError: string | undefined;
  submitForm: () => Promise<void>;
}

export function useAuthForm(
  schema: typeof signInSchema,
  sendRequest: (credentials: Credentials) => Promise<void>,
  initialEmail = '',
): AuthForm {
  const form = useZodForm(schema, { email: initialEmail, password: '' });
  const { isSubmitting, errors } = useFormState({ control: form.control });
  // The keyboard's return key can submit again while the button is busy.
  const isRequestPendingRef = useRef(false);

  function showFailure(error: unknown): void {
    const reason = error instanceof AuthError ? error.reason : 'unknown';
    form.setError(FIELD_BY_REASON[reason] ?? 'root', {
      message: getText(`auth.errors.${reason}`),
    });
  }

  async function submitForm(): Promise<void> {
    if (isRequestPendingRef.current) {
      return;
    }
    isRequestPendingRef.current = true;
    await form.handleSubmit((credentials) => sendRequest(credentials).catch(showFailure))();
    isRequestPendingRef.current = false;
  }

  return { form, isSubmitting, formError: errors.root?.message, submitForm };
}
