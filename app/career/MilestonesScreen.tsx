import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EditableTimelineItem } from '@/components/career/EditableTimelineItem';
import { MilestoneReorderList } from '@/components/career/MilestoneReorderList';
import { PlanProgress } from '@/components/career/PlanProgress';
import { PromotionDateField } from '@/components/career/PromotionDateField';
import { StagedTimeline } from '@/components/career/StagedTimeline';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { isMilestoneUnfinished } from '@/domain/career/milestones';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectCurrentPlan, selectPlanMilestones } from '@/store/career/careerSelectors';
import { setPromotionDate } from '@/store/career/planThunks';

export function MilestonesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const plan = useAppSelector(selectCurrentPlan);
  const milestones = useAppSelector(selectPlanMilestones);
  const [isReordering, setIsReordering] = useState(false);
  const unfinishedMilestones = milestones.filter(isMilestoneUnfinished);

  if (isReordering) {
    return (
      <Screen
        key="reordering"
        title={getText('career.milestones.reorder')}
        leading="back"
        onLeadingPress={() => setIsReordering(false)}
        footer={<Button label={getText('common.done')} onPress={() => setIsReordering(false)} />}
      >
        <MilestoneReorderList milestones={unfinishedMilestones} />
      </Screen>
    );
  }

  return (
    <Screen
      title={getText('career.milestones.title')}
      leading="back"
      actions={
        unfinishedMilestones.length > 1 && (
          <IconButton
            icon="swap-vertical"
            variant="filled"
            accessibilityLabel={getText('career.milestones.reorder')}
            onPress={() => setIsReordering(true)}
          />
        )
      }
      footer={
        <Button
          icon="add"
          label={getText('career.milestones.add')}
          onPress={() => navigation.navigate('MilestoneEditor')}
        />
      }
    >
      <PlanProgress milestones={milestones} />
      <PromotionDateField
        value={plan?.promotionDate ?? null}
        onChange={(promotionDate) => dispatch(setPromotionDate(promotionDate))}
      />
      <StagedTimeline
        milestones={milestones}
        renderMilestone={(milestone, isLast) => (
          <EditableTimelineItem key={milestone.id} milestone={milestone} isLast={isLast} />
        )}
      />
      {milestones.length === 0 && (
        <EmptyState
          icon="flag-outline"
          title={getText('career.milestones.emptyTitle')}
          message={getText('career.milestones.emptyMessage')}
        />
      )}
    </Screen>
  );
}
