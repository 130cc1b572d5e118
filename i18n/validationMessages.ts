import type { z } from 'zod/v3';

import { formatNumber } from '@/i18n/format';
import { getText } from '@/i18n/getText';

function translateMinimum({ type, minimum }: z.ZodTooSmallIssue): string {
  const limit = formatNumber(Number(minimum));
  switch (type) {
    case 'string':
      return minimum === 1
        ? getText('common.validation.required')
        : getText('common.validation.minLength', { limit });
    case 'array':
      return getText('common.validation.minItems', { count: Number(minimum) });
    default:
      return getText('common.validation.minValue', { limit });
  }
}

function translateMaximum({ type, maximum }: z.ZodTooBigIssue): string {
  const limit = formatNumber(Number(maximum));
  switch (type) {
    case 'string':
      return getText('common.validation.maxLength', { limit });
    case 'array':
      return getText('common.validation.maxItems', { limit });
    default:
      return getText('common.validation.maxValue', { limit });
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
        return getText('common.validation.integer');
      }
      return issue.expected === 'number'
        ? getText('common.validation.number')
        : getText('common.validation.required');
    case 'invalid_enum_value':
    case 'invalid_union_discriminator':
      return getText('common.validation.choice');
    case 'invalid_string':
      return issue.validation === 'email'
        ? getText('common.validation.email')
        : getText('common.validation.invalid');
    default:
      return getText('common.validation.invalid');
  }
}

/** Gives each zod issue the message shown beside its field, which names any limit. */
export const translatedErrorMap: z.ZodErrorMap = (issue) => ({ message: translateIssue(issue) });

/** Validates one value outside a form. Returns the first message, or undefined if it is valid. */
export function getValidationMessage(schema: z.ZodTypeAny, value: unknown): string | undefined {
  const result = schema.safeParse(value, { errorMap: translatedErrorMap });
  return result.error?.issues[0]?.message;
}
