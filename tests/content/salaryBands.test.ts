import { LADDER_IDS } from '@/content/career/ladders';
import salaryBands from '@/content/salaryBands.json';
import { listLevelSalaries, SALARY_COUNTRIES } from '@/content/salaryMarkets';

const MARKETS = LADDER_IDS.flatMap((ladderId) =>
  SALARY_COUNTRIES.map((country) => ({ ladderId, country })),
);

it('keeps each median inside its band', () => {
  expect(salaryBands.filter(({ p25, median, p75 }) => median <= p25 || median >= p75)).toEqual([]);
});

describe.each(MARKETS)('$ladderId in $country', ({ ladderId, country }) => {
  const levelSalaries = listLevelSalaries(ladderId, country);

  it('has a band for every level but the equity partners', () => {
    expect(levelSalaries.filter(({ band }) => band === null)).toEqual([levelSalaries.at(-1)]);
  });

  it('pays a higher median at each level', () => {
    const medians = levelSalaries.flatMap(({ band }) => band?.median ?? []);

    expect(medians).toEqual([...new Set(medians)].sort((left, right) => left - right));
  });
});
