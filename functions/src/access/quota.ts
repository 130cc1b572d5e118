import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod/v3';

import { MAX_DAILY_AI_CALL_COUNT } from '@/domain/limits';
import { countSchema, daySchema } from '@/domain/records/fieldSchemas';
import { formatUtcDay } from '@/domain/time/days';

import { getDeletionMarkerReference, getUsageReference } from '../documentReferences';
import { assertAccountNotDeleted } from './caller';

const usageSchema = z.object({ day: daySchema, callCount: countSchema }).optional();

/** Counts one AI call. The day is in UTC, so that changing the phone's time zone resets nothing. */
export async function consumeDailyQuota(uid: string, now: Date): Promise<void> {
  const day = formatUtcDay(now);
  const usageReference = getUsageReference(uid);

  await getFirestore().runTransaction(async (transaction) => {
    // Read in the transaction, so that a concurrent deleteAccount leaves no usage document.
    assertAccountNotDeleted(await transaction.get(getDeletionMarkerReference(uid)));

    const usage = usageSchema.parse((await transaction.get(usageReference)).data());
    const callCount = usage?.day === day ? usage.callCount : 0;
    if (callCount >= MAX_DAILY_AI_CALL_COUNT) {
      throw new HttpsError(
        'resource-exhausted',
        `AI call count for ${day} reached the limit of ${MAX_DAILY_AI_CALL_COUNT}`,
      );
    }
    transaction.set(usageReference, { day, callCount: callCount + 1 });
  });
}
