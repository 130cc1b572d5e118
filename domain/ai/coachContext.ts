import { z } from 'zod/v3';

import { skillRatingSchema } from '@/domain/career/schemas';
import { coachStepSchema } from '@/domain/coach/schemas';
import { ladderSchema, professionSchema } from '@/domain/profile/schemas';
import { countSchema, daySchema, idSchema } from '@/domain/records/fieldSchemas';

/** Upper bound of the serialised context, in UTF-8 bytes. */
export const MAX_CONTEXT_BYTE_COUNT = 15_500;
export const MAX_CONTEXT_TEXT_LENGTH = 400;
export const CONTEXT_DAY_COUNT = 7;

/** Maximum item count of each list, so that the context does not grow with the account. */
export const CONTEXT_LIST_LIMITS = {
  areas: 6,
  milestones: 8,
  milestoneSkills: 3,
  networkStrategy: 5,
  skillGaps: 10,
  tasksPerDay: 4,
  scores: 14,
  wins: 6,
  recentSteps: 8,
  stepChain: 6,
  sponsors: 6,
} as const;

const textSchema = z.string().max(MAX_CONTEXT_TEXT_LENGTH);

const profileSchema = z.object({
  profession: professionSchema,
  /** Display labels, not level ids. */
  currentLevel: textSchema,
  targetLevel: textSchema,
  /** Practice areas or focus areas. */
  areas: z.array(textSchema).max(CONTEXT_LIST_LIMITS.areas),
  pqeYears: countSchema.nullable(),
  ladder: ladderSchema.nullable(),
  country: z.string().length(2),
});

const milestoneSchema = z.object({
  id: idSchema,
  title: textSchema,
  completionCriterion: textSchema.nullable(),
  skills: z.array(textSchema).max(CONTEXT_LIST_LIMITS.milestoneSkills),
  dueDate: daySchema.nullable(),
});

const planSchema = z.object({
  /** The milestone that the next step should serve; null when `milestones` is empty. */
  targetMilestoneId: idSchema.nullable(),
  /** Unfinished milestones: the target first, then the others in plan order. */
  milestones: z.array(milestoneSchema).max(CONTEXT_LIST_LIMITS.milestones),
  completedMilestoneCount: countSchema,
  networkStrategy: z.array(textSchema).max(CONTEXT_LIST_LIMITS.networkStrategy),
  promotionDate: daySchema.nullable(),
});

const skillGapSchema = z.object({
  skill: textSchema,
  current: skillRatingSchema,
  required: skillRatingSchema,
  /** Number of wins tagged with the skill. */
  evidenceCount: countSchema,
});

const taskSchema = z.object({
  id: idSchema,
  title: textSchema,
  minutes: countSchema,
  deepWork: z.boolean(),
});

const contextDaySchema = z.object({
  day: daySchema,
  /** Calendar time as a total. Event titles are never sent. */
  busyMinutes: countSchema,
  /** Zero for today once it is evening. */
  freeMinutes: countSchema,
  /** The day's longest unfinished tasks. */
  tasks: z.array(taskSchema).max(CONTEXT_LIST_LIMITS.tasksPerDay),
});

const stepSchema = z.object({
  text: textSchema,
  milestoneId: idSchema,
  minutes: countSchema,
  /** The scheduled day, or the suggested day of a step that was never scheduled. */
  day: daySchema.nullable(),
  embeddedTaskId: idSchema.nullable(),
  /** `superseded` means that the proposal was declined or replaced. */
  state: z.enum([...coachStepSchema.shape.state.options, 'followup_due']),
});

const sponsorSchema = z.object({
  /** A code name once the request is pseudonymised. */
  name: textSchema,
  role: textSchema,
  stance: textSchema,
  daysSinceContact: countSchema.nullable(),
  isOverdue: z.boolean(),
  nextRequest: textSchema.nullable(),
});

const scoreSchema = z.object({ day: daySchema, score: countSchema.max(100) });
const winSchema = z.object({ day: daySchema, text: textSchema });

export const coachContextSchema = z.object({
  today: daySchema,
  profile: profileSchema,
  plan: planSchema,
  /** Largest gap first. */
  skillGaps: z.array(skillGapSchema).max(CONTEXT_LIST_LIMITS.skillGaps),
  /** Today and the following days. */
  days: z.array(contextDaySchema).min(1).max(CONTEXT_DAY_COUNT),
  /** Burnout scores, oldest first. Empty without wellbeing consent. */
  scores: z.array(scoreSchema).max(CONTEXT_LIST_LIMITS.scores),
  /** Newest first. */
  wins: z.array(winSchema).max(CONTEXT_LIST_LIMITS.wins),
  /** Steps outside `stepChain`, newest first, the active step included. */
  recentSteps: z.array(stepSchema).max(CONTEXT_LIST_LIMITS.recentSteps),
  /** Earlier attempts at the step being adapted, oldest first. The last one is the parent. */
  stepChain: z.array(stepSchema).max(CONTEXT_LIST_LIMITS.stepChain),
  /** Overdue contacts first. */
  sponsors: z.array(sponsorSchema).max(CONTEXT_LIST_LIMITS.sponsors),
  /** Upper bound for the `minutes` of a proposal. */
  maxStepMinutes: countSchema,
  /** True when a high burnout score determines `maxStepMinutes`. */
  isBurnoutCapped: z.boolean(),
  /** False while a step is scheduled or awaits follow-up, during a pause, and with no milestone. */
  canProposeStep: z.boolean(),
});

export type CoachContext = z.infer<typeof coachContextSchema>;
export type ContextDay = z.infer<typeof contextDaySchema>;
export type ContextMilestone = z.infer<typeof milestoneSchema>;
export type ContextSkillGap = z.infer<typeof skillGapSchema>;
export type ContextSponsor = z.infer<typeof sponsorSchema>;
export type ContextStep = z.infer<typeof stepSchema>;
