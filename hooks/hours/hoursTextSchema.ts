import { z } from 'zod/v3';

import { parseHours } from '@/domain/hours/parseHours';

/** Text typed into an hours field. Blank text becomes null, and unreadable text gets `message`. */
export function createHoursTextSchema(
  message: string,
): z.ZodType<number | null, z.ZodTypeDef, string> {
  return z
    .string()
    .refine((text) => text.trim() === '' || parseHours(text) !== null, message)
    .transform(parseHours);
}
