import { HOURS_TARGET_ID, type HoursTarget } from '@/domain/hours/schemas';
import { createRecord, saveRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

export function saveHoursTarget(target: Omit<HoursTarget, 'id'>): AppThunk {
  return createRecord('hoursTargets', { ...target, id: HOURS_TARGET_ID });
}

/** Null removes the target. The record stays, because a deleted id can never be used again. */
export function setAnnualHours(annualHours: number | null): AppThunk {
  return saveRecord('hoursTargets', HOURS_TARGET_ID, { annualHours });
}

/** Null clears the week's figure. */
export function saveWeeklyHours(weekStart: string, hours: number | null): AppThunk {
  return createRecord('hoursEntries', { id: weekStart, weekStart, hours });
}
