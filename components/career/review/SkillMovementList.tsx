import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { HStack } from '@/components/HStack';
import { VStack } from '@/components/VStack';
import { listChangedRatings, type SkillRating } from '@/domain/career/skillMovement';
import { getText } from '@/i18n/getText';

export function SkillMovementList({ ratings }: { ratings: SkillRating[] }): ReactElement {
  const changedRatings = listChangedRatings(ratings);
  if (changedRatings.length === 0) {
    return <AppText variant="secondary">{getText('career.pastReviews.noMovement')}</AppText>;
  }

  return (
    <VStack gap="xs">
      {changedRatings.map(({ skillGapId, skill, previous, current }) => (
        <HStack
          key={skillGapId}
          accessible
          aria-label={getText('career.pastReviews.movement', { skill, previous, current })}
        >
          <AppText variant="bodyStrong" flex>
            {skill}
          </AppText>
          <Badge
            label={getText('career.pastReviews.change', { previous, current })}
            tone={current > previous ? 'success' : 'warning'}
            icon={current > previous ? 'arrow-up' : 'arrow-down'}
          />
        </HStack>
      ))}
    </VStack>
  );
}
