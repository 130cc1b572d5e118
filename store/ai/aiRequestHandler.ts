import type {
  AiCallableName,
  AiReplyByName,
  AiRequestByName,
  RejectionReason,
} from '@/domain/ai/contracts';
import type { LocalNow } from '@/domain/time/zonedTime';
import type { AppThunk, RootState } from '@/store/types';

/** Connects one kind of AI request to its records. A handler sees real names only. */
export interface AiRequestHandler<Name extends AiCallableName> {
  /** When this is false, the queue drops the request and any reply to it. */
  isAwaitingReply(state: RootState, recordId: string, today: string): boolean;
  /** Returns untruncated texts, or null to drop the request. */
  buildRequest(state: RootState, recordId: string, now: LocalNow): AiRequestByName[Name] | null;
  /** A rejected reply is requested once more. */
  findRejectionReason?(
    state: RootState,
    recordId: string,
    reply: AiReplyByName[Name],
    now: LocalNow,
  ): RejectionReason | null;
  applyReply(recordId: string, reply: AiReplyByName[Name]): AppThunk;
  /** Replaces the call for a user who declined AI processing. Returns whether it had an answer. */
  answerOnDevice?(recordId: string): AppThunk<boolean>;
}
