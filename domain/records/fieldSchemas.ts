import { z } from 'zod/v3';

import {
  MAX_NOTE_LENGTH,
  MAX_TASK_MINUTES,
  MAX_TITLE_LENGTH,
  MIN_TASK_MINUTES,
} from '@/domain/limits';

export const idSchema = z.string().min(1).max(128);
export const daySchema = z.string().regex(/^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$/);
export const monthSchema = z.string().regex(/^[0-9]{4}-(0[1-9]|1[0-2])$/);
export const timeOfDaySchema = z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/);
/** A UTC instant in the format of `Date.toISOString()`, so that string order is time order. */
export const instantSchema = z.string().regex(/^[0-9-]{10}T[0-9:]{8}[.][0-9]{3}Z$/);
export const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH);
export const taskMinutesSchema = z.number().int().min(MIN_TASK_MINUTES).max(MAX_TASK_MINUTES);
export const countSchema = z.number().int().min(0);
