import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { VStack } from '@/components/VStack';
import { isMilestoneUnfinished } from '@/domain/career/milestones';
import type { Milestone } from '@/domain/career/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';

import { EditableTimelineItem } from './EditableTimelineItem';
import { TimelineCard } from './TimelineCard';

const VISIBLE_MILESTONE_COUNT = 3;

export function UpcomingMilestones({ milestones }: { milestones: Milestone[] }): ReactElement {
  const navigation = useAppNavigation();
  const upcomingMilestones = milestones
    .filter(isMilestoneUnfinished)
    .slice(0, VISIBLE_MILESTONE_COUNT);
  const emptyReason = milestones.length === 0 ? 'empty' : 'allDone';

  return (
    <VStack>
      <SectionHeader
        title={getText('career.milestones.title')}
        actionLabel={getText('career.seeAll')}
        actionAccessibilityLabel={getText('career.milestones.seeAll')}
        onAction={() => navigation.navigate('Milestones')}
      />
      {upcomingMilestones.length > 0 ? (
        <TimelineCard>
          {upcomingMilestones.map((milestone) => (
            <EditableTimelineItem
              key={milestone.id}
              milestone={milestone}
              isLast={milestone === upcomingMilestones.at(-1)}
            />
          ))}
        </TimelineCard>
      ) : (
        <Card title={getText(`career.milestones.${emptyReason}Title`)}>
          <AppText variant="secondary">
            {getText(`career.milestones.${emptyReason}Message`)}
          </AppText>
          <Button
            label={getText('career.milestones.add')}
            onPress={() => navigation.navigate('MilestoneEditor')}
          />
        </Card>
      )}
    </VStack>
  );
}
