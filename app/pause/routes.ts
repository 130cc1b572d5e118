import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const pauseRoutes: RouteDefinition[] = [
  {
    name: 'Pause',
    getComponent: () => require('@/app/pause/PauseScreen').PauseScreen,
    isModal: true,
  },
];
