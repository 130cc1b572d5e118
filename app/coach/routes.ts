import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const coachRoutes: RouteDefinition[] = [
  {
    name: 'StepEditor',
    getComponent: () => require('@/app/coach/StepEditorScreen').StepEditorScreen,
    isModal: true,
  },
];
