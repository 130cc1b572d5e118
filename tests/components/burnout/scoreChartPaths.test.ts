import {
  buildChartPoints,
  buildScoreChartPaths,
  findNearestPoint,
} from '@/components/burnout/scoreChartPaths';

const scales = { scaleX: (ratio: number) => ratio * 40, scaleY: (score: number) => 100 - score };
const points = buildChartPoints(
  [
    { date: '2027-03-01', score: 40 },
    { date: '2027-03-02', score: 50 },
    { date: '2027-03-05', score: 80 },
  ],
  '2027-03-01',
  5,
);

describe('buildScoreChartPaths', () => {
  it('ends the line at a day without a score', () => {
    expect(buildScoreChartPaths(points, scales).linePath).toBe('M0.0 60.0L10.0 50.0');
  });

  it('draws a day without a scored neighbour as a dot', () => {
    expect(buildScoreChartPaths(points, scales).dotPath).toBe('M40.0 20.0h0.1');
  });
});

describe('findNearestPoint', () => {
  it('selects the nearest scored day for a touch in a gap', () => {
    expect(findNearestPoint(points, 0.75).date).toBe('2027-03-05');
  });
});
