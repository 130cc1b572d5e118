import { z } from 'zod/v3';

import { skillRatingSchema } from './schemas';

// Tests validate the bundled content against these schemas. Production code imports only the
// types, so that validation adds nothing to launch time.

const MAX_SMALLER_FORM_MINUTES = 10;

const contentIdSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const titleSchema = z.string().min(3).max(70);
const sentenceSchema = z.string().min(20).max(200);
const minutesSchema = z.number().int().min(5).max(90).multipleOf(5);

const catalogStepSchema = z
  .object({
    text: sentenceSchema,
    minutes: minutesSchema,
    deepWork: z.boolean(),
    rationale: sentenceSchema,
    /** The name of the skill that the step builds. */
    skill: titleSchema,
    smaller: z.object({
      text: sentenceSchema,
      minutes: minutesSchema.max(MAX_SMALLER_FORM_MINUTES),
    }),
    /** `text` has a `{task}` placeholder for the title of an already planned task. */
    embedded: z.object({ text: sentenceSchema.includes('{task}'), minutes: minutesSchema }),
  })
  .refine((step) => step.smaller.minutes < step.minutes, 'smaller.minutes must be below minutes');

const milestoneTemplateSchema = z.object({
  id: contentIdSchema,
  title: titleSchema,
  completionCriterion: sentenceSchema,
  steps: z.array(catalogStepSchema).min(3),
});

const skillDefinitionSchema = z.object({
  id: contentIdSchema,
  name: titleSchema,
  rubric: z.object({ level1: sentenceSchema, level3: sentenceSchema, level5: sentenceSchema }),
});

const skillRequirementSchema = z.object({
  skill: skillDefinitionSchema,
  /** The usual rating at the start of the transition. It applies until the user rates the skill. */
  typical: skillRatingSchema,
  required: skillRatingSchema,
});

export const planTemplateSchema = z.object({
  milestones: z.array(milestoneTemplateSchema).min(4).max(8),
  skills: z.array(skillRequirementSchema).min(6).max(8),
  networkStrategy: z.array(sentenceSchema).min(4),
});

export type CatalogStep = z.infer<typeof catalogStepSchema>;
export type MilestoneTemplate = z.infer<typeof milestoneTemplateSchema>;
export type SkillDefinition = z.infer<typeof skillDefinitionSchema>;
export type SkillRubric = SkillDefinition['rubric'];
export type PlanTemplate = z.infer<typeof planTemplateSchema>;

/** One promotion within a plan: the level that it reaches and the template that leads there. */
export interface PlanStage {
  levelId: string;
  template: PlanTemplate;
}
