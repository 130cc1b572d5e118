import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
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
        message={translate('coach.milestoneChange.message')}
        actionLabel={translate('coach.milestoneChange.action')}
        onAction={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={translate('coach.milestoneChange.title')}
        description={translate('coach.milestoneChange.description')}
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
