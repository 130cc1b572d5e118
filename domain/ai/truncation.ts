import {
  type CoachContext,
  MAX_CONTEXT_BYTE_COUNT,
  MAX_CONTEXT_TEXT_LENGTH,
} from '@/domain/ai/coachContext';
import { mapFreeText } from '@/domain/ai/freeText';

const ELLIPSIS = '…';
const TEXT_LENGTH_REDUCTION_FACTOR = 0.7;
const TRAILING_FRAGMENT_PATTERN = /[A-Za-z-]{1,20}$|[\uD800-\uDBFF]$/;

/**
 * Truncates `text`, which must already be pseudonymised: half a name would match nothing and leak.
 * The trailing word fragment is removed, because half of "Client-AB" is another client's code name.
 */
export function truncatePseudonymizedText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, Math.max(0, maxLength - ELLIPSIS.length));
  return prefix.replace(TRAILING_FRAGMENT_PATTERN, '').trimEnd() + ELLIPSIS;
}

function countJsonBytes(value: object): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Truncates the longest texts of a pseudonymised `context` until it fits its byte limit. */
export function truncateContext(
  context: CoachContext,
  maxTextLength = MAX_CONTEXT_TEXT_LENGTH,
): CoachContext {
  const truncated = mapFreeText(context, (text) => truncatePseudonymizedText(text, maxTextLength));
  if (maxTextLength === 0 || countJsonBytes(truncated) <= MAX_CONTEXT_BYTE_COUNT) return truncated;
  return truncateContext(truncated, Math.floor(maxTextLength * TEXT_LENGTH_REDUCTION_FACTOR));
}
