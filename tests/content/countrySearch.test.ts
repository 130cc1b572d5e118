import { searchCountries } from '@/content/countrySearch';

it.each([
  ['germ', 'DE'],
  [' IRELAND ', 'IE'],
  ['uk', 'GB'],
  ['us', 'US'],
  ['Holland', 'NL'],
  ['Österreich', 'AT'],
  ["cote d'ivoire", 'CI'],
  ['oman', 'OM'],
])('ranks first for "%s" the country %s', (query, expectedCode) => {
  expect(searchCountries(query)[0]?.code).toBe(expectedCode);
});

it('lists a country once when several of its names match', () => {
  expect(searchCountries('netherlands').filter(({ code }) => code === 'NL')).toHaveLength(1);
});

it('finds nothing for an unknown name', () => {
  expect(searchCountries('Atlantis')).toEqual([]);
});
