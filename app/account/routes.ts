import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const accountRoutes: RouteDefinition[] = [
  {
    name: 'DeleteAccount',
    getComponent: () => require('./DeleteAccountScreen').DeleteAccountScreen,
  },
];
