import {
  type SendCoachMessageReply,
  sendCoachMessageReplySchema,
  sendCoachMessageRequestSchema,
  stepProposalSchema,
} from '@/domain/ai/contracts';

import { authorizeAiCall } from '../access/authorizeAiCall';
import type { IncomingCall } from '../access/caller';
import type { ModelClient } from '../model/modelClient';
import { requestModelReply } from '../model/requestModelReply';
import { buildCoachMessagePrompt } from '../prompts/coachMessagePrompt';
import { createReferenceSchemas, removeUnknownEmbedding } from './stepReferences';

export async function sendCoachMessage(
  call: IncomingCall,
  modelClient: ModelClient,
): Promise<SendCoachMessageReply> {
  const { uid, request } = await authorizeAiCall(call, sendCoachMessageRequestSchema);
  const { context } = request;

  // An invalid step becomes null, because the answer to the user's message is useful without it.
  const stepSchema = stepProposalSchema
    .extend(createReferenceSchemas(context))
    .nullable()
    .catch(null);
  const { reply, step, isCrisisDetected } = await requestModelReply(
    modelClient,
    {
      metadata: { callableName: 'sendCoachMessage', uid },
      instructions: buildCoachMessagePrompt(context.days),
      input: request,
    },
    sendCoachMessageReplySchema.extend({ step: stepSchema }),
  );

  const isStepAllowed = context.canProposeStep && !isCrisisDetected;
  return {
    reply,
    step: step && isStepAllowed ? removeUnknownEmbedding(step, context) : null,
    isCrisisDetected,
  };
}
