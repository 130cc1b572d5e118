import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SalaryChart } from '@/components/tools/SalaryChart';
import { SalaryComparison } from '@/components/tools/SalaryComparison';
import { getLadderId } from '@/content/career/ladders';
import { getCountryName } from '@/content/countries';
import {
  findSalaryCountry,
  listLevelSalaries,
  SALARY_COUNTRIES,
  type SalaryCountry,
} from '@/content/salaryMarkets';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';

export function MarketValueScreen(): ReactElement {
  const profile = useAppSelector(selectProfile);
  const { currentLevel, targetLevel } = profile;
  const [country, setCountry] = useState(findSalaryCountry(profile.country));
  const ladderId = getLadderId(profile);
  const levelSalaries = country ? listLevelSalaries(ladderId, country) : [];

  return (
    <Screen title={getText('tools.market.title')} leading="back">
      <SegmentedControl<SalaryCountry>
        accessibilityLabel={getText('tools.market.countryLabel')}
        options={SALARY_COUNTRIES.map((value) => ({
          value,
          label: getText(`tools.market.countries.${value}`),
        }))}
        value={country}
        onChange={setCountry}
      />
      {country ? (
        <>
          <SalaryComparison
            levelSalaries={levelSalaries}
            currentLevel={currentLevel}
            targetLevel={targetLevel}
          />
          <SalaryChart
            levelSalaries={levelSalaries}
            description={getText(`tools.market.firms.${ladderId}.${country}`)}
            currentLevel={currentLevel}
            targetLevel={targetLevel}
          />
          <Banner
            tone="neutral"
            title={getText('tools.market.disclaimerTitle')}
            message={getText('tools.market.disclaimer')}
          />
        </>
      ) : (
        <EmptyState
          icon="globe-outline"
          tone="neutral"
          title={getText('tools.market.unavailableTitle', {
            country: getCountryName(profile.country),
          })}
          message={getText('tools.market.unavailableMessage')}
        />
      )}
    </Screen>
  );
}
