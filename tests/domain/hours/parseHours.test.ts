import fc from 'fast-check';

import { formatHoursInput, parseHours } from '@/domain/hours/parseHours';

it.each([
  '38,5',
  '38.5',
  '38.50',
  '38:30',
  '38:30:00',
  ' 38,5 ',
  '38.5h',
  '38,5 Std.',
  '38.5 HOURS',
  '38h30',
  '38h 30m',
  '38 hrs 30 mins',
  '38 hours and 30 minutes',
  '38:30 h',
  '38½',
  '38 1/2',
  '38.5 billable hours',
  '３８．５',
  '٣٨٫٥',
  '۳۸:۳۰',
  '\u200E38.5',
])('reads "%s" as 38.5', (text) => {
  expect(parseHours(text)).toBe(38.5);
});

it.each([
  '1800',
  '1,800',
  '1.800',
  '1 800',
  '1\u202F800',
  "1'800",
  '1’800',
  '1,800 hours',
  '1.8k',
  '1,800.00',
  '1.800,00',
])('reads "%s" as 1800', (text) => {
  expect(parseHours(text)).toBe(1800);
});

it.each([
  ['0', 0],
  ['.5', 0.5],
  ['1/2', 0.5],
  ['38.', 38],
  ['0.125', 0.125],
  ['38.125', 38.125],
  ['90 min', 1.5],
  ['1.234,5', 1234.5],
  ['1,234:15', 1234.25],
])('reads "%s" as %d', (text, expectedHours) => {
  expect(parseHours(text)).toBe(expectedHours);
});

it.each([
  '',
  ' ',
  '.',
  'h',
  'many',
  '-5',
  '1e3',
  '0x10',
  'Infinity',
  '38:60',
  '38:5',
  '38:',
  '38..5',
  '38 5',
  '38-40',
  '1,800,5',
  '1.2.3',
  '18,000',
  '38.5h30',
  '38 days',
])('rejects "%s"', (text) => {
  expect(parseHours(text)).toBeNull();
});

it('reads back any prefilled value', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 500_000 }), (hundredths) => {
      expect(parseHours(formatHoursInput(hundredths / 100))).toBe(hundredths / 100);
    }),
  );
});
