import type * as logger from 'firebase-functions/logger';

import {
  MAX_CHAT_MESSAGE_LENGTH,
  MAX_DAILY_AI_CALL_COUNT,
  MAX_TRANSCRIPT_LENGTH,
} from '@/domain/limits';
import { addDays, formatUtcDay } from '@/domain/time/days';
import { analyseDiary } from '@/functions/src/callables/analyseDiary';
import { coachStep } from '@/functions/src/callables/coachStep';
import { sendCoachMessage } from '@/functions/src/callables/sendCoachMessage';
import { getDeletionMarkerReference, getUsageReference } from '@/functions/src/documentReferences';
import {
  ACTIVE_SUBSCRIPTION,
  connectAdminToEmulators,
  createCaller,
} from '@/tests/support/functions/adminEmulator';
import {
  CHAT_REPLY,
  CHAT_REQUEST,
  CONTEXT,
  DIARY_REPLY,
  DIARY_REQUEST,
  STEP_REPLY,
  STEP_REQUEST,
  USER_TEXT,
} from '@/tests/support/functions/callableFixtures';
import {
  respondWithContent,
  respondWithReply,
  respondWithStatus,
  startModelServer,
} from '@/tests/support/functions/modelServer';

connectAdminToEmulators();
afterEach(() => jest.restoreAllMocks());

function setCallCount(uid: string, callCount: number, dayOffset = 0) {
  return getUsageReference(uid).set({
    day: addDays(formatUtcDay(new Date()), dayOffset),
    callCount,
  });
}

/** Returns a function that reads everything logged since this call. */
function captureLogs() {
  const loggerModule = jest.requireActual<typeof logger>('firebase-functions/logger');
  const spies = (['debug', 'log', 'info', 'warn', 'error'] as const).flatMap((level) => [
    jest.spyOn(loggerModule, level).mockImplementation(() => {}),
    jest.spyOn(console, level).mockImplementation(() => {}),
  ]);
  return () => JSON.stringify(spies.flatMap((spy) => spy.mock.calls));
}

describe.each([
  {
    name: 'coachStep',
    callable: coachStep,
    data: STEP_REQUEST,
    reply: STEP_REPLY,
    oversizedData: {
      ...STEP_REQUEST,
      context: { ...CONTEXT, wins: [{ day: CONTEXT.today, text: 'a'.repeat(20_000) }] },
    },
  },
  {
    name: 'sendCoachMessage',
    callable: sendCoachMessage,
    data: CHAT_REQUEST,
    reply: CHAT_REPLY,
    oversizedData: {
      ...CHAT_REQUEST,
      messages: [{ author: 'user', text: 'a'.repeat(MAX_CHAT_MESSAGE_LENGTH + 1) }],
    },
  },
  {
    name: 'analyseDiary',
    callable: analyseDiary,
    data: DIARY_REQUEST,
    reply: DIARY_REPLY,
    oversizedData: { transcript: 'a'.repeat(MAX_TRANSCRIPT_LENGTH + 1) },
  },
])('$name', ({ callable, data, reply, oversizedData }) => {
  /** Asserts the error code, and that the model received nothing. */
  async function expectRefusal(call: Parameters<typeof callable>[0], code: string) {
    const { modelClient, requests } = await startModelServer(respondWithReply(reply));

    await expect(callable(call, modelClient)).rejects.toMatchObject({ code });
    expect(requests).toEqual([]);
  }

  it('answers a subscriber', async () => {
    const { modelClient } = await startModelServer(respondWithReply(reply));

    await expect(callable({ auth: await createCaller(), data }, modelClient)).resolves.toEqual(
      reply,
    );
  });

  it('refuses a call without a token', async () => {
    await expectRefusal({ data }, 'unauthenticated');
  });

  it.each([
    ['no subscription', null],
    ['an inactive subscription', { ...ACTIVE_SUBSCRIPTION, active: false }],
    ['an expired subscription', { ...ACTIVE_SUBSCRIPTION, expiresAt: '2020-01-01T00:00:00.000Z' }],
  ])('refuses a caller with %s', async (_description, subscription) => {
    await expectRefusal({ auth: await createCaller(subscription), data }, 'permission-denied');
  });

  it('refuses a deleted account whose token is still valid', async () => {
    const auth = await createCaller();
    await getDeletionMarkerReference(auth.uid).set({});

    await expectRefusal({ auth, data }, 'unauthenticated');
  });

  it('refuses oversized input', async () => {
    await expectRefusal({ auth: await createCaller(), data: oversizedData }, 'invalid-argument');
  });

  it('refuses a call without input', async () => {
    await expectRefusal({ auth: await createCaller(), data: null }, 'invalid-argument');
  });

  it('refuses a caller who has used the daily quota', async () => {
    const auth = await createCaller();
    await setCallCount(auth.uid, MAX_DAILY_AI_CALL_COUNT);

    await expectRefusal({ auth, data }, 'resource-exhausted');
  });

  it('logs no user text after a valid reply', async () => {
    const { modelClient } = await startModelServer(respondWithReply(reply));
    const readLogs = captureLogs();

    await callable({ auth: await createCaller(), data }, modelClient);

    expect(readLogs()).not.toContain('Client-A');
  });

  it.each([
    ['an error body', respondWithStatus(400, USER_TEXT)],
    ['malformed JSON', respondWithContent(`Client-A ${USER_TEXT}`)],
    ['an invalid field', respondWithReply({ ...reply, isCrisisDetected: USER_TEXT })],
  ])('logs a failure without the user text that %s quotes', async (_description, respond) => {
    const { modelClient } = await startModelServer(respond);
    const readLogs = captureLogs();

    await expect(callable({ auth: await createCaller(), data }, modelClient)).rejects.toThrow();

    expect(readLogs()).toContain('model request failed');
    expect(readLogs()).not.toContain('Client-A');
  });
});

