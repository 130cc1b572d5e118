import { calculateNextReviewDate, clampReviewDate } from '@/domain/career/reviewSchedule';

describe('calculateNextReviewDate', () => {
  it.each([
    ['2027-03-09', '2027-06-09'],
    ['2026-11-30', '2027-02-28'],
    ['2027-11-30', '2028-02-29'],
    ['2027-01-31', '2027-04-30'],
  ])('adds three months to %s, giving %s', (lastReviewAt, expectedDate) => {
    expect(calculateNextReviewDate(lastReviewAt)).toBe(expectedDate);
  });
});

describe('clampReviewDate', () => {
  it.each([
    ['2027-05-09', '2027-05-10'],
    ['2027-05-10', '2027-05-10'],
    ['2027-07-09', '2027-07-09'],
    ['2027-07-10', '2027-07-09'],
  ])('keeps %s within 30 days of 9 June, giving %s', (requestedDate, expectedDate) => {
    expect(clampReviewDate(requestedDate, '2027-03-09')).toBe(expectedDate);
  });
});
