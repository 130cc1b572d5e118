import type { z } from 'zod/v3';

import { burnoutScoreSchema, checkInSchema } from '@/domain/burnout/schemas';
import {
  careerPlanSchema,
  milestoneSchema,
  networkItemSchema,
  planReviewSchema,
  skillGapSchema,
} from '@/domain/career/schemas';
import { coachMessageSchema, coachStepSchema, replyReportSchema } from '@/domain/coach/schemas';
import { diaryEntrySchema } from '@/domain/diary/schemas';
import { hoursEntrySchema, hoursTargetSchema } from '@/domain/hours/schemas';
import { pauseSchema } from '@/domain/pause/schemas';
import { meetingOverrideSchema, taskSchema } from '@/domain/planner/schemas';
import { clientSchema } from '@/domain/privacy/schemas';
import { profileSchema } from '@/domain/profile/schemas';
import { sponsorSchema } from '@/domain/sponsors/schemas';
import { concernItemSchema, winSchema } from '@/domain/tools/schemas';

/**
 * Every user collection. Persistence, sync, export and the Firestore rules derive from this table.
 * `partitionField` names the date field by whose month the records are stored.
 */
export const COLLECTION_DEFINITIONS = {
  profiles: { schema: profileSchema, partitionField: null },
  careerPlans: { schema: careerPlanSchema, partitionField: null },
  milestones: { schema: milestoneSchema, partitionField: null },
  skillGaps: { schema: skillGapSchema, partitionField: null },
  networkItems: { schema: networkItemSchema, partitionField: null },
  planReviews: { schema: planReviewSchema, partitionField: 'date' },
  sponsors: { schema: sponsorSchema, partitionField: null },
  clients: { schema: clientSchema, partitionField: null },
  tasks: { schema: taskSchema, partitionField: 'day' },
  meetingOverrides: { schema: meetingOverrideSchema, partitionField: 'day' },
  coachSteps: { schema: coachStepSchema, partitionField: 'date' },
  coachMessages: { schema: coachMessageSchema, partitionField: 'date' },
  replyReports: { schema: replyReportSchema, partitionField: 'createdAt' },
  pauses: { schema: pauseSchema, partitionField: null },
  checkIns: { schema: checkInSchema, partitionField: 'date' },
  diaryEntries: { schema: diaryEntrySchema, partitionField: 'date' },
  burnoutScores: { schema: burnoutScoreSchema, partitionField: 'date' },
  wins: { schema: winSchema, partitionField: 'date' },
  concernItems: { schema: concernItemSchema, partitionField: 'month' },
  hoursTargets: { schema: hoursTargetSchema, partitionField: null },
  hoursEntries: { schema: hoursEntrySchema, partitionField: 'weekStart' },
} as const satisfies Record<string, { schema: z.AnyZodObject; partitionField: string | null }>;

export type CollectionName = keyof typeof COLLECTION_DEFINITIONS;

export type RecordOf<Name extends CollectionName> = z.infer<
  (typeof COLLECTION_DEFINITIONS)[Name]['schema']
>;

export const COLLECTION_NAMES = Object.keys(COLLECTION_DEFINITIONS) as CollectionName[];
