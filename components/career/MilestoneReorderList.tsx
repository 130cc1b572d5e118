import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { Milestone } from '@/domain/career/schemas';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectCurrentPlan } from '@/store/career/careerSelectors';
import { moveMilestone } from '@/store/career/milestoneThunks';

export function MilestoneReorderList({ milestones }: { milestones: Milestone[] }): ReactElement {
  const dispatch = useAppDispatch();
  const hasPromotionDate = Boolean(useAppSelector(selectCurrentPlan)?.promotionDate);

  return (
    <>
      <AppText variant="secondary">
        {getText(
          hasPromotionDate
            ? 'career.milestones.reorderHintWithDates'
            : 'career.milestones.reorderHint',
        )}
      </AppText>
      <RowGroup>
        {milestones.map(({ id, title }, index) => (
          <Row
            key={id}
            title={title}
            trailing={
              <HStack gap="none">
                <IconButton
                  icon="arrow-up"
                  accessibilityLabel={getText('career.milestones.moveUp', { title })}
                  isDisabled={index === 0}
                  onPress={() => dispatch(moveMilestone(id, index - 1))}
                />
                <IconButton
                  icon="arrow-down"
                  accessibilityLabel={getText('career.milestones.moveDown', { title })}
                  isDisabled={index === milestones.length - 1}
                  onPress={() => dispatch(moveMilestone(id, index + 1))}
                />
              </HStack>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
