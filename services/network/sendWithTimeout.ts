export const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Rejects after `REQUEST_TIMEOUT_MS`, or when `signal` aborts. The request itself cannot be
 * cancelled, so it may still reach the server.
 */
export async function sendWithTimeout<Result>(
  sendRequest: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  if (signal?.aborted) throw new Error('Request not sent: signal is aborted');

  let interrupt = (): void => undefined;
  const interruption = new Promise<never>((_resolve, reject) => {
    interrupt = () =>
      reject(new Error(`Request aborted, or timed out after ${REQUEST_TIMEOUT_MS} ms`));
  });
  const timeoutId = setTimeout(interrupt, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', interrupt);
  try {
    return await Promise.race([sendRequest(), interruption]);
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', interrupt);
  }
}
