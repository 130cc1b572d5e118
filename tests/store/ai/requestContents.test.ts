import { randomUUID } from 'node:crypto';

import { AI_CALLABLE_NAMES, coachStepRequestSchema } from '@/domain/ai/contracts';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@/domain/records/collections';
import { addDays } from '@/domain/time/days';
import { enqueueAiRequest } from '@/store/ai/aiSlice';
import { answerFollowUp, requestNextStep } from '@/store/coach/stepThunks';
import { buildCheckIn } from '@/tests/support/builders/burnout';
import { buildTimedEvent } from '@/tests/support/builders/planner';
import { buildClient } from '@/tests/support/builders/privacy';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import { SAMPLE_RECORDS } from '@/tests/support/builders/sampleRecords';
import { buildSponsor } from '@/tests/support/builders/sponsors';
import { buildChainAwaitingFollowUp, PLAN_RECORDS } from '@/tests/support/coachFixtures';
import { createTestServices } from '@/tests/support/createTestServices';
import { createTestStore } from '@/tests/support/createTestStore';
import { fillFreeText } from '@/tests/support/fillFreeText';
import { TEST_TODAY } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

it.each(['lawyer', 'consultant'] as const)(
  'sends no listed name from any free-text field of a %s, in any of the three calls',
  async (profession) => {
    const text = 'Northwind call with Odalys Brandt';
    const samples = {
      ...SAMPLE_RECORDS,
      profiles: { ...SAMPLE_RECORDS.profiles, profession },
      pauses: { ...SAMPLE_RECORDS.pauses, resumeDay: TEST_TODAY },
      coachSteps: { ...SAMPLE_RECORDS.coachSteps, state: 'no_time' as const },
      diaryEntries: { ...SAMPLE_RECORDS.diaryEntries, status: 'pending' as const },
    };
    const filledRecords = Object.fromEntries(
      COLLECTION_NAMES.map((name) => [name, [fillFreeText(name, samples[name], () => text)]]),
    );
    const { store, services } = await createTestStore({
      records: {
        ...filledRecords,
        clients: [buildClient({ name: 'Northwind' })],
        sponsors: [buildSponsor({ name: 'Odalys Brandt', nextRequest: text })],
      },
    });

    store.dispatch(enqueueAiRequest({ kind: 'coachStep', recordId: samples.coachSteps.id }));
    store.dispatch(
      enqueueAiRequest({ kind: 'sendCoachMessage', recordId: samples.coachMessages.id }),
    );
    store.dispatch(enqueueAiRequest({ kind: 'analyseDiary', recordId: samples.diaryEntries.id }));
    await flushPromises();

    expect(services.ai.calls.map(({ name }) => name)).toEqual(AI_CALLABLE_NAMES);
    for (const { request } of services.ai.calls) {
      expect(JSON.stringify(request)).toContain('Client-A call with Person-A');
      expect(JSON.stringify(request)).not.toMatch(/northwind|odalys|brandt/i);
    }
  },
);

it('sends the busy minutes of a calendar event, and not its title', async () => {
  const services = createTestServices({ records: PLAN_RECORDS });
  services.calendar.setPermission('granted');
  services.calendar.setEvents([buildTimedEvent({ title: 'Project Falcon' })]);
  const { store } = await createTestStore({ services });

  store.dispatch(requestNextStep());
  await flushPromises();

  const { context } = coachStepRequestSchema.parse(services.ai.calls[0]?.request);
  expect(context.days[0]?.busyMinutes).toBeGreaterThan(0);
  expect(JSON.stringify(services.ai.calls)).not.toContain('Falcon');
});

it.each([
  ['with', buildLawyerProfile(), 1],
  ['without', buildLawyerProfile({ wellbeingConsentAt: null }), 0],
])(
  'sends scores only with wellbeing consent: %s consent',
  async (_description, profile, expectedCount) => {
    const { store, services } = await createTestStore({
      records: { ...PLAN_RECORDS, profiles: [profile], checkIns: [buildCheckIn()] },
    });

    store.dispatch(requestNextStep());
    await flushPromises();

    expect(coachStepRequestSchema.parse(services.ai.calls[0]?.request).context.scores).toHaveLength(
      expectedCount,
    );
  },
);

it.each(['word ', '語', '\u0001"'])(
  'keeps the context of a 10-year account under 16 kB when every text repeats %j up to its limit',
  async (fragment) => {
    function buildRecords<Name extends CollectionName>(
      name: Name,
      count: number,
      getFields: (index: number) => Partial<RecordOf<Name>> = () => ({}),
    ) {
      const record = fillFreeText(name, SAMPLE_RECORDS[name], (maxLength) =>
        ''.padEnd(maxLength, fragment),
      );
      return Array.from({ length: count }, (_, index) => ({
        ...record,
        id: randomUUID(),
        ...getFields(index),
      }));
    }
    const milestones = buildRecords('milestones', 40, (order) => ({
      order,
      dueDate: TEST_TODAY,
      skills: Array(20).fill(''.padEnd(200, fragment)),
    }));
    const stepFields = {
      milestoneId: milestones[0]!.id,
      embeddedTaskId: randomUUID(),
      text: ''.padEnd(2000, fragment),
    };
    const { store, services } = await createTestStore({
      records: {
        profiles: [buildLawyerProfile({ practiceAreas: Array(30).fill(''.padEnd(200, fragment)) })],
        careerPlans: PLAN_RECORDS.careerPlans,
        milestones,
        skillGaps: buildRecords('skillGaps', 40),
        networkItems: buildRecords('networkItems', 40),
        sponsors: buildRecords('sponsors', 20, (index) => ({
          name: `Sponsor${index}`,
          aliases: [],
          formerNames: [],
        })),
        tasks: buildRecords('tasks', 210, (index) => ({ day: addDays(TEST_TODAY, index % 7) })),
        checkIns: buildRecords('checkIns', 30, (index) => ({ date: addDays(TEST_TODAY, -index) })),
        wins: buildRecords('wins', 3650, (index) => ({ date: addDays(TEST_TODAY, -index) })),
        coachSteps: [
          ...buildRecords('coachSteps', 1500, (index) => ({
            ...stepFields,
            state: 'done',
            date: addDays(TEST_TODAY, -2 * index),
          })),
          ...buildChainAwaitingFollowUp(19).map((step) => ({ ...step, ...stepFields })),
        ],
      },
    });

    store.dispatch(answerFollowUp('step-20', 'no_time'));
    await flushPromises();

    const { context } = coachStepRequestSchema.parse(services.ai.calls[0]?.request);
    expect(context.wins).not.toEqual([]);
    expect(Buffer.byteLength(JSON.stringify(context))).toBeLessThan(16_000);
  },
);
