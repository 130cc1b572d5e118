import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const burnoutRoutes: RouteDefinition[] = [
  { name: 'CheckIn', getComponent: () => require('./CheckInScreen').CheckInScreen, isModal: true },
  {
    name: 'BurnoutHistory',
    getComponent: () => require('./BurnoutHistoryScreen').BurnoutHistoryScreen,
  },
];

/** Registered for every signed-in user, with or without a profile or a subscription. */
export const supportRoutes: RouteDefinition[] = [
  { name: 'Support', getComponent: () => require('./SupportScreen').SupportScreen },
];
