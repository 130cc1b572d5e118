import { findActiveStep, getStepChain, getStepState } from '@/domain/coach/stepLifecycle';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildChainAwaitingFollowUp } from '@/tests/support/coachFixtures';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const olderProposal = buildCoachStep({ id: 'older', createdAt: '2027-03-08T10:00:00.000Z' });
const newerProposal = buildCoachStep({ id: 'newer', createdAt: '2027-03-09T10:00:00.000Z' });
const thursdayStep = buildCoachStep({
  id: 'thursday',
  state: 'scheduled',
  scheduledDay: '2027-03-11',
});
const fridayStep = buildCoachStep({ id: 'friday', state: 'scheduled', scheduledDay: '2027-03-12' });

it.each([
  ['2027-03-11', 'scheduled'],
  ['2027-03-12', 'followup_due'],
  ['2027-09-01', 'followup_due'],
])('derives the state of a step for 2027-03-11 on %s as %s', (today, expectedState) => {
  expect(getStepState(thursdayStep, today)).toBe(expectedState);
});

it('presents the earliest scheduled step before any other active step', () => {
  const activeStep = findActiveStep([fridayStep, newerProposal, thursdayStep], TEST_TODAY);

  expect(activeStep?.id).toBe('thursday');
});

it('presents the newest proposal when no step is scheduled', () => {
  expect(findActiveStep([newerProposal, olderProposal], TEST_TODAY)?.id).toBe('newer');
});

it('presents the same one of two simultaneous proposals in either input order', () => {
  const steps = [buildCoachStep({ id: 'a' }), buildCoachStep({ id: 'b' })];

  expect(findActiveStep(steps, TEST_TODAY)).toEqual(findActiveStep(steps.toReversed(), TEST_TODAY));
});

it.each(['done', 'partly', 'no_time', 'skipped', 'superseded'] as const)(
  'does not treat a %s step as active',
  (state) => {
    expect(findActiveStep([buildCoachStep({ state })], TEST_TODAY)).toBeNull();
  },
);

it('lists a chain from its first attempt to its last', () => {
  const chain = buildChainAwaitingFollowUp(2);

  expect(getStepChain([olderProposal, ...chain], chain[2] ?? null)).toEqual(chain);
});

it('ends a chain at a step that is its own parent', () => {
  const step = buildCoachStep({ id: 'step-1', parentStepId: 'step-1' });

  expect(getStepChain([step], step)).toEqual([step]);
});
