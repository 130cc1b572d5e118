import { findObsoleteProposals } from '@/domain/coach/stepLifecycle';
import { getToday } from '@/services/clock/clockService';
import { selectSteps, selectUnfinishedMilestones } from '@/store/coach/coachSelectors';
import { saveRecord } from '@/store/records/recordActions';
import { matchRecordChanges } from '@/store/records/recordChanges';
import { selectRecords } from '@/store/records/recordSelectors';
import type { AppStartListening, RootState } from '@/store/types';

function selectIsMilestoneOpen(state: RootState, milestoneId: string): boolean {
  return selectUnfinishedMilestones(state).some(({ id }) => id === milestoneId);
}

export function registerCoachListeners(startListening: AppStartListening): void {
  // Sync, or deleting the coach's task, can leave a proposal beside another active step.
  startListening({
    matcher: matchRecordChanges('coachSteps'),
    effect: (_action, { dispatch, getState, extra: { clock } }) => {
      const steps = selectRecords(getState(), 'coachSteps');
      for (const { id } of findObsoleteProposals(steps, getToday(clock))) {
        dispatch(saveRecord('coachSteps', id, { state: 'superseded' }));
      }
    },
  });

  // A proposal is superseded when its milestone is completed, deleted or archived with its plan.
  startListening({
    matcher: matchRecordChanges('milestones', 'careerPlans'),
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const previousState = getOriginalState();
      const proposals = selectSteps(getState()).filter(({ state }) => state === 'proposed');
      for (const { id, milestoneId } of proposals) {
        const wasOpen = selectIsMilestoneOpen(previousState, milestoneId);
        if (wasOpen && !selectIsMilestoneOpen(getState(), milestoneId)) {
          dispatch(saveRecord('coachSteps', id, { state: 'superseded' }));
        }
      }
    },
  });
}
