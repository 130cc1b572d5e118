import { z } from 'zod/v3';

import { normalizeNumerals } from '@/domain/text/normalizeNumerals';

const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’]\d{3})+$/;

/** Accepts "5.5", "5,5", "1,800", "1.800" and "1 800". Returns NaN for any other `text`. */
export function parseNumberText(text: string): number {
  const compactText = normalizeNumerals(text).replace(/\s/g, '');
  if (GROUPED_INTEGER_PATTERN.test(compactText)) {
    return Number(compactText.replace(/\D/g, ''));
  }
  return DECIMAL_PATTERN.test(compactText) ? Number(compactText.replace(',', '.')) : NaN;
}

/** Text typed into a numeric field. Pipe it into the field's schema. Blank text becomes null. */
export const numberTextSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : parseNumberText(text)));
