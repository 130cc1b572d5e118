import { z } from 'zod/v3';

import { instantSchema } from '@/domain/records/fieldSchemas';

export const subscriptionTermSchema = z.enum(['monthly', 'quarterly', 'yearly']);

/** The document `users/{uid}/subscription/current`, which only the server writes. */
export const subscriptionSchema = z.object({
  active: z.boolean(),
  term: subscriptionTermSchema,
  expiresAt: instantSchema,
});

export type SubscriptionTerm = z.infer<typeof subscriptionTermSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
