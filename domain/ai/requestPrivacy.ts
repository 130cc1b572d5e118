// Every AI request passes through `pseudonymizeRequest`, and every reply through `restoreReply`.
import type { AiCallableName, AiRequestByName, ChatTurn } from '@/domain/ai/contracts';
import { mapFreeText } from '@/domain/ai/freeText';
import { truncateContext, truncatePseudonymizedText } from '@/domain/ai/truncation';
import { MAX_CHAT_MESSAGE_LENGTH, MAX_NOTE_LENGTH } from '@/domain/limits';
import type { ProtectedName } from '@/domain/privacy/protectedName';
import { pseudonymizeText, restoreClientNames } from '@/domain/privacy/pseudonymizer';

/** Leaves room for the sentence about the step's duration that the device appends. */
const MAX_RESTORED_RATIONALE_LENGTH = 1_500;

/** The limit of the record field that stores each reply field. The default is MAX_NOTE_LENGTH. */
const MAX_LENGTH_BY_REPLY_FIELD: Partial<Record<string, number>> = {
  reply: MAX_CHAT_MESSAGE_LENGTH,
  rationale: MAX_RESTORED_RATIONALE_LENGTH,
};

/** The last message is never truncated: if it is too long, the user is asked to edit it. */
function truncateHistory(messages: ChatTurn[]): ChatTurn[] {
  return messages.map((message, index) =>
    index === messages.length - 1
      ? message
      : { ...message, text: truncatePseudonymizedText(message.text, MAX_CHAT_MESSAGE_LENGTH) },
  );
}

/** Replaces `names` in every free-text field of `request`, and only then applies size limits. */
export function pseudonymizeRequest<Request extends AiRequestByName[AiCallableName]>(
  request: Request,
  names: readonly ProtectedName[],
): Request {
  const payload = mapFreeText(request, (text) => pseudonymizeText(text, names));
  if ('context' in payload) payload.context = truncateContext(payload.context);
  if ('messages' in payload) payload.messages = truncateHistory(payload.messages);
  return payload;
}

/** A name can be longer than its code name, so a restored text can exceed `maxLength`. */
function restoreWithinLength(
  pseudonymizedText: string,
  names: readonly ProtectedName[],
  maxLength: number,
): string {
  const restoredText = restoreClientNames(pseudonymizedText, names);
  if (restoredText.length <= maxLength) return restoredText;
  const reducedLength = Math.floor((pseudonymizedText.length * maxLength) / restoredText.length);
  const reducedText = truncatePseudonymizedText(pseudonymizedText, reducedLength);
  return restoreWithinLength(reducedText, names, maxLength);
}

/** `names` must be the list that pseudonymised the request. */
export function restoreReply<Reply extends object>(
  reply: Reply,
  names: readonly ProtectedName[],
): Reply {
  return mapFreeText(reply, (text, fieldName) =>
    restoreWithinLength(text, names, MAX_LENGTH_BY_REPLY_FIELD[fieldName] ?? MAX_NOTE_LENGTH),
  );
}

/** Truncates a `text` that a later request can include, without splitting any of `names`. */
export function truncateOutsideNames(
  text: string,
  names: readonly ProtectedName[],
  maxLength: number,
): string {
  if (text.length <= maxLength) return text;
  return restoreWithinLength(pseudonymizeText(text, names), names, maxLength);
}
