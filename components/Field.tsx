import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { VStack } from '@/components/VStack';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string | null;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <VStack gap="xs">
      {label !== undefined && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </VStack>
  );
}
