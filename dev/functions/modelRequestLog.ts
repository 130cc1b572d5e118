import { type CollectionReference, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod/v3';

import { AI_CALLABLE_NAMES } from '@/domain/ai/contracts';
import { type IncomingCall, requireCallerUid } from '@/functions/src/access/caller';
import { getUserReference } from '@/functions/src/documentReferences';
import type { ModelClient } from '@/functions/src/model/modelClient';

const recordedRequestSchema = z.object({
  callableName: z.enum(AI_CALLABLE_NAMES),
  instructions: z.string(),
  inputJson: z.string(),
});

export type RecordedModelRequest = z.infer<typeof recordedRequestSchema>;

/** In Firestore, because the emulator runs each function in its own process. */
function getRequestCollection(uid: string): CollectionReference {
  return getUserReference(uid).collection('devModelRequests');
}

/** Decorates `modelClient`, so that tests can read everything that the model received. */
export function recordModelRequests(modelClient: ModelClient): ModelClient {
  return {
    async generateJson(request) {
      await getRequestCollection(request.metadata.uid).add({
        callableName: request.metadata.callableName,
        instructions: request.instructions,
        inputJson: JSON.stringify(request.input),
        receivedAt: Timestamp.now(),
      });
      return modelClient.generateJson(request);
    },
  };
}

/** Oldest first. */
export async function listCallerModelRequests(call: IncomingCall): Promise<RecordedModelRequest[]> {
  const snapshot = await getRequestCollection(requireCallerUid(call)).orderBy('receivedAt').get();
  return snapshot.docs.map((document) => recordedRequestSchema.parse(document.data()));
}
