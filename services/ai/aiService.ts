import type { AiCallableName, AiReplyByName, AiRequestByName } from '@/domain/ai/contracts';

export type AiFailureReason =
  /** The call did not reach the model: no network, or no valid session. */
  | 'unreachable'
  /** The model timed out, refused or returned an invalid reply. */
  | 'model_failure'
  | 'quota_exceeded'
  | 'subscription_required'
  /** The callable rejects the payload, so repeating it cannot succeed. */
  | 'invalid_request';

export type AiResult<Reply> =
  { status: 'success'; reply: Reply } | { status: 'failure'; reason: AiFailureReason };

export interface AiService {
  /** Sends a pseudonymised `request`. Never rejects: a failure is a result. */
  sendRequest<Name extends AiCallableName>(
    name: Name,
    request: AiRequestByName[Name],
  ): Promise<AiResult<AiReplyByName[Name]>>;
}
