import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { DeleteAccountScreen } from './DeleteAccountScreen';

export const accountRoutes: RouteDefinition[] = [
  { name: 'DeleteAccount', getComponent: () => DeleteAccountScreen },
];
