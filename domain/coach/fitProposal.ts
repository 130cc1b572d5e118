import type { CoachContext, ContextDay } from '@/domain/ai/coachContext';
import { MIN_STEP_MINUTES, type StepProposal } from '@/domain/ai/contracts';
import { isWeekend } from '@/domain/time/days';

/** The cap on a step after a high burnout score or a pause. */
export const SMALL_STEP_MINUTES = 10;

type TimeConstraints = Pick<CoachContext, 'days' | 'maxStepMinutes'>;

/** Returns the weekdays that can take the shortest step, or weekend days when none can. */
export function listAvailableDays(days: readonly ContextDay[]): ContextDay[] {
  const availableDays = days.filter((day) => day.freeMinutes >= MIN_STEP_MINUTES);
  const weekdays = availableDays.filter(({ day }) => !isWeekend(day));
  return weekdays.length > 0 ? weekdays : availableDays;
}

export function findLightestDay(days: readonly ContextDay[]): ContextDay | undefined {
  return [...days].sort((left, right) => right.freeMinutes - left.freeMinutes)[0];
}

function chooseDay(
  days: readonly ContextDay[],
  suggestedDay: string,
  minutes: number,
): ContextDay | undefined {
  const availableDays = listAvailableDays(days);
  return (
    days.find(({ day, freeMinutes }) => day === suggestedDay && freeMinutes >= minutes) ??
    availableDays.find(({ day, freeMinutes }) => day > suggestedDay && freeMinutes >= minutes) ??
    findLightestDay(availableDays)
  );
}

/**
 * Caps the minutes of `proposal` and moves it to a day with that much free time. When no day has
 * enough, it is shortened to the free time of the lightest day, down to MIN_STEP_MINUTES.
 */
export function fitProposal(
  proposal: StepProposal,
  { days, maxStepMinutes }: TimeConstraints,
): StepProposal {
  const cappedMinutes = Math.min(proposal.minutes, maxStepMinutes);
  const chosenDay = chooseDay(days, proposal.suggestedDay, cappedMinutes) ?? findLightestDay(days);
  if (!chosenDay) throw new RangeError('days must hold at least one day');

  const isTaskOnChosenDay = chosenDay.tasks.some((task) => task.id === proposal.embeddedTaskId);
  return {
    ...proposal,
    minutes: Math.max(MIN_STEP_MINUTES, Math.min(cappedMinutes, chosenDay.freeMinutes)),
    suggestedDay: chosenDay.day,
    embeddedTaskId: isTaskOnChosenDay ? proposal.embeddedTaskId : null,
  };
}
