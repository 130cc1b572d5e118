import { getNextOrder } from '@/domain/career/milestones';
import { createRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

import { selectCurrentPlan, selectPlanNetworkItems } from './careerSelectors';

export function addNetworkItem(text: string): AppThunk {
  return (dispatch, getState, { ids }) => {
    const plan = selectCurrentPlan(getState());
    if (!plan) return;

    const order = getNextOrder(selectPlanNetworkItems(getState()));
    dispatch(
      createRecord('networkItems', {
        id: ids.createId(),
        planId: plan.id,
        order,
        text,
        isDone: false,
      }),
    );
  };
}
