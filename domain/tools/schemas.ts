import { z } from 'zod/v3';

import {
  daySchema,
  idSchema,
  instantSchema,
  monthSchema,
  noteSchema,
  titleSchema,
} from '@/domain/records/fieldSchemas';

export const winSchema = z.object({
  id: idSchema,
  date: daySchema,
  text: noteSchema.min(1),
  source: z.enum(['user', 'diary', 'coach']),
  skillGapIds: z.array(idSchema).max(20),
  result: titleSchema.nullable(),
  witness: titleSchema.nullable(),
  createdAt: instantSchema,
});

/** One line of a month's Concern and Influence sheet. */
export const concernItemSchema = z.object({
  id: idSchema,
  month: monthSchema,
  list: z.enum(['concerns', 'influence']),
  text: titleSchema,
  createdAt: instantSchema,
});

export type Win = z.infer<typeof winSchema>;
export type ConcernItem = z.infer<typeof concernItemSchema>;
