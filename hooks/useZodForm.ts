import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';

import { translatedErrorMap } from '@/i18n/validationMessages';

/** `useForm` with `schema` as its rules and translated error messages. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef & { typeName: string }, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { errorMap: translatedErrorMap, path: [], async: true }),
    defaultValues,
  });
}
