import { z } from 'zod/v3';

import { noteSchema } from '@/domain/records/fieldSchemas';
import { getMinutesSinceDayStart } from '@/domain/time/timeOfDay';

import { mapFactors } from './burnoutScore';
import { type BurnoutInputs, burnoutInputsSchema, type CheckIn } from './schemas';

export const checkInFormSchema = z.object({ inputs: burnoutInputsSchema, note: noteSchema });

export type CheckInFormValues = z.infer<typeof checkInFormSchema>;
export type CheckInSlot = CheckIn['slot'];

/** From this time a check-in opens on the evening slot. */
const EVENING_SLOT_START_TIME = '14:00';
/** Home waits until this time before it asks for the evening check-in. */
const EVENING_PROMPT_START_TIME = '17:00';

export const DEFAULT_INPUTS: BurnoutInputs = {
  energy: 5,
  sleepHours: 7,
  workload: 5,
  detachment: 5,
};

/** There is one check-in per day and slot, so repeating it on any device edits the same record. */
export function getCheckInId(date: string, slot: CheckInSlot): string {
  return `${date}-${slot}`;
}

/** `time` is local `HH:mm`. The hours after midnight belong to the evening. */
export function getCheckInSlot(time: string): CheckInSlot {
  return isAtOrAfter(time, EVENING_SLOT_START_TIME) ? 'evening' : 'morning';
}

/** Returns the slot for which Home asks at `time`, or null when that check-in exists. */
export function getDueCheckInSlot(
  dayCheckIns: readonly CheckIn[],
  time: string,
): CheckInSlot | null {
  if (!isAtOrAfter(time, EVENING_PROMPT_START_TIME) && dayCheckIns.length > 0) return null;
  const slot = getCheckInSlot(time);
  return dayCheckIns.some((checkIn) => checkIn.slot === slot) ? null : slot;
}

/** Sleep is the same all day, so it is taken from a check-in that the day already has. */
function getDefaultInputs(dayCheckIns: readonly CheckIn[]): BurnoutInputs {
  return { ...DEFAULT_INPUTS, sleepHours: dayCheckIns[0]?.sleepHours ?? DEFAULT_INPUTS.sleepHours };
}

export function getCheckInFormValues(
  dayCheckIns: readonly CheckIn[],
  slot: CheckInSlot,
): CheckInFormValues {
  const savedCheckIn = dayCheckIns.find((checkIn) => checkIn.slot === slot);
  if (!savedCheckIn) return { inputs: getDefaultInputs(dayCheckIns), note: '' };
  return { inputs: mapFactors((factor) => savedCheckIn[factor]), note: savedCheckIn.note ?? '' };
}

function isAtOrAfter(time: string, startTime: string): boolean {
  return getMinutesSinceDayStart(time) >= getMinutesSinceDayStart(startTime);
}
