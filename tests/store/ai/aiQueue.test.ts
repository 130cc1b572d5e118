import type { AiFailureReason } from '@/services/ai/aiService';
import { selectAiRequests, selectAiRequestStatus, selectRequestLog } from '@/store/ai/aiSelectors';
import { enqueueAiRequest, retryAiRequests } from '@/store/ai/aiSlice';
import { MAX_REQUEST_LOG_ENTRY_COUNT } from '@/store/ai/requestLogSlice';
import { refreshSubscription } from '@/store/billing/billingThunks';
import { discardMessage, sendMessage } from '@/store/coach/chatThunks';
import { selectMessages } from '@/store/coach/coachSelectors';
import { setAiConsent } from '@/store/profile/profileThunks';
import { deleteRecord } from '@/store/records/recordActions';
import { MAX_RETRY_DELAY_MS } from '@/store/sync/calculateRetryDelay';
import { syncRecords } from '@/store/sync/syncThunks';
import { buildCoachMessage } from '@/tests/support/builders/coach';
import { buildClient } from '@/tests/support/builders/privacy';
import { AI_UNDECIDED_RECORDS } from '@/tests/support/coachFixtures';
import type { TestOptions } from '@/tests/support/createTestServices';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_UID } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

const REQUEST_KEY = { kind: 'sendCoachMessage', recordId: 'message-1' } as const;

async function createQueue({
  text = 'Help with Northwind',
  records,
  ...options
}: TestOptions & { text?: string } = {}) {
  const testStore = await createTestStore({
    ...options,
    records: { coachMessages: [buildCoachMessage({ text })], ...records },
  });
  const { store, services } = testStore;
  return {
    ...testStore,
    async enqueueRequest() {
      store.dispatch(enqueueAiRequest(REQUEST_KEY));
      await flushPromises();
    },
    getStatus: () => selectAiRequestStatus(store.getState(), REQUEST_KEY, services.clock.getNow()),
  };
}

describe('preconditions', () => {
  it('completes a request that was queued offline after a restart and a reconnection', async () => {
    const { services, enqueueRequest, restartStore } = await createQueue();
    services.network.setOnline(false);
    await enqueueRequest();
    const { store } = await restartStore();
    expect(services.ai.calls).toEqual([]);

    services.network.setOnline(true);
    await flushPromises();

    expect(selectMessages(store.getState())).toHaveLength(2);
    expect(selectAiRequests(store.getState())).toEqual([]);
  });

  it('sends a request again when the app was terminated during the call', async () => {
    const { services, enqueueRequest, restartStore } = await createQueue();
    services.ai.deferReplies();
    await enqueueRequest();

    await restartStore();

    expect(services.ai.calls).toHaveLength(2);
  });

  it('sends nothing while the pull fails', async () => {
    const { services, enqueueRequest, getStatus } = await createQueue();
    services.remoteRecords.faults.isUnreachable = true;

    await enqueueRequest();

    expect(services.ai.calls).toEqual([]);
    expect(getStatus()).toBe('unreachable');
  });

  it('sends a request only once consent is granted', async () => {
    const { store, services, enqueueRequest } = await createQueue({
      records: AI_UNDECIDED_RECORDS,
    });
    await enqueueRequest();
    await store.dispatch(syncRecords());
    expect(services.ai.calls).toEqual([]);

    store.dispatch(setAiConsent(true));
    await flushPromises();

    expect(services.ai.calls).toHaveLength(1);
  });

  it('sends nothing when consent is revoked while the request is queued', async () => {
    const { store, services, enqueueRequest } = await createQueue();
    services.network.setOnline(false);
    await enqueueRequest();

    store.dispatch(setAiConsent(false));
    services.network.setOnline(true);
    await flushPromises();

    expect(services.ai.calls).toEqual([]);
  });

  it('sends the request of a lapsed user only after renewal', async () => {
    const { store, services, enqueueRequest } = await createQueue({ subscription: 'expired' });
    await enqueueRequest();
    await store.dispatch(syncRecords());
    expect(services.ai.calls).toEqual([]);

    await services.billing.setSubscriptionState('active');
    await store.dispatch(refreshSubscription());
    await flushPromises();

    expect(services.ai.calls).toHaveLength(1);
  });
});

