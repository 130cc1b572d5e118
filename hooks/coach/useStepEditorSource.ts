import { SMALL_STEP_MINUTES } from '@/domain/coach/fitProposal';
import type { CoachStep, StepFields } from '@/domain/coach/schemas';
import { getStepChain } from '@/domain/coach/stepLifecycle';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectSteps } from '@/store/coach/coachSelectors';
import { createManualProposal, editProposal } from '@/store/coach/stepThunks';

interface StepEditorSource {
  isNewStep: boolean;
  initialFields: StepFields;
  /** The earlier attempts, from which the saved text must differ. */
  chain: CoachStep[];
  /** Returns false when the proposal or the request was resolved while the editor was open. */
  saveFields: (fields: StepFields) => boolean;
}

/** The editor either changes a proposal, or answers a queued step request by hand. */
export function useStepEditorSource(): StepEditorSource {
  const dispatch = useAppDispatch();
  const params = useRouteParams<'StepEditor'>();
  const steps = useAppSelector(selectSteps);

  const isNewStep = 'requestRecordId' in params;
  const recordId = isNewStep ? params.requestRecordId : params.stepId;
  // For a request, this is the missed step, or null when the request is for a milestone.
  const step = steps.find(({ id }) => id === recordId) ?? null;
  const chain = getStepChain(steps, step);

  return {
    isNewStep,
    initialFields: {
      text: step?.text ?? '',
      minutes: step?.minutes ?? SMALL_STEP_MINUTES,
      deepWork: step?.deepWork ?? false,
    },
    chain: isNewStep ? chain : chain.slice(0, -1),
    saveFields: (fields) =>
      dispatch(isNewStep ? createManualProposal(recordId, fields) : editProposal(recordId, fields)),
  };
}
