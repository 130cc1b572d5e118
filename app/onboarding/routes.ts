import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { OnboardingAccountScreen } from './OnboardingAccountScreen';
import { OnboardingScreen } from './OnboardingScreen';

export const onboardingRoutes: RouteDefinition[] = [
  { name: 'Onboarding', getComponent: () => OnboardingScreen },
  { name: 'OnboardingAccount', getComponent: () => OnboardingAccountScreen },
];
