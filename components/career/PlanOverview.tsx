import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DeferredContent } from '@/components/DeferredContent';
import { isMilestoneUnfinished } from '@/domain/career/milestones';
import type { CareerPlan } from '@/domain/career/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPlanMilestones } from '@/store/career/careerSelectors';

import { LargestSkillGaps } from './LargestSkillGaps';
import { NetworkSummary } from './NetworkSummary';
import { NextReviewCard } from './NextReviewCard';
import { PlanLinks } from './PlanLinks';
import { PlanNotices } from './PlanNotices';
import { PlanProgress } from './PlanProgress';
import { TrackCard } from './TrackCard';
import { UpcomingMilestones } from './UpcomingMilestones';

export function PlanOverview({ plan }: { plan: CareerPlan }): ReactElement {
  const navigation = useAppNavigation();
  const milestones = useAppSelector(selectPlanMilestones);

  return (
    <>
      <PlanNotices plan={plan} />
      <TrackCard levels={plan}>
        <PlanProgress milestones={milestones} />
        {milestones.some(isMilestoneUnfinished) && (
          <Button
            label={getText('career.milestones.openCoach')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Coach' })}
          />
        )}
      </TrackCard>
      <UpcomingMilestones milestones={milestones} />
      <DeferredContent>
        <LargestSkillGaps />
        <NetworkSummary />
        <NextReviewCard plan={plan} />
        <PlanLinks plan={plan} />
      </DeferredContent>
    </>
  );
}
