import { z } from 'zod/v3';

import { daySchema, idSchema } from '@/domain/records/fieldSchemas';

export const pauseSchema = z.object({
  id: idSchema,
  reason: z.enum(['crunch', 'leave']),
  startDay: daySchema,
  /** The first day on which steps are proposed again. */
  resumeDay: daySchema,
  isReturnCompleted: z.boolean(),
});

export type Pause = z.infer<typeof pauseSchema>;
