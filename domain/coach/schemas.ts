import { z } from 'zod/v3';

import { MAX_CHAT_MESSAGE_LENGTH } from '@/domain/limits';
import {
  countSchema,
  daySchema,
  idSchema,
  instantSchema,
  noteSchema,
  taskMinutesSchema,
} from '@/domain/records/fieldSchemas';

export const chatTextSchema = z.string().trim().min(1).max(MAX_CHAT_MESSAGE_LENGTH);

/** The author of a text: the AI model, the on-device coach (`catalog`) or the user. */
const provenanceSchema = z.enum(['ai', 'catalog', 'user']);

export const coachStepSchema = z.object({
  id: idSchema,
  /** The day of creation. */
  date: daySchema,
  milestoneId: idSchema,
  text: noteSchema.min(1),
  rationale: noteSchema,
  minutes: taskMinutesSchema,
  suggestedDay: daySchema,
  deepWork: z.boolean(),
  embeddedTaskId: idSchema.nullable(),
  scheduledDay: daySchema.nullable(),
  scheduleCount: countSchema,
  /** `followup_due` is derived from `scheduledDay` and never stored. */
  state: z.enum(['proposed', 'scheduled', 'done', 'partly', 'no_time', 'skipped', 'superseded']),
  parentStepId: idSchema.nullable(),
  attempt: z.number().int().min(1),
  provenance: provenanceSchema,
  isCrisisDetected: z.boolean(),
  createdAt: instantSchema,
});

/** The fields that the user can edit. */
export const stepFieldsSchema = coachStepSchema.pick({ text: true, minutes: true, deepWork: true });

export const coachMessageSchema = z.object({
  id: idSchema,
  date: daySchema,
  provenance: provenanceSchema,
  text: chatTextSchema,
  isCrisisDetected: z.boolean(),
  createdAt: instantSchema,
});

export const replyReportSchema = z.object({
  id: idSchema,
  reportedRecordId: idSchema,
  /** Pseudonymised, because the operator reads it. */
  text: chatTextSchema,
  reason: z.enum(['harmful', 'offensive', 'inaccurate', 'other']),
  createdAt: instantSchema,
});

export type Provenance = z.infer<typeof provenanceSchema>;
export type CoachStep = z.infer<typeof coachStepSchema>;
export type StepFields = z.infer<typeof stepFieldsSchema>;
export type CoachMessage = z.infer<typeof coachMessageSchema>;
export type ReplyReport = z.infer<typeof replyReportSchema>;
