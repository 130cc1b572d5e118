import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { formatLevelPair } from '@/components/career/formatLevelPair';
import { formatPlanPeriod } from '@/components/career/formatPlanPeriod';
import { PlanProgress } from '@/components/career/PlanProgress';
import { ReadOnlyPlan } from '@/components/career/ReadOnlyPlan';
import { Screen } from '@/components/Screen';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import {
  selectPlanMilestones,
  selectPlanNetworkItems,
  selectPlanSkillGaps,
} from '@/store/career/careerSelectors';
import { selectProfile } from '@/store/profile/profileSelectors';
import { selectRecord } from '@/store/records/recordSelectors';

export function PastPlanScreen(): ReactElement {
  const { planId } = useRouteParams<'PastPlan'>();
  const { country } = useAppSelector(selectProfile);
  const plan = useAppSelector((state) => selectRecord(state, 'careerPlans', planId));
  const milestones = useAppSelector((state) => selectPlanMilestones(state, planId));
  const skillGaps = useAppSelector((state) => selectPlanSkillGaps(state, planId));
  const networkItems = useAppSelector((state) => selectPlanNetworkItems(state, planId));

  return (
    <Screen title={getText('career.history.planTitle')} leading="back">
      {plan && (
        <Card leadIn={formatPlanPeriod(plan)} title={formatLevelPair(plan, country)}>
          <PlanProgress milestones={milestones} />
        </Card>
      )}
      <ReadOnlyPlan
        // Nothing in a past plan is due or overdue.
        milestones={milestones.map((milestone) => ({ ...milestone, dueDate: null }))}
        skillGaps={skillGaps}
        networkStrategy={networkItems.map(({ text }) => text)}
      />
    </Screen>
  );
}
