import { z } from 'zod/v3';

import {
  countSchema,
  idSchema,
  instantSchema,
  timeOfDaySchema,
  titleSchema,
} from '@/domain/records/fieldSchemas';

/** An account has one profile, so its id is fixed. */
export const PROFILE_ID = 'current';
export const DEFAULT_DAILY_CAPACITY_MINUTES = 480;
/** Version of the consent wording. It is stored with each consent. */
export const CONSENT_VERSION = 1;

export const professionSchema = z.enum(['lawyer', 'consultant']);
export const ladderSchema = z.enum(['mbb', 'big4', 'other']);

export const profileSchema = z.object({
  id: idSchema,
  profession: professionSchema,
  practiceAreas: z.array(titleSchema).max(30),
  pqeYears: z.number().int().min(0).max(60).nullable(),
  focusAreas: z.array(titleSchema).max(30),
  ladder: ladderSchema.nullable(),
  currentLevel: idSchema,
  targetLevel: idSchema,
  country: z.string().regex(/^[A-Z]{2}$/),
  focusStart: timeOfDaySchema,
  focusEnd: timeOfDaySchema,
  dailyCapacityMin: z.number().int().min(60).max(1200),
  mode: z.enum(['planner', 'diary']),
  wellbeingConsentAt: instantSchema.nullable(),
  wellbeingConsentVersion: countSchema.nullable(),
  aiConsentStatus: z.enum(['undecided', 'granted', 'declined']),
  aiConsentAt: instantSchema.nullable(),
  aiConsentVersion: countSchema.nullable(),
  employerSupportPhone: z.string().trim().max(40).nullable(),
  createdAt: instantSchema,
});

export type Profession = z.infer<typeof professionSchema>;
export type Profile = z.infer<typeof profileSchema>;
