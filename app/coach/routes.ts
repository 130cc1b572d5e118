import { StepEditorScreen } from '@/app/coach/StepEditorScreen';
import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const coachRoutes: RouteDefinition[] = [
  { name: 'StepEditor', getComponent: () => StepEditorScreen, isModal: true },
];
