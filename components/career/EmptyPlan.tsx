import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { TextLink } from '@/components/TextLink';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';

import { listProfessionFields } from './listProfessionFields';
import { TrackCard } from './TrackCard';

export function EmptyPlan(): ReactElement {
  const navigation = useAppNavigation();
  const profile = useAppSelector(selectProfile);
  const { currentLevel, targetLevel } = profile;

  return (
    <>
      <TrackCard levels={profile}>
        <AppText variant="secondary">{getText('career.empty.message')}</AppText>
        <Button
          label={getText('career.empty.build')}
          onPress={() => navigation.navigate('PlanDraft', { currentLevel, targetLevel })}
        />
        <TextLink
          label={getText('career.target.title')}
          isCentered
          onPress={() => navigation.navigate('PlanTarget', { isPromotion: false })}
        />
      </TrackCard>
      <RowGroup
        title={getText('career.profile.title')}
        actionLabel={getText('common.edit')}
        actionAccessibilityLabel={getText('career.profile.edit')}
        onAction={() => navigation.navigate('ProfileSettings', { section: 'profession' })}
      >
        {listProfessionFields(profile).map(({ icon, label, text }) => (
          <Row key={label} icon={icon} title={label} subtitle={text || getText('common.notSet')} />
        ))}
      </RowGroup>
    </>
  );
}
