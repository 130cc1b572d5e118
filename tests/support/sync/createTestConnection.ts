import type { RemoteRecordService } from '@/services/remote/remoteRecordService';

export type RequestName = keyof RemoteRecordService;
type Interceptor = <Result>(send: () => Promise<Result>) => Promise<Result>;

/** The network between one device and `server`. Each fault affects the next request of that name. */
export function createTestConnection(server: RemoteRecordService) {
  const interceptorByName = new Map<RequestName, Interceptor>();
  const delayResolvers: (() => void)[] = [];
  const requestNames: RequestName[] = [];

  function sendRequest<Result>(name: RequestName, send: () => Promise<Result>): Promise<Result> {
    const interceptor = interceptorByName.get(name);
    interceptorByName.delete(name);
    requestNames.push(name);
    return interceptor ? interceptor(send) : send();
  }

  function waitForDelivery(): Promise<void> {
    return new Promise((resolve) => delayResolvers.push(resolve));
  }

  const remoteRecords: RemoteRecordService = {
    getRevisions: (...args) => sendRequest('getRevisions', () => server.getRevisions(...args)),
    getDocument: (...args) => sendRequest('getDocument', () => server.getDocument(...args)),
    listDocuments: (...args) => sendRequest('listDocuments', () => server.listDocuments(...args)),
    commitBatch: (...args) => sendRequest('commitBatch', () => server.commitBatch(...args)),
  };

  return {
    remoteRecords,
    /** Every request so far, oldest first. */
    requestNames,

    /** The server processes the request, and the device receives a network error. */
    loseNextResponse(name: RequestName) {
      interceptorByName.set(name, async (send) => {
        await send();
        throw new Error(`Response to ${name} was lost`);
      });
    },

    /** The request reaches the server at `deliverDelayedMessages`. */
    delayNextRequest(name: RequestName) {
      interceptorByName.set(name, (send) => waitForDelivery().then(send));
    },

    /** The server processes the request now, and responds at `deliverDelayedMessages`. */
    delayNextResponse(name: RequestName) {
      interceptorByName.set(name, (send) => send().finally(waitForDelivery));
    },

    deliverDelayedMessages() {
      for (const resolve of delayResolvers.splice(0)) resolve();
    },

    clearFaults: () => interceptorByName.clear(),
  };
}
