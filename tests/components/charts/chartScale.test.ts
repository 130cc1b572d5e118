import { calculateRoundTicks, createLinearScale } from '@/components/charts/chartScale';

describe('calculateRoundTicks', () => {
  it('covers the range with round values', () => {
    expect(calculateRoundTicks(56_000, 235_000)).toEqual([
      50_000, 100_000, 150_000, 200_000, 250_000,
    ]);
  });

  it('adds no tick beyond a round maximum', () => {
    expect(calculateRoundTicks(0, 100)).toEqual([0, 25, 50, 75, 100]);
  });

  it('has no floating-point error in fractional ticks', () => {
    expect(calculateRoundTicks(0, 0.35)).toEqual([0, 0.1, 0.2, 0.3, 0.4]);
  });

  it('gives an empty range an axis of whole numbers', () => {
    expect(calculateRoundTicks(0, 0)).toEqual([0, 1, 2, 3, 4]);
  });
});

describe('createLinearScale', () => {
  it('maps onto a descending range', () => {
    expect(createLinearScale([0, 100], [200, 0])(25)).toBe(150);
  });

  it('maps an empty domain to the middle of the range', () => {
    expect(createLinearScale([5, 5], [0, 200])(5)).toBe(100);
  });
});
