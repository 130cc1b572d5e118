import { createSelector } from '@reduxjs/toolkit';

import { type BillingWeek, listBillingWeeks } from '@/domain/hours/billingYear';
import { calculateHoursPace, type HoursPace } from '@/domain/hours/hoursPace';
import { type ActiveHoursTarget, HOURS_TARGET_ID } from '@/domain/hours/schemas';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

/** Null when no target is set. */
const selectHoursTarget = createSelector(
  [(state: RootState) => selectRecord(state, 'hoursTargets', HOURS_TARGET_ID)],
  (target): ActiveHoursTarget | null =>
    target?.annualHours ? { ...target, annualHours: target.annualHours } : null,
);

export interface HoursProgress {
  target: ActiveHoursTarget;
  /** Oldest first. */
  weeks: BillingWeek[];
  pace: HoursPace;
}

export const selectHoursProgress = createSelector(
  [
    selectHoursTarget,
    (state: RootState) => selectRecords(state, 'hoursEntries'),
    (_state: RootState, today: string) => today,
  ],
  (target, entries, today): HoursProgress | null => {
    if (!target) return null;
    const weeks = listBillingWeeks(target, entries, today);
    return { target, weeks, pace: calculateHoursPace(target, weeks, today) };
  },
);
