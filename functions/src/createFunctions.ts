import { initializeApp } from 'firebase-admin/app';
import { type CallableFunction, type CallableOptions, onCall } from 'firebase-functions/https';

import type { AiCallableName } from '@/domain/ai/contracts';
import { FUNCTIONS_REGION } from '@/domain/region';

import { analyseDiary } from './callables/analyseDiary';
import { coachStep } from './callables/coachStep';
import { deleteAccount } from './callables/deleteAccount';
import { sendCoachMessage } from './callables/sendCoachMessage';
import type { ModelClient } from './model/modelClient';

/** Below the 70 s after which the app's Firebase SDK abandons a call. */
const AI_TIMEOUT_SECONDS = 60;
const DELETION_TIMEOUT_SECONDS = 540;
/** Bounds the cost of a traffic spike, because a Cloud Billing budget only sends alerts. */
const MAX_INSTANCE_COUNT = 10;

interface FunctionDependencies {
  modelClient: ModelClient;
  /** Secrets that `modelClient` reads. Only the AI callables receive them. */
  modelSecrets: CallableOptions['secrets'];
}

type Callables = Record<
  AiCallableName | 'deleteAccount',
  CallableFunction<unknown, Promise<unknown>>
>;

export function createFunctions({ modelClient, modelSecrets }: FunctionDependencies): Callables {
  initializeApp();

  const baseOptions = { region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCE_COUNT };
  const aiOptions = { ...baseOptions, timeoutSeconds: AI_TIMEOUT_SECONDS, secrets: modelSecrets };
  const deletionOptions = { ...baseOptions, timeoutSeconds: DELETION_TIMEOUT_SECONDS };

  return {
    coachStep: onCall(aiOptions, (call) => coachStep(call, modelClient)),
    sendCoachMessage: onCall(aiOptions, (call) => sendCoachMessage(call, modelClient)),
    analyseDiary: onCall(aiOptions, (call) => analyseDiary(call, modelClient)),
    deleteAccount: onCall(deletionOptions, deleteAccount),
  };
}
