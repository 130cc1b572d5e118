import {
  type CoachStepReply,
  coachStepReplySchema,
  coachStepRequestSchema,
} from '@/domain/ai/contracts';

import { authorizeAiCall } from '../access/authorizeAiCall';
import type { IncomingCall } from '../access/caller';
import type { ModelClient } from '../model/modelClient';
import { requestModelReply } from '../model/requestModelReply';
import { buildCoachStepPrompt } from '../prompts/coachStepPrompt';
import { createReferenceSchemas, removeUnknownEmbedding } from './stepReferences';

export async function coachStep(
  call: IncomingCall,
  modelClient: ModelClient,
): Promise<CoachStepReply> {
  const { uid, request } = await authorizeAiCall(call, coachStepRequestSchema);
  const { context } = request;

  const reply = await requestModelReply(
    modelClient,
    {
      metadata: { callableName: 'coachStep', uid },
      instructions: buildCoachStepPrompt(context.days),
      input: request,
    },
    coachStepReplySchema.extend(createReferenceSchemas(context)),
  );
  return removeUnknownEmbedding(reply, context);
}
