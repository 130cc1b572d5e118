import { z } from 'zod/v3';

import { profileSchema } from '@/domain/profile/schemas';
import { idSchema } from '@/domain/records/fieldSchemas';

const amountSchema = z.number().int().positive();

/** Annual base pay. Despite their names, `p25` and `p75` bound an estimate and not a survey. */
export const salaryBandSchema = profileSchema
  .pick({ country: true, profession: true, ladder: true })
  .extend({
    level: idSchema,
    p25: amountSchema,
    median: amountSchema,
    p75: amountSchema,
    currency: z.enum(['USD', 'GBP', 'EUR']),
    year: z.number().int(),
  });

export type SalaryBand = z.infer<typeof salaryBandSchema>;

/** The rise between the medians of two bands, as a whole percentage. */
export function calculateIncreasePercent(lowerBand: SalaryBand, higherBand: SalaryBand): number {
  return Math.round((100 * (higherBand.median - lowerBand.median)) / lowerBand.median);
}
