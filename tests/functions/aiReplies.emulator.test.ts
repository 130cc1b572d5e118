import { analyseDiary } from '@/functions/src/callables/analyseDiary';
import { coachStep } from '@/functions/src/callables/coachStep';
import { sendCoachMessage } from '@/functions/src/callables/sendCoachMessage';
import { connectAdminToEmulators, createCaller } from '@/tests/support/functions/adminEmulator';
import {
  CHAT_REPLY,
  CHAT_REQUEST,
  CONTEXT,
  DIARY_REPLY,
  DIARY_REQUEST,
  STEP,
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

beforeAll(() => {
  jest.spyOn(jest.requireActual('firebase-functions/logger'), 'warn').mockImplementation(() => {});
});

async function buildCall(data: object) {
  return { auth: await createCaller(), data };
}

describe('coachStep', () => {
  it.each([
    ['status 429', respondWithStatus(429)],
    ['status 500', respondWithStatus(500)],
    ['malformed JSON', respondWithContent('{"text":')],
    ['a missing field', respondWithReply({ ...STEP_REPLY, rationale: undefined })],
    ['an unknown milestone id', respondWithReply({ ...STEP_REPLY, milestoneId: 'milestone-9' })],
    ['a day outside the context', respondWithReply({ ...STEP_REPLY, suggestedDay: '2027-04-01' })],
  ])('reports %s as unavailable', async (_description, respond) => {
    const { modelClient } = await startModelServer(respond);

    await expect(coachStep(await buildCall(STEP_REQUEST), modelClient)).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  it('reports a model timeout as deadline-exceeded', async () => {
    const { modelClient } = await startModelServer(() => {}, 50);

    await expect(coachStep(await buildCall(STEP_REQUEST), modelClient)).rejects.toMatchObject({
      code: 'deadline-exceeded',
    });
  });

  it('removes an embedding in a task of another day', async () => {
    const { modelClient } = await startModelServer(
      respondWithReply({ ...STEP_REPLY, suggestedDay: '2027-03-10' }),
    );

    const reply = await coachStep(await buildCall(STEP_REQUEST), modelClient);

    expect(reply.embeddedTaskId).toBeNull();
  });

  it('tells the model the weekday of each day', async () => {
    const { modelClient, requests } = await startModelServer(respondWithReply(STEP_REPLY));

    await coachStep(await buildCall(STEP_REQUEST), modelClient);

    expect(requests[0]!.body).toContain('2027-03-10 is a Wednesday.');
  });

  it('forwards no field that the request schema lacks', async () => {
    const { modelClient, requests } = await startModelServer(respondWithReply(STEP_REPLY));

    await coachStep(
      await buildCall({ ...STEP_REQUEST, eventTitle: 'Northwind call' }),
      modelClient,
    );

    expect(requests[0]!.body).not.toContain('Northwind');
  });
});

describe('sendCoachMessage', () => {
  it('keeps user text out of the instructions', async () => {
    const { modelClient, requests } = await startModelServer(respondWithReply(CHAT_REPLY));

    await sendCoachMessage(await buildCall(CHAT_REQUEST), modelClient);

    expect(JSON.parse(requests[0]!.body).messages).toEqual([
      { role: 'system', content: expect.not.stringContaining(USER_TEXT) },
      { role: 'user', content: expect.stringContaining(USER_TEXT) },
    ]);
  });

  it('drops the step when the context forbids a proposal', async () => {
    const { modelClient } = await startModelServer(respondWithReply(CHAT_REPLY));
    const call = await buildCall({
      ...CHAT_REQUEST,
      context: { ...CONTEXT, canProposeStep: false },
    });

    await expect(sendCoachMessage(call, modelClient)).resolves.toEqual({
      ...CHAT_REPLY,
      step: null,
    });
  });

  it('drops the step in a crisis', async () => {
    const { modelClient } = await startModelServer(
      respondWithReply({ ...CHAT_REPLY, isCrisisDetected: true }),
    );

    const reply = await sendCoachMessage(await buildCall(CHAT_REQUEST), modelClient);

    expect(reply).toMatchObject({ step: null, isCrisisDetected: true });
  });

  it('keeps the answer when its step names an unknown milestone', async () => {
    const { modelClient } = await startModelServer(
      respondWithReply({ ...CHAT_REPLY, step: { ...STEP, milestoneId: 'milestone-9' } }),
    );

    const reply = await sendCoachMessage(await buildCall(CHAT_REQUEST), modelClient);

    expect(reply).toEqual({ ...CHAT_REPLY, step: null });
  });
});

describe('analyseDiary', () => {
  it('removes a suggested skill that the request does not name', async () => {
    const { modelClient } = await startModelServer(
      respondWithReply({ ...DIARY_REPLY, winSkills: [['Advocacy', 'Drafting']] }),
    );

    const reply = await analyseDiary(await buildCall(DIARY_REQUEST), modelClient);

    expect(reply.winSkills).toEqual([['Drafting']]);
  });

  it('returns one skill list for each win', async () => {
    const { modelClient } = await startModelServer(
      respondWithReply({ ...DIARY_REPLY, wins: ['First.', 'Second.'] }),
    );

    const reply = await analyseDiary(await buildCall(DIARY_REQUEST), modelClient);

    expect(reply.winSkills).toEqual([['Drafting'], []]);
  });

  it.each([
    ['missing', undefined, [[]]],
    ['too numerous', [['Advocacy', 'Pricing', 'Pitching', 'Drafting']], [['Drafting']]],
  ])('keeps an analysis whose suggested skills are %s', async (_fault, winSkills, expected) => {
    const { modelClient } = await startModelServer(respondWithReply({ ...DIARY_REPLY, winSkills }));

    const reply = await analyseDiary(await buildCall(DIARY_REQUEST), modelClient);

    expect(reply.winSkills).toEqual(expected);
  });

  it('reports a rating outside its range as unavailable', async () => {
    const { modelClient } = await startModelServer(
      respondWithReply({ ...DIARY_REPLY, energy: 11 }),
    );

    await expect(analyseDiary(await buildCall(DIARY_REQUEST), modelClient)).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});
