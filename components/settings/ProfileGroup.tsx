import type { ReactElement } from 'react';

import { formatLevelPair } from '@/components/career/formatLevelPair';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { getCountryName } from '@/content/countries';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';

export function ProfileGroup(): ReactElement {
  const navigation = useAppNavigation();
  const profile = useAppSelector(selectProfile);

  return (
    <RowGroup title={getText('settings.profile.title')}>
      <Row
        icon="briefcase-outline"
        title={getText('settings.profile.profession')}
        subtitle={getText('settings.profile.professionSubtitle', {
          profession: getText(`onboarding.profession.${profile.profession}.title`),
          areas: [...profile.practiceAreas, ...profile.focusAreas].join(', '),
        })}
        onPress={() => navigation.navigate('ProfileSettings', { section: 'profession' })}
      />
      <Row
        icon="trending-up-outline"
        title={getText('settings.profile.levels')}
        subtitle={formatLevelPair(profile, profile.country)}
        onPress={() => navigation.navigate('ProfileSettings', { section: 'levels' })}
      />
      <Row
        icon="globe-outline"
        title={getText('settings.profile.country')}
        subtitle={getCountryName(profile.country)}
        onPress={() => navigation.navigate('ProfileSettings', { section: 'country' })}
      />
    </RowGroup>
  );
}
