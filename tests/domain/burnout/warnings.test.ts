import {
  type DatedScore,
  hasRisingTrend,
  hasSustainedHigh,
  listActiveWarnings,
} from '@/domain/burnout/warnings';
import { addDays } from '@/domain/time/days';

const TODAY = '2027-03-03';

/** The last element is today's score. Null is a day without a score. */
function buildScores(dailyScores: (number | null)[]): DatedScore[] {
  return dailyScores.flatMap((score, index) =>
    score === null ? [] : [{ date: addDays(TODAY, index + 1 - dailyScores.length), score }],
  );
}

describe('hasRisingTrend', () => {
  it('is true when the latest score is 15 above the earliest', () => {
    expect(hasRisingTrend(buildScores([40, null, null, 20, null, null, 55]), TODAY)).toBe(true);
  });

  it('is false for a rise of 14', () => {
    expect(hasRisingTrend(buildScores([40, 90, 54]), TODAY)).toBe(false);
  });

  it('ignores a score from seven days ago', () => {
    expect(hasRisingTrend(buildScores([10, 50, 50, 50, 50, 50, 50, 50]), TODAY)).toBe(false);
  });

  it('ignores a score dated after today', () => {
    const scores = [...buildScores([40]), { date: addDays(TODAY, 1), score: 90 }];

    expect(hasRisingTrend(scores, TODAY)).toBe(false);
  });

  it('uses the latest score when today has none', () => {
    expect(hasRisingTrend(buildScores([40, 60, null]), TODAY)).toBe(true);
  });

  it('accepts scores in any order', () => {
    expect(hasRisingTrend(buildScores([40, 60]).reverse(), TODAY)).toBe(true);
  });

  it('is false without scores', () => {
    expect(hasRisingTrend([], TODAY)).toBe(false);
  });
});

describe('hasSustainedHigh', () => {
  it('is true when five of the last seven days are high', () => {
    expect(hasSustainedHigh(buildScores([70, 70, null, 70, 20, 70, 70]), TODAY)).toBe(true);
  });

  it('is false when the fifth high day is seven days ago', () => {
    expect(hasSustainedHigh(buildScores([70, 69, 69, 69, 70, 70, 70, 70]), TODAY)).toBe(false);
  });
});

describe('listActiveWarnings', () => {
  const scores = buildScores([50, 60, 70, 75, 80, 85, 90]);

  it('hides only the warning that was dismissed within the last week', () => {
    const warnings = listActiveWarnings(scores, { rising_trend: addDays(TODAY, -6) }, TODAY);

    expect(warnings).toEqual(['sustained_high']);
  });

  it('shows a warning again a week after its dismissal', () => {
    const warnings = listActiveWarnings(scores, { rising_trend: addDays(TODAY, -7) }, TODAY);

    expect(warnings).toEqual(['sustained_high', 'rising_trend']);
  });
});
