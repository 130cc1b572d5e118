import { z } from 'zod/v3';

import {
  countSchema,
  daySchema,
  idSchema,
  instantSchema,
  noteSchema,
  titleSchema,
} from '@/domain/records/fieldSchemas';

export const MAX_MILESTONE_COUNT = 100;
export const MAX_SKILL_COUNT = 40;
export const MAX_SKILL_RATING = 5;

export const skillRatingSchema = z.number().int().min(1).max(MAX_SKILL_RATING);

export const careerPlanSchema = z.object({
  id: idSchema,
  currentLevel: idSchema,
  targetLevel: idSchema,
  promotionDate: daySchema.nullable(),
  lastReviewAt: daySchema,
  nextReviewAt: daySchema,
  startedOn: daySchema,
  archivedOn: daySchema.nullable(),
  createdAt: instantSchema,
});

export const milestoneSchema = z.object({
  id: idSchema,
  planId: idSchema,
  /** Null for a milestone that the user wrote. */
  templateMilestoneId: idSchema.nullable(),
  /** The level that the milestone leads to. Null for a milestone that the user wrote. */
  levelId: idSchema.nullable(),
  order: countSchema,
  title: titleSchema,
  criterion: noteSchema,
  skills: z.array(titleSchema).max(MAX_SKILL_COUNT),
  status: z.enum(['open', 'active', 'done']),
  dueDate: daySchema.nullable(),
  completedOn: daySchema.nullable(),
});

export const skillGapSchema = z.object({
  id: idSchema,
  planId: idSchema,
  /** Null for a criterion of the user's own firm. */
  templateSkillId: idSchema.nullable(),
  skill: titleSchema,
  current: skillRatingSchema,
  required: skillRatingSchema,
  /** False while `current` is still the template's typical rating. */
  isSelfRated: z.boolean(),
});

export const networkItemSchema = z.object({
  id: idSchema,
  planId: idSchema,
  order: countSchema,
  text: noteSchema.min(1),
  isDone: z.boolean(),
});

export const planReviewSchema = z.object({
  id: idSchema,
  planId: idSchema,
  date: daySchema,
  periodStart: daySchema,
  skillRatings: z
    .array(
      z.object({
        skillGapId: idSchema,
        skill: titleSchema,
        previous: skillRatingSchema,
        current: skillRatingSchema,
      }),
    )
    .max(MAX_SKILL_COUNT),
  completedMilestoneTitles: z.array(titleSchema).max(MAX_MILESTONE_COUNT),
  addedMilestoneTitles: z.array(titleSchema).max(MAX_MILESTONE_COUNT),
  doneStepCount: countSchema,
  winCount: countSchema,
  note: noteSchema,
  createdAt: instantSchema,
});

export type CareerPlan = z.infer<typeof careerPlanSchema>;
export type Milestone = z.infer<typeof milestoneSchema>;
export type SkillGap = z.infer<typeof skillGapSchema>;
export type NetworkItem = z.infer<typeof networkItemSchema>;
export type PlanReview = z.infer<typeof planReviewSchema>;
