import type { RouteDefinition } from '@/app/navigation/routeDefinition';
import { PauseScreen } from '@/app/pause/PauseScreen';

export const pauseRoutes: RouteDefinition[] = [
  { name: 'Pause', getComponent: () => PauseScreen, isModal: true },
];
