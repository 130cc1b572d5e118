import type { ReactElement } from 'react';

import { NoPlanState } from '@/components/career/NoPlanState';
import { ReviewFlow } from '@/components/career/review/ReviewFlow';
import { Screen } from '@/components/Screen';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectCurrentPlan } from '@/store/career/careerSelectors';

export function PlanReviewScreen(): ReactElement {
  const plan = useAppSelector(selectCurrentPlan);
  if (plan) return <ReviewFlow plan={plan} />;

  return (
    <Screen title={getText('career.review.title')} leading="close">
      <NoPlanState />
    </Screen>
  );
}
