import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import {
  selectRepeatedlyMissedMilestoneId,
  selectUnfinishedMilestones,
} from '@/store/coach/coachSelectors';
import { switchMilestone } from '@/store/coach/stepThunks';

/** Renders nothing until a chain has three misses. */
export function MilestoneChangeOffer(): ReactElement | null {
  const dispatch = useAppDispatch();
  const missedMilestoneId = useAppSelector(selectRepeatedlyMissedMilestoneId);
  const milestones = useAppSelector(selectUnfinishedMilestones);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const otherMilestones = milestones.filter(({ id }) => id !== missedMilestoneId);
  if (missedMilestoneId === null || otherMilestones.length === 0) return null;

  function chooseMilestone(milestoneId: string): void {
    setIsSheetOpen(false);
    dispatch(switchMilestone(milestoneId));
  }

  return (
    <>
      <Banner
        tone="neutral"
        icon="swap-horizontal-outline"
        message={getText('coach.milestoneChange.message')}
        actionLabel={getText('coach.milestoneChange.action')}
        onAction={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={getText('coach.milestoneChange.title')}
        description={getText('coach.milestoneChange.description')}
        onClose={() => setIsSheetOpen(false)}
      >
        <RowGroup>
          {otherMilestones.map(({ id, title }) => (
            <Row key={id} icon="flag-outline" title={title} onPress={() => chooseMilestone(id)} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
