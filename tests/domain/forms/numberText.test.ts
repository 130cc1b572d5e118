import { numberTextSchema, parseNumberText } from '@/domain/forms/numberText';

describe('parseNumberText', () => {
  it.each([
    [' 45 ', 45],
    ['5.5', 5.5],
    ['5,5', 5.5],
    [',5', 0.5],
    ['٥٫٥', 5.5],
    ['0.125', 0.125],
    ['1,800', 1800],
    ['1.800', 1800],
    ['1 800', 1800],
    ['1’800', 1800],
    ['-3', -3],
  ])('parses "%s" as %d', (text, expectedNumber) => {
    expect(parseNumberText(text)).toBe(expectedNumber);
  });

  it.each(['three', '3 years', '1e3', '0x10', '1.2.3', 'Infinity', '-'])('rejects "%s"', (text) => {
    expect(parseNumberText(text)).toBeNaN();
  });
});

describe('numberTextSchema', () => {
  it('parses blank text as null rather than 0', () => {
    expect(numberTextSchema.parse('  ')).toBeNull();
  });
});
