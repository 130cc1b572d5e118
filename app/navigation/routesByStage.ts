import { accountRoutes } from '@/app/account/routes';
import { billingRoutes } from '@/app/billing/routes';
import { burnoutRoutes, supportRoutes } from '@/app/burnout/routes';
import { careerRoutes } from '@/app/career/routes';
import { coachRoutes } from '@/app/coach/routes';
import { diaryRoutes } from '@/app/diary/routes';
import { hoursRoutes } from '@/app/hours/routes';
import { onboardingRoutes } from '@/app/onboarding/routes';
import { pauseRoutes } from '@/app/pause/routes';
import { plannerRoutes } from '@/app/planner/routes';
import { privacyRoutes } from '@/app/privacy/routes';
import { promotionRoutes } from '@/app/promotion/routes';
import { remindersRoutes } from '@/app/reminders/routes';
import { settingsRoutes } from '@/app/settings/routes';
import { sponsorsRoutes } from '@/app/sponsors/routes';
import { toolsRoutes } from '@/app/tools/routes';

import type { RouteDefinition } from './routeDefinition';
import { TabNavigator } from './TabNavigator';

/** Support lines and account deletion are reachable at every stage. */
const unrestrictedRoutes = [...supportRoutes, ...accountRoutes];

/** The screens of a signed-in user. Each stage starts at its first route. */
export const ROUTES_BY_STAGE: Record<'onboarding' | 'paywall' | 'main', RouteDefinition[]> = {
  onboarding: [...onboardingRoutes, ...unrestrictedRoutes],
  paywall: [...billingRoutes, ...unrestrictedRoutes],
  main: [
    { name: 'Tabs', getComponent: () => TabNavigator },
    ...billingRoutes,
    ...burnoutRoutes,
    ...careerRoutes,
    ...coachRoutes,
    ...diaryRoutes,
    ...hoursRoutes,
    ...pauseRoutes,
    ...plannerRoutes,
    ...privacyRoutes,
    ...promotionRoutes,
    ...remindersRoutes,
    ...settingsRoutes,
    ...sponsorsRoutes,
    ...toolsRoutes,
    ...unrestrictedRoutes,
  ],
};
