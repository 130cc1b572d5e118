import { z } from 'zod/v3';

import { subscriptionTermSchema } from '@/domain/billing/schemas';

import { grantSubscription } from '../src/operator/grantSubscription';
import { baseOptionsSchema, runOperatorScript } from './runOperatorScript';

void runOperatorScript({
  usage:
    'npm run grant-subscription -- --project ID --email ADDRESS --term monthly|quarterly|yearly',
  optionsSchema: baseOptionsSchema.extend({
    email: z.string().trim().email(),
    term: subscriptionTermSchema,
  }),
  async execute({ email, term }) {
    const { expiresAt } = await grantSubscription(email, term, new Date());
    console.log(`Granted a ${term} subscription to ${email}. It expires at ${expiresAt}.`);
  },
});
