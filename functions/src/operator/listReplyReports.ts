import { getFirestore } from 'firebase-admin/firestore';
import type { z } from 'zod/v3';

import { replyReportSchema } from '@/domain/coach/schemas';
import { idSchema } from '@/domain/records/fieldSchemas';

const reportDocumentSchema = replyReportSchema.extend({ userId: idSchema });

/** Returns every user's reports from `firstDay` (UTC) on, newest first. */
export async function listReplyReports(
  firstDay: string,
): Promise<z.infer<typeof reportDocumentSchema>[]> {
  const snapshot = await getFirestore()
    .collectionGroup('replyReports')
    .where('createdAt', '>=', firstDay)
    .orderBy('createdAt', 'desc')
    .get();
  return snapshot.docs.map((document) => reportDocumentSchema.parse(document.data()));
}
