import type { AiCallableName, RejectionReason } from '@/domain/ai/contracts';
import type { AiFailureReason } from '@/services/ai/aiService';

/** Bounds automatic retries, so that they cannot use up the daily quota. */
const MAX_MODEL_FAILURE_COUNT = 3;

export interface AiRequestKey<Name extends AiCallableName = AiCallableName> {
  kind: Name;
  /** The record that awaits the reply. The payload is built from it at send time. */
  recordId: string;
}

export type AiRequestPhase =
  /** Sent after the next successful pull. */
  | 'ready'
  | 'sending'
  /** Becomes ready after the retry delay. */
  | 'backing_off'
  /** Becomes ready on the next foreground or on Retry. */
  | 'suspended'
  /** Cannot succeed until the user edits or discards it. */
  | 'failed';

export type AiRequestFailure =
  | AiFailureReason
  /** The pseudonymised text exceeds its limit, because a code name is longer than its name. */
  | 'too_long'
  /** Neither the re-request nor the catalog gave a step that differs from the earlier ones. */
  | 'no_different_step';

export interface AiRequest extends AiRequestKey {
  phase: AiRequestPhase;
  /** Identifies the call in flight. The result of any other call is ignored. */
  callId: string | null;
  failure: AiRequestFailure | null;
  failureCount: number;
  modelFailureCount: number;
  /** Why the first reply was rejected. A second rejection fails the request. */
  rejectionReason: RejectionReason | null;
}

export function hasRequestKey(request: AiRequestKey, key: AiRequestKey): boolean {
  return request.kind === key.kind && request.recordId === key.recordId;
}

export function getPhaseAfterFailure(
  failure: AiRequestFailure,
  modelFailureCount: number,
): AiRequestPhase {
  switch (failure) {
    case 'unreachable':
      return 'backing_off';
    case 'model_failure':
      return modelFailureCount < MAX_MODEL_FAILURE_COUNT ? 'backing_off' : 'suspended';
    case 'quota_exceeded':
    case 'subscription_required':
      return 'suspended';
    case 'invalid_request':
    case 'too_long':
    case 'no_different_step':
      return 'failed';
  }
}
