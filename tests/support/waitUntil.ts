import { setImmediate, setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 3000;

export async function waitUntil(predicate: () => unknown) {
  for (let pollCount = 0; !(await predicate()); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) throw new Error(`Timeout waiting for ${predicate}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Lets every pending promise callback run. */
export function flushPromises() {
  return setImmediate();
}
