import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/SectionHeader';
import { VStack } from '@/components/VStack';
import { getLevelLabel } from '@/content/career/ladders';
import type { DraftMilestone } from '@/domain/career/generatePlan';
import { groupByStage } from '@/domain/career/groupByStage';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';

import { TimelineCard } from './TimelineCard';

interface StagedTimelineProps<Item> {
  milestones: Item[];
  /** The returned element needs a `key`. */
  renderMilestone: (milestone: Item, isLast: boolean) => ReactElement;
}

/** One timeline for each promotion that `milestones` lead through. */
export function StagedTimeline<Item extends DraftMilestone>({
  milestones,
  renderMilestone,
}: StagedTimelineProps<Item>): ReactElement {
  const { country } = useAppSelector(selectProfile);

  return (
    <>
      {groupByStage(milestones).map((stage, stageIndex) => (
        <VStack key={stageIndex}>
          <SectionHeader
            title={
              stage.levelId === null
                ? getText('career.milestones.own')
                : getText('career.milestones.stage', {
                    level: getLevelLabel(stage.levelId, country),
                  })
            }
          />
          <TimelineCard>
            {stage.milestones.map((milestone) =>
              renderMilestone(milestone, milestone === stage.milestones.at(-1)),
            )}
          </TimelineCard>
        </VStack>
      ))}
    </>
  );
}
