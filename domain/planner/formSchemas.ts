import { z } from 'zod/v3';

import { parseDurationMinutes } from './parseDurationMinutes';
import { meetingOverrideSchema, taskSchema } from './schemas';

const durationTextSchema = z.string().transform(parseDurationMinutes);

export const taskFormSchema = taskSchema
  .pick({ title: true, day: true, deepWork: true, clientId: true })
  .extend({ minutes: durationTextSchema.pipe(taskSchema.shape.minutes) });

export const meetingTimeFormSchema = z.object({
  minutes: durationTextSchema.pipe(meetingOverrideSchema.shape.minutes.unwrap()),
});

export type TaskFormInput = z.input<typeof taskFormSchema>;
export type TaskFields = z.output<typeof taskFormSchema>;
