import {
  analyseDiaryRequestSchema,
  coachStepRequestSchema,
  sendCoachMessageRequestSchema,
} from '@/domain/ai/contracts';
import { type ModelClient, ModelError } from '@/functions/src/model/modelClient';

import { buildFakeChatReply } from './fakeChatReply';
import { buildFakeDiaryAnalysis } from './fakeDiaryAnalysis';
import { buildFakeStep } from './fakeStep';

/** A chat message or a transcript that contains this text makes the fake model fail. */
const MODEL_FAILURE_TRIGGER = '[model failure]';

function throwIfFailureRequested(text: string): void {
  if (text.includes(MODEL_FAILURE_TRIGGER)) {
    throw new ModelError('http_error', `input contains ${MODEL_FAILURE_TRIGGER}`);
  }
}

/** Deterministic: each reply is derived from its request by keyword matching and templates. */
export function createFakeModelClient(): ModelClient {
  return {
    async generateJson({ metadata, input }) {
      switch (metadata.callableName) {
        case 'coachStep': {
          const { context } = coachStepRequestSchema.parse(input);
          return { ...buildFakeStep(context), isCrisisDetected: false };
        }
        case 'sendCoachMessage': {
          const { context, messages } = sendCoachMessageRequestSchema.parse(input);
          const message = messages.at(-1)?.text ?? '';
          throwIfFailureRequested(message);
          return buildFakeChatReply(message, context);
        }
        case 'analyseDiary': {
          const { transcript, skills } = analyseDiaryRequestSchema.parse(input);
          throwIfFailureRequested(transcript);
          return buildFakeDiaryAnalysis(transcript, skills ?? []);
        }
      }
    },
  };
}
