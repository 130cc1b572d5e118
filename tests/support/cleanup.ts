const cleanupCallbacks: (() => unknown)[] = [];

afterEach(async () => {
  for (const callback of cleanupCallbacks.splice(0).reverse()) await callback();
});

/** Runs `callback` after the current test. */
export function registerCleanup(callback: () => unknown) {
  cleanupCallbacks.push(callback);
}
