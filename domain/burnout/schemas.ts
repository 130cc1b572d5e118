import { z } from 'zod/v3';

import { daySchema, idSchema, instantSchema, noteSchema } from '@/domain/records/fieldSchemas';

export const MAX_SCALE_VALUE = 10;
export const MAX_SLEEP_HOURS = 14;
export const SLEEP_STEP_HOURS = 0.5;

export const scaleValueSchema = z.number().int().min(0).max(MAX_SCALE_VALUE);
export const sleepHoursSchema = z.number().min(0).max(MAX_SLEEP_HOURS);

export const burnoutInputsSchema = z.object({
  energy: scaleValueSchema,
  sleepHours: sleepHoursSchema,
  workload: scaleValueSchema,
  /** How well the user switched off from work: high is healthy. */
  detachment: scaleValueSchema,
});

export const checkInSchema = burnoutInputsSchema.extend({
  id: idSchema,
  date: daySchema,
  at: instantSchema,
  slot: z.enum(['morning', 'evening']),
  note: noteSchema.nullable(),
});

export const burnoutScoreSchema = z.object({
  id: idSchema,
  date: daySchema,
  /** Null once the day has no inputs left. */
  score: z.number().int().min(0).max(100).nullable(),
  sources: z.array(z.enum(['checkin', 'diary'])).max(2),
});

export type BurnoutInputs = z.infer<typeof burnoutInputsSchema>;
export type CheckIn = z.infer<typeof checkInSchema>;
export type BurnoutScore = z.infer<typeof burnoutScoreSchema>;
