import { fitProposal } from '@/domain/coach/fitProposal';
import { buildContextDays } from '@/tests/support/coachFixtures';
import { CONTEXT, STEP } from '@/tests/support/functions/callableFixtures';

const TUESDAY = '2027-03-09';
const WEDNESDAY = '2027-03-10';
const SATURDAY = '2027-03-13';

function fitThirtyMinutes(freeMinutesByDay: number[], suggestedDay = TUESDAY) {
  return fitProposal(
    { ...STEP, minutes: 30, suggestedDay },
    { days: buildContextDays(freeMinutesByDay), maxStepMinutes: 120 },
  );
}

it('keeps a proposal that fits its day exactly', () => {
  expect(fitThirtyMinutes([30, 480])).toMatchObject({ minutes: 30, suggestedDay: TUESDAY });
});

it('moves a proposal to the next day with enough free minutes', () => {
  expect(fitThirtyMinutes([29, 30, 480])).toMatchObject({ minutes: 30, suggestedDay: WEDNESDAY });
});

it('shortens a proposal to the lightest weekday rather than using the weekend', () => {
  expect(fitThirtyMinutes([5, 15, 0, 0, 480])).toMatchObject({
    minutes: 15,
    suggestedDay: WEDNESDAY,
  });
});

it('uses the weekend when no weekday has free minutes', () => {
  expect(fitThirtyMinutes([0, 0, 0, 0, 480]).suggestedDay).toBe(SATURDAY);
});

it('shortens a proposal to 5 minutes when every day is full', () => {
  expect(fitThirtyMinutes([0, 0, 0]).minutes).toBe(5);
});

it('moves a proposal whose day has passed', () => {
  expect(fitThirtyMinutes([480, 480], '2027-03-01').suggestedDay).toBe(TUESDAY);
});

it('caps the minutes at maxStepMinutes', () => {
  expect(fitProposal({ ...STEP, minutes: 45 }, { ...CONTEXT, maxStepMinutes: 10 }).minutes).toBe(
    10,
  );
});

it('keeps an embedding in a task of the chosen day', () => {
  expect(fitProposal(STEP, CONTEXT).embeddedTaskId).toBe('task-1');
});

it('removes an embedding in a task of another day', () => {
  expect(fitProposal({ ...STEP, suggestedDay: WEDNESDAY }, CONTEXT).embeddedTaskId).toBeNull();
});
