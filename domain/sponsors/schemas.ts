import { z } from 'zod/v3';

import { listedNameSchema } from '@/domain/privacy/schemas';
import { daySchema, noteSchema } from '@/domain/records/fieldSchemas';

export const sponsorSchema = listedNameSchema.extend({
  codeName: z.string().regex(/^Person-[A-Z]{1,4}$/),
  role: z.enum(['decisionMaker', 'sponsor', 'influencer', 'mentor']),
  stance: z.enum(['advocate', 'supportive', 'neutral', 'sceptical', 'unknown']),
  lastContactOn: daySchema.nullable(),
  nextRequest: noteSchema,
});

export type Sponsor = z.infer<typeof sponsorSchema>;
export type SponsorRole = Sponsor['role'];
export type SponsorStance = Sponsor['stance'];

export const SPONSOR_ROLES = sponsorSchema.shape.role.options;
export const SPONSOR_STANCES = sponsorSchema.shape.stance.options;
export const SUPPORTING_STANCES: readonly SponsorStance[] = ['advocate', 'supportive'];
