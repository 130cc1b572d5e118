import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const billingRoutes: RouteDefinition[] = [
  { name: 'Paywall', getComponent: () => require('./PaywallScreen').PaywallScreen },
];
