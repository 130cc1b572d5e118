import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { VStack } from '@/components/VStack';
import { isMilestoneDone } from '@/domain/career/milestones';
import type { Milestone } from '@/domain/career/schemas';
import { getText } from '@/i18n/getText';

export function PlanProgress({ milestones }: { milestones: Milestone[] }): ReactElement | null {
  if (milestones.length === 0) return null;
  const doneCount = milestones.filter(isMilestoneDone).length;

  return (
    <VStack gap="xs">
      <ProgressBar ratio={doneCount / milestones.length} accessibilityLabel={null} height={8} />
      <AppText variant="secondary">
        {getText('career.track.progress', { doneCount, count: milestones.length })}
      </AppText>
    </VStack>
  );
}
