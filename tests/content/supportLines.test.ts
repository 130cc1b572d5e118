import { getCountrySupport, SUPPORT_COUNTRY_CODES } from '@/content/supportLines';
import { buildPhoneUrl } from '@/domain/burnout/phoneNumber';

describe.each(SUPPORT_COUNTRY_CODES)('support in %s', (countryCode) => {
  const { crisisLines, professionLines } = getCountrySupport(countryCode)!;

  it('lists a crisis line', () => {
    expect(crisisLines).not.toEqual([]);
  });

  it('gives every line a number that can be dialled, or a website', () => {
    const unreachableLines = [...crisisLines, ...professionLines].filter(
      ({ phoneNumber, websiteUrl }) =>
        (phoneNumber ? buildPhoneUrl(phoneNumber) : websiteUrl) === null,
    );

    expect(unreachableLines).toEqual([]);
  });
});
