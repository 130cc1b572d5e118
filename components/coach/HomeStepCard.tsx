import type { ReactElement } from 'react';

import { LockedCard } from '@/components/billing/LockedCard';
import { CrisisSupportCard } from '@/components/burnout/CrisisSupportCard';
import { CompactStepCard } from '@/components/coach/CompactStepCard';
import { MilestoneChangeOffer } from '@/components/coach/MilestoneChangeOffer';
import { StepPrompt } from '@/components/coach/StepPrompt';
import { StepRequestStatus } from '@/components/coach/StepRequestStatus';
import { useIsSubscribed } from '@/hooks/billing/useIsSubscribed';
import { useActiveStep } from '@/hooks/coach/useActiveStep';
import { useActivePause } from '@/hooks/pause/useActivePause';
import { getText } from '@/i18n/getText';

export function HomeStepCard(): ReactElement {
  const isSubscribed = useIsSubscribed();
  const activeStep = useActiveStep();
  const isPaused = useActivePause() !== null;

  if (!isSubscribed) {
    return (
      <LockedCard title={getText('coach.locked.title')} message={getText('coach.locked.message')} />
    );
  }
  return (
    <>
      {activeStep && !isPaused && <CompactStepCard step={activeStep} />}
      {activeStep?.state === 'proposed' && activeStep.isCrisisDetected && <CrisisSupportCard />}
      <StepRequestStatus />
      <MilestoneChangeOffer />
      <StepPrompt />
    </>
  );
}
