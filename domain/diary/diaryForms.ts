import { z } from 'zod/v3';

import { MAX_DIARY_WIN_COUNT } from '@/domain/ai/contracts';
import { mapFactors } from '@/domain/burnout/burnoutScore';
import { DEFAULT_INPUTS } from '@/domain/burnout/checkIns';
import { type BurnoutInputs, burnoutInputsSchema } from '@/domain/burnout/schemas';
import { idSchema, noteSchema } from '@/domain/records/fieldSchemas';

import { type DiaryEntry, transcriptSchema } from './schemas';

export const diaryConfirmationSchema = z.object({
  inputs: burnoutInputsSchema,
  wins: z
    .array(z.object({ text: noteSchema, skillGapIds: z.array(idSchema) }))
    .max(MAX_DIARY_WIN_COUNT),
  progress: noteSchema,
});

export const diaryEditSchema = z.object({
  transcript: transcriptSchema,
  inputs: burnoutInputsSchema,
  progress: noteSchema,
  summary: noteSchema,
});

export type DiaryConfirmation = z.infer<typeof diaryConfirmationSchema>;
export type DiaryEdit = z.infer<typeof diaryEditSchema>;

/** Takes each input that `entry` lacks from `fallbackInputs`. */
export function getEntryInputs(entry: DiaryEntry, fallbackInputs = DEFAULT_INPUTS): BurnoutInputs {
  return mapFactors((factor) => entry[factor] ?? fallbackInputs[factor]);
}
