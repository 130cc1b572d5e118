import type { ReactElement } from 'react';

import { formatLevelPair } from '@/components/career/formatLevelPair';
import { formatPlanPeriod } from '@/components/career/formatPlanPeriod';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPastPlans } from '@/store/career/careerSelectors';
import { selectProfile } from '@/store/profile/profileSelectors';

export function PlanHistoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { country } = useAppSelector(selectProfile);
  const pastPlans = useAppSelector(selectPastPlans);

  return (
    <Screen title={getText('career.history.title')} leading="back">
      <RowGroup footnote={getText('career.history.footnote')}>
        {pastPlans.map((plan) => (
          <Row
            key={plan.id}
            icon="archive-outline"
            title={formatLevelPair(plan, country)}
            subtitle={formatPlanPeriod(plan)}
            onPress={() => navigation.navigate('PastPlan', { planId: plan.id })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
