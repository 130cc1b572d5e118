import { addDays, addMonths } from '@/domain/time/days';

const REVIEW_INTERVAL_MONTHS = 3;
export const MAX_REVIEW_SHIFT_DAYS = 30;

export interface ReviewDateRange {
  earliestDay: string;
  latestDay: string;
}

/** `lastReviewAt` is a `YYYY-MM-DD` day. The result is clamped to the end of its month. */
export function calculateNextReviewDate(lastReviewAt: string): string {
  return addMonths(lastReviewAt, REVIEW_INTERVAL_MONTHS);
}

/** Measured from the computed date, so that repeated moves do not accumulate. */
export function getReviewDateRange(lastReviewAt: string): ReviewDateRange {
  const computedDate = calculateNextReviewDate(lastReviewAt);
  return {
    earliestDay: addDays(computedDate, -MAX_REVIEW_SHIFT_DAYS),
    latestDay: addDays(computedDate, MAX_REVIEW_SHIFT_DAYS),
  };
}

export function clampReviewDate(requestedDate: string, lastReviewAt: string): string {
  const { earliestDay, latestDay } = getReviewDateRange(lastReviewAt);
  if (requestedDate < earliestDay) return earliestDay;
  return requestedDate > latestDay ? latestDay : requestedDate;
}
