import type { z } from 'zod/v3';

import { formatNumber } from '@/i18n/format';
import { translate } from '@/i18n/translate';

function translateMinimum({ type, minimum }: z.ZodTooSmallIssue): string {
  const limit = formatNumber(Number(minimum));
  switch (type) {
    case 'string':
      return minimum === 1
        ? translate('common.validation.required')
        : translate('common.validation.minLength', { limit });
    case 'array':
      return translate('common.validation.minItems', { count: Number(minimum) });
    default:
      return translate('common.validation.minValue', { limit });
  }
}

function translateMaximum({ type, maximum }: z.ZodTooBigIssue): string {
  const limit = formatNumber(Number(maximum));
  switch (type) {
    case 'string':
      return translate('common.validation.maxLength', { limit });
    case 'array':
      return translate('common.validation.maxItems', { limit });
    default:
      return translate('common.validation.maxValue', { limit });
  }
}

function translateIssue(issue: z.ZodIssueOptionalMessage): string {
  switch (issue.code) {
    case 'too_small':
      return translateMinimum(issue);
    case 'too_big':
      return translateMaximum(issue);
    case 'invalid_type':
      if (issue.expected === 'integer') {
        return translate('common.validation.integer');
      }
      return issue.expected === 'number'
        ? translate('common.validation.number')
        : translate('common.validation.required');
    case 'invalid_enum_value':
    case 'invalid_union_discriminator':
      return translate('common.validation.choice');
    case 'invalid_string':
      return issue.validation === 'email'
        ? translate('common.validation.email')
        : translate('common.validation.invalid');
    default:
      return translate('common.validation.invalid');
  }
}

/** Gives each zod issue the message shown beside its field, which names any limit. */
export const translatedErrorMap: z.ZodErrorMap = (issue) => ({ message: translateIssue(issue) });

/** Validates one value outside a form. Returns the first message, or undefined if it is valid. */
export function getValidationMessage(schema: z.ZodTypeAny, value: unknown): string | undefined {
  const result = schema.safeParse(value, { errorMap: translatedErrorMap });
  return result.error?.issues[0]?.message;
}