describe('names', () => {
  it('replaces a client that another device has just added', async () => {
    const { services, enqueueRequest } = await createQueue();
    services.remoteRecords.seedRecords(TEST_UID, { clients: [buildClient()] });

    await enqueueRequest();

    expect(services.ai.calls[0]?.request).toMatchObject({
      messages: [{ text: 'Help with Client-A' }],
    });
  });

  it('uses different code names for two clients that were given the same one', async () => {
    const { services, enqueueRequest } = await createQueue({
      text: 'Northwind or Contoso',
      records: { clients: [buildClient()] },
    });
    services.remoteRecords.seedRecords(TEST_UID, {
      clients: [buildClient({ id: 'client-2', name: 'Contoso' })],
    });

    await enqueueRequest();

    expect(services.ai.calls[0]?.request).toMatchObject({
      messages: [{ text: 'Client-A or Client-B' }],
    });
  });

  it('restores the reply with the list that pseudonymised the request', async () => {
    const { store, services, enqueueRequest } = await createQueue({
      records: { clients: [buildClient()] },
    });
    const resolveReplies = services.ai.deferReplies();
    await enqueueRequest();

    store.dispatch(deleteRecord('clients', 'client-1'));
    resolveReplies();
    await flushPromises();

    expect(selectMessages(store.getState())[1]?.text).toContain('Northwind');
  });

  it('fails without a call when code names make the text exceed its limit', async () => {
    const { services, enqueueRequest, getStatus } = await createQueue({
      text: 'BP, '.repeat(900),
      records: { clients: [buildClient({ name: 'BP' })] },
    });

    await enqueueRequest();

    expect(getStatus()).toBe('too_long');
    expect(services.ai.calls).toEqual([]);
  });
});

describe('replies', () => {
  it('drops a reply whose record was deleted during the call', async () => {
    const { store, services, enqueueRequest } = await createQueue();
    const resolveReplies = services.ai.deferReplies();
    await enqueueRequest();

    store.dispatch(discardMessage('message-1'));
    resolveReplies();
    await flushPromises();

    expect(selectMessages(store.getState())).toEqual([]);
  });

  it('drops the reply to a call that a second enqueue has replaced', async () => {
    const { store, services, enqueueRequest } = await createQueue();
    const resolveFirstReply = services.ai.deferReplies();
    await enqueueRequest();
    services.ai.deferReplies();
    await enqueueRequest();

    resolveFirstReply();
    await flushPromises();

    expect(selectMessages(store.getState())).toHaveLength(1);
  });
});

describe('failures', () => {
  /** Runs the queue against a failing service for longer than any backoff. */
  async function runFailingQueue(reason: AiFailureReason) {
    const queue = await createQueue();
    queue.services.ai.setFailure(reason);
    jest.useFakeTimers();
    queue.store.dispatch(enqueueAiRequest(REQUEST_KEY));
    await jest.advanceTimersByTimeAsync(2 * MAX_RETRY_DELAY_MS);
    jest.useRealTimers();
    return queue;
  }

  it('stops after three model failures, and keeps the request queued', async () => {
    const { services, getStatus } = await runFailingQueue('model_failure');

    expect(services.ai.calls).toHaveLength(3);
    expect(getStatus()).toBe('model_failure');
  });

  it('resumes a suspended request on Retry', async () => {
    const { store, services, getStatus } = await runFailingQueue('model_failure');
    services.ai.setFailure(null);

    store.dispatch(retryAiRequests());
    await flushPromises();

    expect(getStatus()).toBeNull();
  });

  it('resumes a suspended request on the next foreground', async () => {
    const { services, getStatus } = await runFailingQueue('model_failure');
    services.ai.setFailure(null);

    services.appState.setStatus('active');
    await flushPromises();

    expect(getStatus()).toBeNull();
  });

  it('keeps retrying an unreachable service', async () => {
    const { services } = await runFailingQueue('unreachable');

    expect(services.ai.calls.length).toBeGreaterThan(3);
  });

  it.each(['quota_exceeded', 'subscription_required', 'invalid_request'] as const)(
    'reports %s without retrying',
    async (reason) => {
      const { services, getStatus } = await runFailingQueue(reason);

      expect(services.ai.calls).toHaveLength(1);
      expect(getStatus()).toBe(reason);
    },
  );
});

it('logs the last 50 payloads exactly as they were sent, newest first', async () => {
  const { store, services } = await createQueue({ records: { clients: [buildClient()] } });

  for (let index = 0; index <= MAX_REQUEST_LOG_ENTRY_COUNT; index += 1) {
    store.dispatch(sendMessage(`Northwind question ${index}`));
    await flushPromises();
  }

  const sentPayloads = services.ai.calls.map(({ request }) => request);
  expect(selectRequestLog(store.getState()).map(({ payload }) => payload)).toEqual(
    sentPayloads.slice(1).reverse(),
  );
});
