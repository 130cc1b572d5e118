import { z } from 'zod/v3';

import { daySchema, idSchema } from '@/domain/records/fieldSchemas';

/** An account has one target, so its id is fixed. */
export const HOURS_TARGET_ID = 'current';

export const annualHoursSchema = z.number().min(1).max(4000);
export const weeklyHoursSchema = z.number().min(0).max(168);

/** The target of the current billing year. */
export const hoursTargetSchema = z.object({
  id: idSchema,
  yearStart: daySchema,
  /** Null when the user has removed the target. */
  annualHours: annualHoursSchema.nullable(),
  /** Hours billed from `yearStart` until the day before `openingDay`. */
  openingHours: z.number().min(0).max(5000),
  openingDay: daySchema,
  /** Weekdays off that are still to come in the billing year. */
  plannedLeaveDays: z.number().min(0).max(260),
});

/** The hours billed in one week. The id is `weekStart`, and null `hours` clears the figure. */
export const hoursEntrySchema = z.object({
  id: idSchema,
  weekStart: daySchema,
  hours: weeklyHoursSchema.nullable(),
});

export type HoursTarget = z.infer<typeof hoursTargetSchema>;
export type ActiveHoursTarget = HoursTarget & { annualHours: number };
export type HoursEntry = z.infer<typeof hoursEntrySchema>;
