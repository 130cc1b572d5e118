import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod/v3';

import { describeSchemaError } from '../describeSchemaError';
import { type ModelClient, ModelError, type ModelRequest } from './modelClient';

/**
 * The app reads `internal` as "offline" and `resource-exhausted` as the user's quota, so a model
 * failure uses neither code, not even after status 429.
 */
function convertToHttpsError(error: ModelError): HttpsError {
  const code = error.code === 'timeout' ? 'deadline-exceeded' : 'unavailable';
  return new HttpsError(code, `model request failed with ${error.code}`);
}

/** Calls the model and validates its reply. Logs hold the metadata and the outcome, never text. */
export async function requestModelReply<Reply>(
  modelClient: ModelClient,
  request: ModelRequest,
  replySchema: z.ZodType<Reply, z.ZodTypeDef, unknown>,
): Promise<Reply> {
  try {
    const parseResult = replySchema.safeParse(await modelClient.generateJson(request));
    if (!parseResult.success) {
      throw new ModelError('invalid_reply', describeSchemaError(parseResult.error));
    }
    return parseResult.data;
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    logger.warn('model request failed', {
      ...request.metadata,
      code: error.code,
      detail: error.message,
    });
    throw convertToHttpsError(error);
  }
}
