import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const onboardingRoutes: RouteDefinition[] = [
  { name: 'Onboarding', getComponent: () => require('./OnboardingScreen').OnboardingScreen },
  {
    name: 'OnboardingAccount',
    getComponent: () => require('./OnboardingAccountScreen').OnboardingAccountScreen,
  },
];
