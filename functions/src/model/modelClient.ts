import type { AiCallableName } from '@/domain/ai/contracts';

export interface ModelRequest {
  /** Identifies the call in logs. It is never sent to the model. */
  metadata: { callableName: AiCallableName; uid: string };
  /** The prompt. It contains no user text. */
  instructions: string;
  /** The callable's validated request, sent as JSON in a separate message. */
  input: unknown;
}

export interface ModelClient {
  /** Resolves with the model's unvalidated JSON reply, or rejects with a `ModelError`. */
  generateJson(request: ModelRequest): Promise<unknown>;
}

export type ModelErrorCode = 'timeout' | 'network_error' | 'http_error' | 'invalid_reply';

/** `message` is logged, so it never quotes the request or the model's reply. */
export class ModelError extends Error {
  readonly code: ModelErrorCode;

  constructor(code: ModelErrorCode, message: string) {
    super(message);
    this.name = 'ModelError';
    this.code = code;
  }
}
