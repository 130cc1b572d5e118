import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { PaywallScreen } from './PaywallScreen';

export const billingRoutes: RouteDefinition[] = [
  { name: 'Paywall', getComponent: () => PaywallScreen },
];
