import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createChatCompletionsClient } from './model/chatCompletionsClient';

/** Below `AI_TIMEOUT_SECONDS`, so that a slow model produces an error code that the app handles. */
const MODEL_TIMEOUT_MS = 45_000;

const modelBaseUrl = defineString('MODEL_BASE_URL', {
  description: 'Base URL of a chat-completions-compatible API, without "/chat/completions".',
});
const modelName = defineString('MODEL_NAME', {
  description: 'Model identifier at MODEL_BASE_URL.',
});
const modelApiKey = defineSecret('MODEL_API_KEY');

export const { coachStep, sendCoachMessage, analyseDiary, deleteAccount } = createFunctions({
  modelSecrets: [modelApiKey],
  modelClient: createChatCompletionsClient(() => ({
    baseUrl: modelBaseUrl.value(),
    modelName: modelName.value(),
    apiKey: modelApiKey.value(),
    timeoutMs: MODEL_TIMEOUT_MS,
  })),
});
