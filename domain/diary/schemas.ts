import { z } from 'zod/v3';

import { MAX_DIARY_WIN_COUNT, MAX_SUGGESTED_SKILL_COUNT } from '@/domain/ai/contracts';
import { scaleValueSchema, sleepHoursSchema } from '@/domain/burnout/schemas';
import { MAX_TRANSCRIPT_LENGTH } from '@/domain/limits';
import {
  countSchema,
  daySchema,
  idSchema,
  instantSchema,
  noteSchema,
} from '@/domain/records/fieldSchemas';

export const transcriptSchema = z.string().trim().min(1).max(MAX_TRANSCRIPT_LENGTH);

export const diaryEntrySchema = z.object({
  id: idSchema,
  date: daySchema,
  transcript: transcriptSchema,
  answered: z.array(z.boolean()).length(5),
  /** The four inputs count towards the score only when `confirmed`. */
  status: z.enum(['pending', 'analysed', 'confirmed']),
  energy: scaleValueSchema.nullable(),
  sleepHours: sleepHoursSchema.nullable(),
  workload: scaleValueSchema.nullable(),
  detachment: scaleValueSchema.nullable(),
  wins: z.array(noteSchema).max(MAX_DIARY_WIN_COUNT),
  /** The plan skills suggested for each of `wins`. Flat, because Firestore forbids nested arrays. */
  winSkills: z
    .array(z.object({ winIndex: countSchema, skillGapId: idSchema }))
    .max(MAX_DIARY_WIN_COUNT * MAX_SUGGESTED_SKILL_COUNT),
  progress: noteSchema,
  summary: noteSchema,
  provenance: z.enum(['ai', 'user']),
  isCrisisDetected: z.boolean(),
  createdAt: instantSchema,
});

export type DiaryEntry = z.infer<typeof diaryEntrySchema>;