describe('daily quota', () => {
  it('admits exactly the remaining calls when more arrive concurrently', async () => {
    const { modelClient, requests } = await startModelServer(respondWithReply(DIARY_REPLY));
    const auth = await createCaller();
    await setCallCount(auth.uid, MAX_DAILY_AI_CALL_COUNT - 2);

    const results = await Promise.allSettled(
      Array.from({ length: 6 }, () => analyseDiary({ auth, data: DIARY_REQUEST }, modelClient)),
    );

    const errorCodes = results.flatMap((result) =>
      result.status === 'rejected' ? result.reason.code : [],
    );
    expect(errorCodes).toEqual(Array(4).fill('resource-exhausted'));
    expect(requests).toHaveLength(2);
  });

  it('is shared by the callables', async () => {
    const { modelClient } = await startModelServer(respondWithReply(DIARY_REPLY));
    const auth = await createCaller();
    await setCallCount(auth.uid, MAX_DAILY_AI_CALL_COUNT - 1);

    await analyseDiary({ auth, data: DIARY_REQUEST }, modelClient);

    await expect(coachStep({ auth, data: STEP_REQUEST }, modelClient)).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });

  it('resets on the next day', async () => {
    const { modelClient } = await startModelServer(respondWithReply(DIARY_REPLY));
    const auth = await createCaller();
    await setCallCount(auth.uid, MAX_DAILY_AI_CALL_COUNT, -1);

    await analyseDiary({ auth, data: DIARY_REQUEST }, modelClient);

    expect((await getUsageReference(auth.uid).get()).get('callCount')).toBe(1);
  });

  it('does not count a refused call', async () => {
    const { modelClient } = await startModelServer(respondWithReply(DIARY_REPLY));
    const auth = await createCaller();

    await expect(analyseDiary({ auth, data: {} }, modelClient)).rejects.toThrow();

    expect((await getUsageReference(auth.uid).get()).exists).toBe(false);
  });
});

it('names the field and the limit when it refuses oversized input', async () => {
  const { modelClient } = await startModelServer(respondWithReply(DIARY_REPLY));
  const data = { transcript: 'a'.repeat(MAX_TRANSCRIPT_LENGTH + 1) };

  await expect(analyseDiary({ auth: await createCaller(), data }, modelClient)).rejects.toThrow(
    'transcript exceeds the maximum of 50000',
  );
});
