import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ActiveStepFrame } from '@/components/coach/ActiveStepFrame';
import { FollowUpAnswers } from '@/components/coach/FollowUpAnswers';
import { ProposalActions } from '@/components/coach/ProposalActions';
import { ProvenanceRow } from '@/components/coach/ProvenanceRow';
import { ScheduledStepActions } from '@/components/coach/ScheduledStepActions';
import { StepDetails } from '@/components/coach/StepDetails';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { VStack } from '@/components/VStack';
import type { ActiveStep } from '@/domain/coach/stepLifecycle';
import { useIsSubscribed } from '@/hooks/billing/useIsSubscribed';
import { useActivePause } from '@/hooks/pause/useActivePause';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

const ACTIONS_BY_STATE = {
  proposed: ProposalActions,
  scheduled: ScheduledStepActions,
  followup_due: FollowUpAnswers,
};

export function ActiveStepCard({ step }: { step: ActiveStep }): ReactElement {
  const isSubscribed = useIsSubscribed();
  const isPaused = useActivePause() !== null;
  const isShortWindow = useIsShortWindow();
  const Actions = ACTIONS_BY_STATE[step.state];
  // In a short window the offer would push the step's text out of view. Home also has it.
  const shouldOfferReminders =
    isSubscribed && step.state === 'scheduled' && !isPaused && !isShortWindow;

  return (
    <>
      <ActiveStepFrame step={step}>
        <VStack>
          <AppText variant="bodyStrong" selectable>
            {step.text}
          </AppText>
          <StepDetails step={step} />
          {isSubscribed && <Actions step={step} />}
        </VStack>
        <ProvenanceRow record={step} />
      </ActiveStepFrame>
      {shouldOfferReminders && <ReminderOffer topic="steps" />}
    </>
  );
}
