import { buildPhoneUrl } from '@/domain/burnout/phoneNumber';

describe('buildPhoneUrl', () => {
  it.each([
    ['0800-0113', 'tel:08000113'],
    ['(212) 555.0100', 'tel:2125550100'],
    ['+44 (0)20 7946 0000', 'tel:+442079460000'],
    ['030 / 23125 000', 'tel:03023125000'],
    ['020 7946 0000 ext. 12', 'tel:02079460000,12'],
    ['\u202A020 7946 0000\u202C', 'tel:02079460000'],
  ])('dials %s as %s', (text, expectedUrl) => {
    expect(buildPhoneUrl(text)).toBe(expectedUrl);
  });

  it.each(['', '12', 'ask HR', '*#06#'])('rejects "%s"', (text) => {
    expect(buildPhoneUrl(text)).toBeNull();
  });
});
