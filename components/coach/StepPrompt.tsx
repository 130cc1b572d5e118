import type { ReactElement } from 'react';

import { NextStepCard } from '@/components/coach/NextStepCard';
import { NoMilestoneCard } from '@/components/coach/NoMilestoneCard';
import { PauseCard } from '@/components/pause/PauseCard';
import { PauseReturnCard } from '@/components/pause/PauseReturnCard';
import { useToday } from '@/context/ClockContext';
import { useActiveStep } from '@/hooks/coach/useActiveStep';
import { useActivePause } from '@/hooks/pause/useActivePause';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectActiveMilestone } from '@/store/career/careerSelectors';
import { selectStepRequest } from '@/store/coach/coachSelectors';
import { selectPauseAwaitingReturn } from '@/store/pause/pauseSelectors';

/** The card that leads to the next step: from a pause, a missing plan or a finished step. */
export function StepPrompt(): ReactElement | null {
  const today = useToday();
  const activeStep = useActiveStep();
  const activePause = useActivePause();
  const endedPause = useAppSelector((state) => selectPauseAwaitingReturn(state, today));
  const milestone = useAppSelector(selectActiveMilestone);
  const isStepRequested = useAppSelector((state) => selectStepRequest(state) !== null);
  const isIdle = activeStep === null && !isStepRequested;

  if (activePause) return <PauseCard pause={activePause} />;
  if (endedPause) {
    return <PauseReturnCard pause={endedPause} canRequestStep={isIdle && milestone !== null} />;
  }
  if (!isIdle) return null;
  return milestone ? <NextStepCard milestone={milestone} /> : <NoMilestoneCard />;
}
