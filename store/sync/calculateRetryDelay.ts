const INITIAL_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 300_000;

/**
 * Exponential backoff, capped at `MAX_RETRY_DELAY_MS`. `jitterRatio`, from 0 to 1, scales the delay
 * from half to full, so that devices do not retry in step after an outage.
 */
export function calculateRetryDelayMs(failureCount: number, jitterRatio = Math.random()): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + jitterRatio)) / 2;
}
