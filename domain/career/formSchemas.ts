import { z } from 'zod/v3';

import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { daySchema, idSchema, noteSchema } from '@/domain/records/fieldSchemas';

import { milestoneSchema, networkItemSchema, skillGapSchema, skillRatingSchema } from './schemas';

export const milestoneFormSchema = milestoneSchema
  .pick({ title: true, criterion: true, skills: true, dueDate: true })
  .extend({ shouldActivate: z.boolean() });

export const skillFormSchema = skillGapSchema.pick({ skill: true, current: true, required: true });

export const networkItemFormSchema = networkItemSchema.pick({ text: true });

export const reviewFormSchema = z.object({
  /** Holds only the ratings that the user changed. */
  ratingBySkillGapId: z.record(skillRatingSchema),
  completedMilestoneIds: z.array(idSchema),
  /** An entry with a blank title is ignored. */
  newMilestones: z.array(z.object({ title: z.string().trim().max(MAX_TITLE_LENGTH) })),
  note: noteSchema,
  nextReviewAt: daySchema,
});

export type MilestoneFormValues = z.infer<typeof milestoneFormSchema>;
export type SkillFormValues = z.infer<typeof skillFormSchema>;
export type ReviewFormValues = z.infer<typeof reviewFormSchema>;
