import type { FakeNetworkService } from './fakes/fakeNetworkService';

/** Makes the Firebase SDK meet real request failures while `network` is offline. Returns the undo function. */
export function blockFetchWhileOffline(network: FakeNetworkService): () => void {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = (input, init) =>
    network.isOnline()
      ? originalFetch(input, init)
      : Promise.reject(new TypeError('Network request failed'));

  return () => {
    globalThis.fetch = originalFetch;
  };
}
