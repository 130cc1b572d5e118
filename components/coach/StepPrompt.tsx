import type { ReactElement } from 'react';

import { AiRequestStatus } from '@/components/ai/AiRequestStatus';
import { MilestoneChangeOffer } from '@/components/coach/MilestoneChangeOffer';
import { NextStepCard } from '@/components/coach/NextStepCard';
import { NoMilestoneCard } from '@/components/coach/NoMilestoneCard';
import { PauseCard } from '@/components/pause/PauseCard';
import { PauseReturnCard } from '@/components/pause/PauseReturnCard';
import { useToday } from '@/context/ClockContext';
import { useActiveStep } from '@/hooks/coach/useActiveStep';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useActivePause } from '@/hooks/pause/useActivePause';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectActiveMilestone } from '@/store/career/careerSelectors';
import { selectStepRequest } from '@/store/coach/coachSelectors';
import { selectPauseAwaitingReturn } from '@/store/pause/pauseSelectors';

/** Every state of the coaching loop other than the active step itself, for Home and Coach. */
export function StepPrompt(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const activeStep = useActiveStep();
  const activePause = useActivePause();
  const endedPause = useAppSelector((state) => selectPauseAwaitingReturn(state, today));
  const milestone = useAppSelector(selectActiveMilestone);
  const requestRecordId = useAppSelector((state) => selectStepRequest(state)?.recordId);

  if (activePause) return <PauseCard pause={activePause} />;

  if (activeStep === null && requestRecordId === undefined) {
    if (endedPause)
      return <PauseReturnCard pause={endedPause} canRequestStep={milestone !== null} />;
    return milestone ? <NextStepCard milestone={milestone} /> : <NoMilestoneCard />;
  }

  return (
    <>
      {requestRecordId !== undefined && (
        <AiRequestStatus
          kind="coachStep"
          recordId={requestRecordId}
          onEdit={() => navigation.navigate('StepEditor', { requestRecordId })}
        />
      )}
      <MilestoneChangeOffer />
      {endedPause && <PauseReturnCard pause={endedPause} canRequestStep={false} />}
    </>
  );
}
