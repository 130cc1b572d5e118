import { buildFakeChatReply } from '@/dev/functions/fakeModel/fakeChatReply';
import { buildFakeDiaryAnalysis } from '@/dev/functions/fakeModel/fakeDiaryAnalysis';
import { buildFakeStep } from '@/dev/functions/fakeModel/fakeStep';
import type { AiCallableName, AiReplyByName, AiRequestByName } from '@/domain/ai/contracts';
import type { AiFailureReason, AiService } from '@/services/ai/aiService';

type ReplyOverrides = { [Name in AiCallableName]?: Partial<AiReplyByName[Name]> };

export interface FakeAiService extends AiService {
  /** Every call so far, oldest first. */
  readonly calls: { name: AiCallableName; request: AiRequestByName[AiCallableName] }[];
  /** Makes every later call fail with `reason`. Null restores success. */
  setFailure(reason: AiFailureReason | null): void;
  /** Replaces fields of every later reply, by callable name. */
  setReplyOverrides(overrides: ReplyOverrides): void;
  /** Keeps later calls pending until the returned function is called. */
  deferReplies(): () => void;
}

const REPLY_BUILDERS: {
  [Name in AiCallableName]: (request: AiRequestByName[Name]) => AiReplyByName[Name];
} = {
  coachStep: ({ context }) => ({ ...buildFakeStep(context), isCrisisDetected: false }),
  sendCoachMessage: ({ context, messages }) =>
    buildFakeChatReply(messages.at(-1)?.text ?? '', context),
  analyseDiary: ({ transcript, skills }) => buildFakeDiaryAnalysis(transcript, skills ?? []),
};

/** Answers in process, with the same replies as the fake model of the dev functions. */
export function createFakeAiService(): FakeAiService {
  const calls: FakeAiService['calls'] = [];
  let failureReason: AiFailureReason | null = null;
  let replyOverrides: ReplyOverrides = {};
  let deferral = Promise.resolve();

  return {
    calls,
    async sendRequest(name, request) {
      calls.push({ name, request });
      await deferral;
      if (failureReason) return { status: 'failure', reason: failureReason };
      return {
        status: 'success',
        reply: { ...REPLY_BUILDERS[name](request), ...replyOverrides[name] },
      };
    },
    setFailure(reason) {
      failureReason = reason;
    },
    setReplyOverrides(overrides) {
      replyOverrides = overrides;
    },
    deferReplies() {
      let resolveDeferral = (): void => {};
      deferral = new Promise((resolve) => {
        resolveDeferral = resolve;
      });
      return resolveDeferral;
    },
  };
}
