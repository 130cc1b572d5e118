import { summarizePeriod } from '@/domain/career/reviewSummary';
import { buildBurnoutScore } from '@/tests/support/builders/burnout';

describe('summarizePeriod', () => {
  it('averages only the days that have a score', () => {
    const scores = [40, null, 61].map((score) => buildBurnoutScore({ score }));

    expect(summarizePeriod([], [], scores).meanBurnoutScore).toBe(51);
  });

  it('has no average for a period without scores', () => {
    expect(summarizePeriod([], [], []).meanBurnoutScore).toBeNull();
  });
});
