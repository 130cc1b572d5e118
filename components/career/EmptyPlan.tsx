import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { TextLink } from '@/components/TextLink';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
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
        <AppText variant="secondary">{translate('career.empty.message')}</AppText>
        <Button
          label={translate('career.empty.build')}
          onPress={() => navigation.navigate('PlanDraft', { currentLevel, targetLevel })}
        />
        <TextLink
          label={translate('career.target.title')}
          isCentered
          onPress={() => navigation.navigate('PlanTarget', { isPromotion: false })}
        />
      </TrackCard>
      <RowGroup
        title={translate('career.profile.title')}
        actionLabel={translate('common.edit')}
        actionAccessibilityLabel={translate('career.profile.edit')}
        onAction={() => navigation.navigate('ProfileSettings', { section: 'profession' })}
      >
        {listProfessionFields(profile).map(({ icon, label, text }) => (
          <Row
            key={label}
            icon={icon}
            title={label}
            subtitle={text || translate('common.notSet')}
          />
        ))}
      </RowGroup>
    </>
  );
}
