import fc from 'fast-check';

import { PLAN_TEMPLATES } from '@/content/career/planTemplates';
import { calculateBurnoutScore, MIN_HIGH_SCORE } from '@/domain/burnout/burnoutScore';
import { normalizeStepText } from '@/domain/coach/adaptation';
import { coachStepSchema } from '@/domain/coach/schemas';
import { FOLLOW_UP_ANSWERS, getStepChain } from '@/domain/coach/stepLifecycle';
import { MIN_TASK_MINUTES } from '@/domain/limits';
import { addDays, DAYS_PER_WEEK } from '@/domain/time/days';
import { selectSteps } from '@/store/coach/coachSelectors';
import {
  answerFollowUp,
  declineProposal,
  requestNextStep,
  scheduleStep,
} from '@/store/coach/stepThunks';
import type { ReduxStore } from '@/store/configureAppStore';
import { selectDayLoads } from '@/store/planner/plannerSelectors';
import { createRecord } from '@/store/records/recordActions';
import { selectRecords } from '@/store/records/recordSelectors';
import { buildCheckIn } from '@/tests/support/builders/burnout';
import { buildMilestone } from '@/tests/support/builders/career';
import { buildMeetingOverride, buildTask } from '@/tests/support/builders/planner';
import { buildSponsor } from '@/tests/support/builders/sponsors';
import { AI_DECLINED_RECORDS, PLAN_RECORDS } from '@/tests/support/coachFixtures';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const PROPERTY_OPTIONS = { seed: 20270309, numRuns: 60 };
const MAX_WEEK_COUNT = 6;

const templateMilestoneIds = PLAN_TEMPLATES.flatMap(({ milestones }) =>
  milestones.map(({ id }) => id),
);
const scaleArbitrary = fc.integer({ min: 0, max: 10 });

// The capacity is 480 minutes, so most generated days are full or nearly full.
const dayArbitrary = fc.record({
  meetingMinutes: fc.oneof(fc.integer({ min: 0, max: 600 }), {
    weight: 4,
    arbitrary: fc.integer({ min: 440, max: 480 }),
  }),
  taskMinutes: fc.option(fc.integer({ min: 5, max: 30 })),
});

const weekArbitrary = fc.record({
  days: fc.array(dayArbitrary, { minLength: DAYS_PER_WEEK, maxLength: DAYS_PER_WEEK }),
  burnoutInputs: fc.record({
    energy: scaleArbitrary,
    sleepHours: fc.integer({ min: 3, max: 8 }),
    workload: scaleArbitrary,
    detachment: scaleArbitrary,
  }),
  isFirstProposalDeclined: fc.boolean(),
  answer: fc.constantFrom(...FOLLOW_UP_ANSWERS, 'no_time', 'no_time'),
});

const scenarioArbitrary = fc.record({
  templateMilestoneId: fc.option(fc.constantFrom(...templateMilestoneIds)),
  weeks: fc.array(weekArbitrary, { minLength: 2, maxLength: MAX_WEEK_COUNT }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Week = ValueOf<typeof weekArbitrary>;
type Observation = NonNullable<ReturnType<typeof observeProposal>> & {
  score: number;
  scheduledCount: number;
};

function createWeekRecords(store: ReduxStore, today: string, { days, burnoutInputs }: Week) {
  store.dispatch(
    createRecord(
      'checkIns',
      buildCheckIn({ ...burnoutInputs, id: `${today}-morning`, date: today }),
    ),
  );
  days.forEach(({ meetingMinutes, taskMinutes }, dayIndex) => {
    const day = addDays(today, dayIndex);
    store.dispatch(
      createRecord(
        'meetingOverrides',
        buildMeetingOverride({ id: day, day, minutes: meetingMinutes }),
      ),
    );
    if (taskMinutes)
      store.dispatch(createRecord('tasks', buildTask({ id: day, day, minutes: taskMinutes })));
  });
}

/** Returns null when the catalog is used up, and the manual edit is offered instead. */
function observeProposal(store: ReduxStore, today: string) {
  const state = store.getState();
  const proposal = selectSteps(state).find((step) => step.state === 'proposed');
  if (!proposal) return null;
  return {
    proposal,
    chain: getStepChain(selectSteps(state), proposal),
    dayLoads: selectDayLoads(state, today, DAYS_PER_WEEK),
    coachTaskCount: selectRecords(state, 'tasks').filter(({ source }) => source === 'coach').length,
  };
}

/** Runs one step a week, and returns the state at each proposal. */
async function runScenario({ templateMilestoneId, weeks }: ValueOf<typeof scenarioArbitrary>) {
  const { store, services } = await createTestStore({
    records: {
      ...PLAN_RECORDS,
      ...AI_DECLINED_RECORDS,
      milestones: [buildMilestone({ templateMilestoneId })],
      sponsors: [buildSponsor()],
    },
  });
  services.network.setOnline(false);
  const observations: Observation[] = [];
  const scheduledStepIds: string[] = [];

  weeks.forEach((week, weekIndex) => {
    const today = addDays(TEST_TODAY, weekIndex * DAYS_PER_WEEK);
    function recordProposal() {
      const observation = observeProposal(store, today);
      const score = calculateBurnoutScore([week.burnoutInputs]);
      if (observation)
        observations.push({ ...observation, score, scheduledCount: scheduledStepIds.length });
      return observation?.proposal;
    }

    services.clock.setNow(`${today}T09:00:00.000Z`);
    createWeekRecords(store, today, week);
    const previousStepId = scheduledStepIds.at(-1);
    if (previousStepId) store.dispatch(answerFollowUp(previousStepId, week.answer));
    store.dispatch(requestNextStep());

    let proposal = recordProposal();
    if (proposal && week.isFirstProposalDeclined) {
      store.dispatch(declineProposal(proposal.id));
      proposal = recordProposal();
    }
    if (proposal) {
      store.dispatch(scheduleStep(proposal.id, proposal.suggestedDay));
      scheduledStepIds.push(proposal.id);
    }
  });
  return observations;
}

function assertForEveryProposal(assertObservation: (observation: Observation) => void) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const observations = await runScenario(scenario);
    expect(observations.length).toBeGreaterThanOrEqual(scenario.weeks.length);
    observations.forEach(assertObservation);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

it('never repeats a step in a chain', () =>
  assertForEveryProposal(({ chain }) => {
    expect(new Set(chain.map(({ text }) => normalizeStepText(text))).size).toBe(chain.length);
  }));

it('never exceeds the free time when a day has enough for the shortest task', () =>
  assertForEveryProposal(({ proposal, dayLoads }) => {
    if (dayLoads.every(({ freeMinutes }) => freeMinutes < MIN_TASK_MINUTES)) return;
    const dayLoad = dayLoads.find(({ day }) => day === proposal.suggestedDay);
    expect(dayLoad?.freeMinutes).toBeGreaterThanOrEqual(proposal.minutes);
  }));

it('never exceeds 10 minutes after a high score', () =>
  assertForEveryProposal(({ proposal, score }) => {
    if (score >= MIN_HIGH_SCORE) expect(proposal.minutes).toBeLessThanOrEqual(10);
  }));

it('never creates a task that the user has not scheduled', () =>
  assertForEveryProposal(({ coachTaskCount, scheduledCount }) => {
    expect(coachTaskCount).toBe(scheduledCount);
  }));

it('stores only steps that match the record schema', () =>
  assertForEveryProposal(({ proposal }) => {
    expect(coachStepSchema.parse(proposal)).toEqual(proposal);
  }));
