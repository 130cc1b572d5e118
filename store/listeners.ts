import { registerAiListeners } from './ai/aiListeners';
import { registerBillingListeners } from './billing/billingListeners';
import { registerBurnoutListeners } from './burnout/burnoutListeners';
import { registerCoachListeners } from './coach/coachListeners';
import { registerPlannerListeners } from './planner/plannerListeners';
import { registerPrivacyListeners } from './privacy/privacyListeners';
import { registerRemindersListeners } from './reminders/remindersListeners';
import type { AppStartListening } from './types';

export function registerListeners(startListening: AppStartListening): void {
  registerBillingListeners(startListening);
  registerBurnoutListeners(startListening);
  registerCoachListeners(startListening);
  registerPlannerListeners(startListening);
  registerPrivacyListeners(startListening);
  registerRemindersListeners(startListening);
  // Last, so that a request is built after the other listeners have reconciled a pull.
  registerAiListeners(startListening);
}
