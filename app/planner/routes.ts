import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { CalendarSettingsScreen } from './CalendarSettingsScreen';
import { TaskEditorScreen } from './TaskEditorScreen';

export const plannerRoutes: RouteDefinition[] = [
  { name: 'TaskEditor', getComponent: () => TaskEditorScreen, isModal: true },
  { name: 'CalendarSettings', getComponent: () => CalendarSettingsScreen },
];
