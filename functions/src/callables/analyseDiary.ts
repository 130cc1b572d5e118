import { z } from 'zod/v3';

import {
  type AnalyseDiaryReply,
  analyseDiaryReplySchema,
  analyseDiaryRequestSchema,
  MAX_SUGGESTED_SKILL_COUNT,
} from '@/domain/ai/contracts';

import { authorizeAiCall } from '../access/authorizeAiCall';
import type { IncomingCall } from '../access/caller';
import type { ModelClient } from '../model/modelClient';
import { requestModelReply } from '../model/requestModelReply';
import { DIARY_PROMPT } from '../prompts/diaryPrompt';

// An analysis is useful without suggested skills, so invalid ones do not fail the call.
const modelReplySchema = analyseDiaryReplySchema.extend({
  winSkills: z.array(z.array(z.string())).catch([]),
});

export async function analyseDiary(
  call: IncomingCall,
  modelClient: ModelClient,
): Promise<AnalyseDiaryReply> {
  const { uid, request } = await authorizeAiCall(call, analyseDiaryRequestSchema);

  const reply = await requestModelReply(
    modelClient,
    { metadata: { callableName: 'analyseDiary', uid }, instructions: DIARY_PROMPT, input: request },
    modelReplySchema,
  );

  // One list per win, restricted to the skills that the request names.
  const knownSkills = new Set(request.skills);
  const winSkills = reply.wins.map((_, index) =>
    (reply.winSkills[index] ?? [])
      .filter((skill) => knownSkills.has(skill))
      .slice(0, MAX_SUGGESTED_SKILL_COUNT),
  );
  return { ...reply, winSkills };
}
