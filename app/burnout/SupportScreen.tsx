import { getLocales } from 'expo-localization';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { CountrySupportLines } from '@/components/burnout/CountrySupportLines';
import { EmployerSupportLine } from '@/components/burnout/EmployerSupportLine';
import { ChipGroup, type SelectOption } from '@/components/ChipGroup';
import { Screen } from '@/components/Screen';
import { getCountryName } from '@/content/countries';
import { SUPPORT_COUNTRY_CODES } from '@/content/supportLines';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectOptionalProfile } from '@/store/profile/profileSelectors';

const OTHER_COUNTRY = 'other';

/** Puts `homeCountry` first, so that the initial selection is visible without scrolling. */
function listCountryOptions(homeCountry: string): SelectOption<string>[] {
  return [...new Set([homeCountry, ...SUPPORT_COUNTRY_CODES, OTHER_COUNTRY])].map((code) => ({
    value: code,
    label: code === OTHER_COUNTRY ? getText('burnout.support.otherCountry') : getCountryName(code),
  }));
}

/** Needs no network, subscription or profile. */
export function SupportScreen(): ReactElement {
  const profile = useAppSelector(selectOptionalProfile);
  const homeCountry = profile?.country ?? getLocales()[0].regionCode ?? OTHER_COUNTRY;
  const [countryCode, setCountryCode] = useState(homeCountry);

  return (
    <Screen leading="back" title={getText('burnout.support.title')}>
      <AppText variant="secondary">{getText('burnout.support.introduction')}</AppText>
      <ChipGroup
        label={getText('burnout.support.country')}
        options={listCountryOptions(homeCountry)}
        selected={countryCode}
        onSelect={setCountryCode}
        isScrollable
      />
      <CountrySupportLines countryCode={countryCode} />
      {profile && <EmployerSupportLine phoneNumber={profile.employerSupportPhone} />}
    </Screen>
  );
}
