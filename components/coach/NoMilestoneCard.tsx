import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectCurrentPlan } from '@/store/career/careerSelectors';
import { selectProfile } from '@/store/profile/profileSelectors';

/** A step needs an open milestone. This card leads to the plan that provides one. */
export function NoMilestoneCard(): ReactElement {
  const navigation = useAppNavigation();
  const hasPlan = useAppSelector((state) => selectCurrentPlan(state) !== null);
  const { currentLevel, targetLevel } = useAppSelector(selectProfile);

  if (hasPlan) {
    return (
      <Card variant="featured" leadIn={getText('coach.next.completeLeadIn')}>
        <AppText variant="bodyStrong">{getText('coach.next.completeMessage')}</AppText>
        <Button
          size="compact"
          label={getText('coach.next.openCareer')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Career' })}
        />
      </Card>
    );
  }
  return (
    <Card
      variant="featured"
      leadIn={getText('coach.next.noPlanLeadIn')}
      title={getText('coach.next.noPlanTitle')}
    >
      <AppText variant="secondary">{getText('coach.next.noPlanMessage')}</AppText>
      <Button
        size="compact"
        label={getText('coach.next.buildPlan')}
        onPress={() => navigation.navigate('PlanDraft', { currentLevel, targetLevel })}
      />
    </Card>
  );
}
