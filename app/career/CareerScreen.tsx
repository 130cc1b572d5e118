import type { ReactElement } from 'react';

import { EmptyPlan } from '@/components/career/EmptyPlan';
import { listProfessionFields } from '@/components/career/listProfessionFields';
import { PlanOverview } from '@/components/career/PlanOverview';
import { Screen } from '@/components/Screen';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectCurrentPlan } from '@/store/career/careerSelectors';
import { selectProfile } from '@/store/profile/profileSelectors';

export function CareerScreen(): ReactElement {
  const profile = useAppSelector(selectProfile);
  const plan = useAppSelector(selectCurrentPlan);
  const professionSummary = listProfessionFields(profile)
    .map(({ text }) => text)
    .filter(Boolean)
    .join(' · ');

  return (
    <Screen
      key={plan?.id}
      title={getText('career.title')}
      subtitle={plan ? professionSummary : undefined}
    >
      {plan ? <PlanOverview plan={plan} /> : <EmptyPlan />}
    </Screen>
  );
}
