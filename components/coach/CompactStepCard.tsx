import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ActiveStepFrame } from '@/components/coach/ActiveStepFrame';
import { AddToPlannerButton } from '@/components/coach/AddToPlannerButton';
import { FollowUpAnswers } from '@/components/coach/FollowUpAnswers';
import { HStack } from '@/components/HStack';
import { VStack } from '@/components/VStack';
import type { ActiveStep } from '@/domain/coach/stepLifecycle';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { formatDuration } from '@/i18n/format';
import { getText } from '@/i18n/getText';

const LINE_COUNTS = { proposed: 5, scheduled: 2, followup_due: 4 };
const SHORT_WINDOW_LINE_COUNTS = { proposed: 3, scheduled: 2, followup_due: 2 };

export function CompactStepCard({ step }: { step: ActiveStep }): ReactElement {
  const navigation = useAppNavigation();
  const lineCounts = useIsShortWindow() ? SHORT_WINDOW_LINE_COUNTS : LINE_COUNTS;
  const isScheduled = step.state === 'scheduled';

  function openCoach(): void {
    navigation.navigate('Tabs', { screen: 'Coach' });
  }

  return (
    <ActiveStepFrame step={step} onPress={isScheduled ? openCoach : undefined}>
      <AppText variant="bodyStrong" numberOfLines={lineCounts[step.state]}>
        {step.text}
      </AppText>
      {step.state === 'followup_due' && <FollowUpAnswers step={step} />}
      {step.state === 'proposed' && (
        <>
          <AppText variant="caption">
            {getText('coach.step.summary', {
              duration: formatDuration(step.minutes),
              provenance: getText(`coach.provenance.${step.provenance}`),
            })}
          </AppText>
          <HStack>
            <VStack flex>
              <AddToPlannerButton step={step} size="compact" />
            </VStack>
            <Button
              variant="ghost"
              size="compact"
              label={getText('coach.step.details')}
              accessibilityLabel={getText('coach.step.detailsLabel')}
              onPress={openCoach}
            />
          </HStack>
        </>
      )}
    </ActiveStepFrame>
  );
}
