import { AI_CONTRACTS } from '@/domain/ai/contracts';
import type { AiFailureReason, AiService } from '@/services/ai/aiService';
import { callFunction } from '@/services/firebase/callFunction';
import type { FirebaseClients } from '@/services/firebase/firebaseClients';
import { getErrorCode } from '@/services/firebase/getErrorCode';

function getFailureReason(error: unknown): AiFailureReason {
  switch (getErrorCode(error)) {
    case 'functions/permission-denied':
      return 'subscription_required';
    case 'functions/resource-exhausted':
      return 'quota_exceeded';
    case 'functions/invalid-argument':
      return 'invalid_request';
    case 'functions/unavailable':
    case 'functions/deadline-exceeded':
      return 'model_failure';
    default:
      // The SDK reports a missing network as `functions/internal`.
      return 'unreachable';
  }
}

export function createFirebaseAiService(clients: FirebaseClients): AiService {
  return {
    async sendRequest(name, request) {
      try {
        const data = await callFunction(clients, name, request);
        const parsedReply = AI_CONTRACTS[name].replySchema.safeParse(data);
        return parsedReply.success
          ? { status: 'success', reply: parsedReply.data }
          : { status: 'failure', reason: 'model_failure' };
      } catch (error) {
        return { status: 'failure', reason: getFailureReason(error) };
      }
    },
  };
}
