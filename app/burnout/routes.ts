import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { BurnoutHistoryScreen } from './BurnoutHistoryScreen';
import { CheckInScreen } from './CheckInScreen';
import { SupportScreen } from './SupportScreen';

export const burnoutRoutes: RouteDefinition[] = [
  { name: 'CheckIn', getComponent: () => CheckInScreen, isModal: true },
  { name: 'BurnoutHistory', getComponent: () => BurnoutHistoryScreen },
];

/** Registered for every signed-in user, with or without a profile or a subscription. */
export const supportRoutes: RouteDefinition[] = [
  { name: 'Support', getComponent: () => SupportScreen },
];
