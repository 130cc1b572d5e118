import { randomUUID } from 'node:crypto';

import { coachStepRequestSchema } from '@/domain/ai/contracts';
import { type CollectionName, type RecordOf } from '@/domain/records/collections';
import { addDays } from '@/domain/time/days';
import { answerFollowUp, requestNextStep } from '@/store/coach/stepThunks';
import { buildCheckIn } from '@/tests/support/builders/burnout';
import { buildTimedEvent } from '@/tests/support/builders/planner';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import { SAMPLE_RECORDS } from '@/tests/support/builders/sampleRecords';
import { buildChainAwaitingFollowUp, PLAN_RECORDS } from '@/tests/support/coachFixtures';
import { createTestServices } from '@/tests/support/createTestServices';
import { createTestStore } from '@/tests/support/createTestStore';
import { fillFreeText } from '@/tests/support/fillFreeText';
import { TEST_TODAY } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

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
