import { z } from 'zod/v3';

import {
  daySchema,
  idSchema,
  instantSchema,
  taskMinutesSchema,
  titleSchema,
} from '@/domain/records/fieldSchemas';

export const taskSchema = z.object({
  id: idSchema,
  title: titleSchema,
  day: daySchema,
  minutes: taskMinutesSchema,
  deepWork: z.boolean(),
  clientId: idSchema.nullable(),
  source: z.enum(['user', 'coach']),
  stepId: idSchema.nullable(),
  done: z.boolean(),
  createdAt: instantSchema,
});

/** Meeting minutes entered by hand. The id is the day, and null `minutes` restores the calendar's figure. */
export const meetingOverrideSchema = z.object({
  id: idSchema,
  day: daySchema,
  minutes: z.number().int().min(0).max(1440).nullable(),
});

export type Task = z.infer<typeof taskSchema>;
export type MeetingOverride = z.infer<typeof meetingOverrideSchema>;
