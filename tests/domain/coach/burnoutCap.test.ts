import { isBurnoutCapActive } from '@/domain/coach/burnoutCap';

const TODAY = '2027-03-09';

it('applies after a high score two days ago', () => {
  expect(isBurnoutCapActive([{ day: '2027-03-07', score: 70 }], TODAY)).toBe(true);
});

it('does not apply after a high score three days ago', () => {
  expect(isBurnoutCapActive([{ day: '2027-03-06', score: 95 }], TODAY)).toBe(false);
});

it('does not apply when a later score is below the high band', () => {
  const scores = [
    { day: '2027-03-08', score: 95 },
    { day: TODAY, score: 69 },
  ];

  expect(isBurnoutCapActive(scores, TODAY)).toBe(false);
});
