import type { ReactElement } from 'react';

import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { isMilestoneDone } from '@/domain/career/milestones';
import type { Milestone } from '@/domain/career/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { completeMilestone, reopenMilestone } from '@/store/career/milestoneThunks';

import { TimelineItem } from './TimelineItem';

interface EditableTimelineItemProps {
  milestone: Milestone;
  isLast: boolean;
}

export function EditableTimelineItem({
  milestone,
  isLast,
}: EditableTimelineItemProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { showToast } = useToast();

  function toggleCompletion(): void {
    if (isMilestoneDone(milestone)) {
      dispatch(reopenMilestone(milestone.id));
      return;
    }
    dispatch(completeMilestone(milestone.id));
    haptics.playSuccess();
    showToast({
      message: getText('career.milestones.completed'),
      actionLabel: getText('common.undo'),
      onAction: () => dispatch(reopenMilestone(milestone.id)),
    });
  }

  return (
    <TimelineItem
      milestone={milestone}
      isLast={isLast}
      onToggle={toggleCompletion}
      onPress={() => navigation.navigate('MilestoneEditor', { milestoneId: milestone.id })}
    >
      <RecordSyncMarker collection="milestones" id={milestone.id} />
    </TimelineItem>
  );
}
